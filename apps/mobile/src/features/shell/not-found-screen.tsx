import type { ReactNode } from 'react';
import { Button, EmptyState, openTab, Screen } from '@/components/ui';
import { shellText as t } from '@/i18n/en/shell';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title={t('notFound')}>
      <EmptyState icon="map-marker-question-outline" title={t('notFoundDetail')}>
        <Button label={t('toToday')} onPress={() => openTab('/')} />
      </EmptyState>
    </Screen>
  );
}
