import { expect, test } from 'vitest';
import { knownWorkout, TestPlay } from '../fixtures';
import { sessionTotals } from '../review';
import { sessionSecPerM } from '../training';
import { lacksDistance, legsLackingDistance, withLegDistances, withWholeDistance } from './missing-distance';
import {
  currentSlot,
  dialPosition,
  finishPlayer,
  idleSinceMs,
  lacksTestPower,
  lastRepeat,
  legChoices,
  liveReading,
  liveSecPerM,
  SENSOR_PROFILES,
  slotEffort,
  thresholdFinding,
} from '.';

const run = (...steps) => ({ sport: 'run', title: '', blocks: [{ name: '', repeats: 1, steps }] });
const repeats = {
  kind: 'interval',
  distanceM: 400,
  sets: 2,
  targets: [{ metric: 'paceSecPerKm', low: 240 }],
};

/** A fix every three seconds at 4 m/s. */
function runUntil(play, fromSec, toSec, northM = fromSec * 4) {
  for (let sec = fromSec; sec <= toSec; sec += 3) play.at(sec).fix(northM + (sec - fromSec) * 4);
  return play;
}

test('distance steps end where GPS crosses their line, and the route is kept', () => {
  const play = runUntil(new TestPlay(run(repeats)), 0, 150);
  expect(liveSecPerM(play.state.track, play.nowMs)).toBeCloseTo(0.25, 3);
  expect(lastRepeat(play.state.progress, {}).offSec).toBe(4);
  const { session, route } = finishPlayer(runUntil(play, 153, 260).state, { atMs: play.nowMs });
  expect(session.laps.map((lap) => [lap.startSec, lap.durationSec, lap.distanceM])).toEqual([
    [0, 100, 400],
    [100, 100, 400],
  ]);
  expect(session).toMatchObject({ durationSec: 200, distanceM: 800, routeId: route.id });
  expect(route.points.at(-1)).toMatchObject({ t: 198, distanceM: 792, lng: 11 });
});

test('a step that starts in a tunnel gets only its own metres', () => {
  const play = runUntil(new TestPlay(run({ kind: 'interval', durationSec: 60 }, repeats)), 0, 30);
  const { laps } = play.at(170).fix(680).finish();
  expect(laps.map((lap) => [lap.durationSec, lap.distanceM])).toEqual([
    [60, 240],
    [100, 400],
    [10, 40],
  ]);
});

test('inaccurate fixes, jumps and paused stretches add no distance', () => {
  const play = runUntil(new TestPlay(run({ kind: 'interval', durationSec: 3600 })), 0, 30);
  play
    .at(31)
    .fix(160, 80)
    .at(32)
    .fix(5000)
    .do({ type: 'pause' })
    .at(60)
    .fix(400)
    .at(90)
    .do({ type: 'resume' });
  const { session, route } = finishPlayer(runUntil(play, 91, 121, 600).state, { atMs: play.nowMs });
  expect([session.distanceM, session.durationSec, route.points.length]).toEqual([240, 63, 22]);
});

test('without location, Lap ends a distance and there is no route', () => {
  const play = new TestPlay(run(repeats)).at(94).do({ type: 'next' }).at(190).do({ type: 'next' });
  const { session, route } = finishPlayer(play.state, { atMs: play.nowMs });
  expect([session.distanceM, session.routeId, session.avgHr, route]).toEqual([
    800,
    undefined,
    undefined,
    undefined,
  ]);
});

test('an early Lap outdoors keeps the distance that was run; on a treadmill, the planned one', () => {
  const lapM = (play) => play.do({ type: 'next' }).finish().laps[0].distanceM;
  expect(lapM(runUntil(new TestPlay(run(repeats)), 0, 60))).toBe(240);
  expect(lapM(new TestPlay(run(repeats)).fix(0).at(50).fix(9).at(100).fix(0))).toBe(400);
});

test('going back opens the step before again', () => {
  const play = new TestPlay(run(repeats)).at(5).do({ type: 'next' }).at(8).do({ type: 'back' });
  expect(play.at(104).do({ type: 'next' }).finish().laps).toMatchObject([
    { stepKey: '0.0.0', durationSec: 96 },
  ]);
});

test('a free run makes a lap of every tap', () => {
  const play = new TestPlay({ ...run(), blocks: [] }).do({
    type: 'addStep',
    step: { kind: 'interval', open: true },
  });
  runUntil(runUntil(play, 0, 60).do({ type: 'next' }), 63, 90);
  expect(play.finish().laps.map(({ distanceM }) => distanceM)).toEqual([240, 120]);
});

