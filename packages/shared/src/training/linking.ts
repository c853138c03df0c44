import type { Athlete, PlannedWorkout, Session, SessionSummary } from '../records';
import { daysBetween } from '../units';
import { gapSecBetween } from './leg-chains';
import { plannedDurationSec, sportCanComplete } from './matching';
import { sessionDate } from './session-date';

const NEAR_MISS_DAYS = 1;
export const LINKABLE_DAYS = 7;

/** The Sessions that complete a settled plan: one, or a triathlon's legs. */
export const sessionIdsOf = (plan: PlannedWorkout): string[] =>
  plan.legSessionIds ?? (plan.sessionId ? [plan.sessionId] : []);

export const planCompletedBy = (
  sessionId: string,
  plans: readonly PlannedWorkout[],
): PlannedWorkout | undefined => plans.find((plan) => sessionIdsOf(plan).includes(sessionId));

/** The settled plans, still without a Session, that this one could be linked to by hand. Likeliest first. */
export function linkChoices(
  session: SessionSummary,
  plans: readonly PlannedWorkout[],
  athlete: Athlete,
): PlannedWorkout[] {
  const date = sessionDate(session, athlete.timeZone);
  return plans
    .filter((plan) => plan.status !== 'completed')
    .map((plan) => ({ plan, daysOff: Math.abs(daysBetween(plan.date, date)) }))
    .filter(({ daysOff }) => daysOff <= LINKABLE_DAYS)
    .map((choice) => ({
      ...choice,
      otherSport: Number(!sportCanComplete(session, choice.plan.templateSnapshot.sport)),
      offSec: Math.abs(plannedDurationSec(choice.plan, athlete) - session.durationSec),
    }))
    .sort((a, b) => a.otherSport - b.otherSport || a.daysOff - b.daysOff || a.offSec - b.offSec)
    .map(({ plan }) => plan);
}

/** The plan to offer for an unlinked Session: its sport, but of another length or a day off. */
export function nearMissOf(
  session: SessionSummary,
  plans: readonly PlannedWorkout[],
  athlete: Athlete,
): PlannedWorkout | undefined {
  if (session.linkMode === 'none' || planCompletedBy(session.id, plans)) return undefined;
  const date = sessionDate(session, athlete.timeZone);
  const near = plans.filter(
    (plan) =>
      plan.status !== 'skipped' &&
      Math.abs(daysBetween(plan.date, date)) <= NEAR_MISS_DAYS &&
      sportCanComplete(session, plan.templateSnapshot.sport),
  );
  return linkChoices(session, near, athlete)[0];
}

/** Save the result: a link by hand holds whatever the date, sport and length. */
export const linkedTo = <S extends SessionSummary>(session: S, planId: string): S => ({
  ...session,
  plannedWorkoutId: planId,
  linkMode: 'explicit',
});

/** Save the result: the Session is neither matched nor offered a link again. */
export const unlinked = <S extends SessionSummary>(session: S): S => ({
  ...session,
  plannedWorkoutId: undefined,
  linkMode: 'none',
});

/** A triathlon that was recorded leg by leg, as one Session to hold against its plan. It is never stored. */
export function joinLegSessions([first, ...rest]: readonly [Session, ...Session[]]): Session {
  if (rest.length === 0) return first;
  const all = [first, ...rest];
  const total = (name: 'durationSec' | 'distanceM' | 'loadScore'): number =>
    all.reduce((sum, session) => sum + (session[name] ?? 0), 0);
  const legs = all.flatMap((session, at) => {
    const { sport, durationSec, distanceM, avgHr, metrics } = session;
    const leg = { sport, durationSec, distanceM, avgHr, metrics };
    const before = all[at - 1];
    const gapSec = before && gapSecBetween(before, session);
    return gapSec === undefined
      ? leg
      : [{ sport: 'transition' as const, durationSec: Math.max(0, gapSec) }, leg];
  });
  return {
    ...first,
    sport: 'triathlon',
    durationSec: total('durationSec'),
    distanceM: total('distanceM') || undefined,
    loadScore: total('loadScore'),
    rpe: Math.max(...all.map(({ rpe = 0 }) => rpe)) || undefined,
    legs,
    laps: undefined,
    avgHr: undefined,
    metrics: undefined,
  };
}
