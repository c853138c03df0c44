import type { Sport } from '../../records';
import { isEnduranceSport, workoutTotals, type EnduranceSport } from '../../workout';
import { clamp, nearestFive, sumOf } from '../numbers';
import type { Race } from '../races';
import type { Habit, Habits } from '../trainee';
import { byLevel, type Setting } from '../workouts';
import type { Slot } from './slots';

type ByLevel = readonly [number, number, number];

/** Minutes to start from when the log says nothing. */
const USUAL_MIN: Record<Sport, { easy: ByLevel; hard?: ByLevel; long?: ByLevel }> = {
  run: { easy: [25, 40, 50], hard: [30, 45, 55], long: [35, 60, 85] },
  bike: { easy: [40, 60, 75], hard: [40, 60, 70], long: [60, 90, 140] },
  swim: { easy: [25, 40, 50], hard: [30, 45, 55], long: [30, 45, 60] },
  triathlon: { easy: [50, 80, 110] },
  gym: { easy: [40, 55, 65] },
  crossfit: { easy: [45, 55, 60] },
  hyrox: { easy: [40, 55, 65] },
  functional: { easy: [25, 35, 45] },
};
const MOBILITY_MIN = 20;
const SHORTEST_MIN = 20;
const RETURNING_SHARE = 0.75;

/** A building week adds this share of the one before, to the nearest five minutes, or `LEAST_GROWTH_MIN` where that is more. */
const WEEKLY_GROWTH = 0.1;
const LEAST_GROWTH_MIN = 10;
const LONG_STEP_MIN: Record<EnduranceSport, number> = { run: 15, bike: 25, swim: 5 };

/** The most of a week's running that the long run may take, by the number of runs. */
const LONG_RUN_SHARE = [1, 0.68, 0.58, 0.52];

export function usualMinutes(slot: Pick<Slot, 'sport' | 'kind'>, { level }: Setting, habits: Habits): number {
  if (slot.kind === 'mobility') return MOBILITY_MIN;
  const habit = habits.bySport[slot.sport];
  if (habit && !isEnduranceSport(slot.sport))
    return clamp(nearestFive(habit.weeklyMin / habit.timesPerWeek), SHORTEST_MIN, 90);
  const usual = USUAL_MIN[slot.sport];
  return byLevel(
    level,
    (slot.kind === 'hard' ? usual.hard : slot.kind === 'long' ? usual.long : undefined) ?? usual.easy,
  );
}

export function easyMinutesFor(distanceM: number, sport: Sport, { athlete }: Setting): number {
  const blocks = [{ name: '', repeats: 1, steps: [{ kind: 'interval' as const, distanceM, zone: 2 }] }];
  return workoutTotals({ sport, title: '', blocks }, athlete).durationSec / 60;
}

/** What the athlete says they do outranks the log, which may be incomplete. */
export function currentHabit(
  sport: Sport,
  slots: readonly Slot[],
  setting: Setting,
  habits: Habits,
): Omit<Habit, 'timesPerWeek'> | undefined {
  const { currentWeeklyM } = setting.brief;
  const isMainSport = slots.find((slot) => isEnduranceSport(slot.sport))?.sport === sport;
  if (!currentWeeklyM || !isMainSport) return habits.bySport[sport];
  const weeklyMin = easyMinutesFor(currentWeeklyM, sport, setting);
  return { weeklyMin, longestMin: clamp(weeklyMin * 0.38, 30, sport === 'bike' ? 240 : 130) };
}

export function peakLongMin(
  race: Race | undefined,
  sport: EnduranceSport,
  { level }: Setting,
): number | undefined {
  const usual = race?.peakLongMin[sport];
  if (!usual) return undefined;
  // A slow runner needs as long on their feet as anyone for a long race, but not for a short one.
  return usual >= 100 ? usual : nearestFive(usual * byLevel(level, [0.8, 1, 1.2]));
}

const limitOf = (slot: Slot, { brief }: Setting): number =>
  (slot.kind === 'long' ? (brief.longMinutes ?? brief.minutes) : brief.minutes) ?? Infinity;

function startOfSport(
  sport: EnduranceSport,
  own: Slot[],
  all: readonly Slot[],
  setting: Setting,
  habits: Habits,
  race: Race | undefined,
): number[] {
  const { minutes, scope, effort = 0 } = setting.brief;
  const habit = currentHabit(sport, all, setting, habits);
  const ease = 1 + (minutes ? 0 : effort * (effort < 0 ? 0.15 : 0.05));
  if (!habit) {
    return own.map((slot) => {
      const forRace =
        slot.kind === 'long' && !setting.brief.fromScratch
          ? 0.4 * (peakLongMin(race, sport, setting) ?? 0)
          : 0;
      const usual =
        Math.max(usualMinutes(slot, setting, habits), forRace) * (habits.isReturning ? RETURNING_SHARE : 1);
      const asked = (minutes ?? 0) * (scope === 'week' ? 1 : setting.level === 'beginner' ? 0.6 : 0.9);
      return Math.min(limitOf(slot, setting), Math.max(usual * ease, asked));
    });
  }
  if (minutes && !setting.brief.longMinutes && minutes * own.length <= habit.weeklyMin * (1 + WEEKLY_GROWTH))
    return own.map(() => minutes);

  const shape = own.map((slot) => usualMinutes(slot, setting, habits));
  const scale = (habit.weeklyMin * ease) / sumOf(shape);
  const longIndex = own.findIndex(({ kind }) => kind === 'long');
  const longest = habit.longestMin * Math.min(1, ease);
  const longMin =
    longIndex < 0
      ? 0
      : Math.min(
          longest + 5,
          Math.max((shape[longIndex] ?? 0) * scale, Math.min(longest, habit.weeklyMin * 0.45)),
        );
  const otherScale = (habit.weeklyMin * ease - longMin) / (sumOf(shape) - (shape[longIndex] ?? 0));
  return own.map((slot, index) => {
    const wanted =
      index === longIndex
        ? longMin
        : Math.min((shape[index] ?? 0) * otherScale, longMin || longest, (shape[index] ?? 0) * 1.8);
    return Math.min(limitOf(slot, setting), Math.max(SHORTEST_MIN + (index === longIndex ? 5 : 0), wanted));
  });
}

