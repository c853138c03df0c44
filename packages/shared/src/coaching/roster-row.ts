import type { Athlete, PlannedWorkout, Sport, User, Workout } from '../records';
import { complianceOf, plannedDurationSec, type Compliance } from '../training';
import { daysBetween, shiftDate, type LocalDate } from '../units';
import { isTestOrRace, impliedRpe, workoutTimeline } from '../workout';
import { openMoveRequests } from './comments';
import { reviewDays, type CoachedLog, type Outcome, type ReviewEntry } from './review-week';

const HARD_RPE = 7;
export const USUAL_WEEKS = 4;
const LOAD_JUMP_PERCENT = 30;
const RPE_FAR_ABOVE = 2;
export const LOW_READINESS = 40;
const SILENT_DAYS = 3;
const LOW_COMPLIANCE_PERCENT = 60;

/** Why an athlete needs their coach. The app words it. */
export type Need =
  | { kind: 'moveRequest' | 'proposal' | 'crossedEdit' | 'missedKey' | 'skippedKey'; title: string }
  | { kind: 'note'; text: string }
  | { kind: 'highRpe'; title: string; actual: number; planned: number }
  | { kind: 'loadJump'; percent: number }
  | { kind: 'lowReadiness'; score: number }
  | { kind: 'lowCompliance'; completed: number; due: number }
  | { kind: 'notSynced'; since: LocalDate }
  | { kind: 'nothingPlanned' };

export type DayMark = Outcome | 'rest';

export interface RosterRow {
  athleteId: string;
  linkId: string;
  status: 'active';
  name: string;
  sports: Sport[];
  /** The athlete's own date. */
  today: LocalDate;
  syncedOn: LocalDate;
  weekStart: LocalDate;
  marks: DayMark[];
  compliance: Compliance;
  doneSec: number;
  plannedSec: number;
  readiness: number | null;
  lastActivityOn: LocalDate | null;
  /** The most pressing first. */
  needs: Need[];
  /** The week after has been approved. */
  isReviewed: boolean;
}

export const nameOf = ({ displayName, email }: Pick<User, 'displayName' | 'email'>): string =>
  displayName.trim() || email;

/** A day shows the worst of its workouts. */
const WORST_FIRST: readonly Outcome[] = [
  'missed',
  'skipped',
  'unsynced',
  'partial',
  'over',
  'planned',
  'onPlan',
  'unplanned',
];

export const dayMarkOf = (entries: readonly ReviewEntry[]): DayMark =>
  WORST_FIRST.find((mark) => entries.some(({ outcome }) => outcome === mark)) ?? 'rest';

/** How far a week's load is above the usual, where that is far enough to be a risk. */
export function loadJumpPercent(load: number, usualLoad: number | undefined): number | undefined {
  const percent = usualLoad ? Math.round(100 * (load / usualLoad - 1)) : 0;
  return percent >= LOAD_JUMP_PERCENT ? percent : undefined;
}

/** The mean of the weeks in which the athlete trained. One week alone is no habit. */
export function usualLoadOf(weeklyLoads: readonly number[]): number | undefined {
  const trained = weeklyLoads.filter((load) => load > 0);
  return trained.length > 1 ? trained.reduce((sum, load) => sum + load) / trained.length : undefined;
}

export const isHardWorkout = (workout: Workout, athlete: Athlete): boolean =>
  (impliedRpe(workoutTimeline(workout, athlete), athlete) ?? 0) >= HARD_RPE;

/** Two points over an easy day's plan is no alarm, so the Session must also have felt hard. */
export const isFarAbovePlan = (rpe: number, plannedRpe: number): boolean =>
  rpe >= HARD_RPE && rpe - plannedRpe >= RPE_FAR_ABOVE;

const titleOf = ({ templateSnapshot }: PlannedWorkout): string => templateSnapshot.title;

/** A test, a hard workout, or the week's longest. */
function isKey(plan: PlannedWorkout, week: readonly PlannedWorkout[], { athlete }: CoachedLog): boolean {
  const workout = plan.templateSnapshot;
  if (isTestOrRace(workout) || isHardWorkout(workout, athlete)) return true;
  const durationSec = plannedDurationSec(plan, athlete);
  return week.every((other) => plannedDurationSec(other, athlete) <= durationSec);
}

