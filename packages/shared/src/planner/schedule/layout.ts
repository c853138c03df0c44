import type { Brief } from '../brief';
import { isDemanding, type Slot } from './slots';

export interface Layout {
  /** The weekdays that may be used; 0 is Sunday. */
  weekdays: readonly number[];
  longDay?: number;
  sportDays?: Brief['sportDays'];
  /** A day that should hold a workout if it can: today, for someone who is keen to start. */
  firstDay?: number;
  /** Days made hard by workouts that are not part of this plan. */
  hardDays?: readonly number[];
}

const FIRST_DAY_BONUS = 5;
const WEEKEND = [6, 0];
const worksLegs = ({ kind, focus }: Slot): boolean =>
  kind === 'strength' && (focus === 'full' || focus === 'lower' || focus === 'glutes');

/** How unwise it is to do `next` on the day after `first`. */
function followingCost(first: Slot, next: Slot): number {
  if (isDemanding(first) && isDemanding(next)) return 100;
  let cost = 1;
  if (first.kind === 'strength' && next.kind === 'strength') {
    const overlaps = first.focus === next.focus || first.focus === 'full' || next.focus === 'full';
    cost += overlaps
      ? 30
      : first.focus === 'upper' || next.focus === 'upper'
        ? Number(!worksLegs(first) && !worksLegs(next)) * 12
        : 0;
  } else if (first.sport === next.sport) cost += 3;
  if (worksLegs(first) && (isDemanding(next) || next.kind === 'long') && next.sport !== 'swim') cost += 12;
  if (isDemanding(first) && worksLegs(next)) cost += 4;
  if ((first.kind === 'long' && next.kind === 'hard') || (first.kind === 'hard' && next.kind === 'long'))
    cost += 8;
  if (first.kind === 'long' && first.sport === 'run' && next.sport === 'run') cost += 3;
  return cost;
}

function dayCost(
  slot: Slot,
  day: number,
  { longDay, sportDays, firstDay, hardDays = [] }: Layout,
  isMainLong: boolean,
): number {
  let cost = day === firstDay ? -FIRST_DAY_BONUS * (isDemanding(slot) ? 0.4 : 1) : 0;
  if (isDemanding(slot) && hardDays.some((hard) => (hard + 1) % 7 === day || (day + 1) % 7 === hard))
    cost += 100;
  if (sportDays?.some(({ weekday, sport }) => weekday === day && sport !== slot.sport)) cost += 300;
  if (isMainLong && longDay !== undefined) return cost + (day === longDay ? 0 : 200);
  if (slot.kind === 'long' && slot.sport !== 'swim')
    return cost + (day === (slot.sport === 'run' ? 0 : 6) ? 0 : WEEKEND.includes(day) ? 1 : 25);
  return cost + (WEEKEND.includes(day) ? 0.6 : 0.01 * day * (3 - slot.turn));
}

/** The weekday of each slot. A week has at most 5,040 arrangements, so all are tried. */
export function layOutWeek(slots: readonly Slot[], layout: Layout): number[] {
  const mainLong = slots.find(({ kind }) => kind === 'long');
  let best = { cost: Infinity, days: [] as number[] };
  const days: number[] = [];

  const place = (cost: number): void => {
    // Only the bonus for the first day can bring a cost down again.
    if (cost - FIRST_DAY_BONUS >= best.cost) return;
    const slot = slots[days.length];
    if (!slot) {
      if (cost >= best.cost) return;
      const sportOn = (day: number): string | undefined => slots[days.indexOf(day % 7)]?.sport;
      const threeInARow = days.filter(
        (day) => sportOn(day) === sportOn(day + 1) && sportOn(day) === sportOn(day + 2),
      );
      const total = cost + 5 * threeInARow.length;
      if (total < best.cost) best = { cost: total, days: [...days] };
      return;
    }
    for (const day of layout.weekdays) {
      if (days.includes(day)) continue;
      // The week repeats, so Sunday is followed by Monday.
      const before = slots[days.indexOf((day + 6) % 7)];
      const after = slots[days.indexOf((day + 1) % 7)];
      const added =
        dayCost(slot, day, layout, slot === mainLong) +
        (before ? followingCost(before, slot) : 0) +
        (after ? followingCost(slot, after) : 0);
      days.push(day);
      place(cost + added);
      days.pop();
    }
  };
  place(0);
  return best.days;
}
