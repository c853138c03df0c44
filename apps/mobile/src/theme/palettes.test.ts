import { expect, test } from 'vitest';
import { inksOf, PALETTES } from './palettes';

const SURFACES = ['canvas', 'card', 'sheet', 'floating', 'field'];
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
  expect(pairs.filter(([text, ground]) => contrast(inksOf(palette)[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});

test.each(Object.entries(PALETTES))(
  'every fill of the %s theme reaches 3:1 where charts are drawn',
  (_, palette) => {
    const fills = Object.keys(palette).filter((tone) => !NOT_TEXT.includes(tone));
    const isFaint = (tone) =>
      ['canvas', 'card', 'sheet'].some((ground) => contrast(palette[tone], palette[ground]) < 3);
    expect(fills.filter(isFaint)).toEqual([]);
  },
);

test.each(Object.entries(PALETTES))(
  'a card of the %s theme stands out from a screen and a sheet',
  (_, palette) => {
    expect(
      Math.min(contrast(palette.card, palette.canvas), contrast(palette.card, palette.sheet)),
    ).toBeGreaterThan(1.05);
  },
);
