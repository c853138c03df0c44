import type { ReactNode } from 'react';
import { TARGET_SIZE, usePalette } from '@/theme';
import type { SliderProps } from './slider';

/** The browser's own, which also works by keyboard. */
export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={Math.round(value)}
      min={Math.floor(min)}
      max={Math.ceil(max)}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TARGET_SIZE, margin: 0, accentColor: palette.accent }}
    />
  );
}
