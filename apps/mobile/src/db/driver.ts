export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params: SqlValue[];
}

/** The part of expo-sqlite's async database that the app uses. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export async function inTransaction(driver: SqlDriver, statements: readonly Statement[]): Promise<void> {
  try {
    await driver.execAsync('BEGIN');
    for (const { sql, params } of statements) await driver.runAsync(sql, params);
    await driver.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some faults, a full disk among them.
    await driver.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
