import type { BlockResult } from '../records';
import { markOf, type Mark, type Scaling } from './mark';

/** Above any count of reps, so that a finisher beats every capped score and a round beats any extra reps. */
const TIER = 10_000_000;

/** Higher is better, among results of one workout and one scaling. Nothing when no score was entered. */
export function scoreRank(result: BlockResult): number | undefined {
  switch (result.score) {
    case 'time':
      if (result.capped) return result.reps ?? 0;
      return result.timeSec ? TIER - result.timeSec : undefined;
    case 'roundsReps':
      return result.rounds === undefined ? result.reps : result.rounds * TIER + (result.reps ?? 0);
    case 'lowestReps':
      return result.repsByRound?.length ? Math.min(...result.repsByRound) : result.reps;
    case 'reps':
      return result.reps ?? result.repsByRound?.reduce((sum, reps) => sum + reps, 0);
    case 'load':
      return result.loadKg;
  }
}

export const scalingOf = (result: BlockResult): Scaling => (result.rx === false ? 'scaled' : 'rx');

/** A whiteboard's order: Rx above scaled, then the better score first. */
export function compareScores(a: BlockResult, b: BlockResult): number {
  const byScaling = Number(scalingOf(a) === 'scaled') - Number(scalingOf(b) === 'scaled');
  return byScaling || (scoreRank(b) ?? -TIER) - (scoreRank(a) ?? -TIER);
}

export function markOfScore(benchmarkId: string, result: BlockResult): Mark | undefined {
  const rank = scoreRank(result);
  return rank === undefined
    ? undefined
    : markOf('score', benchmarkId, rank, { scaling: scalingOf(result), result });
}
