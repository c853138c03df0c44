import type { Goal, Sport } from '../records';
import { daysBetween, type LocalDate } from '../units';
import type { EnduranceSport } from '../workout';

export const TRIATHLON_LEGS_M = {
  'tri-super-sprint': { swim: 400, bike: 10_000, run: 2500 },
  'tri-sprint': { swim: 750, bike: 20_000, run: 5000 },
  'tri-olympic': { swim: 1500, bike: 40_000, run: 10_000 },
  'tri-half': { swim: 1900, bike: 90_000, run: 21_097 },
  'tri-full': { swim: 3800, bike: 180_000, run: 42_195 },
} satisfies Record<string, Record<EnduranceSport, number>>;
export type TriathlonDistance = keyof typeof TRIATHLON_LEGS_M;

/** The races that a goal can name, as `race:<id>`. */
export const RACES = {
  'run-5k': { sport: 'run', distanceM: 5000 },
  'run-10k': { sport: 'run', distanceM: 10_000 },
  'run-half': { sport: 'run', distanceM: 21_097 },
  'run-marathon': { sport: 'run', distanceM: 42_195 },
  'hyrox-full': { sport: 'hyrox' },
  'tri-super-sprint': { sport: 'triathlon' },
  'tri-sprint': { sport: 'triathlon' },
  'tri-olympic': { sport: 'triathlon' },
  'tri-half': { sport: 'triathlon' },
  'tri-full': { sport: 'triathlon' },
  'bike-event': { sport: 'bike' },
  'swim-event': { sport: 'swim' },
  'crossfit-event': { sport: 'crossfit' },
  'gym-event': { sport: 'gym' },
} satisfies Record<string, { sport: Sport; distanceM?: number }>;
export type RaceId = keyof typeof RACES;

export function raceIdOf({ metric }: Pick<Goal, 'metric'>): RaceId | undefined {
  return (Object.keys(RACES) as RaceId[]).find((id) => metric === `race:${id}`);
}

export interface NextRace {
  goal: Goal;
  raceId: RaceId;
  daysLeft: number;
  /** Whole weeks, so 0 in the last six days. */
  weeksLeft: number;
}

/** The first race on or after a date, in one sport or in any. */
export function nextRace(goals: readonly Goal[], from: LocalDate, sport?: Sport): NextRace | undefined {
  let next: NextRace | undefined;
  for (const goal of goals) {
    const raceId = raceIdOf(goal);
    const daysLeft = daysBetween(from, goal.dueDate);
    if (!raceId || daysLeft < 0 || (sport && RACES[raceId].sport !== sport)) continue;
    if (!next || daysLeft < next.daysLeft)
      next = { goal, raceId, daysLeft, weeksLeft: Math.floor(daysLeft / 7) };
  }
  return next;
}
