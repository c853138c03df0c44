import { expect, test } from 'vitest';
import { sessionOn } from '../fixtures';
import { firstKmOffBikeSec, streamCharts } from '.';

/** Ten minutes at 10 m/s, a minute standing, then 4 m/s. */
const brick = Array.from({ length: 1261 }, (_, t) => ({
  t,
  hr: 150,
  alt: 12 + (t % 2),
  distanceM: 10 * Math.min(t, 600) + 4 * Math.max(0, t - 660),
}));

test('only what was measured is charted, at a size that can be drawn', () => {
  const charts = streamCharts(brick, 'triathlon');
  expect(charts.map((chart) => chart.kind)).toEqual(['pace', 'hr']);
  expect(charts[1].points).toHaveLength(160);
  expect(streamCharts([], 'run')).toEqual([]);
});

test('a stop does not flatten the pace chart', () => {
  const run = Array.from({ length: 900 }, (_, t) => ({
    t,
    distanceM: 4 * Math.min(t, 780) + 0.5 * Math.max(0, t - 780),
  }));
  expect(Math.min(...streamCharts(run, 'run')[0].points.map(({ y }) => y))).toBeGreaterThan(1.7);
});

test('the first kilometre off the bike starts after the transition', () => {
  const legs = [
    ['bike', 600],
    ['transition', 60],
    ['run', 600],
  ].map(([sport, durationSec]) => ({ sport, durationSec }));
  const session = sessionOn('2026-03-10', 'triathlon', { durationSec: 1260, legs });
  expect(firstKmOffBikeSec(session, brick)).toBe(250);
  expect(firstKmOffBikeSec({ ...session, elapsedSec: 1500 }, brick)).toBeUndefined();
});
