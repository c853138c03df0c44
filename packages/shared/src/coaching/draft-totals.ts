import type { DatedWorkout } from '../calendar';
import type { Athlete, PlannedWorkout } from '../records';
import { sessionDate } from '../training';
import { shiftDate, type LocalDate } from '../units';
import { plannedLoad, totalsOfTimeline, workoutTimeline } from '../workout';
import { datedOf, isChanged, isCoachEditable, plansOfWeek } from './draft';
import type { WeekDraft } from './requests';
import type { CoachedLog } from './review-week';
import { isHardWorkout, loadJumpPercent, USUAL_WEEKS, usualLoadOf } from './roster-row';

export interface WeekAmounts {
  durationSec: number;
  load: number;
}

export type Caution = { kind: 'loadJump'; percent: number } | { kind: 'hardDays'; firsts: LocalDate[] };

export interface DraftTotals {
  changeCount: number;
  before: WeekAmounts;
  after: WeekAmounts;
  cautions: Caution[];
}

function amountsOf(workouts: readonly DatedWorkout[], athlete: Athlete): WeekAmounts {
  const amounts = { durationSec: 0, load: 0 };
  for (const { workout } of workouts) {
    const steps = workoutTimeline(workout, athlete);
    amounts.durationSec += totalsOfTimeline(steps, workout).durationSec;
    amounts.load += plannedLoad(steps, athlete);
  }
  return amounts;
}

/** What the week holds whatever the coach does: the athlete's own plans, and what is done already. */
export const standingPlans = (plans: readonly PlannedWorkout[], weekStart: LocalDate): PlannedWorkout[] =>
  plansOfWeek(plans, weekStart).filter((plan) => !isCoachEditable(plan) && plan.status !== 'skipped');

/** Of the weeks before this one, leaving out any that is not over. */
function usualLoadBefore(weekStart: LocalDate, { sessions, athlete, today }: CoachedLog): number | undefined {
  const loads = Array.from({ length: USUAL_WEEKS }, (_, back) => {
    const [first, next] = [shiftDate(weekStart, -7 * (back + 1)), shiftDate(weekStart, -7 * back)];
    return sessions.reduce((load, session) => {
      const date = sessionDate(session, athlete.timeZone);
      return next <= today && date >= first && date < next ? load + session.loadScore : load;
    }, 0);
  });
  return usualLoadOf(loads);
}

export function draftTotals({ weekStart, items }: WeekDraft, log: CoachedLog): DraftTotals {
  const { athlete, today } = log;
  const standing = standingPlans(log.plans, weekStart).map(datedOf);
  const week = [...standing, ...items.filter(({ isRemoved }) => !isRemoved)];
  const after = amountsOf(week, athlete);
  const percent = loadJumpPercent(after.load, usualLoadBefore(weekStart, log));
  const dayBefore = log.plans.filter(
    ({ date, status }) => date === shiftDate(weekStart, -1) && status !== 'skipped' && status !== 'missed',
  );
  const hardDays = new Set(
    [...dayBefore.map(datedOf), ...week].flatMap(({ date, workout }) =>
      isHardWorkout(workout, athlete) ? date : [],
    ),
  );
  const backToBack = [...hardDays]
    .sort()
    .filter((date) => shiftDate(date, 1) >= today && hardDays.has(shiftDate(date, 1)));
  return {
    changeCount: items.filter(isChanged).length,
    before: amountsOf([...standing, ...items.flatMap(({ before }) => before ?? [])], athlete),
    after,
    cautions: [
      ...(percent ? [{ kind: 'loadJump', percent } as const] : []),
      ...(backToBack.length > 0 ? [{ kind: 'hardDays', firsts: backToBack } as const] : []),
    ],
  };
}
