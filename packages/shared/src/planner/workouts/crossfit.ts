import { findExercise } from '../../exercises';
import type { Block, Step } from '../../records';
import { clamp, inTurn } from '../numbers';
import { mainPartSec, withBookends } from './bookends';
import { fromTheLog, progressed } from './loads';
import { pickMove, withRpe, type Move } from './moves';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

/** A metcon takes one from each list. Each list leads with what a box would use and ends in what needs nothing. */
const METCON: readonly (readonly Move[])[] = [
  [
    ['row-erg', 12],
    ['double-under', 30, 1],
    ['air-bike', 10],
    ['single-under', 50],
    ['burpee', 8],
    ['mountain-climber', 24],
    ['jumping-jack', 30],
  ],
  [
    ['wall-ball', 12],
    ['kettlebell-swing', 15],
    ['dumbbell-snatch', 10],
    ['thruster', 9, 1],
    ['dumbbell-thruster', 10],
    ['power-clean', 6, 1],
    ['goblet-squat', 12],
    ['air-squat', 15],
    ['reverse-lunge', 14],
    ['glute-bridge', 15],
  ],
  [
    ['pull-up', 6, 1],
    ['toes-to-bar', 8, 1],
    ['push-up', 10, 1],
    ['handstand-push-up', 6, 2],
    ['sit-up', 15],
    ['ring-row', 10],
    ['knee-push-up', 10],
  ],
];
const CROSSFIT_LIFTS = [
  'back-squat',
  'push-press',
  'deadlift',
  'front-squat',
  'overhead-press',
  'goblet-squat',
  'dumbbell-shoulder-press',
  'dumbbell-romanian-deadlift',
];

function metconSteps(turn: number, isEasy: boolean, setting: Setting): Step[] {
  const scale = byLevel(setting.level, [0.7, 1, 1.25]) * (isEasy ? 0.7 : 1 + 0.15 * setting.effort);
  return METCON.flatMap((moves) => {
    const [exerciseId, usual = 0] = pickMove(moves, turn, setting) ?? [];
    const amount =
      usual * scale > 20 ? 5 * Math.round((usual * scale) / 5) : 2 * Math.round((usual * scale) / 2);
    const isErg = findExercise(exerciseId)?.equipment.includes('erg');
    return exerciseId
      ? { kind: 'exercise' as const, exerciseId, ...(isErg ? { calories: amount } : { reps: amount }) }
      : [];
  });
}

function metcon(style: Recipe['style'], minutes: number, steps: Step[], setting: Setting): Block {
  if (style === 'amrap')
    return { name: `AMRAP ${minutes}`, repeats: 1, steps, score: 'roundsReps', capSec: minutes * 60 };
  if (style === 'forTime') {
    const roundSec = secondsOf([{ ...once('', ...steps), score: 'time' }], 'crossfit', setting);
    const repeats = clamp(Math.floor((minutes * 60) / roundSec), 1, 8);
    return {
      name: `${repeats} rounds for time`,
      repeats,
      steps,
      score: 'time',
      capSec: 60 * Math.ceil((repeats * roundSec * 1.25) / 60),
    };
  }
  const repeats = Math.max(1, Math.floor(minutes / steps.length));
  return {
    name: `EMOM ${repeats * steps.length}`,
    repeats,
    steps: steps.map((step) => ({ ...step, everySec: 60 })),
  };
}

export function writeCrossfit(recipe: Recipe, setting: Setting): Draft {
  const { minutes, stage, isLight } = recipe;
  const turn = recipe.turn + stage;
  const isEasy = recipe.style === 'easy' || recipe.style === 'recovery';
  const named = (['amrap', 'emom', 'forTime'] as const).find((style) => style === recipe.style);
  const formats = (['amrap', 'forTime', 'emom'] as const).filter(
    (format) => !setting.brief.avoidStyles?.includes(format),
  );
  const style = isEasy
    ? 'emom'
    : (named ?? inTurn(formats.length > 0 ? formats : (['emom'] as const), turn + setting.variant));

  const lifts = CROSSFIT_LIFTS.filter(setting.canUse).slice(0, 5);
  const hasLift = minutes >= 40 && !isEasy && lifts.length > 0 && recipe.sport === 'crossfit';
  const exerciseId = hasLift ? inTurn(lifts, recipe.turn + setting.variant) : undefined;
  const isBarbell = findExercise(exerciseId)?.equipment[0] === 'barbell';
  const lift = fromTheLog(
    {
      kind: 'exercise',
      exerciseId,
      sets: isLight || minutes < 50 ? 3 : byLevel(setting.level, [4, 5, 5]),
      reps: isBarbell ? 5 : 10,
      everySec: 180,
      targets: [{ metric: 'rir', low: isLight ? 4 : 2 }],
    },
    setting,
  );
  const blocks = hasLift
    ? [
        once(
          'Strength',
          {
            kind: 'exercise',
            exerciseId,
            role: 'warmup',
            sets: 2,
            reps: 5,
            restSec: 75,
            note: 'Build to your working load',
          },
          progressed(lift.step, recipe, setting),
          { kind: 'rest', durationSec: 120 },
        ),
      ]
    : [];

  const roomMin = (): number =>
    Math.floor((mainPartSec(minutes) - secondsOf(blocks, recipe.sport, setting)) / 60);
  const mostMin =
    (byLevel(setting.level, [12, 15, 18]) + Math.min(4, stage) + (hasLift ? 0 : 8)) * (isLight ? 0.7 : 1);
  const rpe = isEasy
    ? 5
    : clamp(byLevel(setting.level, [7, 8, 8]) + setting.effort - Number(Boolean(isLight)), 5, 9);
  const main = metcon(
    style,
    Math.min(roomMin(), Math.round(mostMin)),
    withRpe(metconSteps(turn, isEasy, setting), rpe),
    setting,
  );
  blocks.push(main);
  const trunkRounds = Math.min(3, Math.floor((roomMin() - 4) / 2));
  if (trunkRounds >= 2) {
    blocks.push({
      name: 'Trunk',
      repeats: trunkRounds,
      steps: [
        { kind: 'exercise', exerciseId: 'dead-bug', reps: 10, restSec: 15 },
        { kind: 'exercise', exerciseId: 'superman', reps: 10, restSec: 45 },
      ],
    });
  }

  return {
    title: hasLift
      ? `${findExercise(exerciseId)?.name} and ${main.name}`
      : `${isEasy ? 'Easy ' : ''}${main.name}`,
    blocks: withBookends(blocks, recipe, setting),
    note: `${isEasy ? 'Move well and keep your breathing under control.' : 'Start at a pace that you can hold to the end.'} Use loads that you could lift 15 times when fresh.`,
    overloadNotes: stage === 0 && lift.note ? [lift.note] : [],
  };
}
