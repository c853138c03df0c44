import { describe, expect, it } from 'vitest';
import { knownWorkout, sessionOn, setOf } from '../fixtures';
import type { BlockResult, Goal, Session } from '../records';
import { sessionAsPlanned } from '../review';
import { crossfitWeek } from './crossfit';
import { functionalWeek } from './functional';
import { gymWeek } from './gym';
import { hyroxWeek } from './hyrox';
import { overviewWeek } from './overview';
import { figureIn, logOf, planOn, TEST_WEEK } from './test-week';
import { markSeriesOf, thresholdTrend, volumeTrend } from './trends';
import { VIEWS } from './views';

const asWritten = (id: string, date: string, fields: Partial<Session> = {}): Session =>
  sessionAsPlanned(
    knownWorkout(id),
    { division: 'men' },
    { id: id + date, athleteId: 'a', startAt: `${date}T12:00:00Z`, source: 'guided', ...fields },
  );

describe('the gym week', () => {
  const sessions = [
    sessionOn('2025-01-02', 'gym', { setsLogged: [setOf('back-squat', 5, 95), setOf('bench-press', 5, 80)] }),
    sessionOn('2025-01-06', 'gym', {
      setsLogged: [
        setOf('back-squat', 5, 60, { role: 'warmup' }),
        setOf('back-squat', 5, 100),
        setOf('back-squat', 8, 80),
        setOf('bench-press', 5, 75),
        setOf('dumbbell-bench-press', 10, 20),
        setOf('dip', 10, -20),
      ],
    }),
  ];
  const plans = [
    planOn('2025-01-08', knownWorkout('G2'), 'missed'),
    planOn('2025-01-11', knownWorkout('G2')),
  ];
  const week = gymWeek(logOf(sessions, { plans }), TEST_WEEK);

  it('counts hard sets, tonnage and records', () => {
    expect(figureIn(week, 'hardSets')).toMatchObject({ value: 5, planned: 30, usual: 2 });
    expect(figureIn(week, 'tonnage')?.value).toBe(300 + 500 + 640 + 375 + 400);
    expect(figureIn(week, 'liftRecords')).toMatchObject({ value: 1, planned: undefined });
  });

  it('counts an indirect set as half, and a missed workout as no longer planned', () => {
    const muscle = (name: string) => week.muscles.find(({ kind }) => kind === name);
    expect(muscle('quads')).toMatchObject({ done: 2, planned: 10, stillPlanned: 5 });
    expect(muscle('hamstrings')).toMatchObject({ done: 1, stillPlanned: 2.5 });
    expect(muscle('chest')?.done).toBe(3);
  });

  it('lists each lift’s top set beside the last time', () => {
    expect(week.topSets.slice(0, 2)).toMatchObject([
      { mark: { set: { loadKg: 100, reps: 5 } }, isRecord: true, previous: { set: { loadKg: 95 } } },
      { mark: { set: { loadKg: 75 } }, isRecord: false },
    ]);
  });

  it('puts a CrossFit squat in that lift’s history, and follows its deletion', () => {
    const wod = sessionOn('2025-01-09', 'crossfit', { setsLogged: [setOf('back-squat', 1, 130)] });
    const squatsKg = (all: Session[]) =>
      markSeriesOf('gym', '2025-01-01', logOf(all))
        .find(({ key }) => key === 'estimatedMax:back-squat')
        ?.marks.map(({ value }) => Math.round(value));
    expect(squatsKg([...sessions, wod])).toEqual([111, 117, 130]);
    expect(squatsKg(sessions)).toEqual([111, 117]);
  });
});

describe('the CrossFit week', () => {
  const fran = (date: string, timeSec: number, rx: boolean) =>
    asWritten('C1', date, { results: [{ blockIndex: 0, score: 'time', timeSec, rx }] });
  const cindy: BlockResult = { blockIndex: 0, score: 'roundsReps', rounds: 18, reps: 7, rx: false };
  const sessions = [
    fran('2024-11-01', 400, true),
    fran('2024-12-01', 250, false),
    fran('2025-01-06', 380, true),
    asWritten('C2', '2025-01-07', { results: [cindy] }),
    asWritten('C3', '2025-01-08', { results: [{ blockIndex: 0, score: 'time', timeSec: 3000, rx: true }] }),
  ];
  const week = crossfitWeek(logOf(sessions), TEST_WEEK);

  it('counts workouts, the Rx share and records within one scaling', () => {
    expect(week.headlines.flat().map(({ value }) => value)).toEqual([3, 2 / 3, 1]);
    expect(week.board[0]).toMatchObject({
      isRecord: true,
      lastAttempt: { result: { timeSec: 400 } },
      movements: ['thruster', 'pull-up'],
    });
    expect(week.board[2]?.movements).toEqual(['pull-up', 'push-up', 'air-squat', 'running']);
  });

  it('mixes movement types and time domains', () => {
    expect(week.modalities.map(({ done }) => done)).toEqual([1, 7, 1]);
    expect(week.timeDomains.map(({ done }) => done)).toEqual([1, 1, 1]);
  });
});

