import type { Athlete } from '../records';
import { expectedDistanceM, plannedLoad, totalsOfTimeline, workoutTimeline } from '../workout';
import type { AgendaDay } from './days';

export interface AgendaAmounts {
  durationSec: number;
  distanceM: number;
  load: number;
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
    const steps = workoutTimeline(plan.templateSnapshot, athlete);
    const { durationSec } = totalsOfTimeline(steps, plan.templateSnapshot);
    planned.durationSec += durationSec;
    planned.distanceM += expectedDistanceM(steps, athlete);
    planned.load += plannedLoad(steps, athlete);
  }
  return { done, planned };
}
