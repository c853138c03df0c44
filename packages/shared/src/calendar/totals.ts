import type { Athlete, Workout } from '../records';
import { expectedDistanceM, plannedLoad, totalsOfTimeline, workoutTimeline } from '../workout';
import type { AgendaDay } from './days';

export interface AgendaAmounts {
  durationSec: number;
  distanceM: number;
  load: number;
}

const known = new WeakMap<Workout, { athlete: Athlete; amounts: AgendaAmounts }>();

/** Remembered, since a month asks again at every step. A stored record is replaced, never changed. */
function amountsOf(workout: Workout, athlete: Athlete): AgendaAmounts {
  const last = known.get(workout);
  if (last?.athlete === athlete) return last.amounts;
  const steps = workoutTimeline(workout, athlete);
  const amounts = {
    durationSec: totalsOfTimeline(steps, workout).durationSec,
    distanceM: expectedDistanceM(steps, athlete),
    load: plannedLoad(steps, athlete),
  };
  known.set(workout, { athlete, amounts });
  return amounts;
}

/** A skipped workout is no longer part of the plan's totals. */
export function agendaTotals(
  days: readonly AgendaDay[],
  athlete: Athlete,
): { done: AgendaAmounts; planned: AgendaAmounts } {
  const done = { durationSec: 0, distanceM: 0, load: 0 };
  const planned = { ...done };
  for (const { plan, sessions } of days.flatMap((day) => day.entries)) {
    for (const session of sessions) {
      done.durationSec += session.durationSec;
      done.distanceM += session.distanceM ?? 0;
      done.load += session.loadScore;
    }
    if (!plan || plan.status === 'skipped') continue;
    const { durationSec, distanceM, load } = amountsOf(plan.templateSnapshot, athlete);
    planned.durationSec += durationSec;
    planned.distanceM += distanceM;
    planned.load += load;
  }
  return { done, planned };
}
