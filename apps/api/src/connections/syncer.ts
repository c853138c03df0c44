import { LOOK_BACK_DAYS, type Provider, PROVIDERS } from '@multisport/shared/connections';
import { localDateAt, shiftDate } from '@multisport/shared/units';
import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { and, eq, isNotNull, lte, ne } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Subscriptions } from '../billing/subscriptions';
import { subscriptions } from '../billing/tables';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import { Database } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { RecordStore } from '../sync/record-store';
import { ConnectionStore } from './connection-store';
import type { Connector } from './connector';
import { Connectors } from './connectors/connectors';
import { GrantRefused, ProviderFailure } from './provider-http';
import { SourceData } from './source-data';
import { type ConnectionRow, connections } from './tables';

const BACKFILL_DAYS = 90;
const SYNC_EVERY_MS = 3_600_000;
const BACKOFF_MS = { first: 2 * 60_000, longest: 6 * 3_600_000 };
/** For each provider, so that one that hangs takes no other's turns. */
const SYNCS_AT_ONCE = 8;
/** How long a request waits for a sync. A longer one goes on behind it. */
export const PATIENCE_MS = 15_000;

function afterFailure(
  { failures }: ConnectionRow,
  failure: ProviderFailure,
  nowMs: number,
): Partial<ConnectionRow> {
  const problem = failure.message;
  if (failure instanceof GrantRefused) return { status: 'expired', problem, sealedGrant: null };
  const waitMs = (failure.waitSec ?? 0) * 1000;
  const backoffMs = Math.min(BACKOFF_MS.first * 2 ** failures, BACKOFF_MS.longest) * (1 + Math.random() / 4);
  return {
    status: waitMs > 0 ? 'connected' : 'error',
    problem,
    failures: failures + 1,
    quietUntilMs: waitMs && Math.round(nowMs + waitMs),
    nextSyncMs: Math.round(nowMs + Math.max(waitMs, backoffMs)),
  };
}

/** Fetches from the providers. When each is due is kept in its row, so a restart loses nothing. */
@Injectable()
export class Syncer implements OnModuleDestroy {
  private readonly lanes = new Map(PROVIDERS.map((provider) => [provider, pLimit(SYNCS_AT_ONCE)]));
  private readonly queued = new Set<string>();
  private readonly running = new Set<Promise<unknown>>();

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(ConnectionStore) private readonly rows: ConnectionStore,
    @Inject(Connectors) private readonly connectors: Connectors,
    @Inject(SourceData) private readonly data: SourceData,
    @Inject(Subscriptions) private readonly tiers: Subscriptions,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(Jobs) jobs: Jobs,
  ) {
    jobs.register('sync-connections', { cron: '* * * * *', run: () => this.startDue() });
  }

  /** Syncs whether or not it is due, after any sync that is under way. Never rejects. */
  syncNow({ id }: ConnectionRow): Promise<unknown> {
    return this.track(this.rows.leased(id, PATIENCE_MS, (row) => this.sync(row)));
  }

  async idle(): Promise<void> {
    await Promise.all(this.running);
  }

  onModuleDestroy(): Promise<void> {
    this.connectors.stopping.abort();
    return this.idle();
  }

  /** Starts them and does not wait, so that a slow one holds up neither the others nor the next round. */
  private async startDue(): Promise<void> {
    const isDue = (row: ConnectionRow): boolean => row.nextSyncMs <= this.clock.nowMs();
    const due: { id: string; provider: Provider }[] = await this.database.db
      .select({ id: connections.id, provider: connections.provider })
      .from(connections)
      .innerJoin(subscriptions, eq(subscriptions.userId, connections.userId))
      .where(
        and(
          isNotNull(connections.sealedGrant),
          lte(connections.nextSyncMs, this.clock.nowMs()),
          ne(subscriptions.state, 'expired'),
        ),
      )
      .orderBy(connections.nextSyncMs);
    for (const { id, provider } of due) {
      const lane = this.lanes.get(provider);
      if (!lane || this.queued.has(id)) continue;
      this.queued.add(id);
      // Another process may have synced it while it waited here.
      const turn = lane(() =>
        this.rows.leased(id, 0, async (row) => (isDue(row) ? this.sync(row) : undefined)),
      );
      void this.track(turn.finally(() => this.queued.delete(id)));
    }
  }

  private track(work: Promise<unknown>): Promise<unknown> {
    const tracked: Promise<unknown> = work
      .catch((error: unknown) => logFault('Connections', error))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
    return tracked;
  }

  private async sync(row: ConnectionRow): Promise<void> {
    const connector = this.connectors.find(row.provider);
    const startMs = this.clock.nowMs();
    if (!connector || !row.sealedGrant || row.quietUntilMs > startMs) return;
    if (!(await this.tiers.allows(row.userId, 'deviceSync'))) return;
    try {
      await this.fetch(row, connector);
      await this.rows.update(row, {
        status: 'connected',
        problem: null,
        failures: 0,
        lastSyncMs: startMs,
        nextSyncMs: startMs + SYNC_EVERY_MS,
      });
    } catch (error) {
      if (this.connectors.stopping.signal.aborted) return;
      if (!(error instanceof ProviderFailure)) logFault('Connections', error);
      const failure =
        error instanceof ProviderFailure ? error : new ProviderFailure('The data could not be stored.');
      await this.rows.update(row, afterFailure(row, failure, this.clock.nowMs()));
    }
  }

  private async fetch(row: ConnectionRow, connector: Connector): Promise<void> {
    const { userId, provider, lastSyncMs } = row;
    const user = await this.store.get(userId, 'user', userId);
    if (!user) return;
    const today = localDateAt(this.clock.nowMs(), user.timeZone);
    const from =
      lastSyncMs === null
        ? shiftDate(today, -BACKFILL_DAYS)
        : shiftDate(localDateAt(lastSyncMs, user.timeZone), -LOOK_BACK_DAYS);
    const known = await this.data.knownActivityIds(userId, provider);
    // To tomorrow, since a traveller's watch can be a day ahead of their profile.
    const window = {
      ...(await this.rows.access(row, connector)),
      from,
      to: shiftDate(today, 1),
      isKnown: (id: string) => known.has(id),
    };
    for await (const haul of connector.read(window)) {
      if (!(await this.rows.renewLease(row))) return;
      await this.data.keep(user, provider, haul);
    }
  }
}
