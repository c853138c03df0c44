import { agendaTotals, type AgendaAmounts, type AgendaDay } from '@multisport/shared/calendar';
import type { Athlete, Sport } from '@multisport/shared/records';
import {
  distanceQuantity,
  durationQuantity,
  formatDecimal,
  quantityText,
  type Quantity,
} from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Figure, Row } from '@/components/ui';
import { calendarText as t } from '@/i18n/en/calendar';

export function AgendaFigures({
  days,
  athlete,
  sport,
}: {
  days: readonly AgendaDay[];
  athlete: Athlete;
  sport?: Sport;
}): ReactNode {
  const { done, planned } = agendaTotals(days, athlete);
  const figure = (
    label: string,
    amount: keyof AgendaAmounts,
    quantityOf: (value: number) => Quantity,
  ): ReactNode => (
    <Figure
      label={label}
      {...quantityOf(done[amount])}
      note={
        planned[amount] > 0
          ? t('ofPlanned', { amount: quantityText(quantityOf(planned[amount])) })
          : t('nonePlanned')
      }
    />
  );
  return (
    <Row top>
      {figure(t('time'), 'durationSec', durationQuantity)}
      {figure(t('distance'), 'distanceM', (distanceM) =>
        distanceQuantity(distanceM, { sport, units: athlete.units }),
      )}
      {figure(t('load'), 'load', (load) => ({ value: formatDecimal(load), unit: '' }))}
    </Row>
  );
}
