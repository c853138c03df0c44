import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { StreamableFile } from '@nestjs/common';
import { logFault } from '../core/log-fault';
import { ApiError } from '../http/api-error';

const BEAT_MS = 20_000;

/**
 * A ten-year export takes minutes, and phones and proxies hang up after one of silence. Work that outlasts a
 * beat is therefore answered 200 at once, with a space at each beat and the JSON, or its error, at the end.
 */
export async function replyWhenDone<T extends object>(
  work: Promise<T>,
  beatMs = BEAT_MS,
): Promise<T | StreamableFile> {
  const withinBeat = <R>(awaited: Promise<R>): Promise<R | undefined> =>
    Promise.race([awaited, sleep(beatMs, undefined, { ref: false })]);
  const quick = await withinBeat(work);
  if (quick) return quick;

  const outcome = work.catch((error: unknown) => {
    if (error instanceof ApiError) return { error: { code: error.code, message: error.message } };
    logFault('Imports', error);
    return { error: { code: 'internal', message: 'The server could not finish the import. Try again.' } };
  });
  async function* beats(): AsyncGenerator<string> {
    let result: object | undefined;
    while (!result) {
      yield ' ';
      result = await withinBeat(outcome);
    }
    yield JSON.stringify(result);
  }
  return new StreamableFile(Readable.from(beats(), { objectMode: false }), { type: 'application/json' });
}
