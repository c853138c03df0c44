import { expect, test } from 'vitest';
import { PALETTES } from './palettes';

const SURFACES = ['canvas', 'card', 'sheet', 'field'];
const NOT_TEXT = [...SURFACES, 'line', 'scrim', 'onAccent'];

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(PALETTES))('every text colour of the %s theme reaches 4.5:1', (_, palette) => {
  const onSurfaces = Object.keys(palette).flatMap((tone) =>
    NOT_TEXT.includes(tone) ? [] : SURFACES.map((surface) => [tone, surface]),
  );
  const pairs = [...onSurfaces, ['onAccent', 'accent'], ['onAccent', 'good']];
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
});
