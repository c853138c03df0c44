import type { Sport } from '../records';
import { passesSportFilter } from '../workout';
import { urgencyOf, type RosterRow } from './roster-row';

export const ROSTER_GROUPS = ['needsYou', 'onTrack', 'reviewed'] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

/** An approved week settles what the numbers raised, but not a question that waits for an answer. */
export function groupOf({ needs, isReviewed }: RosterRow): RosterGroup {
  const isWaiting = needs.some(
    ({ kind }) => kind === 'moveRequest' || kind === 'proposal' || kind === 'crossedEdit',
  );
  if (isReviewed && !isWaiting) return 'reviewed';
  return needs.length > 0 ? 'needsYou' : 'onTrack';
}

const rankOf = (row: RosterRow): number => ROSTER_GROUPS.indexOf(groupOf(row));

export const sortedByNeed = (rows: readonly RosterRow[]): RosterRow[] =>
  [...rows].sort(
    (a, b) => rankOf(a) - rankOf(b) || urgencyOf(b) - urgencyOf(a) || a.name.localeCompare(b.name),
  );

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function filterRoster(rows: readonly RosterRow[], query: string, sport?: Sport): RosterRow[] {
  const words = plain(query).split(/\s+/);
  return rows.filter(
    ({ name, sports }) =>
      words.every((word) => plain(name).includes(word)) &&
      (!sport || sports.some((own) => passesSportFilter(sport, own))),
  );
}

/** The next athlete down the list who is still to be reviewed, starting again from the top. */
export function nextToReview(rows: readonly RosterRow[], athleteId: string): RosterRow | undefined {
  const at = rows.findIndex((row) => row.athleteId === athleteId);
  return [...rows.slice(at + 1), ...rows.slice(0, Math.max(0, at))].find(({ isReviewed }) => !isReviewed);
}
