import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metricsSchema, type RoutePoint } from '../records';
import { M_PER_MILE } from '../units';
import { metresBetween, readingsOver, seriesOf, splitsOf, summarizeRecording } from '.';

const recording = (count: number, at: (second: number) => Partial<RoutePoint>): RoutePoint[] =>
  Array.from({ length: count }, (_, t) => ({ t, ...at(t) }));

describe('summarizeRecording', () => {
  it('weights power as in the worked example', () => {
    const points = recording(1200, (t) => ({ watts: t < 600 ? 300 : 100 }));
    const { metrics } = summarizeRecording(points, { sport: 'bike', thresholds: { ftpW: 250 } });
    expect(metrics).toEqual({
      avgWatts: 200,
      maxWatts: 300,
      weightedWatts: 252.4,
      workKj: 240,
      bestWatts: { 5: 300, 60: 300, 300: 300, 1200: 200 },
      powerZoneSec: [600, 0, 0, 0, 600],
    });
  });

  it('leaves a pause out of the time and the means, but not out of a best effort', () => {
    const points = recording(401, (t) => ({ t: t > 200 ? t + 600 : t, distanceM: t * 4, hr: 152 }));
    const summary = summarizeRecording(points, { sport: 'run', thresholds: { maxHr: 190 } });
    expect(summary).toMatchObject({ movingSec: 400, distanceM: 1600, avgHr: 152, maxHr: 152 });
    expect(summary.metrics.hrZoneSec).toEqual([0, 0, 0, 401, 0]);
    expect(summary.metrics.zoneDistanceM).toEqual([0, 0, 0, 1600, 0]);
    expect(summary.metrics.bestEffortSec).toEqual({ 400: 100, 1000: 850 });
  });

  it('puts distance in zones by pace where a threshold is set', () => {
    const points = recording(701, (t) => ({ distanceM: t / 0.35, hr: 180 }));
    const thresholds = { maxHr: 190, thresholdPaceSecPerKm: 300 };
    const { metrics } = summarizeRecording(points, { sport: 'run', thresholds });
    expect(metrics.zoneDistanceM).toEqual([0, 2000, 0, 0, 0]);
  });

  it('measures by position where the device counts no distance, and ignores altimeter noise', () => {
    const points = recording(101, (t) => ({
      lat: t / 10_000,
      lng: 0,
      alt: 100 + (t % 2) + (t > 50 ? 30 : 0),
    }));
    const summary = summarizeRecording(points, { sport: 'bike', thresholds: {} });
    expect(summary.distanceM).toBe(1112);
    expect(summary.metrics.elevationGainM).toBe(31);
  });

  it('skips a lost heart-rate strap', () => {
    expect(readingsOver(recording(10, (t) => ({ hr: t < 5 ? 0 : 140 })))).toEqual({ avgHr: 140, maxHr: 140 });
  });
});

it('measures across the date line', () => {
  expect(metresBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 1);
});

it('splits by kilometre or mile, with a shorter last one', () => {
  const points = recording(626, (t) => ({ distanceM: t * 4, hr: t < 250 ? 140 : 160 }));
  expect(splitsOf(points, 1000)).toMatchObject([
    { distanceM: 1000, durationSec: 250, avgHr: 140 },
    { distanceM: 1000, durationSec: 250, avgHr: 160 },
    { distanceM: 500, durationSec: 125 },
  ]);
  expect(splitsOf(points, M_PER_MILE)[0]?.durationSec).toBe(402.3);
});

it('gives storable metrics, splits that add up and a bounded series for any recording', () => {
  const step = fc.record(
    { gap: fc.nat(90), metres: fc.nat(300), hr: fc.nat(255), watts: fc.nat(1500) },
    { requiredKeys: ['gap'] },
  );
  const property = fc.property(fc.array(step, { maxLength: 120 }), (steps) => {
    let [t, reachedM] = [0, 0];
    const points = steps.map(({ gap, metres, ...sensors }) => ({
      t: (t += gap),
      distanceM: metres === undefined ? undefined : (reachedM += metres),
      ...sensors,
    }));
    const summary = summarizeRecording(points, { sport: 'run', thresholds: { maxHr: 190 } });
    expect(metricsSchema.safeParse(summary.metrics).error).toBeUndefined();
    const splitM = splitsOf(points, 100).reduce((sum, split) => sum + split.distanceM, 0);
    expect(Math.abs(splitM - (summary.distanceM ?? 0))).toBeLessThanOrEqual(2);
    const series = seriesOf(points, 20);
    expect(series.length).toBeLessThanOrEqual(20);
    expect(series.length > 0).toBe(points.length > 0);
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
