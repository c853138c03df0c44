import { findExercise } from '@multisport/shared/exercises';
import type { Exercise, Session, SetLog } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { stringify } from 'csv-stringify/sync';

type Cell = string | number | undefined;
type Columns<Row> = Record<string, (row: Row) => Cell>;

export interface Sheet {
  name: string;
  header: string;
  rowsOf: (sessions: readonly Session[]) => string;
}

const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ } as const;
/** Some spreadsheets skip leading spaces before they look for a formula. */
const FORMULA_START = /^([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Only text is marked, so an assisted set's negative load stays a number. */
const asText = (cell: Cell): Cell =>
  typeof cell === 'string' && FORMULA_START.test(cell) ? `'${cell}` : cell;

function sheetOf<Row>(name: string, columns: Columns<Row>, rowsOf: (session: Session) => Row[]): Sheet {
  const readers = Object.values(columns);
  return {
    name,
    // Without the byte order mark, Excel does not read UTF-8.
    header: stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true }),
    rowsOf: (sessions) =>
      stringify(
        sessions.flatMap(rowsOf).map((row) => readers.map((read) => asText(read(row)))),
        CSV_OPTIONS,
      ),
  };
}

export const SESSIONS_SHEET = sheetOf<Session>(
  'sessions.csv',
  {
    session_id: (session) => session.id,
    date: (session) => sessionDate(session),
    start_utc: (session) => (session.startTimeUnknown ? undefined : new Date(session.startAt).toISOString()),
    sport: (session) => session.sport,
    title: (session) => session.title ?? session.performed?.title,
    duration_sec: (session) => session.durationSec,
    distance_m: (session) => session.distanceM,
    elevation_gain_m: (session) => session.metrics?.elevationGainM,
    avg_hr: (session) => session.avgHr,
    max_hr: (session) => session.maxHr,
    avg_watts: (session) => session.metrics?.avgWatts,
    rpe: (session) => session.rpe,
    load_score: (session) => session.loadScore,
    sets: (session) => session.setsLogged.length,
    source: (session) => session.source,
    device: (session) => session.deviceName,
    notes: (session) => session.notes,
  },
  (session) => [session],
);

export function setsSheet(ownExercises: readonly Exercise[]): Sheet {
  const nameOf = (id: string, { performed }: Session): string =>
    (findExercise(id, ownExercises) ?? findExercise(id, performed?.exercises))?.name ?? id;
  return sheetOf<{ session: Session; date: string; set: SetLog }>(
    'sets.csv',
    {
      session_id: ({ session }) => session.id,
      date: ({ date }) => date,
      sport: ({ session }) => session.sport,
      exercise: ({ session, set }) => nameOf(set.exerciseId, session),
      set_no: ({ set }) => set.setNo,
      role: ({ set }) => set.role,
      reps: ({ set }) => set.reps,
      load_kg: ({ set }) => set.loadKg,
      rir: ({ set }) => set.rir,
      duration_sec: ({ set }) => set.durationSec,
      distance_m: ({ set }) => set.distanceM,
      calories: ({ set }) => set.calories,
      rest_sec: ({ set }) => set.restTakenSec,
    },
    (session) => {
      const date = sessionDate(session);
      return session.setsLogged.map((set) => ({ session, date, set }));
    },
  );
}
