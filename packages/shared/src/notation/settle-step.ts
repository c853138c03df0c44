import { findExercise, type ExerciseFacts } from '../exercises';
import { type Sport, type Step, type StepRole, type TargetMetric } from '../records';
import { roundTo } from '../units';
import { HYROX_STATIONS, isEnduranceSport, zoneOfStep } from '../workout';
import {
  refuseHoursAsMinutes,
  refuseLoadAsSets,
  refuseMinutesAsMetres,
  refuseRestAsLength,
  settleBareClock,
  settleBareNumber,
} from './ambiguities';
import { refuseRestAsSeconds, refuseSecondsAsMinutes, withBareMinutes } from './bare-minutes';
import { refuseLoadOrReps } from './diary-sets';
import { hasAmount, type Range, type StepDraft } from './draft';
import { metresOf, type ReadingContext } from './lexicon';
import { Unreadable } from './problems';

/** What the lines around a step say about it. */
export interface Surroundings {
  /** From a block called Warm-up or Cool-down. */
  role?: StepRole;
  /** From a block that is named after an exercise or a sport. */
  subject?: StepDraft;
  previous?: Step;
  /** The step before `previous`, where that is a rest. */
  restedFrom?: Step;
  isRepeated?: boolean;
  /** How many times the block goes through its steps. */
  rounds?: number;
  /** The block supplies the amount: a rep scheme, a Tabata. */
  hasOwnAmounts?: boolean;
  /** Nothing is inferred or asked for. */
  isExact?: boolean;
}

const MIN_BARE_RUN_M = 50;
const MIN_BARE_ERG_M = 100;

/** Strokes, strides and the like are ways to swim, run or ride, and so are intervals. */
export const isWayToMove = (exercise: ExerciseFacts | undefined): boolean =>
  exercise?.pattern === 'engine' && exercise.sports.some(isEnduranceSport);

function kindOf(step: Partial<Step>, draft: StepDraft, exercise: ExerciseFacts | undefined): Step['kind'] {
  if (step.kind) return step.kind;
  if (step.exerciseId) return isWayToMove(exercise) ? 'interval' : 'exercise';
  const isOnlyRest =
    step.restSec !== undefined && !hasAmount(draft) && !step.open && step.role !== 'transition';
  return draft.flags.rest || isOnlyRest ? 'rest' : 'interval';
}

function countAsAmount(
  { low, high }: Range,
  step: Step,
  { sport, exercise, context }: { sport: Sport; exercise?: ExerciseFacts; context: ReadingContext },
): Partial<Step> {
  const isFree = high === undefined && (step.distanceM ?? step.durationSec ?? step.calories) === undefined;
  if (step.kind === 'exercise') {
    if (isFree && exercise?.measure === 'time' && low >= 15) return { durationSec: low };
    if (isFree && exercise?.pattern === 'engine' && low >= MIN_BARE_ERG_M) return { distanceM: low };
    return high === undefined ? { reps: low } : { reps: low, repsMax: high };
  }
  if (isFree && step.loadKg !== undefined && !isEnduranceSport(sport)) return { reps: low };
  if (isFree && sport === 'swim' && low >= 10)
    return { distanceM: metresOf(String(low), context.pool?.unit ?? 'm', true) };
  if (isFree && sport !== 'bike' && sport !== 'gym' && low >= MIN_BARE_RUN_M) return { distanceM: low };
  if (isFree && step.exerciseId && !step.sets) return { sets: low, open: true };
  throw new Unreadable(
    `“${low}” has no unit or exercise.`,
    isEnduranceSport(sport)
      ? `Write ${low}min, ${low}s, ${low}km or ${low}m.`
      : `Name it, as in “${low} burpees”.`,
  );
}

function percentMetric(step: Step, sport: Sport, draft: StepDraft): TargetMetric {
  if (step.kind === 'exercise') return 'pct1rm';
  if (sport === 'bike') return 'pctFtp';
  throw new Unreadable(
    `“${draft.text}” does not say what the percentage is of.`,
    'Write % hr, % ftp or % 1rm.',
  );
}

function settleLoad(step: Step, draft: StepDraft, isExact: boolean, context: ReadingContext): void {
  if (draft.timesLoad !== undefined) {
    const isPair = draft.timesLoad === 2 && (hasAmount(draft) || draft.exercise?.implements === 2);
    if (!isPair) step[hasAmount(draft) ? 'sets' : 'reps'] = draft.timesLoad;
  }
  if (draft.flags.raceLoad) {
    const station = HYROX_STATIONS.find(({ exerciseId }) => exerciseId === step.exerciseId);
    if (!station?.loadKgBy)
      throw new Unreadable(`“${draft.text}” has no race load.`, 'Write the load, as in 24kg.');
    step.loadKgBy = { ...station.loadKgBy };
  }
  if (isExact) return;
  if (draft.flags.mayBeRpe)
    throw new Unreadable(
      `“${draft.text}” could state a load or an RPE.`,
      'Add kg or lb, or write rpe before the number.',
    );
  if (!/\bsets\b/i.test(draft.text))
    refuseLoadAsSets(step, draft, context, findExercise(step.exerciseId, context.exercises));
  if (step.loadKg === undefined && step.loadKgBy) step.loadKg = Object.values(step.loadKgBy)[0];
  if (draft.step.loadKg === undefined && step.loadKgBy?.men !== undefined) step.loadKg = step.loadKgBy.men;
  if (step.loadKg && (draft.flags.assisted || step.exerciseId?.startsWith('assisted-')))
    step.loadKg = -Math.abs(step.loadKg);
}