test('an empty triathlon is made of the legs that are tapped, and takes their distances afterwards', () => {
  const [swim, bike, , transition] = legChoices('triathlon', {});
  const play = new TestPlay({ sport: 'triathlon', title: '', blocks: [] });
  for (const [sec, step] of [
    [30, swim],
    [930, transition],
    [1000, bike],
  ])
    play.at(sec).do({ type: 'nextLeg', step });
  const session = play.at(4600).finish();
  expect(session).toMatchObject({
    durationSec: 4570,
    legs: [
      { sport: 'swim', durationSec: 900 },
      { sport: 'transition', durationSec: 70 },
      { sport: 'bike', durationSec: 3600 },
    ],
  });
  expect(session.metrics).toBeUndefined();
  expect(legsLackingDistance(session)).toEqual([0, 2]);
  const measured = withLegDistances(session, { 0: 750, 2: 30_000 });
  expect(measured.distanceM).toBe(30_750);
  expect(sessionTotals(measured).distanceM).toEqual({ swim: 750, bike: 30_000 });
  expect(legsLackingDistance(measured)).toEqual([]);
});

test('an empty HYROX times its runs and its stations at the division’s loads, the last one too', () => {
  const [kilometre, roxzone, , sledPush] = legChoices('hyrox', { division: 'women' });
  const play = new TestPlay({ sport: 'hyrox', title: '', blocks: [] });
  for (const [sec, step] of [
    [0, kilometre],
    [300, roxzone],
    [320, sledPush],
  ])
    play.at(sec).do({ type: 'nextLeg', step });
  expect(play.at(500).finish()).toMatchObject({
    distanceM: 1000,
    metrics: { roxzoneSec: 20 },
    setsLogged: [{ exerciseId: 'sled-push', distanceM: 50, loadKg: 102, durationSec: 180 }],
  });
});

test('a strap gives laps their heart rate, and a silent one no live value', () => {
  const play = new TestPlay(run({ kind: 'interval', durationSec: 10, sets: 2 }));
  for (let sec = 0; sec < 20; sec++)
    play.at(sec).do({ type: 'reading', sensor: 'hr', value: sec < 10 ? 120 : 160 });
  expect(liveReading(play.at(40).state.track, 'hr', play.nowMs)).toBeUndefined();
  expect(play.finish()).toMatchObject({ avgHr: 140, maxHr: 160, laps: [{ avgHr: 120 }, { avgHr: 160 }] });
});

test.each([
  ['hr', '163C0004', 60],
  ['hr', '1996002A009A019001', 150],
  ['hr', '043C', undefined],
  ['hr', '0000', undefined],
  ['hr', '0196', undefined],
  ['hr', '', undefined],
  ['watts', '20002C01', 300],
  ['watts', '0000FFFF', 0],
])('a %s packet %s reads %s', (sensor, hex, value) => {
  const bytes = Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  expect(SENSOR_PROFILES[sensor].read(new DataView(bytes.buffer))).toBe(value);
});

test('intensity moves the power target', () => {
  const { progress } = new TestPlay(knownWorkout('B2')).at(900).do({ type: 'intensity', byPercent: 5 }).state;
  expect(slotEffort(currentSlot(progress), { ftpW: 250 }, progress.intensityPercent)).toEqual({
    kind: 'watts',
    low: 231,
    high: 247,
  });
});

test('the dial places a live value in its zone', () => {
  expect(dialPosition({ kind: 'bpm', value: 152 }, 'run', { maxHr: 190, thresholdPaceSecPerKm: 300 })).toBe(
    3,
  );
  expect(dialPosition({ kind: 'secPerM', value: 0.3075 }, 'run', { thresholdPaceSecPerKm: 300 })).toBeCloseTo(
    3.5,
  );
  expect(dialPosition({ kind: 'secPerM', value: 0.3 }, 'run', {})).toBeUndefined();
});

test('a long leg with no taps is not taken for a forgotten workout', () => {
  const play = new TestPlay(knownWorkout('T5'))
    .do({ type: 'begin' })
    .at(4000)
    .do({ type: 'next' })
    .do({ type: 'next' });
  expect(idleSinceMs(play.at(8 * 3600).state, play.nowMs)).toBeUndefined();
});

