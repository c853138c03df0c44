import type { ReactNode } from 'react';
import { useSurroundings } from '@/theme';
import { Column, Row } from './layout';

/** Two children side by side on a wide window, and one under the other on a phone. */
export function Panes({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  if (!useSurroundings().hasTwoPanes)
    return (
      <>
        {first}
        {second}
      </>
    );
  return (
    <Row top gap="lg">
      <Column grow gap="lg">
        {first}
      </Column>
      <Column grow gap="lg">
        {second}
      </Column>
    </Row>
  );
}
