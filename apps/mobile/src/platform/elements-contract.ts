import type { ReactNode, Ref } from 'react';
import type { TextProps, View, ViewProps } from 'react-native';

type Semantics = Pick<ViewProps, 'role' | Extract<keyof ViewProps, `aria-${string}`>>;

export interface BoxProps
  extends
    Semantics,
    Pick<ViewProps, 'style' | 'accessible' | 'collapsable' | 'onPointerDown' | 'onTouchStart'> {
  children?: ReactNode;
  ref?: Ref<View>;
}

export interface WordsProps
  extends Semantics, Pick<TextProps, 'style' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  numberOfLines?: 1;
  'aria-level'?: 1 | 2 | 3;
  children?: ReactNode;
}

export interface TappableProps
  extends
    Semantics,
    Pick<ViewProps, 'style' | 'accessibilityHint' | 'accessibilityValue' | 'onPointerDown' | 'onTouchStart'> {
  disabled?: boolean;
  onPress?: () => void;
  children?: ReactNode;
  ref?: Ref<View>;
}

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}
