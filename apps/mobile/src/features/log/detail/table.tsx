import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';

const ROWS_AT_FIRST = 24;

const styles = StyleSheet.create({
  row: { minHeight: 30 },
  number: { fontVariant: ['tabular-nums'] },
  end: { textAlign: 'right' },
});

export interface TableColumn<T> {
  heading: string;
  /** Text, or a drawing. A column with nothing in any row is left out. */
  cell: (row: T, index: number) => ReactNode;
  /** Its share of the width; 1 unless given. */
  share?: number;
  isLeft?: boolean;
  isStrong?: boolean;
}

export function Table<T>({
  label,
  rows,
  columns,
}: {
  label: string;
  rows: readonly T[];
  columns: readonly TableColumn<T>[];
}): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shownRows = showsAll ? rows : rows.slice(0, ROWS_AT_FIRST);
  const shown = columns.filter(({ cell }) => rows.some((row, index) => cell(row, index)));
  return (
    <>
      <Column gap="none" role="table" aria-label={label}>
        <Row role="row" style={styles.row}>
          {shown.map(({ heading, share = 1, isLeft }) => (
            <Text
              key={heading}
              kind="label"
              role="columnheader"
              style={[{ flex: share }, !isLeft && styles.end]}
            >
              {heading}
            </Text>
          ))}
        </Row>
        {shownRows.map((row, index) => (
          <Row key={index} role="row" style={styles.row}>
            {shown.map(({ heading, cell, share = 1, isLeft, isStrong }) => {
              const content = cell(row, index);
              return (
                <View key={heading} role="cell" style={{ flex: share }}>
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
                </View>
              );
            })}
          </Row>
        ))}
      </Column>
      {shownRows.length < rows.length && (
        <Button label={t('showAll', { count: rows.length })} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
