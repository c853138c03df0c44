import type { LoadUnit } from '@multisport/shared/records';
import type { LengthUnit } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, DistanceField, DurationField, LoadField, NumberField, Row, Text } from '@/components/ui';
import { TARGET_SIZE } from '@/theme';

export type CellKind =
  | { kind: 'count' }
  | { kind: 'time'; bareUnit?: 'min' | 's' }
  | { kind: 'load'; loadUnit: LoadUnit; signed?: boolean }
  | { kind: 'distance'; lengthUnit: LengthUnit };

interface CellProps {
  reads: CellKind;
  label: string;
  value: number | undefined;
  error?: string;
  placeholder?: string;
  unit?: string;
  onChange: (value: number | undefined) => void;
}

/** A number in a table. Records keep 0 for "none", which shows as blank unless it was typed. */
export function Cell({ reads, value, onChange, ...rest }: CellProps): ReactNode {
  const [isZeroTyped, setZeroTyped] = useState(false);
  const props = {
    ...rest,
    cell: true,
    grow: true,
    value: value === 0 && !isZeroTyped ? undefined : value,
    onChange: (next: number | undefined): void => {
      setZeroTyped(next === 0);
      onChange(next);
    },
  };
  switch (reads.kind) {
    case 'count':
      return <NumberField {...props} />;
    case 'time':
      return <DurationField bareUnit={reads.bareUnit} {...props} />;
    case 'load':
      return <LoadField loadUnit={reads.loadUnit} signed={reads.signed} {...props} />;
    case 'distance':
      return <DistanceField lengthUnit={reads.lengthUnit} {...props} />;
  }
}

export const cellStyles = StyleSheet.create({
  narrow: { width: TARGET_SIZE, minHeight: TARGET_SIZE, justifyContent: 'center' },
  name: { width: 104, minHeight: TARGET_SIZE, justifyContent: 'center' },
  flat: { minHeight: 0 },
});

interface CellHeadingsProps {
  first: string;
  firstWidth?: 'narrow' | 'name';
  headings: readonly string[];
  /** Leaves room for each row's Remove button. */
  removable?: boolean;
}

/** Each cell speaks its own name, so these are for the eye alone. */
export function CellHeadings({
  first,
  firstWidth = 'narrow',
  headings,
  removable,
}: CellHeadingsProps): ReactNode {
  return (
    <Row aria-hidden>
      <Text kind="label" centred={firstWidth === 'narrow'} style={[cellStyles[firstWidth], cellStyles.flat]}>
        {first}
      </Text>
      {headings.map((heading) => (
        <Text key={heading} kind="label" centred grow>
          {heading}
        </Text>
      ))}
      {removable && <Box style={[cellStyles.narrow, cellStyles.flat]} />}
    </Row>
  );
}