describe('the HYROX week', () => {
  const written = asWritten('H1', '2025-01-07');
  const splitsSec = [270, 180, 420, 330, 290, 130, 310, 400];
  const simulation: Session = {
    ...written,
    setsLogged: written.setsLogged.map((set, index) => ({ ...set, durationSec: splitsSec[index] })),
    laps: written.laps?.map((lap) => ({ ...lap, durationSec: 330, estimated: undefined })),
    metrics: { roxzoneSec: 400 },
  };
  const sleds = sessionOn('2025-01-09', 'gym', {
    setsLogged: Array(4).fill(setOf('sled-push', 0, 190, { distanceM: 12.5 })),
  });
  const goals = [{ metric: 'race:hyrox-full', dueDate: '2025-03-15' } as Goal];
  const log = logOf([simulation, sleds, sessionOn('2025-01-08', 'run', { distanceM: 5000 })], {
    athlete: { division: 'men' },
    goals,
  });
  const week = hyroxWeek(log, TEST_WEEK);

  it('counts all running, the seven runs that follow a station, and the weeks to the race', () => {
    expect(week.headlines.flat().map(({ value }) => value)).toEqual([13_000, 7000, 9]);
  });

  it('case 7: a sled push is station volume in any sport', () => {
    expect(week.tiles[1]).toMatchObject({ done: 2, loadKg: 190, raceLoadShare: 1.25, daysSinceTrained: 1 });
    expect(week.tiles[7]).toMatchObject({
      done: 1,
      raceLoadShare: 1,
      daysSinceTrained: 3,
      lastTrainedOn: '2025-01-07',
    });
  });

  it('projects a finish from the splits and names the weakest station', () => {
    expect(week.projection.finishSec).toBeCloseTo(8 * 330 + 2330 + 400);
    expect(week.projection.weakest?.station.exerciseId).toBe('sled-pull');
  });

  it('projects nothing from a workout that nobody timed', () => {
    expect(hyroxWeek(logOf([written]), TEST_WEEK).projection).toMatchObject({
      finishSec: undefined,
      weakest: undefined,
    });
  });
});

it('the functional week counts sets by pattern and day, and names what is missing', () => {
  const setsLogged = [
    setOf('goblet-squat', 10, 24),
    setOf('goblet-squat', 10, 24),
    setOf('side-plank', 0, 0, { durationSec: 30 }),
    setOf('push-up', 10, 0, { role: 'warmup' }),
  ];
  const plans = [planOn('2025-01-11', knownWorkout('F3'))];
  const week = functionalWeek(
    logOf([sessionOn('2025-01-07', 'functional', { setsLogged })], { plans }),
    TEST_WEEK,
  );
  expect(week.headlines.flat().map(({ value }) => value)).toEqual([1, 120, 300]);
  expect(week.days[1]?.done).toEqual({ squat: 2, trunk: 1 });
  expect(week.days[5]?.planned).toEqual({ hinge: 10, jump: 10 });
  expect(week.neglected).toEqual(['push', 'pull', 'lunge', 'carry']);
});

describe('all sports', () => {
  const sessions = [
    sessionOn('2024-12-14', 'run', { loadScore: 420, distanceM: 5000, thresholds: { cssSecPer100m: 110 } }),
    sessionOn('2025-01-06', 'hyrox', {
      loadScore: 560,
      laps: [{ sport: 'run', distanceM: 4000, durationSec: 1200 }],
    }),
    sessionOn('2025-01-06', 'swim', {
      loadScore: 140,
      durationSec: 1800,
      thresholds: { cssSecPer100m: 105 },
    }),
  ];

  it('counts load once, and the last 7 days against the last 28', () => {
    const week = overviewWeek(logOf(sessions), TEST_WEEK);
    expect(week.headlines.flat().map(({ value }) => value)).toEqual([5400, 700, 2]);
    expect(week.load.days[0]?.done).toEqual({ hyrox: 560, swim: 140 });
    expect(week.balance.at(-1)).toEqual({ date: '2025-01-10', over7Days: 100, over28Days: 40 });
    expect(week.balance.at(-2)?.over28Days).toBeUndefined();
  });

  it('fills a triathlon’s outline with the legs that completed it', () => {
    const legs = [sessionOn('2025-01-07', 'bike', { id: 'b' }), sessionOn('2025-01-07', 'run', { id: 'r' })];
    const plans = [{ ...planOn('2025-01-07', knownWorkout('T1'), 'completed'), legSessionIds: ['b', 'r'] }];
    expect(overviewWeek(logOf(legs, { plans }), TEST_WEEK).time.sports).toMatchObject([
      { kind: 'triathlon', done: 7200 },
    ]);
  });

  it('leaves the months before the log began empty, not zero', () => {
    const { periods } = volumeTrend('run', VIEWS.run.trends[0], 'year', logOf(sessions), TEST_WEEK.today);
    expect(periods.slice(-3)).toEqual([
      { start: '2024-11-01' },
      { start: '2024-12-01', value: 5000 },
      { start: '2025-01-01', value: 4000 },
    ]);
  });

  it('splits the volume of all sports by sport', () => {
    const log = logOf([
      sessionOn('2025-01-06', 'run', { durationSec: 1800 }),
      sessionOn('2025-01-07', 'gym', { durationSec: 3600 }),
      sessionOn('2025-01-08', 'run', { durationSec: 600 }),
    ]);
    expect(volumeTrend('all', VIEWS.all.trends[0], 'year', log, '2025-01-12').periods.at(-1)).toEqual({
      start: '2025-01-01',
      value: 6000,
      bySport: [
        { sport: 'gym', value: 3600 },
        { sport: 'run', value: 2400 },
      ],
    });
  });

  it('traces CSS through the Sessions to today', () => {
    const log = logOf(sessions, { athlete: { cssSecPer100m: 102 } });
    expect(
      thresholdTrend('cssSecPer100m', '2024-01-01', log, TEST_WEEK.today).map(({ value }) => value),
    ).toEqual([110, 105, 102]);
  });
});
