import type { Session } from '../records';
import { localDateAt, type LocalDate } from '../units';

/** Reading a zone's clock is slow, and every index of a history asks again. */
const worked = new WeakMap<object, { timeZone: string | undefined; date: LocalDate }>();

/** A Session belongs to the athlete's date at its start, whoever is looking. */
export function sessionDate(session: Pick<Session, 'localDate' | 'startAt'>, timeZone?: string): LocalDate {
  if (session.localDate) return session.localDate;
  const known = worked.get(session);
  if (known && known.timeZone === timeZone) return known.date;
  const date = localDateAt(Date.parse(session.startAt), timeZone);
  worked.set(session, { timeZone, date });
  return date;
}
