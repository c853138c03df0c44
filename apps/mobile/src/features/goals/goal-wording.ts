import type { ExerciseFacts } from '@multisport/shared/exercises';
import { measurementUnitOf, metricPerUnit, readGoalMetric } from '@multisport/shared/goals';
import type { Athlete } from '@multisport/shared/records';
import {
  durationQuantity,
  formatClock,
  formatDecimal,
  formatDistance,
  quantityText,
} from '@multisport/shared/units';
import { markName, markQuantity } from '@/features/progress';
import { goalText as t } from '@/i18n/en/goals';

export function metricName(metric: string, custom?: readonly ExerciseFacts[]): string {
  const aim = readGoalMetric(metric);
  switch (aim.kind) {
    case 'race':
      return t(aim.raceId);
    case 'mark':
      return t(aim.mark, { name: markName({ kind: aim.mark, subject: aim.subject }, custom) });
    case 'weekly':
      return t(aim.figure);
    case 'measurement':
      return t(aim.type);
    case 'own':
      return metric;
  }
}

export const measuredText = (metricValue: number, unit: string): string =>
  `${formatDecimal(metricValue / metricPerUnit(unit), 1)} ${unit}`;

/** A target, or where the athlete stands, in their own units. */
export function metricAmountText(metric: string, value: number, athlete: Athlete): string {
  const aim = readGoalMetric(metric);
  const { units } = athlete;
  if (aim.kind === 'race') return formatClock(value);
  if (aim.kind === 'mark')
    return quantityText(markQuantity({ kind: aim.mark, subject: aim.subject, value }, athlete));
  if (aim.kind === 'measurement') return measuredText(value, measurementUnitOf(aim.type, units));
  if (metric === 'weekly:runDistance') return formatDistance(value, { units, sport: 'run' });
  if (metric === 'weekly:swimDistance') return formatDistance(value, { units, sport: 'swim' });
  return metric === 'weekly:rideTime' ? quantityText(durationQuantity(value)) : formatDecimal(value, 2);
}
