import type { Insight, Reading } from '@multisport/shared/recovery';
import { quantityText, type Quantity } from '@multisport/shared/units';
import type { IconName } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { recoveryText as t } from '@/i18n/en/recovery';
import { sourceName } from '@/i18n/sources';

export type Measure = Insight['about'];

export const SIGNALS = ['hrvMs', 'restingHr', 'sleepMin'] as const;
export const MEASURE_ICONS: Record<Measure, IconName> = {
  hrvMs: 'pulse',
  restingHr: 'heart-outline',
  sleepMin: 'weather-night',
  load: 'weight',
};
const UNITS = { hrvMs: 'ms', restingHr: 'bpm', sleepMin: 'hours' } as const;

export function quantityOf(measure: Measure, amount: number | undefined): Quantity {
  if (amount === undefined) return { value: t('none'), unit: '' };
  const whole = Math.round(amount);
  const value =
    measure === 'sleepMin'
      ? `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
      : String(whole);
  return { value, unit: measure === 'load' ? '' : t(UNITS[measure]) };
}

export const amountText = (measure: Measure, amount: number | undefined): string =>
  quantityText(quantityOf(measure, amount));

export const readingSource = ({ source, deviceName, series }: Reading): string =>
  joinParts(sourceName(source, deviceName), series.endsWith('/sdnn') && t('sdnn'));
