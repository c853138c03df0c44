import type { BlockResult, SetLog } from '../records';

/**
 * What a mark's `value` and `subject` are:
 * - `estimatedMax`, `heaviest`: kg, of an exercise id. A negative `heaviest` is the least assistance.
 * - `mostReps`: reps at bodyweight, of an exercise id.
 * - `score`: `scoreRank`, of a benchmark id.
 * - `runEffort`, `swimEffort`: seconds, of a distance in metres.
 * - `power`: watts, of a window in seconds.
 * - `longest`: metres, of `run`, `bike` or `swim`.
 * - `station`: seconds for a race's volume, of a HYROX station's exercise id.
 */
export type MarkKind =
  | 'estimatedMax'
  | 'heaviest'
  | 'mostReps'
  | 'score'
  | 'runEffort'
  | 'swimEffort'
  | 'power'
  | 'longest'
  | 'station';

export type Scaling = 'rx' | 'scaled';

/** One performance that can be compared with others of the same `key`. */
export interface Mark {
  key: string;
  kind: MarkKind;
  subject: string;
  value: number;
  scaling?: Scaling;
  set?: MarkedSet;
  result?: BlockResult;
  /** A benchmark's name. */
  title?: string;
}

export type MarkedSet = Pick<SetLog, 'exerciseId' | 'reps' | 'loadKg'> &
  Partial<Pick<SetLog, 'role' | 'scored' | 'loadUnit' | 'unidentified'>>;

export const markKey = (kind: MarkKind, subject: string | number, scaling?: Scaling): string =>
  scaling ? `${kind}:${subject}:${scaling}` : `${kind}:${subject}`;

export function markOf(
  kind: MarkKind,
  subject: string | number,
  value: number,
  detail?: Pick<Mark, 'scaling' | 'set' | 'result'>,
): Mark {
  return { key: markKey(kind, subject, detail?.scaling), kind, subject: String(subject), value, ...detail };
}

export const lowerIsBetter = (kind: MarkKind): boolean =>
  kind === 'runEffort' || kind === 'swimEffort' || kind === 'station';

/** Less than this is the rounding of pounds to kilograms, not a gain. */
const SMALLEST_GAIN = 0.02;

export function beats(mark: Mark, other: Mark): boolean {
  return (mark.value - other.value) * (lowerIsBetter(mark.kind) ? -1 : 1) > SMALLEST_GAIN;
}

export function keepBetter<M extends Mark>(bests: Map<string, M>, mark: M): void {
  const held = bests.get(mark.key);
  if (!held || beats(mark, held)) bests.set(mark.key, mark);
}
