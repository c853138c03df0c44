import {
  insightsOf,
  LOG_DAYS,
  MONTH_DAYS,
  readinessOf,
  WEEK_DAYS,
  type RecoveryLog,
} from '@multisport/shared/recovery';
import { shiftDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, EmptyState, IconButton, Screen, Segments, SwitchRow, Text } from '@/components/ui';
import { openPaywall, useAllows } from '@/features/billing';
import { ReconnectBanners } from '@/features/connections';
import { dateText } from '@/i18n';
import { recoveryText as t } from '@/i18n/en/recovery';
import { updateUser, useRecords, useSessionsBetween, useToday, useUser } from '@/store';
import { InsightList } from './insight-list';
import { ReadinessCard } from './readiness-card';
import { LoadCard, SignalCard } from './trend-cards';
import { SIGNALS } from './wording';

const openConnections = (): void => router.push('/connections');

function Hub({ log }: { log: RecoveryLog }): ReactNode {
  const [days, setDays] = useState<number>(WEEK_DAYS);
  const periods = [WEEK_DAYS, MONTH_DAYS].map((count) => ({ value: count, label: t('days', { count }) }));
  return (
    <>
      <ReadinessCard readiness={readinessOf(log)} />
      <InsightList insights={insightsOf(log)} />
      <Segments label={t('period')} options={periods} value={days} onChange={setDays} />
      {SIGNALS.map((signal) => (
        <SignalCard key={signal} log={log} days={days} signal={signal} />
      ))}
      <LoadCard log={log} days={days} />
      <Card>
        <SwitchRow
          label={t('askFirst')}
          hint={t('askFirstHint')}
          value={log.athlete.asksBeforeAdapting ?? false}
          onChange={(asksBeforeAdapting) => updateUser({ asksBeforeAdapting })}
        />
      </Card>
      <Text kind="caption" centred>
        {t('disclaimer')}
      </Text>
    </>
  );
}

function HubOrEmpty(): ReactNode {
  const athlete = useUser();
  const today = useToday();
  const metrics = useRecords('dailyMetric');
  const sessions = useSessionsBetween(shiftDate(today, -LOG_DAYS), today);
  if (metrics.length > 0) return sessions && <Hub log={{ athlete, today, metrics, sessions }} />;
  return (
    <EmptyState icon="watch" title={t('connect')} detail={t('connectDetail')}>
      <Button kind="main" label={t('chooseSource')} onPress={openConnections} />
    </EmptyState>
  );
}

export function RecoveryScreen(): ReactNode {
  return (
    <Screen
      title={t('title')}
      subtitle={dateText(useToday(), 'EEEE d MMMM')}
      actions={<IconButton icon="watch" label={t('connections')} onPress={openConnections} />}
    >
      <ReconnectBanners />
      {useAllows('recovery') ? (
        <HubOrEmpty />
      ) : (
        <EmptyState icon="heart-pulse" title={t('proOnly')} detail={t('connectDetail')}>
          <Button kind="main" label={t('seePro')} onPress={() => openPaywall('recovery')} />
        </EmptyState>
      )}
    </Screen>
  );
}
