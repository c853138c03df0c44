import { describe, expect, test } from 'vitest';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS, knownWorkout, sessionOn, setOf } from '../fixtures';
import { sessionSchema } from '../records';
import { compareToPlan, sessionAsPlanned, sessionTotals } from '../review';
import { loadToKg, quantityText } from '../units';
import {
  correctedDeviceSession,
  sessionToConfirm,
  setsForRounds,
  withBenchmark,
  entryOf,
  entrySchema,
  sessionFigures,
  sessionFromEntry,
  UNTIMED_LEGS,
  untimedRace,
  unwrittenSession,
} from '.';

const ID = '00000000-0000-4000-8000-000000000001';
const TODAY = '2026-03-10';
const athlete = { ...KNOWN_ATHLETE, id: ID, timeZone: 'America/New_York', ftpW: 250, division: 'women' };

const edit = (base, typed, who = athlete) =>
  sessionSchema.parse(
    sessionFromEntry(entrySchema(TODAY).parse({ ...entryOf(base, who), ...typed }), base, who),
  );
const log = (sport, typed) => edit(unwrittenSession(ID, athlete, sport, TODAY), typed);
const asPlanned = (workout) =>
  sessionAsPlanned(workout, athlete, {
    id: ID,
    athleteId: ID,
    startAt: '2026-03-09T11:00:42Z',
    source: 'guided',
  });
const figures = (session, units = 'metric') =>
  Object.fromEntries(sessionFigures(session, units).map((figure) => [figure.name, quantityText(figure)]));

function problems(typed) {
  const entry = {
    ...entryOf(unwrittenSession(ID, athlete, 'run', TODAY), athlete),
    durationSec: 1800,
    ...typed,
  };
  return (
    entrySchema(TODAY)
      .safeParse(entry)
      .error?.issues.map((issue) => issue.path.join('.')) ?? []
  );
}

describe('the form’s rules', () => {
  test.each([
    [{ durationSec: 43_200, rpe: 10 }, []],
    [{ durationSec: null }, ['durationSec']],
    [{ durationSec: 43_201 }, ['durationSec']],
    [{ sport: 'bike', durationSec: 125, distanceM: 58_000 }, ['durationSec']],
    [{ sport: 'run', durationSec: 52, distanceM: 400 }, []],
    [{ date: '2026-03-11' }, ['date']],
    [{ elapsedSec: 1799 }, ['elapsedSec']],
    [{ avgHr: 150, maxHr: 140 }, ['maxHr']],
    [{ sets: [setOf('deadlift', 5.5, 100)] }, ['sets.0.reps']],
    [{ distanceM: NaN, avgHr: 400, durationSec: null }, ['distanceM', 'avgHr', 'durationSec']],
  ])('%j has problems in %j', (typed, fields) => expect(problems(typed)).toEqual(fields));

  test('a start time is on the athlete’s clock, and may be left out', () => {
    expect(log('run', { durationSec: 600, startTime: '23:30' })).toMatchObject({
      startAt: '2026-03-11T03:30:00.000Z',
      localDate: TODAY,
    });
    expect(log('run', { durationSec: 600, date: '2026-03-01' })).toMatchObject({
      startTimeUnknown: true,
      localDate: '2026-03-01',
    });
  });

  test('blank rows and blank scores are not saved', () => {
    const sets = [setOf('deadlift', 0, 0), setOf('deadlift', 5, 100), setOf('deadlift', 5, 100)];
    const session = log('crossfit', {
      durationSec: 600,
      sets,
      results: [{ blockIndex: 0, score: 'time', rx: true }],
    });
    expect([session.setsLogged.map((set) => set.setNo), session.results]).toEqual([[1, 2], undefined]);
  });
});

describe('each sport’s own fields', () => {
  test('case 9: kilograms and pounds total together', () => {
    const sets = [setOf('back-squat', 5, 20), setOf('back-squat', 5, loadToKg(45, 'lb'), { loadUnit: 'lb' })];
    expect(sessionTotals(log('gym', { durationSec: 600, sets })).tonnageKg).toBe(202.06);
  });

  test('case 11: 5,000 m in 1,798 s is 6:00 /km', () => {
    expect(figures(log('run', { durationSec: 1798, distanceM: 5000 }))).toMatchObject({
      pace: '6:00 /km',
      time: '29:58',
    });
  });

  test('case 12: 40 lengths of 25 yd in 1,000 s, for a metric user', () => {
    const swim = log('swim', { durationSec: 1000, distanceM: 914.4, pool: { length: 25, unit: 'yd' } });
    expect(figures(swim)).toMatchObject({ distance: '1,000 yd', pace: '1:40 /100 yd', lengths: '40' });
    expect(sessionTotals(swim).distanceM).toEqual({ swim: 914.4 });
  });

  test('case 13: speed and load go by the moving time, and both times show', () => {
    const ride = log('bike', { durationSec: 4800, elapsedSec: 5400, distanceM: 36_000, rpe: 5 });
    expect(figures(ride)).toMatchObject({
      speed: '27.0 km/h',
      time: '1:20:00',
      elapsed: '1:30:00',
      load: '400',
    });
  });

  test('case 17: a ride keeps its day’s FTP, also when edited after a new one', () => {
    const ride = log('bike', { durationSec: 3600, avgWatts: 200, weightedWatts: 225 });
    const edited = edit(ride, { notes: 'Windy' }, { ...athlete, ftpW: 280 });
    expect(figures(edited)).toMatchObject({
      ftpShare: '80 %',
      intensity: '0.90',
      stress: '81',
      work: '720 kJ',
    });
  });

  test('HYROX splits give run and station time, the Roxzone and the fade', () => {
    const race = untimedRace(athlete);
    const laps = race.laps.map((lap, at) => ({
      ...lap,
      durationSec: at < 4 ? 300 : 330,
      estimated: undefined,
    }));
    const sets = race.sets.map((set) => ({ ...set, durationSec: 240 }));
    const session = log('hyrox', { durationSec: 4800, laps, sets });
    expect(figures(session)).toMatchObject({
      runDistance: '8 km',
      runTime: '42:00',
      stationTime: '32:00',
      roxzone: '6:00',
      runFade: '+10 %',
    });
    expect(session.setsLogged[1].loadKg).toBe(102);
    expect(log('hyrox', { laps, sets, roxzoneSec: 360 }).durationSec).toBe(4800);
  });

  test('a triathlon adds up its legs', () => {
    const filled = [[900, 750], [120], [2400, 20_000], [0], [1500, 5000]];
    const legs = UNTIMED_LEGS.map((leg, at) => ({
      ...leg,
      durationSec: filled[at][0],
      distanceM: filled[at][1],
    }));
    const race = log('triathlon', { legs });
    expect([race.durationSec, race.distanceM, race.legs.length]).toEqual([4920, 25_750, 4]);
    expect(sessionTotals(race).distanceM).toEqual({ swim: 750, bike: 20_000, run: 5000 });
  });
});

