import type { SignInOptions } from '@multisport/shared/records';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { accountText as t } from '@/i18n/en/account';
import { idTokenSources } from '@/platform/identity';
import type { IdentityProvider, IdTokenSource } from '@/platform/identity-providers';
import { newId } from '@/platform/ids';

interface PlatformSignInProps {
  options: SignInOptions;
  onToken: (body: { provider: IdentityProvider; idToken: string; nonce: string }) => void;
  onFailure: (message: string) => void;
}

export function PlatformSignIn({ options, onToken, onFailure }: PlatformSignInProps): ReactNode {
  const [sources, setSources] = useState<Partial<Record<IdentityProvider, IdTokenSource>>>({});
  useEffect(() => void idTokenSources(options).then(setSources), [options]);

  const ask = (provider: IdentityProvider): void => {
    const nonce = newId();
    sources[provider]?.(nonce).then(
      (idToken) => idToken && onToken({ provider, idToken, nonce }),
      () => onFailure(t('platformFailed')),
    );
  };
  return (
    <>
      {sources.apple && <Button tall icon="apple" label={t('withApple')} onPress={() => ask('apple')} />}
      {sources.google && <Button tall icon="google" label={t('withGoogle')} onPress={() => ask('google')} />}
    </>
  );
}
