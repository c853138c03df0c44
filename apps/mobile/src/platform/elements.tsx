import type { ComponentType, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Bounds, BoxProps, TappableProps, WordsProps } from './elements-contract';

/** A `View` that is cheap in a browser. To hold an absolute child, or to be drawn over one, it needs `position: 'relative'`. */
export const Box: ComponentType<BoxProps> = View;

// Functions, so that the app's own primitives add no component beneath themselves in a browser.
export const drawBox = (props: BoxProps): ReactNode => <View {...props} />;
export const drawWords = (props: WordsProps): ReactNode => <Text {...props} />;

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });

/** The base of every control: a button by default, which shows that it is pressed. */
export function Tappable({ style, disabled, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

export const boundsInWindow = (view: Pick<View, 'measureInWindow'>): Promise<Bounds> =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));
