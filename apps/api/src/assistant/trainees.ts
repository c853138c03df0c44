import { HISTORY_DAYS, type Trainee } from '@multisport/shared/planner';
import type { ChatMessage, User } from '@multisport/shared/records';
import { WEEK_DAYS } from '@multisport/shared/recovery';
import { tierAllows } from '@multisport/shared/tiers';
import { localDateAt, shiftDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../sync/record-store';
import { records } from '../sync/tables';

const PLANNED_BEFORE_DAYS = 28;
const PLANNED_AHEAD_DAYS = 366;
/** A message this old is no longer what "it" refers to. */
const CONVERSATION_MS = 24 * 3_600_000;
const CONVERSATION_MESSAGES = 8;

/** Reads what a reply is written from. */
@Injectable()
export class Trainees {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  async user(userId: string): Promise<User> {
    const user = await this.store.get(userId, 'user', userId);
    if (!user) throw new ApiError(404, 'not_found', 'There is no such account.');
    return user;
  }

  async load(athlete: User): Promise<Trainee> {
    const today = localDateAt(this.clock.nowMs(), athlete.timeZone);
    const [sessions, planned, goals] = await Promise.all([
      this.store.list(athlete.id, 'session', { from: shiftDate(today, -HISTORY_DAYS), to: today }),
      this.store.list(athlete.id, 'plannedWorkout', {
        from: shiftDate(today, -PLANNED_BEFORE_DAYS),
        to: shiftDate(today, PLANNED_AHEAD_DAYS),
      }),
      this.store.list(athlete.id, 'goal'),
    ]);
    const dailyMetrics = tierAllows(athlete.tier, 'recovery')
      ? await this.store.list(athlete.id, 'dailyMetric', { from: shiftDate(today, -WEEK_DAYS), to: today })
      : undefined;
    return { athlete, today, sessions, planned, goals, dailyMetrics };
  }

  /** The latest messages, oldest first. */
  async conversation(userId: string): Promise<ChatMessage[]> {
    const rows = await this.database.db
      .select({ data: records.data })
      .from(records)
      .where(
        and(
          eq(records.ownerId, userId),
          eq(records.collection, 'chatMessage'),
          isNotNull(records.data),
          gt(records.updatedAt, this.clock.nowMs() - CONVERSATION_MS),
        ),
      )
      .orderBy(desc(records.seq))
      .limit(CONVERSATION_MESSAGES);
    return rows.map(({ data }) => data as ChatMessage).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  }
}
