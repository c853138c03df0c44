import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS, knownWorkout } from '../fixtures';
import { sessionSchema } from '../records';
import { stepEffort, workoutTotals } from '../workout';
import { compareToPlan, sessionAsPlanned, sessionTotals, verdictParts, workoutToCompare } from '.';

const ID = '00000000-0000-4000-8000-000000000001';
const OCCASION = { id: ID, athleteId: ID, startAt: '2026-03-10T07:00:00Z', source: 'guided' };
const RUNNER = { thresholdPaceSecPerKm: 250, maxHr: 190 };

const recorded = (fields) => ({
  ...OCCASION,
  source: 'device',
  sport: 'run',
  loadScore: 0,
  setsLogged: [],
  ...fields,
});
const fromLaps = (laps, fields = {}) =>
  recorded({
    laps,
    durationSec: laps.reduce((sum, lap) => sum + lap.durationSec, 0),
    distanceM: laps.reduce((sum, lap) => sum + (lap.distanceM ?? 0), 0),
    ...fields,
  });
const lap = (durationSec, distanceM, more = {}) => ({ durationSec, distanceM, ...more });
const plan = (sport, ...blocks) => ({
  sport,
  title: 'Plan',
  blocks: blocks.map(([repeats, ...steps]) => ({ name: '', repeats, steps })),
});
const timed = (minutes, zone) => ({ kind: 'interval', durationSec: minutes * 60, zone });
const workOutcomes = (review) => review.steps.filter((step) => step.isWork).map((step) => step.outcome);

describe.each(KNOWN_WORKOUTS)('$id $template.title done as written', ({ template, totals }) => {
  const session = sessionAsPlanned(template, KNOWN_ATHLETE, OCCASION);

  test('is a valid Session with the totals of the workout', () => {
    expect(sessionSchema.parse(session)).toEqual(session);
    const { sets = 0, hardSets = 0, reps = 0, calories = 0, tonnageKg = 0, distanceM } = totals;
    expect(sessionTotals(session)).toEqual({
      sets,
      hardSets,
      reps,
      calories,
      distanceM,
      tonnageKg: expect.closeTo(tonnageKg, 1),
    });
    expect(session.durationSec).toBe(workoutTotals(template, KNOWN_ATHLETE).durationSec);
  });

  test('is on plan in every step', () => {
    const review = compareToPlan(template, session, KNOWN_ATHLETE);
    expect(review).toMatchObject({
      basis: 'steps',
      adherence: 'onPlan',
      added: [],
      workDone: review.workPlanned,
    });
    expect(review.steps.filter((step) => step.outcome !== 'met')).toEqual([]);
    expect(review.fadePercent).toBeUndefined();
  });
});

describe('case 18: the right total does not hide skipped work', () => {
  const workout = plan('run', [1, timed(10, 2)], [4, timed(5, 4), timed(2, 1)], [1, timed(10, 2)]);
  const start = [lap(600, 2000), lap(300, 1180), lap(120, 350), lap(300, 1180), lap(120, 350)];
  const played = sessionAsPlanned(workout, RUNNER, OCCASION);

  test.each([
    ['one long easy lap', fromLaps([...start, lap(1440, 4700)])],
    [
      'the watch runs on and the athlete jogs',
      fromLaps([...start, lap(300, 950), lap(120, 350), lap(300, 950), lap(120, 350), lap(600, 2000)]),
    ],
    [
      'guided',
      { ...played, laps: [...played.laps.slice(0, 5), { ...played.laps.at(-1), durationSec: 1440 }] },
    ],
  ])('%s', (_, session) => {
    expect(compareToPlan(workout, session, RUNNER)).toMatchObject({
      measure: { kind: 'time', planned: 2880, actual: 2880 },
      workDone: 2,
      workPlanned: 4,
      adherence: 'partial',
    });
  });

  test('with no laps it is judged by totals, and says so', () => {
    const review = compareToPlan(workout, recorded({ durationSec: 2880 }), RUNNER);
    expect(review).toMatchObject({ basis: 'totals', adherence: 'onPlan', steps: [] });
    expect(verdictParts(review).at(-1)).toEqual({ kind: 'totalsOnly' });
  });
});

