import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Row, Text } from '@/components/ui';
import { chartText } from '@/i18n/en/charts';
import { space, tint, usePalette, type Tone } from '@/theme';
import { PENDING_OPACITY, usePlanOutline } from './meter';

const styles = StyleSheet.create({
  legend: { columnGap: space.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

export interface LegendEntry {
  label: string;
  tone: Tone;
  isPending?: boolean;
}

export function Legend({
  entries,
  hasPlan,
}: {
  entries: readonly LegendEntry[];
  hasPlan?: boolean;
}): ReactNode {
  const palette = usePalette();
  const outline = usePlanOutline();
  const swatches = entries.map(({ label, tone, isPending }) => ({
    label,
    style: { backgroundColor: isPending ? tint(palette[tone], PENDING_OPACITY) : palette[tone] },
  }));
  return (
    <Row wrap gap="xs" aria-hidden style={styles.legend}>
      {[...swatches, ...(hasPlan ? [{ label: chartText('planned'), style: outline }] : [])].map(
        ({ label, style }) => (
          <Row key={label} gap="xs">
            <Box style={[styles.swatch, style]} />
            <Text kind="caption">{label}</Text>
          </Row>
        ),
      )}
    </Row>
  );
}
