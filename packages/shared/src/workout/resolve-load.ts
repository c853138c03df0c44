import type { Athlete, Division, Step, Target, TargetMetric } from '../records';
import { loadUnitOf, roundToPlatesKg } from '../units';

const TRAINING_MAX_SHARE = 0.9;
const OPEN_DIVISION: Record<Division, Division> = {
  women: 'women',
  men: 'men',
  womenPro: 'women',
  menPro: 'men',
};

export const targetOf = (step: Step, metric: TargetMetric): Target | undefined =>
  step.targets?.find((target) => target.metric === metric);

export const midpointOf = ({ low, high = low }: Pick<Target, 'low' | 'high'>): number => (low + high) / 2;

function percentLoadKg(step: Step, athlete: Athlete): number | undefined {
  const { oneRepMaxKg, trainingMaxKg } = athlete.liftMaxes?.[step.exerciseId ?? ''] ?? {};
  const ofTrainingMax = targetOf(step, 'pctTm');
  const percent = (ofTrainingMax ?? targetOf(step, 'pct1rm'))?.low;
  const maxKg = ofTrainingMax
    ? (trainingMaxKg ?? (oneRepMaxKg && oneRepMaxKg * TRAINING_MAX_SHARE))
    : (oneRepMaxKg ?? (trainingMaxKg && trainingMaxKg / TRAINING_MAX_SHARE));
  if (percent === undefined || !maxKg) return undefined;
  return roundToPlatesKg((maxKg * percent) / 100, step.loadUnit ?? loadUnitOf(athlete.units));
}

/** This athlete's load for a step: a percentage of their max, else their division's, else the one written. */
export function athleteLoadKg(step: Step, athlete: Athlete): number | undefined {
  const { division } = athlete;
  const divisionKg = division && (step.loadKgBy?.[division] ?? step.loadKgBy?.[OPEN_DIVISION[division]]);
  return percentLoadKg(step, athlete) ?? divisionKg ?? step.loadKg;
}
