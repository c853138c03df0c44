import { USUAL_WEEKS, type CoachedLog, type DraftReply, type RosterRow } from '@multisport/shared/coaching';
import type {
  Change,
  Collection,
  Exercise,
  Goal,
  Measurement,
  RecordOf,
  User,
} from '@multisport/shared/records';
import type { Insight } from '@multisport/shared/recovery';
import { shiftDate, type LocalDate } from '@multisport/shared/units';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { api, describeApiError, useRecords } from '@/store';
import { athleteKey, cache, callAthlete, forgetAllBut, ROSTER_KEY } from './cache';
import { dropUnsentOfOthers, withUnsent } from './unsent-drafts';

export interface Fetched<Data> {
  /** Absent until it has first arrived. */
  data: Data | undefined;
  failure: string | undefined;
  /** The server does not let this account see it, so trying again is of no use. */
  isRefused: boolean;
  retry: () => void;
}

function useFetched<Data>(options: UseQueryOptions<Data>): Fetched<Data> {
  const { data, error, refetch } = useQuery(options, cache);
  const failure = error ? describeApiError(error) : undefined;
  const isRefused = failure?.status === 403;
  return {
    isRefused,
    data: isRefused ? undefined : data,
    failure: failure?.message,
    retry: () => void refetch(),
  };
}

export function useRoster(weekOffset = 0): Fetched<RosterRow[]> {
  const links = useRecords('coachLink');
  const roster = useFetched<RosterRow[]>({
    queryKey: [...ROSTER_KEY, weekOffset],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const { data } = await api.get<RosterRow[]>('/roster', { params: { weekOffset }, signal });
      const athleteIds = data.map(({ athleteId }) => athleteId);
      forgetAllBut(athleteIds);
      dropUnsentOfOthers(athleteIds);
      return data;
    },
  });
  const ended = new Set(links.flatMap(({ id, status }) => (status === 'revoked' ? id : [])));
  return { ...roster, data: roster.data?.filter(({ linkId }) => !ended.has(linkId)) };
}

/** Keyed under the athlete's records, so that it is fetched again when they change. */
export const useInsights = (athleteId: string, enabled: boolean): Fetched<Insight[]> =>
  useFetched({
    queryKey: athleteKey(athleteId, 'records', 'insights'),
    enabled,
    queryFn: () => callAthlete<Insight[]>('GET', athleteId, '/insights'),
  });

export interface AthleteRecords extends Omit<CoachedLog, 'today' | 'syncedOn'> {
  athlete: User;
  goals: Goal[];
  measurements: Measurement[];
  exercises: Exercise[];
}
export type AthleteLog = AthleteRecords & CoachedLog;

function recordsQuery(
  athleteId: string,
  dates?: { from: LocalDate; to: LocalDate },
): UseQueryOptions<AthleteRecords> {
  return {
    queryKey: athleteKey(athleteId, 'records', dates),
    // Comparing a history with the one before it costs more than drawing it.
    structuralSharing: false,
    async queryFn({ signal }) {
      const { data } = await api.get<{ changes: Change[] }>(`/athletes/${athleteId}/records`, {
        params: dates,
        signal,
      });
      const all = <C extends Collection>(wanted: C): RecordOf<C>[] =>
        data.changes.flatMap((change) => (change.collection === wanted ? [change.data as RecordOf<C>] : []));
      return {
        athlete: all('user')[0] as User,
        plans: all('plannedWorkout'),
        sessions: all('session'),
        comments: all('comment'),
        updates: all('planUpdate'),
        goals: all('goal'),
        measurements: all('measurement'),
        exercises: all('exercise'),
      };
    },
  };
}

/** Far enough ahead for any workout that the athlete asks to move. */
const AHEAD_DAYS = 366;

const reviewQuery = ({ athleteId, weekStart }: RosterRow): UseQueryOptions<AthleteRecords> =>
  recordsQuery(athleteId, {
    from: shiftDate(weekStart, -7 * USUAL_WEEKS),
    to: shiftDate(weekStart, AHEAD_DAYS),
  });

export function useAthleteLog(row: RosterRow, span: 'review' | 'whole'): Fetched<AthleteLog> {
  const { today, syncedOn } = row;
  const { data, ...state } = useFetched(span === 'review' ? reviewQuery(row) : recordsQuery(row.athleteId));
  return { ...state, data: data && { ...data, today, syncedOn } };
}

export const useAthleteDay = (athleteId: string, date: LocalDate): Fetched<AthleteRecords> =>
  useFetched(recordsQuery(athleteId, { from: date, to: date }));

export const draftWeekStart = ({ weekStart }: RosterRow): LocalDate => shiftDate(weekStart, 7);
export const draftKey = (row: RosterRow): unknown[] =>
  athleteKey(row.athleteId, 'draft', draftWeekStart(row));

const draftQuery = (row: RosterRow): UseQueryOptions<DraftReply> => ({
  queryKey: draftKey(row),
  // Edits are written into the cache, and a fetch must not overtake their save.
  staleTime: Infinity,
  async queryFn() {
    const week = { athleteId: row.athleteId, weekStart: draftWeekStart(row) };
    return withUnsent(week, await callAthlete('GET', week.athleteId, `/draft?weekStart=${week.weekStart}`));
  },
});

export const useSavedDraft = (row: RosterRow): Fetched<DraftReply> => useFetched(draftQuery(row));

/** So that "Approve and next" has nothing to wait for. */
export function prefetchReview(row: RosterRow): void {
  void cache.prefetchQuery(reviewQuery(row));
  void cache.prefetchQuery(draftQuery(row));
}
