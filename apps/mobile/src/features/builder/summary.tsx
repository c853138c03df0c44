import { workoutTimeline } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui';
import { WorkoutFigures, ZoneProfile } from '@/features/workout-view';
import { useUser } from '@/store';
import { useSurroundings } from '@/theme';
import { useEditorState } from './editor';

/** The totals and the profile, which follow every keystroke. */
export function Summary(): ReactNode {
  const user = useUser();
  const workout = useEditorState((state) => state.workout);
  const { hasTwoPanes } = useSurroundings();
  const steps = workoutTimeline(workout, user);
  return (
    <Column gap="sm">
      <WorkoutFigures workout={workout} steps={steps} athlete={user} />
      <ZoneProfile steps={steps} athlete={user} height={hasTwoPanes ? 120 : 48} />
    </Column>
  );
}
