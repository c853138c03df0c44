import type { Athlete, Exercise, Step, Workout } from '../records';

/** What the athlete may change about a set. */
export type SetValues = Pick<Step, 'reps' | 'loadKg' | 'loadUnit' | 'durationSec' | 'distanceM' | 'calories'>;

/** How one line of a swim differed from the whiteboard. */
export interface SwimDifference {
  repeats?: number;
  distanceM?: number;
  /** For each repeat. */
  timeSec?: number;
}

/** Named as a route point's fields are. */
export type Sensor = 'hr' | 'watts';

export interface Fix {
  lat: number;
  lng: number;
  alt?: number;
  accuracyM?: number;
}

/** Everything that playing needs, so that later edits of the plan or the thresholds cannot change a replay. */
export interface StartEvent {
  type: 'start';
  /** Of the events that follow, so that a later version of the app can migrate a workout in progress. */
  format: 1;
  atMs: number;
  /** Fixed at the start, so that finishing twice writes the same Session. */
  sessionId: string;
  routeId: string;
  workout: Workout;
  athlete: Athlete & { id: string };
  plannedWorkoutId?: string;
}

/** Moves the workout on, and can be undone. */
export type Move =
  | { type: 'begin' }
  /** Lap, round, boundary or "done": whatever ends the current step as planned. */
  | { type: 'next' }
  | { type: 'log'; slotId: string; values?: SetValues; usualRestSec?: number }
  | { type: 'skip' }
  | { type: 'back' }
  | { type: 'goTo'; slotId: string }
  /** Stops a block that cannot be continued: a ramp, a ladder, an AMRAP given up. */
  | { type: 'endBlock' }
  /** Finishes a for-time block whose rounds were not tapped. */
  | { type: 'completeBlock' }
  | { type: 'adjustRest'; bySec: number }
  | { type: 'swimDone'; differences?: Record<string, SwimDifference> };

/** Changes what is to be done or what was done, and can be undone. */
export type Edit =
  | { type: 'edit'; slotId: string; values: SetValues }
  | { type: 'unlog'; slotId: string }
  | { type: 'addSet'; cardId: string }
  | { type: 'removeSet'; slotId: string }
  | { type: 'addStep'; step: Step; custom?: Exercise }
  /** Ends the leg in hand, if there is one, and starts this one. */
  | { type: 'nextLeg'; step: Step }
  | { type: 'swap'; cardId: string; exerciseId: string; custom?: Exercise; values?: SetValues }
  | { type: 'overload'; slotId: string; values?: SetValues; liftMaxes?: Athlete['liftMaxes'] }
  | { type: 'score'; clockId: string; extraReps?: number; rx?: boolean; note?: string; confirmed?: boolean }
  | { type: 'countRound'; clockId: string; by: 1 | -1 }
  | { type: 'roxzone'; on: boolean }
  | { type: 'intensity'; byPercent: number };

export type PlayerAction =
  | Move
  | Edit
  | { type: 'pause' | 'resume' | 'undo' | 'stillHere' }
  | { type: 'gps'; on: boolean }
  | ({ type: 'fix' } & Fix)
  | { type: 'reading'; sensor: Sensor; value: number };

export type PlayerEvent = PlayerAction & { atMs: number };
