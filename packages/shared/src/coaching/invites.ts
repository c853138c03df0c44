import { z } from 'zod';
import { emailField, LIMITS, type CoachLink } from '../records';

export const INVITE_CODE_LENGTH = 8;
/** Without 0, O, 1, I and L, which are mistaken for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const WRONG_SHAPE = 'Enter the 8 letters and digits of the invite code.';

/** Takes a code in any letter case, with spaces or dashes, or the whole invite link. */
export const inviteCodeField = z
  .string(WRONG_SHAPE)
  .max(500, WRONG_SHAPE)
  .overwrite((text) => (/[?&]code=([^&#]*)/.exec(text)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{8}$/, WRONG_SHAPE);

export const inviteRequestSchema = z.object({ email: emailField.nullish() });

export const redeemRequestSchema = z.object({
  inviteCode: inviteCodeField,
  /** Ends the link with the present coach. Without it, an athlete who has one is refused as `has_coach`. */
  replacesCoach: z.boolean().optional(),
});

export const inviteLinkOf = (serverUrl: string, inviteCode: string): string =>
  `${serverUrl.replace(/\/$/, '')}/join?code=${inviteCode}`;

export const inviteExpiryMs = ({ createdAt }: Pick<CoachLink, 'createdAt'>): number =>
  Date.parse(createdAt) + LIMITS.inviteDays * 86_400_000;
