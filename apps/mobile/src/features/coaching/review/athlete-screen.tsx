import { SPORTS } from '@multisport/shared/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotFound, Screen } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { useRoster } from '../data/queries';
import { FetchState } from '../fetch-state';
import { useWeekOffset } from '../week-offset';
import { AthletePane } from './athlete-pane';

const styles = StyleSheet.create({ frame: { flex: 1 } });

export function AthleteScreen(): ReactNode {
  const { id, sport } = useLocalSearchParams<{ id: string; sport?: string }>();
  const roster = useRoster(useWeekOffset());
  const frame = useRef<View>(null);
  const rows = roster.data ?? [];
  const row = rows.find(({ athleteId }) => athleteId === id);
  if (row)
    return (
      <View ref={frame} style={styles.frame}>
        <AthletePane
          key={id}
          place="pushed"
          row={row}
          rows={rows}
          sport={SPORTS.find((one) => one === sport)}
          frame={frame}
          onOpen={(next) => router.setParams({ id: next })}
        />
      </View>
    );
  if (roster.isRefused || (roster.data && !roster.failure)) return <NotFound text={t('gone')} />;
  return (
    <Screen title={t('athlete')}>
      <FetchState of={roster} />
    </Screen>
  );
}
