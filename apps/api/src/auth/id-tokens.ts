import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';
import type { Settings } from '../core/settings';
import { ApiError } from '../http/api-error';

export const ID_PROVIDERS = ['apple', 'google'] as const;
export type IdProvider = (typeof ID_PROVIDERS)[number];

/** Gives the claims of a sound token, and refuses any other. */
export type IdTokenVerifier = (idToken: string, nonce: string) => Promise<JWTPayload>;

export const badIdToken = (reason: string): ApiError =>
  new ApiError(401, 'invalid_id_token', `That sign-in was not accepted: ${reason}.`);

function createVerifier(
  keysUrl: string,
  issuer: string[],
  clientIds: (string | undefined)[],
): IdTokenVerifier | undefined {
  const audience = clientIds.filter((id) => id !== undefined);
  if (audience.length === 0) return undefined;
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const expected = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };

  return async (idToken, nonce) => {
    const { payload } = await jwtVerify(idToken, keys, {
      ...expected,
      maxTokenAge: '1h',
      clockTolerance: 30,
    }).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JOSEError && !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT'].includes(error.code);
      if (isTokenAtFault) throw badIdToken(error.message);
      throw new ApiError(502, 'provider_unreachable', 'The sign-in provider cannot be reached. Try again.');
    });
    // Apple's flow hands the provider the nonce's hash.
    if (payload.nonce !== nonce && payload.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw badIdToken('the nonce does not match');
    }
    return payload;
  };
}

/** A provider that the operator has not set up has no verifier. */
export const createVerifiers = (settings: Settings): Record<IdProvider, IdTokenVerifier | undefined> => ({
  apple: createVerifier(
    settings.APPLE_KEYS_URL,
    ['https://appleid.apple.com'],
    [settings.APPLE_BUNDLE_ID, settings.APPLE_WEB_CLIENT_ID],
  ),
  google: createVerifier(
    settings.GOOGLE_KEYS_URL,
    ['https://accounts.google.com', 'accounts.google.com'],
    [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID, settings.GOOGLE_ANDROID_CLIENT_ID],
  ),
});
