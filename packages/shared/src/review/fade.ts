import type { BlockResult, Workout } from '../records';
import { roundTo } from '../units';
import type { StepReview } from './plan-review';

const FEWEST_REPEATS = 3;
const JOG_FACTOR = 1.25;

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** How much larger the second half is than the first, in percent. Halves, since one repeat is noise. */
export function driftPercent(values: readonly number[]): number | undefined {
  if (values.length < FEWEST_REPEATS) return undefined;
  const half = Math.floor(values.length / 2);
  const first = mean(values.slice(0, half));
  return first > 0 ? roundTo((100 * (mean(values.slice(-half)) - first)) / first, 1) : undefined;
}

export function largestSeries(steps: readonly StepReview[]): StepReview[] {
  const series = new Map<string, StepReview[]>();
  let largest: StepReview[] = [];
  for (const review of steps) {
    const { step, sport } = review.planned;
    if (!review.isWork || step.kind !== 'interval') continue;
    const likeness = JSON.stringify([
      sport,
      step.exerciseId,
      step.distanceM,
      step.durationSec,
      step.zone,
      step.targets,
    ]);
    const alike = series.get(likeness) ?? [];
    series.set(likeness, alike);
    if (alike.push(review) > largest.length) largest = alike;
  }
  return largest.length > 1 ? largest : [];
}

/** A run or swim a quarter slower than the best of its series was a jog, whatever heart rate lingered. */
export function joggedRepeats(repeats: readonly StepReview[]): StepReview[] {
  const paceOf = ({ actual, planned }: StepReview): number | undefined =>
    actual?.durationSec &&
    actual.distanceM &&
    !actual.estimated &&
    !planned.scored &&
    (planned.sport === 'run' || planned.sport === 'swim')
      ? actual.durationSec / actual.distanceM
      : undefined;
  const best = repeats.reduce(
    (least, repeat) => Math.min(least, (repeat.isDone && paceOf(repeat)) || Infinity),
    Infinity,
  );
  // Where the athlete's own pace target was there to judge by, it has judged.
  return repeats.filter(
    (repeat) => repeat.target?.kind !== 'secPerM' && (paceOf(repeat) ?? 0) > JOG_FACTOR * best,
  );
}

export function fadeOfRepeats(repeats: readonly StepReview[]): number | undefined {
  const done = repeats.flatMap(({ isDone, actual }) => (isDone && actual && !actual.estimated ? actual : []));
  const wattsDrift = driftPercent(done.flatMap(({ avgWatts }) => avgWatts || []));
  if (wattsDrift !== undefined && repeats[0]?.planned.sport === 'bike') return 0 - wattsDrift;
  return driftPercent(
    done.flatMap(({ durationSec, distanceM }) => (durationSec && distanceM ? durationSec / distanceM : [])),
  );
}

/** Rounds that differ by design, as 21-15-9 does, cannot fade. */
export function fadeOfRounds(results: readonly BlockResult[], workout: Workout): number | undefined {
  for (const { blockIndex, roundSplitsSec = [], repsByRound = [] } of results) {
    if (workout.blocks[blockIndex]?.repScheme) continue;
    const repsDrift = driftPercent(repsByRound);
    const fade = repsDrift ? -repsDrift : driftPercent(roundSplitsSec);
    if (fade !== undefined) return fade;
  }
  return undefined;
}
