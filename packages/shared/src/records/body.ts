import { z } from 'zod';
import { dateField, idField, nameField, textField } from './fields';

export const goalSchema = z.object({
  id: idField,
  userId: idField,
  metric: textField(120).min(1, 'Choose what to aim for.'),
  target: z.number('Enter a target.'),
  dueDate: dateField,
  /** Read it with `goalProgress`, which follows the log and the date. */
  status: z.enum(['active', 'met', 'expired']),
  /** A race's name. */
  title: nameField.optional(),
  /** Only what is logged from this date on can meet it. */
  startDate: dateField.optional(),
});
export type Goal = z.infer<typeof goalSchema>;

export const measurementSchema = z.object({
  id: idField,
  userId: idField,
  type: textField(60).min(1, 'Choose what was measured.'),
  value: z.number('Enter a value.'),
  unit: textField(20),
  date: dateField,
});
export type Measurement = z.infer<typeof measurementSchema>;
