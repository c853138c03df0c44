import type { PlannedWorkout, User } from '@multisport/shared/records';
import { settlePlans } from '@multisport/shared/training';
import { datesFrom, type LocalDate, localDateAt, shiftDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, type AnyColumn, lt, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database, type Db } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { RecordStore, type WriteEvent } from './record-store';
import { IS_OPEN_PLAN, records } from './tables';

const AUTHOR = { kind: 'derived', by: 'plan-status' } as const;
/** Where a new day begins first. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

const isOneOf = (column: AnyColumn, values: Iterable<string>): SQL =>
  sql`${column} = any(${sql.param([...values])})`;

/** Keeps each plan's status and Session in step with the log and the athlete's date. */
@Injectable()
export class PlanStatusKeeper {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Database) private readonly database: Database,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(Jobs) jobs: Jobs,
  ) {
    store.onWrite((event) => this.afterWrite(event));
    // Every zone's midnight falls on a quarter of an hour.
    jobs.register('mark-missed', { cron: '*/15 * * * *', run: () => this.markMissed() });
  }

  private async afterWrite({ user, author, written, tx }: WriteEvent): Promise<void> {
    if (!user || author === AUTHOR) return;
    const dates: (LocalDate | undefined)[] = [];
    const planIds: (string | undefined)[] = [];
    const comeOrGone: string[] = [];
    for (const { collection, before, after } of written) {
      if (collection === 'plannedWorkout') {
        dates.push(before?.date, after?.date);
        const only = before ? !after && before : after;
        if (only) comeOrGone.push(only.id);
      }
      if (collection === 'session') {
        dates.push(before?.localDate, after?.localDate);
        planIds.push(before?.plannedWorkoutId, after?.plannedWorkoutId);
      }
      if (collection === 'user' && before && before.timeZone !== after?.timeZone) {
        dates.push(...datesFrom(shiftDate(this.today(user), -2), 5));
      }
    }
    // A plan that is taken or freed changes what is left for the others on its day.
    dates.push(...(await this.namedPlans(user, planIds, tx)).map((plan) => plan.date));
    if (comeOrGone.length > 0) {
      // Deleting a plan frees its Session for the others on that Session's day, and undoing it takes it back.
      const where = isOneOf(records.planId, comeOrGone);
      const sessions = await this.store.list(user.id, 'session', { where, tx });
      dates.push(...sessions.map((session) => session.localDate));
    }
    await this.settle(user, new Set(dates.filter((date) => date !== undefined)), tx);
  }

  private async markMissed(): Promise<void> {
    const overdue = await this.database.db
      .select({ ownerId: records.ownerId, dates: sql<LocalDate[]>`json_agg(distinct ${records.date})` })
      .from(records)
      .where(and(IS_OPEN_PLAN, lt(records.date, localDateAt(this.clock.nowMs(), EARLIEST_ZONE))))
      .groupBy(records.ownerId);
    const users = await this.store.list(
      overdue.map(({ ownerId }) => ownerId),
      'user',
    );
    const datesByOwner = new Map(overdue.map(({ ownerId, dates }) => [ownerId, dates]));
    for (const user of users) {
      const past = new Set(datesByOwner.get(user.id)?.filter((date) => date < this.today(user)));
      if (past.size > 0) await this.store.transact(user.id, (tx) => this.settle(user, past, tx));
    }
  }

  private async settle(user: User, dates: Set<LocalDate>, tx: Db): Promise<void> {
    if (dates.size === 0) return;
    const plans = await this.store.list(user.id, 'plannedWorkout', {
      where: isOneOf(records.date, dates),
      tx,
    });
    if (plans.length === 0) return;
    const sessionsWhere = (where: SQL) => this.store.list(user.id, 'session', { where, tx });
    const planDates = new Set(plans.map((plan) => plan.date));
    const planIds = new Set(plans.map((plan) => plan.id));
    const onTheDay = await sessionsWhere(isOneOf(records.date, planDates));
    const naming = await sessionsWhere(isOneOf(records.planId, planIds));
    const sessions = [...onTheDay, ...naming.filter(({ localDate = '' }) => !planDates.has(localDate))];
    const otherPlans = await this.namedPlans(
      user,
      onTheDay.map((session) => session.plannedWorkoutId).filter((id = '') => !planIds.has(id)),
      tx,
    );
    const changed = settlePlans(
      plans,
      sessions,
      this.today(user),
      user,
      new Set(otherPlans.map(({ id }) => id)),
    )
      .filter((plan, index) => plan !== plans[index])
      .map((data) => ({ collection: 'plannedWorkout', data }) as const);
    await this.store.save(user.id, changed, { author: AUTHOR, tx });
  }

  private async namedPlans(user: User, ids: (string | undefined)[], tx: Db): Promise<PlannedWorkout[]> {
    const named = ids.filter((id) => id !== undefined);
    if (named.length === 0) return [];
    return this.store.list(user.id, 'plannedWorkout', { where: isOneOf(records.id, named), tx });
  }

  private today(user: User): LocalDate {
    return localDateAt(this.clock.nowMs(), user.timeZone);
  }
}