describe('a device’s laps', () => {
  const workout = plan(
    'run',
    [1, { kind: 'interval', distanceM: 2000, zone: 1, role: 'warmup' }],
    [6, { kind: 'interval', distanceM: 800, zone: 4, restSec: 120 }],
    [1, { kind: 'interval', distanceM: 1000, zone: 1, role: 'cooldown' }],
  );
  const repeats = (...times) => times.flatMap((time) => [lap(time, 800), lap(118, 160)]);
  const whole = [lap(690, 2010), ...repeats(202, 203, 204, 205, 206, 207), lap(350, 990)];
  const times = (session, against = workout) =>
    compareToPlan(against, session, RUNNER).repeats.map((step) => step.actual?.durationSec);

  test('give the verdict “5 of 6 repeats, faded 5%, RPE 9 against 7”', () => {
    const session = fromLaps([lap(690, 2010), ...repeats(202, 204, 206, 211, 216), lap(350, 990)], {
      rpe: 9,
    });
    const review = compareToPlan(workout, session, RUNNER);
    expect(workOutcomes(review)).toEqual(['met', 'met', 'met', 'met', 'under', 'skipped']);
    // What was jogged in the rests does not make up for the missing repeat.
    expect(review.measure).toEqual({ kind: 'distance', planned: 7800, actual: 7000 });
    expect(verdictParts(review)).toEqual([
      { kind: 'repeats', done: 5, planned: 6 },
      { kind: 'fade', percent: 5 },
      { kind: 'rpe', actual: 9, planned: 7 },
    ]);
  });

  test('line up wherever one extra press cuts a lap in two', () => {
    fc.assert(
      fc.property(fc.nat(whole.length - 1), fc.integer({ min: 2, max: 98 }), (at, percent) => {
        const part = (share) => lap(whole[at].durationSec * share, whole[at].distanceM * share);
        const session = fromLaps(whole.toSpliced(at, 1, part(percent / 100), part(1 - percent / 100)));
        expect(compareToPlan(workout, session, RUNNER)).toMatchObject({ workDone: 6, adherence: 'onPlan' });
      }),
      { seed: 18 },
    );
  });

  test.each(whole.slice(1).map((_, at) => at))('line up when the press after lap %i is missing', (at) => {
    const [a, b] = whole.slice(at);
    const session = fromLaps(
      whole.toSpliced(at, 2, lap(a.durationSec + b.durationSec, a.distanceM + b.distanceM)),
    );
    expect(compareToPlan(workout, session, RUNNER)).toMatchObject({ workDone: 6, adherence: 'onPlan' });
  });

  test('line up when the rests were paused and the warm-up has kilometre laps', () => {
    const laps = [lap(345, 1000), lap(345, 1000), ...whole.slice(1).filter((one) => one.durationSec !== 118)];
    expect(times(fromLaps(laps))).toEqual([202, 203, 204, 205, 206, 207]);
  });

  test('line up when the work fits and the recoveries went as the road allowed', () => {
    const ride = plan('bike', [3, timed(20, 4), { ...timed(5, 1), role: 'recovery' }]);
    const laps = [1210, 310, 250, 140, 1200, 120, 1205, 90].map((seconds) => lap(seconds, seconds * 8));
    expect(times(fromLaps(laps, { sport: 'bike' }), ride)).toEqual([1210, 1200, 1205]);
  });

  test('leave a stray press out of the repeat that follows it', () => {
    expect(times(fromLaps(whole.toSpliced(1, 0, lap(2, 1))))[0]).toBe(202);
  });

  test('do not count the cool-down as the last repeat, also with no threshold pace', () => {
    const laps = [...repeats(202, 204, 206), lap(290, 780)].map((one) => ({ ...one, avgHr: 155 }));
    const fourRepeats = plan('run', [4, { kind: 'interval', distanceM: 800, zone: 4, restSec: 120 }]);
    expect(compareToPlan(fourRepeats, fromLaps(laps))).toMatchObject({ workDone: 3, adherence: 'partial' });
  });

  test('are not lined up when the watch cut them at every kilometre', () => {
    const session = fromLaps([...Array.from({ length: 8 }, () => lap(300, 1000)), lap(100, 300)]);
    expect(compareToPlan(workout, session, RUNNER)).toMatchObject({
      basis: 'totals',
      measure: { kind: 'distance', planned: 7800, actual: 8300 },
    });
  });

  test('are not lined up when they are of another workout', () => {
    expect(compareToPlan(workout, fromLaps([lap(1500, 5200), lap(1400, 4300)]), RUNNER).basis).toBe('totals');
  });

  test('are not graded by heart rate under two minutes', () => {
    const short = plan('run', [3, timed(1, 5), timed(3, 1)]);
    const laps = [1, 2, 3].flatMap(() => [lap(60, 0, { avgHr: 125 }), lap(180, 0, { avgHr: 110 })]);
    expect(workOutcomes(compareToPlan(short, fromLaps(laps), { maxHr: 190 }))).toEqual(['met', 'met', 'met']);
  });

  test('a triathlon’s legs answer its steps', () => {
    const legs = [
      ['swim', 900, 760],
      ['transition', 150],
      ['bike', 2300, 20100],
      ['transition', 80],
      ['run', 1300, 5000],
    ].map(([sport, durationSec, distanceM]) => ({ sport, durationSec, distanceM }));
    const session = recorded({ sport: 'triathlon', durationSec: 4730, distanceM: 25860, legs });
    const review = compareToPlan(knownWorkout('T3'), session);
    expect(review.steps.map((step) => step.actual.durationSec)).toEqual([900, 150, 2300, 80, 1300]);
    expect(review.adherence).toBe('onPlan');
  });

  test('a brick’s legs answer by sport, however short, and a swim before it is added work', () => {
    const legs = [
      ['swim', 900],
      ['transition', 200],
      ['bike', 2400],
      ['transition', 150],
      ['run', 1500],
    ].map(([sport, durationSec]) => ({ sport, durationSec }));
    const review = compareToPlan(
      knownWorkout('T1'),
      recorded({ sport: 'triathlon', durationSec: 5150, legs }),
    );
    expect(review.steps.map((step) => step.actual.durationSec)).toEqual([2400, 150, 1500]);
    expect(review).toMatchObject({ adherence: 'partial', workDone: 1, added: [{ sport: 'swim' }] });
  });
});

