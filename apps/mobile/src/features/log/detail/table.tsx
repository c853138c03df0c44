import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Box, Column, Row, Text, useFirstFew } from '@/components/ui';
import { space } from '@/theme';

const ROWS_AT_FIRST = 24;

/** Rough widths at the usual text size. Text that is longer than any figure may wrap. */
const PX = {
  headingChar: 7.3,
  headingSlack: 7,
  digit: 9.6,
  punctuation: 4.8,
  wideLetter: 14,
  longestFigure: 92,
  drawing: 24,
};
const MOST_TEXT_SCALE = 2;

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { minHeight: 30 },
  number: { fontVariant: ['tabular-nums'] },
  end: { textAlign: 'right' },
});

export interface TableColumn<T> {
  heading: string;
  /** Text, or a drawing. A column with nothing in any row is left out. */
  cell: (row: T, index: number) => ReactNode;
  /** Its share of the spare width; 1 unless given. */
  share?: number;
  isLeft?: boolean;
  isStrong?: boolean;
}

function contentPx(content: ReactNode): number {
  if (typeof content === 'object') return PX.drawing;
  const charPx = (char: string): number =>
    /[.,: /]/.test(char) ? PX.punctuation : /[mwMW]/.test(char) ? PX.wideLetter : PX.digit;
  return Math.min(
    PX.longestFigure,
    [...String(content || '')].reduce((sum, char) => sum + charPx(char), 0),
  );
}

/** A column is never narrower than its figures, so on a small screen or with large text the table scrolls sideways. */
export function Table<T>({
  label,
  rows,
  columns,
}: {
  label: string;
  rows: readonly T[];
  columns: readonly TableColumn<T>[];
}): ReactNode {
  const [shownRows, showAllButton] = useFirstFew(rows, (_, index) => index < ROWS_AT_FIRST);
  const textScale = Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE);
  const shown = columns
    .filter(({ cell }) => rows.some((row, index) => cell(row, index)))
    .map((column) => {
      const leastPx = shownRows.reduce(
        (widest, row, index) => Math.max(widest, contentPx(column.cell(row, index))),
        column.heading.length * PX.headingChar + PX.headingSlack,
      );
      return { ...column, size: { width: Math.ceil(leastPx * textScale), flexGrow: column.share ?? 1 } };
    });
  const width = shown.reduce((sum, { size }) => sum + size.width + space.sm, -space.sm);
  return (
    <>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.grow}>
        <Column gap="none" role="table" aria-label={label} style={[styles.grow, { width }]}>
          <Row role="row" style={styles.row}>
            {shown.map(({ heading, size, isLeft }) => (
              <Text key={heading} kind="label" role="columnheader" style={[size, !isLeft && styles.end]}>
                {heading}
              </Text>
            ))}
          </Row>
          {shownRows.map((row, index) => (
            <Row key={index} role="row" style={styles.row}>
              {shown.map(({ heading, cell, size, isLeft, isStrong }) => {
                const content = cell(row, index);
                return (
                  <Box key={heading} role="cell" style={size}>
                    {typeof content === 'object' ? (
                      content
                    ) : (
                      <Text
                        kind={isStrong ? 'strong' : 'body'}
                        tone={isStrong ? 'ink' : 'softInk'}
                        style={[styles.number, !isLeft && styles.end]}
                      >
                        {content || ''}
                      </Text>
                    )}
                  </Box>
                );
              })}
            </Row>
          ))}
        </Column>
      </ScrollView>
      {showAllButton}
    </>
  );
}
