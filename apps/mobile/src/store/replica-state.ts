import {
  COLLECTION_NAMES,
  isCollection,
  type Change,
  type Collection,
  type RecordOf,
  type SessionSummary,
} from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import type { OutboxEntry } from '@/db/statements';

/** The collections that grow without bound, whose older records stay on disk until a screen asks for them. */
export const DATED_COLLECTIONS = ['session', 'plannedWorkout'] as const;
export type DatedCollection = (typeof DATED_COLLECTIONS)[number];
export const BEGINNING: LocalDate = '1800-01-01';

export interface ReplicaState {
  records: { [C in Collection]: ReadonlyMap<string, RecordOf<C>> };
  /** Every record on or after this date is in `records`. */
  loadedFrom: Record<DatedCollection, LocalDate>;
  /** The Sessions that are not in `records`, once they have been asked for. */
  olderSummaries: ReadonlyMap<string, SessionSummary> | undefined;
  outbox: ReadonlyMap<string, OutboxEntry>;
  deviceValues: Readonly<Record<string, unknown>>;
  isOffline: boolean;
  diskFailure: string | undefined;
}

export const keyOf = ({ collection, id }: Pick<Change, 'collection' | 'id'>): string => `${collection}/${id}`;

export function emptyReplicaState(): ReplicaState {
  return {
    records: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, new Map()]),
    ) as unknown as ReplicaState['records'],
    loadedFrom: { session: BEGINNING, plannedWorkout: BEGINNING },
    olderSummaries: undefined,
    outbox: new Map(),
    deviceValues: {},
    isOffline: false,
    diskFailure: undefined,
  };
}

/** Only the collections that change get a new Map, so the other screens do not redraw. */
export function withChanges(
  state: ReplicaState,
  changes: readonly Change[],
): Pick<ReplicaState, 'records' | 'olderSummaries'> {
  const copies: Partial<Record<Collection, Map<string, unknown>>> = {};
  let summaries: Map<string, SessionSummary> | undefined;
  for (const { collection, id, deleted, data } of changes) {
    if (!isCollection(collection)) continue;
    const records = (copies[collection] ??= new Map<string, unknown>(state.records[collection]));
    if (deleted) records.delete(id);
    else records.set(id, data);
    if (collection === 'session' && state.olderSummaries?.has(id))
      (summaries ??= new Map(state.olderSummaries)).delete(id);
  }
  return {
    records: { ...state.records, ...copies } as ReplicaState['records'],
    olderSummaries: summaries ?? state.olderSummaries,
  };
}
