import { z } from 'zod';
import { idField, instantField, textField } from './fields';
import { workoutSchema } from './workout';

export const chatMessageSchema = z.object({
  id: idField,
  userId: idField,
  role: z.enum(['user', 'assistant']),
  content: textField(50_000),
  cards: z.array(workoutSchema).max(400),
  createdAt: instantField,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
