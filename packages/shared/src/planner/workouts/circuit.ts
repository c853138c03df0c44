import { findExercise } from '../../exercises';
import type { Block, Step } from '../../records';
import { clamp } from '../numbers';
import { mainPartSec, withBookends } from './bookends';
import { pickMove, withRpe, type Move } from './moves';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

/** A circuit visits each pattern once. */
const CIRCUIT: readonly (readonly [region: 'lower' | 'upper' | 'core', readonly Move[]])[] = [
  [
    'lower',
    [
      ['goblet-squat', 0],
      ['dumbbell-squat', 0],
      ['wall-ball', 0],
      ['air-squat', 0],
      ['wall-sit', 0],
    ],
  ],
  [
    'upper',
    [
      ['push-up', 0, 1],
      ['dumbbell-shoulder-press', 0],
      ['dumbbell-floor-press', 0],
      ['knee-push-up', 0],
    ],
  ],
  [
    'lower',
    [
      ['kettlebell-swing', 0, 1],
      ['dumbbell-romanian-deadlift', 0],
      ['kettlebell-deadlift', 0],
      ['glute-bridge', 0],
    ],
  ],
  [
    'upper',
    [
      ['bent-over-dumbbell-row', 0],
      ['ring-row', 0],
      ['kettlebell-row', 0],
      ['band-pull-apart', 0],
      ['superman', 0],
    ],
  ],
  [
    'lower',
    [
      ['dumbbell-lunge', 0, 1],
      ['reverse-lunge', 0],
      ['lateral-lunge', 0],
    ],
  ],
  [
    'core',
    [
      ['farmers-carry', 0],
      ['plank', 0],
      ['dead-bug', 0],
    ],
  ],
  [
    'core',
    [
      ['mountain-climber', 0],
      ['bicycle-crunch', 0],
      ['bird-dog', 0],
    ],
  ],
];

export function writeCircuit(recipe: Recipe, setting: Setting): Draft {
  const { minutes, stage, isLight, focus = [], style } = recipe;
  const wantsOnly = (['lower', 'upper', 'core'] as const).find((region) => focus.includes(region));
  const ids = CIRCUIT.filter(
    ([region]) =>
      (!wantsOnly || region === wantsOnly || region === 'core') &&
      !setting.brief.avoidFocus?.includes(region),
  )
    .flatMap(([, moves]) => pickMove(moves, recipe.turn, setting)?.[0] ?? [])
    .slice(0, minutes < 15 ? 3 : minutes < 25 ? 5 : 6);
  const isTabata = style === 'tabata';
  const isGentle = isLight || style === 'easy' || style === 'recovery';
  const workSec = isTabata
    ? 20
    : clamp(
        byLevel(setting.level, [30, 40, 45]) +
          5 * (setting.effort + Math.min(2, Math.floor(stage / 3)) - (isGentle ? 2 : 0)),
        20,
        50,
      );
  const steps = withRpe(
    (ids.length > 0 ? ids : ['jumping-jack']).map((exerciseId): Step => ({
      kind: 'exercise',
      exerciseId,
      durationSec: findExercise(exerciseId)?.perSide ? 5 * Math.round(workSec / 10) : workSec,
      restSec: (isTabata ? 30 : 60) - workSec,
    })),
    isGentle ? 4 : isTabata ? 8 : 6,
  );
  const round: Block = once(isTabata ? 'Tabata' : 'Circuit', ...steps, {
    kind: 'rest',
    durationSec: minutes < 15 ? 30 : 60,
  });
  const repeats = clamp(
    Math.floor(mainPartSec(minutes) / secondsOf([round], 'functional', setting)),
    1,
    byLevel(setting.level, [4, 5, 6]) + (isTabata ? 2 : 0),
  );
  return {
    title: `${isTabata ? 'Tabata' : wantsOnly === 'core' ? 'Core' : wantsOnly ? `${wantsOnly === 'upper' ? 'Upper' : 'Lower'}-body` : 'Full-body'} circuit`,
    blocks: withBookends([{ ...round, repeats }], recipe, setting),
    note: 'Smooth, steady reps for the whole interval. Slow down before your form does.',
  };
}
