import { nameOf } from '@multisport/shared/coaching';
import type { CoachLink, User } from '@multisport/shared/records';
import { type LocalDate, localDateAt } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { Jobs } from '../jobs/jobs';
import { ChangeFeed } from '../sync/change-feed';
import { RecordStore } from '../sync/record-store';
import { coachLinks, coachWeeks, type LinkRow } from './tables';

export const IS_ACTIVE = eq(coachLinks.status, 'active');

/** An open transaction in which the athlete's records are locked and the link cannot end. */
export interface Coached {
  tx: Db;
  link: LinkRow;
  athlete: User;
  today: LocalDate;
}

type Ending = (link: { coachId: string; athleteId: string }, tx: Db) => Promise<void>;

/** Who coaches whom. Every look at an athlete and every write for one passes through here. */
@Injectable()
export class CoachLinks {
  private readonly endings: Ending[] = [];

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(ChangeFeed) feed: ChangeFeed,
    @Inject(Jobs) jobs: Jobs,
  ) {
    feed.addAudience(async (ownerId) => {
      const link = await this.ofAthlete(ownerId);
      return link ? [link.coachId] : [];
    });
    // A job, since it locks each athlete, which must not happen while the coach is locked.
    jobs.register('rename-coach', {
      run: (data) => this.refreshCopies((data as { coachId: string }).coachId),
    });
    store.onWrite(async ({ ownerId, written, tx }) => {
      const isRenamed = written.some(
        (one) => one.collection === 'user' && one.before && one.before.displayName !== one.after?.displayName,
      );
      if (isRenamed && (await this.ofCoach(ownerId, tx)).length > 0) {
        await jobs.enqueue('rename-coach', { coachId: ownerId }, { tx });
      }
    });
  }

  /** Runs inside the transaction that ends a link, with both people locked. */
  onEnd(ending: Ending): void {
    this.endings.push(ending);
  }

  async ofAthlete(athleteId: string, tx: Db = this.database.db): Promise<LinkRow | undefined> {
    const [link] = await tx
      .select()
      .from(coachLinks)
      .where(and(eq(coachLinks.athleteId, athleteId), IS_ACTIVE));
    return link;
  }

  async ofCoach(coachId: string, tx: Db = this.database.db): Promise<(LinkRow & { athleteId: string })[]> {
    const links = await tx
      .select()
      .from(coachLinks)
      .where(and(eq(coachLinks.coachId, coachId), IS_ACTIVE))
      .orderBy(coachLinks.athleteId);
    return links as (LinkRow & { athleteId: string })[];
  }

  /** The athlete's User, or 403 without an active link. */
  async require(coachId: string, athleteId: string, tx?: Db): Promise<Omit<Coached, 'tx'>> {
    const link = await this.ofAthlete(athleteId, tx);
    const athlete = link?.coachId === coachId && (await this.store.get(athleteId, 'user', athleteId, tx));
    if (!link || !athlete) throw new ApiError(403, 'forbidden', 'This athlete is not on your roster.');
    return { link, athlete, today: localDateAt(this.clock.nowMs(), athlete.timeZone) };
  }

  async forAthlete<T>(
    coachId: string,
    athleteId: string,
    work: (coached: Coached) => Promise<T>,
    tx?: Db,
  ): Promise<T> {
    // Checked before the lock too, so that a stranger locks nobody.
    await this.require(coachId, athleteId, tx);
    return this.store.transact(
      athleteId,
      async (open) => work({ tx: open, ...(await this.require(coachId, athleteId, open)) }),
      tx,
    );
  }

  /** Links change one at a time, so that a code is used once and a roster never passes its limit. */
  change<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    return this.database.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('coach_links'))`);
      return work(tx);
    });
  }

  /** Always in the same order, so that two transactions never wait for each other. */
  async lock(userIds: readonly (string | null | undefined)[], tx: Db): Promise<void> {
    for (const id of [...new Set(userIds)].sort()) if (id) await this.store.transact(id, async () => {}, tx);
  }

  /** Writes the link's record for both sides. */
  async share(link: LinkRow, tx: Db): Promise<CoachLink> {
    const { id, coachId, athleteId, inviteCode, inviteEmail, status, createdAt } = link;
    const coach = await this.store.get(coachId, 'user', coachId, tx);
    const data: CoachLink = {
      id,
      coachId,
      coachName: coach && nameOf(coach),
      athleteId: athleteId ?? undefined,
      inviteCode,
      inviteEmail: inviteEmail ?? undefined,
      status,
      createdAt: createdAt.toISOString(),
    };
    for (const ownerId of athleteId ? [coachId, athleteId] : [coachId]) {
      await this.store.save(ownerId, [{ collection: 'coachLink', data }], { tx });
    }
    return data;
  }

  /** Cancels an invite or ends a link, for either side. */
  revoke(userId: string, linkId: string): Promise<CoachLink> {
    return this.change(async (tx) => {
      const [link] = await tx.select().from(coachLinks).where(eq(coachLinks.id, linkId));
      if (!link) throw new ApiError(404, 'not_found', 'There is no such link.');
      if (userId !== link.coachId && userId !== link.athleteId) {
        throw new ApiError(403, 'forbidden', 'Only the coach or the athlete can end a link.');
      }
      await this.lock([link.coachId, link.athleteId], tx);
      return this.end(link, tx);
    });
  }

  /** Call before deleting an account, so that its athletes get their plans and its coach's roster drops it. */
  revokeAllOf(userId: string): Promise<void> {
    return this.change(async (tx) => {
      const isParty = or(eq(coachLinks.coachId, userId), eq(coachLinks.athleteId, userId));
      const links = await tx
        .select()
        .from(coachLinks)
        .where(and(isParty, ne(coachLinks.status, 'revoked')));
      await this.lock(
        links.flatMap(({ coachId, athleteId }) => [coachId, athleteId]),
        tx,
      );
      for (const link of links) await this.end(link, tx);
    });
  }

  /** Inside `change`, with both sides locked. */
  async end(link: LinkRow, tx: Db): Promise<CoachLink> {
    const { coachId, athleteId } = link;
    const ended = { status: 'revoked', inviteEmail: null, athleteSyncedAt: null } as const;
    await tx.update(coachLinks).set(ended).where(eq(coachLinks.id, link.id));
    if (athleteId && link.status === 'active') {
      await tx.delete(coachWeeks).where(eq(coachWeeks.linkId, link.id));
      const assigned = await this.store.list(athleteId, 'plannedWorkout', {
        where: sql`data ->> 'assignedBy' = ${coachId}`,
        tx,
      });
      // Past ones too: a missed workout that nobody could move or remove would stay for ever.
      const freed = assigned.map(
        (plan) => ({ collection: 'plannedWorkout', data: { ...plan, assignedBy: undefined } }) as const,
      );
      await this.store.save(athleteId, freed, { author: { kind: 'derived', by: 'coach-links' }, tx });
      for (const ending of this.endings) await ending({ coachId, athleteId }, tx);
    }
    return this.share({ ...link, ...ended }, tx);
  }

  private refreshCopies(coachId: string): Promise<void> {
    return this.change(async (tx) => {
      const links = await this.ofCoach(coachId, tx);
      await this.lock([coachId, ...links.map(({ athleteId }) => athleteId)], tx);
      for (const link of links) await this.share(link, tx);
    });
  }
}
