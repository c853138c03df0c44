import type { LoadUnit } from '@multisport/shared/records';
import type { LengthUnit } from '@multisport/shared/units';

/** The headings that Strong and Hevy have used for each column, as `columnKey` spells them. */
const HEADINGS = {
  start: /^(date|starttime)$/,
  end: /^endtime$/,
  duration: /^(workout)?duration(sec)?$/,
  title: /^(workoutname|title)$/,
  workoutNotes: /^(workoutnotes|description)$/,
  exercise: /^exercise(name|title)$/,
  exerciseNotes: /^(exercise)?notes$/,
  setType: /^set(order|type)$/,
  weight: /^weight(kgs?|lbs?)?$/,
  weightUnit: /^weightunit$/,
  reps: /^reps$/,
  distance: /^distance(m|meters|metres|km|mi|miles)?$/,
  distanceUnit: /^distanceunit$/,
  seconds: /^(duration)?seconds$/,
  rpe: /^rpe$/,
};
export type LiftingColumn = keyof typeof HEADINGS;

/** Enough to be sure of a header, and few enough that one with a column missing is still known as one. */
const TELLING_COLUMNS = 4;

export const isLiftingHeader = (columns: readonly string[]): boolean =>
  Object.values(HEADINGS).filter((heading) => columns.some((column) => heading.test(column))).length >=
    TELLING_COLUMNS && columns.some((column) => HEADINGS.exercise.test(column) || HEADINGS.reps.test(column));

/** Where each column stands, or -1. */
export const placeColumns = (columns: readonly string[]): Record<LiftingColumn, number> =>
  Object.fromEntries(
    Object.entries(HEADINGS).map(([name, heading]) => [
      name,
      columns.findIndex((column) => heading.test(column)),
    ]),
  ) as Record<LiftingColumn, number>;

/** From a heading such as `weightlbs`, or a cell such as "kg". */
export function loadUnitIn(text = ''): LoadUnit | undefined {
  if (/kgs?\.?$/i.test(text)) return 'kg';
  return /lbs?\.?$/i.test(text) ? 'lb' : undefined;
}

export function lengthUnitIn(text = ''): LengthUnit | undefined {
  if (/km\.?$/i.test(text)) return 'km';
  if (/mi(les)?\.?$/i.test(text)) return 'mi';
  return /(m|meters|metres)\.?$/i.test(text) ? 'm' : undefined;
}
