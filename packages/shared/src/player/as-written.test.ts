import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS, TestPlay } from '../fixtures';
import { routeSchema, sessionSchema } from '../records';
import { compareToPlan, sessionTotals } from '../review';
import { workoutTotals } from '../workout';
import { finishPlayer, playerAt, reducePlayer, restorePlayer, upcomingAlerts } from '.';

describe.each(KNOWN_WORKOUTS)('$id $template.title, played as written', ({ template, totals }) => {
  const play = new TestPlay(template, KNOWN_ATHLETE).playAsWritten();
  const session = play.finish(7);

  test("gives a valid Session with the workout's totals", () => {
    expect(sessionSchema.parse(session)).toEqual(session);
    const { sets = 0, hardSets = 0, reps = 0, tonnageKg = 0, calories = 0, distanceM } = totals;
    expect(sessionTotals(session)).toEqual({
      sets,
      hardSets,
      reps,
      calories,
      distanceM,
      tonnageKg: expect.closeTo(tonnageKg, 1),
    });
    expect(session.laps?.length).toBe(totals.intervals);
    expect(session.metrics?.lengths).toBe(totals.lengths);
    expect(session.durationSec).toBeCloseTo(workoutTotals(template, KNOWN_ATHLETE).durationSec, -0.4);
    if (totals.durationSec) expect(session.durationSec).toBe(totals.durationSec);
  });

  test('answers every step and leaves no alert', () => {
    const review = compareToPlan(session.performed, session, KNOWN_ATHLETE);
    expect(review.steps.filter(({ outcome }) => outcome === 'skipped')).toEqual([]);
    expect(review.added).toEqual([]);
    expect(upcomingAlerts(play.state)).toEqual([]);
  });
});

const PLAIN = [
  'begin',
  'next',
  'skip',
  'back',
  'undo',
  'pause',
  'resume',
  'endBlock',
  'completeBlock',
  'swimDone',
];
const actionMakers = [
  ...[...PLAIN, 'begin', 'next', 'next', 'resume'].map((type) => () => ({ type })),
  ...['log', 'log', 'unlog', 'goTo', 'removeSet'].map((type) => (slot) => ({ type, slotId: slot.id })),
  (slot) => ({ type: 'edit', slotId: slot.id, values: { reps: 7, loadKg: 42.5 } }),
  (slot) => ({ type: 'addSet', cardId: slot.cardId }),
  (slot) => ({ type: 'swap', cardId: slot.cardId, exerciseId: 'dip' }),
  (slot) => ({ type: 'score', clockId: slot.clockId, extraReps: 4 }),
  (slot, n) => ({ type: 'countRound', clockId: slot.clockId, by: n % 2 ? 1 : -1 }),
  (_, n) => ({ type: 'roxzone', on: n % 2 === 0 }),
  (_, n) => ({ type: 'adjustRest', bySec: n % 2 ? 15 : -15 }),
  () => ({ type: 'addStep', step: { kind: 'exercise', exerciseId: 'dip', sets: 2, reps: 5, restSec: 60 } }),
  (_, n) => ({ type: 'fix', lat: 48 + n / 20_000, lng: 11, accuracyM: 5 }),
  (_, n) => ({ type: 'reading', sensor: 'hr', value: 60 + n }),
];

test('interrupted and restored at random events, any play gives the same valid Session', () => {
  const turn = fc.record({
    make: fc.constantFrom(...actionMakers),
    pick: fc.nat(120),
    afterSec: fc.oneof(fc.nat(20), fc.nat(700)),
    isKilled: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...KNOWN_WORKOUTS),
      fc.array(turn, { maxLength: 40, size: 'max' }),
      ({ template }, turns) => {
        const steady = new TestPlay(template, KNOWN_ATHLETE);
        // This one is redrawn by ticks in between, and now and then rebuilt from nothing but its journal.
        let interrupted = steady.state;
        for (const { make, pick, afterSec, isKilled } of turns) {
          interrupted = playerAt(interrupted, steady.nowMs + afterSec * 500);
          steady.nowMs += afterSec * 1000;
          const { slots } = steady.state.progress;
          steady.do(make(slots[pick % slots.length] ?? {}, pick));
          interrupted = isKilled
            ? restorePlayer(...JSON.parse(JSON.stringify([steady.start, steady.events])))
            : reducePlayer(interrupted, steady.events.at(-1));
        }
        const { session, route } = finishPlayer(interrupted, { atMs: steady.nowMs });
        expect(session).toEqual(steady.finish());
        expect(sessionSchema.safeParse(session).error?.issues).toBeUndefined();
        expect(routeSchema.optional().safeParse(route).error?.issues).toBeUndefined();
        const keys = [...session.setsLogged, ...(session.laps ?? [])].flatMap(({ stepKey }) => stepKey ?? []);
        expect(new Set(keys).size).toBe(keys.length);
      },
    ),
    { seed: 5, numRuns: 250 },
  );
}, 60_000);
