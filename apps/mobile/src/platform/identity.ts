import type { SignInOptions } from '@multisport/shared/records';
import { isAvailableAsync, signInAsync, AppleAuthenticationScope } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GOOGLE_ENDPOINTS, type IdentityProvider, type IdTokenSource } from './identity-providers';

const askApple: IdTokenSource = async (nonce) => {
  try {
    return (
      (await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] })).identityToken ??
      undefined
    );
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
};

/** Google gives an installed app a code, which it trades for the token with PKCE and no secret. */
function askGoogle(clientId: string): IdTokenSource {
  return async (nonce) => {
    const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      extraParams: { nonce },
    });
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success') return undefined;
    const exchange = {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    };
    return (await exchangeCodeAsync(exchange, GOOGLE_ENDPOINTS)).idToken;
  };
}

/** The platform accounts that both the server and this device can sign in with. */
export async function idTokenSources({
  apple,
  google,
}: SignInOptions): Promise<Partial<Record<IdentityProvider, IdTokenSource>>> {
  const googleId = Platform.OS === 'ios' ? google?.iosClientId : google?.androidClientId;
  return {
    ...(apple && (await isAvailableAsync()) && { apple: askApple }),
    ...(googleId && { google: askGoogle(googleId) }),
  };
}
