import { marksOfSession } from '@multisport/shared/bests';
import type { Session } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { bestsContextOf, type TrainingRecords } from '@multisport/shared/weeks';
import { useEffect, useState } from 'react';
import { useRecords, useSessionsBetween, useUser, useWholeHistory } from '@/store';

const SLICE_MS = 8;
const NO_SESSIONS: readonly Session[] = [];

/** The whole history once its marks are known. They are read in slices, so that years of it never hold up a tap. */
function useReadHistory(): readonly Session[] | undefined {
  const user = useUser();
  const measurements = useRecords('measurement');
  const history = useWholeHistory();
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    if (isRead || !history) return;
    const context = bestsContextOf(user, measurements);
    const unread = [...history];
    const readSlice = (): void => {
      const endMs = performance.now() + SLICE_MS;
      for (
        let session = unread.pop();
        session;
        session = performance.now() < endMs ? unread.pop() : undefined
      )
        marksOfSession(session, context);
      if (unread.length > 0) timer = setTimeout(readSlice);
      else setRead(true);
    };
    let timer = setTimeout(readSlice);
    return () => clearTimeout(timer);
  }, [history, isRead, measurements, user]);
  return isRead ? history : undefined;
}

/** The account's own records. The Sessions between these dates stand in while the rest of the history is read. */
export function useOwnRecords(from: LocalDate, to: LocalDate): TrainingRecords {
  const history = useReadHistory();
  const recent = useSessionsBetween(from, to);
  return {
    athlete: useUser(),
    sessions: history ?? recent ?? NO_SESSIONS,
    isPartial: !history,
    goals: useRecords('goal'),
    measurements: useRecords('measurement'),
    exercises: useRecords('exercise'),
  };
}
