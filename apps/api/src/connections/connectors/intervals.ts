import type { HealthDay } from '@multisport/shared/connections';
import { dateField, LIMITS, rpeField, type Lap } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { z } from 'zod';
import type { Settings } from '../../core/settings';
import { cadenceFactor, routePoints } from '../../imports/formats/points';
import { sportNamed } from '../../imports/sport-names';
import { basic, type Call, type Connector, type Haul } from '../connector';
import { type HttpLimits, ProviderHttp } from '../provider-http';
import { amount, id, instantMs, listOf, maybe, readReply, withoutDetails, words } from './replies';

/** There is no cursor, so a page is a range of dates. */
const PAGE_DAYS = 30;
const STREAM_TYPES = [
  'time',
  'latlng',
  'heartrate',
  'altitude',
  'velocity_smooth',
  'distance',
  'watts',
  'cadence',
];

const wellnessSchema = z.object({
  id: dateField,
  hrv: amount,
  hrvSDNN: amount,
  restingHR: amount,
  tempRestingHR: maybe(z.boolean()),
  sleepSecs: amount,
  sleepScore: amount,
});
const activitySchema = z.object({
  id,
  type: words,
  name: words,
  source: words,
  device_name: words,
  start_date: instantMs,
  elapsed_time: amount,
  moving_time: amount,
  distance: amount,
  average_heartrate: amount,
  max_heartrate: amount,
  icu_average_watts: amount,
  icu_rpe: maybe(rpeField),
  stream_types: maybe(z.array(z.string())),
});
const streamsSchema = listOf(
  z.object({ type: z.string(), data: z.array(amount), data2: maybe(z.array(amount)) }),
);
const lapsSchema = z.object({
  icu_intervals: maybe(
    listOf(
      z.object({
        type: words,
        start_index: amount,
        elapsed_time: z.number().positive(),
        distance: amount,
        average_heartrate: amount,
        average_watts: amount,
      }),
    ),
  ),
});

const dayOf = (day: z.infer<typeof wellnessSchema>, deviceName: string | undefined): HealthDay => ({
  date: day.id,
  hrvMs: day.hrv ?? day.hrvSDNN,
  hrvMethod: day.hrv === undefined ? 'sdnn' : 'rmssd',
  // A temporary value is the last one carried over, not a measurement.
  restingHr: day.tempRestingHR ? undefined : day.restingHR,
  sleepMin: day.sleepSecs && day.sleepSecs / 60,
  sleepScore: day.sleepScore,
  deviceName,
});

export function intervalsConnector(settings: Settings, limits: HttpLimits): Connector {
  const http = new ProviderHttp(
    { name: 'intervals.icu', pace: { limit: 9, interval: 1000 }, refusals: [401, 403] },
    limits,
  );

  async function haulOf(call: Call, activity: z.infer<typeof activitySchema>): Promise<Haul> {
    const { start_date: startMs, device_name: device } = activity;
    const sport = sportNamed(activity.type) ?? 'functional';
    const path = `/activity/${encodeURIComponent(activity.id)}`;
    const types = STREAM_TYPES.filter((type) => activity.stream_types?.includes(type));
    const hasStreams = types.includes('time');
    const streams = hasStreams
      ? readReply(
          http,
          streamsSchema,
          (await call(`${path}/streams.json`, { query: { types: types.join() } }).catch(withoutDetails)) ??
            [],
        )
      : [];
    const intervals = hasStreams
      ? readReply(http, lapsSchema, (await call(`${path}/intervals`).catch(withoutDetails)) ?? {})
          .icu_intervals
      : [];

    const [time, latlng, hr, alt, speed, distance, watts, cadence] = STREAM_TYPES.map((type) =>
      streams.find((stream) => stream.type === type),
    );
    const samples = (time?.data ?? []).slice(0, LIMITS.routePoints).flatMap((sec, at) => {
      if (sec === undefined) return [];
      const turns = cadence?.data[at];
      return {
        atMs: startMs + sec * 1000,
        lat: latlng?.data[at],
        lng: latlng?.data2?.[at],
        hr: hr?.data[at],
        alt: alt?.data[at],
        speed: speed?.data[at],
        distanceM: distance?.data[at],
        watts: watts?.data[at],
        cadence: turns && turns * cadenceFactor(sport),
      };
    });
    const laps = intervals?.map((lap): Lap => ({
      durationSec: lap.elapsed_time,
      startSec: time?.data[lap.start_index ?? -1],
      distanceM: lap.distance,
      avgHr: lap.average_heartrate,
      avgWatts: lap.average_watts,
      role: lap.type === 'RECOVERY' ? 'recovery' : undefined,
    }));
    const isUncreditedGarmin = activity.source === 'GARMIN_CONNECT' && !/garmin/i.test(device ?? '');
    return {
      activities: [
        {
          externalId: activity.id,
          sport,
          activityType: activity.type,
          title: activity.name,
          deviceName: isUncreditedGarmin ? `Garmin ${device ?? ''}` : device,
          startMs,
          durationSec: activity.moving_time,
          elapsedSec: activity.elapsed_time,
          distanceM: activity.distance,
          avgHr: activity.average_heartrate,
          maxHr: activity.max_heartrate,
          rpe: activity.icu_rpe,
          metrics: { avgWatts: activity.icu_average_watts },
          laps,
          points: routePoints(samples, startMs),
        },
      ],
    };
  }

  const list = async <T>(
    call: Call,
    name: string,
    item: z.ZodType<T>,
    oldest: string,
    newest: string,
  ): Promise<T[]> =>
    readReply(http, listOf(item), await call(`/athlete/0/${name}`, { query: { oldest, newest } }));

  return {
    http,
    apiUrl: settings.INTERVALS_API_URL,
    authorization: ({ accessToken }) => basic('API_KEY', accessToken),
    check: (call, today) => list(call, 'wellness', wellnessSchema, today, today),
    async *read({ call, grant, from, to, isKnown }) {
      // Oura's terms allow neither keeping its values nor giving them to an AI.
      if (grant.healthDevice !== 'oura') {
        const days = await list(call, 'wellness', wellnessSchema, from, to);
        yield { days: days.map((day) => dayOf(day, grant.healthDevice === 'garmin' ? 'Garmin' : undefined)) };
      }
      for (let newest = to; newest >= from; newest = shiftDate(newest, -PAGE_DAYS)) {
        const pageStart = shiftDate(newest, 1 - PAGE_DAYS);
        const page = await list(
          call,
          'activities',
          activitySchema,
          pageStart < from ? from : pageStart,
          `${newest}T23:59:59`,
        );
        for (const activity of page) {
          // What came through Strava is an empty stub.
          if (activity.source !== 'STRAVA' && !isKnown(activity.id)) yield await haulOf(call, activity);
        }
      }
    },
  };
}
