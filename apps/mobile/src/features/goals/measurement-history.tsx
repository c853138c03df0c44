import {
  measurementReadings,
  measurementUnitOf,
  metricPerUnit,
  type MeasurementType,
} from '@multisport/shared/goals';
import type { Measurement, Units } from '@multisport/shared/records';
import { formatDecimal } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { dateAxisFor, LineChart, xOfDate } from '@/components/charts';
import { Button, Card, EmptyState, Figure, Item, ListSection, Row, Text } from '@/components/ui';
import { dateText } from '@/i18n';
import { goalText as t } from '@/i18n/en/goals';
import { measuredText } from './goal-wording';

const PAGE_ROWS = 20;
const MOST_POINTS = 300;

interface MeasurementHistoryProps {
  type: MeasurementType;
  measurements: readonly Measurement[];
  units: Units;
  onEdit: (measurement: Measurement) => void;
}

export function MeasurementHistory({
  type,
  measurements,
  units,
  onEdit,
}: MeasurementHistoryProps): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_ROWS);
  const readings = measurementReadings(measurements, type);
  const [first, latest] = [readings[0], readings.at(-1)];
  if (!first || !latest)
    return (
      <EmptyState icon="scale-bathroom" title={t('noMeasurements')} detail={t('noMeasurementsDetail')} />
    );

  const unit = measurementUnitOf(type, units);
  const numberText = (metricValue: number): string => formatDecimal(metricValue / metricPerUnit(unit), 1);
  const every = Math.ceil(readings.length / MOST_POINTS);
  const points = readings
    .filter((_, index) => (readings.length - 1 - index) % every === 0)
    .map(({ date, value }) => ({ x: xOfDate(date), y: value / metricPerUnit(unit) }));
  const change = latest.value - first.value;
  return (
    <>
      <Row top>
        <Figure
          label={t('latest')}
          value={numberText(latest.value)}
          unit={unit}
          note={dateText(latest.date, 'd MMM yyyy')}
        />
        {first !== latest && (
          <Figure
            label={t('change')}
            value={(change < 0 ? '−' : '+') + numberText(Math.abs(change))}
            unit={unit}
            note={t('since', { date: dateText(first.date, 'd MMM yyyy') })}
          />
        )}
      </Row>
      <Card>
        <LineChart
          label={t(type)}
          series={[{ tone: 'accent', points, hasArea: true }]}
          formatX={dateAxisFor(points)}
          formatY={(y) => formatDecimal(y, 1)}
          unit={unit}
          height={180}
        />
      </Card>
      <ListSection title={t('entries')}>
        {readings
          .slice(-rowCount)
          .reverse()
          .map(({ measurement, date, value }) => (
            <Item
              key={measurement.id}
              title={dateText(date, 'EEE d MMM yyyy')}
              trailing={<Text kind="strong">{measuredText(value, unit)}</Text>}
              onPress={() => onEdit(measurement)}
            />
          ))}
        {rowCount < readings.length && (
          <Button kind="link" label={t('showMore')} onPress={() => setRowCount(rowCount + 5 * PAGE_ROWS)} />
        )}
      </ListSection>
    </>
  );
}
