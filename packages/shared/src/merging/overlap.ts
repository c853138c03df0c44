import type { SessionSummary, Sport } from '../records';
import { isEnduranceSport } from '../workout';

const SAME_WORKOUT_SHARE = 0.8;

export type TimedSession = Pick<
  SessionSummary,
  'startAt' | 'durationSec' | 'elapsedSec' | 'startTimeUnknown' | 'sport' | 'provider'
>;

/** Apps in which the athlete writes sets down, as opposed to devices that measure. */
const LIFTING_LOGS = ['strong', 'hevy'] as const;
export const isLiftingLog = (provider: string | undefined): boolean =>
  LIFTING_LOGS.some((log) => log === provider);

function spanMs(session: TimedSession): { start: number; end: number } {
  const start = Date.parse(session.startAt);
  return { start, end: start + 1000 * Math.max(session.elapsedSec ?? 0, session.durationSec) };
}

/** The share of the shorter Session that the two have in common, from 0 to 1. */
export function overlapShare(a: TimedSession, b: TimedSession): number {
  if (a.startTimeUnknown || b.startTimeUnknown) return 0;
  const [first, second] = [spanMs(a), spanMs(b)];
  const sharedMs = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  return sharedMs > 0 ? sharedMs / Math.min(first.end - first.start, second.end - second.start) : 0;
}

/** `functional` is also what a source calls an activity that it cannot name. */
function canBeOneWorkout(a: Sport, b: Sport): boolean {
  if (a === b || a === 'functional' || b === 'functional') return true;
  if (a === 'triathlon' || b === 'triathlon') return isEnduranceSport(a) || isEnduranceSport(b);
  return !isEnduranceSport(a) && !isEnduranceSport(b);
}

/**
 * Whether two device Sessions record one workout. A gym log that was left running all day swallows neither the
 * evening's run nor that log's next workout.
 */
export function areDeviceCopies(a: TimedSession, b: TimedSession): boolean {
  if (a.provider === b.provider && isLiftingLog(a.provider)) return false;
  return canBeOneWorkout(a.sport, b.sport) && overlapShare(a, b) > SAME_WORKOUT_SHARE;
}

export interface MergeQuestion<S extends SessionSummary = SessionSummary> {
  device: S;
  /** Manual or guided. */
  own: S;
}

const wereKeptApart = (a: SessionSummary, b: SessionSummary): boolean =>
  Boolean(a.keptApartFrom?.includes(b.id) || b.keptApartFrom?.includes(a.id));

/** The pairs to ask the athlete about, newest first. A Session is in one pair at most. */
export function mergeQuestions<S extends SessionSummary>(sessions: readonly S[]): MergeQuestion<S>[] {
  const timed = sessions
    .map((session) => ({ session, ...spanMs(session) }))
    .sort((a, b) => a.start - b.start || (a.session.id < b.session.id ? -1 : 1));
  const pairs: (MergeQuestion<S> & { share: number })[] = [];
  let running: typeof timed = [];
  for (const next of timed) {
    running = running.filter(({ end }) => end > next.start);
    for (const { session } of running) {
      const [device, own] = session.source === 'device' ? [session, next.session] : [next.session, session];
      if (device.source !== 'device' || own.source === 'device' || wereKeptApart(device, own)) continue;
      const share = overlapShare(device, own);
      if (share > SAME_WORKOUT_SHARE) pairs.push({ device, own, share });
    }
    if (!next.session.startTimeUnknown) running.push(next);
  }

  const asked = new Set<S>();
  const questions: MergeQuestion<S>[] = [];
  for (const { device, own } of pairs.sort((a, b) => b.share - a.share)) {
    if (asked.has(device) || asked.has(own)) continue;
    asked.add(device).add(own);
    questions.push({ device, own });
  }
  return questions.sort((a, b) => Date.parse(b.device.startAt) - Date.parse(a.device.startAt));
}

/** The answer "Keep both": save the result, and the pair is not asked about again. */
export const keepApart = <S extends SessionSummary>(session: S, otherId: string): S => ({
  ...session,
  keptApartFrom: [...(session.keptApartFrom ?? []), otherId],
});
