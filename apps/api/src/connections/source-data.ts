import { isDeepStrictEqual } from 'node:util';
import type { HealthDay, Provider } from '@multisport/shared/connections';
import { type DailyMetric, dailyMetricSchema, type User } from '@multisport/shared/records';
import { withoutUnknowns } from '@multisport/shared/streams';
import { roundTo } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { v5 } from 'uuid';
import { Database, type Db } from '../db/database';
import { ActivityStore } from '../imports/activity-store';
import { arrivals } from '../imports/tables';
import { RecordStore, type RecordWrite } from '../sync/record-store';
import { records } from '../sync/tables';
import type { Haul } from './connector';

const DECIMALS = { hrvMs: 1, restingHr: 0, sleepMin: 0, sleepScore: 0 } as const;

export const metricIdOf = (userId: string, source: string, date: string): string =>
  v5(`${userId}/metric/${source}/${date}`, v5.URL);

/** Nothing for a day without one sound value. A zero is a device that was not worn. */
function metricOf(userId: string, source: Provider, day: HealthDay): DailyMetric | undefined {
  const values: Partial<DailyMetric> = {};
  for (const name of Object.keys(DECIMALS) as (keyof typeof DECIMALS)[]) {
    const value = roundTo(day[name] ?? 0, DECIMALS[name]);
    if (value && dailyMetricSchema.shape[name].safeParse(value).success) values[name] = value;
  }
  if (Object.keys(values).length === 0) return undefined;
  const { date, deviceName, hrvMethod } = day;
  return withoutUnknowns({
    id: metricIdOf(userId, source, date),
    userId,
    date,
    source,
    deviceName,
    ...values,
    hrvMethod: values.hrvMs ? hrvMethod : undefined,
  });
}

/** What a source has put into an account. */
@Injectable()
export class SourceData {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(ActivityStore) private readonly activities: ActivityStore,
  ) {}

  async keep(user: User, provider: Provider, { days = [], activities = [] }: Haul): Promise<void> {
    await this.keepDays(
      user.id,
      days.flatMap((day) => metricOf(user.id, provider, day) ?? []),
    );
    const dated = activities.filter(({ durationSec, elapsedSec }) => (durationSec || elapsedSec || 0) > 0);
    await this.activities.receive(
      user,
      dated.map((activity) => ({ ...activity, provider })),
    );
  }

  async knownActivityIds(userId: string, provider: Provider): Promise<Set<string>> {
    const rows = await this.database.db
      .select({ externalId: arrivals.externalId })
      .from(arrivals)
      .where(and(eq(arrivals.ownerId, userId), eq(arrivals.provider, provider)));
    return new Set(rows.map(({ externalId }) => externalId));
  }

  /** A Session that holds the athlete's own sets or notes stays. Connecting again brings the rest back. */
  async erase(userId: string, provider: Provider, tx: Db): Promise<void> {
    const metrics = await this.store.list(userId, 'dailyMetric', {
      where: sql`${records.data} ->> 'source' = ${provider}`,
      tx,
    });
    const sessions = await this.store.list(userId, 'session', {
      where: sql`${records.data} ->> 'provider' = ${provider}`,
      tx,
    });
    const sessionIds = sessions
      .filter(({ setsLogged, performed, notes }) => setsLogged.length === 0 && !performed && !notes)
      .map(({ id }) => id);
    await this.store.save(
      userId,
      [
        ...metrics.map(({ id }): RecordWrite => ({ collection: 'dailyMetric', id, deleted: true })),
        ...sessionIds.map((id): RecordWrite => ({ collection: 'session', id, deleted: true })),
      ],
      { tx },
    );
    await tx
      .delete(arrivals)
      .where(and(eq(arrivals.ownerId, userId), sql`${arrivals.sessionId} = any(${sql.param(sessionIds)})`));
  }

  /** Writes only what differs, so that a look-back that finds nothing new wakes no device. */
  private async keepDays(userId: string, metrics: readonly DailyMetric[]): Promise<void> {
    const byId = new Map(metrics.map((metric) => [metric.id, metric]));
    if (byId.size === 0) return;
    await this.store.transact(userId, async (tx) => {
      const where = sql`${records.id} = any(${sql.param([...byId.keys()])})`;
      for (const { readiness, ...stored } of await this.store.list(userId, 'dailyMetric', { where, tx })) {
        const arrived = byId.get(stored.id) as DailyMetric;
        if (isDeepStrictEqual(stored, arrived)) byId.delete(stored.id);
        else byId.set(stored.id, { ...arrived, readiness });
      }
      await this.store.save(
        userId,
        [...byId.values()].map((data) => ({ collection: 'dailyMetric', data })),
        { tx },
      );
    });
  }
}
