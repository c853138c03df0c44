import type { Athlete, PlannedWorkout, Session, Thresholds, Workout } from '../records';
import {
  impliedRpe,
  isEnduranceSport,
  isWorkStep,
  SPORT_TRAITS,
  targetOf,
  thresholdsOf,
  workoutTimeline,
  zoneOfStep,
  type TimedStep,
} from '../workout';
import { answerSteps, type Answers } from './answers';
import { fadeOfRepeats, fadeOfRounds, joggedRepeats, largestSeries } from './fade';
import { gradeStep } from './grade';
import type { Adherence, MainMeasure, PlanReview, StepReview } from './plan-review';

const MEASURE_TOLERANCE = 0.2;
const WORK_SHARE = 0.9;

const sum = (values: readonly (number | undefined)[]): number =>
  values.reduce<number>((total, value) => total + (value ?? 0), 0);

/** What the athlete was given. A Session started from the plan kept it, so a later edit of the plan is not held against them. */
export function workoutToCompare(session: Session, plan: PlannedWorkout | undefined): Workout | undefined {
  const { performed, plannedWorkoutId } = session;
  // A coach's workout carries its plan's id, since their edit may change its title.
  const isSame = performed?.id === plan?.id || performed?.title === plan?.templateSnapshot.title;
  const isFromPlan = plannedWorkoutId === plan?.id && isSame;
  const workout = !plan || isFromPlan ? performed : plan.templateSnapshot;
  return workout?.blocks.some((block) => block.steps.length > 0) ? workout : undefined;
}

/** The athlete as they were on the Session's day. */
function athleteThen(workout: Workout, session: Session, athlete: Athlete): Athlete & Thresholds {
  const { experience, division, units, liftMaxes } = athlete;
  const hasLoadsWrittenIn =
    workout === session.performed &&
    workout.blocks.every(({ steps }) =>
      steps.every(
        (step) => step.loadKg !== undefined || !(targetOf(step, 'pctTm') ?? targetOf(step, 'pct1rm')),
      ),
    );
  return {
    experience,
    division,
    units,
    liftMaxes: hasLoadsWrittenIn ? undefined : liftMaxes,
    ...(session.thresholds ?? thresholdsOf(athlete, Number(session.startAt.slice(0, 4)))),
  };
}

/** Easy running between hard repeats is a recovery, whether or not its author marked it as one. */
function workKeys(steps: readonly TimedStep[], athlete: Athlete): Set<string> {
  const marked = steps.filter(({ step }) => isWorkStep(step));
  const hardestBySport = new Map<string, number>();
  for (const { step, sport } of marked) {
    hardestBySport.set(sport, Math.max(hardestBySport.get(sport) ?? 0, zoneOfStep(step, athlete) ?? 0));
  }
  const isFiller = ({ step, sport }: TimedStep): boolean => {
    const zone = step.kind === 'interval' ? zoneOfStep(step, athlete) : undefined;
    const isRamp = step.zone === undefined && step.targets?.some(({ metric }) => metric === 'watts');
    return zone !== undefined && !isRamp && zone <= Math.min(2, (hardestBySport.get(sport) ?? 0) - 2);
  };
  return new Set(marked.filter((step) => !isFiller(step)).map(({ key }) => key));
}

/** A block that goes on until failure asks for nothing past the point where the athlete stopped. */
function stepsAskedFor(steps: readonly TimedStep[], workout: Workout, answers: Answers): TimedStep[] {
  const reached = new Map<number, number>();
  steps.forEach(({ key, blockIndex }, at) => {
    if (answers.byStepKey.has(key)) reached.set(blockIndex, at);
  });
  return steps.filter(
    ({ blockIndex }, at) => !workout.blocks[blockIndex]?.open || at <= (reached.get(blockIndex) ?? Infinity),
  );
}

