import type { DraftItem } from '@multisport/shared/coaching';
import type { Athlete, PlannedWorkout } from '@multisport/shared/records';
import { workoutTotals } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Draggable } from '@/components/drag';
import { Text } from '@/components/ui';
import { joinParts, statusName, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { CardFace, useWeekStyles } from '../week-list';
import { amountOf, differenceOf, differenceText, timeText, type Difference } from '../workout-wording';

const own = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

interface DraftCardProps {
  item: DraftItem;
  athlete: Athlete;
  /** The athlete has said that they will not do it. */
  isSkipped: boolean;
  isOpen: boolean;
  onPress: () => void;
}

/** A workout of the draft, with what it was struck out above what it becomes. */
export function DraftCard({ item, athlete, isSkipped, isOpen, onPress }: DraftCardProps): ReactNode {
  const styles = useWeekStyles();
  const { id, date, workout, before, isRemoved } = item;
  const title = workoutTitle(workout);
  const amount = amountOf(workout, athlete);
  const change: Difference | undefined = isRemoved
    ? { before: amount, after: t('removedItem') }
    : before && differenceOf(before.workout, workout, athlete);
  const plain = title.includes(amount) ? timeText(workoutTotals(workout, athlete).durationSec) : amount;
  const news = !before
    ? t('new')
    : before.date !== date && !isRemoved && t('movedFrom', { day: dateText(before.date, 'EEE') });
  return (
    <Draggable
      itemId={id}
      isFixed={isRemoved}
      aria-label={joinParts(title, change ? differenceText(change) : plain, news, isSkipped && t('skipped'))}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.card, isRemoved && styles.quiet, isOpen && styles.chosen]}
    >
      <CardFace sport={workout.sport} title={title}>
        {change ? (
          <Text kind="caption">
            {change.subject && `${change.subject} `}
            <Text kind="caption" style={own.struck}>
              {change.before}
            </Text>
            <Text kind="captionStrong" tone="accent">{` → ${change.after}`}</Text>
            {change.others && ` ${change.others}`}
          </Text>
        ) : (
          <Text kind="caption">{plain}</Text>
        )}
        {news && (
          <Text kind="caption" tone="accent">
            {news}
          </Text>
        )}
        {isSkipped && (
          <Text kind="caption" tone="caution">
            {t('skipped')}
          </Text>
        )}
      </CardFace>
    </Draggable>
  );
}

/** A workout that counts in the week and is not the coach's to change. */
export function StandingCard({ plan, athlete }: { plan: PlannedWorkout; athlete: Athlete }): ReactNode {
  const styles = useWeekStyles();
  const { templateSnapshot: workout, status } = plan;
  return (
    <View style={[styles.card, styles.quiet]}>
      <CardFace sport={workout.sport} title={workoutTitle(workout)}>
        <Text kind="caption">{amountOf(workout, athlete)}</Text>
        <Text kind="caption" tone="faintInk">
          {status === 'completed' ? statusName(status) : t('ownPlan')}
        </Text>
      </CardFace>
    </View>
  );
}
