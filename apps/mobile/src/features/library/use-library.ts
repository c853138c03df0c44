import {
  countSessionsByExercise,
  orderLibrary,
  prepareSearch,
  type ExerciseFacts,
} from '@multisport/shared/exercises';
import type { Sport } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { useEffect, useMemo } from 'react';
import { useRecords, useSessionsBetween, useToday } from '@/store';

const RECENT_DAYS = 90;

interface Library {
  active: readonly ExerciseFacts[];
  archived: readonly ExerciseFacts[];
  isOrderedByUse: boolean;
}

export function useLibrary(sport: Sport | undefined): Library {
  const today = useToday();
  const custom = useRecords('exercise');
  const recent = useSessionsBetween(shiftDate(today, -RECENT_DAYS), today);
  // The search index lives as long as its list, so the lists must keep their identity.
  const library = useMemo(() => {
    const counts = countSessionsByExercise(recent ?? []);
    const all = orderLibrary(custom, counts, sport);
    return {
      active: all.filter(({ archived }) => !archived),
      archived: all.filter(({ archived }) => archived),
      isOrderedByUse: counts.size > 0,
    };
  }, [custom, recent, sport]);

  useEffect(() => {
    let next = setTimeout(function prepareSlice() {
      if (prepareSearch(library.active)) next = setTimeout(prepareSlice);
    });
    return () => clearTimeout(next);
  }, [library]);
  return library;
}
