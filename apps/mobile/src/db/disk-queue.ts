import { inTransaction, type SqlDriver, type SqlValue, type Statement } from './driver';
import { withMark, type WriteMark, type WriteStash } from './write-stash';

const RETRY_MS = 3000;

/**
 * The one way to the database, since overlapping transactions fail. Everything written in one turn of the event
 * loop is one transaction. A write that fails is kept, and goes again ahead of the next one or by itself.
 */
export class DiskQueue {
  private unwritten: Statement[] = [];
  private tail: Promise<unknown> = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly written: WriteMark = { queueId: Math.floor(Math.random() * 2 ** 48), count: 0 };
  private readonly stopStashing: (() => void) | undefined;

  constructor(
    private readonly driver: SqlDriver,
    private readonly onOutcome: (failure: string | undefined) => void,
    private readonly stash?: WriteStash,
  ) {
    this.stopStashing = stash?.onLeave(() => this.stashUnwritten());
  }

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
        await inTransaction(
          this.driver,
          this.stash ? withMark({ after: this.written, statements: batch }) : batch,
        );
      } catch (error) {
        this.onOutcome(error instanceof Error ? error.message : String(error));
        this.retry = setTimeout(() => void this.flush(), RETRY_MS);
        return false;
      }
      this.unwritten.splice(0, batch.length);
      this.written.count += batch.length;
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
    this.stopStashing?.();
    this.stashUnwritten();
    await this.inTurn(() => {
      clearTimeout(this.retry);
      return this.driver.closeAsync();
    });
  }

  private stashUnwritten(): void {
    if (this.unwritten.length === 0) this.stash?.clear();
    else this.stash?.keep({ after: this.written, statements: this.unwritten });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = this.tail.then(job);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
