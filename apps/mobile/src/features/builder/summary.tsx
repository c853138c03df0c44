import type { User, Workout } from '@multisport/shared/records';
import { durationQuantity, quantityText } from '@multisport/shared/units';
import { totalsOfTimeline, workoutTimeline, type TimedStep } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Box, Column, Text } from '@/components/ui';
import { WorkoutFigures, ZoneProfile } from '@/features/workout-view';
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

const timelines = new WeakMap<Workout, { user: User; steps: TimedStep[] }>();

/** Worked out once for both of the views below. */
function timelineOf(workout: Workout, user: User): TimedStep[] {
  const known = timelines.get(workout);
  const steps = known?.user === user ? known.steps : workoutTimeline(workout, user);
  timelines.set(workout, { user, steps });
  return steps;
}

/** The duration in a line, for a sheet that covers the totals. */
export function SizeLine(): ReactNode {
  const workout = useEditorState((state) => state.workout);
  const { durationSec } = totalsOfTimeline(timelineOf(workout, useUser()), workout);
  const size = quantityText(durationQuantity(durationSec));
  return <Text kind="caption">{t('wholeWorkout', { size })}</Text>;
}

/** The totals and the profile, which follow every keystroke. */
export function Summary(): ReactNode {
  const user = useUser();
  const workout = useEditorState((state) => state.workout);
  const styles = useStyles();
  const height = useSurroundings().hasTwoPanes ? 120 : 48;
  const steps = timelineOf(workout, user);
  return (
    <Column gap="sm">
      <WorkoutFigures workout={workout} steps={steps} athlete={user} />
      {steps.length > 0 ? (
        <ZoneProfile steps={steps} athlete={user} height={height} />
      ) : (
        <Box style={[styles.blank, { minHeight: height }]}>
          <Text kind="caption" tone="faintInk" centred>
            {t('blankProfile')}
          </Text>
        </Box>
      )}
    </Column>
  );
}
