import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { StartupError } from '../core/settings';
import { flushPath } from '../db/durable-fs';

// A backup is gzipped JSON lines: a header, then batches. gzip's checksum shows a file that is cut short or changed.

export const BACKUP_FORMAT = 1;

const headerSchema = z.object({
  multisportBackup: z.int(),
  createdAt: z.iso.datetime(),
  secret: z.string().min(1),
  /** How many of each module's migrations had run. */
  migrations: z.record(z.string(), z.int().min(0)),
});
/** Each row is in PostgreSQL's own text form, which keeps every value exactly. */
const batchSchema = z.object({ table: z.string(), rows: z.array(z.string()) });

export type Batch = z.infer<typeof batchSchema>;
export interface Backup {
  header: z.infer<typeof headerSchema>;
  batches: AsyncIterable<Batch>;
}

/** Written aside and moved into place, so that a failure leaves an earlier backup of that name whole. */
export async function saveBackup(file: string, { header, batches }: Backup): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
  }
  const draft = `${file}.${crypto.randomUUID().slice(0, 8)}.part`;
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true }));
    await rename(draft, file);
    flushPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}

export async function openBackup(file: string): Promise<Backup> {
  // An error in any of these surfaces where the last is read.
  const stream = connect(createReadStream(file), createGunzip(), split(), () => undefined);
  const lines: AsyncIterator<string> = stream[Symbol.asyncIterator]();

  async function readLine<Schema extends z.ZodType>(schema: Schema): Promise<z.output<Schema> | undefined> {
    try {
      const { done, value } = await lines.next();
      return done ? undefined : schema.parse(JSON.parse(value));
    } catch (error) {
      const { syscall, message } = error as NodeJS.ErrnoException;
      const cause = syscall ? `cannot be read (${message})` : 'is damaged, or is not a Multisport backup';
      throw new StartupError(`${file} ${cause}. Nothing was changed.`);
    }
  }
  async function* batches(): AsyncGenerator<Batch> {
    for (let batch = await readLine(batchSchema); batch; batch = await readLine(batchSchema)) yield batch;
  }

  const header = await readLine(headerSchema);
  if (!header) throw new StartupError(`${file} is empty. Nothing was changed.`);
  return { header, batches: batches() };
}