function needsOfWorkouts(
  entries: readonly ReviewEntry[],
  plans: readonly PlannedWorkout[],
  log: CoachedLog,
): Need[] {
  return entries.flatMap(({ plan, session, review, outcome, openNote, crossedEdit }) => {
    const title = plan ? titleOf(plan) : (session?.title ?? '');
    const { rpe: actual = 0, plannedRpe: planned = Infinity } = review ?? {};
    const needs: Need[] = [];
    if (openNote) needs.push({ kind: 'note', text: openNote.slice(0, 200) });
    if (crossedEdit) needs.push({ kind: 'crossedEdit', title });
    if (plan && (outcome === 'missed' || outcome === 'skipped') && isKey(plan, plans, log)) {
      needs.push({ kind: outcome === 'missed' ? 'missedKey' : 'skippedKey', title });
    }
    if (isFarAbovePlan(actual, planned)) needs.push({ kind: 'highRpe', title, actual, planned });
    return needs;
  });
}

const WEIGHTS: Record<Need['kind'], number> = {
  moveRequest: 100,
  proposal: 95,
  note: 90,
  crossedEdit: 80,
  lowReadiness: 70,
  missedKey: 60,
  skippedKey: 55,
  highRpe: 50,
  loadJump: 45,
  lowCompliance: 40,
  nothingPlanned: 30,
  notSynced: 20,
};

/** The most pressing need decides, and the number of them breaks a tie. */
export const urgencyOf = ({ needs }: Pick<RosterRow, 'needs'>): number =>
  (needs[0] ? WEIGHTS[needs[0].kind] : 0) + needs.length / 100;

export interface WeekFacts {
  weekStart: LocalDate;
  readiness: number | null;
  /** Of the weeks before this one. */
  usualLoad: number | undefined;
}

/** The log must cover the reviewed week and the one after it. */
export function weekSummaryOf(
  log: CoachedLog,
  { weekStart, readiness, usualLoad }: WeekFacts,
): Pick<RosterRow, 'marks' | 'compliance' | 'doneSec' | 'plannedSec' | 'needs'> {
  const { today, syncedOn, athlete } = log;
  const days = reviewDays(weekStart, 14, log);
  const entries = days.slice(0, 7).flatMap((day) => day.entries);
  const later = days.slice(7).flatMap((day) => day.entries);
  const plans = entries.flatMap(({ plan }) => plan ?? []);
  const sessions = entries.flatMap(({ session }) => session ?? []);
  const compliance = complianceOf(plans, today);
  const isUnsynced = entries.some(({ outcome }) => outcome === 'unsynced');
  const jump = loadJumpPercent(
    sessions.reduce((sum, { loadScore }) => sum + loadScore, 0),
    usualLoad,
  );
  const isOpenToPlan = shiftDate(weekStart, 13) >= today;

  const needs: Need[] = [
    ...needsOfWorkouts([...entries, ...later], plans, log),
    ...openMoveRequests(log.comments, log.plans, today).map(({ plan }): Need => ({
      kind: 'moveRequest',
      title: titleOf(plan),
    })),
    ...log.plans.flatMap((plan): Need | [] =>
      plan.proposal && plan.assignedBy && plan.date === today
        ? { kind: 'proposal', title: titleOf(plan) }
        : [],
    ),
  ];
  if (readiness !== null && readiness < LOW_READINESS) needs.push({ kind: 'lowReadiness', score: readiness });
  if (jump) needs.push({ kind: 'loadJump', percent: jump });
  if (isUnsynced || daysBetween(syncedOn, today) >= SILENT_DAYS)
    needs.push({ kind: 'notSynced', since: syncedOn });
  else if (compliance.due > 2 && (compliance.percent ?? 100) < LOW_COMPLIANCE_PERCENT) {
    needs.push({ kind: 'lowCompliance', completed: compliance.completed, due: compliance.due });
  }
  if (isOpenToPlan && !later.some(({ plan }) => plan)) needs.push({ kind: 'nothingPlanned' });

  return {
    marks: days.slice(0, 7).map((day) => dayMarkOf(day.entries)),
    compliance,
    doneSec: sessions.reduce((sum, { durationSec }) => sum + durationSec, 0),
    plannedSec: plans.reduce((sum, plan) => sum + plannedDurationSec(plan, athlete), 0),
    needs: needs.sort((a, b) => WEIGHTS[b.kind] - WEIGHTS[a.kind]),
  };
}
