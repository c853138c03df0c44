import type { RoutePoint, Session } from '@multisport/shared/records';
import { outlineOf } from '@multisport/shared/streams';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Box, Button, Card } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import { usePalette } from '@/theme';

/** In the outline's own units, of which its longer side has 100. */
const MARGIN = 5;

const styles = StyleSheet.create({ drawing: { height: 160 } });

interface RouteCardProps {
  session: Session;
  points: readonly RoutePoint[];
  /** For a Session that is not among the account's own records. */
  onReplay?: () => void;
}

/** The route's line, and the way to its replay. The line's place is kept while the recording is read. */
export function RouteCard({ session, points, onReplay }: RouteCardProps): ReactNode {
  const palette = usePalette();
  const outline = outlineOf(points);
  const [startX, startY] = outline?.points[0] ?? [];
  return (
    <Card>
      <Box aria-hidden style={styles.drawing}>
        {outline && (
          <Svg
            width="100%"
            height="100%"
            viewBox={`${-MARGIN} ${-MARGIN} ${outline.width + 2 * MARGIN} ${outline.height + 2 * MARGIN}`}
          >
            <Polyline
              points={outline.points.join(' ')}
              fill="none"
              stroke={palette[session.sport]}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={startX} cy={startY} r={2.5} fill={palette.ink} />
          </Svg>
        )}
      </Box>
      <Button
        icon="map-marker-path"
        label={t('replay')}
        onPress={onReplay ?? (() => router.push(`/replay/${session.id}`))}
      />
    </Card>
  );
}