/** Minutes for each slot in the first week. */
export function startingMinutes(
  slots: readonly Slot[],
  setting: Setting,
  habits: Habits,
  race: Race | undefined,
): number[] {
  const { minutes, weeklyMinutes, scope } = setting.brief;
  const starts = slots.map((slot) => {
    if (!isEnduranceSport(slot.sport)) return minutes ?? usualMinutes(slot, setting, habits);
    const own = slots.filter(({ sport }) => sport === slot.sport);
    return startOfSport(slot.sport, own, slots, setting, habits, race)[own.indexOf(slot)] ?? SHORTEST_MIN;
  });
  const scale = weeklyMinutes ? (weeklyMinutes * (scope === 'plan' ? 0.8 : 1)) / sumOf(starts) : 1;
  return slots.map((slot, index) => {
    const mayGrow = scope === 'week' && !(isEnduranceSport(slot.sport) && habits.bySport[slot.sport]);
    const scaled = (starts[index] ?? 0) * (mayGrow ? scale : Math.min(1, scale));
    const limit = Math.min(limitOf(slot, setting), 360);
    return scaled >= limit
      ? limit
      : clamp(scaled < 30 && minutes ? Math.round(scaled) : nearestFive(scaled), 10, limit);
  });
}

/** Minutes for each slot at each stage of the build. The long workout grows first, and the others with what is left. */
export function buildMinutes(
  slots: readonly Slot[],
  starts: number[],
  stages: number,
  setting: Setting,
  habits: Habits,
  race: Race | undefined,
): number[][] {
  const { weeklyMinutes = Infinity, minutes } = setting.brief;
  const peaks = slots.map((slot, index) => {
    const start = starts[index] ?? 0;
    if (!isEnduranceSport(slot.sport)) return start;
    const longPeak = peakLongMin(race, slot.sport, setting);
    const usual = Math.min(
      Math.max(start * 1.35, usualMinutes(slot, setting, habits) * 1.2, minutes ?? 0),
      { run: 150, bike: 300, swim: 90 }[slot.sport],
    );
    const wanted =
      slot.kind === 'long'
        ? (longPeak ?? usual)
        : Math.min(Math.max(usual, (longPeak ?? 0) * 0.37), (longPeak ?? Infinity) * 0.8);
    return Math.max(
      start,
      Math.min(limitOf(slot, setting), slot.style === 'recovery' ? start : nearestFive(wanted)),
    );
  });

  const table = [starts];
  for (let stage = 1; stage < stages; stage++) {
    const before = table.at(-1) ?? [];
    const next = [...before];
    const at = (list: number[], index: number): number => list[index] ?? 0;
    for (const sport of new Set(slots.map((slot) => slot.sport).filter(isEnduranceSport))) {
      const own = slots.flatMap((slot, index) => (slot.sport === sport ? index : []));
      const totalOf = (list: number[]): number => sumOf(own.map((index) => at(list, index)));
      const ceiling =
        totalOf(before) + nearestFive(Math.max(LEAST_GROWTH_MIN, totalOf(before) * WEEKLY_GROWTH));
      const mayGrow = (index: number): boolean => {
        const isLong = slots[index]?.kind === 'long';
        // Before a race the long workout peaks a week early, so that it is done twice.
        const progress = Math.min(1, stage / Math.max(1, stages - (isLong && race && stages > 8 ? 2 : 1)));
        const onSchedule = nearestFive(at(starts, index) + (at(peaks, index) - at(starts, index)) * progress);
        const grown = at(next, index) + 5;
        const share = isLong && sport === 'run' ? (LONG_RUN_SHARE[own.length - 1] ?? 0.47) : 1;
        return (
          grown <=
          Math.min(
            onSchedule,
            at(peaks, index),
            at(before, index) + (isLong ? LONG_STEP_MIN[sport] : 10),
            share * (totalOf(next) + 5),
          )
        );
      };
      const urgency = (index: number): number =>
        slots[index]?.kind === 'long' ? 0 : at(next, index) / at(peaks, index);
      while (totalOf(next) + 5 <= ceiling && sumOf(next) + 5 <= weeklyMinutes) {
        const [index] = own.filter(mayGrow).sort((a, b) => urgency(a) - urgency(b));
        if (index === undefined) break;
        next[index] = at(next, index) + 5;
      }
    }
    table.push(next);
  }
  return table;
}
