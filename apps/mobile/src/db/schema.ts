import type { SqlDriver } from './driver';

/** Append only: a file at `user_version` n has had the first n of these. */
const MIGRATIONS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     format INTEGER NOT NULL,
     date TEXT,
     sport TEXT,
     data TEXT, -- NULL on a tombstone
     PRIMARY KEY (collection, id)
   );
   CREATE INDEX records_by_date ON records (collection, date, id);
   CREATE INDEX records_by_sport ON records (collection, sport, date);
   CREATE TABLE outbox (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     refusal TEXT,
     server_copy TEXT, -- the last change that the server is known to hold, which Discard restores
     PRIMARY KEY (collection, id)
   );
   CREATE TABLE journal (seq INTEGER PRIMARY KEY, name TEXT NOT NULL, entry TEXT NOT NULL);
   CREATE INDEX journal_by_name ON journal (name, seq);
   CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export async function migrateSchema(driver: SqlDriver): Promise<void> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  // A browser pays for each page that it writes, and a Session is about as large as a default one.
  if (!row?.user_version) await driver.execAsync('PRAGMA page_size = 16384');
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version++) {
    await driver.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
}

/** For a read that also gives the file's version. Nearly every file is current, so the check costs no trip of its own. */
export async function readMigrated<T extends { schemaVersion: number }>(
  driver: SqlDriver,
  read: () => Promise<T>,
): Promise<T> {
  const early = await read().catch(() => undefined);
  if (early && early.schemaVersion >= MIGRATIONS.length) return early;
  await migrateSchema(driver);
  return read();
}
