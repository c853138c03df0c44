import type { ExerciseFacts } from '../exercises';
import { BLOCK_NAMES, isWayToMove } from '../notation';
import type { Block, Sport, Step, Workout } from '../records';
import { METRES_PER } from '../units';
import { HYROX_STATIONS, isEnduranceSport, type EnduranceSport } from '../workout';
import { addBlocks, insertSteps, patched } from './edits';

type Setting = Pick<Workout, 'sport' | 'pool'>;
type BlockShape = Partial<Block> & Pick<Block, 'steps'>;

const STRAIGHT_SETS = { sets: 3, restSec: 90 };
const HEAVY_REST_SEC = 150;

/** A distance in the pool's own unit, as whole metres. */
export const poolDistanceM = (amount: number, { pool }: Pick<Workout, 'pool'>): number =>
  Math.round(amount * METRES_PER[pool?.unit ?? 'm']);

/** A station as it is raced, with every division's load. */
export function stationStep(exerciseId: string, share = 1): Step | undefined {
  const station = HYROX_STATIONS.find((each) => each.exerciseId === exerciseId);
  if (!station) return undefined;
  const { distanceM, reps, loadKgBy } = station;
  return patched<Step>(
    { kind: 'exercise', exerciseId },
    {
      distanceM: distanceM && distanceM * share,
      reps: reps && reps * share,
      loadKg: loadKgBy?.men,
      loadKgBy,
    },
  );
}

function usualAmount({ measure, pattern }: ExerciseFacts, isLifting: boolean): Partial<Step> {
  if (measure === 'time') return { durationSec: 30 };
  if (measure === 'distance' || measure === 'loadDistance')
    return { distanceM: pattern === 'engine' ? 500 : 40 };
  return { reps: isLifting && pattern !== 'isolation' ? 8 : 10 };
}

/** In a block whose steps take a minute each, a new one does too. */
function inStepWith(step: Step, block: BlockShape | undefined): Step {
  const turns = block?.steps.filter(({ kind }) => kind !== 'rest') ?? [];
  const everySec = turns[0]?.everySec;
  if (!everySec || turns.some((turn) => turn.everySec !== everySec || turn.sets)) return step;
  return step.kind === 'rest' ? { ...step, durationSec: everySec } : { ...step, everySec };
}

/** An exercise with the amounts that are usual for it in this sport and this kind of block. */
export function newExerciseStep(exercise: ExerciseFacts, setting: Setting, block?: BlockShape): Step {
  const { sport } = setting;
  const named: Step = { kind: 'exercise', exerciseId: exercise.id };
  if (isWayToMove(exercise)) {
    const own = exercise.sports.find(isEnduranceSport);
    return patched(newInterval(setting, own), { exerciseId: exercise.id });
  }
  const station = sport === 'hyrox' ? stationStep(exercise.id) : undefined;
  const isCircuit =
    sport === 'hyrox' ||
    (block !== undefined &&
      ((block.repeats ?? 1) > 1 || Boolean(block.score ?? block.everySec ?? block.joined)));
  const amount = usualAmount(exercise, !isCircuit);
  if (block?.repScheme && amount.reps) return named;
  if (station || isCircuit) return inStepWith(station ?? { ...named, ...amount }, block);
  const isHeavy = exercise.equipment[0] === 'barbell' && exercise.pattern !== 'isolation';
  return { ...named, ...amount, ...STRAIGHT_SETS, ...(isHeavy && { restSec: HEAVY_REST_SEC }) };
}

function newInterval(setting: Setting, legSport?: Sport, block?: BlockShape): Step {
  const sport = legSport ?? (isEnduranceSport(setting.sport) ? setting.sport : 'run');
  const own = sport === setting.sport ? {} : { sport };
  const isLeg = setting.sport === 'triathlon';
  if (sport === 'swim')
    return { kind: 'interval', distanceM: poolDistanceM(isLeg ? 750 : 100, setting), zone: 3, ...own };
  if (sport === 'bike' || isLeg)
    return { kind: 'interval', durationSec: isLeg ? 1800 : 600, zone: isLeg ? 2 : 3, ...own };
  const distanceM = setting.sport === 'run' || setting.sport === 'hyrox' ? 1000 : 400;
  return inStepWith({ kind: 'interval', distanceM, zone: setting.sport === 'run' ? 3 : 4, ...own }, block);
}

const newRest = ({ sport }: Setting, block?: BlockShape): Step =>
  inStepWith({ kind: 'rest', durationSec: sport === 'swim' ? 30 : 60 }, block);

/** T1 after a swim, T2 after anything else. */
function newTransition(block?: BlockShape): Step {
  const note = block?.steps.at(-1)?.sport === 'swim' ? 'T1' : 'T2';
  return { kind: 'interval', role: 'transition', open: true, note };
}

export type StepAddition = 'exercise' | 'interval' | 'rest' | 'transition' | EnduranceSport;

/** The kinds of step that each sport offers. */
export const STEP_ADDITIONS: Record<Sport, readonly StepAddition[]> = {
  gym: ['exercise', 'rest'],
  run: ['interval', 'rest'],
  bike: ['interval', 'rest'],
  swim: ['interval', 'rest'],
  crossfit: ['exercise', 'run', 'rest'],
  hyrox: ['exercise', 'run', 'rest'],
  functional: ['exercise', 'run', 'rest'],
  triathlon: ['swim', 'bike', 'run', 'transition', 'rest'],
};

export function stepToAdd(addition: Exclude<StepAddition, 'exercise'>, setting: Setting, block: Block): Step {
  if (addition === 'rest') return newRest(setting, block);
  if (addition === 'transition') return newTransition(block);
  return newInterval(setting, addition === 'interval' ? undefined : addition, block);
}

export function newSetRest(setting: Setting): Step {
  return setting.sport === 'run' || setting.sport === 'bike'
    ? { kind: 'interval', durationSec: 180, zone: 1, role: 'recovery' }
    : { kind: 'rest', durationSec: 120 };
}

/** Puts exercises at the end of the workout's last working block, or in a new one. */
export function addExercises(workout: Workout, exercises: readonly ExerciseFacts[]): Workout {
  const index = workout.blocks.length - 1;
  const last = workout.blocks[index];
  const block = last?.steps.every(({ role }) => role === undefined) && !last.alternate ? last : undefined;
  const steps = exercises.map((exercise) => newExerciseStep(exercise, workout, block));
  return block
    ? insertSteps(workout, { block: index, step: block.steps.length }, steps)
    : addBlocks(workout, [{ name: BLOCK_NAMES.main, repeats: 1, steps }]);
}
