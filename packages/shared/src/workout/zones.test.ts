import { expect, test } from 'vitest';
import {
  maxHrOf,
  stepEffort,
  thresholdsOf,
  typicalOn,
  ZONE_SCALES,
  zoneEffort,
  zoneOfStep,
  zoneOn,
  ZONES,
} from '.';

const interval = (metric, low, high) => ({
  kind: 'interval',
  durationSec: 300,
  targets: [{ metric, low, high }],
});

test.each([
  ['pctMaxHr', [59.9, 60, 69.9, 70, 79.9, 80, 89.9, 90]],
  ['pctThresholdPace', [129.1, 129, 114, 113.9, 106, 105.9, 99, 98.9]],
  ['pctFtp', [55, 55.1, 75, 75.1, 90, 90.1, 105, 105.1]],
  ['cssOffsetSec', [15.1, 15, 8, 7.9, 3, 2.9, -2, -2.1]],
  ['rpe', [2, 3, 4, 5, 6, 7, 8, 9]],
])('each %s boundary falls on its stated side', (basis, values) => {
  expect(values.map((value) => zoneOn(basis, value))).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
});

test.each(Object.keys(ZONE_SCALES))('the typical %s of each zone lies in it', (basis) => {
  expect(ZONES.map((zone) => zoneOn(basis, typicalOn(basis, zone)))).toEqual(ZONES);
});

test('a max of 190 has boundaries at 114, 133, 152 and 171, each in the higher zone', () => {
  const edges = [2, 3, 4, 5].map((zone) => zoneEffort(zone, 'gym', { maxHr: 190 }).low);
  expect(edges).toEqual([114, 133, 152, 171]);
  expect(edges.map((bpm) => zoneOn('pctMaxHr', 100 * (bpm / 190)))).toEqual([2, 3, 4, 5]);
});

test('max heart rate is the athlete’s own, else 220 − age, else 190', () => {
  expect(
    [{ maxHr: 201, birthYear: 1990 }, { birthYear: 1990 }, {}].map((athlete) => maxHrOf(athlete, 2026)),
  ).toEqual([201, 184, 190]);
});

test.each([1900, 2100])('a birth year of %i still gives thresholds that can be stored', (birthYear) => {
  const { maxHr } = thresholdsOf({ birthYear }, 2026);
  expect(maxHr >= 100 && maxHr <= 220).toBe(true);
});

test('a zone is pace, power or CSS where set, then heart rate, then RPE', () => {
  const all = { maxHr: 190, thresholdPaceSecPerKm: 300, ftpW: 200, cssSecPer100m: 100 };
  expect(zoneEffort(2, 'run', all)).toEqual({
    kind: 'secPerM',
    low: expect.closeTo(0.342, 6),
    high: expect.closeTo(0.387, 6),
  });
  expect(zoneEffort(4, 'bike', all)).toEqual({ kind: 'watts', low: 180, high: 210 });
  expect(zoneEffort(4, 'swim', all)).toEqual({ kind: 'secPerM', low: 0.98, high: 1.03 });
  expect(zoneEffort(4, 'bike', { maxHr: 190, thresholdPaceSecPerKm: 300 }).kind).toBe('bpm');
  expect(zoneEffort(4, 'run', {})).toEqual({ kind: 'rpe', low: 7, high: 8 });
});

test('a step’s target wins over its zone, and falls back to it without the threshold', () => {
  const sweetSpot = { ...interval('pctFtp', 88, 94), zone: 4 };
  expect(stepEffort(sweetSpot, 'bike', { ftpW: 250 })).toEqual({ kind: 'watts', low: 220, high: 235 });
  expect(stepEffort(sweetSpot, 'bike', { maxHr: 190 })).toEqual({ kind: 'bpm', low: 152, high: 171 });
  expect(stepEffort(interval('cadence', 90), 'bike', { ftpW: 250 })).toBeUndefined();
});

test('watts and pace have a zone only against a threshold', () => {
  expect([zoneOfStep(interval('watts', 240), { ftpW: 250 }), zoneOfStep(interval('watts', 240), {})]).toEqual(
    [4, undefined],
  );
  expect(zoneOfStep(interval('paceSecPerKm', 342), { thresholdPaceSecPerKm: 300 })).toBe(2);
});
