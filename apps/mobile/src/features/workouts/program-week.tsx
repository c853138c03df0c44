import type { Program } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Chip, IconButton, Row, Text } from '@/components/ui';
import { SPORT_ICONS, workoutTitle } from '@/features/workout-view';
import { workoutsText as t } from '@/i18n/en/workouts';
import { space } from '@/theme';

export type ProgramDay = Program['days'][number];

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingRight: space.xs },
  day: { minWidth: 44 },
  chips: { rowGap: 0 },
});

interface ProgramWeekProps {
  /** From 0. */
  week: number;
  days: readonly ProgramDay[];
  onAdd: (dayOffset: number) => void;
  onOpenDay: (day: ProgramDay) => void;
  onOpenWeek: (week: number) => void;
}

export function ProgramWeek({ week, days, onAdd, onOpenDay, onOpenWeek }: ProgramWeekProps): ReactNode {
  const number = week + 1;
  return (
    <Card gap="none" role="group" aria-label={t('week', { number })} style={styles.card}>
      <Row>
        <Text kind="label" role="heading" aria-level={2} grow>
          {t('week', { number })}
        </Text>
        <IconButton
          icon="dots-horizontal"
          tone="softInk"
          label={t('weekActions', { number })}
          onPress={() => onOpenWeek(week)}
        />
      </Row>
      {[1, 2, 3, 4, 5, 6, 7].map((day) => {
        const dayOffset = 7 * week + day - 1;
        return (
          <Row key={day}>
            <Text kind="caption" style={styles.day}>
              {t('day', { number: day })}
            </Text>
            <Row wrap grow style={styles.chips}>
              {days
                .filter((entry) => entry.dayOffset === dayOffset)
                .map((entry, index) => (
                  <Chip
                    key={index}
                    icon={SPORT_ICONS[entry.workout.sport]}
                    tone={entry.workout.sport}
                    label={workoutTitle(entry.workout)}
                    onPress={() => onOpenDay(entry)}
                  />
                ))}
            </Row>
            <IconButton
              icon="plus"
              size={20}
              tone="faintInk"
              label={t('addToDay', { week: number, day })}
              onPress={() => onAdd(dayOffset)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
