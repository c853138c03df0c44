import type { Slot } from '@multisport/shared/player';
import { roundTo } from '@multisport/shared/units';
import { ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { usePalette, zoneTone } from '@/theme';
import { useZoneReadout } from './use-zone-readout';

const WIDTH = 280;
const RADIUS = 126;
const HEIGHT = WIDTH / 2 + 4;
/** Between two arcs, in zones. */
const GAP = 0.04;

const styles = StyleSheet.create({
  dial: { width: WIDTH, minHeight: HEIGHT, alignSelf: 'center', alignItems: 'center', paddingTop: 56 },
  arcs: { position: 'absolute', top: 0, left: 0 },
});

function pointAt(position: number): { x: number; y: number } {
  const angle = Math.PI * (1 - position / ZONES.length);
  return {
    x: roundTo(WIDTH / 2 + RADIUS * Math.cos(angle), 1),
    y: roundTo(WIDTH / 2 - RADIUS * Math.sin(angle), 1),
  };
}

function arcOf(zone: number): string {
  const [from, to] = [pointAt(zone - 1 + GAP), pointAt(zone - GAP)];
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}

/** Five zones with the target lit, and a marker for the live value where there is one. */
export function ZoneDial({ slot }: { slot: Slot }): ReactNode {
  const palette = usePalette();
  const { zone, main, isLive, position, caption, verdict } = useZoneReadout(slot);
  const marker = position === undefined ? undefined : pointAt(position);

  return (
    <View role="group" aria-label={t('dial')} style={styles.dial}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={WIDTH} height={HEIGHT + 12}>
          {ZONES.map((each) => (
            <Path
              key={each}
              d={arcOf(each)}
              fill="none"
              stroke={palette[zoneTone(each)]}
              strokeWidth={each === zone ? 16 : 10}
              opacity={each === zone ? 1 : 0.3}
            />
          ))}
          {marker && (
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={11}
              fill={palette.ink}
              stroke={palette.canvas}
              strokeWidth={4}
            />
          )}
        </Svg>
      </View>
      <Text kind={isLive ? 'display' : 'title'} centred>
        {main?.value ?? t('byFeel')}
        {main?.unit ? <Text kind="caption">{` ${main.unit}`}</Text> : null}
      </Text>
      <Text kind="caption" centred>
        {caption}
      </Text>
      <Text kind="captionStrong" tone={verdict === 'onTarget' ? 'good' : 'caution'} centred>
        {verdict ? t(verdict) : ' '}
      </Text>
    </View>
  );
}
