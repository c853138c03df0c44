import { agendaDays, writtenWorkoutOf, type DayEntry } from '../calendar';
import type { Athlete, Comment, PlannedWorkout, PlanUpdate, Session, Sport, Workout } from '../records';
import {
  compareToPlan,
  workoutAsGiven,
  workoutToCompare,
  type Adherence,
  type PlanReview,
  verdictParts,
} from '../review';
import { joinLegSessions, sessionDate, sessionIdsOf } from '../training';
import { shiftDate, weekStartOf, type LocalDate } from '../units';
import { isFromAthlete, threadOf } from './comments';
import { isSameWorkout } from './same-workout';

/** Early in a week there is nothing to review in it yet, and it is still the one to plan. */
const CATCH_UP_DAYS = 2;

/** The week that a coach reviews today. The one after it is drafted. */
export const reviewWeekStart = (today: LocalDate, athlete: Athlete, weekOffset = 0): LocalDate =>
  weekStartOf(shiftDate(today, 7 * weekOffset - CATCH_UP_DAYS), athlete.weekStartsOn);

/** What a coach's view of an athlete is worked out from. */
export interface CoachedLog {
  athlete: Athlete;
  today: LocalDate;
  /** The athlete's date when a device of theirs last synced. */
  syncedOn: LocalDate;
  plans: readonly PlannedWorkout[];
  sessions: readonly Session[];
  comments: readonly Comment[];
  updates: readonly PlanUpdate[];
}

/** `unsynced` is a plan that looks missed, on a day that the athlete's device has not reported yet. */
export type Outcome = Adherence | 'unplanned' | 'missed' | 'skipped' | 'unsynced' | 'planned';

export interface ReviewEntry {
  id: string;
  date: LocalDate;
  sport: Sport;
  outcome: Outcome;
  plan?: PlannedWorkout;
  /** A triathlon's legs are joined into one. */
  session?: Session;
  review?: PlanReview;
  thread: Comment[];
  /** The athlete's last words on it, while the coach has not replied. */
  openNote?: string;
  /** The athlete did it as it stood before an edit that had not reached them. */
  crossedEdit: boolean;
}

export interface ReviewDay {
  date: LocalDate;
  entries: ReviewEntry[];
}

function crossesEdit(session: Session, plan: PlannedWorkout | undefined, log: CoachedLog): boolean {
  const { performed, plannedWorkoutId } = session;
  if (!performed || !plannedWorkoutId) return false;
  const wasGiven = (workout: Workout): boolean =>
    isSameWorkout(performed, workoutAsGiven(workout, { ...log.athlete, ...session.thresholds }));
  return log.updates.some(({ changes }) =>
    changes.some(({ planId, kind, date, before }) => {
      if (planId !== plannedWorkoutId || !before) return false;
      if (kind === 'removed') return true;
      if (date !== before.date && plan?.date !== before.date) {
        if (sessionDate(session, log.athlete.timeZone) === before.date) return true;
      }
      return plan !== undefined && wasGiven(before.workout) && !wasGiven(writtenWorkoutOf(plan));
    }),
  );
}

function openNoteOf(thread: readonly Comment[], written: string | undefined): string | undefined {
  const last = thread.filter(({ moveTo, answer }) => !moveTo && !answer).at(-1);
  return (last ? (isFromAthlete(last) ? last.text : undefined) : written)?.trim() || undefined;
}

function outcomeOfOpen(plan: PlannedWorkout, { today, syncedOn }: CoachedLog): Outcome {
  if (plan.status === 'completed') return 'onPlan';
  if (plan.status === 'skipped') return 'skipped';
  return plan.date >= today ? 'planned' : plan.date >= syncedOn ? 'unsynced' : 'missed';
}

function reviewEntry({ id, sport, plan }: DayEntry, date: LocalDate, log: CoachedLog): ReviewEntry {
  const [first, ...legs] = (plan ? sessionIdsOf(plan) : [id]).flatMap(
    (sessionId) => log.sessions.find((session) => session.id === sessionId) ?? [],
  );
  const session = first && joinLegSessions([first, ...legs]);
  const workout = session && workoutToCompare(session, plan);
  const review = workout && compareToPlan(workout, session, log.athlete);
  const thread = threadOf(log.comments, { plannedWorkoutId: plan?.id, sessionId: session?.id });
  return {
    id,
    date,
    sport,
    plan,
    session,
    review,
    outcome: plan ? (review?.adherence ?? outcomeOfOpen(plan, log)) : 'unplanned',
    thread,
    openNote: openNoteOf(thread, session ? session.notes : plan?.skipReason),
    crossedEdit: session !== undefined && crossesEdit(session, plan, log),
  };
}

/** Each plan on its own day, with what was done of it, and each unplanned Session. */
export function reviewDays(first: LocalDate, dayCount: number, log: CoachedLog): ReviewDay[] {
  const linked = new Set(log.plans.flatMap(sessionIdsOf));
  return agendaDays(first, dayCount, log).map(({ date, entries }) => ({
    date,
    entries: entries
      .filter(({ id, plan }) => plan ?? !linked.has(id))
      .map((entry) => reviewEntry(entry, date, log)),
  }));
}

/** The athlete faded, fell under the targets or found it much harder than planned, even if they finished. */
export const wasStruggle = ({ review }: ReviewEntry): boolean =>
  review !== undefined &&
  verdictParts(review).some((part) =>
    part.kind === 'rpe' ? part.actual > part.planned : part.kind === 'fade' || part.kind === 'under',
  );

/** The workout to open first: one with news for the coach, else one off plan or a struggle, else one with repeats. */
export const mostTelling = (entries: readonly ReviewEntry[]): ReviewEntry | undefined =>
  entries.find(({ openNote, crossedEdit }) => openNote ?? crossedEdit) ??
  entries.find(({ outcome }) => outcome === 'partial' || outcome === 'over') ??
  entries.find(wasStruggle) ??
  entries.find(({ review }) => review?.repeats.length);
