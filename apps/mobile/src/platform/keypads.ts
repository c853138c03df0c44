import { Platform, type TextInputProps } from 'react-native';

/** For times and signed numbers: the decimal pads have no colon and no minus. */
export const PUNCTUATED_KEYPAD: TextInputProps = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  default: { inputMode: 'text' },
});
