import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

/** Room for a dot on the plot's edge. */
const EDGE_PX = 8;
/** gifted-charts draws its zero this far above the foot of the height that it is given. */
const BASELINE_RISE_PX = 1;
/** It clips at its zero, so everything is drawn this much higher. */
const LIFT_PX = 4;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: -EDGE_PX,
    top: BASELINE_RISE_PX + LIFT_PX - EDGE_PX,
    pointerEvents: 'none',
  },
});

export interface LineMarksProps {
  /** In pixels from the plot's lower left corner, left to right. */
  points: readonly { x: number; y: number }[];
  width: number;
  height: number;
  color: string;
  hasDots?: boolean;
  hasArea?: boolean;
  isDashed?: boolean;
}

/** gifted-charts spaces points evenly unless each gives the gap to the next, which is how the axis stays true. */
export function LineMarks({
  points,
  width,
  height,
  color,
  hasDots,
  hasArea,
  isDashed,
}: LineMarksProps): ReactNode {
  const data = points.map(({ x, y }, index) => ({
    value: y + LIFT_PX,
    spacing: (points[index + 1]?.x ?? width + EDGE_PX) - x,
  }));
  // Its area ends where evenly spaced points would, so the even spacing must span the same width.
  const meanSpacing = ((points.at(-1)?.x ?? 0) - (points[0]?.x ?? 0)) / Math.max(1, points.length - 1);
  // A page's gradients share one set of ids.
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={[styles.layer, { width: width + 2 * EDGE_PX }]}>
      <LineChart
        data={data}
        width={width + 2 * EDGE_PX}
        height={height + EDGE_PX}
        maxValue={height + EDGE_PX}
        initialSpacing={EDGE_PX + (points[0]?.x ?? 0)}
        spacing={meanSpacing}
        endSpacing={0}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        disableScroll
        // It runs its animations' timers even when nothing is animated.
        animationDuration={0}
        color={color}
        thickness={2}
        strokeDashArray={isDashed ? [5, 4] : undefined}
        hideDataPoints={!hasDots}
        dataPointsColor={color}
        dataPointsRadius={3.5}
        areaChart={hasArea && points.length > 1}
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.25} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        )}
      />
    </View>
  );
}
