import { writtenWorkoutOf } from '../calendar';
import { overloadFor, withOverload, type VisitsByExercise } from '../progression';
import type { Athlete, LoadUnit, Workout } from '../records';
import type { PlanReview } from '../review';
import { weekdayOf, type LocalDate } from '../units';
import { isTestOrRace, athleteLoadKg, mapWorkSteps, volumeDials, withDial, workoutTotals } from '../workout';
import { withItem } from './draft';
import { isEasing } from './presets';
import type { DraftItem, WeekDraft } from './requests';
import type { ReviewEntry } from './review-week';
import { isFarAbovePlan } from './roster-row';
import { scaleEvenly } from './scale-evenly';

const FADE_PERCENT = 3;
const EASED_VOLUME = 0.8;

/** What the review saw, and what follows from it. The app words it. */
export type SuggestionReason =
  | { kind: 'addLoad'; exerciseId: string; byKg: number; unit: LoadUnit }
  | { kind: 'addReps'; exerciseId: string; reps: number }
  | { kind: 'holdFaded' | 'holdShort' | 'addRepeat'; repeats: number }
  | { kind: 'ease'; actual: number; planned: number }
  | { kind: 'missed' };

export interface Suggestion {
  item: DraftItem;
  reason: SuggestionReason;
  /** The item's workout with the suggestion taken. */
  workout: Workout;
}
type Idea = Omit<Suggestion, 'item'>;

export interface SuggestionFacts {
  athlete: Athlete;
  today: LocalDate;
  /** Of the reviewed week. */
  entries: readonly ReviewEntry[];
  visits: VisitsByExercise;
}

const kindOf = ({ sport, title }: Workout): string => sport + title.replace(/[\d.,]+/g, '');

/** The same workout by name, whatever its numbers, and on the same weekday where there are several. */
function lastWeeksOf({ date, workout }: DraftItem, entries: readonly ReviewEntry[]): ReviewEntry | undefined {
  const alike = entries.filter(({ plan }) => plan && kindOf(writtenWorkoutOf(plan)) === kindOf(workout));
  return alike.find((entry) => weekdayOf(entry.date) === weekdayOf(date)) ?? alike.at(-1);
}

function repeatsIdea(
  workout: Workout,
  { repeats, fadePercent = 0, rpe = 0, plannedRpe = 10 }: PlanReview,
): Idea | undefined {
  const dials = volumeDials(workout).filter(({ field }) => field === 'repeats' || field === 'sets');
  const dial = dials.find(({ blockIndex }) => blockIndex === repeats[0]?.planned.blockIndex);
  if (!dial || workout.blocks[dial.blockIndex]?.sets) return undefined;
  const idea = (kind: 'holdFaded' | 'holdShort' | 'addRepeat', count: number): Idea => ({
    reason: { kind, repeats: count },
    workout: withDial(workout, dial, count),
  });
  const done = repeats.filter(({ isDone }) => isDone).length;
  const hasFaded = fadePercent >= FADE_PERCENT;
  if (hasFaded || done < repeats.length) {
    const held = Math.min(done, repeats.length - 1);
    return held > 1 && dial.value > held ? idea(hasFaded ? 'holdFaded' : 'holdShort', held) : undefined;
  }
  const wasComfortable = rpe > 0 && rpe <= plannedRpe && repeats.every(({ outcome }) => outcome !== 'under');
  return wasComfortable && dial.value === repeats.length ? idea('addRepeat', dial.value + 1) : undefined;
}

function ideaFromReview(
  workout: Workout,
  { plan, review, outcome }: ReviewEntry,
  athlete: Athlete,
): Idea | undefined {
  if (!plan) return undefined;
  const last = writtenWorkoutOf(plan);
  const growthSec = workoutTotals(workout, athlete).durationSec - workoutTotals(last, athlete).durationSec;
  if (outcome === 'missed' || outcome === 'skipped') {
    return growthSec > 0 ? { reason: { kind: 'missed' }, workout: last } : undefined;
  }
  if (!review) return undefined;
  const { rpe: actual = 0, plannedRpe: planned = 10 } = review;
  const byRepeats = repeatsIdea(workout, review);
  if (byRepeats || growthSec < 0 || !isFarAbovePlan(actual, planned)) return byRepeats;
  return { reason: { kind: 'ease', actual, planned }, workout: scaleEvenly(last, EASED_VOLUME, athlete) };
}

function overloadIdeas(workout: Workout, { athlete, visits }: SuggestionFacts): Idea[] {
  return workout.blocks
    .flatMap(({ steps, score }) => (score ? [] : steps))
    .flatMap((step): Idea | [] => {
      const { exerciseId = '', reps = 0 } = step;
      const seen = visits.get(exerciseId) ?? [];
      const overload = overloadFor(step, seen, athlete);
      // A max is the athlete's own setting, which their player offers to raise.
      if (!overload || overload.kind === 'max' || (overload.kind === 'reps' && overload.reps <= reps))
        return [];
      const raised = mapWorkSteps(workout, (each) => (each === step ? withOverload(step, overload) : each));
      if (overload.kind === 'reps')
        return { reason: { kind: 'addReps', exerciseId, reps: overload.reps }, workout: raised };
      const wasKg = athleteLoadKg(step, athlete) ?? seen[0]?.sets.at(-1)?.loadKg ?? 0;
      return {
        reason: { kind: 'addLoad', exerciseId, byKg: overload.loadKg - wasKg, unit: overload.unit },
        workout: raised,
      };
    });
}

const asksForMore = ({ reason }: Idea): boolean => reason.kind.startsWith('add');

/** What the reviewed week says of the draft. One that has been taken is no longer made. */
export function suggestionsFor(draft: WeekDraft, facts: SuggestionFacts): Suggestion[] {
  return draft.items
    .filter(({ date, workout, isRemoved }) => !isRemoved && date >= facts.today && !isTestOrRace(workout))
    .flatMap((item) => {
      const entry = lastWeeksOf(item, facts.entries);
      const fromReview = entry && ideaFromReview(item.workout, entry, facts.athlete);
      const { rpe = 0, plannedRpe = 10 } = entry?.review ?? {};
      const raises = isFarAbovePlan(rpe, plannedRpe) ? [] : overloadIdeas(item.workout, facts);
      const ideas = fromReview ? [fromReview] : raises;
      return ideas
        .filter((idea) => idea.workout !== item.workout && !(isEasing(draft) && asksForMore(idea)))
        .map((idea) => ({ item, ...idea }));
    })
    .sort((a, b) => Number(asksForMore(a)) - Number(asksForMore(b)));
}

export const withSuggestion = (draft: WeekDraft, { item, workout }: Suggestion): WeekDraft =>
  withItem(draft, item.id, { workout, isByHand: true });

/** Takes them one at a time, since several may change the same workout. */
export function withAllSuggestions(draft: WeekDraft, facts: SuggestionFacts): WeekDraft {
  const keyOf = ({ item, reason }: Suggestion): string => JSON.stringify([item.id, reason]);
  return suggestionsFor(draft, facts).reduce((taken, wanted) => {
    const current = suggestionsFor(taken, facts).find((one) => keyOf(one) === keyOf(wanted));
    return current ? withSuggestion(taken, current) : taken;
  }, draft);
}
