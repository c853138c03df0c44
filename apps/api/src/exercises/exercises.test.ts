import { exerciseSchema } from '@multisport/shared/records';
import { afterAll, expect, it } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.close());

const get = (path: string, headers?: Record<string, string>): Promise<Response> =>
  fetch(new URL(path, server.url), { headers });
const exercises = z.array(exerciseSchema).parse(await (await get('/api/exercises')).json());

it('lists the built-in exercises with their text', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(240);
  expect(exercises.find(({ id }) => id === 'back-squat')).toMatchObject({
    name: 'Back squat',
    equipment: ['barbell'],
    formCues: expect.arrayContaining(['Knees track over toes']),
  });
});

it('serves every picture and video without a token', async () => {
  for (const { imageUrls, videoUrl = '' } of exercises) {
    const replies = await Promise.all([...imageUrls, videoUrl].map((url) => get(url)));
    await Promise.all(replies.map((reply) => reply.arrayBuffer()));
    expect(
      replies.map((reply) => reply.headers.get('content-type')),
      videoUrl,
    ).toEqual(['image/webp', 'image/webp', 'video/mp4']);
  }
});

it('serves part of a video, as iOS requires', async () => {
  const reply = await get('/api/exercises/media/deadlift.mp4', { range: 'bytes=4-7' });
  expect([reply.status, await reply.text()]).toEqual([206, 'ftyp']);
});

it.each(['nothing.mp4', '..%2F..%2Fpackage.json'])('has no media file %s', async (file) => {
  expect((await get(`/api/exercises/media/${file}`)).status).toBe(404);
});
