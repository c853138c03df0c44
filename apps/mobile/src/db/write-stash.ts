import { inTransaction, type SqlDriver, type Statement } from './driver';
import { putDeviceValue } from './statements';

/** How many of one queue's statements are in the file. Each of its transactions records this. */
export interface WriteMark {
  queueId: number;
  count: number;
}

/** The statements that came after `after`. Some may have reached the file since. */
export interface StashedWrites {
  after: WriteMark;
  statements: Statement[];
}

/** Somewhere that can be written to at once, for what the disk has not confirmed when the app leaves the screen. */
export interface WriteStash {
  onLeave(listener: () => void): () => void;
  read(): StashedWrites | undefined;
  keep(writes: StashedWrites): void;
  clear(): void;
}

const WRITE_MARK = 'writeMark';

export const withMark = ({ after, statements }: StashedWrites): Statement[] => [
  ...statements,
  putDeviceValue(WRITE_MARK, { ...after, count: after.count + statements.length }),
];

async function replay(driver: SqlDriver, { after, statements }: StashedWrites): Promise<void> {
  const [written] = await driver.getAllAsync<{ count: number }>(
    "SELECT value ->> 'count' AS count FROM device_values WHERE key = ? AND value ->> 'queueId' = ?",
    [WRITE_MARK, after.queueId],
  );
  const count = written?.count ?? after.count;
  const missing = statements.slice(count - after.count);
  await inTransaction(driver, withMark({ after: { ...after, count }, statements: missing }));
}

/** Writes, exactly once, what the last launch left unwritten. It runs ahead of any migration, which the statements predate. */
export async function finishStashedWrites(driver: SqlDriver, stash: WriteStash): Promise<void> {
  const writes = stash.read();
  if (!writes) return;
  // A disk that is still full must not keep the account from opening.
  await replay(driver, writes).catch(() => undefined);
  stash.clear();
}
