import { z } from 'zod';
import type { Grant } from '../connector';
import type { ProviderFailure, ProviderHttp } from '../provider-http';

/** Almost any field of a provider's can be null, missing or of another type. All of those are absent. */
export const maybe = <T>(schema: z.ZodType<T>): z.ZodType<T | undefined, unknown> =>
  schema.optional().catch(undefined);
export const amount = maybe(z.number());
export const words = maybe(z.string());
export const id = z.union([z.string().min(1), z.number()]).transform(String);
export const instantMs = z.string().transform(Date.parse).pipe(z.number());

/** A record that cannot be read is left out, and the rest are kept. */
export const listOf = <T>(item: z.ZodType<T>): z.ZodType<T[], unknown> =>
  z.array(z.unknown()).transform((items) => items.flatMap((each) => item.safeParse(each).data ?? []));

export function readReply<T>(http: ProviderHttp, schema: z.ZodType<T>, reply: unknown): T {
  const result = schema.safeParse(reply);
  if (!result.success) throw http.unreadable();
  return result.data;
}

/** One activity's details may be withheld for good, which must not stop the activities after it. */
export function withoutDetails(failure: ProviderFailure): undefined {
  if (![403, 410, 422].includes(failure.status ?? 0)) throw failure;
}

const tokenSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: words,
  expires_in: amount,
  x_user_id: maybe(id),
});

export function grantOf(http: ProviderHttp, reply: unknown, nowMs: number): Grant {
  const token = readReply(http, tokenSchema, reply);
  return {
    accessToken: token.access_token,
    refreshToken: token.refresh_token,
    expiresMs: token.expires_in && nowMs + token.expires_in * 1000,
    providerUserId: token.x_user_id,
  };
}

export const sumOfKnown = (...values: (number | undefined)[]): number =>
  values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
