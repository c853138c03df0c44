import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), textAlign: 'center', userSelect: 'none' },
});

/**
 * Decoration: the control or text beside it carries the name. It is one glyph of the library's font, since the
 * library's own component is three components deep and a screen has dozens.
 */
export function Icon({
  name,
  size = 20,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size, minWidth: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
