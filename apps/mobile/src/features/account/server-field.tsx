import { useEffect, useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui';
import { accountText as t } from '@/i18n/en/account';
import { createPreferences } from '@/platform/preferences';
import { useConnection } from '@/store';

const useChosenServer = createPreferences<{ serverUrl?: string }>('server', {});

/** HTTPS unless the address says otherwise, and no trailing slash. */
function readAddress(text: string): string | undefined {
  const [, scheme = 'https://', rest] =
    /^(https?:\/\/)?([^\s/?#@]+(?:\/[^\s?#]*?)?)\/*$/i.exec(text.trim()) ?? [];
  return rest && scheme.toLowerCase() + rest;
}

/** Points a phone at a server. The choice outlasts signing out. */
export function ServerField(): ReactNode {
  const serverUrl = useConnection((connection) => connection.serverUrl);
  const chosenUrl = useChosenServer((chosen) => chosen.serverUrl);
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();

  useEffect(() => {
    if (chosenUrl) useConnection.setState({ serverUrl: chosenUrl });
  }, [chosenUrl]);

  const choose = (): void => {
    const address = readAddress(typed ?? serverUrl);
    setError(address ? undefined : t('badServer'));
    if (address) useChosenServer.setState({ serverUrl: address });
  };
  return (
    <TextField
      label={t('server')}
      hint={t('serverHint')}
      error={error}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={typed ?? serverUrl}
      onChange={setTyped}
      onBlur={choose}
    />
  );
}
