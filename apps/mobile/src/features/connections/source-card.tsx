import { SIGN_IN_KINDS, type Provider, type Source } from '@multisport/shared/connections';
import { wallClockAt } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Button, Card, Icon, Notice, Row, Tag, Text, type IconName } from '@/components/ui';
import { useAllows } from '@/features/billing';
import { dateText, translateMessage } from '@/i18n';
import { connectionsText as t } from '@/i18n/en/connections';
import { healthStore } from '@/platform/health';
import { useCall, useDeviceValue, useUser } from '@/store';
import type { Tone } from '@/theme';
import { syncSource } from './actions';
import { READS_HEALTH } from './device-keys';

const ICONS: Record<Provider, IconName> = {
  intervals: 'chart-timeline-variant',
  polar: 'watch',
  whoop: 'watch-variant',
  'apple-health': 'heart-outline',
  'health-connect': 'heart-pulse',
};
const MARKS = {
  connected: { icon: 'check', tone: 'good' },
  expired: { icon: 'sync-alert', tone: 'bad' },
  error: { icon: 'clock-outline', tone: 'caution' },
  paused: { icon: 'pause', tone: 'softInk' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function lastSyncText({ lastSyncAt }: Source, timeZone: string | undefined): string {
  if (!lastSyncAt) return t('firstSync');
  const [date = '', time = ''] = wallClockAt(Date.parse(lastSyncAt), timeZone).split('T');
  return t('lastSync', { date: dateText(date), time: time.slice(0, 5) });
}

/** Why it cannot be connected from here. */
function obstacleOf({ provider, isSetUp }: Source): string | undefined {
  if (!isSetUp) return t('notSetUp', { source: t(provider) });
  const isPhones = provider === 'apple-health' || provider === 'health-connect';
  return isPhones && provider !== healthStore?.provider ? t(`${provider}_elsewhere`) : undefined;
}

export function SourceCard({
  source,
  onConnect,
  onDisconnect,
}: {
  source: Source;
  onConnect: () => void;
  onDisconnect: () => void;
}): ReactNode {
  const { provider, status, problem } = source;
  const { timeZone } = useUser();
  const isPro = useAllows('deviceSync');
  const readsHealth = useDeviceValue<boolean>(READS_HEALTH);
  const call = useCall();
  const name = t(provider);
  const obstacle = obstacleOf(source);
  const shown = status && (isPro ? status : 'paused');
  const isLive =
    status !== undefined &&
    status !== 'expired' &&
    (SIGN_IN_KINDS[provider] !== 'phone' || readsHealth === true);
  const labelled = (key: 'connect' | 'reconnect' | 'disconnect' | 'syncNow') => ({
    label: t(key),
    'aria-label': t('onSource', { action: t(key), source: name }),
  });

  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Icon name={ICONS[provider]} size={24} tone={status ? 'accent' : 'softInk'} />
        <Text kind="lead" grow>
          {name}
        </Text>
        {shown && <Tag label={t(shown)} {...MARKS[shown]} />}
      </Row>
      <Text tone="softInk">{status ? lastSyncText(source, timeZone) : t(`${provider}_about`)}</Text>
      {status && problem ? (
        <Text kind="caption" tone="caution">
          {translateMessage(problem)}
        </Text>
      ) : null}
      {obstacle && !(status && source.isSetUp) ? <Text kind="caption">{obstacle}</Text> : null}
      {call.failure ? <Notice tone="bad" text={call.failure} /> : null}
      {(status || !obstacle) && (
        <Row>
          {!obstacle && !isLive && (
            <Button
              grow
              kind={status ? 'main' : 'plain'}
              {...labelled(status ? 'reconnect' : 'connect')}
              onPress={onConnect}
            />
          )}
          {!obstacle && isLive && isPro && (
            <Button
              grow
              icon="sync"
              {...labelled('syncNow')}
              busy={call.isBusy}
              onPress={() => call.run(() => syncSource(source))}
            />
          )}
          {status && (
            <Button
              grow
              tall={!obstacle && !isLive}
              kind="danger"
              {...labelled('disconnect')}
              onPress={onDisconnect}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
