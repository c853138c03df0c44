import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { KNOWN_WORKOUTS, knownWorkout, sessionOn, setOf } from '../fixtures';
import {
  workoutSchema,
  type DailyMetric,
  type PlannedWorkout,
  type Session,
  type Step,
  type Workout,
} from '../records';
import { datesFrom, loadToKg, shiftDate } from '../units';
import {
  acceptProposal,
  adaptPlan,
  adaptWorkout,
  declineAdaptation,
  insightsOf,
  readinessOf,
  readinessScore,
  wholeTerms,
  type AdaptationDay,
  type RecoveryLog,
} from '.';

const TODAY = '2030-03-04';
const BASELINE = [55, 60, 65];
const metric = (daysAgo: number, fields: Partial<DailyMetric>): DailyMetric => ({
  id: '',
  userId: '',
  source: 'polar',
  date: shiftDate(TODAY, -daysAgo),
  ...fields,
});
const logOf = (metrics: DailyMetric[], sessions: Session[] = []): RecoveryLog => ({
  athlete: {},
  today: TODAY,
  metrics,
  sessions,
});
const workoutOf = (steps: Step[], title = 'Tuesday'): Workout => ({
  sport: steps[0]?.kind === 'exercise' ? 'gym' : 'run',
  title,
  blocks: [{ name: '', repeats: 1, steps }],
});
const squat = (loadKg: number, fields: Partial<Step> = {}): Step => ({
  kind: 'exercise',
  exerciseId: 'back-squat',
  sets: 3,
  reps: 5,
  loadKg,
  ...fields,
});
const REPEATS: Step = { kind: 'interval', sets: 5, distanceM: 400, zone: 4, restSec: 90 };

