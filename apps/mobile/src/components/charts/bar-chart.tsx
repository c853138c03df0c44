import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box, Icon, Text, type IconName } from '@/components/ui';
import { chartText } from '@/i18n/en/charts';
import { space, usePalette, type Tone } from '@/theme';
import { AxisText, GridLines, scrubbing, ValueAxis } from './frame';
import { usePlanOutline } from './meter';
import { ticksBetween, type Ticks } from './scale';

const MOST_BARS_WITH_VALUES = 8;
const MOST_LABELS = 4;
const SMALLEST_BAR = 3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  plot: { flex: 1 },
  bars: { flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  slot: {
    position: 'relative',
    width: '72%',
    maxWidth: 44,
    justifyContent: 'flex-end',
    marginBottom: space.xs,
  },
  outline: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: 6 },
  fill: {
    position: 'relative',
    borderRadius: 4,
    overflow: 'hidden',
    flexDirection: 'column-reverse',
    gap: 1,
  },
  inset: { marginHorizontal: 3 },
  dimmed: { opacity: 0.45 },
  label: { width: 64, maxWidth: 64 },
  readout: { marginBottom: space.md },
});

export interface Bar {
  /** Under the bar, such as `M`. */
  label: string;
  /** In the text alternative and the readout, such as `Monday`. */
  name: string;
  /** Stacked from the bottom. None is a zero; leave it out where nothing is known. */
  parts?: readonly { value: number; tone: Tone; name?: string }[];
  planned?: number;
  isCurrent?: boolean;
  badge?: { icon: IconName; tone: Tone; name: string };
}

export interface BarChartProps {
  /** What is charted. The text alternative starts with it. */
  label: string;
  bars: readonly Bar[];
  /** A value without its unit. */
  format: (value: number) => string;
  unit?: string;
  ticks?: Ticks;
  /** Stands under a bar without `parts`. */
  unknownText?: string;
  height?: number;
}

const totalOf = ({ parts = [] }: Bar): number => parts.reduce((sum, { value }) => sum + value, 0);

function describeBar(bar: Bar, { format, unit = '' }: BarChartProps): string {
  const amount = (value: number): string => `${format(value)} ${unit}`.trim();
  const readings = [
    bar.parts ? amount(totalOf(bar)) : chartText('noReading'),
    ...(bar.parts ?? []).flatMap(({ name, value }) => (name ? `${name} ${amount(value)}` : [])),
    bar.planned && `${chartText('planned')} ${amount(bar.planned)}`,
    bar.badge?.name,
  ];
  return chartText('reading', { x: bar.name, y: readings.filter(Boolean).join(', ') });
}

/** Stacked bars inside a plan's outline. Up to eight carry their values; more get an axis and a readout. */
export function BarChart(props: BarChartProps): ReactNode {
  const { label, bars, format, ticks, unknownText = '–', height = 120 } = props;
  const palette = usePalette();
  const outline = usePlanOutline();
  const [widthPx, setWidthPx] = useState(1);
  const [pickedName, setPickedName] = useState<string>();
  const highest = Math.max(0, ...bars.map((bar) => Math.max(totalOf(bar), bar.planned ?? 0)));
  const axis = bars.length > MOST_BARS_WITH_VALUES ? ticksBetween(0, highest, ticks).reverse() : undefined;
  const heightOf = (value: number): number =>
    Math.max(SMALLEST_BAR, (height * value) / (axis?.[0] ?? highest));
  const labelEvery = axis ? Math.ceil(bars.length / MOST_LABELS) : 1;
  const hasPlan = bars.some((bar) => bar.planned);
  const picked = bars.find((bar) => bar.name === pickedName);
  const shown = picked ?? bars.at(-1);
  const detail = bars.map((bar) => describeBar(bar, props)).join('; ');

  return (
    <Box role="img" accessible aria-label={chartText('described', { label, detail })}>
      {axis && shown && (
        <Text kind="captionStrong" style={styles.readout}>
          {describeBar(shown, props)}
        </Text>
      )}
      <Box style={styles.row}>
        {axis && <ValueAxis labels={axis.map(format)} height={height} />}
        <View
          style={styles.plot}
          onLayout={axis && (({ nativeEvent }) => setWidthPx(nativeEvent.layout.width))}
          {...(axis &&
            scrubbing((xPx) => setPickedName(bars[Math.floor((xPx / widthPx) * bars.length)]?.name)))}
        >
          {axis && <GridLines count={axis.length} height={height} />}
          <Box style={styles.bars}>
            {bars.map((bar, index) => {
              const total = totalOf(bar);
              return (
                <Box key={index} style={styles.column}>
                  <Box style={[styles.slot, { height }, picked && picked !== bar && styles.dimmed]}>
                    {bar.planned ? (
                      <Box style={[styles.outline, outline, { height: heightOf(bar.planned) }]} />
                    ) : null}
                    {total > 0 && (
                      <Box style={[styles.fill, hasPlan && styles.inset, { height: heightOf(total) }]}>
                        {bar.parts?.map(({ value, tone }, part) => (
                          <Box key={part} style={{ flex: value / total, backgroundColor: palette[tone] }} />
                        ))}
                      </Box>
                    )}
                  </Box>
                  {!axis && (
                    <AxisText
                      kind={total > 0 ? 'captionStrong' : 'caption'}
                      centred
                      numberOfLines={1}
                      style={styles.label}
                    >
                      {total > 0
                        ? format(total)
                        : !bar.parts
                          ? unknownText
                          : bar.planned
                            ? `(${format(bar.planned)})`
                            : ' '}
                    </AxisText>
                  )}
                  {(bars.length - 1 - index) % labelEvery === 0 && (
                    <AxisText
                      centred
                      numberOfLines={1}
                      tone={bar.isCurrent ? 'accent' : undefined}
                      style={styles.label}
                    >
                      {bar.label}
                    </AxisText>
                  )}
                  {bar.badge && <Icon name={bar.badge.icon} tone={bar.badge.tone} size={14} />}
                </Box>
              );
            })}
          </Box>
        </View>
      </Box>
    </Box>
  );
}
