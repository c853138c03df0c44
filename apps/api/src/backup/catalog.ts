import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import type { Db } from '../db/database';
import { moduleMigrations } from '../db/migrations';

/** Asked of the database, so that no module's table can be left out. The job queue has a schema of its own. */
export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** This release's migrations by module, in the order in which they run. */
export const knownMigrations = (): Map<string, MigrationMeta[]> =>
  new Map(moduleMigrations().map((config) => [config.migrationsTable ?? '', readMigrationFiles(config)]));
