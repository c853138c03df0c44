import { z } from 'zod';
import { idField, instantField, textField } from './fields';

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