describe('readiness', () => {
  it('shows whole terms that add up to the score', () => {
    expect(wholeTerms({ hrv: -7.6, sleep: -1.7, load: -0.9 })).toEqual({ hrv: -8, sleep: -1, load: -1 });
    expect(wholeTerms({ hrv: null, sleep: 0.4, load: 0.4 })).toEqual({ hrv: null, sleep: 0, load: 1 });
  });

  it('acceptance 5: HRV 2 SD low and 300 min of sleep score 19', () => {
    expect(readinessScore({ hrvMs: 50, hrvBaselineMs: BASELINE, sleepMin: 300 })).toEqual({
      score: 19,
      terms: { hrv: -25, sleep: -5.625, load: null },
    });
  });

  it('floors the SD of a flat baseline at 5% of its mean', () => {
    expect(readinessScore({ hrvMs: 58.5, hrvBaselineMs: [60, 60, 60] }).terms.hrv).toBe(-12.5);
  });

  it('gives no score from load alone, or from HRV with two readings behind it', () => {
    expect(
      readinessScore({ hrvMs: 50, hrvBaselineMs: [60, 61], acuteDailyLoad: 150, chronicDailyLoad: 100 }),
    ).toEqual({ score: null, terms: { hrv: null, sleep: null, load: -5 } });
  });

  it('is a whole number from 0 to 100 or null, whatever is missing', () => {
    const value = fc.oneof(
      fc.constantFrom(0, NaN, -1, Infinity),
      fc.double({ min: 0.1, max: 2000, noNaN: true }),
    );
    const inputs = fc.record(
      {
        hrvMs: value,
        hrvBaselineMs: fc.array(value),
        sleepMin: value,
        acuteDailyLoad: value,
        chronicDailyLoad: value,
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(inputs, (given) => {
        const { score, terms } = readinessScore(given);
        expect(score === null || (Number.isInteger(score) && score >= 0 && score <= 100)).toBe(true);
        expect(Object.values(terms).every((term) => term === null || Number.isFinite(term))).toBe(true);
      }),
      { seed: 10, numRuns: 300 },
    );
  });

  it('takes the baseline from one source and method, in the 7 days before today', () => {
    const week = BASELINE.map((hrvMs, at) => metric(at + 1, { hrvMs }));
    const others = [
      metric(8, { hrvMs: 200 }),
      metric(4, { hrvMs: 120, hrvMethod: 'sdnn' }),
      metric(1, { hrvMs: 99, source: 'whoop' }),
      metric(0, { hrvMs: 99, source: 'whoop' }),
    ];
    const { hrv, score } = readinessOf(logOf([...others, ...week, metric(0, { hrvMs: 50 })]));
    expect(hrv).toMatchObject({ source: 'polar', value: 50, usualMs: 60 });
    expect(score).toBe(25);
  });

  it('counts load up to yesterday, once the log is 28 days old', () => {
    const daily = (days: number): Session[] =>
      datesFrom(shiftDate(TODAY, -days), days + 1).map((date) =>
        sessionOn(date, 'run', { loadScore: date >= shiftDate(TODAY, -7) ? 500 : 100 }),
      );
    expect(readinessOf(logOf([], daily(27))).load).toBeUndefined();
    expect(readinessOf(logOf([], daily(28))).load).toEqual({ acute: 500, chronic: 200 });
  });

  it('compares the week with the three before it, and says nothing in a first week', () => {
    const month = Array.from({ length: 28 }, (_, ago) =>
      metric(ago, { sleepMin: ago < 7 ? 400 : 460, hrvMs: 60 }),
    );
    expect(insightsOf(logOf(month))).toEqual([
      { about: 'sleepMin', trend: 'down', recent: 400, usual: 460 },
      { about: 'hrvMs', trend: 'level', recent: 60, usual: 60 },
    ]);
    expect(insightsOf(logOf(month.slice(0, 7)))).toEqual([]);
  });
});

describe('adaptWorkout', () => {
  it('below 40 lowers zones and volume, and leaves warm-ups, rests and kilograms', () => {
    const warmUp: Step = { kind: 'interval', role: 'warmup', durationSec: 600, zone: 2 };
    expect(adaptWorkout(workoutOf([warmUp, REPEATS]), 39).blocks[0]?.steps).toEqual([
      warmUp,
      { ...REPEATS, sets: 4, zone: 3 },
    ]);
    expect(adaptWorkout(workoutOf([squat(100)]), 0).blocks[0]?.steps).toEqual([squat(100, { sets: 2 })]);
  });

  it.each([40, 39.5, 70, 70.4, null])('changes nothing at %s', (score) => {
    const workout = workoutOf([squat(100), REPEATS]);
    expect(adaptWorkout(workout, score)).toBe(workout);
  });

  it.each([
    [squat(100), 102.5],
    [squat(60), 62.5],
    [squat(16), 16],
    [squat(-60), -60],
    [squat(100, { role: 'warmup' }), 100],
    [squat(100, { loadKgBy: { men: 100 } }), 100],
    [squat(loadToKg(225, 'lb'), { loadUnit: 'lb' }), loadToKg(230, 'lb')],
  ])('above 70 raises %o to %d kg', (step, loadKg) => {
    expect(adaptWorkout(workoutOf([step]), 71).blocks[0]?.steps[0]?.loadKg).toBe(loadKg);
  });

  it.each(KNOWN_WORKOUTS.map(({ id }) => id))('keeps %s valid', (id) => {
    for (const score of [10, 90])
      expect(workoutSchema.safeParse(adaptWorkout(knownWorkout(id), score)).error).toBeUndefined();
  });
});

describe('adaptPlan', () => {
  const planOf = (fields: Partial<PlannedWorkout> = {}): PlannedWorkout => ({
    id: '',
    athleteId: '',
    date: TODAY,
    status: 'planned',
    templateSnapshot: workoutOf([REPEATS]),
    ...fields,
  });
  const dayAt = (score: number | null, fields: Partial<AdaptationDay> = {}): AdaptationDay => ({
    athlete: {},
    today: TODAY,
    sessions: [],
    readiness: { score, terms: { hrv: null, sleep: 0, load: null } },
    ...fields,
  });

  it('depends only on the latest score, and a repeat changes nothing', () => {
    const score = fc.option(fc.integer({ min: 0, max: 100 }));
    fc.assert(
      fc.property(
        fc.array(score),
        score,
        fc.constantFrom(undefined, 'coach'),
        (earlier, last, assignedBy) => {
          const plan = planOf({ assignedBy, templateSnapshot: workoutOf([squat(100), REPEATS]) });
          const adapted = [...earlier, last].reduce((each, at) => adaptPlan(each, dayAt(at)), plan);
          expect(adapted).toEqual(adaptPlan(plan, dayAt(last)));
          expect(adaptPlan(adapted, dayAt(last))).toBe(adapted);
        },
      ),
      { seed: 10, numRuns: 60 },
    );
  });

  it.each<Partial<PlannedWorkout>>([
    { status: 'completed' },
    { status: 'skipped' },
    { startedOn: TODAY },
    { date: shiftDate(TODAY, 1) },
    { templateSnapshot: workoutOf([REPEATS], '30-minute threshold test') },
    { templateSnapshot: workoutOf([REPEATS], 'Race day: 10K') },
    { templateSnapshot: { ...workoutOf([REPEATS]), benchmarkId: 'fran' } },
  ])('leaves alone %o', (fields) => {
    const plan = planOf(fields);
    expect(adaptPlan(plan, dayAt(10))).toBe(plan);
  });

  it('adapts a race-pace workout, which is no race', () => {
    expect(
      adaptPlan(planOf({ templateSnapshot: workoutOf([REPEATS], 'Race pace repeats') }), dayAt(10)).status,
    ).toBe('adapted');
  });

  it('only proposes when asked to, and an answer is final', () => {
    const asks = { athlete: { asksBeforeAdapting: true } };
    const proposed = adaptPlan(planOf(), dayAt(10, asks));
    expect(proposed).toMatchObject({
      status: 'planned',
      templateSnapshot: workoutOf([REPEATS]),
      proposal: { workout: { blocks: [{ steps: [{ zone: 3 }] }] } },
    });
    for (const answered of [acceptProposal(proposed), declineAdaptation(proposed)])
      expect(adaptPlan(answered, dayAt(55, asks))).toBe(answered);
  });

  it('adds nothing on top of an overload step', () => {
    const sessions = [7, 3].map((ago) =>
      sessionOn(shiftDate(TODAY, -ago), 'gym', {
        setsLogged: [1, 2, 3].map(() => setOf('back-squat', 5, 100)),
      }),
    );
    for (const loadKg of [100, 102.5]) {
      const plan = planOf({ templateSnapshot: workoutOf([squat(loadKg)]) });
      expect(adaptPlan(plan, dayAt(90, { sessions }))).toBe(plan);
      expect(adaptPlan(plan, dayAt(90)).status).toBe('adapted');
    }
  });
});
