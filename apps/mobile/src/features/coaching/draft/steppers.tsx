import { steppersOf, type WorkoutStepper } from '@multisport/shared/coaching';
import type { Athlete, Workout } from '@multisport/shared/records';
import { formatDistance, formatDuration } from '@multisport/shared/units';
import { sportOfStep } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { blockName, exerciseName, sportName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { radii, space, themedStyles } from '@/theme';
import { stepLoadText } from '../workout-wording';

const useStyles = themedStyles((palette) => ({
  line: { columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  steppers: { flexShrink: 1 },
  stepper: { backgroundColor: palette.field, borderRadius: radii.sm },
  value: { minWidth: 64 },
}));

function subjectOf({ step, block }: WorkoutStepper, workout: Workout): string {
  if (!step) return blockName(block, workout.blocks.indexOf(block));
  return step.exerciseId
    ? exerciseName(step.exerciseId, workout.exercises)
    : sportName(sportOfStep(step, workout.sport));
}

const fieldOf = ({ field, step }: WorkoutStepper): WorkoutStepper['field'] =>
  field === 'sets' && step?.kind === 'interval' ? 'repeats' : field;

function valueOf(stepper: WorkoutStepper, workout: Workout, athlete: Athlete): string | undefined {
  const { value = 0, step } = stepper;
  const field = fieldOf(stepper);
  if (field === 'sets' || field === 'repeats') return t(field, { count: value });
  if (field === 'load') return step && stepLoadText(step, workout, athlete);
  if (field !== 'distanceM') return formatDuration(value);
  return formatDistance(value, {
    sport: step && sportOfStep(step, workout.sport),
    pool: workout.pool,
    units: athlete.units,
  });
}

interface SteppersProps {
  workout: Workout;
  athlete: Athlete;
  onChange: (workout: Workout) => void;
}

function OneStepper({
  stepper,
  workout,
  athlete,
  onChange,
}: SteppersProps & { stepper: WorkoutStepper }): ReactNode {
  const styles = useStyles();
  const label = t('stepperName', {
    what: subjectOf(stepper, workout),
    field: t(`field.${fieldOf(stepper)}`),
  });
  const [less, more] = [stepper.stepped(-1), stepper.stepped(1)];
  return (
    <Row gap="none" role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="minus"
        size={20}
        label={commonText('fewer', { label })}
        disabled={less === workout}
        onPress={() => onChange(less)}
      />
      <Text kind="captionStrong" centred aria-live="polite" style={styles.value}>
        {valueOf(stepper, workout, athlete)}
      </Text>
      <IconButton
        icon="plus"
        size={20}
        label={commonText('more', { label })}
        disabled={more === workout}
        onPress={() => onChange(more)}
      />
    </Row>
  );
}

/** A line for each block or step of the main work, with its repeats, time or distance, and load. */
export function Steppers(props: SteppersProps): ReactNode {
  const styles = useStyles();
  const steppers = steppersOf(props.workout, props.athlete);
  const firsts = steppers.filter(({ place }, at) => place !== steppers[at - 1]?.place);
  return (
    <Column gap="sm">
      {firsts.map((first) => (
        <Row key={first.place} wrap gap="xs" style={styles.line}>
          <Text kind="strong" style={styles.name}>
            {subjectOf(first, props.workout)}
          </Text>
          <Row wrap style={styles.steppers}>
            {steppers
              .filter(({ place }) => place === first.place)
              .map((stepper) => (
                <OneStepper key={stepper.field} stepper={stepper} {...props} />
              ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
}
