import type { ReactNode } from 'react';
import { Button, IconButton } from './button';
import { Row } from './layout';
import type { Action } from './notice';
import { Text } from './text';

interface PagerProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** The way back to the present, when it is out of view. */
  home?: Action;
  onStep: (direction: -1 | 1) => void;
}

/** Steps through weeks or months. */
export function Pager({ title, previousLabel, nextLabel, home, onStep }: PagerProps): ReactNode {
  return (
    <Row>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <Text kind="lead" centred grow aria-live="polite">
        {title}
      </Text>
      {home && <Button kind="link" {...home} />}
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
