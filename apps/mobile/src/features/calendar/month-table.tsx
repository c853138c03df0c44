import { agendaTotals, type AgendaDay, type DayEntry } from '@multisport/shared/calendar';
import { SPORTS, type Athlete } from '@multisport/shared/records';
import { durationQuantity, quantityText, type LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useDropZone } from '@/components/drag';
import { Box, Icon, Row, Tappable, Text } from '@/components/ui';
import { joinParts, SPORT_ICONS } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import { radii, space, themedStyles, tint, useSurroundings } from '@/theme';
import { entryTitle } from './entry-card';

const MARKS_SHOWN = 4;

const useStyles = themedStyles((palette) => ({
  // Stretching the cells would lay each out twice.
  week: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  cell: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  wideCell: { minHeight: 88, paddingHorizontal: 2 },
  day: { width: '100%' },
  chosen: { backgroundColor: palette.field },
  mark: {
    boxSizing: 'content-box',
    padding: 2,
    borderRadius: radii.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  titledMark: {
    width: '100%',
    paddingHorizontal: 3,
    borderRadius: radii.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dropped: { opacity: 0.4 },
  struck: { color: palette.faintInk, textDecorationLine: 'line-through' },
  total: { minWidth: 44, alignSelf: 'center', alignItems: 'flex-end', justifyContent: 'center' },
}));

type Mark = Pick<TextStyle, 'backgroundColor' | 'borderColor'>;

const useMarks = themedStyles((palette): Record<string, Mark> =>
  Object.fromEntries(
    SPORTS.flatMap((sport) => [
      [`${sport}Done`, { backgroundColor: tint(palette[sport], 0.28) }],
      [`${sport}Open`, { borderColor: palette[sport] }],
    ]),
  ),
);

interface MonthTableProps {
  days: readonly AgendaDay[];
  /** Its month is the one shown. */
  chosen: LocalDate;
  today: LocalDate;
  athlete: Athlete;
  onChoose: (date: LocalDate) => void;
}

function DayCell({
  day: { date, entries },
  chosen,
  today,
  onChoose,
}: Omit<MonthTableProps, 'days' | 'athlete'> & { day: AgendaDay }): ReactNode {
  const styles = useStyles();
  const marks = useMarks();
  const { ref, style: overStyle } = useDropZone(date);
  const { isWide } = useSurroundings();
  const shown = entries.length > MARKS_SHOWN ? entries.slice(0, MARKS_SHOWN - 1) : entries;
  const tone = date === today ? 'accent' : date.slice(0, 7) === chosen.slice(0, 7) ? 'ink' : 'faintInk';
  /** A plan that was missed or skipped has neither fill nor outline. */
  const markOf = ({ sport, plan }: DayEntry): Mark | undefined => {
    if (!plan || plan.status === 'completed') return marks[`${sport}Done`];
    return plan.status === 'planned' || plan.status === 'adapted' ? marks[`${sport}Open`] : undefined;
  };
  const more = shown.length < entries.length && t('more', { count: entries.length - shown.length });
  // For voice control, the name holds the words that are shown, in their order.
  const label =
    isWide && entries.length > 0
      ? `${dateText(date, 'MMMM, EEEE d')}: ${joinParts(...shown.map(entryTitle), more)}`
      : t('dayCell', { day: dateText(date, 'EEEE d MMMM'), count: entries.length });
  return (
    <Tappable
      ref={ref}
      aria-label={label}
      onPress={() => onChoose(date)}
      style={[styles.cell, isWide && styles.wideCell, date === chosen && styles.chosen, overStyle]}
    >
      <Text kind="captionStrong" tone={tone} centred style={styles.day}>
        {Number(date.slice(8))}
      </Text>
      {shown.map((entry, index) =>
        isWide ? (
          <Row key={index} gap="xs" style={[styles.titledMark, markOf(entry)]}>
            <Icon name={SPORT_ICONS[entry.sport]} tone={entry.sport} size={14} />
            <Text kind="caption" tone="ink" numberOfLines={1} grow style={!markOf(entry) && styles.struck}>
              {entryTitle(entry)}
            </Text>
          </Row>
        ) : (
          <Icon
            key={index}
            name={SPORT_ICONS[entry.sport]}
            tone={entry.sport}
            size={13}
            style={[styles.mark, markOf(entry) ?? styles.dropped]}
          />
        ),
      )}
      {more ? <Text kind="caption">{more}</Text> : null}
    </Tappable>
  );
}

const hoursText = (durationSec: number): string => {
  const minutes = Math.round(durationSec / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
};

export function MonthTable({ days, athlete, ...cell }: MonthTableProps): ReactNode {
  const styles = useStyles();
  const weeks = Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
  return (
    <Box>
      <Box aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }, weekday) => (
          <Text key={weekday} kind="label" centred grow>
            {dateText(date, 'EEEEE')}
          </Text>
        ))}
        <Box style={styles.total}>
          <Text kind="label">{t('time')}</Text>
        </Box>
      </Box>
      {weeks.map((week, index) => {
        const { done, planned } = agendaTotals(week, athlete);
        const spoken = t('weekTotal', {
          done: quantityText(durationQuantity(done.durationSec)),
          planned: quantityText(durationQuantity(planned.durationSec)),
        });
        return (
          <Box key={index} style={styles.week}>
            {week.map((day, weekday) => (
              <DayCell key={weekday} day={day} {...cell} />
            ))}
            <Box accessible role="group" aria-label={spoken} style={styles.total}>
              {done.durationSec > 0 && <Text kind="captionStrong">{hoursText(done.durationSec)}</Text>}
              {planned.durationSec > 0 && (
                <Text kind="caption" tone="faintInk">
                  {hoursText(planned.durationSec)}
                </Text>
              )}
            </Box>
          </Box>
        );
      })}
    </Box>
  );
}
