import type { Measurement, PlannedWorkout, Session } from '@multisport/shared/records';

/** The server stamps the true owner over this. */
const ANY_OWNER = '00000000-0000-4000-8000-000000000000';

export const aMeasurement = (fields?: Partial<Measurement>): Measurement => ({
  id: crypto.randomUUID(),
  userId: ANY_OWNER,
  type: 'weight',
  value: 70,
  unit: 'kg',
  date: '2030-03-04',
  ...fields,
});

export const aSession = (fields?: Partial<Session>): Session => ({
  id: crypto.randomUUID(),
  athleteId: ANY_OWNER,
  sport: 'run',
  startAt: '2030-03-04T12:00:00Z',
  durationSec: 1800,
  loadScore: 150,
  setsLogged: [],
  source: 'manual',
  ...fields,
});

/** A half-hour run, which `aSession` completes. */
export const aPlan = (fields?: Partial<PlannedWorkout>): PlannedWorkout => ({
  id: crypto.randomUUID(),
  athleteId: ANY_OWNER,
  date: '2030-03-04',
  status: 'planned',
  templateSnapshot: {
    sport: 'run',
    title: 'Easy run',
    blocks: [{ name: 'Main', repeats: 1, steps: [{ kind: 'interval', durationSec: 1800, zone: 2 }] }],
  },
  ...fields,
});
