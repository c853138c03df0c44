import { weeklyCopies, writtenWorkoutOf, type DatedWorkout } from '../calendar';
import type { PlannedWorkout, Workout } from '../records';
import { shiftDate, type LocalDate } from '../units';
import type { DraftItem, WeekDraft } from './requests';
import { isSameDated } from './same-workout';

export interface DraftContext {
  weekStart: LocalDate;
  today: LocalDate;
  /** At least those of this week and the one before. */
  plans: readonly PlannedWorkout[];
  newId: () => string;
}

export const plansOfWeek = (plans: readonly PlannedWorkout[], weekStart: LocalDate): PlannedWorkout[] => {
  const nextStart = shiftDate(weekStart, 7);
  return plans.filter(({ date }) => date >= weekStart && date < nextStart);
};

export const datedOf = (plan: PlannedWorkout): DatedWorkout => ({
  date: plan.date,
  workout: writtenWorkoutOf(plan),
});

/** The athlete's own plans are theirs, and a completed one is history. */
export const isCoachEditable = (plan: PlannedWorkout): boolean =>
  plan.assignedBy !== undefined && plan.status !== 'completed';

export const isChanged = (item: DraftItem): boolean =>
  item.before ? Boolean(item.isRemoved) || !isSameDated(item, item.before) : !item.isRemoved;

/** Whether publishing would change the athlete's calendar. */
export const hasUnpublished = ({ items }: WeekDraft): boolean =>
  items.some((item) => (item.isAssigned ? isChanged(item) : !item.isRemoved));

/** Last week's workouts a week on, but for days that are over and workouts that already stand on their day. */
export function lastWeekAgain({ weekStart, today, plans }: DraftContext): DatedWorkout[] {
  const standing = plansOfWeek(plans, weekStart).filter((plan) => !isCoachEditable(plan));
  const plansOwnWeek = standing.some(({ assignedBy }) => !assignedBy);
  const last = plansOfWeek(plans, shiftDate(weekStart, -7)).filter(
    ({ assignedBy }) => assignedBy ?? !plansOwnWeek,
  );
  return weeklyCopies(last, 1).filter(
    ({ date, workout }) =>
      date >= today &&
      !standing.some((plan) => plan.date === date && plan.templateSnapshot.sport === workout.sport),
  );
}

const itemOf = (plan: PlannedWorkout): DraftItem => ({
  id: plan.id,
  ...datedOf(plan),
  before: datedOf(plan),
  isAssigned: true,
});

/**
 * The draft to show: the saved one brought up to date with the calendar, else what is assigned, else last week.
 * An edit of a workout that has changed since is kept as it is, for publishing to report.
 */
export function currentDraft(saved: WeekDraft | null | undefined, context: DraftContext): WeekDraft {
  const { weekStart, plans, newId } = context;
  const week = plansOfWeek(plans, weekStart);
  const assigned = week.filter(isCoachEditable);
  if (!saved && !week.some(({ assignedBy }) => assignedBy)) {
    return {
      weekStart,
      items: lastWeekAgain(context).map((copy) => ({ id: newId(), ...copy, before: copy })),
    };
  }
  const kept = (saved?.items ?? []).flatMap((item) => {
    const plan = assigned.find(({ id }) => id === item.id);
    if (item.isAssigned) return plan ? (isChanged(item) ? item : itemOf(plan)) : [];
    return week.some(({ id }) => id === item.id) ? [] : item;
  });
  const added = assigned.filter(({ id }) => !kept.some((item) => item.id === id)).map(itemOf);
  return { ...saved, weekStart, items: [...kept, ...added] };
}

export function withItem(draft: WeekDraft, id: string, fields: Partial<DraftItem>): WeekDraft {
  const items = draft.items.map((item) => (item.id === id ? { ...item, ...fields } : item));
  return { ...draft, items: items.filter(({ isRemoved, before }) => before ?? !isRemoved) };
}

export const withAdded = (
  draft: WeekDraft,
  workouts: readonly DatedWorkout[],
  newId: () => string,
): WeekDraft => ({
  ...draft,
  items: [
    ...draft.items,
    ...workouts.map(({ date, workout }) => ({ id: newId(), date, workout, isByHand: true })),
  ],
});

/** Where a picked or built workout goes: on a day, or in another's place. */
export interface DraftSlot {
  date: LocalDate;
  replaced?: DraftItem;
}

/** A week that was never saved has new ids after a restart. A workout whose place has gone is added. */
export function withPlaced(
  draft: WeekDraft,
  { date, replaced }: DraftSlot,
  workout: Workout,
  newId: () => string,
): WeekDraft {
  const item =
    replaced &&
    (draft.items.find(({ id }) => id === replaced.id) ??
      draft.items.find((one) => isSameDated(one, replaced)));
  return item
    ? withItem(draft, item.id, { workout, isByHand: true })
    : withAdded(draft, [{ date, workout }], newId);
}

/** The week holds only these from today on. Each takes the place of one on its day, so it shows as a change. */
export function withOnly(
  draft: WeekDraft,
  workouts: readonly DatedWorkout[],
  { today, newId }: Pick<DraftContext, 'today' | 'newId'>,
): WeekDraft {
  const left = [...workouts];
  const take = (date: LocalDate, sport?: string): DatedWorkout | undefined => {
    const at = left.findIndex(
      (next) => next.date === date && (sport ?? next.workout.sport) === next.workout.sport,
    );
    return at < 0 ? undefined : left.splice(at, 1)[0];
  };
  const started = draft.items.flatMap(({ id, before, isAssigned }) =>
    before ? { id, before, isAssigned } : [],
  );
  const sameSport = started.map(({ before }) => take(before.date, before.workout.sport));
  const items = started.map((item, at): DraftItem => {
    const next = sameSport[at] ?? take(item.before.date);
    return { ...item, ...(next ?? item.before), isRemoved: !next && item.before.date >= today };
  });
  return { weekStart: draft.weekStart, items: [...items, ...left.map((next) => ({ id: newId(), ...next }))] };
}
