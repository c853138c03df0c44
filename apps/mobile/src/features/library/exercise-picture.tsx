import { findExercise } from '@multisport/shared/exercises';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { PALETTES, radii, themedStyles } from '@/theme';
import type { StillProps } from './guides';
import { useGuides } from './use-guides';

const useStyles = themedStyles((palette) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.field,
  },
  // The figure is pale, so it stands on a dark tile in either theme, as it does in the videos.
  drawn: { backgroundColor: PALETTES.dark.field },
}));

interface ExercisePictureProps extends Omit<StillProps, 'exerciseId'> {
  exerciseId: string | undefined;
  /** Without it the picture is as wide as its parent. */
  size?: number;
}

/** A square tile, which holds its place while the picture loads. A custom exercise gets an icon. */
export function ExercisePicture({ exerciseId = '', size, moment, label }: ExercisePictureProps): ReactNode {
  const styles = useStyles();
  const guides = useGuides();
  const isDrawn = findExercise(exerciseId) !== undefined;
  return (
    <View aria-hidden={!label} style={[styles.tile, isDrawn && styles.drawn, { width: size ?? '100%' }]}>
      {isDrawn ? (
        guides && <guides.Still exerciseId={exerciseId} moment={moment} label={label} />
      ) : (
        <Icon name="dumbbell" size={(size ?? 80) * 0.42} tone="faintInk" />
      )}
    </View>
  );
}
