import { providerField, PROVIDERS, type Provider, type Source } from '@multisport/shared/connections';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Card, Item, Notice, Screen } from '@/components/ui';
import { openPaywall, useAllows } from '@/features/billing';
import { connectionsText as t } from '@/i18n/en/connections';
import { useCall, useRecords } from '@/store';
import { finishSignIn } from './actions';
import { ConnectSheet } from './connect-sheet';
import { DisconnectSheet } from './disconnect-sheet';
import { SourceCard } from './source-card';
import { useServerValue } from './use-server-value';

/** Android delivers an answer twice, as a link and as the browser's result, and it can be used only once. */
const answeredStates = new Set<string>();

/** Finishes the sign-in whose answer is in the route's parameters. */
function SignInResult(): ReactNode {
  const { state, code } = useLocalSearchParams<{ state?: string; code?: string }>();
  const { run, isBusy, failure } = useCall();
  useEffect(() => {
    if (!state || !code || answeredStates.has(state)) return;
    answeredStates.add(state);
    void run(() => finishSignIn(state, code)).then(() =>
      router.setParams({ state: undefined, code: undefined }),
    );
  }, [state, code, run]);

  if (isBusy) return <Notice icon="sync" text={t('finishing')} />;
  const text = failure ?? (state && !code && t('signInRefused'));
  return text ? <Notice tone="bad" text={text} /> : null;
}

export function ConnectionsScreen(): ReactNode {
  const isPro = useAllows('deviceSync');
  const records = useRecords('deviceConnection');
  const listed = useServerValue<Source[]>(isPro ? '/connections' : '/connections/offered', records);
  const wanted = providerField.safeParse(useLocalSearchParams().connect).data;
  const [connecting, setConnecting] = useState(isPro ? wanted : undefined);
  const [leaving, setLeaving] = useState<Provider>();
  const sources = PROVIDERS.map((provider): Source => {
    const { isSetUp = true, problem } = listed?.find((row) => row.provider === provider) ?? {};
    return { ...records.find((record) => record.provider === provider), provider, isSetUp, problem };
  });
  const seePro = (): void => openPaywall('deviceSync');

  return (
    <Screen width="form" title={t('title')}>
      {!isPro && (
        <Notice
          icon="star-outline"
          text={t(records.length > 0 ? 'pausedNotice' : 'proOnly')}
          action={{ label: t('seePro'), onPress: seePro }}
        />
      )}
      <SignInResult />
      {sources.map((source) => (
        <SourceCard
          key={source.provider}
          source={source}
          onConnect={isPro ? () => setConnecting(source.provider) : seePro}
          onDisconnect={() => setLeaving(source.provider)}
        />
      ))}
      <Card flush>
        <Item
          icon="file-import-outline"
          title={t('importFiles')}
          detail={t('importDetail')}
          onPress={() => router.push('/import')}
        />
      </Card>
      {connecting && <ConnectSheet provider={connecting} onClose={() => setConnecting(undefined)} />}
      {leaving && <DisconnectSheet provider={leaving} onClose={() => setLeaving(undefined)} />}
    </Screen>
  );
}
