export type IdentityProvider = 'apple' | 'google';

/** Asks the person, and gives an ID token that carries the nonce, or nothing if they cancel. */
export type IdTokenSource = (nonce: string) => Promise<string | undefined>;

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
export const APPLE_ENDPOINTS = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
