import initSqlJs from 'sql.js';
import type { SqlDriver, SqlValue } from '@/db/driver';

export type SqliteFile = SqlDriver & { isFull: boolean };

/** Real SQLite in memory, behind expo-sqlite's async calls. While `isFull`, every write fails. */
export async function sqliteFile(): Promise<SqliteFile> {
  const database = new (await initSqlJs()).Database();
  const file: SqliteFile = {
    isFull: false,
    execAsync: async (sql) => void database.exec(sql),
    async runAsync(sql, params) {
      if (file.isFull) throw new Error('database or disk is full');
      database.run(sql, params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      return database
        .exec(sql, params)
        .flatMap(({ columns, values }) =>
          values.map(
            (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
          ),
        );
    },
    closeAsync: async () => undefined,
  };
  return file;
}
