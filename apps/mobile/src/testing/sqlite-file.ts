import initSqlJs from 'sql.js';
import type { SqlDriver, SqlValue } from '@/db/driver';

/** Real SQLite in memory, behind expo-sqlite's async calls. */
export async function sqliteFile(): Promise<SqlDriver> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => void database.run(sql, params),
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
}
