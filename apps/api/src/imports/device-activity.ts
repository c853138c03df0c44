import type { Leg, RoutePoint, Session, SetLog, Sport } from '@multisport/shared/records';

/** A set whose exercise is known only by the name that its source uses. */
export interface NamedSet extends Omit<SetLog, 'exerciseId' | 'setNo' | 'restTakenSec'> {
  exerciseName: string;
  restTakenSec?: number;
}

type SessionFacts = Pick<
  Session,
  | 'title'
  | 'notes'
  | 'activityType'
  | 'deviceName'
  | 'startTimeUnknown'
  | 'elapsedSec'
  | 'distanceM'
  | 'avgHr'
  | 'maxHr'
  | 'rpe'
  | 'laps'
  | 'pool'
  | 'metrics'
>;

/** One workout as a file or a device states it. What it leaves out is worked out from `points`. */
export interface Recording extends SessionFacts {
  /** Absent when the source names none. */
  sport?: Sport | 'transition';
  startMs: number;
  /** Without pauses. */
  durationSec?: number;
  legs?: (Leg & { startSec: number })[];
  sets?: NamedSet[];
  points?: RoutePoint[];
}

export interface DeviceActivity extends Recording {
  sport: Sport;
  provider: string;
  /** Names the activity within its provider, for good. */
  externalId: string;
}
