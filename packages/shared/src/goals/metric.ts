import type { MarkKind } from '../bests';
import { raceIdOf, type RaceId } from '../weeks';
import { isMeasurementType, type MeasurementType } from './measurements';

export const WEEKLY_FIGURES = ['workouts', 'runDistance', 'rideTime', 'swimDistance', 'hardSets'] as const;
export type WeeklyFigure = (typeof WEEKLY_FIGURES)[number];

const GOAL_MARKS = [
  'estimatedMax',
  'runEffort',
  'swimEffort',
  'power',
  'longest',
] as const satisfies MarkKind[];
export type GoalMark = (typeof GOAL_MARKS)[number];

/**
 * What `Goal.metric` names. Targets are metric: kg, m, s, W, cm.
 * - `race:hyrox-full`: the target is a finish time, or 0 for any finish.
 * - `estimatedMax:back-squat`, `runEffort:5000` and the other `markKey`s.
 * - `weekly:runDistance`: that figure in one week.
 * - `weight`, `waist` and the other measurement types.
 * - Any other text is the user's own wording, which they mark as met themselves.
 */
export type GoalMetric =
  | { kind: 'race'; raceId: RaceId }
  | { kind: 'mark'; mark: GoalMark; subject: string }
  | { kind: 'weekly'; figure: WeeklyFigure }
  | { kind: 'measurement'; type: MeasurementType }
  | { kind: 'own' };

export function readGoalMetric(metric: string): GoalMetric {
  const raceId = raceIdOf({ metric });
  if (raceId) return { kind: 'race', raceId };
  if (isMeasurementType(metric)) return { kind: 'measurement', type: metric };
  const figure = WEEKLY_FIGURES.find((id) => metric === `weekly:${id}`);
  if (figure) return { kind: 'weekly', figure };
  const mark = GOAL_MARKS.find((kind) => metric.startsWith(`${kind}:`));
  return mark ? { kind: 'mark', mark, subject: metric.slice(mark.length + 1) } : { kind: 'own' };
}
