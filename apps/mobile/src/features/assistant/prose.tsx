import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';

const BULLET = '• ';

/** A reply as plain text, with its paragraphs apart and its bullets hanging. Nothing in it is markup. */
export function Prose({ text }: { text: string }): ReactNode {
  return text
    .split(/\n{2,}/)
    .filter(Boolean)
    .map((paragraph, paragraphIndex) => (
      <Column key={paragraphIndex} gap="xs">
        {paragraph.split('\n').map((line, index) =>
          line.startsWith(BULLET) ? (
            <Row key={index} top gap="xs">
              <Text aria-hidden tone="faintInk">
                {BULLET}
              </Text>
              <Text selectable grow tone="softInk">
                {line.slice(BULLET.length)}
              </Text>
            </Row>
          ) : (
            <Text key={index} selectable>
              {line}
            </Text>
          ),
        )}
      </Column>
    ));
}
