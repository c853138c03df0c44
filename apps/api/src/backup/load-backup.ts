import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { deletedSignIns } from '../auth/tables';
import { causeOf } from '../core/log-fault';
import { StartupError } from '../core/settings';
import type { Db } from '../db/database';
import { keepServersOut } from '../db/postgres';
import { renewEpoch } from '../sync/epoch';
import { type Backup, BACKUP_FORMAT } from './backup-file';
import { knownMigrations, listTables } from './catalog';

const refusal = (cause: string): StartupError => new StartupError(`${cause} Nothing was changed.`);

async function migrate(tx: Db, module: string, migrations: MigrationMeta[]): Promise<void> {
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into drizzle.${sql.identifier(module)} (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}

/** Foreign keys are set aside meanwhile, so that the order of the tables does not matter. */
async function loadRows(tx: Db, { batches }: Backup): Promise<number> {
  const { rows: keys } = await tx.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  let rowCount = 0;
  for await (const { table, rows } of batches) {
    const target = sql`public.${sql.identifier(table)}`;
    await tx.execute(
      sql`insert into ${target} select * from unnest(${sql.param(rows)}::text[]::${target}[])`,
    );
    rowCount += rows.length;
  }
  for (const { add } of keys) await tx.execute(sql.raw(add));
  return rowCount;
}

/** Rebuilds the tables as the backup's release had them, fills them, and migrates them on to this release. */
async function replaceTables(tx: Db, backup: Backup, known: Map<string, MigrationMeta[]>): Promise<number> {
  const countOf = (module: string): number => backup.header.migrations[module] ?? 0;
  await keepServersOut(tx);
  // The notes of deleted accounts outlive the restore, so that the next start erases those accounts again.
  await tx.execute(sql`create temporary table deletions on commit drop as table ${deletedSignIns}`);
  const tablesBefore = await listTables(tx);
  for (const table of tablesBefore) await tx.execute(sql`drop table ${sql.identifier(table)} cascade`);
  // Waiting jobs concern the data that is being replaced.
  await tx.execute(sql`drop schema if exists pgboss cascade`);

  for (const [module, migrations] of known) {
    await tx.execute(sql`delete from drizzle.${sql.identifier(module)}`);
    await migrate(tx, module, migrations.slice(0, countOf(module)));
  }
  const rowCount = await loadRows(tx, backup);
  for (const [module, migrations] of known) await migrate(tx, module, migrations.slice(countOf(module)));
  await tx.execute(sql`insert into ${deletedSignIns} table deletions on conflict do nothing`);

  const tablesAfter = await listTables(tx);
  const stranger = tablesBefore.find((table) => !tablesAfter.includes(table));
  if (stranger)
    throw refusal(`The table ${stranger} is not one of this release's. Restore into an empty database.`);
  await renewEpoch(tx);
  return rowCount;
}

/** All in one transaction, so that any failure leaves the old data whole. Gives the number of rows. */
export async function loadBackup(db: Db, backup: Backup): Promise<number> {
  const known = knownMigrations();
  const { multisportBackup, migrations } = backup.header;
  const isAhead = Object.entries(migrations).some(
    ([module, count]) => count > (known.get(module)?.length ?? 0),
  );
  if (isAhead || multisportBackup > BACKUP_FORMAT)
    throw refusal('A newer release made this backup. Upgrade first.');
  try {
    return await db.transaction((tx) => replaceTables(tx, backup, known));
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw refusal(`The backup could not be loaded (${(causeOf(error) as Error).message}).`);
  }
}
