import type { Quantity } from '@multisport/shared/units';
import { ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { replayText as t } from '@/i18n/en/replay';
import { radii, usePalette, zoneTone } from '@/theme';

const styles = StyleSheet.create({
  band: { flex: 1, height: 6, borderRadius: radii.pill },
  // Half a band in from each end, which centres each value under the join of two.
  edges: { marginHorizontal: '10%' },
});

/** The five colours of the route, with the four values at which one gives way to the next. */
export function ColourScale({ edges }: { edges: readonly Quantity[] }): ReactNode {
  const palette = usePalette();
  const label = t('scale', { edges: edges.map(({ value }) => value).join(', '), unit: edges[0]?.unit });
  return (
    <Column gap="xs" role="img" aria-label={label}>
      <Row gap="xs">
        {ZONES.map((zone) => (
          <View key={zone} style={[styles.band, { backgroundColor: palette[zoneTone(zone)] }]} />
        ))}
      </Row>
      <Row gap="none" style={styles.edges}>
        {edges.map(({ value }, index) => (
          <Text key={index} kind="caption" centred grow>
            {value}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
