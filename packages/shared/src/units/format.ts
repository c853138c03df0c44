import type { LoadUnit, Pool, Sport, Units } from '../records';
import { loadFromKg, METRES_PER, roadUnitOf, roundTo, type LengthUnit } from './measures';

/** A number and its unit, kept apart because screens set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export const quantityText = ({ value, unit }: Quantity): string => (unit ? `${value} ${unit}` : value);

/** Grouped by hand: `Intl.NumberFormat` is slow on Hermes and this runs in every list row. */
export function formatDecimal(value: number, maxDecimals = 0): string {
  const [whole = '', fraction] = String(roundTo(value, maxDecimals) + 0).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `4:05` or `1:05:30`. Rounds first, so that 359.6 s is 6:00 and never 5:60. */
export function formatClock(durationSec: number): string {
  const total = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`;
}

/** Exact, as a step is written: `90 s`, `12 min`, `3:30`, `2 h`. */
export function formatDuration(durationSec: number): string {
  const total = Math.round(durationSec);
  if (total > 0 && total % 3600 === 0) return `${total / 3600} h`;
  if (total > 0 && total % 60 === 0)
    return total < 7200 ? `${total / 60} min` : `${Math.floor(total / 3600)} h ${(total / 60) % 60} min`;
  return total < 120 ? `${total} s` : formatClock(total);
}

/** To the minute, for totals: `54 min`, `2:05 h`. */
export function durationQuantity(durationSec: number): Quantity {
  if (durationSec > 0 && durationSec < 59.5) return { value: String(Math.round(durationSec)), unit: 's' };
  const minutes = Math.round(durationSec / 60);
  if (minutes < 100) return { value: String(minutes), unit: 'min' };
  return { value: `${formatDecimal(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`, unit: 'h' };
}

export interface DistanceContext {
  units?: Units;
  sport?: Sport;
  pool?: Pool;
}

/** A pool's own unit wins over the user's, and track distances are metres everywhere. */
export function lengthUnitFor(distanceM: number, { units, sport, pool }: DistanceContext): LengthUnit {
  if (sport === 'swim') return pool?.unit ?? (units === 'imperial' ? 'yd' : 'm');
  return distanceM > 0 && distanceM < (units === 'imperial' ? 1601 : 999.5) ? 'm' : roadUnitOf(units);
}

export function distanceQuantity(distanceM: number, context: DistanceContext = {}): Quantity {
  const unit = lengthUnitFor(distanceM, context);
  const amount = distanceM / METRES_PER[unit];
  const isShortUnit = unit === 'm' || unit === 'yd';
  const decimals = isShortUnit ? Number(amount < 100) : amount < 10 ? 2 : 1;
  return { value: formatDecimal(amount, decimals), unit };
}

export const formatDistance = (distanceM: number, context: DistanceContext = {}): string =>
  quantityText(distanceQuantity(distanceM, context));

/** Plates come in quarters. Any other fraction comes from the other unit, and its hundredths are noise. */
export function loadQuantity(loadKg: number, unit: LoadUnit): Quantity {
  const load = loadFromKg(loadKg, unit);
  return { value: formatDecimal(load, load % 0.25 === 0 ? 2 : 1), unit };
}

export const formatLoad = (loadKg: number, unit: LoadUnit): string =>
  quantityText(loadQuantity(loadKg, unit));

/** How fast, in the sport's own terms: time per km or mile, time per 100 in the water, speed on a bike. */
export function paceQuantity(secPerM: number, context: DistanceContext = {}): Quantity {
  if (context.sport === 'swim') {
    const unit = lengthUnitFor(100, context);
    return { value: formatClock(secPerM * 100 * METRES_PER[unit]), unit: `/100 ${unit}` };
  }
  const unit = roadUnitOf(context.units);
  const secPerUnit = secPerM * METRES_PER[unit];
  if (context.sport === 'bike')
    return { value: (3600 / secPerUnit).toFixed(1), unit: unit === 'km' ? 'km/h' : 'mph' };
  return { value: formatClock(secPerUnit), unit: `/${unit}` };
}
