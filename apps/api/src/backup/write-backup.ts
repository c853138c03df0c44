import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { BACKUP_FORMAT, type Batch, saveBackup } from './backup-file';
import { knownMigrations, listTables } from './catalog';

/** One row can be several megabytes. */
const FETCH_BATCH = sql.raw('fetch 100 from backup');

/** From the database and not from this release, since a newer server may have migrated it further. */
async function countMigrations(tx: Db): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const module of knownMigrations().keys()) {
    counts[module] = await tx.$count(sql`drizzle.${sql.identifier(module)}`);
  }
  return counts;
}

/** Writes the database as it stood at one instant, and gives the number of rows. */
export function writeBackup(db: Db, secret: string, file: string): Promise<number> {
  let rowCount = 0;
  async function* batchesOf(tx: Db): AsyncGenerator<Batch> {
    for (const table of await listTables(tx)) {
      await tx.execute(
        sql`declare backup no scroll cursor for select (source.*)::text from ${sql.identifier(table)} source`,
      );
      for (;;) {
        const { rows } = await tx.execute<Record<string, string>>(FETCH_BATCH);
        if (rows.length === 0) break;
        rowCount += rows.length;
        yield { table, rows: rows.flatMap((row) => Object.values(row)) };
      }
      await tx.execute(sql`close backup`);
    }
  }

  return db.transaction(
    async (tx) => {
      await tx.execute(sql`set local datestyle = iso`);
      const migrations = await countMigrations(tx);
      const header = {
        multisportBackup: BACKUP_FORMAT,
        createdAt: new Date().toISOString(),
        secret,
        migrations,
      };
      await saveBackup(file, { header, batches: batchesOf(tx) });
      return rowCount;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
