import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Meter, type MeterProps } from '@/components/charts';
import { Box, Button, Card, Column, Icon, Later, Panes, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { progressText } from '@/i18n/en/progress';
import { space, TARGET_SIZE, useSurroundings } from '@/theme';
import { useViewer, ViewerContext } from './viewer';

const styles = StyleSheet.create({
  meterRow: { minHeight: 26 },
  name: { width: '31%', maxWidth: 140 },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  titleBesideAction: { marginTop: space.xs },
  hintIcon: { marginTop: 1 },
  action: {
    minHeight: TARGET_SIZE,
    justifyContent: 'center',
    marginTop: -10,
    marginBottom: -space.xs,
    marginRight: -space.sm,
  },
  hintAction: { alignSelf: 'flex-start', marginLeft: space.lg, marginVertical: -space.sm },
});

export function Panel({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Card role="region" aria-label={title}>
      <Row top>
        <Text
          kind="label"
          role="heading"
          aria-level={2}
          grow
          style={action ? styles.titleBesideAction : undefined}
        >
          {title}
        </Text>
        {action ? <Box style={styles.action}>{action}</Box> : null}
      </Row>
      {children}
    </Card>
  );
}

/** `Later`, with the records that it was drawn from. */
export function LaterPanels({ children }: { children: ReactNode }): ReactNode {
  return (
    <ViewerContext value={useDeferredValue(useViewer())}>
      <Later>{children}</Later>
    </ViewerContext>
  );
}

/** `Panes` whose second, which on a phone starts below the fold, is drawn later there. */
export function PanelPanes({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  // Decided once: wrapping it later would close a sheet that it has open.
  const [startsInView] = useState(useSurroundings().hasTwoPanes);
  return (
    <Panes>
      {first}
      {startsInView ? second : <LaterPanels>{second}</LaterPanels>}
    </Panes>
  );
}

/** Says what is missing and what would fill it. `offersZones` links the athlete to their thresholds. */
export function Gap({ text, offersZones }: { text: string; offersZones?: boolean }): ReactNode {
  const { isOwn } = useViewer();
  return (
    <Column gap="xs">
      <Row top>
        <Box style={styles.hintIcon}>
          <Icon name="information-outline" size={16} tone="softInk" />
        </Box>
        <Text kind="caption" grow>
          {text}
        </Text>
      </Row>
      {offersZones && isOwn && (
        <Button
          kind="link"
          label={progressText('setZones')}
          onPress={() => router.push('/zones')}
          style={styles.hintAction}
        />
      )}
    </Column>
  );
}

interface MeterRowProps extends MeterProps {
  name: string;
  amount: string;
  /** What only the bar shows, for a screen reader. */
  aside?: string;
}

const DIGIT_WIDTH = 7;

/** Bars on one scale, which start and end level whatever their names and amounts. */
export function MeterRows({ rows }: { rows: readonly MeterRowProps[] }): ReactNode {
  const amountWidth = DIGIT_WIDTH * Math.max(0, ...rows.map(({ amount }) => amount.length));
  return (
    <Box>
      {rows.map((row, index) => (
        <MeterRow key={index} {...row} amountWidth={amountWidth} />
      ))}
    </Box>
  );
}

function MeterRow({
  name,
  amount,
  aside,
  amountWidth,
  ...meter
}: MeterRowProps & { amountWidth: number }): ReactNode {
  return (
    <Row accessible role="group" aria-label={joinParts(name, amount, aside)} style={styles.meterRow}>
      <Text style={styles.name}>{name}</Text>
      <Meter grow {...meter} />
      <Text kind="caption" style={[styles.amount, { minWidth: amountWidth }]}>
        {amount}
      </Text>
    </Row>
  );
}
