import { z } from 'zod';
import { dateField, goalSchema, nameField, type Units } from '../records';
import { formatDecimal, type LocalDate } from '../units';
import { MEASUREMENT_TYPES, measurementUnitOf, metricPerUnit, type MeasurementType } from './measurements';
import { readGoalMetric } from './metric';

const LARGEST_TARGET = 10_000_000;

/** Nothing when `metricValue` is one that a body can have. The message counts in `unit`. */
function measurementFault(type: MeasurementType, metricValue: number, unit: string): string | undefined {
  const { min, max } = MEASUREMENT_TYPES[type];
  if (metricValue >= min && metricValue <= max) return undefined;
  const [low, high] = [Math.ceil(min / metricPerUnit(unit)), Math.floor(max / metricPerUnit(unit))];
  return `Enter a value from ${formatDecimal(low)} to ${formatDecimal(high)} ${unit}.`;
}

export interface GoalEntry {
  metric: string;
  /** Null while empty, which only a race may stay. */
  target: number | null;
  dueDate: LocalDate;
  title?: string;
}

/** `earliestDate` is today, or an earlier date that the goal being edited already has. */
export function goalEntrySchema(earliestDate: LocalDate, units: Units): z.ZodType<GoalEntry, GoalEntry> {
  return z
    .object({
      metric: z.string().trim().pipe(goalSchema.shape.metric),
      target: z.number('Enter a target.').max(LARGEST_TARGET, 'Enter a smaller target.').nullable(),
      dueDate: dateField.refine((date) => date >= earliestDate, 'Choose today or a later date.'),
      title: nameField.optional(),
    })
    .superRefine(({ metric, target }, context) => {
      const aim = readGoalMetric(metric);
      const isMissing = target === null ? aim.kind !== 'race' : target <= 0;
      const message = isMissing
        ? 'Enter a target above 0.'
        : aim.kind === 'measurement' &&
          measurementFault(aim.type, target ?? 0, measurementUnitOf(aim.type, units));
      if (message) context.addIssue({ code: 'custom', path: ['target'], message });
    });
}

export interface MeasurementEntry {
  /** Null while empty. */
  value: number | null;
  date: LocalDate;
}

/** `value` is in `unit`, as it is stored. */
export function measurementEntrySchema(
  type: MeasurementType,
  unit: string,
  today: LocalDate,
): z.ZodType<MeasurementEntry, MeasurementEntry> {
  return z.object({
    value: z
      .number('Enter a value.')
      .nullable()
      .superRefine((value, context) => {
        const message =
          value === null ? 'Enter a value.' : measurementFault(type, value * metricPerUnit(unit), unit);
        if (message) context.addIssue({ code: 'custom', message });
      }),
    date: dateField.refine((date) => date <= today, 'Choose today or an earlier date.'),
  });
}
