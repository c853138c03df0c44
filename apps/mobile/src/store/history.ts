import type { PlannedWorkout, RecordOf, Session, SessionSummary } from '@multisport/shared/records';
import { settlePlans } from '@multisport/shared/training';
import { shiftDate, type LocalDate } from '@multisport/shared/units';
import { useEffect, useMemo, useState } from 'react';
import { openAccount, useReplicaState } from './account';
import { plansBetween, sessionsBetween } from './by-date';
import { listOf, useHasCaughtUp, useUser } from './hooks';
import { BEGINNING, type DatedCollection } from './replica-state';
import { useToday } from './today';

/** A Session can complete a plan that lies ahead of it or behind it, by being started from it. */
const NAMED_PLAN_DAYS = 14;

function newestFirst<T extends SessionSummary>(sessions: readonly T[]): T[] {
  return sessions
    .map((session) => ({ session, startMs: Date.parse(session.startAt) }))
    .sort((a, b) => b.startMs - a.startMs || (a.session.id < b.session.id ? 1 : -1))
    .map(({ session }) => session);
}

const sorted = new WeakMap<object, Session[]>();

function sessionsInOrder(sessions: ReadonlyMap<string, Session>): readonly Session[] {
  const list = sorted.get(sessions) ?? newestFirst(listOf(sessions));
  sorted.set(sessions, list);
  return list;
}

function useLoadedFrom(collection: DatedCollection, from: LocalDate): boolean {
  const isLoaded = useReplicaState((state) => state.loadedFrom[collection] <= from);
  useEffect(() => {
    if (!isLoaded) void openAccount().replica.loadFrom(collection, from);
  }, [collection, from, isLoaded]);
  return isLoaded;
}

/** Whole Sessions on these dates, both included, newest first. `undefined` while older ones are read from disk. */
export function useSessionsBetween(from: LocalDate, to: LocalDate): readonly Session[] | undefined {
  const { timeZone } = useUser();
  const isLoaded = useLoadedFrom('session', from);
  const sessions = useReplicaState((state) => state.records.session);
  return useMemo(
    () => (isLoaded ? newestFirst(sessionsBetween(sessions, timeZone, [from, to])) : undefined),
    [isLoaded, sessions, timeZone, from, to],
  );
}

/** Every Session whole, newest first, or `undefined`: records and learned rest never answer from part of a history. */
export function useWholeHistory(): readonly Session[] | undefined {
  const isLoaded = useLoadedFrom('session', BEGINNING);
  const hasCaughtUp = useHasCaughtUp();
  const isOffline = useReplicaState((state) => state.isOffline);
  return useReplicaState((state) =>
    isLoaded && (hasCaughtUp || isOffline) ? sessionsInOrder(state.records.session) : undefined,
  );
}

export async function readWholeHistory(): Promise<readonly Session[]> {
  const { replica } = openAccount();
  await replica.loadFrom('session', BEGINNING);
  return sessionsInOrder(replica.state.records.session);
}

/** Every plan as it is stored, in no order. `usePlans` gives the status that follows from the log. */
export async function readAllPlans(): Promise<readonly PlannedWorkout[]> {
  const { replica } = openAccount();
  await replica.loadFrom('plannedWorkout', BEGINNING);
  return listOf(replica.state.records.plannedWorkout);
}

/** Every Session, newest first. The recent ones are there at once, and the rest when `isComplete`. */
export function useSessionSummaries(): { sessions: readonly SessionSummary[]; isComplete: boolean } {
  const inMemory = useReplicaState((state) => state.records.session);
  const older = useReplicaState((state) => state.olderSummaries);
  useEffect(() => void openAccount().replica.loadSummaries(), []);
  return useMemo(
    () => ({
      sessions: older?.size
        ? newestFirst([...inMemory.values(), ...older.values()])
        : sessionsInOrder(inMemory),
      isComplete: older !== undefined,
    }),
    [inMemory, older],
  );
}

function useDated<C extends DatedCollection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | null | undefined {
  const record = useReplicaState((state) => state.records[collection].get(id ?? ''));
  const [searchedId, setSearchedId] = useState<string>();
  const isAbsent = record === undefined;
  useEffect(() => {
    if (id && isAbsent)
      void openAccount()
        .replica.loadOne(collection, id)
        .then(() => setSearchedId(id));
  }, [collection, id, isAbsent]);
  return record ?? (!id || searchedId === id ? null : undefined);
}

/** `undefined` while it is read from disk, and `null` when there is none. */
export const useSession = (id: string | undefined): Session | null | undefined => useDated('session', id);

/** Plans on these dates, both included, in date order, with the status and `sessionId` that follow from the log. */
export function usePlans(from: LocalDate, to: LocalDate): readonly PlannedWorkout[] | undefined {
  const user = useUser();
  const today = useToday();
  const hasPlans = useLoadedFrom('plannedWorkout', shiftDate(from, -NAMED_PLAN_DAYS));
  const hasSessions = useLoadedFrom('session', shiftDate(from, -NAMED_PLAN_DAYS));
  const plans = useReplicaState((state) => state.records.plannedWorkout);
  const sessions = useReplicaState((state) => state.records.session);

  return useMemo(() => {
    if (!hasPlans || !hasSessions) return undefined;
    const shown = plansBetween(plans, from, to);
    const relevant = sessionsBetween(sessions, user.timeZone, [from, to], shown);
    return settlePlans(shown, relevant, today, user, plans).sort((a, b) =>
      a.date + a.id < b.date + b.id ? -1 : 1,
    );
  }, [hasPlans, hasSessions, plans, sessions, from, to, today, user]);
}

/** `undefined` while it is read from disk, and `null` when there is none. */
export function usePlan(id: string | undefined): PlannedWorkout | null | undefined {
  const stored = useDated('plannedWorkout', id);
  const today = useToday();
  const dayPlans = usePlans(stored?.date ?? today, stored?.date ?? today);
  return stored && dayPlans?.find((plan) => plan.id === id);
}
