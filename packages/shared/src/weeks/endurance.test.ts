import { describe, expect, it } from 'vitest';
import { knownWorkout, sessionOn } from '../fixtures';
import type { Measurement } from '../records';
import { distanceQuantity, paceQuantity, weekStartOf } from '../units';
import { bikeWeek } from './bike';
import { overviewWeek } from './overview';
import { runWeek } from './run';
import { swimWeek } from './swim';
import { figureIn, logOf, planOn, TEST_WEEK } from './test-week';
import { triathlonWeek } from './triathlon';

describe('the run week', () => {
  const athlete = { thresholdPaceSecPerKm: 300 };
  const sessions = [
    sessionOn('2024-12-24', 'run', { distanceM: 10_000 }),
    sessionOn('2025-01-01', 'run', { distanceM: 20_000 }),
    // 6:00 /km is 120% of threshold pace: zone 2.
    sessionOn('2025-01-06', 'run', { distanceM: 10_000, durationSec: 3600 }),
    sessionOn('2025-01-08', 'run', { distanceM: 8000, metrics: { zoneDistanceM: [1000, 3000, 0, 4000, 0] } }),
    sessionOn('2025-01-09', 'hyrox', { laps: [{ sport: 'run', distanceM: 2000, durationSec: 600 }] }),
  ];
  const week = runWeek(
    logOf(sessions, { athlete, plans: [planOn('2025-01-11', knownWorkout('R1'))] }),
    TEST_WEEK,
  );

  it('totals distance, long run and easy share, against the plan and the weeks since the log began', () => {
    expect(figureIn(week, 'runDistance')).toMatchObject({ value: 20_000, planned: 2000, usual: 15_000 });
    expect(figureIn(week, 'longRun')?.value).toBe(10_000);
    expect(figureIn(week, 'easyShare')?.value).toBeCloseTo(14 / 20);
  });

  it('stacks each day by zone and marks the hard ones', () => {
    expect(week.days.map(({ done }) => done)).toEqual([
      { 2: 10_000 },
      {},
      { 1: 1000, 2: 3000, 4: 4000 },
      { 4: 2000 },
      {},
      {},
      {},
    ]);
    expect(week.days.map(({ isHard }) => isHard)).toEqual([false, false, true, true, false, false, false]);
    expect(week.days[5]?.planned).toEqual({ 4: 2000 });
  });

  it('gives a timed plan the distance that its pace implies', () => {
    const easy = { kind: 'interval', durationSec: 3630, zone: 2 } as const;
    const plan = planOn('2025-01-11', {
      sport: 'run',
      title: '',
      blocks: [{ name: '', repeats: 1, steps: [easy] }],
    });
    expect(figureIn(runWeek(logOf([], { athlete, plans: [plan] }), TEST_WEEK), 'runDistance')?.planned).toBe(
      10_000,
    );
  });

  it('leaves unknown what no run says', () => {
    const vague = runWeek(logOf([sessionOn('2025-01-06', 'run')]), TEST_WEEK);
    expect(vague.headlines.flat().map(({ value }) => value)).toEqual([undefined, undefined, undefined]);
    expect(vague.days[0]?.isUnmeasured).toBe(true);
  });

  it('case 15: the weekend’s runs fall into the athlete’s own weeks', () => {
    const runs = [
      ['2025-01-04', 5],
      ['2025-01-05', 10],
      ['2025-01-06', 3],
    ] as const;
    const log = logOf(runs.map(([date, km]) => sessionOn(date, 'run', { distanceM: km * 1000 })));
    const weeksKm = (weekStartsOn: number) =>
      ['2025-01-04', '2025-01-06'].map((date) => {
        const dates = { weekStart: weekStartOf(date, weekStartsOn), today: '2025-01-06' };
        return (figureIn(runWeek(log, dates), 'runDistance')?.value ?? 0) / 1000;
      });
    expect([weeksKm(1), weeksKm(0)]).toEqual([
      [15, 3],
      [5, 13],
    ]);
  });
});

describe('the bike week', () => {
  const metrics = {
    weightedWatts: 200,
    workKj: 680,
    powerZoneSec: [600, 1200, 1800, 0, 0],
    bestWatts: { 5: 800, 1200: 240 },
  };
  const sessions = [
    sessionOn('2024-12-01', 'bike', { metrics: { bestWatts: { 1200: 260 } } }),
    sessionOn('2025-01-07', 'bike', { metrics, thresholds: { ftpW: 250 } }),
    sessionOn('2025-01-09', 'bike', { durationSec: 1800 }),
  ];
  const measurements = [{ type: 'weight', value: 80, unit: 'kg', date: '2025-01-01' } as Measurement];
  const week = bikeWeek(logOf(sessions, { athlete: { ftpW: 280 }, measurements }), TEST_WEEK);

  it('case 17: measures stress against the FTP of that day', () => {
    expect(week.headlines.flat().map(({ value }) => Math.round(value ?? 0))).toEqual([5400, 64, 680]);
  });

  it('keeps a ride without power out of the zones, and says so', () => {
    expect(week.zones.map(({ done }) => done)).toEqual([600, 1200, 1800, 0, 0]);
    expect(week.days[3]?.done).toEqual({ 0: 1800 });
    expect(week.ridesWithoutPower).toBe(1);
  });

  it('holds the week’s best power against the best before it', () => {
    expect(week.powerBests[3]).toEqual({ windowSec: 1200, watts: 240, wattsPerKg: 3, earlierWatts: 260 });
    expect(week.powerBests[1]?.watts).toBeUndefined();
  });

  it('falls back to heart rate, with no stress score', () => {
    const ride = sessionOn('2025-01-07', 'bike', { metrics: { hrZoneSec: [0, 3600, 0, 0, 0] } });
    const byHeart = bikeWeek(logOf([ride]), TEST_WEEK);
    expect(byHeart.zoneBasis).toBe('heartRate');
    expect(figureIn(byHeart, 'stress')?.value).toBeUndefined();
  });
});

