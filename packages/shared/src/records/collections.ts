import type { z } from 'zod';
import { goalSchema, measurementSchema } from './body';
import { chatMessageSchema } from './chat';
import { coachLinkSchema, planUpdateSchema } from './coaching';
import { exerciseSchema } from './exercise';
import { commentSchema, plannedWorkoutSchema, programSchema } from './plan';
import { dailyMetricSchema, deviceConnectionSchema } from './recovery';
import { sessionSchema } from './session';
import { subscriptionSchema } from './subscription';
import { userSchema } from './user';
import { workoutTemplateSchema } from './workout';
import { type Collection } from './vocabulary';

/**
 * Every synced collection. `ownerField` is stamped by the server; a collection without one is written by the
 * server alone. Schemas check and never transform: the record is stored as it came, so a newer app's fields
 * survive an older one.
 */
export const COLLECTIONS = {
  user: { schema: userSchema, ownerField: 'id' },
  exercise: { schema: exerciseSchema, ownerField: 'ownerId' },
  workoutTemplate: { schema: workoutTemplateSchema, ownerField: 'ownerId' },
  program: { schema: programSchema, ownerField: 'ownerId' },
  plannedWorkout: { schema: plannedWorkoutSchema, ownerField: 'athleteId' },
  session: { schema: sessionSchema, ownerField: 'athleteId' },
  comment: { schema: commentSchema, ownerField: 'athleteId' },
  goal: { schema: goalSchema, ownerField: 'userId' },
  measurement: { schema: measurementSchema, ownerField: 'userId' },
  dailyMetric: { schema: dailyMetricSchema, ownerField: 'userId' },
  chatMessage: { schema: chatMessageSchema, ownerField: 'userId' },
  coachLink: { schema: coachLinkSchema, ownerField: undefined },
  planUpdate: { schema: planUpdateSchema, ownerField: undefined },
  deviceConnection: { schema: deviceConnectionSchema, ownerField: undefined },
  subscription: { schema: subscriptionSchema, ownerField: undefined },
} as const satisfies Record<Collection, unknown>;

export type RecordOf<C extends Collection> = z.infer<(typeof COLLECTIONS)[C]['schema']>;

/** The first fault as "field: message", or nothing when the value is sound. */
export function describeFault(schema: z.ZodType, value: unknown): string | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  if (!issue) return undefined;
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}
