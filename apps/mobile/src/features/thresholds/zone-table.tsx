import type { Sport, Thresholds } from '@multisport/shared/records';
import { quantityText } from '@multisport/shared/units';
import { zoneEffort, ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { effortQuantity } from '@/features/workout-view';
import { thresholdsText as t } from '@/i18n/en/thresholds';
import { useUser } from '@/store';
import { radii, usePalette, zoneTone } from '@/theme';

const styles = StyleSheet.create({ stripe: { width: 4, height: 18, borderRadius: radii.pill } });

/** The five zones that one threshold gives. */
export function ZoneTable({
  name,
  sport,
  threshold,
}: {
  name: string;
  sport: Sport;
  threshold: Thresholds;
}): ReactNode {
  const palette = usePalette();
  const { units } = useUser();
  if (!Object.values(threshold).some(Boolean)) return null;
  return (
    <Column gap="sm" role="list" aria-label={t('zonesOf', { name })}>
      {ZONES.map((zone) => (
        <Row key={zone} role="listitem">
          <View style={[styles.stripe, { backgroundColor: palette[zoneTone(zone)] }]} />
          <Text kind="captionStrong">{t('zone', { zone })}</Text>
          <Text kind="caption" grow>
            {t(`zone${zone}`)}
          </Text>
          <Text kind="strong">
            {quantityText(effortQuantity(zoneEffort(zone, sport, threshold), { sport, units }))}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
