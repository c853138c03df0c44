import { healthDaysOf, healthUploadSchema, type HealthUpload } from '@multisport/shared/connections';
import { expect, it, vi } from 'vitest';
import { appleHealth } from './apple-health';
import type { HealthReader } from './contract';
import { healthConnect } from './health-connect';

const at = vi.hoisted(
  () =>
    (time: string): string =>
      `2030-03-04T${time}:00.000Z`,
);

vi.mock('@kingstinct/react-native-healthkit', () => {
  const asked = new Set<string>();
  const sample = (from: string, to: string, fields: object) => ({
    startDate: new Date(at(from)),
    endDate: new Date(at(to)),
    sourceRevision: { source: { bundleIdentifier: 'watch' } },
    ...fields,
  });
  const query = (samples: Record<string, object[]>) => async (type: string) => {
    if (!asked.has(type)) throw new Error(`${type} was not asked for.`);
    return samples[type.replace(/.*Identifier/, '')];
  };
  const locations = [{ date: new Date(at('08:00')), latitude: 48, longitude: 11, altitude: 500, speed: -1 }];
  return {
    WorkoutActivityType: { 37: 'running' },
    isHealthDataAvailable: () => true,
    requestAuthorization: async ({ toRead }: { toRead: string[] }) =>
      toRead.map((type) => asked.add(type)).length > 0,
    queryCategorySamples: query({
      SleepAnalysis: [
        sample('00:00', '07:30', { value: 0 }),
        sample('00:00', '04:00', { value: 3 }),
        sample('04:00', '04:30', { value: 2 }),
        sample('04:30', '07:00', { value: 5 }),
      ],
    }),
    queryQuantitySamples: query({
      HeartRateVariabilitySDNN: [sample('03:00', '03:01', { quantity: 60 })],
      RestingHeartRate: [],
      HeartRate: [sample('08:00', '08:00', { quantity: 140 })],
    }),
    queryWorkoutSamples: async () => [
      sample('08:00', '08:30', {
        uuid: 'a',
        workoutActivityType: 37,
        duration: { quantity: 1700 },
        totalDistance: { quantity: 5000 },
        getWorkoutRoutes: async () => [{ locations }],
      }),
    ],
  };
});

vi.mock('react-native-health-connect', () => {
  const span = (from: string, to: string, fields: object) => ({
    startTime: at(from),
    endTime: at(to),
    metadata: { id: 'a', dataOrigin: 'watch' },
    ...fields,
  });
  const stages = [span('00:00', '04:00', { stage: 4 }), span('04:00', '04:30', { stage: 1 })];
  const route = [{ time: at('08:00'), latitude: 48, longitude: 11 }];
  // Resting heart rate is the type that this user did not allow.
  const allowed: Record<string, object[]> = {
    SleepSession: [span('00:00', '04:30', { stages }), span('04:30', '07:00', { stages: [] })],
    HeartRateVariabilityRmssd: [{ time: at('03:00'), heartRateVariabilityMillis: 60 }],
    ExerciseSession: [
      span('08:00', '08:30', { exerciseType: 56, title: null, exerciseRoute: { type: 'DATA', route } }),
    ],
    HeartRate: [{ samples: [{ time: at('08:00'), beatsPerMinute: 140 }] }],
    Distance: [],
  };
  return {
    ExerciseType: { RUNNING: 56 },
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => 3,
    initialize: async () => true,
    getGrantedPermissions: async () =>
      Object.keys(allowed).map((recordType) => ({ accessType: 'read', recordType })),
    aggregateRecord: async () => ({ DISTANCE: { inMeters: 5000 } }),
    async readRecords(type: string, { pageToken = '0' }) {
      const [records, next] = [allowed[type], Number(pageToken) + 1];
      if (!records) throw new Error(`${type} is not allowed.`);
      return {
        records: records.slice(next - 1, next),
        pageToken: next < records.length ? String(next) : null,
      };
    },
  };
});

async function uploadOf(reader: HealthReader): Promise<HealthUpload> {
  const [from, to] = [new Date(at('00:00')), new Date(at('12:00'))];
  expect(await reader.requestAccess()).toBe(true);
  const workouts = [];
  for await (const workout of reader.workouts(from, to)) workouts.push(workout);
  return healthUploadSchema.parse({ days: healthDaysOf(await reader.samples(from, to)), workouts });
}

it.each([
  ['Apple Health', appleHealth, 'sdnn'],
  ['Health Connect', healthConnect, 'rmssd'],
])('%s gives an upload that the server takes, with only the time asleep', async (_, reader, hrvMethod) => {
  expect(await uploadOf(reader)).toMatchObject({
    days: [{ date: '2030-03-04', sleepMin: 390, hrvMs: 60, hrvMethod, restingHr: undefined }],
    workouts: [
      {
        externalId: 'a',
        activityType: 'running',
        elapsedSec: 1800,
        distanceM: 5000,
        points: [{ lat: 48, lng: 11 }],
        heartRates: [{ hr: 140 }],
      },
    ],
  });
});
