import type { Session, SetLog } from '../records';
import { isWorkStep } from '../workout';

/** The heaviest work set, and of those the one with the most reps. Nothing where they are all alike. */
export function topSetOf(sets: readonly SetLog[]): SetLog | undefined {
  const ranked = sets
    .filter((set) => isWorkStep(set) && set.reps > 0 && !set.scored)
    .sort((a, b) => b.loadKg - a.loadKg || b.reps - a.reps);
  const [top, least] = [ranked[0], ranked.at(-1)];
  return top?.loadKg === least?.loadKg && top?.reps === least?.reps ? undefined : top;
}

/** The last scored Session of the same benchmark. `history` is newest first. */
export function lastAttemptBefore(session: Session, history: readonly Session[]): Session | undefined {
  const { benchmarkId, startAt } = session;
  if (!benchmarkId) return undefined;
  return history.find(
    (other) =>
      other.benchmarkId === benchmarkId &&
      other.results?.[0] &&
      Date.parse(other.startAt) < Date.parse(startAt),
  );
}