test('a swim is done as written in one tap, also when entered afterwards', () => {
  const play = new TestPlay(knownWorkout('S2')).at(5).do({ type: 'swimDone' });
  const session = play.finish();
  expect(session).toMatchObject({ distanceM: 1371.6, metrics: { lengths: 60 } });
  expect(session.laps.every(({ estimated }) => estimated)).toBe(true);
  expect(session.durationSec).toBeGreaterThan(1000);
  expect(Date.parse(session.startAt) + session.durationSec * 1000).toBeCloseTo(play.nowMs, -3.1);
});

test('a swim that is confirmed hours later keeps its own length', () => {
  const durationSec = (sec) =>
    new TestPlay(knownWorkout('S2')).at(sec).do({ type: 'swimDone' }).finish().durationSec;
  expect(durationSec(5 * 3600)).toBe(durationSec(5));
});

test('a swim takes what differed', () => {
  const differences = { '1.0': { repeats: 8, timeSec: 88 }, '2.0': { distanceM: 91.44 } };
  const session = new TestPlay(knownWorkout('S2')).at(1800).do({ type: 'swimDone', differences }).finish();
  expect([session.durationSec, session.metrics.lengths, session.laps[1].durationSec]).toEqual([1800, 48, 88]);
});

test('a swim takes more repeats than were written, as laps outside the plan', () => {
  const differences = { '1.0': { repeats: 12 } };
  const { laps, metrics } = new TestPlay(knownWorkout('S2'))
    .at(1800)
    .do({ type: 'swimDone', differences })
    .finish();
  expect(metrics.lengths).toBe(68);
  expect(laps.flatMap(({ stepKey }, index) => (stepKey ? [] : index))).toEqual([11, 12]);
});

test('a CSS test offers its pace, unless the 200 was the slower one', () => {
  const swum = (shortSec) => {
    const differences = { '2.0': { timeSec: 360 }, '3.0': { timeSec: shortSec } };
    return new TestPlay(knownWorkout('S1')).at(2000).do({ type: 'swimDone', differences }).finish();
  };
  expect(thresholdFinding(swum(170))).toEqual({ name: 'cssSecPer100m', value: 95 });
  expect(swum(170).results.map(({ timeSec }) => timeSec)).toEqual([360, 170]);
  expect(thresholdFinding(swum(185))).toBeUndefined();
});

test('a ramp test offers three quarters of its last minute, and goes on to the cool-down', () => {
  const play = new TestPlay(knownWorkout('B1')).at(300 + 11.5 * 60).do({ type: 'endBlock' });
  expect(currentSlot(play.state.progress).step.role).toBe('cooldown');
  expect(thresholdFinding(play.at(1500).finish())).toEqual({ name: 'ftpW', value: Math.round(310 * 0.75) });
});

test('a 20-minute test with no power meter takes typed watts', () => {
  const session = new TestPlay(knownWorkout('B5')).playAsWritten().finish();
  expect([lacksTestPower(session), thresholdFinding(session)]).toEqual([true, undefined]);
  expect(thresholdFinding(session, 260)).toEqual({ name: 'ftpW', value: 247 });
});

test('a 5 km trial offers a threshold pace a little slower than its own', () => {
  const trial = { ...run({ kind: 'interval', distanceM: 5000 }), benchmarkId: 'run-5k' };
  const session = new TestPlay(trial).at(1200).do({ type: 'next' }).finish();
  expect(thresholdFinding(session)).toEqual({ name: 'thresholdPaceSecPerKm', value: 255 });
});

test('a treadmill run has the pace of its measured laps, until its whole distance is typed', () => {
  const workout = run(
    { kind: 'interval', durationSec: 900, role: 'warmup' },
    { kind: 'interval', distanceM: 1000 },
  );
  const session = new TestPlay(workout).at(1200).do({ type: 'next' }).finish();
  expect([lacksDistance(session), session.distanceM, sessionSecPerM(session)]).toEqual([true, 1000, 0.3]);
  const typed = withWholeDistance(session, 3000);
  expect([sessionTotals(typed).distanceM.run, sessionSecPerM(typed)]).toEqual([3000, 0.4]);
});

test('a run of distances alone asks for none', () => {
  const workout = run({ kind: 'interval', distanceM: 1000 });
  expect(lacksDistance(new TestPlay(workout).at(300).do({ type: 'next' }).finish())).toBe(false);
});

test('an empty workout that nothing was added to lasts until it is finished', () => {
  const play = new TestPlay({ sport: 'crossfit', title: '', blocks: [] }).at(1500);
  expect(play.finish().durationSec).toBe(1500);
  expect(idleSinceMs(play.at(5 * 3600).state, play.nowMs)).toBe(play.state.start.atMs);
});
