import { expect, it } from 'vitest';
import type { RoutePoint } from '../records';
import { bandedLines, heartRateBanding, paceBanding, replayFrameAt, trackOf, type Track } from '.';

function trackFrom(count: number, at: (second: number) => Partial<RoutePoint>): Track {
  const track = trackOf(Array.from({ length: count }, (_, t) => ({ t, ...at(t) })));
  if (!track) throw new Error('There is nothing to replay.');
  return track;
}

it('has nothing to replay indoors', () => {
  expect(
    trackOf([
      { t: 0, hr: 120 },
      { t: 1, lat: 1, lng: 1 },
    ]),
  ).toBeUndefined();
});

it('follows a route north and then east, between its points and through a pause', () => {
  const track = trackFrom(201, (t) => ({
    t: t > 100 ? t + 900 : t,
    lat: Math.min(t, 100) / 30_000,
    lng: Math.max(0, t - 100) / 30_000,
  }));
  expect(replayFrameAt(track, 30.5, 50)).toMatchObject({
    lat: expect.closeTo(30.5 / 30_000, 9),
    lng: 0,
    bearing: 0,
  });
  expect(replayFrameAt(track, 150, 50).bearing).toBe(90);
  expect(replayFrameAt(track, 9999, 50).lng).toBeCloseTo(100 / 30_000, 9);
});

it('crosses the date line the short way, and thins a day-long recording', () => {
  const track = trackFrom(86_400, (t) => ({ lat: 0, lng: ((359.5 + t / 86_400) % 360) - 180 }));
  expect(track.length).toBeLessThanOrEqual(5001);
  expect(track.at(-1)?.lng).toBeCloseTo(180.5, 3);
});

it('colours by heart-rate zone, leaving a lost strap uncoloured', () => {
  const track = trackFrom(30, (t) => ({ lat: t / 30_000, lng: 0, hr: [120, 0, 171][Math.floor(t / 10)] }));
  const lines = bandedLines(track, heartRateBanding(190));
  expect(lines.map(({ band, line }) => [band, line.length])).toEqual([
    [2, 10],
    [undefined, 11],
    [5, 11],
  ]);
});

it('colours a steady pace as one band, and a change of pace from end to end', () => {
  const bandsOf = (track: Track) => bandedLines(track, paceBanding(track)).map(({ band }) => band);
  expect(bandsOf(trackFrom(200, (t) => ({ lat: t / 30_000, lng: 0 })))).toEqual([3]);
  expect(bandsOf(trackFrom(200, (t) => ({ lat: (t + Math.max(0, t - 100)) / 30_000, lng: 0 })))).toEqual([
    1, 2, 3, 4, 5,
  ]);
});
