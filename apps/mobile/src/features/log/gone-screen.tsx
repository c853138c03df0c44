import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';

export function GoneScreen({ message }: { message: string }): ReactNode {
  return (
    <Screen title={t('session')}>
      <EmptyState icon="history" title={message}>
        <Button label={t('openHistory')} onPress={() => router.replace('/history')} />
      </EmptyState>
    </Screen>
  );
}
