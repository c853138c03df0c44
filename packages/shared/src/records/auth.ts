import { z } from 'zod';
import { userSchema } from './user';

export const emailField = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as name@example.com.').max(254));

/** Codes are often pasted with spaces. */
export const signInCodeField = z
  .string('Enter the six digits from the mail.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the mail.');

export const signInReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  /** Those of the request's `heldAccountIds` that were deleted, as against lost in a restore. */
  deletedAccountIds: z.array(z.string()).optional(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** `GET /auth/options`: how this server lets people sign in. */
export const signInOptionsSchema = z.object({
  /** `console` when the server has no SMTP and prints each mail instead. */
  mail: z.enum(['smtp', 'console']),
  /** `webClientId` is Apple's Services ID, without which only iPhones can use it. */
  apple: z.object({ webClientId: z.string().optional() }).optional(),
  google: z
    .object({
      webClientId: z.string().optional(),
      iosClientId: z.string().optional(),
      androidClientId: z.string().optional(),
    })
    .optional(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** The code of the 401 that a deleted account's tokens get. */
export const ACCOUNT_DELETED = 'account_deleted';
