import type { ImportAnswers } from '@multisport/shared/records';
import { instantMsAt } from '@multisport/shared/units';
import type { DeviceActivity } from '../device-activity';
import { ImportProblem } from '../import-problem';
import { readTimes, type WrittenTime } from './csv-dates';
import type { CsvRow, DelimitedSheet } from './csv-table';

import { liftingRows, unreadable, type LiftingRows } from './lifting-sets';

/** Strong gives its rest timers and notes rows of their own. */
const NOT_A_SET = /^(rest|note)/i;
/** A workout that was never ended can run for months. */
const MAX_DURATION_SEC = 24 * 3600;

export function writtenInstantMs({ date, time = '12:00:00', zone }: WrittenTime, timeZone?: string): number {
  return zone ? Date.parse(`${date}T${time}${zone}`) : instantMsAt(date, time, timeZone);
}

function checkShape({ columns, rows }: DelimitedSheet, read: LiftingRows): void {
  const missing = (['start', 'exercise', 'weight', 'reps'] as const).find((column) => !read.has(column));
  if (missing) {
    const name = missing === 'start' ? 'date' : missing;
    throw new ImportProblem('damaged_file', `This log has no ${name} column. Export it again.`);
  }
  // Other rows without an exercise are totals and footnotes.
  const unnamed = rows.find(
    (row) =>
      !read.text(row, 'exercise') && /\d.*:\d\d/.test(read.text(row, 'start')) && read.text(row, 'reps'),
  );
  if (unnamed)
    throw new ImportProblem('damaged_file', `Line ${unnamed.line} is a set with no exercise name.`);
  const overlong = rows.find(({ cells }) => cells.slice(columns.length).some(Boolean));
  if (overlong)
    throw new ImportProblem(
      'damaged_file',
      `Line ${overlong.line} has more values than the header has columns. Put quotation marks around any value with a comma.`,
    );
}

function notesOf(rows: readonly CsvRow[], read: LiftingRows): string {
  const lines = rows.flatMap((row) => {
    const note = read.text(row, 'exerciseNotes');
    return [read.text(row, 'workoutNotes'), note && `${read.text(row, 'exercise')}: ${note}`];
  });
  // Both apps write a line break as a backslash and an n.
  return [...new Set(lines)].filter(Boolean).join('\n').replaceAll('\\n', '\n');
}

/** A Strong or Hevy export: a row for each set, with its workout's start and name repeated. */
export function readLiftingLog(
  table: DelimitedSheet,
  answers: ImportAnswers,
  timeZone?: string,
): DeviceActivity[] {
  const read = liftingRows(table, answers.weightUnit);
  checkShape(table, read);
  const rows = table.rows.filter((row) => read.text(row, 'exercise'));
  const times = readTimes(
    rows.flatMap((row) => [read.text(row, 'start'), read.text(row, 'end')]),
    answers.dateOrder,
  );
  const timeIn = (row: CsvRow, column: 'start' | 'end'): WrittenTime => {
    const time = times.get(read.text(row, column));
    if (!time) throw unreadable(row, 'a date such as 2026-02-09 17:00', read.text(row, column));
    return time;
  };

  const workouts = new Map<string, [CsvRow, ...CsvRow[]]>();
  for (const row of rows) {
    const { date, time } = timeIn(row, 'start');
    const title = read.text(row, 'title').normalize('NFKC').toLowerCase();
    const key = `${date} ${time} ${title.replace(/[\s\p{P}]/gu, '')}`;
    const workout = workouts.get(key);
    if (workout) workout.push(row);
    else workouts.set(key, [row]);
  }

  const countsByMinute = new Map<string, number>();
  return [...workouts.values()].map((workoutRows) => {
    const [first] = workoutRows;
    const start = timeIn(first, 'start');
    const startMs = writtenInstantMs(start, timeZone);
    const lastedSec = read.text(first, 'end')
      ? (writtenInstantMs(timeIn(first, 'end'), timeZone) - startMs) / 1000
      : read.seconds(first, 'duration');
    // To the minute and without the name, which is what survives a spreadsheet and a renaming.
    const minute = `${start.date}T${start.time?.slice(0, 5) ?? ''}`;
    const ordinal = (countsByMinute.get(minute) ?? 0) + 1;
    countsByMinute.set(minute, ordinal);
    return {
      provider: table.columns.includes('exercisetitle') ? 'hevy' : 'strong',
      externalId: `${minute}/${ordinal}`,
      sport: 'gym',
      activityType: 'strength training',
      title: read.text(first, 'title'),
      notes: notesOf(workoutRows, read),
      startMs,
      startTimeUnknown: start.time ? undefined : true,
      durationSec: Math.min(lastedSec, MAX_DURATION_SEC),
      sets: workoutRows.filter((row) => !NOT_A_SET.test(read.text(row, 'setType'))).map(read.set),
    };
  });
}
