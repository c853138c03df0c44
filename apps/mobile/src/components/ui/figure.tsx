import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Column } from './layout';
import { Text } from './text';

export interface FigureProps {
  label: string;
  /** `value` and `unit` are a Quantity, so one can be spread in. */
  value: string;
  unit?: string;
  note?: string;
  tone?: Tone;
}

/** A large number under a small label. Put two to four in a `Row top`. */
export function Figure({ label, value, unit, note, tone }: FigureProps): ReactNode {
  return (
    <Column gap="none" grow role="group" aria-label={label}>
      <Text kind="label">{label}</Text>
      <Text kind="figure" tone={tone}>
        {value}
        {unit ? <Text kind="caption">{` ${unit}`}</Text> : null}
      </Text>
      {note ? <Text kind="caption">{note}</Text> : null}
    </Column>
  );
}
