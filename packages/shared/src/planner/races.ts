import type { Sport } from '../records';
import { TRIATHLON_LEGS_M } from '../weeks';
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
  return {
    name,
    sport,
    legsM: { [sport]: distanceM },
    usualWeeks,
    taperWeeks,
    peakLongMin: { [sport]: longMin },
    zone,
  };
}

type ByLeg = [swim: number, bike: number, run: number];
const byLeg = ([swim, bike, run]: ByLeg): Race['legsM'] => ({ swim, bike, run });

function triathlon(
  name: string,
  legsM: Race['legsM'],
  longMin: ByLeg,
  [usualWeeks, taperWeeks, zone]: [number, number, number],
): Race {
  return { name, sport: 'triathlon', legsM, usualWeeks, taperWeeks, peakLongMin: byLeg(longMin), zone };
}

/** What it takes to prepare for each race. Where a Goal can name the race, the id is the same. */
export const RACES = {
  'run-5k': single('run', '5K', [5000, 8, 1, 60, 5]),
  'run-10k': single('run', '10K', [10_000, 10, 1, 80, 4]),
  'run-10mi': single('run', '10-mile race', [16_093, 10, 2, 105, 3]),
  'run-half': single('run', 'half marathon', [21_097, 12, 2, 120, 3]),
  'run-marathon': single('run', 'marathon', [42_195, 18, 3, 180, 3]),
  'run-50k': single('run', '50 km ultra', [50_000, 20, 3, 210, 2]),
  'bike-100k': single('bike', '100 km ride', [100_000, 10, 1, 190, 2]),
  'bike-100mi': single('bike', '100-mile ride', [160_934, 14, 2, 290, 2]),
  'swim-1500': single('swim', '1,500 m swim', [1500, 8, 1, 55, 4]),
  'swim-5k': single('swim', '5 km swim', [5000, 12, 2, 95, 3]),
  'tri-super-sprint': triathlon(
    'super sprint triathlon',
    TRIATHLON_LEGS_M['tri-super-sprint'],
    [30, 55, 35],
    [8, 1, 4],
  ),
  'tri-sprint': triathlon('sprint triathlon', TRIATHLON_LEGS_M['tri-sprint'], [40, 80, 50], [10, 1, 4]),
  'tri-olympic': triathlon('Olympic triathlon', TRIATHLON_LEGS_M['tri-olympic'], [50, 120, 75], [12, 2, 3]),
  'tri-half': triathlon('half-distance triathlon', TRIATHLON_LEGS_M['tri-half'], [60, 210, 110], [18, 2, 3]),
  'tri-full': triathlon('full-distance triathlon', TRIATHLON_LEGS_M['tri-full'], [85, 330, 160], [26, 3, 2]),
  'hyrox-full': {
    name: 'HYROX',
    sport: 'hyrox',
    legsM: {},
    usualWeeks: 12,
    taperWeeks: 2,
    peakLongMin: { run: 75 },
    zone: 4,
  },
} satisfies Record<string, Race>;

export type RaceId = keyof typeof RACES;
export const RACE_IDS = Object.keys(RACES) as [RaceId, ...RaceId[]];
