import {
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import type { SpotReading } from '@multisport/shared/connections';
import { secondsBetween, type HealthReader } from './contract';

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
/** Querying a type that was not asked for crashes the app. */
const READ_TYPES = [
  HRV,
  RESTING_HR,
  HEART_RATE,
  SLEEP,
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierDistanceSwimming',
] as const;
/** Unspecified, core, deep and REM. The others are in bed and awake. */
const ASLEEP_VALUES: readonly number[] = [1, 3, 4, 5];
/** Where HealthKit's own name would be read as another sport. */
const ACTIVITY_NAMES: Partial<Record<number, string>> = { 20: 'functional training', 82: 'triathlon' };

interface Sample {
  startDate: Date;
  endDate: Date;
  sourceRevision: { source: { bundleIdentifier: string } };
}

const originOf = (sample: Sample): string => sample.sourceRevision.source.bundleIdentifier;
const between = (startDate: Date, endDate: Date) => ({
  limit: 0,
  ascending: true,
  filter: { date: { startDate, endDate } },
});

/** At the middle of its span, since a resting heart rate covers a whole day. */
const spotOf = (sample: Sample & { quantity: number }): SpotReading => ({
  origin: originOf(sample),
  atMs: (sample.startDate.getTime() + sample.endDate.getTime()) / 2,
  value: sample.quantity,
});

export const appleHealth: HealthReader = {
  // HealthKit never says whether reading was allowed: a refusal looks like an empty store.
  requestAccess: async () => isHealthDataAvailable() && requestAuthorization({ toRead: READ_TYPES }),

  async samples(from, to) {
    const sleep = await queryCategorySamples(SLEEP, between(from, to));
    return {
      asleep: sleep
        .filter(({ value }) => ASLEEP_VALUES.includes(value))
        .map((sample) => ({
          origin: originOf(sample),
          startMs: sample.startDate.getTime(),
          endMs: sample.endDate.getTime(),
        })),
      hrv: (await queryQuantitySamples(HRV, { ...between(from, to), unit: 'ms' })).map(spotOf),
      hrvMethod: 'sdnn',
      restingHr: (await queryQuantitySamples(RESTING_HR, { ...between(from, to), unit: 'count/min' })).map(
        spotOf,
      ),
    };
  },

  async *workouts(from, to) {
    for (const workout of await queryWorkoutSamples(between(from, to))) {
      const { startDate, endDate, workoutActivityType: type } = workout;
      const pulses = await queryQuantitySamples(HEART_RATE, {
        ...between(startDate, endDate),
        unit: 'count/min',
      });
      const locations = (await workout.getWorkoutRoutes()).flatMap((route) => route.locations);
      yield {
        externalId: workout.uuid,
        activityType: ACTIVITY_NAMES[type] ?? WorkoutActivityType[type] ?? 'workout',
        startAt: startDate.toISOString(),
        elapsedSec: secondsBetween(startDate, endDate),
        durationSec: workout.duration.quantity,
        distanceM: workout.totalDistance?.quantity,
        points: locations.map(({ date, latitude, longitude, altitude, speed }) => ({
          atMs: date.getTime(),
          lat: latitude,
          lng: longitude,
          alt: altitude,
          speed,
        })),
        heartRates: pulses.map((pulse) => ({ atMs: pulse.startDate.getTime(), hr: pulse.quantity })),
      };
    }
  },
};
