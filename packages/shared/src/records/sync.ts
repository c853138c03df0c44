import { z } from 'zod';
import { idField, textField } from './fields';
import { LIMITS } from './limits';

export const changeSchema = z.object({
  /** A string, since a device keeps collections that only a newer app knows. */
  collection: textField(60),
  id: idField,
  /** Epoch milliseconds. */
  updatedAt: z.number().int().min(0),
  deleted: z.boolean().optional(),
  /** Absent on a tombstone. */
  data: z.record(z.string(), z.unknown()).optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({
  deviceId: textField(100).min(1),
  /** Checked one by one, so that a bad record is refused alone. */
  changes: z
    .array(z.unknown())
    .max(LIMITS.pushChanges, `A push holds at most ${LIMITS.pushChanges} changes.`),
});

const refusalSchema = z.object({
  id: z.string(),
  /** `stale` and `forbidden` carry `current` where the server holds the record. */
  code: z.enum(['invalid', 'stale', 'forbidden']),
  message: z.string(),
  current: changeSchema.optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const pushReplySchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(refusalSchema),
  /** Where a pull would have ended before this push. A device that is past it has outlived a restore. */
  cursorBefore: z.number().optional(),
  /** Epoch milliseconds. */
  serverTime: z.number(),
  epoch: z.string(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
  /** Epoch milliseconds. */
  serverTime: z.number(),
  epoch: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
