import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { connectionsText as t } from '@/i18n/en/connections';
import { sourceName } from '@/i18n/sources';

export function ReconnectBanner({ provider }: { provider: string }): ReactNode {
  const action = { label: t('reconnect'), onPress: () => router.push(`/connections?connect=${provider}`) };
  return (
    <Notice
      tone="caution"
      icon="sync-alert"
      text={t('expiredBanner', { source: sourceName(provider) })}
      action={action}
    />
  );
}
