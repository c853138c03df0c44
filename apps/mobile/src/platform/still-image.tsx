import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface StillImageProps {
  /** A bundled file. */
  source: number;
  /** Empty for decoration. */
  label: string;
}

/** Fits its parent. In a reused row it never shows the picture that it had before. */
export function StillImage({ source, label }: StillImageProps): ReactNode {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel={label}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
