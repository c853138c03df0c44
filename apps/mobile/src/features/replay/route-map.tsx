import { RADIANS_PER_DEGREE, replayFrameAt, type Banding, type Track } from '@multisport/shared/streams';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Notice, onDemand } from '@/components/ui';
import { replayText as t } from '@/i18n/en/replay';
import { radii, space, themedStyles, usePalette } from '@/theme';
import { gridLines, routeLines } from './map-lines';

const MapView = onDemand(async () => (await import('@/platform/map-view')).MapView);

const PITCH = 60;
const MARKER_SIZE = 20;
/** MapLibre's scale at zoom 0 on the equator. */
const M_PER_PIXEL = 78_271;
/** The view holds about this much of the athlete's time, whatever their speed. */
const SEC_PER_PIXEL = 0.7;
const [GRID_CELL_PIXELS, STEADY_PIXELS] = [50, 90];
const MAX_ZOOM_STEPS = 3;

const useStyles = themedStyles((palette) => ({
  frame: {
    flex: 1,
    minHeight: 160,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: palette.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.canvas,
    backgroundColor: palette.ink,
  },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
}));

interface RouteMapProps {
  track: Track;
  banding: Banding;
  atSec: number;
  styleUrl: string | undefined;
}

/** The camera keeps the athlete in the middle, so the marker never moves. */
export function RouteMap({ track, banding, atSec, styleUrl }: RouteMapProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [zoomSteps, setZoomSteps] = useState(0);
  const [fault, setFault] = useState<'style' | 'webgl'>();
  const shownUrl = fault ? undefined : styleUrl;

  const end = track.at(-1) ?? track[0];
  const meanSpeed = end.pathM / Math.max(1, end.atSec - track[0].atSec);
  const pixelM = SEC_PER_PIXEL * Math.min(15, Math.max(1, meanSpeed));
  // A new list makes the map parse every line again, so this must not follow the clock.
  const lines = useMemo(
    () => [
      ...(shownUrl ? [] : [gridLines(track, GRID_CELL_PIXELS * pixelM, palette)]),
      ...routeLines(track, banding, palette),
    ],
    [shownUrl, track, pixelM, banding, palette],
  );
  const { lat, lng, bearing } = replayFrameAt(track, atSec, STEADY_PIXELS * pixelM);
  const zoom = Math.log2((M_PER_PIXEL * Math.cos(lat * RADIANS_PER_DEGREE)) / pixelM) + zoomSteps;

  if (fault === 'webgl') return <Notice tone="bad" text={t('noWebGl')} />;
  return (
    <View style={styles.frame}>
      <MapView
        // A map whose style failed to load takes no other.
        key={shownUrl}
        label={t('map')}
        styleUrl={shownUrl}
        backgroundColor={palette.card}
        lines={lines}
        camera={{ center: [lng, lat], zoom, bearing, pitch: PITCH }}
        onStyleFailed={() => setFault('style')}
        onUnsupported={() => setFault('webgl')}
      />
      <View aria-hidden style={styles.marker} />
      <Column gap="xs" style={styles.zoom}>
        <IconButton
          icon="plus"
          fill="field"
          label={t('zoomIn')}
          disabled={zoomSteps >= MAX_ZOOM_STEPS}
          onPress={() => setZoomSteps(zoomSteps + 1)}
        />
        <IconButton
          icon="minus"
          fill="field"
          label={t('zoomOut')}
          disabled={zoomSteps <= -MAX_ZOOM_STEPS}
          onPress={() => setZoomSteps(zoomSteps - 1)}
        />
      </Column>
    </View>
  );
}
