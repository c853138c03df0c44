import type { Slot } from '@multisport/shared/player';
import { quantityText } from '@multisport/shared/units';
import { ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Box, Column, Row, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { usePalette, zoneTone } from '@/theme';
import { useZoneReadout } from './use-zone-readout';

const ZONE_WIDTH = 22;
const GAP = 3;
const MARKER_RADIUS = 7;
const MIDDLE = MARKER_RADIUS + 1;

/** The zone readout in one line, for faces with no room for the dial. Absent with neither a zone nor a reading. */
export function ZoneStrip({ slot }: { slot: Slot }): ReactNode {
  const palette = usePalette();
  const { zone, main, isLive, position, caption, verdict } = useZoneReadout(slot);
  if (!main || !(zone ?? isLive)) return null;
  return (
    <Row role="group" aria-label={t('dial')} gap="md">
      <Box aria-hidden>
        <Svg width={ZONES.length * ZONE_WIDTH + 2 * MIDDLE} height={2 * MIDDLE}>
          {ZONES.map((each) => {
            const height = each === zone ? 14 : 8;
            return (
              <Rect
                key={each}
                x={MIDDLE + (each - 1) * ZONE_WIDTH + GAP / 2}
                y={MIDDLE - height / 2}
                width={ZONE_WIDTH - GAP}
                height={height}
                rx={2}
                fill={palette[zoneTone(each)]}
                opacity={each === zone ? 1 : 0.3}
              />
            );
          })}
          {position !== undefined && (
            <Circle
              cx={MIDDLE + position * ZONE_WIDTH}
              cy={MIDDLE}
              r={MARKER_RADIUS}
              fill={palette.ink}
              stroke={palette.canvas}
              strokeWidth={2}
            />
          )}
        </Svg>
      </Box>
      <Column gap="none" grow>
        <Text kind="lead">
          {quantityText(main)}
          {verdict && (
            <Text
              kind="captionStrong"
              tone={verdict === 'onTarget' ? 'good' : 'caution'}
            >{`  ${t(verdict)}`}</Text>
          )}
        </Text>
        {caption ? <Text kind="caption">{caption}</Text> : null}
      </Column>
    </Row>
  );
}
