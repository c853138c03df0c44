import type { ReactNode } from 'react';
import type { DimensionValue, ViewStyle } from 'react-native';
import { Box } from '@/components/ui';
import { radii, themedStyles, tint, usePalette, type Tone } from '@/theme';

const useStyles = themedStyles((palette) => ({
  outline: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.faintInk },
  meter: { position: 'relative', height: 12, borderRadius: radii.pill },
  band: { position: 'absolute', top: -7, bottom: -7, backgroundColor: palette.field },
  grow: { flex: 1 },
  track: { backgroundColor: palette.field },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, minWidth: 6, borderRadius: radii.pill },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: palette.ink,
  },
}));

export const PENDING_OPACITY = 0.35;

/** In every chart a plan is this outline, and what was done is a fill. */
export const usePlanOutline = (): ViewStyle => useStyles().outline;

export const percentOf = (value: number, whole: number): DimensionValue =>
  `${whole > 0 ? Math.min(100, (100 * value) / whole) : 0}%`;

export interface MeterProps {
  value: number;
  planned?: number;
  /** Still to come, drawn faintly after the value. */
  pending?: number;
  /** The value at the far end. */
  max: number;
  /** A line across, such as a race's distance. */
  mark?: number;
  /** A shaded range to aim at. */
  band?: readonly [low: number, high: number];
  tone: Tone;
  hasTrack?: boolean;
  /** Takes the rest of a `Row`. */
  grow?: boolean;
}

/** A horizontal bar. It is decoration: put its numbers in text beside it. */
export function Meter({
  value,
  planned = 0,
  pending = 0,
  max,
  mark,
  band,
  tone,
  hasTrack,
  grow,
}: MeterProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Box aria-hidden style={[styles.meter, hasTrack && styles.track, grow && styles.grow]}>
      {band && (
        <Box
          style={[styles.band, { left: percentOf(band[0], max), width: percentOf(band[1] - band[0], max) }]}
        />
      )}
      {planned > 0 && <Box style={[styles.bar, styles.outline, { width: percentOf(planned, max) }]} />}
      {pending > 0 && (
        <Box
          style={[
            styles.bar,
            { width: percentOf(value + pending, max), backgroundColor: tint(palette[tone], PENDING_OPACITY) },
          ]}
        />
      )}
      {value > 0 && (
        <Box style={[styles.bar, { width: percentOf(value, max), backgroundColor: palette[tone] }]} />
      )}
      {mark !== undefined && <Box style={[styles.mark, { left: percentOf(mark, max) }]} />}
    </Box>
  );
}
