import { z } from 'zod';
import {
  commentSchema,
  dateField,
  datedWorkoutSchema,
  idField,
  LIMITS,
  nameField,
  programSchema,
  workoutSchema,
} from '../records';
import { daysBetween } from '../units';
import type { MissingSetting } from '../workout';

export const DRAFT_WORKOUTS = 70;
/** Athletes × workouts: a full roster, six days a week for half a year. */
const ASSIGNED_AT_ONCE = 16_000;

export const PRESETS = ['repeat', 'progress', 'deload', 'ill'] as const;
export type Preset = (typeof PRESETS)[number];

const draftItemSchema = datedWorkoutSchema.extend({
  /** The id of its plan, which publishing makes unless `isAssigned`. */
  id: idField,
  /** What it started as: the assigned version that it replaces, or last week's. Absent on an added one. */
  before: datedWorkoutSchema.optional(),
  isAssigned: z.boolean().optional(),
  isRemoved: z.boolean().optional(),
  /** Set by the coach, so Progress and Deload leave its content alone. */
  isByHand: z.boolean().optional(),
});
export type DraftItem = z.infer<typeof draftItemSchema>;

export const weekDraftSchema = z
  .object({
    weekStart: dateField,
    items: z.array(draftItemSchema).max(DRAFT_WORKOUTS, `A week holds at most ${DRAFT_WORKOUTS} workouts.`),
    preset: z.enum(PRESETS).optional(),
  })
  .refine(
    ({ weekStart, items }) =>
      items.every(({ date }) => date >= weekStart && daysBetween(weekStart, date) < 7),
    'Every workout must lie in the week.',
  )
  .refine(
    ({ items }) => new Set(items.map(({ id }) => id)).size === items.length,
    'Two workouts share an id.',
  );
export type WeekDraft = z.infer<typeof weekDraftSchema>;

export const draftReplySchema = z.object({
  draft: weekDraftSchema.nullable(),
  /** The last publish of this week, which can be undone. */
  publicationId: idField.nullable(),
});
export type DraftReply = z.infer<typeof draftReplySchema>;

export const draftWorkoutsSchema = z.object({
  workouts: z.array(datedWorkoutSchema).min(1).max(400),
  /** Each week that they fall in then holds only these. Otherwise they are added. */
  replacesWeek: z.boolean().optional(),
});

export const publishRequestSchema = z.object({ id: idField, draft: weekDraftSchema });

export const publishReplySchema = z.object({
  changed: z.number(),
  /** Left as they are, since they were completed or changed in the meantime. */
  kept: z.array(z.object({ planId: idField, title: nameField, reason: z.enum(['completed', 'changed']) })),
});
export type PublishReply = z.infer<typeof publishReplySchema>;

export const assignmentSchema = z
  .object({
    id: idField,
    athleteIds: z.array(idField).min(1, 'Choose at least one athlete.').max(LIMITS.rosterAthletes),
    /** The workout's day, or the Program's first. */
    date: dateField.refine((date) => date < '9000', 'Choose an earlier date.'),
    template: workoutSchema.optional(),
    program: programSchema.pick({ title: true, days: true }).optional(),
  })
  .refine(({ template, program }) => !template !== !program, 'Send either a template or a program.')
  .refine(({ program }) => program?.days.length !== 0, 'The program has no workouts yet.')
  .refine(
    ({ athleteIds, program }) => athleteIds.length * (program?.days.length ?? 1) <= ASSIGNED_AT_ONCE,
    'That is over 16,000 workouts at once. Choose fewer athletes.',
  );
export type Assignment = z.infer<typeof assignmentSchema>;

export interface AssignmentReply {
  athletes: { athleteId: string; name: string; missing: MissingSetting[] }[];
}

export const commentRequestSchema = commentSchema
  .pick({ id: true, text: true, plannedWorkoutId: true, sessionId: true })
  .refine(({ text }) => text.trim() !== '', 'Write a comment first.')
  .refine((comment) => comment.plannedWorkoutId ?? comment.sessionId, 'Name a workout or a Session.');

export const answerSchema = z.object({ isAccepted: z.boolean() });
export const sessionLinkSchema = z.object({ plannedWorkoutId: idField.nullable() });

/** Weeks after the one under review, as an address carries them. */
export const weekOffsetField = z.coerce
  .number('Send a whole number of weeks.')
  .int()
  .min(-520)
  .max(520)
  .default(0);
