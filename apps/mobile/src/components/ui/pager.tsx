import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

interface PagerProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
}

/** Steps through weeks or months. */
export function Pager({ title, previousLabel, nextLabel, onStep }: PagerProps): ReactNode {
  return (
    <Row>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <Text kind="lead" centred grow aria-live="polite">
        {title}
      </Text>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
