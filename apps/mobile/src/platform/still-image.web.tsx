import { Asset } from 'expo-asset';
import type { CSSProperties, ReactNode } from 'react';
import type { StillImageProps } from './still-image';

const FITTED: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** A bare element, since expo-image draws several times over for transitions that a still has no use for. */
export function StillImage({ source, label }: StillImageProps): ReactNode {
  const { uri } = Asset.fromModule(source);
  return <img key={uri} src={uri} alt={label} decoding="async" draggable={false} style={FITTED} />;
}
