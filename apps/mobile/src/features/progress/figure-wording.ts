import type { Pool, Units } from '@multisport/shared/records';
import {
  formatClock,
  formatDecimal,
  loadFromKg,
  loadUnitOf,
  METRES_PER,
  roadUnitOf,
} from '@multisport/shared/units';
import type { FigureId, View } from '@multisport/shared/weeks';
import type { Ticks } from '@/components/charts';
import { figureText as t } from '@/i18n/en/progress-figures';

/** One unit for all of a figure's values, so that actual, plan and mean read against each other. */
export interface Scale {
  unit: string;
  /** From the stored metric value to the one that a chart's axis counts in. */
  convert: (value: number) => number;
  /** Of a converted value. */
  format: (value: number) => string;
  ticks?: Ticks;
  /** A rate or a share, which is a line over time rather than bars. */
  isRate?: boolean;
}

export const scaledText = ({ convert, format }: Scale, value: number): string => format(convert(value));

const decimal = (unit: string, decimals: number, factor = 1): Scale => ({
  unit,
  convert: (value) => value * factor,
  format: (value) => formatDecimal(value, value < 100 ? decimals : 0),
  ticks: decimals === 0 ? 'whole' : 'decimal',
});

export const COUNT_SCALE: Scale = { ...decimal('', 1), ticks: 'whole' };
export const hoursScale = (): Scale => ({
  unit: t('hoursUnit'),
  convert: (seconds) => seconds,
  format: (seconds) => {
    const minutes = Math.round(seconds / 60);
    return minutes >= 6000
      ? formatDecimal(minutes / 60)
      : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  },
  ticks: 'clock',
});
export const minutesScale = (): Scale => decimal(t('minutesUnit'), 0, 1 / 60);
export const roadScale = (units: Units | undefined): Scale =>
  decimal(roadUnitOf(units), 1, 1 / METRES_PER[roadUnitOf(units)]);
export const poolScale = (unit: Pool['unit']): Scale => decimal(unit, 0, 1 / METRES_PER[unit]);

/** From seconds per metre to the time for `metres`. */
export const paceScale = (unit: string, metres: number): Scale => ({
  unit,
  convert: (secPerM) => secPerM * metres,
  format: formatClock,
  ticks: 'clock',
  isRate: true,
});
export const swimPaceScale = (unit: Pool['unit']): Scale => paceScale(`/100 ${unit}`, 100 * METRES_PER[unit]);

export function scaleOf(id: FigureId, units: Units | undefined, poolUnit: Pool['unit']): Scale {
  switch (id) {
    case 'time':
    case 'rideTime':
    case 'triathlonTime':
      return hoursScale();
    case 'workTime':
      return minutesScale();
    case 'tonnage':
      return { ...decimal(loadUnitOf(units), 0), convert: (kg) => loadFromKg(kg, loadUnitOf(units)) };
    case 'runDistance':
    case 'longRun':
    case 'offStation':
      return roadScale(units);
    case 'swimDistance':
      return poolScale(poolUnit);
    case 'mainSetPace':
      return swimPaceScale(poolUnit);
    case 'easyShare':
    case 'rxShare':
    case 'swimShare':
    case 'bikeShare':
    case 'runShare':
      return { ...decimal('%', 0, 100), isRate: true };
    case 'workKj':
      return decimal(t('kilojoulesUnit'), 0);
    case 'load':
    case 'stress':
      return decimal('', 0);
    default:
      return COUNT_SCALE;
  }
}

/** The three shares of a split go by the first one's name. */
const wordedAs = (id: FigureId): Exclude<FigureId, 'bikeShare' | 'runShare'> =>
  id === 'bikeShare' || id === 'runShare' ? 'swimShare' : id;

export const figureName = (id: FigureId, view: View): string =>
  t(id === 'runDistance' && view === 'hyrox' ? 'hyroxRun' : wordedAs(id));
export const figureMethod = (id: FigureId): string => t(`${wordedAs(id)}How`);
