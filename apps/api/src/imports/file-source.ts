import { createReadStream } from 'node:fs';
import { pipeline, type Readable, Transform } from 'node:stream';
import { crc32, createGunzip, createInflateRaw } from 'node:zlib';
import { ImportProblem, tooLarge, truncated } from './import-problem';

/** Where one file's bytes lie: the whole upload, or an entry of a ZIP. */
export interface FileSource {
  name: string;
  path: string;
  offset: number;
  storedBytes: number;
  isDeflated: boolean;
  /** The CRC-32 that a ZIP notes for its entry. */
  checksum?: number;
}

export interface OpenedFile {
  /** Its first bytes, unpacked, to tell the format by. */
  head: Buffer;
  /** All of it, unpacked. Throws as soon as more than `limitBytes` come out. */
  chunks(limitBytes: number): AsyncIterable<Buffer>;
}

const HEAD_BYTES = 32 * 1024;
/** Training files pack about 30 to 1. Far beyond that, a small upload would cost minutes to unpack. */
const MAX_PACKING = 500;
const ALWAYS_ALLOWED_BYTES = 1024 * 1024;

/** Errors reach the reader through the last stream, so the callback has nothing to do. */
const through = (from: Readable, filter: NodeJS.ReadWriteStream & Readable): Readable =>
  pipeline(from, filter, () => undefined);

const damaged = (): ImportProblem =>
  new ImportProblem('damaged_file', 'This compressed file is damaged. Export it again.');

/** A damaged entry often still unpacks and parses, with other numbers in it. */
function checking(expected: number): Transform {
  let checksum = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, pass) {
      checksum = crc32(chunk, checksum);
      pass(null, chunk);
    },
    flush: (finish) => finish(checksum === expected ? null : damaged()),
  });
}

async function* bytesOf(source: FileSource, isGzipped: boolean): AsyncGenerator<Buffer> {
  const { path, offset, storedBytes } = source;
  if (storedBytes === 0) return;
  let stream: Readable = createReadStream(path, { start: offset, end: offset + storedBytes - 1 });
  if (source.isDeflated) stream = through(stream, createInflateRaw());
  if (source.checksum !== undefined) stream = through(stream, checking(source.checksum));
  if (isGzipped) stream = through(stream, createGunzip({ chunkSize: 64 * 1024 }));
  try {
    yield* stream;
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!code.startsWith('Z_')) throw error;
    if (code === 'Z_BUF_ERROR') throw truncated('compressed');
    throw damaged();
  }
}

async function headOf(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of chunks) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) break;
  }
  return head;
}

export async function openFile(source: FileSource): Promise<OpenedFile> {
  const stored = await headOf(bytesOf(source, false));
  const isGzipped = stored[0] === 0x1f && stored[1] === 0x8b;
  return {
    head: isGzipped ? await headOf(bytesOf(source, true)) : stored,
    async *chunks(limitBytes) {
      const isPacked = isGzipped || source.isDeflated;
      if (!isPacked && source.storedBytes > limitBytes) throw tooLarge('This file', limitBytes);
      let countBytes = 0;
      for await (const chunk of bytesOf(source, isGzipped)) {
        countBytes += chunk.length;
        if (countBytes > limitBytes) throw tooLarge('Unpacked, this file', limitBytes);
        if (countBytes > ALWAYS_ALLOWED_BYTES + MAX_PACKING * source.storedBytes)
          throw new ImportProblem(
            'too_large',
            `Unpacked, this file is too large: the limit is ${MAX_PACKING} times its packed size.`,
          );
        yield chunk;
      }
    },
  };
}
