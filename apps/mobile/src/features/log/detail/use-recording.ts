import type { RoutePoint, Session } from '@multisport/shared/records';
import { useEffect, useState } from 'react';
import { describeApiError, fetchRoute } from '@/store';

const NO_POINTS: readonly RoutePoint[] = [];

interface Recording {
  /** Empty until it has been read. */
  points: readonly RoutePoint[];
  failure?: string;
  retry: () => void;
}

export function useRecording({ routeId, athleteId }: Pick<Session, 'routeId' | 'athleteId'>): Recording {
  const [answer, setAnswer] = useState<{ routeId: string; points?: RoutePoint[]; failure?: string }>();
  const current = answer?.routeId === routeId ? answer : undefined;
  const isAnswered = current !== undefined;
  useEffect(() => {
    if (!routeId || isAnswered) return;
    let isWanted = true;
    fetchRoute(routeId, athleteId).then(
      ({ points }) => isWanted && setAnswer({ routeId, points }),
      (error: unknown) => isWanted && setAnswer({ routeId, failure: describeApiError(error).message }),
    );
    return () => {
      isWanted = false;
    };
  }, [routeId, athleteId, isAnswered]);
  return {
    points: current?.points ?? NO_POINTS,
    failure: current?.failure,
    retry: () => setAnswer(undefined),
  };
}
