import type { SignInOptions } from '@multisport/shared/records';
import { AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import {
  APPLE_ENDPOINTS,
  GOOGLE_ENDPOINTS,
  type IdentityProvider,
  type IdTokenSource,
} from './identity-providers';

function askInPopup(
  endpoints: { authorizationEndpoint: string },
  config: Omit<AuthRequestConfig, 'redirectUri'>,
): IdTokenSource {
  return async (nonce) => {
    const request = new AuthRequest({
      ...config,
      redirectUri: `${location.origin}/`,
      usePKCE: false,
      extraParams: { ...config.extraParams, nonce },
    });
    const result = await request.promptAsync(endpoints);
    if (result.type === 'error') throw result.error;
    return result.type === 'success' ? result.params.id_token : undefined;
  };
}

export async function idTokenSources({
  apple,
  google,
}: SignInOptions): Promise<Partial<Record<IdentityProvider, IdTokenSource>>> {
  return {
    // Apple returns to a page's fragment only when no scope is asked for.
    ...(apple?.webClientId && {
      apple: askInPopup(APPLE_ENDPOINTS, {
        clientId: apple.webClientId,
        responseType: 'code id_token',
        extraParams: { response_mode: 'fragment' },
      }),
    }),
    ...(google?.webClientId && {
      google: askInPopup(GOOGLE_ENDPOINTS, {
        clientId: google.webClientId,
        responseType: 'id_token',
        scopes: ['openid', 'email'],
      }),
    }),
  };
}
