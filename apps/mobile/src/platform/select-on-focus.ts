import type { TextInputProps } from 'react-native';

/** For a field whose whole text is usually replaced. */
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
