import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { drawWords } from '@/platform/elements';
import { themedStyles, type Tone } from '@/theme';
import { colorStyles } from './text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const useTones = themedStyles(colorStyles);

const stylesBySize = new Map<number, TextStyle>();
function glyphStyle(size: number): TextStyle {
  const style =
    stylesBySize.get(size) ??
    StyleSheet.create({
      glyph: {
        fontFamily: MaterialCommunityIcons.getFontFamily(),
        fontSize: size,
        lineHeight: size,
        width: size,
        minWidth: size,
        textAlign: 'center',
        userSelect: 'none',
      },
    }).glyph;
  stylesBySize.set(size, style);
  return style;
}

/**
 * Decoration: the control or text beside it carries the name. It is one glyph of the library's font, since the
 * library's own component is three components deep and a screen has dozens.
 */
export function Icon({
  name,
  size = 20,
  tone = 'ink',
  style,
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  const tones = useTones();
  return drawWords({
    'aria-hidden': true,
    allowFontScaling: false,
    style: [glyphStyle(size), tones[tone], style],
    children: String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name])),
  });
}
