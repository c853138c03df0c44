import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSurroundings, type Tone } from '@/theme';
import { Column } from './layout';
import { Text } from './text';

// Three clocks with hours fit side by side, where a larger one would break between two digits.
const styles = StyleSheet.create({ narrow: { fontSize: 18, lineHeight: 26 } });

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
  const { isNarrow } = useSurroundings();
  return (
    <Column gap="none" grow role="group" aria-label={label}>
      <Text kind="label">{label}</Text>
      <Text kind="figure" tone={tone} style={isNarrow && styles.narrow}>
        {value}
        {unit ? <Text kind="caption">{` ${unit}`}</Text> : null}
      </Text>
      {note ? <Text kind="caption">{note}</Text> : null}
    </Column>
  );
}
