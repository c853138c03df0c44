import type { AgendaDay } from '@multisport/shared/calendar';
import type { LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Icon, openTab, Row, Tappable, Text } from '@/components/ui';
import { SportIcon, sportName, STATUS_MARKS, statusName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { todayText as t } from '@/i18n/en/today';
import { radii, space, themedStyles, useSurroundings } from '@/theme';

const useStyles = themedStyles((palette) => ({
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radii.sm },
  today: { backgroundColor: palette.field },
  icons: { minHeight: 20 },
  strip: { alignItems: 'stretch', marginHorizontal: -space.xs },
}));

export function WeekStrip({ days, today }: { days: readonly AgendaDay[]; today: LocalDate }): ReactNode {
  const styles = useStyles();
  const mostIcons = useSurroundings().isWide ? 4 : 2;
  return (
    <Row gap="none" role="group" aria-label={t('thisWeek')} style={styles.strip}>
      {days.map(({ date, entries }) => {
        const statuses = entries.map(({ plan }) => plan?.status ?? 'completed');
        // The day's mark is that of its worst outcome, once nothing on it is still to do.
        const outcome = statuses.some((status) => status === 'planned' || status === 'adapted')
          ? undefined
          : (['missed', 'completed', 'skipped'] as const).find((status) => statuses.includes(status));
        const mark = outcome && STATUS_MARKS[outcome];
        const spoken = entries
          .map(({ sport }, index) => `${sportName(sport)} ${statusName(statuses[index] ?? 'planned')}`)
          .join(', ');
        return (
          <Tappable
            key={date}
            aria-label={`${dateText(date, 'EEE d')}: ${spoken || t('restDay')}`}
            onPress={() => openTab(`/calendar?date=${date}`)}
            style={[styles.day, date === today && styles.today]}
          >
            <Text kind="caption" tone={date === today ? 'ink' : 'softInk'}>
              {dateText(date, 'EEE')}
            </Text>
            <Text kind="strong" tone={date === today ? 'accent' : 'ink'}>
              {Number(date.slice(8))}
            </Text>
            <Row gap="none" style={styles.icons}>
              {entries.length === 0 && <Icon name="minus" tone="faintInk" size={14} />}
              {entries.slice(0, mostIcons).map(({ id, sport }) => (
                <SportIcon key={id} sport={sport} size={entries.length > 1 ? 17 : 20} />
              ))}
              {entries.length > mostIcons && <Icon name="plus" tone="softInk" size={11} />}
            </Row>
            {mark && <Icon name={mark.icon} tone={mark.tone} size={14} />}
          </Tappable>
        );
      })}
    </Row>
  );
}
