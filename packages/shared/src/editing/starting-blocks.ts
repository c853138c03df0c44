import type { ExerciseFacts } from '../exercises';
import { BLOCK_NAMES, parseWorkout } from '../notation';
import type { Block, Sport, Step, Workout } from '../records';
import { HYROX_STATIONS } from '../workout';
import { addBlocks, patched } from './edits';
import { newExerciseStep, stationStep } from './new-steps';

interface Recipe {
  /** It is built around exercises that the user picks first. */
  picksExercises?: true;
  /** A whole, known workout: it names and marks an empty draft. */
  benchmark?: { id: string; title: string };
  build: (workout: Workout, exercises: readonly ExerciseFacts[]) => Block[];
}

const written = (text: string): Recipe => ({
  build: ({ sport, pool }) => parseWorkout(text, { sport, pool }).template.blocks,
});

function around(
  shape: Partial<Block>,
  adjust: (step: Step, index: number, all: Step[]) => Step | Step[] = (step) => step,
): Recipe {
  return {
    picksExercises: true,
    build: (workout, exercises) => {
      const block: Block = { name: BLOCK_NAMES.main, repeats: 1, steps: [], ...shape };
      return [
        {
          ...block,
          steps: exercises.map((exercise) => newExerciseStep(exercise, workout, block)).flatMap(adjust),
        },
      ];
    },
  };
}

/** A block for each picked exercise. */
const each = (recipe: Recipe): Recipe => ({
  picksExercises: true,
  build: (workout, exercises) => exercises.flatMap((exercise) => recipe.build(workout, [exercise])),
});

const only = ({ kind, exerciseId }: Step, fields: Partial<Step>): Step => ({ kind, exerciseId, ...fields });
const percentSet = (step: Step, reps: number, low: number, fields: Partial<Step>): Step =>
  only(step, { reps, targets: [{ metric: 'pct1rm', low }], ...fields });
const raceRun = (distanceM: number): Step => ({ kind: 'interval', distanceM, zone: 4, sport: 'run' });

function simulation(share: number, id: string, title: string): Recipe {
  const steps = HYROX_STATIONS.flatMap(({ exerciseId }) => [
    raceRun(1000 * share),
    stationStep(exerciseId, share) ?? [],
  ]).flat();
  return { benchmark: { id, title }, build: () => [{ name: 'Race', repeats: 1, steps, score: 'time' }] };
}

function race(id: string, title: string, [swim, bike, run]: string[], zone: number): Recipe {
  const legs = `swim ${swim} z${zone}, T1, bike ${bike} z${zone}, T2, run ${run} z${zone}`;
  return { ...written(`Race: for time: ${legs}`), benchmark: { id, title } };
}

/** These have no steps until the user picks or adds them. */
const FILLED_BY_USER = {
  straightSets: around({}),
  superset: around({ name: 'Superset', alternate: true }, (step, index, all) =>
    index < all.length - 1 ? { ...step, restSec: 0 } : step,
  ),
  warmUpSets: each(
    around({ name: BLOCK_NAMES.warmup }, (step) =>
      (
        [
          [5, 40],
          [5, 50],
          [3, 60],
        ] as const
      ).map(([reps, percent]) => percentSet(step, reps, percent, { role: 'warmup', restSec: 60 })),
    ),
  ),
  plusSet: each(
    around({}, (step) => [
      percentSet(step, 5, 60, { restSec: 180 }),
      percentSet(step, 5, 70, { restSec: 180 }),
      percentSet(step, 5, 80, { restSec: 180, open: true }),
    ]),
  ),
  dropSet: each(
    around({ name: 'Drop set', repeats: 3 }, (step) => [
      only(step, { reps: 10, restSec: 0 }),
      only(step, { open: true, role: 'drop', restSec: 120 }),
    ]),
  ),
  circuit: around({ name: 'Circuit', repeats: 3 }),
  forTime: around({ repeats: 3, score: 'time', capSec: 900 }),
  amrap: around({ score: 'roundsReps', capSec: 720 }),
  emom: around({ name: 'EMOM', repeats: 10, everySec: 60 }),
  alternatingEmom: around({ name: 'EMOM', repeats: 5 }, (step) => ({ ...step, everySec: 60 })),
  tabata: each(
    around({ name: 'Tabata', repeats: 8, score: 'lowestReps' }, (step) => [
      only(step, { durationSec: 20, open: true }),
      { kind: 'rest', durationSec: 10 },
    ]),
  ),
  ladder: around({ repeats: 3, repScheme: [21, 15, 9], score: 'time' }),
  runAndStation: around({ score: 'time' }, (step) => [raceRun(1000), step]),
  stations: around({}),
  empty: { build: () => [{ name: BLOCK_NAMES.main, repeats: 1, steps: [] }] },
} satisfies Record<string, Recipe>;

