import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent, type ViewProps } from 'react-native';
import { Box, Text, type TextProps } from '@/components/ui';
import { space, themedStyles } from '@/theme';

const LINE_HEIGHT = 14;

const useStyles = themedStyles((palette) => ({
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
  axis: {
    marginTop: -LINE_HEIGHT / 2,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    paddingRight: space.sm,
  },
  small: { fontSize: 11, lineHeight: LINE_HEIGHT, fontVariant: ['tabular-nums'] },
}));

/** Text inside a chart, which has a text alternative and so does not grow with the system's text size. */
export function AxisText({ style, ...props }: TextProps): ReactNode {
  return <Text kind="caption" maxFontSizeMultiplier={1} {...props} style={[useStyles().small, style]} />;
}

/** `labels` run from the top down. */
export function ValueAxis({ labels, height }: { labels: readonly string[]; height: number }): ReactNode {
  return (
    <Box style={[useStyles().axis, { height: height + LINE_HEIGHT }]}>
      {labels.map((label, index) => (
        <AxisText key={index}>{label}</AxisText>
      ))}
    </Box>
  );
}

export function GridLines({ count, height }: { count: number; height: number }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.grid, { height }]}>
      {Array.from({ length: count }, (_, index) => (
        <Box key={index} style={styles.rule} />
      ))}
    </Box>
  );
}

/** Follows a finger or the mouse across a view whose children take no touches, and lets a scroll take over. */
export function scrubbing(onMove: (xPx: number) => void): ViewProps {
  const follow = ({ nativeEvent }: GestureResponderEvent): void => onMove(nativeEvent.locationX);
  return { onStartShouldSetResponder: () => true, onResponderGrant: follow, onResponderMove: follow };
}
