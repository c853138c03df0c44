import { measurementUnitOf, metricPerUnit, readGoalMetric } from '@multisport/shared/goals';
import { lengthUnitFor, loadUnitOf, roadUnitOf, roundTo } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { DistanceField, DurationField, LoadField, NumberField, type NumberFieldProps } from '@/components/ui';
import { goalText as t } from '@/i18n/en/goals';
import { markText } from '@/i18n/en/marks';
import { useUser } from '@/store';

/** The field that a metric's target is typed in. It holds the metric value that the Goal stores. */
export function TargetField({
  metric,
  ...field
}: Omit<NumberFieldProps, 'label'> & { metric: string }): ReactNode {
  const { units } = useUser();
  const aim = readGoalMetric(metric);
  const props = { ...field, label: t('target') };
  const name = aim.kind === 'mark' ? aim.mark : aim.kind === 'weekly' ? aim.figure : aim.kind;

  if (aim.kind === 'measurement') {
    const unit = measurementUnitOf(aim.type, units);
    const { value, onChange } = field;
    return (
      <NumberField
        {...props}
        unit={unit}
        value={value && roundTo(value / metricPerUnit(unit), 6)}
        onChange={(typed) => onChange(typed && typed * metricPerUnit(unit))}
      />
    );
  }
  if (name === 'race') return <DurationField {...props} label={t('finishTime')} hint={t('finishHint')} />;
  if (name === 'estimatedMax') return <LoadField {...props} loadUnit={loadUnitOf(units)} />;
  if (name === 'runEffort' || name === 'swimEffort' || name === 'rideTime')
    return <DurationField {...props} hint={t('timeHint')} />;
  if (name === 'swimDistance' || metric === 'longest:swim')
    return <DistanceField {...props} lengthUnit={lengthUnitFor(0, { units, sport: 'swim' })} />;
  if (name === 'runDistance' || name === 'longest')
    return <DistanceField {...props} lengthUnit={roadUnitOf(units)} />;
  return <NumberField {...props} unit={name === 'power' ? markText('wattsUnit') : undefined} />;
}
