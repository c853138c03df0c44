import { setTimeout as sleep } from 'node:timers/promises';
import {
  type ConnectRequest,
  type HealthUpload,
  type Provider,
  PROVIDERS,
  SIGN_IN_KINDS,
  type Source,
} from '@multisport/shared/connections';
import { localDateAt } from '@multisport/shared/units';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { RateLimiter } from '../auth/rate-limiter';
import { Clock } from '../core/clock';
import { ApiError } from '../http/api-error';
import { routePoints } from '../imports/formats/points';
import { sportNamed } from '../imports/sport-names';
import { RecordStore } from '../sync/record-store';
import { authorizedCall } from './authorized-call';
import { ConnectionStore, recordOf } from './connection-store';
import type { Grant } from './connector';
import { Connectors } from './connectors/connectors';
import { withHeartRates } from './heart-rates';
import { GrantRefused, ProviderFailure } from './provider-http';
import { SourceData } from './source-data';
import { PATIENCE_MS, Syncer } from './syncer';
import type { ConnectionRow } from './tables';

/** A provider's quota is shared by all of this server's users. */
const PROVIDER_CALLS = { max: 30, windowMin: 30 };
const DISCONNECT_WAIT_MS = 3000;

/** What a user does with their sources. */
@Injectable()
export class Connections {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(ConnectionStore) private readonly rows: ConnectionStore,
    @Inject(Connectors) private readonly connectors: Connectors,
    @Inject(SourceData) private readonly data: SourceData,
    @Inject(Syncer) private readonly syncer: Syncer,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  offered(): Source[] {
    return PROVIDERS.map((provider) => this.sourceOf(provider, undefined));
  }

  async list(userId: string): Promise<Source[]> {
    const rows = await this.rows.of(userId);
    return PROVIDERS.map((provider) =>
      this.sourceOf(
        provider,
        rows.find((row) => row.provider === provider),
      ),
    );
  }

  /** By an API key, or for a phone's source by nothing but consent. */
  async connect(
    userId: string,
    provider: Provider,
    { apiKey, healthDevice }: ConnectRequest,
  ): Promise<Source> {
    const kind = SIGN_IN_KINDS[provider];
    if (kind === 'phone') return this.sourceOf(provider, await this.rows.open(userId, provider));
    if (kind === 'oauth')
      throw new ApiError(400, 'invalid', `Connect ${provider} by signing in to it, not with a key.`);
    if (!apiKey) throw new ApiError(400, 'invalid', 'Paste your API key.');
    const connector = this.connectors.require(provider);
    return this.connectWith(
      userId,
      provider,
      `${connector.http.name} does not accept this key. Copy it again.`,
      async () => {
        const grant = { accessToken: apiKey, healthDevice };
        await connector.check?.(authorizedCall(connector, grant), localDateAt(this.clock.nowMs()));
        return grant;
      },
    );
  }

  /** Stores the grant and starts the backfill behind the reply. */
  async connectWith(
    userId: string,
    provider: Provider,
    refusal: string,
    obtain: () => Promise<Grant>,
  ): Promise<Source> {
    await this.limiter.spend(`providers:${userId}`, PROVIDER_CALLS, userId);
    const grant = await obtain().catch((error: unknown) => {
      if (error instanceof GrantRefused) throw new ApiError(400, 'provider_refused', refusal);
      throw error instanceof ProviderFailure
        ? new ApiError(502, 'provider_unreachable', error.message)
        : error;
    });
    const row = await this.rows.open(userId, provider, grant);
    void this.syncer.syncNow(row);
    return this.sourceOf(provider, row);
  }

  async sync(userId: string, provider: Provider): Promise<Source> {
    const row = await this.require(userId, provider);
    await this.limiter.spend(`providers:${userId}`, PROVIDER_CALLS, userId);
    await Promise.race([this.syncer.syncNow(row), sleep(PATIENCE_MS, undefined, { ref: false })]);
    return this.sourceOf(provider, await this.rows.find(userId, provider));
  }

  async upload(userId: string, provider: Provider, { days, workouts }: HealthUpload): Promise<Source> {
    if (SIGN_IN_KINDS[provider] !== 'phone')
      throw new ApiError(400, 'invalid', `The server reads ${provider} itself.`);
    const row = await this.require(userId, provider);
    const activities = workouts.map(({ startAt, points = [], heartRates = [], ...workout }) => {
      const startMs = Date.parse(startAt);
      return {
        ...workout,
        sport: sportNamed(workout.activityType) ?? 'functional',
        startMs,
        points: routePoints(withHeartRates(points, heartRates), startMs),
      };
    });
    const user = await this.store.get(userId, 'user', userId);
    if (user) await this.data.keep(user, provider, { days, activities });
    const lastSyncMs = this.clock.nowMs();
    await this.rows.update(row, { lastSyncMs });
    return this.sourceOf(provider, { ...row, lastSyncMs });
  }

  /** The grant is forgotten here even if the provider cannot be told. */
  async disconnect(userId: string, provider: Provider, erasesData: boolean): Promise<void> {
    const forget = (row?: ConnectionRow): Promise<void> =>
      this.store.transact(userId, async (tx) => {
        if (row) await this.rows.remove(row, tx);
        if (erasesData) await this.data.erase(userId, provider, tx);
      });
    const row = await this.rows.find(userId, provider);
    const isDone =
      row &&
      (await this.rows.leased(row.id, DISCONNECT_WAIT_MS, (leased) =>
        this.revoke(leased).then(() => forget(leased)),
      ));
    if (isDone) return;
    if (row) await this.revoke(row, { mayRefresh: false });
    await forget(row);
  }

  /** Before an account is deleted. Call it outside any transaction. */
  async disconnectAll(userId: string): Promise<void> {
    await Promise.all(
      (await this.rows.of(userId)).map(({ provider }) => this.disconnect(userId, provider, false)),
    );
  }

  private async revoke(row: ConnectionRow, { mayRefresh = true } = {}): Promise<void> {
    const connector = this.connectors.find(row.provider);
    if (!connector?.oauth || !row.sealedGrant) return;
    try {
      const { call, grant } = await this.rows.access(row, connector);
      await connector.oauth.revoke(mayRefresh ? call : authorizedCall(connector, grant), grant);
    } catch (error) {
      if (!(error instanceof ProviderFailure)) throw error;
      if (!(error instanceof GrantRefused))
        Logger.warn(`Access was not revoked: ${error.message}`, 'Connections');
    }
  }

  private async require(userId: string, provider: Provider): Promise<ConnectionRow> {
    const row = await this.rows.find(userId, provider);
    if (!row) throw new ApiError(404, 'not_connected', 'Connect this source first.');
    return row;
  }

  private sourceOf(provider: Provider, row: ConnectionRow | undefined): Source {
    const isSetUp = SIGN_IN_KINDS[provider] === 'phone' || this.connectors.find(provider) !== undefined;
    return { ...(row && recordOf(row)), provider, isSetUp, problem: row?.problem ?? undefined };
  }
}
