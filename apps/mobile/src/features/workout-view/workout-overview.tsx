import type { Athlete, Workout } from '@multisport/shared/records';
import { workoutTimeline } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import { StepList } from './step-list';
import { WorkoutFigures } from './workout-figures';
import { ZoneProfile } from './zone-profile';

/** A whole workout to read: its figures, its profile, and its steps with this athlete's targets. */
export function WorkoutOverview({
  workout,
  athlete,
  children,
}: {
  workout: Workout;
  athlete: Athlete;
  children?: ReactNode;
}): ReactNode {
  const steps = workoutTimeline(workout, athlete);
  return (
    <>
      <WorkoutFigures workout={workout} steps={steps} athlete={athlete} />
      <ZoneProfile steps={steps} athlete={athlete} height={64} />
      {workout.note ? <Text tone="softInk">{workout.note}</Text> : null}
      {children}
      <StepList workout={workout} athlete={athlete} />
    </>
  );
}
