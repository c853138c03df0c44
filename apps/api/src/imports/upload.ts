import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { IMPORT_LIMITS } from '@multisport/shared/records';
import { startsAsZip } from './archive';
import { tooLarge } from './import-problem';

export interface Upload {
  path: string;
  sizeBytes: number;
  isZip: boolean;
  discard: () => Promise<void>;
}

const SIGNATURE_BYTES = 4;

/** Writes a request's body to disk, since an export can be larger than memory, and stops once it is over a limit. */
export async function receiveUpload(body: Readable, declaredBytes: number): Promise<Upload> {
  const folder = await mkdtemp(join(tmpdir(), 'multisport-import-'));
  const discard = (): Promise<void> => rm(folder, { recursive: true, force: true, maxRetries: 3 });
  const upload = { path: join(folder, 'upload'), sizeBytes: 0, isZip: false, discard };
  let head = Buffer.alloc(0);
  async function* checked(): AsyncGenerator<Buffer> {
    if (declaredBytes > IMPORT_LIMITS.uploadBytes) throw tooLarge('This file', IMPORT_LIMITS.uploadBytes);
    // The request must outlive a refusal, or the refusal could not be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, chunk]);
      upload.sizeBytes += chunk.length;
      upload.isZip = startsAsZip(head);
      const limitBytes =
        upload.isZip || head.length < SIGNATURE_BYTES ? IMPORT_LIMITS.uploadBytes : IMPORT_LIMITS.xmlBytes;
      if (Math.max(upload.sizeBytes, declaredBytes) > limitBytes) throw tooLarge('This file', limitBytes);
      yield chunk;
    }
  }
  try {
    await pipeline(checked, createWriteStream(upload.path));
    return upload;
  } catch (error) {
    body.resume();
    await discard();
    throw error;
  }
}