describe('sets', () => {
  const workout = knownWorkout('G2');
  const asWritten = sessionAsPlanned(workout, {}, OCCASION);
  const set = (exerciseId, reps, loadKg) => ({ exerciseId, reps, loadKg, setNo: 1, restTakenSec: 0 });

  test('show short, swapped, skipped and added work', () => {
    const setsLogged = [
      ...asWritten.setsLogged.slice(0, 4),
      { ...asWritten.setsLogged[4], reps: 3 },
      ...asWritten.setsLogged
        .slice(5, 10)
        .map((one) => ({ ...one, exerciseId: 'dumbbell-bench-press', loadKg: 24 })),
      ...asWritten.setsLogged.slice(10, 13),
      set('leg-extension', 12, 40),
    ];
    const review = compareToPlan(workout, { ...asWritten, setsLogged });
    expect(review.adherence).toBe('partial');
    expect(review.steps[5]).toMatchObject({ outcome: 'met', swappedFor: 'dumbbell-bench-press' });
    expect(verdictParts(review)).toEqual([
      { kind: 'sets', done: 13, planned: 15 },
      { kind: 'under', count: 1 },
      { kind: 'swapped', count: 1 },
      { kind: 'added', count: 1 },
    ]);
  });

  test('without keys find their steps by exercise, in any order', () => {
    const five = (...args) => Array.from({ length: 5 }, () => set(...args));
    const setsLogged = [
      ...five('barbell-row', 5, 50),
      ...five('dumbbell-bench-press', 5, 24),
      ...five('back-squat', 5, 85),
    ];
    const review = compareToPlan(workout, recorded({ sport: 'gym', durationSec: 3000, setsLogged }));
    expect(review).toMatchObject({ adherence: 'onPlan', workDone: 15, added: [] });
    expect([0, 5, 10].map((at) => review.steps[at].swappedFor ?? review.steps[at].outcome)).toEqual([
      'over',
      'dumbbell-bench-press',
      'met',
    ]);
  });

  test.each([
    [3, 'onPlan'],
    [4, 'over'],
  ])('%i more than 15 is %s', (count, adherence) => {
    const setsLogged = [
      ...asWritten.setsLogged,
      ...Array.from({ length: count }, () => set('chin-up', 8, 0)),
    ];
    expect(compareToPlan(workout, { ...asWritten, setsLogged }).adherence).toBe(adherence);
  });

  test('more rounds of an AMRAP are not extra work', () => {
    const cindy = sessionAsPlanned(knownWorkout('C2'), {}, OCCASION);
    const results = [{ blockIndex: 0, score: 'roundsReps', rounds: 3, reps: 0 }];
    const setsLogged = [1, 2, 3].flatMap(() => cindy.setsLogged);
    const review = compareToPlan(cindy.performed, { ...cindy, setsLogged, results });
    expect(review.adherence).toBe('onPlan');
    expect(verdictParts(review)).toEqual([{ kind: 'score', result: results[0] }]);
  });

  test('failing a block that runs until failure skips nothing', () => {
    const ladder = sessionAsPlanned(knownWorkout('F4'), {}, OCCASION);
    const review = compareToPlan(ladder.performed, { ...ladder, setsLogged: ladder.setsLogged.slice(0, 12) });
    expect(review).toMatchObject({ adherence: 'onPlan', workDone: 12, workPlanned: 12 });
  });

  test('a capped score vouches only for the reps that it reached', () => {
    const results = [{ blockIndex: 0, score: 'time', timeSec: 600, capped: true, reps: 60 }];
    const review = compareToPlan(
      knownWorkout('C1'),
      recorded({ sport: 'crossfit', durationSec: 600, results }),
    );
    expect(review).toMatchObject({ adherence: 'partial', workDone: 3, workPlanned: 6 });
  });
});

