import { Inject, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { fromDrizzle, type JobResult, PgBoss } from 'pg-boss';
import { NIL } from 'uuid';
import { logFault } from '../core/log-fault';
import { Database, type Db } from '../db/database';

interface Job<Data> {
  run(data: Data): Promise<unknown>;
  /** In UTC. A scheduled job also runs at every start, to catch up. */
  cron?: string;
}

interface EnqueueOptions {
  /** Queues the job only if this transaction commits. */
  tx?: Db;
  /** While a job with this key is waiting, another adds nothing. */
  key?: string;
  delaySec?: number;
}

/** Without a heartbeat, the job of a process that died would wait a quarter of an hour for its retry. */
const QUEUE = { retryLimit: 5, retryDelay: 10, retryBackoff: true, heartbeatSeconds: 30 };
/** One at a time, a morning's wordings for 1,000 athletes would take an hour. */
const AT_ONCE = { batchSize: 8, burstWhenBatchFull: true, perJobResults: true } as const;
const POLL_SEC = { scheduled: 20, enqueued: 1 };
const STOP_TIMEOUT_MS = 5000;

/** Background work on pg-boss: a job runs on one process, and again if it throws. */
@Injectable()
export class Jobs {
  private readonly jobs = new Map<string, Job<unknown>>();
  private readonly boss: PgBoss;

  constructor(@Inject(Database) database: Database) {
    this.boss = new PgBoss(database.jobConnection);
    this.boss.on('error', (error) => logFault('Jobs', error));
    if (database.isEmbedded) {
      // Nothing else vacuums the embedded database.
      this.register('vacuum', { cron: '40 * * * *', run: () => database.db.execute(sql`vacuum (analyze)`) });
    }
  }

  /** Call from a constructor or `onModuleInit`. */
  register<Data>(name: string, job: Job<Data>): void {
    this.jobs.set(name, job);
  }

  async enqueue(name: string, data: object, { tx, key, delaySec }: EnqueueOptions = {}): Promise<void> {
    await this.boss.send(name, data, {
      singletonKey: key ?? crypto.randomUUID(),
      startAfter: delaySec,
      db: tx && fromDrizzle(tx, sql),
    });
  }

  /** Does a job here and now, outside the queue. */
  async run(name: string, data?: unknown): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) throw new Error(`No job is called ${name}.`);
    await job.run(data);
  }

  async start(): Promise<void> {
    await this.boss.start();
    for (const [name, { cron }] of this.jobs) {
      await this.boss.createQueue(name, { policy: 'short', ...QUEUE });
      await this.boss.updateQueue(name, QUEUE);
      // Fills pg-boss's cache of queues. A miss inside a transaction would wait on the embedded connection.
      await this.boss.findJobs(name, { id: NIL });
      const pollingIntervalSeconds = cron ? POLL_SEC.scheduled : POLL_SEC.enqueued;
      await this.boss.work(name, { pollingIntervalSeconds, ...AT_ONCE }, (jobs) =>
        Promise.all(jobs.map(({ id, data }) => this.attempt(name, id, data))),
      );
    }
  }

  /** Apart from `start`, since a timetable follows the real clock and tests do not. */
  async startTimetable(): Promise<void> {
    for (const [name, { cron }] of this.jobs) {
      if (!cron) continue;
      await this.boss.schedule(name, cron);
      await this.run(name).catch((error: unknown) => logFault(name, error));
    }
  }

  stop(): Promise<void> {
    return this.boss.stop({ timeout: STOP_TIMEOUT_MS });
  }

  private async attempt(name: string, id: string, data: unknown): Promise<JobResult> {
    try {
      await this.run(name, data);
      return { id, status: 'completed' };
    } catch (error) {
      // Only logged, since pg-boss would store an error with the users' data in it.
      logFault(name, error);
      return { id, status: 'failed' };
    }
  }
}
