import { workoutTimeline } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Text } from '@/components/ui';
import { WorkoutFigures, workoutSizeText, ZoneProfile } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { useUser } from '@/store';
import { radii, themedStyles, useSurroundings } from '@/theme';
import { useEditorState } from './editor';

const useStyles = themedStyles((palette) => ({
  blank: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.line,
    borderRadius: radii.sm,
  },
}));

/** The totals in a line, for a sheet that covers them. */
export function SizeLine(): ReactNode {
  const size = workoutSizeText(
    useEditorState((state) => state.workout),
    useUser(),
  );
  return <Text kind="caption">{t('wholeWorkout', { size })}</Text>;
}

/** The totals and the profile, which follow every keystroke. */
export function Summary(): ReactNode {
  const user = useUser();
  const workout = useEditorState((state) => state.workout);
  const styles = useStyles();
  const height = useSurroundings().hasTwoPanes ? 120 : 48;
  const steps = workoutTimeline(workout, user);
  return (
    <Column gap="sm">
      <WorkoutFigures workout={workout} steps={steps} athlete={user} />
      {steps.length > 0 ? (
        <ZoneProfile steps={steps} athlete={user} height={height} />
      ) : (
        <View style={[styles.blank, { minHeight: height }]}>
          <Text kind="caption" tone="faintInk" centred>
            {t('blankProfile')}
          </Text>
        </View>
      )}
    </Column>
  );
}
