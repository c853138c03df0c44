import { shiftDate, weekStartOf, type LocalDate } from '@multisport/shared/units';
import {
  indexTraining,
  RANGES,
  sportsInOrder,
  type Range,
  type TrainingRecords,
  type View,
} from '@multisport/shared/weeks';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Pager, Row, Segments } from '@/components/ui';
import { DateSheet, SportChips } from '@/features/workout-view';
import { dateRangeText } from '@/i18n';
import { progressText as t } from '@/i18n/en/progress';
import { useSurroundings } from '@/theme';
import { TrendsView } from './trends-view';
import { ViewerContext, type Viewer } from './viewer';
import { WeekView } from './week-view';

const styles = StyleSheet.create({
  picker: { marginRight: -10 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});

function WeekPager({
  weekStart,
  today,
  onPick,
}: {
  weekStart: LocalDate;
  today: LocalDate;
  onPick: (date: LocalDate) => void;
}): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const weekEnd = shiftDate(weekStart, 6);
  const year =
    weekEnd.slice(0, 4) === today.slice(0, 4) || (weekStart <= today && today <= weekEnd)
      ? ''
      : ` ${weekEnd.slice(0, 4)}`;
  return (
    <Row gap="none">
      <Column grow>
        <Pager
          title={dateRangeText(weekStart, weekEnd) + year}
          previousLabel={t('previousWeek')}
          nextLabel={t('nextWeek')}
          onStep={(direction) => onPick(shiftDate(weekStart, 7 * direction))}
        />
      </Column>
      <IconButton
        icon="calendar-search"
        size={22}
        tone="softInk"
        label={t('chooseWeek')}
        onPress={() => setPicking(true)}
        style={styles.picker}
      />
      {isPicking && (
        <DateSheet
          title={t('chooseWeek')}
          confirmLabel={t('showWeek')}
          initial={weekStart}
          days={[today]}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export interface AthleteProgressProps extends Omit<Viewer, 'log' | 'isOwn'> {
  /** Keep each list the same array while it is unchanged. The plans of the week shown are enough. */
  records: TrainingRecords;
  /** Any date in the week shown. */
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
  isOwn?: boolean;
}

/** One athlete's weeks, trends and records, for the athlete and for their coach. It does not scroll itself. */
export function AthleteProgress({
  records,
  date,
  onDateChange,
  today,
  isOwn = false,
  onOpenSession,
  onOpenPlan,
}: AthleteProgressProps): ReactNode {
  const { isWide } = useSurroundings();
  const [view, setView] = useState<View>('all');
  const [period, setPeriod] = useState<'week' | 'trends'>('week');
  const [range, setRange] = useState<Range>('twelveWeeks');
  const { athlete, sessions, measurements } = records;
  // Without the plans, so that stepping to another week leaves the chips alone.
  const sports = useMemo(
    () => sportsInOrder(indexTraining({ athlete, sessions, measurements }), today),
    [athlete, sessions, measurements, today],
  );
  const log = indexTraining(records);
  const weekStart = weekStartOf(date, log.athlete.weekStartsOn);

  return (
    <ViewerContext value={{ log, today, isOwn, onOpenSession, onOpenPlan }}>
      <Column gap="lg">
        <Column gap="sm">
          <SportChips
            sports={sports}
            value={view === 'all' ? undefined : view}
            onChange={setView}
            onAll={() => setView('all')}
          />
          <Column gap={isWide ? 'lg' : 'sm'} style={isWide && styles.sideBySide}>
            <Column grow={isWide}>
              <Segments
                label={t('period')}
                value={period}
                onChange={setPeriod}
                options={(['week', 'trends'] as const).map((value) => ({ value, label: t(value) }))}
              />
            </Column>
            <Column grow={isWide}>
              {period === 'week' ? (
                <WeekPager weekStart={weekStart} today={today} onPick={onDateChange} />
              ) : (
                <Segments
                  label={t('range')}
                  value={range}
                  onChange={setRange}
                  options={RANGES.map((value) => ({ value, label: t(value) }))}
                />
              )}
            </Column>
          </Column>
        </Column>
        {period === 'week' ? (
          <WeekView view={view} weekStart={weekStart} />
        ) : (
          <TrendsView view={view} range={range} />
        )}
      </Column>
    </ViewerContext>
  );
}
