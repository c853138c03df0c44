import type { HealthDay } from '@multisport/shared/connections';
import { dateField, LIMITS, type Sport } from '@multisport/shared/records';
import { parse as parseDuration, pattern as DURATION_PATTERN, toSeconds } from 'iso8601-duration';
import { z } from 'zod';
import type { Clock } from '../../core/clock';
import type { Settings } from '../../core/settings';
import { cadenceFactor, type RawPoint, routePoints } from '../../imports/formats/points';
import { sportNamed } from '../../imports/sport-names';
import { basic, bearer, type Connector, type Haul } from '../connector';
import { type HttpLimits, ProviderFailure, ProviderHttp } from '../provider-http';
import { amount, grantOf, id, listOf, maybe, readReply, sumOfKnown, withoutDetails, words } from './replies';

/** Polar's keys mix `-` and `_`. */
const fields = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(
    (record) =>
      Object.fromEntries(
        Object.entries(Object(record)).map(([key, value]) => [key.replaceAll('-', '_'), value]),
      ),
    z.object(shape),
  );
const seconds = z
  .string()
  .regex(/\d[DHMS]$/)
  .regex(DURATION_PATTERN)
  .transform((duration) => toSeconds(parseDuration(duration)));

const exerciseSchema = fields({
  id,
  device: words,
  start_time: z.iso.datetime({ local: true }),
  start_time_utc_offset: amount,
  duration: seconds,
  distance: amount,
  calories: amount,
  heart_rate: maybe(z.object({ average: amount, maximum: amount })),
  sport: words,
  detailed_sport_info: words,
  samples: maybe(
    listOf(fields({ recording_rate: z.number().positive(), sample_type: id, data: z.string() })),
  ),
  route: maybe(listOf(z.object({ latitude: z.number(), longitude: z.number(), time: seconds }))),
});
type Exercise = z.infer<typeof exerciseSchema>;
const sleepSchema = z.object({
  nights: listOf(
    fields({
      date: dateField,
      light_sleep: amount,
      deep_sleep: amount,
      rem_sleep: amount,
      unrecognized_sleep_stage: amount,
      sleep_score: amount,
    }),
  ).default([]),
});
const rechargeSchema = z.object({
  recharges: listOf(
    fields({ date: dateField, heart_rate_avg: amount, heart_rate_variability_avg: amount }),
  ).default([]),
});

/** Each sample type's sensor, and the factor to our unit. Speed comes in km/h. */
const SAMPLE_TYPES: Record<string, [sensor: keyof RawPoint, factor: number]> = {
  0: ['hr', 1],
  1: ['speed', 1 / 3.6],
  2: ['cadence', 1],
  3: ['alt', 1],
  4: ['watts', 1],
  8: ['cadence', cadenceFactor('run')],
  10: ['distanceM', 1],
};

function samplesOf({ samples = [], route = [] }: Exercise, startMs: number): RawPoint[] {
  const bySecond = new Map<number, RawPoint>();
  const add = (sec: number, values: Partial<RawPoint>): void => {
    const whole = Math.round(sec);
    bySecond.set(whole, { atMs: startMs + whole * 1000, ...bySecond.get(whole), ...values });
  };
  for (const { time, latitude, longitude } of route) add(time, { lat: latitude, lng: longitude });
  for (const { sample_type: type, recording_rate: everySec, data } of samples) {
    const [sensor, factor = 1] = SAMPLE_TYPES[type] ?? [];
    if (sensor)
      data
        .split(',')
        .forEach((value, at) => add(at * everySec, { [sensor]: Number.parseFloat(value) * factor }));
  }
  return [...bySecond.values()].slice(0, LIMITS.routePoints);
}

/** A triathlon's legs come one by one, each as its own sport. */
const sportOf = (name = ''): Sport =>
  name === 'FITNESS_RACING' ? 'hyrox' : (sportNamed(name.replace(/^(TRI|DU)ATHLON_/, '')) ?? 'functional');

