import { expect, test } from 'vitest';
import { bestsOf, recordOfSet } from '../bests';
import { KNOWN_ATHLETE, knownWorkout, TestPlay } from '../fixtures';
import { learnedRestSec, visitsByExercise } from '../progression';
import { sessionTotals } from '../review';
import { formatLoad, loadToKg } from '../units';
import { clockSecAt, currentSlot, idleSinceMs, restorePlayer, upcomingAlerts } from '.';

const lift = (exerciseId, more = {}) => ({ kind: 'exercise', exerciseId, reps: 5, ...more });
const gym = (...blocks) => ({
  sport: 'gym',
  title: 'Test',
  blocks: blocks.map((block) => ({
    name: '',
    repeats: 1,
    ...(Array.isArray(block) ? { steps: block } : block),
  })),
});
const squats = (more = {}) =>
  new TestPlay(gym([lift('back-squat', { sets: 5, loadKg: 80, restSec: 120, ...more })]));
const leftSec = (play) => play.state.progress.phaseEndSec - clockSecAt(play.state, play.nowMs);
const alertsSec = (play) => upcomingAlerts(play.state).map(({ atMs }) => (atMs - play.start.atMs) / 1000);
const current = (play) => currentSlot(play.state.progress);

test('case 1: a rest runs on without ticks, and one alert follows it', () => {
  const play = squats().logSet().at(100);
  expect([leftSec(play), alertsSec(play)]).toEqual([20, [120]]);
  play.do({ type: 'adjustRest', bySec: 30 });
  expect([leftSec(play), alertsSec(play)]).toEqual([50, [150]]);
});

test('a pause holds the rest, its alert and the duration', () => {
  const play = squats().logSet().at(30).do({ type: 'pause' }).at(630);
  expect([leftSec(play), alertsSec(play)]).toEqual([90, []]);
  expect(alertsSec(play.do({ type: 'resume' }))).toEqual([720]);
  expect(play.at(700).finish(5)).toMatchObject({ durationSec: 100, elapsedSec: 700, loadScore: 8 });
});

test.each(['exercise', 'interval'])('case 2: timed %s steps catch up after a lock', (kind) => {
  const play = new TestPlay(gym([{ kind, exerciseId: 'burpee', durationSec: 40, sets: 6 }]));
  expect(alertsSec(play.at(5))).toEqual([40, 80, 120, 160, 200, 240]);
  expect([play.at(130).state.progress.cursor, leftSec(play)]).toEqual([3, 30]);
  const { setsLogged, laps = setsLogged } = play.finish();
  expect(laps.map(({ durationSec }) => durationSec)).toEqual([40, 40, 40, 10]);
});

test('case 3: killed after 2 of 5 sets, it reopens on set 3', () => {
  const play = squats().at(20).logSet().at(160).logSet();
  const { progress } = restorePlayer(play.start, play.events);
  expect(progress.cursor).toBe(2);
  expect(progress.slots.map(({ outcome }) => outcome?.status)).toEqual([
    'done',
    'done',
    undefined,
    undefined,
    undefined,
  ]);
  expect(play.finish().id).toBe(play.at(200).finish().id);
});

test('case 5: alternating sets play X Y Z X Z X W, each with its own rest', () => {
  const steps = [
    lift('X', { sets: 3, restSec: 10 }),
    lift('Y', { restSec: 20 }),
    lift('Z', { sets: 2, restSec: 30 }),
  ];
  const play = new TestPlay(gym({ steps, alternate: true }, [lift('W', { restSec: 40 })]));
  const played = [];
  while (current(play)) {
    const { exerciseId } = current(play).step;
    played.push(
      `${exerciseId}${leftSec(play.logSet({ usualRestSec: exerciseId === 'W' ? undefined : 99 }))}`,
    );
  }
  expect(played.join(' ')).toBe('X10 Y20 Z30 X10 Z30 X10 W40');
});

test('case 7: a sled counts metres and nothing else', () => {
  const sled = { kind: 'exercise', exerciseId: 'sled-push', sets: 4, distanceM: 12.5, loadKg: 150 };
  const session = new TestPlay({ ...gym([sled]), sport: 'hyrox' }).playAsWritten().finish();
  expect(sessionTotals(session)).toMatchObject({ reps: 0, tonnageKg: 0 });
  expect([sessionTotals(session).distanceM, session.distanceM]).toEqual([{ stations: 50 }, undefined]);
});

test('case 9: kilograms and pounds each stay as entered', () => {
  const session = squats()
    .logSet({ values: { loadKg: 20, loadUnit: 'kg' } })
    .logSet({ values: { loadKg: loadToKg(45, 'lb'), loadUnit: 'lb' } })
    .finish();
  expect(session.setsLogged.map((set) => formatLoad(set.loadKg, set.loadUnit))).toEqual(['20 kg', '45 lb']);
  expect(sessionTotals(session).tonnageKg).toBe(202.06);
});

