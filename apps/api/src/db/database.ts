import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database or a transaction, on either driver. */
export type Db = PgDatabase<RowsResult>;

export abstract class Database {
  /** The embedded database has one connection, so using this inside a transaction hangs: use the transaction. */
  abstract readonly db: Db;
  abstract readonly isEmbedded: boolean;
  abstract readonly jobConnection: ConstructorOptions;
  /** `onGap` is called after a lost connection is back, since notifications were missed meanwhile. */
  abstract listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  abstract close(): Promise<void>;
}
