import { expect, test } from 'vitest';
import { outlineOf } from '.';

const recording = (...positions: [lat: number, lng: number][]) =>
  positions.map(([lat, lng], t) => ({ lat, lng, t }));

test('an outline keeps its proportions far north and across the date line, with north up', () => {
  const outline = outlineOf(recording([60, 179.99], [60, -179.99], [60.02, -179.99]));
  expect(outline?.points.map((point) => point.map(Math.round))).toEqual([
    [0, 100],
    [50, 100],
    [50, 0],
  ]);
});

test('a recording that went nowhere has none', () => {
  expect([outlineOf([{ t: 0 }]), outlineOf(recording([48, 11], [48, 11]))]).toEqual([undefined, undefined]);
});
