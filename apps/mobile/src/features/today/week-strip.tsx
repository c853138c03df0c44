import type { AgendaDay } from '@multisport/shared/calendar';
import type { LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Icon, openTab, Row, Tappable, Text } from '@/components/ui';
import { SportIcon, sportName, STATUS_MARKS, statusName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { todayText as t } from '@/i18n/en/today';
import { radii, space, themedStyles } from '@/theme';

const ICONS_SHOWN = 2;

const useStyles = themedStyles((palette) => ({
  day: { flex: 1, minHeight: 68, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radii.sm },
  today: { backgroundColor: palette.field },
  icons: { minHeight: 20 },
  strip: { marginHorizontal: -space.xs },
}));

export function WeekStrip({ days, today }: { days: readonly AgendaDay[]; today: LocalDate }): ReactNode {
  const styles = useStyles();
  return (
    <Row top gap="none" role="group" aria-label={t('thisWeek')} style={styles.strip}>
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
            aria-label={`${dateText(date, 'EEE')}: ${spoken || t('restDay')}`}
            onPress={() => openTab(`/calendar?date=${date}`)}
            style={[styles.day, date === today && styles.today]}
          >
            <Text kind="caption" tone={date === today ? 'ink' : 'softInk'}>
              {dateText(date, 'EEE')}
            </Text>
            <Row gap="none" style={styles.icons}>
              {entries.slice(0, ICONS_SHOWN).map(({ id, sport }) => (
                <SportIcon key={id} sport={sport} size={entries.length > 1 ? 17 : 20} />
              ))}
            </Row>
            {mark && <Icon name={mark.icon} tone={mark.tone} size={14} />}
          </Tappable>
        );
      })}
    </Row>
  );
}
