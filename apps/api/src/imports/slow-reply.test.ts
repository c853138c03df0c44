import { text } from 'node:stream/consumers';
import type { StreamableFile } from '@nestjs/common';
import { expect, it } from 'vitest';
import { ApiError } from '../http/api-error';
import { replyWhenDone } from './slow-reply';

it('answers quick work as it is', async () => {
  expect(await replyWhenDone(Promise.resolve({ added: 1 }))).toEqual({ added: 1 });
});

it.each([
  [() => ({ added: 1 }), '{"added":1}'],
  [
    () => Promise.reject(new ApiError(422, 'no_activity', 'None.')),
    '{"error":{"code":"no_activity","message":"None."}}',
  ],
])('answers slow work before it ends, with spaces ahead of the JSON', async (end, json) => {
  let release = (): void => undefined;
  const work = new Promise<void>((resolve) => (release = resolve)).then<object>(end);
  const reply = (await replyWhenDone(work, 1)) as StreamableFile;
  release();
  expect((await text(reply.getStream())).split(/^ +/)).toEqual(['', json]);
});