function settleEffort(step: Step, draft: StepDraft, around: Surroundings): void {
  if (step.kind === 'rest' || around.isExact) return;
  const followsWork = around.previous !== undefined && (around.previous.zone ?? 3) > 2;
  const easesOff = draft.flags.between ?? (around.isRepeated === true && followsWork);
  const isRecovery =
    draft.flags.between ?? (draft.flags.easy ? easesOff : draft.implied.role && around.previous);
  const role = step.role ?? (draft.flags.work ? undefined : (isRecovery && 'recovery') || around.role);
  if (role) step.role = role;
  if (draft.flags.noZone) return;
  const isEasy =
    draft.flags.easy ?? (step.kind === 'interval' && role !== undefined && role !== 'transition');
  const zone =
    zoneOfStep(step, {}) ??
    draft.implied.zone ??
    (step.kind === 'interval' && !role && !draft.flags.easy ? around.subject?.implied.zone : undefined) ??
    (isEasy ? (role ? 1 : 2) : undefined);
  if (zone) step.zone = zone;
}

function subjectOf(
  draft: StepDraft,
  { subject, previous, restedFrom, isExact }: Surroundings,
  sport: Sport,
): Partial<Step> {
  const { step, sportWord } = draft;
  const own = sportWord && sportWord !== sport ? { sport: sportWord } : {};
  if (isExact || step.exerciseId || step.kind || sportWord || step.role === 'transition') return own;
  if (draft.flags.rest || (!hasAmount(draft) && step.restSec !== undefined)) return own;
  if (subject?.sportWord) return subject.sportWord === sport ? {} : { sport: subject.sportWord };
  const isSet =
    (step.reps ?? draft.count ?? draft.ladder ?? step.loadKg ?? draft.percent ?? step.open) !== undefined;
  const lift = (draft.flags.loadByReps && restedFrom) || previous;
  const exerciseId =
    subject?.step.exerciseId ?? (isSet && lift?.kind === 'exercise' ? lift.exerciseId : undefined);
  return exerciseId ? { exerciseId } : {};
}

function settleOne(written: StepDraft, context: ReadingContext, around: Surroundings): Step {
  const draft = withBareMinutes(
    written,
    written.sportWord ?? around.subject?.sportWord ?? context.sport,
    around.role,
  );
  const stated = { ...subjectOf(draft, around, context.sport), ...draft.step };
  const exercise = findExercise(stated.exerciseId, context.exercises);
  const step: Step = { ...stated, kind: kindOf(stated, draft, exercise) };
  const sport = step.sport ?? context.sport;
  if (step.kind === 'rest' && !stated.kind && !hasAmount(draft)) {
    if (step.restSec) step.durationSec = step.restSec;
    else step.open = true;
    delete step.restSec;
  }
  if (draft.count) Object.assign(step, countAsAmount(draft.count, step, { sport, exercise, context }));
  if (draft.percent)
    step.targets = [{ metric: percentMetric(step, sport, draft), ...draft.percent }, ...(step.targets ?? [])];
  if (draft.finishSec !== undefined && step.distanceM) {
    const low = roundTo((draft.finishSec * 1000) / step.distanceM, 2);
    step.targets = [...(step.targets ?? []), { metric: 'paceSecPerKm', low }];
  } else if (draft.finishSec !== undefined) step.durationSec = draft.finishSec;
  if (draft.notes.length > 0) step.note = draft.notes.join(', ');
  if (!around.isExact) settleBareNumber(step, draft, sport);
  settleBareClock(step, draft);
  settleLoad(step, draft, around.isExact === true, context);
  settleEffort(step, draft, around);
  if (around.isExact) return step;
  if (!around.isRepeated && !around.previous) refuseHoursAsMinutes(step, draft, sport);
  refuseRestAsLength(step, draft);
  refuseLoadOrReps(step, draft, exercise);
  refuseSecondsAsMinutes(step, draft, around, context.athlete);
  if (sport === 'bike') refuseRestAsSeconds(step, draft, around.previous);
  refuseMinutesAsMetres(step, draft, sport, around.isRepeated === true);

  const isSwimStroke = exercise?.equipment.includes('pool') === true;
  if (isSwimStroke && !step.sport && context.sport !== 'swim') step.sport = 'swim';
  const isMeasured =
    (step.reps ?? step.repsMax ?? step.durationSec ?? step.distanceM ?? step.calories) !== undefined;
  if ((step.role === 'transition' || draft.flags.wayBack) && !isMeasured) step.open = true;
  if (
    !step.exerciseId &&
    !stated.kind &&
    (step.reps ?? step.loadKg) !== undefined &&
    !step.distanceM &&
    !step.durationSec
  )
    throw new Unreadable(`“${draft.text}” names no exercise.`, 'Write it like “Back squat 5x5 @100kg”.');
  if (!isMeasured && !step.open && !stated.kind && !around.hasOwnAmounts) {
    const example = step.kind === 'exercise' ? '3x10, 30s or max' : '10min, 400m or open';
    throw new Unreadable(`“${draft.text}” does not say how much.`, `Add an amount, such as ${example}.`);
  }
  return step;
}

/** The steps that a clause stands for, given the lines around it. */
export function settleSteps(draft: StepDraft, context: ReadingContext, around: Surroundings): Step[] {
  const { ladder, ...rung } = draft;
  if (!ladder) return [settleOne(draft, context, around)];
  return ladder.map((amount) =>
    settleOne(
      typeof amount === 'number'
        ? { ...rung, count: { low: amount } }
        : { ...rung, step: { ...rung.step, ...amount } },
      context,
      around,
    ),
  );
}
