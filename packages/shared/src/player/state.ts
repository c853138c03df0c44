import type { ExerciseFacts } from '../exercises';
import type { Exercise, RoutePoint, ScoreKind, Sport, Step } from '../records';
import type { Fix, Sensor, StartEvent } from './events';

/** `paced` needs no taps: EMOM, Tabata. `race` takes one tap per boundary: HYROX, triathlon. `leg` is such a part that was chosen on the way. */
export type Face = 'sets' | 'interval' | 'swim' | 'forTime' | 'amrap' | 'paced' | 'race' | 'leg';

/** Times here are on the workout's clock: seconds since the start, without pauses. */
export interface Outcome {
  status: 'done' | 'partial' | 'skipped';
  startSec: number;
  endSec: number;
  /** As measured or entered. Without it, a finished step covered what was planned. */
  distanceM?: number;
  /** Nobody timed it: it shared a tap with other steps, or ran out on a send-off. */
  untimed?: boolean;
  /** Not even its round was tapped: it was counted afterwards. */
  inferred?: boolean;
}

/** One set or interval to be done. Rest steps are no slots: they lengthen the rest of the slot before. */
export interface Slot {
  /** The unrolled step's key, where it is planned. */
  id: string;
  planned: boolean;
  /** The authored step that it came from. */
  lineId: string;
  /** The table of sets that shows it. */
  cardId: string;
  /** Neighbours with one `groupId` end on the same tap. */
  groupId: string;
  roundId: string;
  clockId: string;
  blockIndex: number;
  face: Face;
  /** Holds what was entered, once edited. */
  step: Step;
  sport: Sport;
  exercise: ExerciseFacts | undefined;
  scored: boolean;
  estimateSec: number;
  /** Infinity for a rest that ends on a tap. */
  restSec: number;
  /** Rest between this slot's clock and the next, which a cap does not cut. */
  breakSec: number;
  roundEverySec?: number;
  /** Waits for Start, since its clock would otherwise run while the athlete sets up. */
  gated?: boolean;
  takesUsualRest?: boolean;
  /** Its round is followed by another until the cap or the athlete ends it. */
  endless?: boolean;
  outcome?: Outcome;
}

/** One set of a block, with the blocks that are joined to it. */
export interface BlockClock {
  blockIndex: number;
  score?: ScoreKind;
  capSec?: number;
  /** Goes on until failure. */
  open?: boolean;
  startSec?: number;
  endSec?: number;
  /** Ended by the cap or the athlete with work left. */
  cut?: boolean;
  extraReps?: number;
  rx?: boolean;
  note?: string;
  confirmed?: boolean;
}

export type Phase = 'ready' | 'leadIn' | 'work' | 'rest' | 'done';

export interface Progress {
  slots: Slot[];
  clocks: Record<string, BlockClock>;
  /** The slot being done or, outside `work`, the next one. */
  cursor: number;
  phase: Phase;
  phaseStartSec: number;
  /** Infinity where only the athlete or the distance ends the phase. */
  phaseEndSec: number;
  phaseStartM: number;
  restBasis?: 'plan' | 'usual' | 'sendOff';
  round?: { id: string; startSec: number };
  /** Where the Session starts: getting ready for a first block is not training. Negative for a swim entered afterwards. */
  originSec: number;
  /** Counts the steps that ended without a tap. */
  autoEnds: number;
  /** Counts what was added while playing, which gives it ids. */
  added: number;
  customExercises: Exercise[];
  /** Cards whose overload suggestion was taken. */
  overloaded: string[];
  intensityPercent: number;
}

/** A list that grows at its head, so that a point costs the same in the sixth hour as in the first. */
export interface PointTrail {
  point: RoutePoint;
  earlier: PointTrail | undefined;
}

export interface Track {
  distanceM: number;
  /** The last position that counted toward the distance. */
  anchor?: Fix & { atMs: number };
  /** The last few seconds, for the live pace. */
  recent: { atMs: number; distanceM: number }[];
  readings: Partial<Record<Sensor, { atMs: number; value: number }>>;
  trail?: PointTrail;
}

export interface PlayerState {
  start: StartEvent;
  progress: Progress;
  /** Earlier progress, latest last. */
  undoable: { progress: Progress; subject?: string }[];
  /** The last one has no end while the workout is paused. */
  pauses: { fromMs: number; toMs?: number }[];
  usesGps: boolean;
  track: Track;
  lastEventMs: number;
  /** The last tap, or movement. */
  lastActivityMs: number;
}
