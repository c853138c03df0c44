import { describe, expect, test } from 'vitest';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS, knownWorkout } from '../fixtures';
import { countUnrolledSteps, workoutSchema } from '../records';
import { expectedDistanceM, impliedRpe, plannedLoad, unrollWorkout, workoutTimeline, workoutTotals } from '.';

const gym = (steps, block = {}) => ({
  sport: 'gym',
  title: '',
  blocks: [{ name: '', repeats: 1, steps, ...block }],
});

describe.each(KNOWN_WORKOUTS)('$id $template.title', ({ template, totals }) => {
  test('is valid and gives its totals', () => {
    expect(workoutSchema.parse(template)).toEqual(template);
    expect(workoutTotals(template, KNOWN_ATHLETE)).toEqual({ durationSec: expect.any(Number), ...totals });
  });

  test('unrolls to as many distinct steps as the limit counts', () => {
    expect(new Set(unrollWorkout(template).map((step) => step.key)).size).toBe(
      countUnrolledSteps(template.blocks),
    );
  });
});

test.each([
  ['beginner', 1246],
  ['intermediate', 1062],
  ['advanced', 940],
])('5 x 400 m takes a %s %i s', (experience, durationSec) => {
  expect(workoutTotals(knownWorkout('R1'), { experience }).durationSec).toBe(durationSec);
});

test('case 14: a pace target sets the duration', () => {
  const step = {
    kind: 'interval',
    distanceM: 400,
    sets: 5,
    restSec: 90,
    targets: [{ metric: 'paceSecPerKm', low: 240 }],
  };
  expect(workoutTotals({ ...gym([step]), sport: 'run' }).durationSec).toBe(930);
});

test('case 5: alternating steps take turns until each runs out', () => {
  const step = (exerciseId, sets) => ({ kind: 'exercise', exerciseId, sets, reps: 5 });
  const order = unrollWorkout(gym([step('X', 3), step('Y', 1), step('Z', 2)], { alternate: true }));
  expect(order.map((played) => played.step.exerciseId).join('')).toBe('XYZXZX');
});

test('case 7: a sled counts metres and no tonnage', () => {
  const sled = { kind: 'exercise', exerciseId: 'sled-push', sets: 4, distanceM: 12.5, loadKg: 150 };
  expect(workoutTotals({ ...gym([sled]), sport: 'hyrox' })).toEqual({
    durationSec: 188,
    sets: 4,
    distanceM: { stations: 50 },
  });
});

test('a for-time block lasts the lesser of its estimate and its cap', () => {
  const fran = knownWorkout('C1');
  expect(workoutTotals(fran).durationSec).toBe(315);
  expect(workoutTotals({ ...fran, blocks: [{ ...fran.blocks[0], capSec: 240 }] }).durationSec).toBe(240);
});

test('each set of an AMRAP lasts its cap, with the rest between', () => {
  const steps = [{ kind: 'exercise', exerciseId: 'burpee', reps: 5 }];
  const block = { score: 'roundsReps', capSec: 240, sets: 3, setRest: { kind: 'rest', durationSec: 60 } };
  expect(workoutTotals(gym(steps, block))).toMatchObject({ durationSec: 840, fixedSec: 840 });
});

test('loads follow the division, and a pro falls back to the open load', () => {
  expect(workoutTotals(knownWorkout('H1'), { division: 'menPro' }).tonnageKg).toBe(900);
  expect(workoutTotals(knownWorkout('C1'), { division: 'womenPro' }).tonnageKg).toBe(1326.8);
});

test('percent loads round to 5 lb for an imperial athlete', () => {
  const [first] = unrollWorkout(knownWorkout('G1'), { ...KNOWN_ATHLETE, units: 'imperial' });
  expect(first.step.loadKg).toBe(47.627);
});

test('timed jogs add their likely distance to the stated one', () => {
  // 12 km as written, and 35 min in zone 1 at 6:45 /km.
  expect(expectedDistanceM(workoutTimeline(knownWorkout('R2')), {})).toBe(17_200);
});

test('a plan implies the RPE of its work, not of its warm-up', () => {
  const steps = workoutTimeline(knownWorkout('R4'));
  expect([impliedRpe(steps), plannedLoad(steps)]).toEqual([7, 280]);
});

test('a workout past 5,000 played steps is refused without being unrolled', () => {
  const huge = gym([{ kind: 'exercise', exerciseId: 'burpee', sets: 50 }], { repeats: 50, sets: 50 });
  expect(workoutSchema.safeParse(huge).error.issues[0].message).toMatch('5,000');
  expect(() => unrollWorkout(huge)).toThrow('5,000');
});
