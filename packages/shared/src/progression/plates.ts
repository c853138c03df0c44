import type { LoadUnit } from '../records';
import { loadFromKg, roundTo } from '../units';

const RACKS: Record<LoadUnit, { bar: number; plates: readonly number[] }> = {
  kg: { bar: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { bar: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};

/** All in the unit that was asked for. */
export interface BarLoading {
  /** Heaviest first. Empty for the bare bar. */
  sidePlates: number[];
  /** What the usual plates cannot make, for the whole bar. */
  shortBy: number;
}

/** How to load a standard bar. Nothing for a load that is lighter than the bar. */
export function barLoading(loadKg: number, unit: LoadUnit): BarLoading | undefined {
  const { bar, plates } = RACKS[unit];
  let sideLeft = (loadFromKg(loadKg, unit) - bar) / 2;
  if (sideLeft < 0) return undefined;
  const sidePlates = plates.flatMap((plate) => {
    const count = Math.floor(roundTo(sideLeft / plate, 4));
    sideLeft = Math.max(0, sideLeft - count * plate);
    return Array<number>(count).fill(plate);
  });
  return { sidePlates, shortBy: roundTo(sideLeft * 2, 2) };
}