test('case 10: less help is the record', () => {
  const dips = () => new TestPlay(gym([lift('dip', { sets: 3, loadKg: -25 })]));
  const bests = bestsOf([dips().playAsWritten().finish()]);
  const play = dips()
    .do({ type: 'overload', slotId: '0.0.0', values: { loadKg: -22.5 } })
    .playAsWritten();
  const sets = play.finish().setsLogged;
  expect(sets.map(({ loadKg }) => loadKg)).toEqual([-22.5, -22.5, -22.5]);
  expect(recordOfSet(sets[0], bests).mark.value).toBe(-22.5);
});

test('following the usual rest does not make it creep', () => {
  const sessions = [];
  for (let week = 0; week < 8; week++) {
    const usualRestSec = learnedRestSec(visitsByExercise(sessions).get('back-squat') ?? []);
    const play = squats();
    for (let set = 0; set < 5; set++)
      play.at(15 + set * (15 + (usualRestSec ?? 95))).logSet({ usualRestSec });
    expect([leftSec(play), play.state.progress.restBasis]).toEqual(week < 3 ? [120, 'plan'] : [95, 'usual']);
    sessions.push(play.finish());
  }
});

test('a new load carries on to the sets to come, and a logged set can be corrected', () => {
  const play = squats({ sets: 3 })
    .logSet()
    .do({ type: 'edit', slotId: '0.0.1', values: { loadKg: 85 } });
  play.do({ type: 'edit', slotId: '0.0.0', values: { reps: 4 } }).playAsWritten();
  expect(play.finish().setsLogged.map(({ reps, loadKg }) => [reps, loadKg])).toEqual([
    [4, 80],
    [5, 85],
    [5, 85],
  ]);
});

test('added, removed, swapped and skipped sets keep their place in the plan', () => {
  const play = squats().logSet();
  const { cardId } = current(play);
  play.do({ type: 'removeSet', slotId: '0.0.4' }).do({ type: 'addSet', cardId });
  play.do({ type: 'swap', cardId, exerciseId: 'goblet-squat', values: { loadKg: 24 } });
  play.do({ type: 'skip' }).do({ type: 'skip' }).playAsWritten();
  expect(play.finish().setsLogged.map((set) => [set.exerciseId, set.stepKey, set.loadKg])).toEqual([
    ['back-squat', '0.0.0', 80],
    ['goblet-squat', '0.0.2', 24],
    ['goblet-squat', '0.0.3', 24],
    ['goblet-squat', undefined, 24],
  ]);
});

test('an exercise that was passed over comes up again', () => {
  const play = new TestPlay(gym([lift('back-squat'), lift('dip')])).logSet({ slotId: '0.1.0' });
  expect(current(play).step.exerciseId).toBe('back-squat');
});

test('undo takes back a set and its rest', () => {
  const play = squats().logSet().do({ type: 'undo' });
  expect([current(play).id, alertsSec(play), play.finish().setsLogged]).toEqual(['0.0.0', [], []]);
});

test('a raised training max reloads the sets to come', () => {
  const play = new TestPlay(knownWorkout('G1'), KNOWN_ATHLETE);
  play.do({ type: 'overload', slotId: '1.0.0', liftMaxes: { 'back-squat': { trainingMaxKg: 122.5 } } });
  expect(play.state.progress.slots[5].step.loadKg).toBe(105);
});

test('a hold after a lift waits for its timer, then runs by itself', () => {
  const play = new TestPlay(
    gym([lift('dip'), { kind: 'exercise', exerciseId: 'side-plank', durationSec: 30, sets: 2 }]),
  );
  expect(play.logSet().at(300).state.progress.phase).toBe('ready');
  expect(alertsSec(play.do({ type: 'begin' }))).toEqual([360, 420]);
  expect(
    play
      .at(420)
      .finish()
      .setsLogged.map(({ durationSec }) => durationSec),
  ).toEqual([undefined, 30, 30]);
});

test('an empty workout is filled as it goes', () => {
  const play = new TestPlay(gym())
    .at(60)
    .do({ type: 'addStep', step: lift('dip', { sets: 2, restSec: 90 }) });
  const session = play.at(100).logSet().at(205).logSet().finish();
  expect(session.setsLogged.map(({ setNo, restTakenSec }) => [setNo, restTakenSec])).toEqual([
    [1, 90],
    [2, 0],
  ]);
  expect([session.durationSec, session.performed]).toEqual([205, undefined]);
});

test('a workout left open for hours can end at its last set', () => {
  const play = squats().at(600).logSet();
  expect(idleSinceMs(play.at(3600).state, play.nowMs)).toBeUndefined();
  play.nowMs = idleSinceMs(play.at(9 * 3600).state, play.nowMs);
  expect(play.finish().durationSec).toBe(600);
});
