import type { SessionMetrics } from '../records';
import { meanOf, peakOf, rounded, type Sample } from './samples';

const BEST_WINDOWS_SEC = [5, 60, 300, 1200, 3600];
const ROLLING_SEC = 30;

/** Joules done by the end of each second of riding, starting with 0. */
function joulesBySecond(samples: readonly Sample[]): number[] {
  const joules = [0];
  let totalJ = 0;
  let coveredSec = 0;
  for (const { point, heldSec } of samples) {
    coveredSec += Math.min(heldSec, ROLLING_SEC);
    while (joules.length <= coveredSec) joules.push((totalJ += point.watts ?? 0));
  }
  return joules;
}

/** The mean power of every full window. */
const windowMeans = (joules: readonly number[], windowSec: number): number[] =>
  joules.slice(windowSec).map((endJ, start) => (endJ - (joules[start] ?? 0)) / windowSec);

export function powerMetrics(samples: readonly Sample[]): SessionMetrics {
  const maxWatts = peakOf(samples, 'watts');
  if (maxWatts === undefined) return {};
  const joules = joulesBySecond(samples);
  const rolling = windowMeans(joules, ROLLING_SEC);
  const fourthPowers = rolling.reduce((sum, watts) => sum + watts ** 4, 0);
  const bests = BEST_WINDOWS_SEC.filter((windowSec) => windowSec < joules.length).map((windowSec) => [
    windowSec,
    Math.round(windowMeans(joules, windowSec).reduce((best, watts) => Math.max(best, watts))),
  ]);
  return {
    avgWatts: rounded(meanOf(samples, 'watts')),
    maxWatts: Math.round(maxWatts),
    weightedWatts:
      rolling.length > 0 ? Math.round(10 * (fourthPowers / rolling.length) ** 0.25) / 10 : undefined,
    workKj: Math.round((joules.at(-1) ?? 0) / 1000),
    bestWatts: Object.fromEntries(bests),
  };
}
