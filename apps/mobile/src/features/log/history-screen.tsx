import {
  historyItems,
  historyRows,
  historySearch,
  type HistoryRow,
  type HistoryWeek,
  type ListedSession,
} from '@multisport/shared/logbook';
import { mergeQuestions } from '@multisport/shared/merging';
import type { Sport } from '@multisport/shared/records';
import {
  daysBetween,
  durationQuantity,
  formatDecimal,
  formatDistance,
  quantityText,
  shiftDate,
} from '@multisport/shared/units';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Box, Button, EmptyState, IconButton, Row, Screen, SearchField, Text } from '@/components/ui';
import { joinParts, SportChips, sportName } from '@/features/workout-view';
import { dateRangeText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import {
  readWholeHistory,
  useHasCaughtUp,
  useIsOffline,
  useRecords,
  useSessionSummaries,
  useToday,
  useUser,
} from '@/store';
import { radii, space, themedStyles } from '@/theme';
import { MergeCard } from './merge-card';
import { SessionRow } from './session-row';
import { sessionTitle } from './wording';

const useStyles = themedStyles((palette) => ({
  week: { paddingTop: space.lg, paddingBottom: space.sm, rowGap: 0 },
  // Rows overlap by a pixel, since the list places them on fractions of one.
  row: { backgroundColor: palette.card, paddingTop: 2, paddingBottom: 3, marginBottom: -1 },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md, paddingTop: 6 },
  last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md, paddingBottom: 6 },
  content: { paddingBottom: space.xl },
}));

const NEAR_WEEKS = ['thisWeek', 'lastWeek'] as const;
const SESSIONS_AT_ONCE = 100;
const DRAWN_AHEAD_PX = 200;
const NOT_ANCHORED = { disabled: true };

function WeekHeading({ week, sport }: { week: HistoryWeek; sport: Sport | undefined }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { units } = useUser();
  const near = NEAR_WEEKS[Math.floor(daysBetween(week.start, today) / 7)];
  const end = shiftDate(week.start, 6);
  const year = end.slice(0, 4) === today.slice(0, 4) ? '' : ` ${end.slice(0, 4)}`;
  return (
    <Row spread wrap style={styles.week}>
      <Text kind="label" tone="ink" role="heading" aria-level={2}>
        {near ? t(near) : dateRangeText(week.start, end) + year}
      </Text>
      <Text kind="caption">
        {joinParts(
          t('sessions', { count: week.count, total: formatDecimal(week.count) }),
          quantityText(durationQuantity(week.durationSec)),
          // Kilometres of different sports do not add up to anything.
          sport && week.distanceM > 0
            ? formatDistance(week.distanceM, { sport, units })
            : t('weekLoad', { load: formatDecimal(week.load) }),
        )}
      </Text>
    </Row>
  );
}

const labelOf = ({ sport, activityType = '' }: ListedSession): string =>
  `${sportName(sport)} ${sessionTitle({ sport })} ${activityType}`;

export function HistoryScreen(): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const exercises = useRecords('exercise');
  const { sessions: latest, isComplete } = useSessionSummaries();
  // The newest are drawn at once, and a long history is sorted in behind them.
  const sessions = useDeferredValue(latest, latest.slice(0, SESSIONS_AT_ONCE));
  const hasCaughtUp = useHasCaughtUp();
  const isOffline = useIsOffline();
  const [sport, setSport] = useState<Sport>();
  const [query, setQuery] = useState('');
  const list = useRef<FlashListRef<HistoryWeek | HistoryRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sport, query]);
  const isSearching = query.trim() !== '';
  // A summary holds no sets, and a search looks at the exercises too.
  useEffect(() => {
    if (isSearching) void readWholeHistory();
  }, [isSearching]);

  const rows = useMemo(() => historyRows(sessions, user), [sessions, user]);
  const search = useMemo(() => historySearch(labelOf, exercises), [exercises]);
  const questions = useMemo(() => mergeQuestions(sessions), [sessions]);
  const items = historyItems(rows, { sport, matches: isSearching ? search(query) : undefined });
  const log = (): void => router.push({ pathname: '/log', params: sport && { sport } });
  const showEverything = (): void => {
    setSport(undefined);
    setQuery('');
  };
  const actions = (
    <>
      <IconButton icon="tray-arrow-down" label={t('import')} onPress={() => router.push('/import')} />
      <IconButton icon="plus" label={t('log')} onPress={log} />
    </>
  );

  if (latest.length === 0) {
    return (
      <Screen title={t('history')}>
        {isComplete && (hasCaughtUp || isOffline) && (
          <EmptyState icon="history" title={t('noSessions')} detail={t('noSessionsDetail')}>
            <Button kind="main" icon="plus" label={t('log')} onPress={log} />
            <Button kind="link" label={t('import')} onPress={() => router.push('/import')} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('history')} scroll={false} actions={actions}>
      <Box>
        <SearchField label={t('search')} value={query} onChange={setQuery} />
      </Box>
      <SportChips value={sport} onChange={setSport} onAll={() => setSport(undefined)} />
      <FlashList
        ref={list}
        data={items}
        maintainVisibleContentPosition={NOT_ANCHORED}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAWN_AHEAD_PX}
        contentContainerStyle={styles.content}
        keyExtractor={(item) => (item.kind === 'week' ? item.start : item.session.id)}
        getItemType={(item) => item.kind}
        ListHeaderComponent={
          questions[0] && !isSearching ? (
            <MergeCard question={questions[0]} othersCount={questions.length - 1} />
          ) : null
        }
        ListEmptyComponent={
          isComplete && sessions === latest ? (
            <EmptyState icon="magnify" title={t('noMatch')}>
              <Button label={t('showEverything')} onPress={showEverything} />
            </EmptyState>
          ) : null
        }
        renderItem={({ item, index }) =>
          item.kind === 'week' ? (
            <WeekHeading week={item} sport={sport} />
          ) : (
            <Box
              style={[
                styles.row,
                items[index - 1]?.kind === 'week' && styles.first,
                items[index + 1]?.kind !== 'session' && styles.last,
              ]}
            >
              <SessionRow
                session={item.session}
                athlete={user}
                onPress={() => router.push(`/session/${item.session.id}`)}
              />
            </Box>
          )
        }
      />
    </Screen>
  );
}
