import { readingsOf } from '@multisport/shared/recovery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Figure, Icon, Item, Row, Tappable, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { recoveryText as t } from '@/i18n/en/recovery';
import { sourceName } from '@/i18n/sources';
import { useRecords, useToday } from '@/store';
import { space } from '@/theme';
import { ScoreLine } from './score-line';
import { quantityOf, SIGNALS } from './wording';

const styles = StyleSheet.create({ summary: { gap: space.md } });
const openHub = (): void => router.push('/recovery');

/** Shows the score that the server stored, so that Today need not read a month of Sessions. */
export function TodayCard(): ReactNode {
  const today = useToday();
  const metrics = useRecords('dailyMetric');
  if (metrics.length === 0) {
    return (
      <Card flush>
        <Item icon="heart-pulse" title={t('title')} detail={t('connect')} onPress={openHub} />
      </Card>
    );
  }
  const score =
    metrics.find(({ date, readiness }) => date === today && readiness !== undefined)?.readiness ?? null;
  const readings = SIGNALS.map((signal) => ({ signal, reading: readingsOf(metrics, signal, today, 1)[0] }));
  const sources = new Set(
    readings.flatMap(({ reading }) => (reading ? sourceName(reading.source, reading.deviceName) : [])),
  );
  return (
    <Card role="group" aria-label={t('title')}>
      <Tappable style={styles.summary} onPress={openHub}>
        <Row>
          <Icon name="heart-pulse" tone="softInk" />
          <Text kind="label" grow>
            {t('readiness')}
          </Text>
          <Icon name="chevron-right" tone="faintInk" />
        </Row>
        <ScoreLine score={score} />
        {sources.size > 0 && (
          <Column gap="xs">
            <Row top spread wrap>
              {readings.map(({ signal, reading }) => (
                <Figure key={signal} label={t(signal)} {...quantityOf(signal, reading?.value)} />
              ))}
            </Row>
            <Text kind="caption">{joinParts(...sources)}</Text>
          </Column>
        )}
      </Tappable>
    </Card>
  );
}
