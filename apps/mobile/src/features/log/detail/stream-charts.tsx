import { streamCharts, type StreamKind } from '@multisport/shared/logbook';
import type { Athlete, RoutePoint, Session } from '@multisport/shared/records';
import {
  formatClock,
  formatDecimal,
  lengthUnitFor,
  M_PER_FOOT,
  METRES_PER,
  paceQuantity,
  roadUnitOf,
} from '@multisport/shared/units';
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
    return (
      <Section key={kind} title={style.label}>
        <Card>
          <LineChart
            {...style}
            height={110}
            series={[{ tone, hasArea: true, points: readings.map(({ x, y }) => ({ x, y: convert(y) })) }]}
            formatX={formatClock}
            formatY={(y) =>
              style.ticks === 'clock' ? formatClock(y) : formatDecimal(y, style.ticks ? 0 : 1)
            }
          />
        </Card>
      </Section>
    );
  });
}