describe('history is never rewritten', () => {
  test('case 17: a ride at 200 W stays 80% of its day’s FTP, and a future step follows the new one', () => {
    const step = { ...timed(60, 3), targets: [{ metric: 'pctFtp', low: 80 }] };
    const march = recorded({
      sport: 'bike',
      durationSec: 3600,
      metrics: { avgWatts: 200 },
      thresholds: { ftpW: 250 },
    });
    expect(compareToPlan(plan('bike', [1, step]), march, { ftpW: 280 }).steps).toMatchObject([
      { outcome: 'met', held: 200, target: { low: 200, high: 200 } },
    ]);
    expect(stepEffort(step, 'bike', { ftpW: 280 })).toMatchObject({ low: 224, high: 224 });
  });

  test('a new training max leaves the loads that were asked for', () => {
    const session = sessionAsPlanned(knownWorkout('G1'), KNOWN_ATHLETE, OCCASION);
    const stronger = { liftMaxes: { 'back-squat': { trainingMaxKg: 150 } } };
    expect(new Set(workOutcomes(compareToPlan(session.performed, session, stronger)))).toEqual(
      new Set(['met']),
    );
  });

  test('a plan edited afterwards is not held against the athlete, but another plan is', () => {
    const session = sessionAsPlanned(knownWorkout('R1'), {}, { ...OCCASION, plannedWorkoutId: 'p' });
    const edited = { id: 'p', templateSnapshot: { ...knownWorkout('R2'), title: session.title } };
    expect(workoutToCompare(session, edited)).toBe(session.performed);
    expect(workoutToCompare(session, { id: 'q', templateSnapshot: knownWorkout('R2') })).toBe(
      knownWorkout('R2'),
    );
  });
});

test.each([
  ['breaststroke', 4],
  ['catch-up-drill', 4],
  ['freestyle', 0],
])('of 4 × 50 m of %s far slower than CSS, %i count as done', (exerciseId, done) => {
  const steps = [{ kind: 'interval', exerciseId, sets: 4, distanceM: 50, zone: 3 }];
  const workout = { sport: 'swim', title: 'Strokes', blocks: [{ name: 'Main', repeats: 1, steps }] };
  const swimmer = { cssSecPer100m: 100 };
  const session = sessionAsPlanned(workout, swimmer, OCCASION);
  const laps = session.laps.map((swum) => ({ ...swum, durationSec: 66, estimated: undefined }));
  expect(compareToPlan(workout, { ...session, laps }, swimmer).workDone).toBe(done);
});