const RECIPES = {
  ...FILLED_BY_USER,
  warmUp: written('Warm-up: 10min z1'),
  coolDown: written('Cool-down: 10min z1'),
  runRepeats: written('6x(400m z4, 90s rest)'),
  runSets: written('3x(4x(400m z5, 200m jog), 400m jog)'),
  tempo: written('20min z3'),
  easyRun: written('40min z2'),
  strides: written('Strides: 6x(20s z5, 1min jog)'),
  enduranceRide: written('60min z2'),
  sweetSpot: written('2x20min @88-94% ftp, 5min easy between'),
  bikeRepeats: written('5x(3min @115% ftp, 3min easy)'),
  overUnders: written('3x(4x(2min @95% ftp, 1min @108% ftp), 5min easy)'),
  swimWarmUp: written('Warm-up: 300 z1'),
  cssSet: written('8x100 free @css on 2:00'),
  swimSteady: written('3x400 free z2 rest 30s'),
  swimSprints: written('8x50 free z5 rest 30s'),
  kickAndPull: written('Kick and pull: 4x50 kick z2 rest 20s, 4x100 pull z2 rest 20s'),
  swimCoolDown: written('Cool-down: 200 z1'),
  fullSimulation: simulation(1, 'hyrox-full', 'Full simulation'),
  halfSimulation: simulation(0.5, 'hyrox-half', 'Half simulation'),
  brick: written('Brick: bike 60min z2, T2, run 20min z3'),
  superSprint: race('tri-super-sprint', 'Super sprint', ['400m', '10km', '2.5km'], 4),
  sprint: race('tri-sprint', 'Sprint triathlon', ['750m', '20km', '5km'], 4),
  olympic: race('tri-olympic', 'Olympic triathlon', ['1500m', '40km', '10km'], 3),
  halfDistance: race('tri-half', 'Half-distance triathlon', ['1900m', '90km', '21.1km'], 3),
  fullDistance: race('tri-full', 'Full-distance triathlon', ['3800m', '180km', '42.195km'], 2),
} satisfies Record<string, Recipe>;
export type StartingBlock = keyof typeof RECIPES;

const SCORED: StartingBlock[] = ['forTime', 'amrap', 'emom', 'alternatingEmom', 'tabata', 'ladder'];

/** What each sport offers, most wanted first. */
export const STARTING_BLOCKS: Record<Sport, readonly StartingBlock[]> = {
  gym: ['straightSets', 'superset', 'warmUpSets', 'plusSet', 'dropSet', 'circuit', 'empty'],
  run: ['warmUp', 'runRepeats', 'tempo', 'easyRun', 'runSets', 'strides', 'coolDown', 'empty'],
  bike: ['warmUp', 'enduranceRide', 'sweetSpot', 'bikeRepeats', 'overUnders', 'coolDown', 'empty'],
  swim: ['swimWarmUp', 'cssSet', 'swimSteady', 'swimSprints', 'kickAndPull', 'swimCoolDown', 'empty'],
  crossfit: [...SCORED, 'straightSets', 'empty'],
  hyrox: [
    'fullSimulation',
    'halfSimulation',
    'runAndStation',
    'stations',
    'alternatingEmom',
    'amrap',
    'empty',
  ],
  functional: ['circuit', 'straightSets', ...SCORED, 'empty'],
  triathlon: ['brick', 'superSprint', 'sprint', 'olympic', 'halfDistance', 'fullDistance', 'empty'],
};

export const isFilledByUser = (name: StartingBlock): name is keyof typeof FILLED_BY_USER =>
  name in FILLED_BY_USER;

export const picksExercises = (name: StartingBlock): boolean => 'picksExercises' in RECIPES[name];

export function addStartingBlock(
  workout: Workout,
  name: StartingBlock,
  exercises: readonly ExerciseFacts[] = [],
): Workout {
  const { benchmark, build }: Recipe = RECIPES[name];
  const added = addBlocks(workout, build(workout, exercises));
  return benchmark && workout.blocks.length === 0
    ? patched(added, { benchmarkId: benchmark.id, title: workout.title || benchmark.title })
    : added;
}
