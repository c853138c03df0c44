import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { Method } from 'axios';
import { api, describeApiError, onAccountClose, onOwnerChange } from '@/store';

export const ROSTER_KEY = ['roster'];
export const athleteKey = (athleteId: string, ...rest: unknown[]): unknown[] => [
  'athlete',
  athleteId,
  ...rest,
];

/** A refusal means that the link has ended, which the roster then shows. */
function noteRefusal(error: unknown): void {
  if (describeApiError(error).status === 403) void cache.invalidateQueries({ queryKey: ROSTER_KEY });
}

/** A coach's view of their athletes. It lives in memory only, so nothing of theirs outlasts a link. */
export const cache: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noteRefusal }),
  // Change events say when to fetch again, and a reopened stream says that the server is back.
  defaultOptions: {
    queries: { staleTime: 60_000, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again what is shown of one athlete, or of all. A draft is the coach's own, and stays. */
export async function refresh(athleteId?: string): Promise<void> {
  await cache.invalidateQueries({
    predicate: ({ queryKey: [kind, id, part], state }) =>
      kind === 'roster' || ((part === 'records' || state.status === 'error') && id === (athleteId ?? id)),
  });
}

export function forgetAllBut(athleteIds: readonly string[]): void {
  cache.removeQueries({
    predicate: ({ queryKey: [kind, id] }) => kind === 'athlete' && !athleteIds.includes(id as string),
  });
}

export async function callAthlete<Reply>(
  method: Method,
  athleteId: string,
  path: string,
  data?: unknown,
): Promise<Reply> {
  try {
    return (await api.request<Reply>({ method, url: `/athletes/${athleteId}${path}`, data })).data;
  } catch (error) {
    noteRefusal(error);
    throw error;
  }
}

/** A call that changes the athlete's records, which are shown anew by the time it ends. */
export const changeAthlete = <Reply>(...call: Parameters<typeof callAthlete>): Promise<Reply> =>
  callAthlete<Reply>(...call).finally(() => refresh(call[1]));

onOwnerChange((ownerId) => void refresh(ownerId));
onAccountClose(() => cache.clear());
