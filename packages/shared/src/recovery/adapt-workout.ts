import { LIMITS, type Athlete, type Block, type Step, type Workout } from '../records';
import { loadUnitOf, roundToPlatesKg } from '../units';
import { easeZones, mapWorkSteps, scaleVolume, targetOf, workoutTotals } from '../workout';
import { readinessBand } from './score';

const EASED_VOLUME = 0.7;
const OVERLOAD_SHARE = 0.025;

interface AdaptOptions {
  athlete?: Athlete;
  /** The step is already going up by progressive overload. */
  isOverloaded?: (step: Step) => boolean;
}

const isRx = (step: Step, block: Block, { benchmarkId }: Workout): boolean =>
  benchmarkId !== undefined || block.score !== undefined || step.loadKgBy !== undefined;

function raiseLoads(workout: Workout, { athlete, isOverloaded }: AdaptOptions): Workout {
  return mapWorkSteps(workout, (step, block) => {
    const { loadKg = 0, loadUnit = loadUnitOf(athlete?.units) } = step;
    const isPercent = targetOf(step, 'pct1rm') ?? targetOf(step, 'pctTm');
    // Where 2.5% is less than half a plate step, rounding alone would move a 16 kg kettlebell.
    const isTooLight = roundToPlatesKg(loadKg * OVERLOAD_SHARE, loadUnit) <= 0;
    if (isTooLight || isPercent || isRx(step, block, workout) || isOverloaded?.(step)) return step;
    const raisedKg = roundToPlatesKg(loadKg * (1 + OVERLOAD_SHARE), loadUnit);
    return raisedKg > loadKg && raisedKg <= LIMITS.loadKg ? { ...step, loadKg: raisedKg } : step;
  });
}

/** The workout for a readiness score. Gives the same object when nothing changes. */
export function adaptWorkout<W extends Workout>(
  template: W,
  score: number | null,
  options: AdaptOptions = {},
): W {
  const { athlete = {} } = options;
  const band = score === null ? 'steady' : readinessBand(score);
  if (band === 'steady') return template;
  const adapted =
    band === 'low'
      ? scaleVolume(
          easeZones(template, (zone) => zone - 1, athlete),
          EASED_VOLUME,
        )
      : raiseLoads(template, options);
  if (adapted === template) return template;
  return { ...adapted, estDurationSec: Math.round(workoutTotals(adapted, athlete).durationSec) } as W;
}
