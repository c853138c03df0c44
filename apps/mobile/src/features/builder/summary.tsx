import type { Athlete, Workout } from '@multisport/shared/records';
import { durationQuantity, quantityText } from '@multisport/shared/units';
import {
  totalsOfTimeline,
  workoutTimeline,
  type TimedStep,
  type WorkoutTotals,
} from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Box, Column, Text } from '@/components/ui';
import { WorkoutFigures, ZoneProfile } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { radii, themedStyles, useSurroundings } from '@/theme';
import { useAthlete, useEditorState } from './editor';

const useStyles = themedStyles((palette) => ({
  blank: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.line,
    borderRadius: radii.sm,
  },
}));

const measures = new WeakMap<Workout, { athlete: Athlete; steps: TimedStep[]; totals: WorkoutTotals }>();

/** Worked out once for both of the views below. */
function measure(workout: Workout, athlete: Athlete): { steps: TimedStep[]; totals: WorkoutTotals } {
  const known = measures.get(workout);
  if (known?.athlete === athlete) return known;
  const steps = workoutTimeline(workout, athlete);
  const measured = { athlete, steps, totals: totalsOfTimeline(steps, workout) };
  measures.set(workout, measured);
  return measured;
}

/** The duration in a line, for a sheet that covers the totals. */
export function SizeLine(): ReactNode {
  const workout = useEditorState((state) => state.workout);
  const { durationSec } = measure(workout, useAthlete()).totals;
  const size = quantityText(durationQuantity(durationSec));
  return <Text kind="caption">{t('wholeWorkout', { size })}</Text>;
}

/** The totals and the profile, which follow every keystroke. */
export function Summary(): ReactNode {
  const athlete = useAthlete();
  const workout = useEditorState((state) => state.workout);
  const styles = useStyles();
  const height = useSurroundings().hasTwoPanes ? 120 : 48;
  const { steps, totals } = measure(workout, athlete);
  return (
    <Column gap="sm">
      <WorkoutFigures workout={workout} steps={steps} totals={totals} athlete={athlete} />
      {steps.length > 0 ? (
        <ZoneProfile steps={steps} athlete={athlete} height={height} />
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
