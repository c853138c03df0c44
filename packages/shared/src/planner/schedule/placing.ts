import { datesFrom, daysBetween, shiftDate, weekdayOf, type LocalDate } from '../../units';
import type { Setting } from '../workouts';
import type { Span } from './frame';
import { layOutWeek, type Layout } from './layout';
import type { PlanWeek } from './phases';
import { eased, isDemanding, type Slot } from './slots';

interface Placed {
  date: LocalDate;
  slot: Slot;
  minutes: number;
  week: PlanWeek;
}

interface Outline {
  span: Span;
  phases: PlanWeek[];
  slots: Slot[];
  /** Minutes by stage, then by slot. */
  table: number[][];
  isOpen: (date: LocalDate) => boolean;
  hardDates: LocalDate[];
}

/** Race week is short and easy, with no lifting and nothing hard in the last three days. */
function beforeRace(placed: Placed, raceDay: LocalDate): Placed {
  const daysLeft = daysBetween(placed.date, raceDay);
  const { slot } = placed;
  if (slot.kind === 'strength' && daysLeft <= 5) {
    return {
      ...placed,
      minutes: Math.min(placed.minutes, 20),
      slot: { sport: 'functional', kind: 'mobility', focus: 'mobility', turn: 0 },
    };
  }
  if (daysLeft <= 3 || (daysLeft <= 7 && slot.kind === 'hard' && slot.turn > 0))
    return {
      ...placed,
      minutes: Math.min(placed.minutes, daysLeft <= 2 ? 45 : 70),
      slot: slot.kind === 'mobility' ? slot : { ...eased(slot), isBrick: false },
    };
  return slot.kind === 'long' && daysLeft <= 6
    ? { ...placed, minutes: Math.min(placed.minutes, 120), slot: eased(slot) }
    : placed;
}

/** Where the days on offer force two demanding workouts together, the hard one is made easy. */
function separateHardDays(all: Placed[], hardDates: LocalDate[]): void {
  const byDate = new Map(all.map((placed) => [placed.date, placed]));
  for (const placed of all) {
    const [before, after] = [shiftDate(placed.date, -1), shiftDate(placed.date, 1)];
    const [yesterday, tomorrow] = [byDate.get(before)?.slot, byDate.get(after)?.slot];
    const clashes =
      (yesterday && isDemanding(yesterday)) ||
      (tomorrow && tomorrow.kind === 'long' && isDemanding(tomorrow)) ||
      hardDates.includes(before) ||
      hardDates.includes(after);
    if (clashes && (placed.slot.kind === 'hard' || (isDemanding(placed.slot) && yesterday?.kind === 'long')))
      placed.slot = eased(placed.slot);
  }
}

/** Gives each week's workouts their dates and lengths. */
export function placeWorkouts(
  { span, phases, slots, table, isOpen, hardDates }: Outline,
  setting: Setting,
): Placed[] {
  const { brief } = setting;
  const layouts = new Map<string, number[]>();
  const placed = phases.flatMap((week, weekIndex): Placed[] => {
    const { raceDay } = span;
    const isRaceWeek = week.phase === 'race' && raceDay !== undefined;
    const open = datesFrom(shiftDate(span.firstWeekStart, 7 * weekIndex), 7).filter(
      (date) => isOpen(date) && (!isRaceWeek || daysBetween(date, raceDay) > 1),
    );
    // The race takes the place of the week's longest workout.
    const wanted = isRaceWeek
      ? slots.filter(
          (slot) =>
            slot !== (slots.find(({ kind, sport }) => kind === 'long' && sport === 'run') ?? slots[0]),
        )
      : slots;
    const own = wanted.slice(0, open.length);
    const layout: Layout = {
      weekdays: open.map(weekdayOf),
      longDay: brief.longDay,
      sportDays: brief.sportDays,
      hardDays: (isRaceWeek ? [shiftDate(raceDay, -1), shiftDate(raceDay, -2)] : hardDates).map(weekdayOf),
      firstDay:
        brief.scope === 'week' && span.firstDay === setting.today ? weekdayOf(span.firstDay) : undefined,
    };
    const key = `${layout.weekdays.join()} ${isRaceWeek}`;
    const weekdays = layouts.get(key) ?? layOutWeek(own, layout);
    layouts.set(key, weekdays);
    const lifted: Slot[] = [];
    return open.flatMap((date) => {
      const slot = own[weekdays.indexOf(weekdayOf(date))];
      if (!slot) return [];
      // Strength workout A comes before B.
      const turn =
        slot.kind === 'strength' ? lifted.filter(({ focus }) => focus === slot.focus).length : slot.turn;
      lifted.push(slot);
      const entry = {
        date,
        slot: { ...slot, turn },
        week,
        minutes: table[week.stage]?.[slots.indexOf(slot)] ?? 0,
      };
      return raceDay ? beforeRace(entry, raceDay) : entry;
    });
  });
  separateHardDays(placed, hardDates);

  return placed;
}
