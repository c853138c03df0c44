import type { Session } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { indexTraining, type TrainingRecords } from '@multisport/shared/weeks';
import { startTransition, useEffect, useState } from 'react';
import { useRecords, useSessionsBetween, useUser, useWholeHistory } from '@/store';

const SLICE_MS = 8;
const NO_SESSIONS: readonly Session[] = [];

type ReadHistory = Pick<TrainingRecords, 'sessions' | 'measurements'>;

/** The last whole history whose records are known. It is read in slices, so that years of it never hold up a tap. */
function useReadHistory(): ReadHistory | undefined {
  const athlete = useUser();
  const measurements = useRecords('measurement');
  const sessions = useWholeHistory();
  const [read, setRead] = useState<ReadHistory>();
  useEffect(() => {
    if (!sessions) return;
    const readSlice = (): void => {
      const endMs = performance.now() + SLICE_MS;
      const log = indexTraining({ athlete, sessions, measurements });
      while (!log.readAhead()) {
        if (performance.now() > endMs) return void (timer = setTimeout(readSlice));
      }
      startTransition(() => setRead({ sessions, measurements }));
    };
    let timer = setTimeout(readSlice);
    return () => clearTimeout(timer);
  }, [athlete, sessions, measurements]);
  return read;
}

/** The account's own records. The Sessions between these dates stand in while the rest of the history is read. */
export function useOwnRecords(from: LocalDate, to: LocalDate): TrainingRecords {
  const history = useReadHistory();
  const recent = useSessionsBetween(from, to);
  return {
    athlete: useUser(),
    sessions: recent ?? NO_SESSIONS,
    isPartial: !history,
    goals: useRecords('goal'),
    measurements: useRecords('measurement'),
    exercises: useRecords('exercise'),
    ...history,
  };
}
