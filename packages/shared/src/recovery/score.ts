import { LOW_READINESS } from '../coaching';

const HIGH_READINESS = 70;
export const NEUTRAL_READINESS = 50;
export const BASELINE_READINGS = 3;
const FULL_SLEEP_MIN = 480;
/** Without a floor, a flat week would make one millisecond look like a crisis. */
const LEAST_SD_SHARE = 0.05;
const WEIGHTS = { hrv: 25, sleep: 15, load: 10 };

export interface ReadinessInputs {
  hrvMs?: number;
  hrvBaselineMs?: readonly number[];
  sleepMin?: number;
  acuteDailyLoad?: number;
  chronicDailyLoad?: number;
}

export interface ReadinessScore {
  /** Null with neither an HRV term nor a sleep term. */
  score: number | null;
  /** The points that each input adds. Null is missing, and counts as 0. */
  terms: { hrv: number | null; sleep: number | null; load: number | null };
}

export const averageOf = (values: readonly number[]): number | undefined =>
  values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : undefined;

const isAmount = (value: number | undefined): value is number => Number.isFinite(value) && Number(value) >= 0;

function hrvTerm({ hrvMs, hrvBaselineMs }: ReadinessInputs): number | null {
  const readings = (hrvBaselineMs ?? []).filter((reading) => isAmount(reading) && reading > 0);
  const meanMs = averageOf(readings);
  if (!isAmount(hrvMs) || hrvMs === 0 || !meanMs || readings.length < BASELINE_READINGS) return null;
  const squares = readings.reduce((sum, reading) => sum + (reading - meanMs) ** 2, 0);
  const sdMs = Math.max(Math.sqrt(squares / (readings.length - 1)), LEAST_SD_SHARE * meanMs);
  return WEIGHTS.hrv * Math.max(-1, Math.min(1, (hrvMs - meanMs) / sdMs));
}

export function readinessScore(inputs: ReadinessInputs): ReadinessScore {
  const { sleepMin, acuteDailyLoad: acute, chronicDailyLoad: chronic } = inputs;
  const hrv = hrvTerm(inputs);
  const sleep = isAmount(sleepMin) ? WEIGHTS.sleep * (sleepMin / FULL_SLEEP_MIN - 1) : null;
  const load =
    isAmount(acute) && isAmount(chronic) && chronic > 0 ? WEIGHTS.load * (1 - acute / chronic) : null;
  const total = NEUTRAL_READINESS + (hrv ?? 0) + (sleep ?? 0) + (load ?? 0);
  const score = hrv === null && sleep === null ? null : Math.round(Math.max(0, Math.min(100, total)));
  return { score, terms: { hrv, sleep, load } };
}

/** The terms in whole points that add up to the score, as each rounded by itself would not. */
export function wholeTerms({ hrv, sleep, load }: ReadinessScore['terms']): ReadinessScore['terms'] {
  let total = NEUTRAL_READINESS;
  const add = (points: number | null): number | null => {
    if (points === null) return null;
    const before = Math.round(total);
    total += points;
    return Math.round(total) - before;
  };
  return { hrv: add(hrv), sleep: add(sleep), load: add(load) };
}

export type ReadinessBand = 'low' | 'steady' | 'high';

/** 40 and 70 are both steady. */
export function readinessBand(score: number): ReadinessBand {
  const whole = Math.round(score);
  return whole < LOW_READINESS ? 'low' : whole > HIGH_READINESS ? 'high' : 'steady';
}
