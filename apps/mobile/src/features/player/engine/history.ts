import { bestsOf, bodyweightKgOn, type Bests } from '@multisport/shared/bests';
import { visitsByExercise, type VisitsByExercise } from '@multisport/shared/progression';
import { useMemo } from 'react';
import { useRecords, useToday, useUser, useWholeHistory } from '@/store';

export interface LiftingPast {
  visits: VisitsByExercise;
  bests: Bests;
  bodyweightKg: number | undefined;
}

/** Worked out once for the screen, so that a tick only looks things up. Nothing until the whole history is read. */
export function useLiftingPast(): LiftingPast | undefined {
  const history = useWholeHistory();
  const measurements = useRecords('measurement');
  const { timeZone } = useUser();
  const today = useToday();
  return useMemo(
    () =>
      history && {
        visits: visitsByExercise(history),
        bests: bestsOf(history, { measurements, timeZone }),
        bodyweightKg: bodyweightKgOn(today, measurements),
      },
    [history, measurements, timeZone, today],
  );
}
