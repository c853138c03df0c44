import { findExercise } from '../../exercises';
import type { Step } from '../../records';
import { inTurn } from '../numbers';
import { byLevel, type Setting } from './recipe';

/** An exercise, its reps (calories on an erg) for an intermediate athlete, and the lowest level that is given it. */
export type Move = readonly [exerciseId: string, amount: number, fromLevel?: 1 | 2];

export function pickMove(moves: readonly Move[], turn: number, setting: Setting): Move | undefined {
  const rank = byLevel(setting.level, [0, 1, 2]);
  const usable = moves.filter(([id, , fromLevel = 0]) => fromLevel <= rank && setting.canUse(id));
  const asked = moves.find(([id]) => setting.brief.include?.includes(id) && setting.canUse(id));
  const withGear = usable.filter(([id]) => findExercise(id)?.equipment.some((item) => item !== 'bodyweight'));
  const options =
    withGear.length > 0 && setting.brief.equipment?.length
      ? withGear
      : usable.slice(0, Math.max(2, usable.length - 2));
  return asked ?? (options.length > 0 ? inTurn(options, turn + setting.variant) : undefined);
}

export const withRpe = (steps: Step[], low: number): Step[] =>
  steps.map((step) => ({ ...step, targets: [{ metric: 'rpe', low }] }));
