import { expect, test } from 'vitest';
import { knownWorkout, TestPlay } from '../fixtures';
import { sessionTotals } from '../review';
import { currentSlot, extraRepsLimit, projectedRounds, raceStanding, upcomingAlerts } from '.';

const move = (exerciseId, reps) => ({ kind: 'exercise', exerciseId, reps });
const amrap = {
  name: '',
  repeats: 1,
  score: 'roundsReps',
  capSec: 720,
  steps: [move('burpee', 6), move('kettlebell-swing', 9)],
};
const crossfit = (...blocks) => ({ sport: 'crossfit', title: '', blocks });

/** Times count from the end of the lead-in. */
function begun(workout) {
  const play = new TestPlay(workout).do({ type: 'begin' });
  return { play, at: (sec) => play.at(10 + sec) };
}

test('case 6: an AMRAP that ends at 7 rounds and 8 reps', () => {
  const { play, at } = begun(crossfit(amrap));
  for (let round = 1; round <= 7; round++) at(round * 95).do({ type: 'next' });
  expect(projectedRounds(play.state.progress, 'c0')).toBe(7);
  expect(extraRepsLimit(at(800).state.progress, 'c0')).toBe(14);
  const session = play.do({ type: 'score', clockId: 'c0', extraReps: 8 }).finish();
  expect(session.results).toEqual([
    { blockIndex: 0, score: 'roundsReps', rounds: 7, reps: 8, rx: true, roundSplitsSec: Array(7).fill(95) },
  ]);
  const burpees = session.setsLogged.filter(({ exerciseId }) => exerciseId === 'burpee');
  expect([sessionTotals(session).reps, sessionTotals({ ...session, setsLogged: burpees }).reps]).toEqual([
    113, 48,
  ]);
  expect(session.durationSec).toBe(720);
});

test('case 6: EMOM work done at 0:42 starts the next round at 1:00', () => {
  const { play, at } = begun(knownWorkout('C6'));
  expect(at(42).do({ type: 'next' }).state.progress).toMatchObject({ phase: 'rest', phaseEndSec: 70 });
  expect(at(60).state.progress).toMatchObject({ phase: 'work', cursor: 3, phaseStartSec: 70 });
  expect(at(1800).finish().results[0].reps).toBe(900);
  expect(play.events).toHaveLength(2);
});

test('rounds that were not tapped can be counted afterwards', () => {
  const { play, at } = begun(crossfit(amrap));
  at(720);
  for (const by of [1, 1, 1, -1]) play.do({ type: 'countRound', clockId: 'c0', by });
  const session = play.do({ type: 'score', clockId: 'c0', extraReps: 3, rx: false, note: '16 kg' }).finish();
  expect(session.results).toEqual([
    { blockIndex: 0, score: 'roundsReps', rounds: 2, reps: 3, rx: false, note: '16 kg' },
  ]);
  expect(sessionTotals(session).reps).toBe(33);
});

test('for time gives the time and the splits, or the reps reached at the cap', () => {
  const finisher = begun(knownWorkout('C1'));
  for (const sec of [130, 240, 305]) finisher.at(sec).do({ type: 'next' });
  expect(finisher.play.finish().results[0]).toMatchObject({ timeSec: 305, roundSplitsSec: [130, 110, 65] });

  const capped = begun(knownWorkout('C1'));
  capped.at(300).do({ type: 'next' });
  const session = capped.at(650).do({ type: 'score', clockId: 'c0', extraReps: 20 }).finish();
  expect(session.results[0]).toMatchObject({ timeSec: 600, capped: true, reps: 62, rx: true });
  expect(session.setsLogged.map(({ reps }) => reps)).toEqual([21, 21, 15, 5]);
});

test('for time can be finished in one tap, with no made-up splits', () => {
  const session = begun(knownWorkout('C3')).at(2700).do({ type: 'completeBlock' }).finish();
  expect(session.results).toEqual([{ blockIndex: 0, score: 'time', timeSec: 2700, rx: true }]);
  expect(session.laps.map(({ estimated }) => estimated)).toEqual([true, true]);
});

test('Tabata runs with no taps and scores its lowest counted round', () => {
  const { play, at } = begun(knownWorkout('F1'));
  expect(at(240).finish().results).toBeUndefined();
  [15, 14, 12, 11, 11, 10, 12, 13].forEach((reps, round) =>
    play.do({ type: 'edit', slotId: `0.0.${round}`, values: { reps } }),
  );
  expect(play.finish().results[0]).toMatchObject({ score: 'lowestReps', reps: 10 });
});

test('a ladder ends where the athlete fails', () => {
  const { play, at } = begun(knownWorkout('F4'));
  at(12 * 60 + 55)
    .do({ type: 'endBlock' })
    .do({ type: 'score', clockId: 'c0', extraReps: 9 });
  expect(play.finish().results[0]).toMatchObject({ rounds: 12, reps: 9 });
});

test('sets of an AMRAP follow each other through their rest', () => {
  const { play } = begun(
    crossfit({ ...amrap, capSec: 180, sets: 2, setRest: { kind: 'rest', durationSec: 60 } }),
  );
  expect(upcomingAlerts(play.state).map(({ atMs }) => (atMs - play.start.atMs) / 1000)).toEqual([
    10, 190, 250, 430,
  ]);
});

test('a mixed workout changes its face block by block and makes one Session', () => {
  const steps = [
    { kind: 'interval', distanceM: 800, zone: 3 },
    { kind: 'exercise', exerciseId: 'sled-push', distanceM: 25, loadKg: 100 },
    { ...move('deadlift', 5), loadKg: 120, restSec: 60 },
  ];
  const play = new TestPlay({ ...crossfit({ name: '', repeats: 1, steps }, amrap), sport: 'hyrox' });
  expect(play.state.progress.slots.map(({ face }) => face)).toEqual([
    'interval',
    'sets',
    'sets',
    'amrap',
    'amrap',
  ]);
  const session = play.playAsWritten().finish();
  expect([session.laps.length, session.setsLogged.length, session.results.length]).toEqual([1, 4, 1]);
});

test('a HYROX takes a tap per boundary, with the Roxzone if asked', () => {
  const play = new TestPlay(knownWorkout('H1')).do({ type: 'roxzone', on: true }).do({ type: 'begin' });
  const { estimateSec } = currentSlot(play.state.progress);
  const planned = raceStanding(play.state.progress, 'c0', 0).projectedSec;
  play.at(10 + estimateSec - 20).do({ type: 'next' });
  expect(raceStanding(play.state.progress, 'c0', 0)).toEqual({ behindSec: -20, projectedSec: planned - 20 });
  for (let tap = 1; tap < 31; tap++) play.at(estimateSec - 10 + tap * 30).do({ type: 'next' });
  const session = play.finish();
  expect(session.metrics.roxzoneSec).toBe(15 * 30);
  expect(session.setsLogged.map(({ durationSec }) => durationSec)).toEqual(Array(8).fill(30));
  expect(session.results[0].timeSec).toBe(session.durationSec);
});

test('a triathlon gives legs with timed transitions', () => {
  const { play, at } = begun(knownWorkout('T3'));
  for (const sec of [840, 960, 3360, 3420, 4920]) at(sec).do({ type: 'next' });
  expect(play.finish().legs).toEqual([
    { sport: 'swim', durationSec: 840, distanceM: 750 },
    { sport: 'transition', durationSec: 120 },
    { sport: 'bike', durationSec: 2400, distanceM: 20_000 },
    { sport: 'transition', durationSec: 60 },
    { sport: 'run', durationSec: 1500, distanceM: 5000 },
  ]);
});
