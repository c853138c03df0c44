import { createHash } from 'node:crypto';
import type { AssistantStatus, ChatRequest, User } from '@multisport/shared/records';
import { ALLOWANCES } from '@multisport/shared/tiers';
import { instantMsAt, localDateAt, shiftDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Subscriptions } from '../billing/subscriptions';
import { Clock } from '../core/clock';
import { Database, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { messageDays } from './tables';

type MessageDay = typeof messageDays.$inferSelect;

const DAY_MS = 86_400_000;

const digestOf = ({ id, content }: ChatRequest): string =>
  createHash('sha256')
    .update(id + content)
    .digest('base64url');

const midnightAfterMs = (instantMs: number, timeZone: string): number =>
  instantMsAt(shiftDate(localDateAt(instantMs, timeZone), 1), '00:00', timeZone);

/** A day that has begun ends when it was going to. After a change of zone the next one lasts 24 hours or more. */
function dayAt(stored: MessageDay | undefined, { id, timeZone = 'UTC' }: User, nowMs: number): MessageDay {
  if (stored && nowMs < stored.endsAtMs) return stored;
  const earliestMs = stored && stored.timeZone !== timeZone ? stored.endsAtMs + DAY_MS - 1 : 0;
  return {
    userId: id,
    timeZone,
    endsAtMs: midnightAfterMs(Math.max(nowMs, earliestMs), timeZone),
    digests: [],
  };
}

@Injectable()
export class MessageCap {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Subscriptions) private readonly subscriptions: Subscriptions,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  async status(user: User): Promise<Omit<AssistantStatus, 'model'>> {
    const { day, limit } = await this.read(user, this.database.db);
    return {
      messagesLeft: limit === Infinity ? null : Math.max(0, limit - day.digests.length),
      resetsAt: new Date(day.endsAtMs).toISOString(),
    };
  }

  /** Counts a message or answers 402. `tx` must hold the owner's lock, which is what makes the count exact. */
  async admit(user: User, request: ChatRequest, tx: Db): Promise<void> {
    const { day, limit } = await this.read(user, tx);
    if (limit === Infinity || day.digests.includes(digestOf(request))) return;
    if (day.digests.length >= limit) {
      throw new ApiError(402, 'message_cap', `You have used today’s ${limit} free AI messages.`);
    }
    const counted = { ...day, digests: [...day.digests, digestOf(request)] };
    await tx
      .insert(messageDays)
      .values(counted)
      .onConflictDoUpdate({ target: messageDays.userId, set: counted });
  }

  async refund(userId: string, request: ChatRequest): Promise<void> {
    await this.database.db
      .update(messageDays)
      .set({ digests: sql`array_remove(${messageDays.digests}, ${digestOf(request)})` })
      .where(eq(messageDays.userId, userId));
  }

  private async read(user: User, db: Db): Promise<{ day: MessageDay; limit: number }> {
    const [stored] = await db.select().from(messageDays).where(eq(messageDays.userId, user.id));
    const tier = await this.subscriptions.tierOf(user.id, db);
    return { day: dayAt(stored, user, this.clock.nowMs()), limit: ALLOWANCES.aiMessagesPerDay[tier] };
  }
}
