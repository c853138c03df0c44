import type { ReactNode } from 'react';
import { FACES, radii, space, TARGET_SIZE, usePalette } from '@/theme';
import type { MomentInputProps } from './moment-input';

/** The native picker draws nothing in a browser, which has one of its own. */
export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9998-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TARGET_SIZE - 2,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radii.sm,
        background: 'none',
        color: palette.ink,
        font: `17px ${FACES.semibold}`,
      }}
    />
  );
}
