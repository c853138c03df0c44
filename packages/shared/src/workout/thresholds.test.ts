import { expect, it } from 'vitest';
import { KNOWN_ATHLETE, knownWorkout } from '../fixtures';
import { cssFromTest, missingSettings } from '.';

it.each([
  ['R1', {}, ['thresholdPaceSecPerKm']],
  ['R1', { maxHr: 185 }, []],
  ['B2', { maxHr: 185 }, ['ftpW']],
  ['S2', {}, ['cssSecPer100m']],
  ['G1', {}, ['liftMaxes']],
  ['G1', KNOWN_ATHLETE, []],
  ['G2', {}, []],
  ['H1', { thresholdPaceSecPerKm: 300 }, ['division']],
])('finds what %s needs of %o', (id, athlete, missing) => {
  expect(missingSettings(knownWorkout(id), athlete)).toEqual(missing);
});

it('takes CSS from a test, unless the 200 was paced no faster than the 400', () => {
  expect(cssFromTest(360, 170)).toBe(95);
  expect(cssFromTest(360, 180)).toBeUndefined();
});