describe('editing', () => {
  test.each(KNOWN_WORKOUTS)('an unchanged save of $id changes nothing', ({ template }) => {
    const session = asPlanned(template);
    const saved = sessionFromEntry(
      entrySchema(TODAY, { isRecorded: true }).parse(entryOf(session, athlete)),
      session,
      athlete,
    );
    expect(saved).toEqual(session);
  });

  test('a corrected leg keeps what the sensors saw of the others', () => {
    const brick = asPlanned(knownWorkout('T1'));
    brick.legs[0].metrics = { avgWatts: 180 };
    const saved = edit(brick, { laps: brick.laps.with(2, { ...brick.laps[2], durationSec: 900 }) });
    expect(saved.legs).toMatchObject([
      { metrics: { avgWatts: 180 } },
      { sport: 'transition' },
      { durationSec: 900 },
    ]);
  });

  test('a workout of one interval is reviewed by what was typed', () => {
    const workout = {
      ...knownWorkout('R1'),
      blocks: [{ name: '', repeats: 1, steps: [{ kind: 'interval', distanceM: 10_000 }] }],
    };
    const session = edit(asPlanned(workout), { distanceM: 6000, durationSec: 2000 });
    expect(compareToPlan(workout, session).steps).toMatchObject([
      { outcome: 'under', actual: { distanceM: 6000, durationSec: 2000 } },
    ]);
  });

  test('a device’s Session takes a sport, an RPE and notes, and loses the old sport’s bests', () => {
    const device = sessionOn(TODAY, 'run', {
      source: 'device',
      distanceM: 30_000,
      metrics: { bestEffortSec: { 5000: 590 }, calories: 700 },
    });
    const corrected = correctedDeviceSession(
      { ...entryOf(device, athlete), sport: 'bike', rpe: 4, notes: 'Commute', distanceM: 1 },
      device,
      athlete,
    );
    expect(corrected).toEqual({
      ...device,
      sport: 'bike',
      rpe: 4,
      notes: 'Commute',
      loadScore: 240,
      metrics: { calories: 700 },
    });
  });
});

describe('Log as done', () => {
  const toConfirm = (workoutId, date = '2026-03-08') =>
    sessionToConfirm(ID, { id: ID, date, templateSnapshot: knownWorkout(workoutId) }, athlete, TODAY);

  test('is on the plan’s day, never a day ahead, and names the plan', () => {
    expect(edit(toConfirm('R4'), {})).toMatchObject({
      localDate: '2026-03-08',
      durationSec: 2400,
      plannedWorkoutId: ID,
      source: 'manual',
    });
    expect(toConfirm('R4', '2026-03-12').localDate).toBe(TODAY);
  });

  test('never takes the plan’s estimate for a finish time', () => {
    const fran = toConfirm('C1');
    expect(entrySchema(TODAY).safeParse(entryOf(fran, athlete)).success).toBe(false);
    expect(edit(fran, { durationSec: 272 }).results).toEqual([
      { blockIndex: 0, score: 'time', timeSec: 272, rx: true },
    ]);
  });

  test('counts the reps that an AMRAP’s score stands for: Cindy 18+7 is 547', () => {
    const cindy = toConfirm('C2');
    const results = [{ ...cindy.results[0], rounds: 18, reps: 7 }];
    const session = edit(cindy, {
      results,
      sets: setsForRounds(cindy.setsLogged, results[0], cindy.performed),
    });
    expect(sessionTotals(session).reps).toBe(547);
    expect(compareToPlan(session.performed, session).steps.map((step) => step.outcome)).toEqual([
      'met',
      'met',
      'met',
    ]);
  });
});

test.each([
  [' FRAN ', 'time', 'fran'],
  ['Fran', 'load', undefined],
  ['Half Fran', 'time', undefined],
])('“%s” scored by %s is the benchmark %s', (title, score, benchmarkId) => {
  const session = sessionOn(TODAY, 'crossfit', { title, results: [{ blockIndex: 0, score }] });
  expect(withBenchmark(session, [knownWorkout('C2'), knownWorkout('C1')]).benchmarkId).toBe(benchmarkId);
});
