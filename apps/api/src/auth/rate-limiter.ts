import { Inject, Injectable } from '@nestjs/common';
import { lte, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { Jobs } from '../jobs/jobs';
import { rateLimits } from './tables';

/** Counts in the database, so that a limit holds across processes and restarts. */
@Injectable()
export class RateLimiter {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(Jobs) jobs: Jobs,
  ) {
    jobs.register('forget-rate-limits', {
      cron: '10 * * * *',
      run: async () => database.db.delete(rateLimits).where(lte(rateLimits.resetsAtMs, clock.nowMs())),
    });
  }

  /**
   * Counts one use of `key`, and answers 429 past `max` in a window. Call it outside any transaction.
   * With a `userId`, the count goes when that account is deleted.
   */
  async spend(
    key: string,
    { max, windowMin }: { max: number; windowMin: number },
    userId?: string,
  ): Promise<void> {
    const nowMs = this.clock.nowMs();
    const isOver = lte(rateLimits.resetsAtMs, nowMs);
    const [limit] = await this.database.db
      .insert(rateLimits)
      .values({ key, userId, used: 1, resetsAtMs: nowMs + windowMin * 60_000 })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          used: sql`case when ${isOver} then 1 else ${rateLimits.used} + 1 end`,
          resetsAtMs: sql`case when ${isOver} then excluded.resets_at_ms else ${rateLimits.resetsAtMs} end`,
        },
      })
      .returning();
    if (!limit || limit.used <= max) return;
    const waitSec = Math.ceil((limit.resetsAtMs - nowMs) / 1000);
    throw new ApiError(429, 'rate_limited', `Too many tries. Try again in ${Math.ceil(waitSec / 60)} min.`, {
      'retry-after': String(waitSec),
    });
  }
}
