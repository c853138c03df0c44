import {
  averageOf,
  dailyLoads,
  readingsOf,
  valuesIn,
  WEEK_DAYS,
  type RecoveryLog,
  type Signal,
} from '@multisport/shared/recovery';
import type { ReactNode } from 'react';
import { BarChart, dateAxisFor, LineChart, xOfDate, type LineSeries } from '@/components/charts';
import { Card, Figure, Row, Text } from '@/components/ui';
import { dateText } from '@/i18n';
import { recoveryText as t } from '@/i18n/en/recovery';
import type { Tone } from '@/theme';
import { quantityOf, readingSource } from './wording';

const SOURCE_TONES: readonly Tone[] = ['accent', 'swim', 'gym', 'run', 'bike', 'crossfit'];
const CHART_HEIGHT = 130;

interface TrendProps {
  log: RecoveryLog;
  days: number;
}

/** A line for each source, since two devices seldom agree. */
export function SignalCard({ log, days, signal }: TrendProps & { signal: Signal }): ReactNode {
  const readings = readingsOf(log.metrics, signal, log.today, days);
  const latest = readings.find(({ date }) => date === readings.at(-1)?.date);
  // Hours on the axis, so that its ticks fall on round times.
  const perY = signal === 'sleepMin' ? 60 : 1;
  const series = [
    ...new Map(
      [...(latest ? [latest] : []), ...readings].map((reading) => [reading.series, reading]),
    ).values(),
  ].map((sample, at): LineSeries => ({
    name: readingSource(sample),
    tone: SOURCE_TONES[at % SOURCE_TONES.length] ?? 'accent',
    points: readings
      .filter((reading) => reading.series === sample.series)
      .map(({ date, value }) => ({ x: xOfDate(date), y: value / perY })),
  }));
  return (
    <Card role="group" aria-label={t(signal)}>
      <Text kind="lead">{t(signal)}</Text>
      {latest ? (
        <>
          <Row top gap="xl" wrap>
            <Figure
              label={dateText(latest.date)}
              {...quantityOf(signal, latest.value)}
              note={readingSource(latest)}
            />
            <Figure
              label={t('average')}
              {...quantityOf(signal, averageOf(valuesIn(readings, latest.series)))}
              note={series.length > 1 ? readingSource(latest) : undefined}
            />
          </Row>
          <LineChart
            label={t(signal)}
            series={series}
            height={CHART_HEIGHT}
            formatX={dateAxisFor([])}
            formatY={(y) => quantityOf(signal, y * perY).value}
            unit={quantityOf(signal, 0).unit}
          />
        </>
      ) : (
        <Text tone="softInk">{t('noReadings', { count: days })}</Text>
      )}
    </Card>
  );
}

export function LoadCard({ log, days }: TrendProps): ReactNode {
  const loads = dailyLoads(log, log.today, days);
  const mean = averageOf(loads.map(({ load }) => load)) ?? 0;
  const bars = loads.map(({ date, load }) => ({
    label: dateText(date, days > WEEK_DAYS ? 'd' : 'EEEEE'),
    name: dateText(date),
    parts: [{ value: load, tone: 'accent' as const }],
    isCurrent: date === log.today,
  }));
  return (
    <Card role="group" aria-label={t('load')}>
      <Text kind="lead">{t('load')}</Text>
      <Row top gap="xl" wrap>
        <Figure label={t('total')} {...quantityOf('load', mean * days)} note={t('fromSessions')} />
        <Figure label={t('dailyAverage')} {...quantityOf('load', mean)} />
      </Row>
      {mean > 0 && (
        <BarChart
          label={t('load')}
          bars={bars}
          height={CHART_HEIGHT}
          format={(load) => quantityOf('load', load).value}
        />
      )}
    </Card>
  );
}
