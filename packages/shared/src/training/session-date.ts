import type { Session } from '../records';
import { localDateAt, type LocalDate } from '../units';

/** A Session belongs to the athlete's date at its start, whoever is looking. */
export function sessionDate(session: Pick<Session, 'localDate' | 'startAt'>, timeZone?: string): LocalDate {
  return session.localDate ?? localDateAt(Date.parse(session.startAt), timeZone);
}
