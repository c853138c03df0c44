import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { LINGERING_PRESS } from '@/platform/pointer';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  // Fading would take the text's contrast below 4.5.
  hovered: { filter: 'brightness(0.92)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a button by default, which shows that it is pressed. */
export function Tappable({ style, disabled, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...LINGERING_PRESS}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
