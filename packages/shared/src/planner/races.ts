import type { Sport } from '../records';
import type { EnduranceSport } from '../workout';

export interface Race {
  name: string;
  sport: Sport;
  legsM: Partial<Record<EnduranceSport, number>>;
  usualWeeks: number;
  /** Race week included. */
  taperWeeks: number;
  /** The longest workout that an intermediate athlete builds to. */
  peakLongMin: Partial<Record<EnduranceSport, number>>;
  /** The zone that most of the race is held in. */
  zone: number;
}

function single(
  sport: EnduranceSport,
  name: string,
  [distanceM, usualWeeks, taperWeeks, longMin, zone]: [number, number, number, number, number],
): Race {
  return { name, sport, legsM: { [sport]: distanceM }, usualWeeks, taperWeeks, peakLongMin: { [sport]: longMin }, zone };
}

type ByLeg = [swim: number, bike: number, run: number];
const byLeg = ([swim, bike, run]: ByLeg): Race['legsM'] => ({ swim, bike, run });

function triathlon(
  name: string,
  legsM: ByLeg,
  longMin: ByLeg,
  [usualWeeks, taperWeeks, zone]: [number, number, number],
): Race {
  return { name, sport: 'triathlon', legsM: byLeg(legsM), usualWeeks, taperWeeks, peakLongMin: byLeg(longMin), zone };
}

export const RACES = {
  '5k': single('run', '5K', [5000, 8, 1, 60, 5]),
  '10k': single('run', '10K', [10_000, 10, 1, 80, 4]),
  tenMiles: single('run', '10-mile race', [16_093, 10, 2, 105, 3]),
  halfMarathon: single('run', 'half marathon', [21_097.5, 12, 2, 120, 3]),
  marathon: single('run', 'marathon', [42_195, 18, 3, 180, 3]),
  ultra: single('run', '50 km ultra', [50_000, 20, 3, 210, 2]),
  ride100k: single('bike', '100 km ride', [100_000, 10, 1, 190, 2]),
  century: single('bike', '100-mile ride', [160_934, 14, 2, 290, 2]),
  swimMile: single('swim', '1,500 m swim', [1500, 8, 1, 55, 4]),
  swim5k: single('swim', '5 km swim', [5000, 12, 2, 95, 3]),
  superSprint: triathlon('super sprint triathlon', [400, 10_000, 2500], [30, 55, 35], [8, 1, 4]),
  sprint: triathlon('sprint triathlon', [750, 20_000, 5000], [40, 80, 50], [10, 1, 4]),
  olympic: triathlon('Olympic triathlon', [1500, 40_000, 10_000], [50, 120, 75], [12, 2, 3]),
  halfTriathlon: triathlon('half-distance triathlon', [1900, 90_000, 21_097.5], [60, 210, 110], [18, 2, 3]),
  fullTriathlon: triathlon('full-distance triathlon', [3800, 180_000, 42_195], [85, 330, 160], [26, 3, 2]),
  hyrox: { name: 'HYROX', sport: 'hyrox', legsM: {}, usualWeeks: 12, taperWeeks: 2, peakLongMin: { run: 75 }, zone: 4 },
} satisfies Record<string, Race>;

export type RaceId = keyof typeof RACES;
export const RACE_IDS = Object.keys(RACES) as [RaceId, ...RaceId[]];
