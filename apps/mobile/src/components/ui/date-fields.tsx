import type { ReactNode } from 'react';
import { FieldFrame, type FieldProps } from './field-frame';
import { MomentInput } from './moment-input';

interface MomentFieldProps extends FieldProps {
  value: string | undefined;
  /** Empty while the field is cleared or half typed. */
  onChange: (value: string) => void;
}

/** `YYYY-MM-DD`, or with `mode="time"` `HH:mm`. */
export function DateField({
  mode = 'date',
  value = '',
  onChange,
  ...frame
}: MomentFieldProps & { mode?: 'date' | 'time' }): ReactNode {
  return (
    <FieldFrame {...frame}>
      <MomentInput mode={mode} label={frame.label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
