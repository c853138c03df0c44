import { z } from 'zod';
import { dateField, idField, instantField, nameField, noteField, wholeField } from './fields';
import { LIMITS } from './limits';
import { workoutSchema } from './workout';

export const plannedWorkoutSchema = z.object({
  id: idField,
  athleteId: idField,
  assignedBy: idField.optional(),
  templateSnapshot: workoutSchema,
  date: dateField,
  /** A person sets only `planned` and `skipped`; the rest follows from Sessions, the date and adaptation. */
  status: z.enum(['planned', 'adapted', 'completed', 'skipped', 'missed']),
  skipReason: noteField.optional(),
  adaptedReason: noteField.optional(),
  originalSnapshot: workoutSchema.optional(),
  /** An adaptation that waits for an answer. */
  proposal: z.object({ workout: workoutSchema, reason: noteField }).optional(),
  /** The score that the adaptation or the proposal was made for. */
  adaptedAtReadiness: wholeField(0, 100).optional(),
  /** The athlete's date when they last started it. It does not adapt for the rest of that day. */
  startedOn: dateField.optional(),
  adaptationDeclined: z.boolean().optional(),
  sessionId: idField.optional(),
  /** All the Sessions, in order, where separately recorded legs complete one triathlon. */
  legSessionIds: z.array(idField).max(20).optional(),
  /** Shared by the workouts that one scheduling of a Program put on the calendar. */
  programId: idField.optional(),
  programTitle: nameField.optional(),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;
export type PlanStatus = PlannedWorkout['status'];

export const programSchema = z.object({
  id: idField,
  ownerId: idField,
  title: nameField.min(1, 'Give the program a name.'),
  note: noteField.optional(),
  days: z
    .array(z.object({ dayOffset: wholeField(0, 7 * LIMITS.programWeeks - 1), workout: workoutSchema }))
    .max(LIMITS.programWorkouts),
});
export type Program = z.infer<typeof programSchema>;

export const commentSchema = z.object({
  id: idField,
  athleteId: idField,
  authorId: idField,
  plannedWorkoutId: idField.optional(),
  sessionId: idField.optional(),
  text: noteField.min(1, 'Write a comment first.'),
  /** The athlete asks for the workout to be moved to this date. */
  moveTo: dateField.optional(),
  /** The coach's answer to such a request. */
  answer: z.object({ commentId: idField, isAccepted: z.boolean() }).optional(),
  createdAt: instantField,
});
export type Comment = z.infer<typeof commentSchema>;
