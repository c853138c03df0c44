import type { Slot } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box, Card, Column, Row, Text } from '@/components/ui';
import { ExercisePicture, useExerciseGuide } from '@/features/library';
import { SportIcon } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { space } from '@/theme';
import { useLive, useStart } from '../engine/store';
import { describeSlot, slotLine, type Setting } from '../wording';

const SHOWN_CUES = 2;
const THUMBNAIL = 36;
/** In a narrower window, cues beside a picture wrap after every few words. */
const CUES_BESIDE_FROM_WIDTH = 360;
const NARROW_PICTURE = 56;

const styles = StyleSheet.create({
  next: { paddingVertical: space.md },
  thumbnail: { width: THUMBNAIL, alignItems: 'center' },
  amounts: { maxWidth: '45%', textAlign: 'right' },
});

/** What wording needs, without the parts of the state that change on every tap. */
export function useSetting(): Setting {
  const start = useStart();
  const customExercises = useLive(({ state }) => state.progress.customExercises);
  return { start, progress: { customExercises } };
}

interface ExerciseHeaderProps {
  exerciseId: string;
  title: string;
  detail?: string;
  size?: number;
  trailing?: ReactNode;
}

export function ExerciseHeader({
  exerciseId,
  title,
  detail,
  size = 88,
  trailing,
}: ExerciseHeaderProps): ReactNode {
  const formCues = useExerciseGuide(exerciseId, useSetting().progress.customExercises)?.formCues ?? [];
  const isNarrow = useWindowDimensions().width < CUES_BESIDE_FROM_WIDTH;
  const cues = formCues.slice(0, SHOWN_CUES).map((cue) => (
    <Text key={cue} kind="caption">
      {cue}
    </Text>
  ));
  return (
    <Column gap="xs">
      <Row gap="md">
        <ExercisePicture exerciseId={exerciseId} size={isNarrow ? NARROW_PICTURE : size} />
        <Column gap="none" grow>
          <Text kind="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {detail ? <Text kind="captionStrong">{detail}</Text> : null}
          {!isNarrow && cues}
        </Column>
        {trailing}
      </Row>
      {isNarrow && <Column gap="none">{cues}</Column>}
    </Column>
  );
}

/** A step's name and amounts, with its picture and form cues where it is an exercise. */
export function SlotHeader({ slot, size }: { slot: Slot; size?: number }): ReactNode {
  const { title, detail } = describeSlot(slot, useSetting());
  if (slot.step.exerciseId)
    return <ExerciseHeader exerciseId={slot.step.exerciseId} title={title} detail={detail} size={size} />;
  return (
    <Column gap="none">
      <Text kind="heading" role="heading" aria-level={2} centred>
        {title}
      </Text>
      {detail ? (
        <Text kind="caption" centred>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

/** The movements of a round, large enough to read from the floor. */
export function RoundList({ slots }: { slots: readonly Slot[] }): ReactNode {
  const setting = useSetting();
  return (
    <Card gap="sm" role="list">
      {slots.map((slot) => {
        const { title, detail } = describeSlot(slot, setting);
        return (
          <Row key={slot.id} role="listitem" gap="md">
            {slot.step.exerciseId ? (
              <ExercisePicture exerciseId={slot.step.exerciseId} size={THUMBNAIL} />
            ) : (
              <Box style={styles.thumbnail}>
                <SportIcon sport={slot.sport} size={24} />
              </Box>
            )}
            <Text kind="heading" grow>
              {title}
            </Text>
            <Text kind="lead" tone="softInk" style={styles.amounts}>
              {detail
                .split(' · ')
                .slice(0, slot.step.kind === 'interval' ? 1 : 2)
                .join(' · ')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

export function NextUp({ text }: { text: string | undefined }): ReactNode {
  return (
    <Card role="group" aria-label={t('next')} style={styles.next}>
      <Row gap="md">
        <Text kind="label">{t('next')}</Text>
        <Text grow tone={text ? 'ink' : 'softInk'}>
          {text ?? t('lastStep')}
        </Text>
      </Row>
    </Card>
  );
}

export function NextSlot({ slot }: { slot: Slot | undefined }): ReactNode {
  const setting = useSetting();
  return <NextUp text={slot && slotLine(slot, setting)} />;
}
