import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { renewEpoch } from '../sync/epoch';

export interface Snapshot {
  /** Puts every table back as it was. `isMarked: false` is an operator who does not renew the epoch. */
  restore(options?: { isMarked: boolean }): Promise<void>;
}

/** The server's own tables, without those of the job queue and the migrations. */
async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** A backup of a running server, kept in its own database. */
export async function takeSnapshot(db: Db): Promise<Snapshot> {
  const schema = sql.identifier(`snapshot ${crypto.randomUUID()}`);
  const tables = (await tableNames(db)).map((name) => sql.identifier(name));
  await db.execute(sql`create schema ${schema}`);
  for (const table of tables) await db.execute(sql`create table ${schema}.${table} as table ${table}`);
  return {
    restore: ({ isMarked } = { isMarked: true }) =>
      db.transaction(async (tx) => {
        // Turns foreign keys off, so that the tables can be filled in any order.
        await tx.execute(sql`set local session_replication_role = replica`);
        for (const table of tables) {
          await tx.execute(sql`delete from ${table}`);
          await tx.execute(sql`insert into ${table} table ${schema}.${table}`);
        }
        if (isMarked) await renewEpoch(tx);
      }),
  };
}
