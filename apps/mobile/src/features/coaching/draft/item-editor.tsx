import {
  isChanged,
  steppersOf,
  withItem,
  type DraftItem,
  type WorkoutStepper,
} from '@multisport/shared/coaching';
import type { Athlete, Workout } from '@multisport/shared/records';
import { formatDistance, formatDuration, type LocalDate } from '@multisport/shared/units';
import { sportOfStep } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, ChipGroup, IconButton, Row, Text } from '@/components/ui';
import { editWorkout } from '@/features/builder';
import { blockName, exerciseName, sportName, workoutTitle } from '@/features/workout-view';
import { commonText, dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { space, useSurroundings } from '@/theme';
import { stepLoadText } from '../workout-wording';
import type { DraftEditor } from './use-draft';

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  steppers: { columnGap: space.xl },
  half: { flexBasis: '46%', flexGrow: 1, maxWidth: '50%' },
  whole: { flexBasis: '100%' },
  value: { minWidth: 64 },
});

function wordsOf(
  { field, value = 0, step, block }: WorkoutStepper,
  workout: Workout,
  athlete: Athlete,
): { what: string; kind: string; text: string } {
  const sport = step ? sportOfStep(step, workout.sport) : workout.sport;
  const what = step?.exerciseId
    ? exerciseName(step.exerciseId, workout.exercises)
    : step
      ? sportName(sport)
      : blockName(block, workout.blocks.indexOf(block));
  const kind = t(`field.${field === 'sets' && step?.kind === 'interval' ? 'repeats' : field}`);
  if (field === 'load') return { what, kind, text: (step && stepLoadText(step, athlete)) ?? '' };
  if (field === 'distanceM')
    return { what, kind, text: formatDistance(value, { sport, pool: workout.pool, units: athlete.units }) };
  return { what, kind, text: field.endsWith('Sec') ? formatDuration(value) : String(value) };
}

interface ItemEditorProps {
  item: DraftItem;
  editor: DraftEditor;
  /** The days that it can move to. */
  dates: readonly LocalDate[];
  onSwap: () => void;
}

export function ItemEditor({
  item,
  editor: { draft, edit, log },
  dates,
  onSwap,
}: ItemEditorProps): ReactNode {
  const { isWide } = useSurroundings();
  const { workout, before } = item;
  const set = (fields: Partial<DraftItem>): void => edit(withItem(draft, item.id, fields));
  const build = async (): Promise<void> => {
    const edited = await editWorkout(workout);
    if (edited) set({ workout: edited, isByHand: true });
  };
  const restore = before && isChanged(item) && (
    <Button
      icon="restore"
      label={t('restore')}
      onPress={() => set({ ...before, isRemoved: false, isByHand: true })}
    />
  );

  return (
    <Card
      gap="xs"
      role="region"
      aria-label={t('editing', { title: workoutTitle(workout) })}
      style={styles.card}
    >
      {!item.isRemoved && (
        <>
          <Row wrap gap="none" style={styles.steppers}>
            {steppersOf(workout, log.athlete).map((stepper) => {
              const { what, kind, text } = wordsOf(stepper, workout, log.athlete);
              const label = t('stepperName', { what, field: kind });
              const button = (direction: -1 | 1): ReactNode => {
                const stepped = stepper.stepped(direction);
                return (
                  <IconButton
                    icon={direction < 0 ? 'minus' : 'plus'}
                    size={20}
                    label={commonText(direction < 0 ? 'fewer' : 'more', { label })}
                    disabled={stepped === workout}
                    onPress={() => set({ workout: stepped, isByHand: true })}
                  />
                );
              };
              return (
                <Row
                  key={stepper.key}
                  gap="none"
                  role="group"
                  aria-label={label}
                  style={isWide ? styles.half : styles.whole}
                >
                  <Text kind="caption" grow>
                    <Text kind="captionStrong">{what}</Text>
                    {` ${kind}`}
                  </Text>
                  {button(-1)}
                  <Text kind="strong" centred aria-live="polite" style={styles.value}>
                    {text}
                  </Text>
                  {button(1)}
                </Row>
              );
            })}
          </Row>
          <ChipGroup label={t('moveTo')}>
            {dates.map((date) => (
              <Chip
                key={date}
                label={dateText(date, 'EEE')}
                selected={date === item.date}
                onPress={() => set({ date })}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <Row wrap>
        {!item.isRemoved && (
          <>
            <Button icon="swap-horizontal" label={t('swap')} onPress={onSwap} />
            <Button icon="pencil-outline" label={t('openBuilder')} onPress={build} />
            <Button kind="danger" label={t('remove')} onPress={() => set({ isRemoved: true })} />
          </>
        )}
        {restore}
      </Row>
    </Card>
  );
}
