import type { Block, Sport, Step } from '../../records';
import { clamp } from '../numbers';
import { once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

const STRETCHES = [
  'hip-flexor-stretch',
  'hamstring-stretch',
  'childs-pose',
  'pigeon-stretch',
  'calf-stretch',
  'cobra-stretch',
  'quad-stretch',
  'downward-dog',
];
const UPPER_BODY = ['upper', 'push', 'pull', 'chest', 'back', 'shoulders', 'arms'];
const UPPER_BODY_STRETCHES = ['childs-pose', 'downward-dog', 'cobra-stretch'];
const MOBILITY_DRILLS = ['cat-cow', 'worlds-greatest-stretch', 'leg-swing', 'inchworm'];
const LEAST_WARM_UP_SEC = 120;
const LEAST_CARDIO_SEC = 300;

/** The time that a workout's own blocks may take, leaving room to warm up. */
export const mainPartSec = (minutes: number): number => 60 * (minutes - clamp(Math.round(minutes / 8), 2, 6));

function asManyAsFit(steps: Step[], roomSec: number, sport: Sport, setting: Setting): Step[] {
  let usedSec = 0;
  return steps.filter((step) => (usedSec += secondsOf([once('', step)], sport, setting)) <= roomSec);
}

const stretch = (exerciseId: string, fields: Partial<Step> = {}): Step => ({
  kind: 'exercise',
  exerciseId,
  durationSec: 30,
  ...fields,
});

/** Adds a warm-up, and makes up the time with easy work and stretches rather than with more hard sets. */
export function withBookends(main: Block[], { sport, minutes, focus }: Recipe, setting: Setting): Block[] {
  const spareSec = minutes * 60 - secondsOf(main, sport, setting);
  const afterSec = spareSec - (minutes * 60 - mainPartSec(minutes));
  const stretches = asManyAsFit(
    (focus?.every((name) => UPPER_BODY.includes(name)) ? UPPER_BODY_STRETCHES : STRETCHES.slice(0, 5)).map(
      (id) => stretch(id, { role: 'cooldown' }),
    ),
    afterSec,
    sport,
    setting,
  );
  const coolDown = stretches.length > 1 ? [once('Cool-down', ...stretches)] : [];
  const stretchSec = secondsOf(coolDown, sport, setting);
  const cardioSec =
    afterSec - stretchSec >= LEAST_CARDIO_SEC ? 60 * Math.floor((afterSec - stretchSec) / 60) : 0;
  const warmSec = Math.max(LEAST_WARM_UP_SEC, 30 * Math.round((spareSec - stretchSec - cardioSec) / 30));
  return [
    once('Warm-up', {
      kind: 'interval',
      role: 'warmup',
      durationSec: warmSec,
      zone: 1,
      note: 'Move easily, then loosen hips and shoulders',
    }),
    ...main,
    ...(cardioSec
      ? [
          once('Easy cardio', {
            kind: 'interval',
            durationSec: cardioSec,
            zone: 2,
            note: 'A brisk walk or any easy cardio',
          }),
        ]
      : []),
    ...coolDown,
  ];
}

export function writeMobility(recipe: Recipe, setting: Setting): Draft {
  const steps: Step[] = [
    ...MOBILITY_DRILLS.slice(0, recipe.minutes < 15 ? 2 : 4).map((exerciseId): Step => ({
      kind: 'exercise',
      exerciseId,
      reps: 8,
      restSec: 10,
    })),
    ...STRETCHES.map((id) => stretch(id, { durationSec: 45, restSec: 10 })),
  ];
  const totalSec = recipe.minutes * 60;
  const flow = asManyAsFit(steps, totalSec - 60, recipe.sport, setting);
  const flowSec = secondsOf([once('', ...flow)], recipe.sport, setting);
  const repeats = clamp(Math.floor((totalSec - 60) / flowSec), 1, 2);
  const walkSec = 30 * Math.round((totalSec - repeats * flowSec) / 30);
  return {
    title: 'Mobility',
    note: 'Breathe slowly and stay short of discomfort.',
    blocks: [
      once('Warm-up', { kind: 'interval', role: 'warmup', durationSec: walkSec, zone: 1, note: 'Easy walk' }),
      {
        name: 'Flow',
        repeats,
        steps: flow.map((step) => ({ ...step, targets: [{ metric: 'rpe', low: 2 }] })),
      },
    ],
  };
}
