import type { User } from '@multisport/shared/records';
import { adaptPlan, isOpenPlan, LOG_DAYS, readinessOf, withoutProposal } from '@multisport/shared/recovery';
import { tierAllows } from '@multisport/shared/tiers';
import { settlePlans } from '@multisport/shared/training';
import { type LocalDate, localDateAt, shiftDate, wallClockAt } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { eq, ne, sql } from 'drizzle-orm';
import { Subscriptions } from '../billing/subscriptions';
import { subscriptions } from '../billing/tables';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import { Database, type Db } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { RecordStore, type RecordWrite, type WriteEvent } from '../sync/record-store';
import { ReasonWriter } from './reason-writer';
import { readRecoveryLog } from './recovery-logs';
import { mornings } from './tables';

const AUTHOR = { kind: 'derived', by: 'adaptation' } as const;
const MORNING = '05:00';

function bearsOn(today: LocalDate, { collection, before, after }: WriteEvent['written'][number]): boolean {
  const isRecent = (date: LocalDate | undefined): boolean =>
    date !== undefined && date <= today && date >= shiftDate(today, -LOG_DAYS);
  if (collection === 'plannedWorkout') return after?.date === today;
  if (collection === 'dailyMetric') return [before?.date, after?.date].some(isRecent);
  if (collection === 'session') return [before?.localDate, after?.localDate].some(isRecent);
  return (
    collection === 'user' &&
    (['tier', 'timeZone', 'asksBeforeAdapting'] as const).some((field) => before?.[field] !== after?.[field])
  );
}

/** Keeps today's readiness and workouts in step with a Pro athlete's data. */
@Injectable()
export class Adaptation {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Subscriptions) private readonly tiers: Subscriptions,
    @Inject(ReasonWriter) private readonly reasons: ReasonWriter,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(Jobs) jobs: Jobs,
  ) {
    store.onWrite((event) => this.afterWrite(event));
    // Every zone's 05:00 falls on a quarter of an hour.
    jobs.register('adapt-mornings', { cron: '*/15 * * * *', run: () => this.runMornings() });
  }

  /** Runs for everyone whose 05:00 has passed today without a run, and gives their ids. */
  async runMornings(): Promise<string[]> {
    const subscribers = await this.database.db
      .select({ userId: subscriptions.userId, date: mornings.date })
      .from(subscriptions)
      .leftJoin(mornings, eq(mornings.userId, subscriptions.userId))
      .where(ne(subscriptions.state, 'expired'));
    const lastDates = new Map(subscribers.map(({ userId, date }) => [userId, date]));
    const ranFor: string[] = [];
    for (const { id, timeZone } of await this.store.list([...lastDates.keys()], 'user')) {
      const [today = '', time = ''] = wallClockAt(this.clock.nowMs(), timeZone).split('T');
      if (time < MORNING || lastDates.get(id) === today) continue;
      const hasRun = await this.runMorning(id, today).catch((error: unknown) =>
        logFault('Adaptation', error),
      );
      if (hasRun) ranFor.push(id);
    }
    return ranFor;
  }

  /** Call with the athlete locked. Running it again changes nothing. */
  async adapt(athlete: User, tx: Db): Promise<void> {
    if (!(await this.tiers.allows(athlete.id, 'adaptation', tx))) return;
    const today = localDateAt(this.clock.nowMs(), athlete.timeZone);
    const stored = await this.store.list(athlete.id, 'plannedWorkout', { from: today, to: today, tx });
    const metrics = await this.store.list(athlete.id, 'dailyMetric', { from: today, to: today, tx });
    if (metrics.length === 0 && !stored.some((plan) => plan.originalSnapshot ?? plan.proposal)) return;

    const log = await readRecoveryLog(this.store, athlete, today, tx);
    const day = { ...log, readiness: readinessOf(log) };
    const readiness = day.readiness.score ?? undefined;
    // Settled here too, since the Session that completes a plan may be in this very write.
    const plans = settlePlans(stored, log.sessions, today, athlete).flatMap((plan) => {
      const adapted = adaptPlan(plan, day);
      return adapted === plan ? [] : adapted;
    });
    await this.store.save(
      athlete.id,
      [
        ...metrics
          .filter((metric) => metric.readiness !== readiness)
          .map((metric): RecordWrite => ({ collection: 'dailyMetric', data: { ...metric, readiness } })),
        ...plans.map((data): RecordWrite => ({ collection: 'plannedWorkout', data })),
      ],
      { author: AUTHOR, tx },
    );
    for (const plan of plans) await this.reasons.request(athlete, plan, tx);
  }

  private runMorning(userId: string, date: LocalDate): Promise<boolean> {
    return this.store.transact(userId, async (tx) => {
      const claimed = await tx
        .insert(mornings)
        .values({ userId, date })
        .onConflictDoUpdate({
          target: mornings.userId,
          set: { date },
          setWhere: sql`${mornings.date} <> excluded.date`,
        })
        .returning();
      const athlete = claimed.length > 0 && (await this.store.get(userId, 'user', userId, tx));
      if (athlete) await this.adapt(athlete, tx);
      return Boolean(athlete);
    });
  }

  private async afterWrite({ user, author, written, tx }: WriteEvent): Promise<void> {
    if (!user || author === AUTHOR || author === this.reasons.author) return;
    // Midnight marks a plan missed, so this is also where a proposal lapses.
    for (const { collection, id, after } of written) {
      const plan =
        collection === 'plannedWorkout' &&
        after?.proposal &&
        (await this.store.get(user.id, collection, id, tx));
      if (plan && plan.proposal && !isOpenPlan(plan)) {
        await this.store.save(user.id, [{ collection: 'plannedWorkout', data: withoutProposal(plan) }], {
          author: AUTHOR,
          tx,
        });
      }
    }
    if (!tierAllows(user.tier, 'adaptation')) return;
    const today = localDateAt(this.clock.nowMs(), user.timeZone);
    if (written.some((write) => bearsOn(today, write))) await this.adapt(user, tx);
  }
}
