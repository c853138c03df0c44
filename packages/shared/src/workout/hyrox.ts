import type { Division, Experience } from '../records';

export interface HyroxStation {
  exerciseId: string;
  distanceM?: number;
  reps?: number;
  /** Sleds include the sled; the carry is per hand. */
  loadKgBy?: Record<Division, number>;
  /** Open singles, as men and women. */
  medianSec: readonly [men: number, women: number];
  topFifthSec: readonly [men: number, women: number];
}

const loads = (women: number, men: number, menPro: number): Record<Division, number> => ({
  women,
  men,
  womenPro: men,
  menPro,
});

/** The 2026/27 season in race order, each after a 1 km run. */
export const HYROX_STATIONS: readonly HyroxStation[] = [
  { exerciseId: 'ski-erg', distanceM: 1000, medianSec: [274, 317], topFifthSec: [262, 303] },
  {
    exerciseId: 'sled-push',
    distanceM: 50,
    loadKgBy: loads(102, 152, 202),
    medianSec: [188, 178],
    topFifthSec: [165, 157],
  },
  {
    exerciseId: 'sled-pull',
    distanceM: 50,
    loadKgBy: loads(78, 103, 153),
    medianSec: [304, 355],
    topFifthSec: [255, 304],
  },
  { exerciseId: 'burpee-broad-jump', distanceM: 80, medianSec: [341, 409], topFifthSec: [275, 332] },
  { exerciseId: 'row-erg', distanceM: 1000, medianSec: [294, 332], topFifthSec: [278, 315] },
  {
    exerciseId: 'farmers-carry',
    distanceM: 200,
    loadKgBy: loads(16, 24, 32),
    medianSec: [136, 144],
    topFifthSec: [118, 128],
  },
  {
    exerciseId: 'sandbag-lunge',
    distanceM: 100,
    loadKgBy: loads(10, 20, 30),
    medianSec: [324, 314],
    topFifthSec: [269, 264],
  },
  {
    exerciseId: 'wall-ball',
    reps: 100,
    loadKgBy: loads(4, 6, 9),
    medianSec: [433, 402],
    topFifthSec: [348, 324],
  },
];

const BEGINNER_FACTOR = 1.2;

/** A whole station's usual time in a race. */
export function usualStationSec(
  station: HyroxStation,
  experience: Experience,
  division: Division = 'men',
): number {
  const column = division.startsWith('women') ? 1 : 0;
  if (experience === 'advanced') return station.topFifthSec[column];
  return station.medianSec[column] * (experience === 'beginner' ? BEGINNER_FACTOR : 1);
}
