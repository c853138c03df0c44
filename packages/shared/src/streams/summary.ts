import type { RoutePoint, SessionMetrics, Sport, Thresholds } from '../records';
import { roundTo } from '../units';
import { zoneOn, type Zone } from '../workout';
import { bestEffortsSec } from './efforts';
import { hasPosition } from './geo';
import { powerMetrics } from './power';
import { meanOf, peakOf, readingOf, rounded, samplesOf, smoothSpeeds, type Sample } from './samples';

export interface RecordingContext {
  sport: Sport;
  /** Those of the Session's day: see `thresholdsOf`. */
  thresholds: Thresholds;
}

export interface RecordingSummary {
  /** From the first point to the last, without the gaps in which recording was paused. */
  movingSec: number;
  distanceM?: number;
  avgHr?: number;
  maxHr?: number;
  metrics: SessionMetrics;
}

/** Smaller ups and downs are the altimeter's noise. */
const CLIMB_STEP_M = 3;

function elevationGainM(samples: readonly Sample[]): number | undefined {
  let gainM = 0;
  let levelM: number | undefined;
  for (const { point } of samples) {
    if (point.alt === undefined) continue;
    if (levelM !== undefined && Math.abs(point.alt - levelM) < CLIMB_STEP_M) continue;
    gainM += Math.max(0, point.alt - (levelM ?? point.alt));
    levelM = point.alt;
  }
  return levelM === undefined ? undefined : Math.round(gainM);
}

type ZoneReader = (sample: Sample, index: number) => Zone | undefined;

function sumByZone(
  samples: readonly Sample[],
  zoneOf: ZoneReader,
  amountOf: (sample: Sample, index: number) => number,
): number[] | undefined {
  const sums = [0, 0, 0, 0, 0];
  samples.forEach((sample, index) => {
    const zone = zoneOf(sample, index);
    if (zone) sums[zone - 1] = (sums[zone - 1] ?? 0) + amountOf(sample, index);
  });
  return sums.some((sum) => sum > 0) ? sums.map(Math.round) : undefined;
}

const sensorZones =
  (sensor: 'hr' | 'watts', threshold: number | undefined): ZoneReader =>
  ({ point }) => {
    const value = readingOf(point, sensor);
    if (value === undefined || !threshold) return undefined;
    return zoneOn(sensor === 'hr' ? 'pctMaxHr' : 'pctFtp', (100 * value) / threshold);
  };

function paceZones(samples: readonly Sample[], context: RecordingContext): ZoneReader | undefined {
  const { thresholdPaceSecPerKm, cssSecPer100m } = context.thresholds;
  let zoneAt: (secPerM: number) => Zone;
  if (context.sport === 'run' && thresholdPaceSecPerKm)
    zoneAt = (secPerM) => zoneOn('pctThresholdPace', (100_000 * secPerM) / thresholdPaceSecPerKm);
  else if (context.sport === 'swim' && cssSecPer100m)
    zoneAt = (secPerM) => zoneOn('cssOffsetSec', 100 * secPerM - cssSecPer100m);
  else return undefined;
  const speeds = smoothSpeeds(samples);
  return (_, index) => zoneAt(1 / (speeds[index] ?? 0));
}

/** Drops what is unknown, so that the result can be spread over other values. */
export const withoutUnknowns = <T extends object>(values: T): T =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as T;

/** All that a Session keeps of its streams. `points` are in time order. */
export function summarizeRecording(
  points: readonly RoutePoint[],
  context: RecordingContext,
): RecordingSummary {
  const { sport, thresholds } = context;
  const samples = samplesOf(points);
  const last = samples.at(-1);
  const heartZones = sensorZones('hr', thresholds.maxHr);
  const timeOf = (sample: Sample): number => sample.heldSec;
  const metresOf = (sample: Sample, index: number): number =>
    (samples[index + 1] ?? sample).distanceM - sample.distanceM;
  const power = powerMetrics(samples);
  const hasPowerZones = sport === 'bike' && power.maxWatts !== undefined;

  return withoutUnknowns({
    movingSec: Math.round(last?.movingSec ?? 0),
    distanceM: last?.distanceM ? roundTo(last.distanceM, 1) : undefined,
    avgHr: rounded(meanOf(samples, 'hr')),
    maxHr: rounded(peakOf(samples, 'hr')),
    metrics: withoutUnknowns({
      ...power,
      hasPositions: points.some(hasPosition) || undefined,
      elevationGainM: sport === 'swim' ? undefined : elevationGainM(samples),
      avgCadence: rounded(meanOf(samples, 'cadence')),
      hrZoneSec: sumByZone(samples, heartZones, timeOf),
      powerZoneSec: hasPowerZones
        ? sumByZone(samples, sensorZones('watts', thresholds.ftpW), timeOf)
        : undefined,
      zoneDistanceM: sumByZone(samples, paceZones(samples, context) ?? heartZones, metresOf),
      bestEffortSec: bestEffortsSec(samples, sport),
    }),
  });
}
