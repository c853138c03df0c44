import type { Athlete, Sport, Step } from '../records';
import { stepEffort, targetOf, ZONE_SCALES, zoneOfStep, type Effort } from '../workout';
import type { ExportLoss } from './file-steps';

/** `value` is a device's zone or a stroke; 0 says that `low` and `high` apply. */
export interface FitTarget {
  type: number;
  value: number;
  low?: number;
  high?: number;
}

const TYPES = { speed: 0, heartRate: 1, open: 2, cadence: 3, power: 4, swimStroke: 11 };
/** Below these offsets, FIT reads a power or a heart rate as a percentage. */
const WATTS_OFFSET = 1000;
const BPM_OFFSET = 100;
const STROKES = ['freestyle', 'backstroke', 'breaststroke', 'butterfly'];
const DRILL = 4;

export const NO_TARGET: FitTarget = { type: TYPES.open, value: 0 };

const between = (type: number, low: number, high = low): FitTarget => ({
  type,
  value: 0,
  low: Math.round(low),
  high: Math.round(high),
});

function absolute({ kind, low, high }: Effort): FitTarget | undefined {
  if (kind === 'secPerM') return between(TYPES.speed, 1000 / high, 1000 / low);
  if (kind === 'watts') return between(TYPES.power, low + WATTS_OFFSET, high + WATTS_OFFSET);
  return kind === 'bpm' ? between(TYPES.heartRate, low + BPM_OFFSET, high + BPM_OFFSET) : undefined;
}

/** This athlete's own numbers where they are known; otherwise terms that the device resolves from its settings. */
function intensityTarget(
  step: Step,
  sport: Sport,
  athlete: Athlete,
  losses: Set<ExportLoss>,
): FitTarget | undefined {
  const [pctFtp, pctMaxHr] = [targetOf(step, 'pctFtp'), targetOf(step, 'pctMaxHr')];
  if (pctFtp && !athlete.ftpW) return between(TYPES.power, pctFtp.low, pctFtp.high);
  if (pctMaxHr && !athlete.maxHr) return between(TYPES.heartRate, pctMaxHr.low, pctMaxHr.high);
  if (targetOf(step, 'rpe')) losses.add('rpe');
  if (targetOf(step, 'cssOffsetSec') && !athlete.cssSecPer100m) losses.add('swimPace');

  const effort = stepEffort(step, sport, athlete);
  const own = effort && absolute(effort);
  const zone = zoneOfStep(step, athlete);
  if (own || !zone) return own;
  losses.add('deviceZones');
  const { edges } = ZONE_SCALES.pctFtp;
  // A device has seven power zones to our five, so a ride's zone goes as a share of FTP.
  return sport === 'bike'
    ? between(TYPES.power, edges[zone - 1] ?? edges[0], edges[zone])
    : { type: TYPES.heartRate, value: zone };
}

/** The main target and then the second one, as far as the step has them. */
export function fitTargetsOf(
  step: Step,
  sport: Sport,
  athlete: Athlete,
  losses: Set<ExportLoss>,
): FitTarget[] {
  const cadence = targetOf(step, 'cadence');
  // FIT counts the steps of one leg.
  const legs = sport === 'run' ? 2 : 1;
  const stroke = STROKES.indexOf(step.exerciseId ?? '');
  const hasStroke = sport === 'swim' && step.kind === 'interval' && step.exerciseId !== undefined;
  return [
    hasStroke ? { type: TYPES.swimStroke, value: stroke < 0 ? DRILL : stroke } : undefined,
    intensityTarget(step, sport, athlete, losses),
    cadence && between(TYPES.cadence, cadence.low / legs, (cadence.high ?? cadence.low) / legs),
  ].filter((target) => target !== undefined);
}
