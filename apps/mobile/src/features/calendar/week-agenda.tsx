import type { AgendaDay } from '@multisport/shared/calendar';
import type { LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DropZone } from '@/components/drag';
import { Box, Column, IconButton, Text } from '@/components/ui';
import { dateText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import { radii, space, themedStyles } from '@/theme';
import { EntryCard, type EntryActions } from './entry-card';

const useStyles = themedStyles((palette) => ({
  columns: { flexDirection: 'row', gap: space.xs },
  column: {
    flex: 1,
    minWidth: 0,
    minHeight: 340,
    gap: space.sm,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: palette.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  date: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  add: { alignSelf: 'center' },
}));

export interface WeekAgendaProps extends EntryActions {
  days: readonly AgendaDay[];
  today: LocalDate;
  /** Side by side, for a wide window. */
  asColumns?: boolean;
  onAdd?: (date: LocalDate) => void;
}

export function WeekAgenda({ days, today, asColumns, onAdd, ...actions }: WeekAgendaProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={asColumns && styles.columns}>
      {days.map(({ date, entries }, weekday) => {
        const day = dateText(date, 'EEEE d MMMM');
        return (
          // Keyed by place, so that stepping a week updates the rows and does not build them again.
          <DropZone
            key={weekday}
            zoneId={date}
            role="group"
            aria-label={day}
            style={asColumns ? styles.column : styles.row}
          >
            <Box style={styles.date}>
              <Text kind="label" tone={date === today ? 'accent' : 'softInk'}>
                {dateText(date, 'EEE')}
              </Text>
              <Text kind="heading" tone={date === today ? 'accent' : 'ink'}>
                {Number(date.slice(8))}
              </Text>
            </Box>
            <Column gap="xs" grow={!asColumns}>
              {entries.map((entry, index) => (
                <EntryCard key={index} entry={entry} isNarrow={asColumns} {...actions} />
              ))}
            </Column>
            {onAdd && (
              <IconButton
                icon="plus"
                size={20}
                tone="faintInk"
                label={t('addTo', { day })}
                style={styles.add}
                onPress={() => onAdd(date)}
              />
            )}
          </DropZone>
        );
      })}
    </Box>
  );
}