describe('the swim week', () => {
  it('case 12: a yard pool stays in yards for a metric swimmer', () => {
    const pool = { length: 25, unit: 'yd' } as const;
    const swim = sessionOn('2025-01-07', 'swim', { distanceM: 914.4, durationSec: 1000, pool });
    const week = swimWeek(logOf([swim], { athlete: { units: 'metric' } }), TEST_WEEK);
    const context = { sport: 'swim', pool: { ...pool, unit: week.unit } } as const;
    expect(distanceQuantity(figureIn(week, 'swimDistance')?.value ?? 0, context)).toEqual({
      value: '1,000',
      unit: 'yd',
    });
    expect(paceQuantity(figureIn(week, 'mainSetPace')?.value ?? 0, context)).toEqual({
      value: '1:40',
      unit: '/100 yd',
    });
    expect(week.atCssM).toBeUndefined();
  });

  it('splits by stroke, and holds only main-set freestyle against CSS', () => {
    const laps = [
      { distanceM: 200, durationSec: 260, role: 'warmup', exerciseId: 'freestyle' },
      { distanceM: 100, durationSec: 150, exerciseId: 'swim-kick' },
      { distanceM: 100, durationSec: 130, exerciseId: 'breaststroke' },
      { distanceM: 400, durationSec: 392, exerciseId: 'freestyle' },
      { distanceM: 400, durationSec: 424, exerciseId: 'freestyle' },
    ] as const;
    const swim = sessionOn('2025-01-07', 'swim', {
      distanceM: 1300,
      laps: [...laps],
      thresholds: { cssSecPer100m: 100 },
    });
    const week = swimWeek(logOf([swim]), TEST_WEEK);
    expect(week.days[1]?.done).toEqual({ freestyle: 1000, kick: 100, breaststroke: 100, unstated: 100 });
    expect(week.paces).toMatchObject([{ secPer100m: 102, cssSecPer100m: 100, isWholeSwim: false }]);
    expect(week.atCssM).toBe(400);
  });
});

describe('the triathlon week', () => {
  const sessions = [
    sessionOn('2025-01-06', 'swim', { durationSec: 1800, distanceM: 1500 }),
    sessionOn('2025-01-07', 'triathlon', {
      durationSec: 4890,
      legs: [
        { sport: 'bike', durationSec: 3600, distanceM: 30_000 },
        { sport: 'transition', durationSec: 90 },
        { sport: 'run', durationSec: 1200, distanceM: 4000 },
      ],
      laps: [{ sport: 'run', distanceM: 1000, durationSec: 280 }],
    }),
    sessionOn('2025-01-09', 'bike', { startAt: '2025-01-09T07:00:00Z', distanceM: 20_000 }),
    sessionOn('2025-01-09', 'run', { startAt: '2025-01-09T08:02:00Z', durationSec: 600, distanceM: 2000 }),
    sessionOn('2025-01-09', 'gym'),
  ];
  const log = logOf(sessions, { plans: [planOn('2025-01-12', knownWorkout('T1'))] });
  const week = triathlonWeek(log, TEST_WEEK);

  it('splits the hours into three lanes', () => {
    expect(figureIn(week, 'triathlonTime')?.value).toBe(10_890);
    expect(figureIn(week, 'bikeShare')?.value).toBeCloseTo(7200 / 10_800);
    expect(week.lanes).toMatchObject([
      { sport: 'swim', durationSec: 1800, longestM: 1500, plannedSec: 0 },
      { sport: 'bike', durationSec: 7200, distanceM: 50_000, longestM: 30_000, plannedSec: 5400 },
      { sport: 'run', durationSec: 1800, distanceM: 6000, longestM: 4000, plannedSec: 1200 },
    ]);
  });

  it('finds bricks in one Session and in two, with their transitions', () => {
    expect(figureIn(week, 'bricks')).toMatchObject({ value: 2, planned: 1 });
    expect(week.bricks).toMatchObject([
      { t2Sec: 90, offBikeSecPerKm: 280 },
      { t2Sec: 120, offBikeSecPerKm: undefined },
    ]);
  });

  it('puts a brick’s run in the run week', () => {
    expect(figureIn(runWeek(log, TEST_WEEK), 'runDistance')?.value).toBe(6000);
  });
});

it('shares a watch’s mixed lap among its strokes', () => {
  const laps = [{ durationSec: 400, distanceM: 200, strokeLengths: { freestyle: 3, breaststroke: 1 } }];
  const swim = sessionOn('2025-01-07', 'swim', { distanceM: 200, laps });
  expect(swimWeek(logOf([swim]), TEST_WEEK).days[1]?.done).toEqual({ freestyle: 150, breaststroke: 50 });
});

it('counts a brick that was recorded as two Sessions as the one workout that was planned', () => {
  const legs = [sessionOn('2025-01-07', 'bike'), sessionOn('2025-01-07', 'run')];
  const plan = {
    ...planOn('2025-01-07', knownWorkout('T1'), 'completed'),
    legSessionIds: legs.map(({ id }) => id),
  };
  expect(figureIn(overviewWeek(logOf(legs, { plans: [plan] }), TEST_WEEK), 'workouts')).toMatchObject({
    value: 1,
    planned: 1,
  });
});
