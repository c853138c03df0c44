import type { Subscription } from '@multisport/shared/records';
import {
  daysLaterAt,
  tierAllows,
  tierAt,
  TRIAL_DAYS,
  type Feature,
  type ProductId,
  type Tier,
} from '@multisport/shared/tiers';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lte, ne, or } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { SETTINGS, type Settings } from '../core/settings';
import { Database, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { Jobs } from '../jobs/jobs';
import { RecordStore } from '../sync/record-store';
import { readSubscription, writeSubscription, type Terms } from './subscription-rows';
import { subscriptions } from './tables';

/** Decides every account's tier. `User.tier` and the Subscription record are its copies for the app. */
@Injectable()
export class Subscriptions {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(Jobs) jobs: Jobs,
  ) {
    jobs.register('publish-subscriptions', { cron: '* * * * *', run: () => this.publishDue() });
  }

  async current(userId: string, tx: Db = this.database.db): Promise<Subscription | undefined> {
    return (await readSubscription(tx, userId, this.clock.nowMs()))?.subscription;
  }

  async tierOf(userId: string, tx?: Db): Promise<Tier> {
    return tierAt(await this.current(userId, tx), this.clock.nowMs());
  }

  async allows(userId: string, feature: Feature, tx?: Db): Promise<boolean> {
    return tierAllows(await this.tierOf(userId, tx), feature);
  }

  /** Starts the trial. There is no payment vendor, so nothing else can be bought here. */
  purchase(userId: string, product: ProductId): Promise<Subscription | undefined> {
    return this.store.transact(userId, async (tx) => {
      const nowMs = this.clock.nowMs();
      const held = await readSubscription(tx, userId, nowMs);
      if (held?.subscription.state === 'trial') {
        await writeSubscription(tx, userId, { ...held.subscription, product });
      } else if (tierAt(held?.subscription, nowMs) === 'free' && !held?.trialEndsAt) {
        await writeSubscription(tx, userId, {
          product,
          state: 'trial',
          expiresAt: daysLaterAt(nowMs, TRIAL_DAYS),
        });
      } else if (held?.subscription.state !== 'active') {
        const contact = this.settings.OPERATOR_CONTACT ?? 'whoever runs it';
        throw new ApiError(
          409,
          'no_payments',
          `This server takes no payments. For more Pro, contact ${contact}.`,
        );
      }
      return this.publish(userId, tx);
    });
  }

  /** Any state at all, for tests and the demo. No route leads here. */
  async set(userId: string, terms: Partial<Terms> = {}): Promise<void> {
    const { product = 'athlete_monthly', state = 'active' } = terms;
    const days = { trial: TRIAL_DAYS, active: 365, grace: 1, expired: 0 }[state];
    const expiresAt = terms.expiresAt ?? daysLaterAt(this.clock.nowMs(), days);
    await this.store.transact(userId, async (tx) => {
      await writeSubscription(tx, userId, { product, state, expiresAt });
      await this.publish(userId, tx);
    });
  }

  /** Copies to the app what has run out, and what the operator has changed. */
  async publishDue(): Promise<void> {
    const { userId, state, expiresAt, isPublished } = subscriptions;
    const hasLapsed = and(ne(state, 'expired'), lte(expiresAt, new Date(this.clock.nowMs())));
    const due = await this.database.db
      .select({ userId })
      .from(subscriptions)
      .where(or(hasLapsed, eq(isPublished, false)));
    for (const row of due) await this.store.transact(row.userId, (tx) => this.publish(row.userId, tx));
  }

  private async publish(userId: string, tx: Db): Promise<Subscription | undefined> {
    // Held until the commit, so that an operator's change cannot be overwritten by what was read before it.
    await tx.select().from(subscriptions).where(eq(subscriptions.userId, userId)).for('update');
    const nowMs = this.clock.nowMs();
    const held = await readSubscription(tx, userId, nowMs);
    const user = await this.store.get(userId, 'user', userId, tx);
    if (!held || !user) return undefined;
    const { subscription, trialEndsAt } = held;
    await writeSubscription(tx, userId, subscription, true);
    await this.store.save(userId, [{ collection: 'subscription', data: subscription }], { tx });
    const data = { ...user, tier: tierAt(subscription, nowMs), trialEndsAt };
    await this.store.save(userId, [{ collection: 'user', data }], {
      tx,
      author: { kind: 'derived', by: 'billing' },
    });
    return subscription;
  }
}
