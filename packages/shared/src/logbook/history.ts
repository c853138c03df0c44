import { findExercise, plainWords, type ExerciseFacts } from '../exercises';
import type { Athlete, Session, SessionSummary, Sport } from '../records';
import { sessionDate } from '../training';
import { weekStartOf, type LocalDate } from '../units';

export type ListedSession = SessionSummary & Partial<Session>;

export interface HistoryRow<S extends ListedSession = ListedSession> {
  kind: 'session';
  session: S;
  date: LocalDate;
  weekStart: LocalDate;
}

export interface HistoryWeek {
  kind: 'week';
  start: LocalDate;
  count: number;
  durationSec: number;
  distanceM: number;
  load: number;
}

/** Newest first. Worked out once, so that a filter or a keystroke only has to walk the list. */
export function historyRows<S extends ListedSession>(
  sessions: readonly S[],
  { timeZone, weekStartsOn }: Pick<Athlete, 'timeZone' | 'weekStartsOn'>,
): HistoryRow<S>[] {
  const byStart = (a: S, b: S): number =>
    Date.parse(b.startAt) - Date.parse(a.startAt) || (a.id < b.id ? 1 : -1);
  const rows = sessions
    .map((session) => ({
      kind: 'session' as const,
      session,
      date: sessionDate(session, timeZone),
      weekStart: '',
    }))
    .sort((a, b) => (a.date === b.date ? byStart(a.session, b.session) : a.date < b.date ? 1 : -1));
  let weekStart: LocalDate | undefined;
  for (const row of rows) {
    if (!weekStart || row.date < weekStart) weekStart = weekStartOf(row.date, weekStartsOn);
    row.weekStart = weekStart;
  }
  return rows;
}

const spaced = (text: string): string => ` ${plainWords(text).join(' ')}`;

/**
 * Finds Sessions in which every word of a query begins a word of the title, the notes, the date, an exercise's
 * name or `labelOf`. Keep the result: it remembers each text that it has read.
 */
export function historySearch(
  labelOf: (session: ListedSession) => string,
  custom: readonly ExerciseFacts[],
): (query: string) => (row: HistoryRow) => boolean {
  const known = new Map<string, string>();
  const wordsOf = (text: string | undefined): string => {
    if (!text) return '';
    const words = known.get(text) ?? spaced(text);
    known.set(text, words);
    return words;
  };
  const bySession = new WeakMap<ListedSession, string>();
  const textOf = ({ session, date }: HistoryRow): string => {
    let text = bySession.get(session);
    if (text === undefined) {
      text = `${wordsOf(session.title)}${wordsOf(session.notes)}${wordsOf(labelOf(session))} ${date}`;
      let lastId: string | undefined;
      for (const { exerciseId } of session.setsLogged ?? []) {
        if (exerciseId !== lastId) text += wordsOf(findExercise(exerciseId, custom)?.name);
        lastId = exerciseId;
      }
      bySession.set(session, text);
    }
    return text;
  };
  return (query) => {
    const words = query
      .split(/\s+/)
      .flatMap((part) => (/^\d{4}-[\d-]*$/.test(part) ? part : plainWords(part)));
    const starts = words.map((word) => ` ${word}`);
    return (row) => starts.every((start) => textOf(row).includes(start));
  };
}

/** The rows that pass, each week's under a heading that totals them. */
export function historyItems<S extends ListedSession>(
  rows: readonly HistoryRow<S>[],
  { sport, matches }: { sport?: Sport; matches?: (row: HistoryRow) => boolean },
): (HistoryWeek | HistoryRow<S>)[] {
  const items: (HistoryWeek | HistoryRow<S>)[] = [];
  let week: HistoryWeek | undefined;
  for (const row of rows) {
    const { session, weekStart } = row;
    if ((sport && session.sport !== sport) || (matches && !matches(row))) continue;
    if (week?.start !== weekStart) {
      week = {
        kind: 'week',
        start: weekStart,
        count: 0,
        durationSec: 0,
        distanceM: 0,
        load: 0,
      };
      items.push(week);
    }
    week.count++;
    week.durationSec += session.durationSec;
    week.distanceM += session.distanceM ?? 0;
    week.load += session.loadScore;
    items.push(row);
  }
  return items;
}
