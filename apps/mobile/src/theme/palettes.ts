const dark = {
  canvas: '#000000',
  card: '#0D0E11',
  sheet: '#16171B',
  floating: '#16171B',
  field: '#1D1E23',
  line: '#24252B',
  ink: '#F4F5F7',
  softInk: '#A4A7B1',
  faintInk: '#8A8D98',
  accent: '#CDF546',
  onAccent: '#111706',
  good: '#5FD068',
  caution: '#F2A33C',
  bad: '#FF6B70',
  scrim: '#000000B3',
  gym: '#B79CFF',
  run: '#FF8F63',
  bike: '#3DD6B5',
  swim: '#52C4FF',
  crossfit: '#FF7AAE',
  hyrox: '#FFD84D',
  functional: '#AEBBCD',
  triathlon: '#8AA2FF',
  zone1: '#939CAB',
  zone2: '#5AA5FF',
  zone3: '#52CC7E',
  zone4: '#FFB340',
  zone5: '#FF6B70',
};

/** A colour role. Each sport and `zone1` to `zone5` is one. */
export type Tone = keyof typeof dark;
export type Palette = Record<Tone, string>;

const light: Palette = {
  canvas: '#F4F5F7',
  card: '#FFFFFF',
  sheet: '#F4F5F7',
  floating: '#FFFFFF',
  field: '#EBECEF',
  line: '#DFE0E5',
  ink: '#111216',
  softInk: '#50535E',
  faintInk: '#666974',
  accent: '#5A7209',
  onAccent: '#FFFFFF',
  good: '#23782A',
  caution: '#D17700',
  bad: '#D21118',
  scrim: '#11121666',
  gym: '#7445F0',
  run: '#E8541A',
  bike: '#197662',
  swim: '#0D70A3',
  crossfit: '#CD115A',
  hyrox: '#B58600',
  functional: '#556B8A',
  triathlon: '#3259EE',
  zone1: '#606A7B',
  zone2: '#1167CE',
  zone3: '#247842',
  zone4: '#DE6C00',
  zone5: '#D21118',
};

export const PALETTES = { dark, light };

/** Yellow and orange turn brown before they reach 4.5:1 on white, so only words take those shades. */
export const inksOf = (palette: Palette): Palette =>
  palette === light
    ? { ...light, caution: '#A35400', run: '#BA3F0F', hyrox: '#80660A', zone4: '#A85000' }
    : palette;

export const zoneTone = (zone: number): Tone =>
  `zone${Math.min(5, Math.max(1, Math.round(zone))) as 1 | 2 | 3 | 4 | 5}`;

/** A wash of a colour, faint enough by default that text of the same colour stays readable on it. */
export function tint(color: string, opacity = 0.1): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
