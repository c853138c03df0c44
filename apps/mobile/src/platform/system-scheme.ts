import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, the keyboard, the window behind the app) match the theme. */
export function applySystemScheme(appearance: 'system' | 'dark' | 'light', canvas: string): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(canvas);
}
