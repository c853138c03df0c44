import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decoration: the control or text beside it carries the name. */
export function Icon({
  name,
  size = 20,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={palette[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
