import { IMPORT_QUESTIONS, LIMITS, type LoadUnit, type StepRole } from '@multisport/shared/records';
import { loadToKg, METRES_PER, parseDuration, roundTo } from '@multisport/shared/units';
import type { NamedSet } from '../device-activity';
import { ImportProblem } from '../import-problem';
import { numberReader } from './csv-numbers';
import type { CsvRow, DelimitedSheet } from './csv-table';
import { lengthUnitIn, loadUnitIn, placeColumns, type LiftingColumn } from './lifting-columns';

const AMOUNTS = ['weight', 'reps', 'distance', 'seconds', 'rpe'] as const;
const ROLES: [RegExp, StepRole][] = [
  [/^w(arm.*)?$/i, 'warmup'],
  [/^d(rop.*)?$/i, 'drop'],
];
/** What spreadsheets and their users put in a cell that has no value. */
const BLANK = /^(|-|–|—|n\/?a|null|none)$/i;
const TRAILING_UNIT = /\s*(kgs?|lbs?)$/i;

export const unreadable = (row: CsvRow, what: string, text: string): ImportProblem =>
  new ImportProblem(
    'damaged_file',
    `Line ${row.line}: "${text.slice(0, 40)}" is not ${what}. Correct it and try again.`,
  );

export interface LiftingRows {
  has(column: LiftingColumn): boolean;
  text(row: CsvRow, column: LiftingColumn): string;
  seconds(row: CsvRow, column: LiftingColumn): number;
  set(row: CsvRow): NamedSet;
}

export function liftingRows(
  { columns, rows, delimiter }: DelimitedSheet,
  answeredUnit: LoadUnit | undefined,
): LiftingRows {
  const places = placeColumns(columns);
  const text = (row: CsvRow, column: LiftingColumn): string => {
    const cell = row.cells[places[column]] ?? '';
    return BLANK.test(cell) ? '' : cell;
  };
  const readNumber = numberReader(
    rows.flatMap((row) => AMOUNTS.map((column) => text(row, column))),
    delimiter,
  );

  function amount(row: CsvRow, column: LiftingColumn, what: string, max: number, min = 0): number {
    const cell = text(row, column);
    const value = cell ? readNumber(cell.replace(TRAILING_UNIT, '')) : 0;
    if (value === undefined || value < min || value > max) throw unreadable(row, what, cell);
    return value;
  }

  function seconds(row: CsvRow, column: LiftingColumn): number {
    const cell = text(row, column);
    const value = cell ? (readNumber(cell) ?? parseDuration(cell)) : 0;
    if (value === undefined || value < 0) throw unreadable(row, 'a duration', cell);
    return Math.round(value);
  }

  function unitOf(row: CsvRow): LoadUnit {
    const stated = [text(row, 'weight'), text(row, 'weightUnit'), columns[places.weight]];
    const unit = stated.map(loadUnitIn).find(Boolean) ?? answeredUnit;
    if (unit) return unit;
    throw new ImportProblem(
      IMPORT_QUESTIONS.weightUnit,
      'This log names no weight unit: say whether it is in kg or lb.',
    );
  }

  function distanceM(row: CsvRow): number | undefined {
    const distance = amount(row, 'distance', 'a distance', LIMITS.distanceM);
    if (!distance) return undefined;
    const stated = lengthUnitIn(text(row, 'distanceUnit')) ?? lengthUnitIn(columns[places.distance]);
    return roundTo(distance * METRES_PER[stated ?? (unitOf(row) === 'lb' ? 'mi' : 'km')], 1);
  }

  function set(row: CsvRow): NamedSet {
    const exerciseName = text(row, 'exercise');
    const type = text(row, 'setType');
    const weight = amount(row, 'weight', 'a weight of at most 2,000', LIMITS.loadKg, -LIMITS.loadKg);
    const loadUnit = weight === 0 ? undefined : unitOf(row);
    const loadKg = loadToKg(weight, loadUnit ?? 'kg');
    const rpe = amount(row, 'rpe', 'an RPE from 1 to 10', 10);
    return {
      exerciseName,
      reps: Math.floor(amount(row, 'reps', 'a number of reps', LIMITS.reps)),
      // Both apps write assistance as a positive weight.
      loadKg: loadKg > 0 && /assisted/i.test(exerciseName) ? -loadKg : loadKg,
      loadUnit,
      role: ROLES.find(([word]) => word.test(type))?.[1],
      rir: rpe ? 10 - rpe : /^f(ail.*)?$/i.test(type) ? 0 : undefined,
      durationSec: seconds(row, 'seconds') || undefined,
      distanceM: distanceM(row),
    };
  }

  return { has: (column) => places[column] >= 0, text, seconds, set };
}
