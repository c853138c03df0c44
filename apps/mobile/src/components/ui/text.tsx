import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { drawWords } from '@/platform/elements';
import type { WordsProps } from '@/platform/elements-contract';
import { FACES, inksOf, themedStyles, type Palette, type Tone } from '@/theme';

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const figures: TextStyle = { fontVariant: ['tabular-nums'] };

const kinds = StyleSheet.create({
  label: { ...face(FACES.semibold, 11, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
  caption: face(FACES.regular, 13, 18),
  captionStrong: face(FACES.semibold, 13, 18),
  body: face(FACES.regular, 15, 21),
  strong: face(FACES.semibold, 15, 21),
  lead: face(FACES.semibold, 17, 23),
  heading: face(FACES.heavy, 20, 26),
  figure: { ...face(FACES.heavy, 24, 30), ...figures },
  title: { ...face(FACES.heavy, 32, 38), letterSpacing: -0.5 },
  display: { ...face(FACES.heavy, 40, 46), ...figures },
  clock: { ...face(FACES.heavy, 100, 110), ...figures },
});
export type TextKind = keyof typeof kinds;

export const colorStyles = (palette: Palette): Record<Tone, TextStyle> =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])) as Record<
    Tone,
    TextStyle
  >;

const useTones = themedStyles((palette) => colorStyles(inksOf(palette)));

const layout = StyleSheet.create({ centred: { textAlign: 'center' }, grow: { flex: 1 } });

export interface TextProps extends WordsProps {
  kind?: TextKind;
  /** Labels and captions default to soft ink, the rest to ink. */
  tone?: Tone;
  centred?: boolean;
  grow?: boolean;
}

export function Text({ kind = 'body', tone, centred, grow, style, ...props }: TextProps): ReactNode {
  // Its props are new at every draw, so there is nothing to remember.
  'use no memo';
  const tones = useTones();
  const color = tones[tone ?? (kind === 'label' || kind === 'caption' ? 'softInk' : 'ink')];
  return drawWords({
    // The largest sizes are already legible, and would only overflow.
    maxFontSizeMultiplier: kind === 'clock' || kind === 'display' ? 1 : 2,
    ...props,
    style: [kinds[kind], color, centred && layout.centred, grow && layout.grow, style],
  });
}
