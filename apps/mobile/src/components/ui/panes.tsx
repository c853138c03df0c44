import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSurroundings } from '@/theme';
import { Column } from './layout';

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row', alignItems: 'flex-start' } });

/** Two children side by side on a wide window, and one under the other on a phone. */
export function Panes({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { hasTwoPanes } = useSurroundings();
  // The same tree at each width, so that a change of width closes no sheet that a child has open.
  return (
    <Column gap="lg" style={hasTwoPanes && styles.sideBySide}>
      <Column grow={hasTwoPanes} gap="lg">
        {first}
      </Column>
      <Column grow={hasTwoPanes} gap="lg">
        {second}
      </Column>
    </Column>
  );
}
