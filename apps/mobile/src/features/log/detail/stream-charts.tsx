import { streamCharts, type StreamKind } from '@multisport/shared/logbook';
import type { Athlete, RoutePoint, Session } from '@multisport/shared/records';
import { sessionSecPerM } from '@multisport/shared/training';
import {
  formatClock,
  formatDecimal,
  lengthUnitFor,
  M_PER_FOOT,
  METRES_PER,
  paceQuantity,
  roadUnitOf,
} from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { LineChart, type LineChartProps } from '@/components/charts';
import { Card, Section } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import type { Tone } from '@/theme';

interface ChartStyle extends Pick<LineChartProps, 'label' | 'unit' | 'ticks' | 'isInverted' | 'isFromZero'> {
  tone: Tone;
  /** From the stored value to the one that is drawn. */
  convert?: (y: number) => number;
}

function styleOf(kind: StreamKind, { sport, pool }: Session, { units }: Athlete): ChartStyle {
  if (kind === 'hr') return { label: t('heartRate'), unit: t('bpm'), tone: 'zone5', ticks: 'whole' };
  if (kind === 'watts')
    return { label: t('power'), unit: t('wattsShort'), tone: 'zone4', ticks: 'whole', isFromZero: true };
  if (kind === 'alt') {
    const isImperial = units === 'imperial';
    return {
      label: t('elevation'),
      unit: isImperial ? 'ft' : 'm',
      tone: 'zone1',
      ticks: 'whole',
      convert: (metres) => (isImperial ? metres / M_PER_FOOT : metres),
    };
  }
  const roadM = METRES_PER[roadUnitOf(units)];
  // Only speed can hold a triathlon's swim and ride on one axis.
  if (sport === 'bike' || sport === 'triathlon') {
    return {
      label: t('speed'),
      unit: paceQuantity(1, { sport: 'bike', units }).unit,
      tone: sport,
      isFromZero: true,
      convert: (speed) => (speed * 3600) / roadM,
    };
  }
  const perM = sport === 'swim' ? 100 * METRES_PER[lengthUnitFor(100, { sport, pool, units })] : roadM;
  return {
    label: t('pace'),
    unit: paceQuantity(1, { sport, pool, units }).unit,
    tone: sport,
    ticks: 'clock',
    isInverted: true,
    convert: (speed) => perM / speed,
  };
}

/** The Session's own figure, so that a chart agrees with the headline above it. */
function averageOf(kind: StreamKind, session: Session): number | undefined {
  if (kind === 'hr') return session.avgHr;
  if (kind === 'watts') return session.metrics?.avgWatts;
  const secPerM = kind === 'pace' && isEnduranceSport(session.sport) && sessionSecPerM(session);
  return secPerM ? 1 / secPerM : undefined;
}

export function StreamCharts({
  session,
  athlete,
  points,
}: {
  session: Session;
  athlete: Athlete;
  points: readonly RoutePoint[];
}): ReactNode {
  return streamCharts(points, session.sport).map(({ kind, points: readings }) => {
    const { tone, convert = (y: number) => y, ...style } = styleOf(kind, session, athlete);
    const formatY = (y: number): string =>
      style.ticks === 'clock' ? formatClock(y) : formatDecimal(y, style.ticks ? 0 : 1);
    const drawn = readings.map(({ x, y }) => ({ x, y: convert(y) }));
    const ys = drawn.map(({ y }) => y);
    const average = averageOf(kind, session);
    const summary = average
      ? t('chartAverage', { value: formatY(convert(average)), unit: style.unit })
      : t('chartRange', { low: formatY(Math.min(...ys)), high: formatY(Math.max(...ys)), unit: style.unit });
    return (
      <Section key={kind} title={style.label}>
        <Card>
          <LineChart
            {...style}
            height={110}
            series={[{ tone, hasArea: true, points: drawn }]}
            summary={summary}
            formatX={formatClock}
            formatY={formatY}
          />
        </Card>
      </Section>
    );
  });
}
