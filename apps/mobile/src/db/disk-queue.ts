import type { SqlDriver, SqlValue, Statement } from './driver';

const RETRY_MS = 3000;

/**
 * The one way to the database, since overlapping transactions fail. Everything written in one turn of the event
 * loop is one transaction. A write that fails is kept, and goes again ahead of the next one or by itself.
 */
export class DiskQueue {
  private unwritten: Statement[] = [];
  private tail: Promise<unknown> = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly driver: SqlDriver,
    private readonly onOutcome: (failure: string | undefined) => void,
  ) {}

  write(...statements: Statement[]): void {
    this.unwritten.push(...statements);
    void this.flush();
  }

  /** Whether everything written so far is now on disk. */
  flush(): Promise<boolean> {
    return this.inTurn(async () => {
      clearTimeout(this.retry);
      const batch = [...this.unwritten];
      if (batch.length === 0) return true;
      try {
        await this.driver.execAsync('BEGIN');
        for (const { sql, params } of batch) await this.driver.runAsync(sql, params);
        await this.driver.execAsync('COMMIT');
      } catch (error) {
        // SQLite has already rolled back after some faults, a full disk among them.
        await this.driver.execAsync('ROLLBACK').catch(() => undefined);
        this.onOutcome(error instanceof Error ? error.message : String(error));
        this.retry = setTimeout(() => void this.flush(), RETRY_MS);
        return false;
      }
      this.unwritten.splice(0, batch.length);
      this.onOutcome(undefined);
      return true;
    });
  }

  /** Runs after the writes before it. */
  read<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.inTurn(() => this.driver.getAllAsync<Row>(sql, params));
  }

  async close(): Promise<void> {
    await this.flush();
    await this.inTurn(() => {
      clearTimeout(this.retry);
      return this.driver.closeAsync();
    });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = this.tail.then(job);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
