import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import { secondsBetween, type HealthReader } from './contract';

/** Each has its permission in app.config.ts. */
const READ_TYPES = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'ExerciseSession',
  'HeartRate',
  'Distance',
] as const;
type ReadType = (typeof READ_TYPES)[number];
/** Sleeping, light, deep and REM. */
const ASLEEP_STAGES = [2, 4, 5, 6];
const EXERCISE_NAMES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, type]) => [type, name.toLowerCase()]),
);

const between = (start: Date | string, end: Date | string) => ({
  operator: 'between' as const,
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});
const originOf = ({ metadata }: { metadata?: { dataOrigin?: string } }): string => metadata?.dataOrigin ?? '';

/** The user may allow some types and not others, and reading one that is not allowed throws. */
const isAllowed = async (type: ReadType): Promise<boolean> =>
  (await getGrantedPermissions()).some(({ recordType }) => recordType === type);

async function readAll<T extends ReadType>(
  type: T,
  timeRangeFilter: ReturnType<typeof between>,
  dataOriginFilter?: string[],
): Promise<RecordResult<T>[]> {
  if (!(await isAllowed(type))) return [];
  const all: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, {
      timeRangeFilter,
      ...(dataOriginFilter && { dataOriginFilter }),
      ...(pageToken && { pageToken }),
    });
    all.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return all;
}

export const healthConnect: HealthReader = {
  async requestAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return false;
    // Asking again for what was refused would put the dialog up on every sync.
    if ((await getGrantedPermissions()).length > 0) return true;
    return (
      (await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })))).length >
      0
    );
  },

  async samples(from, to) {
    const range = between(from, to);
    const asleep = (await readAll('SleepSession', range)).flatMap((session) => {
      const spans = session.stages?.length
        ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
        : [session];
      return spans.map(({ startTime, endTime }) => ({
        origin: originOf(session),
        startMs: Date.parse(startTime),
        endMs: Date.parse(endTime),
      }));
    });
    const spot = (record: { time: string; metadata?: { dataOrigin?: string } }, value: number) => ({
      origin: originOf(record),
      atMs: Date.parse(record.time),
      value,
    });
    return {
      asleep,
      hrv: (await readAll('HeartRateVariabilityRmssd', range)).map((record) =>
        spot(record, record.heartRateVariabilityMillis),
      ),
      hrvMethod: 'rmssd',
      restingHr: (await readAll('RestingHeartRate', range)).map((record) =>
        spot(record, record.beatsPerMinute),
      ),
    };
  },

  async *workouts(from, to) {
    for (const session of await readAll('ExerciseSession', between(from, to))) {
      const { startTime, endTime, metadata } = session;
      // Distance and heart rate are records of their own, read from the app that wrote the workout.
      const [timeRangeFilter, dataOriginFilter] = [between(startTime, endTime), [originOf(session)]];
      const distance = (await isAllowed('Distance'))
        ? await aggregateRecord({ recordType: 'Distance', timeRangeFilter, dataOriginFilter })
        : undefined;
      const pulses = (await readAll('HeartRate', timeRangeFilter, dataOriginFilter)).flatMap(
        ({ samples }) => samples,
      );
      yield {
        externalId: metadata?.id ?? startTime,
        activityType: EXERCISE_NAMES.get(session.exerciseType) ?? 'workout',
        title: session.title ?? undefined,
        startAt: timeRangeFilter.startTime,
        elapsedSec: secondsBetween(startTime, endTime),
        distanceM: distance?.DISTANCE.inMeters,
        points: (session.exerciseRoute?.route ?? []).map(({ time, latitude, longitude }) => ({
          atMs: Date.parse(time),
          lat: latitude,
          lng: longitude,
        })),
        heartRates: pulses.map(({ time, beatsPerMinute }) => ({
          atMs: Date.parse(time),
          hr: beatsPerMinute,
        })),
      };
    }
  },
};
