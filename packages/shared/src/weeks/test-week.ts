import type { PlannedWorkout, Session, Workout } from '../records';
import type { Figure, FigureId, WeekBase } from './figure';
import { indexTraining, type TrainingLog, type TrainingRecords } from './training-log';

/** Monday 6 to Sunday 12 January 2025, seen on the Friday. */
export const TEST_WEEK = { weekStart: '2025-01-06', today: '2025-01-10' };

export const logOf = (sessions: Session[], records: Partial<TrainingRecords> = {}): TrainingLog =>
  indexTraining({ athlete: {}, sessions, ...records });

export const planOn = (
  date: string,
  templateSnapshot: Workout,
  status: PlannedWorkout['status'] = 'planned',
): PlannedWorkout => ({
  id: `plan-${date}`,
  athleteId: 'athlete',
  date,
  templateSnapshot,
  status,
});

export const figureIn = (week: WeekBase, id: FigureId): Figure | undefined =>
  week.headlines.flat().find((figure) => figure.id === id);
