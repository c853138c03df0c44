import type { ViewStyle } from 'react-native';

/** For the parts of a long page. Only a browser spends time, at every frame, on those that are scrolled away. */
export const OUT_OF_VIEW: Record<'drawn' | 'skipped' | 'hidden', ViewStyle> = {
  drawn: {},
  skipped: {},
  hidden: { display: 'none' },
};
