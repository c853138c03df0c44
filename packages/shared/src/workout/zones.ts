import type { Athlete, Sport, Step, Thresholds } from '../records';
import { midpointOf, targetOf } from './resolve-load';

export type Zone = 1 | 2 | 3 | 4 | 5;
export const ZONES: readonly Zone[] = [1, 2, 3, 4, 5];

/**
 * For each basis, the edges of zones 1 to 5 and the value that stands for each zone in an estimate. The outer
 * two edges only close the range that is shown.
 */
export const ZONE_SCALES = {
  pctMaxHr: { edges: [50, 60, 70, 80, 90, 100], typical: [55, 65, 75, 85, 95] },
  /** Percent of threshold pace in time, so larger is slower. */
  pctThresholdPace: { edges: [145, 129, 114, 106, 99, 88], typical: [135, 121, 110, 102, 94] },
  pctFtp: { edges: [40, 55, 75, 90, 105, 120], typical: [50, 65, 83, 98, 113] },
  cssOffsetSec: { edges: [25, 15, 8, 3, -2, -8], typical: [20, 12, 5, 0, -5] },
  rpe: { edges: [1, 3, 5, 7, 9, 10], typical: [2, 3, 5, 7, 9] },
} as const;
export type ZoneBasis = keyof typeof ZONE_SCALES;

/** For each inner edge, whether a value exactly on it belongs to the harder zone. */
const TIE_IS_HARDER: Record<ZoneBasis, readonly boolean[]> = {
  pctMaxHr: [true, true, true, true],
  pctThresholdPace: [true, false, false, false],
  pctFtp: [false, false, false, false],
  cssOffsetSec: [true, false, false, false],
  rpe: [true, true, true, true],
};

export function zoneOn(basis: ZoneBasis, value: number): Zone {
  const { edges } = ZONE_SCALES[basis];
  const direction = Math.sign(edges[5] - edges[0]);
  let zone = 1;
  for (let edge = 1; edge <= 4; edge++) {
    const beyond = (value - (edges[edge] ?? 0)) * direction;
    // Percentages of a threshold land a hair off their edge in floating point.
    if (Math.abs(beyond) < 1e-9 ? TIE_IS_HARDER[basis][edge - 1] : beyond > 0) zone++;
  }
  return zone as Zone;
}

export const typicalOn = (basis: ZoneBasis, zone: number): number =>
  ZONE_SCALES[basis].typical[zone - 1] ?? ZONE_SCALES[basis].typical[1];

const DEFAULT_MAX_HR = 190;

export function maxHrOf(athlete: Athlete, year: number): number {
  const age = athlete.birthYear && Math.min(100, Math.max(0, year - athlete.birthYear));
  return athlete.maxHr ?? (age === undefined ? DEFAULT_MAX_HR : 220 - age);
}

/** What a Session keeps of its day, so that a later threshold never rewrites it. */
export function thresholdsOf(athlete: Athlete, year: number): Thresholds {
  const { thresholdPaceSecPerKm, ftpW, cssSecPer100m } = athlete;
  return {
    maxHr: maxHrOf(athlete, year),
    ...(thresholdPaceSecPerKm && { thresholdPaceSecPerKm }),
    ...(ftpW && { ftpW }),
    ...(cssSecPer100m && { cssSecPer100m }),
  };
}

/** The step's own zone, else the one that its target falls in. */
export function zoneOfStep(step: Step, athlete: Thresholds): Zone | undefined {
  if (step.zone) return step.zone as Zone;
  for (const target of step.targets ?? []) {
    const { metric } = target;
    const value = midpointOf(target);
    if (metric === 'pctFtp' || metric === 'pctMaxHr' || metric === 'cssOffsetSec')
      return zoneOn(metric, value);
    if (metric === 'rpe' && step.kind === 'interval') return zoneOn(metric, value);
    if (metric === 'watts' && athlete.ftpW) return zoneOn('pctFtp', (100 * value) / athlete.ftpW);
    if (metric === 'paceSecPerKm' && athlete.thresholdPaceSecPerKm) {
      return zoneOn('pctThresholdPace', (100 * value) / athlete.thresholdPaceSecPerKm);
    }
  }
  return undefined;
}

/** A range to hold, with `low` the smaller number. Pace is in seconds per metre for running and swimming alike. */
export interface Effort {
  kind: 'secPerM' | 'watts' | 'bpm' | 'rpe';
  low: number;
  high: number;
}

function effortBetween(kind: Effort['kind'], a: number, b: number, scale: (value: number) => number): Effort {
  return { kind, low: Math.min(scale(a), scale(b)), high: Math.max(scale(a), scale(b)) };
}

const percentOf =
  (whole: number) =>
  (percent: number): number =>
    (whole * percent) / 100;
const roundedPercentOf =
  (whole: number) =>
  (percent: number): number =>
    Math.round((whole * percent) / 100);
const offsetFromCss =
  (cssSec: number) =>
  (offsetSec: number): number =>
    (cssSec + offsetSec) / 100;

/** A zone in this athlete's own numbers: pace or power where set, else heart rate, else RPE. */
export function zoneEffort(zone: number, sport: Sport, athlete: Thresholds): Effort {
  const on = (basis: ZoneBasis, kind: Effort['kind'], scale: (value: number) => number): Effort => {
    const { edges } = ZONE_SCALES[basis];
    return effortBetween(kind, edges[zone - 1] ?? edges[0], edges[zone] ?? edges[5], scale);
  };
  const { thresholdPaceSecPerKm, ftpW, cssSecPer100m, maxHr } = athlete;
  if (sport === 'run' && thresholdPaceSecPerKm)
    return on('pctThresholdPace', 'secPerM', percentOf(thresholdPaceSecPerKm / 1000));
  if (sport === 'bike' && ftpW) return on('pctFtp', 'watts', roundedPercentOf(ftpW));
  if (sport === 'swim' && cssSecPer100m) return on('cssOffsetSec', 'secPerM', offsetFromCss(cssSecPer100m));
  if (maxHr) return on('pctMaxHr', 'bpm', roundedPercentOf(maxHr));
  return { kind: 'rpe', low: zone * 2 - 1, high: zone * 2 };
}

/** What to hold in a step: its own target where this athlete's thresholds resolve it, else its zone's range. */
export function stepEffort(step: Step, sport: Sport, athlete: Thresholds): Effort | undefined {
  const { ftpW, cssSecPer100m, maxHr } = athlete;
  for (const { metric, low, high = low } of step.targets ?? []) {
    if (metric === 'paceSecPerKm') return effortBetween('secPerM', low, high, (pace) => pace / 1000);
    if (metric === 'watts') return effortBetween('watts', low, high, Math.round);
    if (metric === 'pctFtp' && ftpW) return effortBetween('watts', low, high, roundedPercentOf(ftpW));
    if (metric === 'pctMaxHr' && maxHr) return effortBetween('bpm', low, high, roundedPercentOf(maxHr));
    if (metric === 'cssOffsetSec' && cssSecPer100m)
      return effortBetween('secPerM', low, high, offsetFromCss(cssSecPer100m));
  }
  const rpe = targetOf(step, 'rpe');
  if (rpe) return { kind: 'rpe', low: rpe.low, high: rpe.high ?? rpe.low };
  const zone = zoneOfStep(step, athlete);
  return zone && zoneEffort(zone, sport, athlete);
}
