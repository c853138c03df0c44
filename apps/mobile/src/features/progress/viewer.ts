import type { PlannedWorkout, Session } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import type { TrainingLog } from '@multisport/shared/weeks';
import { createContext, use } from 'react';

/** Whose records are shown, and where a tap leads. No view reads the store, so a coach sees the same ones. */
export interface Viewer {
  log: TrainingLog;
  /** The athlete's date. */
  today: LocalDate;
  /** The athlete is the one looking, and can log, plan and set zones from here. */
  isOwn: boolean;
  onOpenSession: (session: Session) => void;
  onOpenPlan?: (plan: PlannedWorkout) => void;
}

export const ViewerContext = createContext<Viewer | undefined>(undefined);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('A week view must be inside AthleteProgress.');
  return viewer;
}
