import type { Change, Collection } from '@multisport/shared/records';

export type Fields = Record<string, unknown>;

export type Author =
  /** One of the owner's devices, through a push. */
  | { kind: 'device'; deviceId: string }
  /** Writes the planner's fields of the plans that this coach assigns. The caller checks the link. */
  | { kind: 'coach'; coachId: string }
  /** The server on someone's behalf, as in an import: a new edit that may set any field. */
  | { kind: 'server' }
  /** Worked out from other records, so it leaves `updatedAt` alone and never beats a person's edit. */
  | { kind: 'derived'; by: string };

/** When a change was made, in epoch milliseconds, and the device that breaks a tie. */
export type Stamp = [atMs: number, deviceId: string];

export interface Stamps {
  /** The last edit. On a coach's plan, the athlete's last. */
  edit: Stamp;
  /** Only on a coach's plan: the coach's last edit. */
  planner?: number;
  /** Changes that came dated in the future, as sent and as capped, by which their retries are known. */
  capped?: [sentMs: number, ...stored: Stamp][];
}

/** A record as it is stored. A tombstone has no data. */
export interface Version {
  collection: Collection;
  id: string;
  stamps: Stamps;
  data: Fields | undefined;
}

export const keyOf = (record: { collection: string; id: string }): string =>
  `${record.collection}/${record.id}`;

export const updatedAtOf = ({ edit, planner = 0 }: Stamps): number => Math.max(edit[0], planner);

export function changeOf({ collection, id, stamps, data }: Version): Change {
  return { collection, id, updatedAt: updatedAtOf(stamps), ...(data ? { data } : { deleted: true }) };
}

/** Refuses one change, and leaves the rest of its batch to land. */
export class Refused extends Error {
  constructor(
    readonly code: 'invalid' | 'stale' | 'forbidden',
    message: string,
  ) {
    super(message);
  }
}
