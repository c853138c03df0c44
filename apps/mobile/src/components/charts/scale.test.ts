import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ticksBetween } from './scale';

it('steps by round numbers, and by round times on a clock', () => {
  expect(ticksBetween(77.4, 80.2)).toEqual([77, 78, 79, 80, 81]);
  expect(ticksBetween(285, 362, 'clock')).toEqual([270, 300, 330, 360, 390]);
  expect(ticksBetween(230, 660, 'clock')).toEqual([180, 360, 540, 720]);
  expect(ticksBetween(0, 1, 'whole')).toEqual([0, 1]);
});

it('covers any range, one reading included, with two to five ticks', () => {
  const value = fc.integer({ min: -100_000, max: 10_000_000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(value, fc.nat(1_000_000), fc.constantFrom('decimal', 'whole', 'clock'), (low, span, kind) => {
      const ticks = ticksBetween(low, low + span / 10, kind);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks[0]).toBeLessThanOrEqual(low + 1e-6);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(low + span / 10 - 1e-6);
    }),
    { seed: 7 },
  );
});
