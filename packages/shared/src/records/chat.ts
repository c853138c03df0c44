import { z } from 'zod';
import { dateField, idField, instantField, nameField, noteField, textField } from './fields';
import { thresholdsSchema, userSchema } from './user';
import { workoutSchema } from './workout';

export const CHAT_MESSAGE_CHARS = 2000;

export const chatCardSchema = workoutSchema.extend({
  /** The day that it is meant for. */
  date: dateField.optional(),
  overloadNotes: z.array(noteField).max(50).optional(),
});
export type ChatCard = z.infer<typeof chatCardSchema>;

const planPhaseField = z.enum(['base', 'build', 'peak', 'lighter', 'taper', 'race']);
export type PlanPhase = z.infer<typeof planPhaseField>;

const planOutlineSchema = z.object({
  title: nameField,
  weeks: z.array(z.object({ start: dateField, phase: planPhaseField })).max(60),
});
export type PlanOutline = z.infer<typeof planOutlineSchema>;

export const chatMessageSchema = z.object({
  id: idField,
  userId: idField,
  role: z.enum(['user', 'assistant']),
  content: textField(50_000),
  cards: z.array(chatCardSchema).max(400),
  createdAt: instantField,
  /** The user's message that this answers. */
  replyTo: idField.optional(),
  writtenBy: z.enum(['rules', 'model']).optional(),
  /** Present when the cards make a week or a plan. */
  plan: planOutlineSchema.optional(),
  /** Messages that the user might send next. */
  choices: z.array(textField(200)).max(8).optional(),
  /** The request as it was understood, for a follow-up to change. The planner checks it on reading. */
  brief: z.record(z.string(), z.unknown()).optional(),
  /** Stopped or broken off before its end. */
  isPartial: z.boolean().optional(),
  /** A coach's request about one of their athletes. */
  athleteId: idField.optional(),
  /** What it takes to show that athlete's targets. */
  athlete: thresholdsSchema
    .extend(userSchema.pick({ displayName: true, experience: true, division: true }).shape)
    .optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatRequestSchema = z.object({
  id: idField,
  content: textField(CHAT_MESSAGE_CHARS).refine((text) => text.trim() !== '', 'Write a message first.'),
  /** Answer by the built-in coach, even where a language model is allowed. */
  builtIn: z.boolean().optional(),
  athleteId: idField.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const assistantStatusSchema = z.object({
  /** Null without a cap. */
  messagesLeft: z.number().nullable(),
  resetsAt: instantField,
  /** The language model that the operator has set up. */
  model: z.object({ name: z.string(), host: z.string() }).optional(),
});
export type AssistantStatus = z.infer<typeof assistantStatusSchema>;
