import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadToKg } from '../units';
import { barLoading, lastTimeSets, learnedRestSec, overloadFor, visitsByExercise } from '.';

const set = (loadKg, reps, more = {}) => ({
  exerciseId: 'x',
  setNo: 1,
  loadKg,
  reps,
  restTakenSec: 0,
  ...more,
});
const three = (loadKg, reps, more = {}) => [1, 2, 3].map(() => set(loadKg, reps, more));
const step = (more = {}) => ({ kind: 'exercise', exerciseId: 'x', sets: 3, reps: 5, ...more });
/** Oldest first, a day apart. */
const visits = (days, performed = undefined) =>
  visitsByExercise(
    days.map((setsLogged, day) => ({ startAt: `2026-03-${10 + day}T08:00:00Z`, setsLogged, performed })),
  ).get('x');

test('last time is the latest Session with sets in that role, outside scored blocks', () => {
  const history = visits([
    [set(40, 5, { role: 'warmup' }), set(90, 5)],
    [set(100, 5)],
    [set(43, 21, { scored: true })],
  ]);
  expect(lastTimeSets(history)).toEqual([set(100, 5)]);
  expect(lastTimeSets(history, 'warmup')[0].loadKg).toBe(40);
});

describe('learned rest', () => {
  const rested = (...restsSec) =>
    restsSec.map((restTakenSec) => set(80, 5, { restTakenSec, stepKey: '0.0.0' }));

  test('is the median of measured rests from the third Session on', () => {
    expect(learnedRestSec(visits([rested(100, 110, 0), rested(120, 600)]))).toBeUndefined();
    expect(learnedRestSec(visits([rested(100, 110, 0), rested(120, 600), rested(90)]))).toBe(110);
  });

  test('learns nothing from supersets', () => {
    const superset = {
      blocks: [{ repeats: 1, alternate: true, steps: [step(), step({ exerciseId: 'y' })] }],
    };
    expect(learnedRestSec(visits([rested(20), rested(20), rested(20)], superset))).toBeUndefined();
  });
});

describe('overload', () => {
  test('adds 2.5 kg, or 5 lb, after two full Sessions', () => {
    expect(overloadFor(step({ loadKg: 100 }), visits([three(100, 5), three(100, 6)]), {})).toEqual({
      kind: 'load',
      loadKg: 102.5,
      unit: 'kg',
    });
    const kg = loadToKg(135, 'lb');
    const inPounds = overloadFor(step(), visits([three(kg, 5), three(kg, 5)]), { units: 'imperial' });
    expect(inPounds.loadKg).toBe(loadToKg(140, 'lb'));
  });

  test.each([
    ['one Session', step(), [three(100, 5)]],
    ['a missed rep', step(), [three(100, 5), [set(100, 5), set(100, 5), set(100, 4)]]],
    ['a missing set', step(), [three(100, 5), [set(100, 5), set(100, 5)]]],
    ['two loads', step(), [three(97.5, 5), three(100, 5)]],
    ['the bottom of the range', step({ repsMax: 8 }), [three(100, 7), three(100, 8)]],
    ['a plan that has gone up already', step({ loadKg: 102.5 }), [three(100, 5), three(100, 5)]],
  ])('is not earned by %s', (_, planned, days) => {
    expect(overloadFor(planned, visits(days), {})).toBeUndefined();
  });

  test('adds a rep to bodyweight', () => {
    expect(overloadFor(step(), visits([three(0, 5), three(0, 5)]), {})).toEqual({ kind: 'reps', reps: 6 });
  });

  test('case 10: 25 kg of help becomes 22.5, and help never turns into load', () => {
    expect(overloadFor(step({ loadKg: -25 }), visits([three(-25, 5), three(-25, 5)]), {}).loadKg).toBe(-22.5);
    expect(overloadFor(step(), visits([three(-1, 5), three(-1, 5)]), {}).loadKg).toBe(0);
  });

  test('raises the training max of a percentage lift, once', () => {
    const percent = step({ targets: [{ metric: 'pctTm', low: 85 }] });
    const history = visits([three(85, 5), three(85, 5)]);
    const withMax = (trainingMaxKg) => overloadFor(percent, history, { liftMaxes: { x: { trainingMaxKg } } });
    expect(withMax(100)).toEqual({ kind: 'max', name: 'trainingMaxKg', maxKg: 102.5, unit: 'kg' });
    expect(withMax(102.5)).toBeUndefined();
  });
});

test('plates per side', () => {
  expect(barLoading(102.5, 'kg')).toEqual({ sidePlates: [25, 15, 1.25], shortBy: 0 });
  expect(barLoading(loadToKg(225, 'lb'), 'lb')).toEqual({ sidePlates: [45, 45], shortBy: 0 });
  expect(barLoading(15, 'kg')).toBeUndefined();
  fc.assert(
    fc.property(fc.integer({ min: 40, max: 800 }), (halves) => {
      const { sidePlates, shortBy } = barLoading(halves / 2, 'kg');
      expect(20 + 2 * sidePlates.reduce((sum, plate) => sum + plate, 0) + shortBy).toBe(halves / 2);
      expect(shortBy).toBeLessThan(2.5);
    }),
    { seed: 1 },
  );
});
