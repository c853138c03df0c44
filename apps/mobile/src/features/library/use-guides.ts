import type { Exercise } from '@multisport/shared/records';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useRecord } from '@/store';

type Guides = typeof import('./guides');

const useLoaded = create<{ guides?: Guides }>(() => ({}));

function loadGuides(): void {
  import('./guides').then(
    (guides) => useLoaded.setState({ guides }),
    // Screens work without pictures and cues, and the next one to need them asks again.
    () => undefined,
  );
}

export function useGuides(): Guides | undefined {
  const { guides } = useLoaded();
  useEffect(() => {
    if (!guides) loadGuides();
  }, [guides]);
  return guides;
}

/** The instructions and cues of a built-in exercise, one of the user's, or one of the copies that a workout carries. */
export function useExerciseGuide(
  exerciseId: string | undefined,
  carried?: readonly Exercise[],
): Pick<Exercise, 'instructions' | 'formCues'> | undefined {
  const guides = useGuides();
  const own = useRecord('exercise', exerciseId);
  return own ?? carried?.find(({ id }) => id === exerciseId) ?? guides?.guideOf(exerciseId ?? '');
}
