import { thresholdsSchema, type Lap, type Session, type Thresholds } from '../records';
import { roundTo } from '../units';
import { isWorkStep, midpointOf, targetOf, unrollWorkout } from '../workout';

export interface ThresholdFinding {
  name: Exclude<keyof Thresholds, 'maxHr'>;
  value: number;
}

const RAMP_SHARE = 0.75;
const TWENTY_MINUTE_SHARE = 0.95;
/** A test that was stopped earlier than this share of its length measured something else. */
const WHOLE_TEST = 0.95;

const timedWorkLaps = (session: Session): Lap[] =>
  (session.laps ?? []).filter((lap) => isWorkStep(lap) && !lap.estimated);

/** The best minute: measured, else the last minute of targets that the rider held. */
function rampBestWatts(session: Session): number | undefined {
  const measured = session.metrics?.bestWatts?.[60];
  if (measured || !session.performed) return measured;
  const steps = new Map(unrollWorkout(session.performed).map(({ key, step }) => [key, step]));
  let leftSec = 60;
  let joules = 0;
  for (const { stepKey = '', durationSec } of timedWorkLaps(session).reverse()) {
    const step = steps.get(stepKey);
    const target = step && targetOf(step, 'watts');
    const sec = target ? Math.min(leftSec, durationSec) : 0;
    joules += target ? sec * midpointOf(target) : 0;
    leftSec -= sec;
  }
  return leftSec > 0 ? undefined : joules / 60;
}

const twentyMinuteLap = (session: Session): Lap | undefined =>
  timedWorkLaps(session)
    .filter(({ durationSec }) => durationSec >= 1200 * WHOLE_TEST)
    .at(-1);

/** The test was ridden with no power meter paired, so its mean power has to be typed in. */
export const lacksTestPower = (session: Session): boolean =>
  session.benchmarkId === 'ftp-20' &&
  twentyMinuteLap(session) !== undefined &&
  !twentyMinuteLap(session)?.avgWatts;

function cssSecPer100m(session: Session): number | undefined {
  const trials = timedWorkLaps(session).filter(({ zone }) => zone === 5);
  const [long, short] = trials.sort((a, b) => (b.distanceM ?? 0) - (a.distanceM ?? 0));
  if (!long?.distanceM || !short?.distanceM || long.distanceM === short.distanceM) return undefined;
  const isShortFaster = short.durationSec / short.distanceM < long.durationSec / long.distanceM;
  const secPerM = (long.durationSec - short.durationSec) / (long.distanceM - short.distanceM);
  return isShortFaster ? roundTo(100 * secPerM, 1) : undefined;
}

/** Riegel's exponent carries a time trial over to the pace of an hour's race. */
const FATIGUE_EXPONENT = 1.06;
const SHORTEST_TRIAL_SEC = 10 * 60;

function thresholdPaceSecPerKm(session: Session): number | undefined {
  const [trial] = timedWorkLaps(session).sort((a, b) => b.durationSec - a.durationSec);
  if (!trial?.distanceM || trial.durationSec < SHORTEST_TRIAL_SEC) return undefined;
  // The 30-minute test is run alone, which costs what a race's second half hour would.
  if (session.benchmarkId === 'run-threshold')
    return Math.round((1000 * trial.durationSec) / trial.distanceM);
  const hourKm = (trial.distanceM / 1000) * (3600 / trial.durationSec) ** (1 / FATIGUE_EXPONENT);
  return Math.round(3600 / hourKm);
}

function measure(session: Session, typedWatts: number | undefined): Partial<ThresholdFinding> {
  const ftp = (watts: number | undefined, share: number): Partial<ThresholdFinding> => ({
    name: 'ftpW',
    value: watts && Math.round(watts * share),
  });
  if (session.benchmarkId === 'ftp-ramp') return ftp(rampBestWatts(session), RAMP_SHARE);
  if (session.benchmarkId === 'ftp-20')
    return ftp(typedWatts ?? twentyMinuteLap(session)?.avgWatts, TWENTY_MINUTE_SHARE);
  if (session.benchmarkId === 'css') return { name: 'cssSecPer100m', value: cssSecPer100m(session) };
  if (session.benchmarkId && session.sport === 'run')
    return { name: 'thresholdPaceSecPerKm', value: thresholdPaceSecPerKm(session) };
  return {};
}

/** The threshold that a test measured. Nothing for another workout, or for a test that gave no credible value. */
export function thresholdFinding(session: Session, typedWatts?: number): ThresholdFinding | undefined {
  const { name, value } = measure(session, typedWatts);
  return name && value && thresholdsSchema.safeParse({ [name]: value }).success ? { name, value } : undefined;
}
