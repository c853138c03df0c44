import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, drawBox } from '@/platform/elements';
import type { BoxProps } from '@/platform/elements-contract';
import { radii, space, themedStyles } from '@/theme';
import { Text } from './text';

interface StackProps extends BoxProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});
const flow = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export function Column({ gap = 'md', grow, style, ...props }: StackProps): ReactNode {
  return drawBox({ ...props, style: [gaps[gap], grow && flow.grow, style] });
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  spread,
  top,
  style,
  ...props
}: StackProps & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactNode {
  return drawBox({
    ...props,
    style: [
      flow.row,
      gaps[gap],
      grow && flow.grow,
      wrap && flow.wrap,
      spread && flow.spread,
      top && flow.top,
      style,
    ],
  });
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radii.md, padding: space.lg },
  flush: { paddingHorizontal: 0, paddingVertical: space.xs, gap: 0, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
}));

/** `flush` is for a group of `Item` rows, which bring their own padding. */
export function Card({ flush, style, ...props }: StackProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column {...props} style={[styles.card, flush && styles.flush, style]} />;
}

export function Divider(): ReactNode {
  return <Box style={useStyles().divider} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row spread>
        <Text kind="label" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A titled card of `Item` rows. With no rows it is left out. */
export function ListSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section title={title}>
      <Card flush>{children}</Card>
    </Section>
  );
}
