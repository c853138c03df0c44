import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, IconButton, Row, Screen } from '@/components/ui';
import { dateText } from '@/i18n';
import { todayText as t } from '@/i18n/en/today';
import { useToday } from '@/store';

export function TodayScreen(): ReactNode {
  const today = useToday();
  const settings = (
    <IconButton
      icon="account-circle"
      size={32}
      tone="softInk"
      label={t('settings')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen place="tab" title={t('title')} subtitle={dateText(today, 'EEEE d MMMM')} actions={settings}>
      <EmptyState icon="calendar-blank-outline" title={t('empty')}>
        <Button kind="main" icon="plus" label={t('build')} onPress={() => router.push('/builder')} />
      </EmptyState>
      <Row>
        <Button grow icon="pencil-outline" label={t('log')} onPress={() => router.push('/log')} />
        <Button grow icon="history" label={t('history')} onPress={() => router.push('/history')} />
      </Row>
    </Screen>
  );
}