function mainMeasure(
  asked: readonly TimedStep[],
  reviews: readonly StepReview[],
  answers: Answers,
  workout: Workout,
  session: Session,
): MainMeasure {
  const usual = SPORT_TRAITS[workout.sport].mainMeasure;
  const work = reviews.filter(({ isWork }) => isWork);
  if (usual === 'sets' && work.some(({ planned }) => planned.step.kind === 'exercise')) {
    const added = answers.added.filter((actual) => actual.setNo !== undefined && isWorkStep(actual));
    return {
      kind: 'sets',
      planned: work.length,
      actual: work.filter(({ actual }) => actual).length + added.length,
    };
  }
  const moving = asked.filter(({ step }) => step.kind !== 'rest' && step.role !== 'transition');
  const deciding = usual === 'distance' && work.length > 0 ? work.map(({ planned }) => planned) : moving;
  const isByDistance = deciding.every(({ step, sport }) => step.distanceM && isEnduranceSport(sport));
  if (deciding.length > 0 && isByDistance && session.distanceM) {
    // The plan says nothing of how far a timed recovery goes.
    const timedM = sum(
      asked.map(({ key, step }) => (step.distanceM ? 0 : answers.byStepKey.get(key)?.distanceM)),
    );
    const planned = sum(moving.map(({ step }) => step.distanceM));
    return { kind: 'distance', planned, actual: Math.max(0, session.distanceM - timedM - answers.restM) };
  }
  const planned = Math.round(sum(asked.map(({ workSec, waitSec }) => workSec + waitSec)));
  return { kind: 'time', planned, actual: session.durationSec };
}

function sendOffsOf(steps: readonly StepReview[]): PlanReview['sendOffs'] {
  const spareSec = steps.flatMap(({ planned: { step, sport }, actual }) =>
    sport === 'swim' && step.everySec && actual?.durationSec && !actual.estimated
      ? step.everySec - actual.durationSec
      : [],
  );
  return spareSec.length > 0
    ? { made: spareSec.filter((sec) => sec >= 0).length, timed: spareSec.length }
    : undefined;
}

function adherenceOf({ planned, actual }: MainMeasure, workDone: number, workPlanned: number): Adherence {
  const off = planned > 0 ? (actual - planned) / planned : 0;
  const isOutside = Math.abs(off) > MEASURE_TOLERANCE + 1e-9;
  if (workDone < WORK_SHARE * workPlanned - 1e-9 || (isOutside && off < 0)) return 'partial';
  return isOutside ? 'over' : 'onPlan';
}

/** Actual against plan, step by step. The player's summary, Session detail and the coach's review all read this. */
export function compareToPlan(workout: Workout, session: Session, athlete: Athlete = {}): PlanReview {
  const then = athleteThen(workout, session, athlete);
  const timeline = workoutTimeline(workout, then);
  const answers = answerSteps(timeline, workout, session);
  const hasSteps =
    answers.byStepKey.size > 0 ||
    (session.source === 'guided' && session.performed === workout) ||
    (answers.added.length > 0 && timeline.some(({ step }) => step.kind === 'exercise'));

  const asked = stepsAskedFor(timeline, workout, answers);
  const work = workKeys(asked, then);
  // A transition that nobody timed was not skipped.
  const isUntimed = ({ key, step }: TimedStep): boolean =>
    step.role === 'transition' && session.source !== 'guided' && !answers.byStepKey.has(key);
  const steps = (hasSteps ? asked : [])
    .filter((planned) => planned.step.kind !== 'rest' && !isUntimed(planned))
    .map((planned): StepReview => ({
      planned,
      isWork: work.has(planned.key),
      ...gradeStep(planned, answers.byStepKey.get(planned.key), then),
    }));
  const repeats = largestSeries(steps);
  for (const jogged of joggedRepeats(repeats)) Object.assign(jogged, { isDone: false, outcome: 'under' });
  const workPlanned = steps.filter(({ isWork }) => isWork).length;
  const workDone = steps.filter(({ isWork, isDone }) => isWork && isDone).length;
  const measure = mainMeasure(asked, steps, answers, workout, session);

  const results = session.results ?? [];

  const { maxHr, thresholdPaceSecPerKm, ftpW, cssSecPer100m } = then;

  return {
    workout,
    thresholds: { maxHr, thresholdPaceSecPerKm, ftpW, cssSecPer100m },
    basis: hasSteps ? 'steps' : 'totals',
    adherence: adherenceOf(measure, workDone, workPlanned),
    measure,
    steps,
    added: answers.added,
    workPlanned,
    workDone,
    repeats,
    fadePercent: fadeOfRepeats(repeats) ?? fadeOfRounds(results, workout),
    sendOffs: sendOffsOf(steps),
    results,
    rpe: session.rpe,
    // Going on until failure plans no effort but all of it.
    plannedRpe: workout.blocks.some(({ open }) => open) ? undefined : impliedRpe(timeline, then),
  };
}
