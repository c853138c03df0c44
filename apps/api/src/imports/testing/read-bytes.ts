import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ImportAnswers } from '@multisport/shared/records';
import { readFile, type ReadResult } from '../read-file';

/** Reads a file as a worker does, but on this thread. */
export async function readBytes(file: Uint8Array | string, answers: ImportAnswers = {}): Promise<ReadResult> {
  const folder = await mkdtemp(join(tmpdir(), 'multisport-test-'));
  const source = {
    name: 'file',
    path: join(folder, 'file'),
    offset: 0,
    storedBytes: Buffer.byteLength(file),
    isDeflated: false,
  };
  await writeFile(source.path, file);
  return readFile({ source, athlete: {}, answers }).finally(() => rm(folder, { recursive: true }));
}
