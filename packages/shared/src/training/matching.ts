import type { Athlete, PlannedWorkout, PlanStatus, SessionSummary, Sport } from '../records';
import type { LocalDate } from '../units';
import { isEnduranceSport, workoutTotals } from '../workout';
import { legChains } from './leg-chains';
import { sessionDate } from './session-date';

const DURATION_TOLERANCE = 0.5;
/** A watch has no CrossFit or HYROX mode, so what it calls strength or HIIT may be any of these. */
const GENERIC_ACTIVITY = /strength|weight|hiit|interval|cardio|functional|crossfit|training|workout/i;

export const plannedDurationSec = (plan: PlannedWorkout, athlete: Athlete): number =>
  plan.templateSnapshot.estDurationSec ?? workoutTotals(plan.templateSnapshot, athlete).durationSec;

const isIndoorSport = (sport: Sport): boolean => !isEnduranceSport(sport) && sport !== 'triathlon';

export function sportCanComplete(session: SessionSummary, planSport: Sport): boolean {
  if (session.sport === planSport) return true;
  const isGeneric =
    session.source === 'device' &&
    isIndoorSport(session.sport) &&
    GENERIC_ACTIVITY.test(session.activityType ?? 'training');
  return isGeneric && isIndoorSport(planSport);
}

const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** Links one day's plans and Sessions one to one, closest duration first, whatever order they arrived in. */
function matchDay(
  plans: readonly PlannedWorkout[],
  sessions: readonly SessionSummary[],
  athlete: Athlete,
  links: Map<string, string[]>,
): void {
  const candidates = plans.flatMap((plan) => {
    const { sport } = plan.templateSnapshot;
    const plannedSec = plannedDurationSec(plan, athlete);
    const singles = sessions
      .filter((session) => sportCanComplete(session, sport))
      .map((session) => [session]);
    return [...singles, ...(sport === 'triathlon' ? legChains(sessions, plan.templateSnapshot, athlete) : [])]
      .map((group) => ({
        plan,
        ids: group.map((session) => session.id),
        isOtherSport: group.length === 1 && group[0]?.sport !== sport,
        offSec: Math.abs(group.reduce((sum, session) => sum + session.durationSec, 0) - plannedSec),
      }))
      .filter(({ offSec }) => offSec <= plannedSec * DURATION_TOLERANCE);
  });
  // The sort is stable and both inputs are in id order, so ties fall the same way everywhere.
  candidates.sort((a, b) => Number(a.isOtherSport) - Number(b.isOtherSport) || a.offSec - b.offSec);

  const taken = new Set<string>();
  for (const { plan, ids } of candidates) {
    if (links.has(plan.id) || ids.some((id) => taken.has(id))) continue;
    links.set(plan.id, ids);
    for (const id of ids) taken.add(id);
  }
}

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

type PlanIds = Pick<ReadonlySet<string>, 'has'>;

const namedPlanId = (session: SessionSummary): string | undefined =>
  session.linkMode === 'none' || session.linkMode === 'auto' ? undefined : session.plannedWorkoutId;

/** The ids of the Sessions that complete each plan, by plan id. */
function linkSessions(
  plans: readonly PlannedWorkout[],
  sessions: readonly SessionSummary[],
  athlete: Athlete,
  otherPlans: PlanIds,
): Map<string, string[]> {
  const ids = new Set(plans.map((plan) => plan.id));
  const links = new Map<string, string[]>();
  const free: SessionSummary[] = [];
  for (const session of [...sessions].sort(byId)) {
    const planId = namedPlanId(session);
    if (planId === undefined || !(ids.has(planId) || otherPlans.has(planId))) {
      if (session.linkMode !== 'none') free.push(session);
    } else if (!links.has(planId)) links.set(planId, [session.id]);
  }
  const freeByDate = groupBy(free, (session) => sessionDate(session, athlete.timeZone));
  const open = plans.filter((plan) => !links.has(plan.id) && plan.status !== 'skipped').sort(byId);
  for (const [date, dayPlans] of groupBy(open, (plan) => plan.date)) {
    matchDay(dayPlans, freeByDate.get(date) ?? [], athlete, links);
  }
  return links;
}

function openStatus(plan: PlannedWorkout, today: LocalDate): PlanStatus {
  if (plan.status === 'skipped') return 'skipped';
  if (plan.date < today) return 'missed';
  return plan.originalSnapshot ? 'adapted' : 'planned';
}

/**
 * Plans with the status and Session that follow from the log. A plan that is already right comes back as the
 * same object. `sessions` must hold those on the plans' dates and those that name one of the plans.
 * `otherPlans` knows the athlete's plans on other dates: a Session that names a deleted one is matched afresh.
 */
export function settlePlans(
  plans: readonly PlannedWorkout[],
  sessions: readonly SessionSummary[],
  today: LocalDate,
  athlete: Athlete,
  otherPlans: PlanIds = new Set(),
): PlannedWorkout[] {
  const links = linkSessions(plans, sessions, athlete, otherPlans);
  return plans.map((plan) => {
    const ids = links.get(plan.id) ?? [];
    const status = ids.length > 0 ? 'completed' : openStatus(plan, today);
    const legSessionIds = ids.length > 1 ? ids : undefined;
    const isSettled =
      plan.status === status &&
      plan.sessionId === ids[0] &&
      plan.legSessionIds?.join() === legSessionIds?.join();
    return isSettled ? plan : { ...plan, status, sessionId: ids[0], legSessionIds };
  });
}
