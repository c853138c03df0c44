import type { HealthDay } from '@multisport/shared/connections';
import { shiftDate } from '@multisport/shared/units';
import { z } from 'zod';
import type { Clock } from '../../core/clock';
import type { Settings } from '../../core/settings';
import { sportNamed } from '../../imports/sport-names';
import { bearer, type Connector, type Grant, type SyncWindow } from '../connector';
import { type HttpLimits, ProviderHttp } from '../provider-http';
import { amount, grantOf, id, instantMs, listOf, maybe, readReply, sumOfKnown, words } from './replies';

const PAGE_SIZE = '25';
const MOST_PAGES = 200;

const sleepSchema = z.object({
  id,
  end: instantMs,
  timezone_offset: z.string().regex(/^(Z|[+-]\d\d:\d\d)$/),
  nap: maybe(z.boolean()),
  score: maybe(
    z.object({
      stage_summary: maybe(
        z.object({
          total_light_sleep_time_milli: amount,
          total_slow_wave_sleep_time_milli: amount,
          total_rem_sleep_time_milli: amount,
        }),
      ),
      sleep_performance_percentage: amount,
    }),
  ),
});
const recoverySchema = z.object({
  sleep_id: id,
  score: z.object({ resting_heart_rate: amount, hrv_rmssd_milli: amount }),
});
const workoutSchema = z.object({
  id,
  start: instantMs,
  end: instantMs,
  sport_name: words,
  score_state: words,
  score: maybe(
    z.object({
      average_heart_rate: amount,
      max_heart_rate: amount,
      distance_meter: amount,
      altitude_gain_meter: amount,
    }),
  ),
});

/** A recovery has no date of its own: it belongs to the day on which its sleep ended, where the member was. */
function daysOf(
  sleeps: z.infer<typeof sleepSchema>[],
  recoveries: z.infer<typeof recoverySchema>[],
): HealthDay[] {
  const days = sleeps
    .filter(({ nap }) => !nap)
    .map(({ id: sleepId, end, timezone_offset: offset, score }): HealthDay => {
      const recovery = recoveries.find((each) => each.sleep_id === sleepId)?.score;
      const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
      return {
        date: new Date(end + offsetMs).toISOString().slice(0, 10),
        hrvMs: recovery?.hrv_rmssd_milli,
        restingHr: recovery?.resting_heart_rate,
        sleepMin: sumOfKnown(...Object.values(score?.stage_summary ?? {})) / 60_000,
        sleepScore: score?.sleep_performance_percentage,
      };
    });
  // Of two sleeps that end on one date the last is kept, which makes it the longer.
  return days.sort((a, b) => (a.sleepMin ?? 0) - (b.sleepMin ?? 0));
}

export function whoopConnector(settings: Settings, limits: HttpLimits, clock: Clock): Connector | undefined {
  const { WHOOP_CLIENT_ID: clientId, WHOOP_CLIENT_SECRET: secret } = settings;
  if (!clientId || !secret) return undefined;
  const http = new ProviderHttp(
    { name: 'WHOOP', pace: { limit: 95, interval: 60_000 }, refusals: [401] },
    limits,
  );
  const token = async (form: Record<string, string>): Promise<Grant> =>
    grantOf(
      http,
      await http.token(settings.WHOOP_TOKEN_URL, { ...form, client_id: clientId, client_secret: secret }),
      clock.nowMs(),
    );

  async function readAll<T>({ call, from }: SyncWindow, path: string, record: z.ZodType<T>): Promise<T[]> {
    // A day early, since the window is in local dates and a night begins the evening before.
    const start = `${shiftDate(from, -1)}T00:00:00.000Z`;
    const pageSchema = z.object({ records: listOf(record), next_token: words });
    const all: T[] = [];
    let nextToken: string | undefined;
    for (let count = 0; count < MOST_PAGES; count += 1) {
      const page = readReply(
        http,
        pageSchema,
        await call(path, { query: { start, limit: PAGE_SIZE, nextToken } }),
      );
      all.push(...page.records);
      nextToken = page.next_token;
      if (!nextToken) return all;
    }
    throw http.unreadable();
  }

  return {
    http,
    apiUrl: settings.WHOOP_API_URL,
    authorization: bearer,
    oauth: {
      authorizeUrl: settings.WHOOP_AUTHORIZE_URL,
      clientId,
      scope: 'offline read:recovery read:sleep read:workout',
      exchange: (code, redirectUri) =>
        token({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),
      refresh: (refreshToken) =>
        token({ grant_type: 'refresh_token', refresh_token: refreshToken, scope: 'offline' }),
      revoke: (call) => call('/v2/user/access', { method: 'DELETE' }),
    },
    async *read(window) {
      const sleeps = await readAll(window, '/v2/activity/sleep', sleepSchema);
      yield { days: daysOf(sleeps, await readAll(window, '/v2/recovery', recoverySchema)) };
      const workouts = await readAll(window, '/v2/activity/workout', workoutSchema);
      yield {
        // One that waits for its score comes round again with the look-back.
        activities: workouts
          .filter((workout) => workout.score_state !== 'PENDING_SCORE')
          .map(({ id: externalId, start, end, sport_name: name, score }) => ({
            externalId,
            sport: sportNamed(name) ?? 'functional',
            activityType: name,
            startMs: start,
            durationSec: (end - start) / 1000,
            distanceM: score?.distance_meter,
            avgHr: score?.average_heart_rate,
            maxHr: score?.max_heart_rate,
            metrics: { elevationGainM: score?.altitude_gain_meter },
          })),
      };
    },
  };
}
