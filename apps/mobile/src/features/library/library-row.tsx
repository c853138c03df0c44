import type { ExerciseFacts } from '@multisport/shared/exercises';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';
import { ExercisePicture } from './exercise-picture';
import { exerciseCaption } from './wording';

const PICTURE_SIZE = 60;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
});

interface LibraryRowProps {
  exercise: ExerciseFacts;
  /** Makes the row a checkbox. */
  isChosen?: boolean;
  onPress: (exercise: ExerciseFacts) => void;
}

export const LibraryRow = memo(function LibraryRow({
  exercise,
  isChosen,
  onPress,
}: LibraryRowProps): ReactNode {
  const caption = exerciseCaption(exercise);
  const isCheckbox = isChosen !== undefined;
  // Custom exercises all have one tile, which a reused row then need not draw again.
  const drawnId = exercise.ownerId ? undefined : exercise.id;
  return (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={`${exercise.name}, ${caption}`}
      aria-checked={isChosen}
      onPress={() => onPress(exercise)}
      style={styles.row}
    >
      <ExercisePicture exerciseId={drawnId} size={PICTURE_SIZE} />
      <Column gap="none" grow>
        <Text kind="strong">{exercise.name}</Text>
        <Text kind="caption">{caption}</Text>
      </Column>
      {isCheckbox ? (
        <Icon
          name={isChosen ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isChosen ? 'accent' : 'faintInk'}
        />
      ) : (
        <Icon name="chevron-right" tone="faintInk" />
      )}
    </Tappable>
  );
});
