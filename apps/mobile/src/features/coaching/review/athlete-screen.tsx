import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { useRoster } from '../data/queries';
import { FetchState } from '../fetch-state';
import { AthletePane } from './athlete-pane';

export function AthleteScreen(): ReactNode {
  const { id, week } = useLocalSearchParams<{ id: string; week?: string }>();
  const roster = useRoster(Number(week) || 0);
  const rows = roster.data ?? [];
  const row = rows.find(({ athleteId }) => athleteId === id);
  if (row)
    return (
      <AthletePane
        key={id}
        place="pushed"
        row={row}
        rows={rows}
        onOpen={(next) => router.setParams({ id: next })}
      />
    );
  return (
    <Screen title={t('athlete')}>
      <FetchState of={roster} />
      {roster.data && <EmptyState icon="account-off-outline" title={t('gone')} />}
    </Screen>
  );
}
