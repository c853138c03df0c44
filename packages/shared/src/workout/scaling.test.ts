import fc from 'fast-check';
import { expect, test } from 'vitest';
import { KNOWN_WORKOUTS, knownWorkout } from '../fixtures';
import { describeFault, workoutSchema, type Block, type Step, type Workout } from '../records';
import { easeZones, isTestOrRace, isWorkStep, scaleVolume, workoutTotals } from '.';

const run = (title: string, steps: Step[], block: Partial<Block> = {}): Workout => ({
  sport: 'run',
  title,
  blocks: [{ name: 'Main', repeats: 1, steps, ...block }],
});
const stepsOf = ({ blocks }: Workout): Step[] => blocks.flatMap(({ steps }) => steps);

test.each([
  [5, 4],
  [3, 2],
  [2, 1],
  [15, 11],
])('30% off %i repeats leaves %i, and the title follows', (was, left) => {
  const cut = scaleVolume(
    run(`${was} × 400 m`, [{ kind: 'interval', sets: 2, distanceM: 400 }], { repeats: was }),
    0.7,
  );
  expect(cut).toMatchObject({
    title: `${left} × 400 m`,
    blocks: [{ repeats: left, steps: [{ sets: 2, distanceM: 400 }] }],
  });
});

test('without repeats it cuts time or distance, to round numbers and whole lengths', () => {
  expect(scaleVolume(run('45 min easy', [{ kind: 'interval', durationSec: 2700 }]), 0.7).title).toBe(
    '32 min easy',
  );
  expect(
    stepsOf(scaleVolume(run('Long', [{ kind: 'interval', distanceM: 18_000 }]), 0.7))[0]?.distanceM,
  ).toBe(12_500);
  const swim: Workout = {
    ...run('', [{ kind: 'interval', distanceM: 914.4 }]),
    sport: 'swim',
    pool: { length: 25, unit: 'yd' },
  };
  expect(workoutTotals(scaleVolume(swim, 0.7)).lengths).toBe(28);
});

test.each([
  ['Sweet spot 2×20', { durationSec: 1200 }, 'Sweet spot 2×14'],
  ['2x20min', { durationSec: 1200 }, '2x14min'],
  ['1 × 1000 m', { distanceM: 1000 }, '1 × 700 m'],
  ['Week 20', { durationSec: 1200 }, 'Week 20'],
])('the title %s follows a step’s length', (title, length, after) => {
  expect(scaleVolume(run(title, [{ kind: 'interval', ...length }]), 0.7).title).toBe(after);
});

test('an AMRAP loses time, and a workout with nothing to cut is the same object', () => {
  const single = run('', [{ kind: 'exercise', exerciseId: 'burpee', reps: 10 }]);
  expect(scaleVolume(single, 0.7)).toBe(single);
  expect(
    scaleVolume(run('', stepsOf(single), { score: 'roundsReps', capSec: 1200 }), 0.7).blocks[0]?.capSec,
  ).toBe(840);
});

test('zones stop at 1 and targets drop with them', () => {
  const steps: Step[] = [
    {
      kind: 'interval',
      durationSec: 600,
      zone: 4,
      targets: [
        { metric: 'pctFtp', low: 98 },
        { metric: 'cadence', low: 90 },
      ],
    },
    { kind: 'interval', durationSec: 600, targets: [{ metric: 'paceSecPerKm', low: 306 }] },
    { kind: 'interval', durationSec: 600, zone: 1 },
    { kind: 'interval', durationSec: 600, zone: 2, role: 'cooldown' },
  ];
  expect(
    stepsOf(easeZones(run('', steps), (zone) => zone - 1, { thresholdPaceSecPerKm: 300 })),
  ).toMatchObject([
    { zone: 3, targets: [{ low: 83 }, { low: 90 }] },
    { zone: 3, targets: [{ low: 330 }] },
    { zone: 1 },
    { zone: 2 },
  ]);
});

test('any cut is a valid workout, no longer, with its warm-ups, rests and kilograms', () => {
  const fixed = (workout: Workout) =>
    stepsOf(workout).map((step) => (isWorkStep(step) ? [step.loadKg, step.restSec] : step));
  fc.assert(
    fc.property(
      fc.constantFrom(...KNOWN_WORKOUTS.map(({ id }) => id)),
      fc.integer({ min: 1, max: 9 }),
      (id, tenths) => {
        const workout = knownWorkout(id);
        const cut = scaleVolume(workout, tenths / 10);
        expect(
          describeFault(
            workoutSchema,
            easeZones(cut, () => 1, {}),
          ),
        ).toBeUndefined();
        expect(workoutTotals(cut).durationSec).toBeLessThanOrEqual(workoutTotals(workout).durationSec);
        expect(fixed(cut)).toEqual(fixed(workout));
      },
    ),
    { seed: 8, numRuns: 200 },
  );
});

test('a test or a race is known by its title, and training for one is not', () => {
  const titles = ['5 km test', 'FTP test', 'Race day', 'Race pace 3 × 2 km', 'Pre-race openers'];
  expect(titles.map((title) => isTestOrRace(run(title, [])))).toEqual([true, true, true, false, false]);
});