function haulOf(exercise: Exercise): Haul {
  const startMs =
    Date.parse(`${exercise.start_time.replace(/Z$/, '')}Z`) - (exercise.start_time_utc_offset ?? 0) * 60_000;
  const activityType = exercise.detailed_sport_info ?? exercise.sport;
  return {
    activities: [
      {
        externalId: exercise.id,
        sport: sportOf(activityType),
        activityType,
        deviceName: exercise.device,
        startMs,
        durationSec: exercise.duration,
        distanceM: exercise.distance,
        avgHr: exercise.heart_rate?.average,
        maxHr: exercise.heart_rate?.maximum,
        metrics: { calories: exercise.calories },
        points: routePoints(samplesOf(exercise, startMs), startMs),
      },
    ],
  };
}

function daysOf(
  { nights }: z.infer<typeof sleepSchema>,
  { recharges }: z.infer<typeof rechargeSchema>,
): HealthDay[] {
  return [...new Set([...nights, ...recharges].map(({ date }) => date))].map((date) => {
    const night = nights.find((each) => each.date === date);
    const recharge = recharges.find((each) => each.date === date);
    return {
      date,
      hrvMs: recharge?.heart_rate_variability_avg,
      restingHr: recharge?.heart_rate_avg,
      sleepMin:
        sumOfKnown(night?.light_sleep, night?.deep_sleep, night?.rem_sleep, night?.unrecognized_sleep_stage) /
        60,
      sleepScore: night?.sleep_score,
    };
  });
}

export function polarConnector(settings: Settings, limits: HttpLimits, clock: Clock): Connector | undefined {
  const { POLAR_CLIENT_ID: clientId, POLAR_CLIENT_SECRET: secret, POLAR_API_URL: apiUrl } = settings;
  if (!clientId || !secret) return undefined;
  const http = new ProviderHttp(
    { name: 'Polar', pace: { limit: 10, interval: 1000 }, refusals: [401] },
    limits,
  );
  const explain = (error: ProviderFailure): never => {
    throw error.status === 403
      ? new ProviderFailure('Polar needs you to accept its consents at account.polar.com.', 403)
      : error;
  };

  return {
    http,
    apiUrl,
    authorization: bearer,
    oauth: {
      authorizeUrl: settings.POLAR_AUTHORIZE_URL,
      clientId,
      scope: 'accesslink.read_all',
      async exchange(code, redirectUri, userId) {
        const form = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
        const grant = grantOf(
          http,
          await http.token(settings.POLAR_TOKEN_URL, form, { authorization: basic(clientId, secret) }),
          clock.nowMs(),
        );
        const headers = { authorization: bearer(grant), 'content-type': 'application/json' };
        await http
          .json(`${apiUrl}/users`, { method: 'POST', headers, body: JSON.stringify({ 'member-id': userId }) })
          // 409 is a member who is registered already.
          .catch((error: ProviderFailure) => error.status === 409 || explain(error));
        return grant;
      },
      revoke: (call, { providerUserId = '' }) =>
        call(`/users/${encodeURIComponent(providerUserId)}`, { method: 'DELETE' }),
    },
    // Polar's lists take no dates: they always hold the last month.
    async *read({ call, isKnown }) {
      const sleep = readReply(http, sleepSchema, (await call('/users/sleep').catch(explain)) ?? {});
      yield {
        days: daysOf(sleep, readReply(http, rechargeSchema, (await call('/users/nightly-recharge')) ?? {})),
      };
      for (const listed of readReply(http, listOf(exerciseSchema), (await call('/exercises')) ?? [])) {
        if (isKnown(listed.id)) continue;
        const whole = await call(`/exercises/${encodeURIComponent(listed.id)}`, {
          query: { samples: 'true', route: 'true' },
        }).catch(withoutDetails);
        yield haulOf(exerciseSchema.safeParse(whole).data ?? listed);
      }
    },
  };
}
