import type { LoadUnit, Pool, Units } from '../records';

export const KG_PER_LB = 0.45359237;
export const M_PER_MILE = 1609.344;
export const M_PER_YARD = 0.9144;
export const M_PER_FOOT = 0.3048;

export const METRES_PER = { m: 1, km: 1000, yd: M_PER_YARD, mi: M_PER_MILE } as const;
export type LengthUnit = keyof typeof METRES_PER;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // 1.005 × 100 is a hair under 100.5 in floating point.
  return Math.round(value * scale * (1 + Number.EPSILON)) / scale;
}

export const loadUnitOf = (units: Units | undefined): LoadUnit => (units === 'imperial' ? 'lb' : 'kg');
export const roadUnitOf = (units: Units | undefined): 'km' | 'mi' => (units === 'imperial' ? 'mi' : 'km');

/** Three decimals are enough for any pound value to come back as it was typed. */
export const loadToKg = (load: number, unit: LoadUnit): number =>
  roundTo(unit === 'lb' ? load * KG_PER_LB : load, 3);

export const loadFromKg = (loadKg: number, unit: LoadUnit): number =>
  roundTo(unit === 'lb' ? loadKg / KG_PER_LB : loadKg, 2);

/** The smallest usual jump on a bar, in that unit. */
export const PLATE_STEP: Record<LoadUnit, number> = { kg: 2.5, lb: 5 };

export function roundToPlatesKg(loadKg: number, unit: LoadUnit): number {
  return loadToKg(Math.round(loadFromKg(loadKg, unit) / PLATE_STEP[unit]) * PLATE_STEP[unit], unit);
}

export const poolLengthM = (pool: Pool): number => pool.length * METRES_PER[pool.unit];
