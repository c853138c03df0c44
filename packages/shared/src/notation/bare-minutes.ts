import type { Athlete, Sport, Step, StepRole } from '../records';
import { zoneOfStep } from '../workout';
import { hasLength, type StepDraft } from './draft';
import { Unreadable } from './problems';

/** Below this a rider's number is never seconds, outside a sprint. */
const LEAST_SECONDS = 10;
/** The most minutes that one set of repeats holds, by zone. More than that was meant in another unit. */
const MOST_MINUTES: Record<number, number> = { 1: 180, 2: 180, 3: 180, 4: 120, 5: 0 };
const MOST_RECOVERY_MINUTES = 60;
const MOST_HOURS = 6;
const SPRINT = /sprint|all[ -]?out|max effort|surge/i;
const LONGEST_BURST_SEC = 90;
const LONG_WORK_SEC = 300;
const SHORT_REST_SEC = 30;

/** A rider's `2x20 SST` or `90 endurance` counts minutes. */
export function withBareMinutes(draft: StepDraft, sport: Sport, blockRole?: StepRole): StepDraft {
  const { count, ...rest } = draft;
  const { step, implied, flags, percent, notes } = draft;
  const intensity =
    step.zone ?? step.targets ?? step.role ?? implied.zone ?? percent ?? flags.easy ?? blockRole;
  if (sport !== 'bike' || !count || !intensity || hasLength(draft) || step.exerciseId) return draft;
  return {
    ...rest,
    step: { ...step, durationSec: count.low * 60 },
    notes: count.high ? [...notes, `Up to ${count.high}min`] : notes,
    bareMinutes: count.low,
  };
}

/** `10x30 VO2`, and the `30 easy` that follows `30s hard`, are more likely seconds, and `3 endurance` hours. */
export function refuseSecondsAsMinutes(
  step: Step,
  { text, flags, bareMinutes }: StepDraft,
  { rounds = 1, previous }: { rounds?: number; previous?: Step },
  athlete: Athlete,
): void {
  if (bareMinutes === undefined) return;
  const isOuting = step.zone === 2 && !flags.easy && !step.role && !step.sets && !previous && rounds === 1;
  if (isOuting && bareMinutes <= MOST_HOURS)
    throw new Unreadable(
      `“${bareMinutes}” could be hours or minutes.`,
      `Write ${bareMinutes}h or ${bareMinutes}min.`,
    );
  const isRecovery = step.role === 'recovery';
  const followsBurst =
    (isRecovery || (flags.easy && !step.role)) && (previous?.durationSec ?? Infinity) <= LONGEST_BURST_SEC;
  const mostMinutes = isRecovery ? MOST_RECOVERY_MINUTES : MOST_MINUTES[zoneOfStep(step, athlete) ?? 4];
  const isTooLong = followsBurst || bareMinutes * rounds * (step.sets ?? 1) > (mostMinutes ?? 0);
  if (SPRINT.test(text) || (bareMinutes >= LEAST_SECONDS && isTooLong))
    throw new Unreadable(
      `“${bareMinutes}” could be minutes, seconds or a distance.`,
      `Write ${bareMinutes}min, ${bareMinutes}s or ${bareMinutes}km.`,
    );
}

/** A rest without a unit is seconds, but hardly in `2x20 SST rest 10`. */
export function refuseRestAsSeconds(step: Step, { bareRest }: StepDraft, previous: Step | undefined): void {
  const workSec = (step.kind === 'rest' ? previous : step)?.durationSec ?? 0;
  if (bareRest && bareRest < SHORT_REST_SEC && workSec >= LONG_WORK_SEC)
    throw new Unreadable(`A rest of “${bareRest}” has no unit.`, `Write ${bareRest}min or ${bareRest}s.`);
}
