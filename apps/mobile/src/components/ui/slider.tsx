import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { TARGET_SIZE, usePalette } from '@/theme';

export interface SliderProps {
  label: string;
  value: number;
  /** How the value is spoken. */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Fills the rest of its `Row`. */
export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.faintInk}
      thumbTintColor={palette.accent}
      style={{ flex: 1, height: TARGET_SIZE }}
    />
  );
}
