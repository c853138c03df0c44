import { z } from 'zod';
import { dateField, idField, instantField, nameField, textField } from './fields';
import { workoutSchema } from './workout';

export const coachLinkSchema = z.object({
  id: idField,
  coachId: idField,
  coachName: textField(320).optional(),
  athleteId: idField.optional(),
  inviteCode: z.string().length(8),
  inviteEmail: textField(320).optional(),
  status: z.enum(['pending', 'active', 'revoked']),
  createdAt: instantField,
});
export type CoachLink = z.infer<typeof coachLinkSchema>;

export const datedWorkoutSchema = z.object({ date: dateField, workout: workoutSchema });

const planChangeSchema = z.object({
  planId: idField,
  kind: z.enum(['added', 'changed', 'removed']),
  title: nameField,
  date: dateField,
  /** Absent on an added workout. */
  before: datedWorkoutSchema.optional(),
});
export type PlanChange = z.infer<typeof planChangeSchema>;

/** What one publish or assignment did to an athlete's calendar. It is their notification, and the coach's undo. */
export const planUpdateSchema = z.object({
  id: idField,
  athleteId: idField,
  coachId: idField,
  createdAt: instantField,
  changes: z.array(planChangeSchema),
});
export type PlanUpdate = z.infer<typeof planUpdateSchema>;
