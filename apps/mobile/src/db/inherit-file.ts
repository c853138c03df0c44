import type { SqlDriver } from './driver';
import { migrateSchema } from './schema';

/** Few, since a row may be a Route. */
const PAGE_ROWS = 50;

async function copyTable(
  from: SqlDriver,
  to: SqlDriver,
  table: string,
  rewrite: (json: string) => string,
): Promise<void> {
  const columns = await from.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const names = columns.map(({ name }) => name).join();
  const values = columns.map((_, index) => `value ->> ${index}`).join();
  for (let after = 0; ;) {
    const [page] = await from.getAllAsync<{ last: number | null; list: string }>(
      `SELECT max(at) AS last, json_group_array(json_array(${names})) AS list
       FROM (SELECT rowid AS at, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS})`,
      [after],
    );
    if (!page?.last) return;
    await to.runAsync(`INSERT OR REPLACE INTO ${table} (${names}) SELECT ${values} FROM json_each(?)`, [
      rewrite(page.list),
    ]);
    after = page.last;
  }
}

/** Copies all of one account's file into another's, with the heir's id wherever the old one stood. It can be repeated. */
export async function inheritFile(
  old: { file: SqlDriver; userId: string },
  heir: { file: SqlDriver; userId: string },
): Promise<void> {
  await migrateSchema(old.file);
  await migrateSchema(heir.file);
  const tables = await old.file.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  for (const { name } of tables) {
    await copyTable(old.file, heir.file, name, (json) => json.split(old.userId).join(heir.userId));
  }
}
