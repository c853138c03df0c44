import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import type { Athlete, Step, Workout } from '../records';
import { poolLengthM } from '../units';
import { fileStepsOf, foldRepeats, type ExportLoss, type FileStep } from './file-steps';
import { fitTargetsOf, NO_TARGET, type FitTarget } from './fit-targets';

/** Numbers from the FIT profile. */
const MESSAGES = { fileId: 0, workout: 26, step: 27 };
const DURATIONS = { time: 0, distance: 1, calories: 4, open: 5, repeat: 6, sendOff: 28 };
const INTENSITIES = { active: 0, rest: 1, warmup: 2, cooldown: 3, recovery: 4, transition: 4, drop: 0 };
const SPORTS: Partial<Record<Workout['sport'], number>> = { run: 1, bike: 2, swim: 5 };
const [WORKOUT_FILE, DEVELOPMENT_MAKER, LAP_SWIMMING] = [5, 255, 17];
const [TARGET_FIELD, SECOND_TARGET_FIELD] = [3, 19];
/** Many watches refuse a longer workout. */
const DEVICE_STEPS = 50;

const fieldOf =
  (baseType: FitBaseType, size: number) =>
  (number: number, value: number | undefined): FitEncoderField[] =>
    value === undefined ? [] : [{ number, size, baseType, value: Math.round(value) }];
const choice = fieldOf(FitBaseType.Enum, 1);
const short = fieldOf(FitBaseType.Uint16, 2);
const long = fieldOf(FitBaseType.Uint32, 4);

/** A field holds 255 bytes, and a character takes up to four. */
function text(number: number, value: string | undefined): FitEncoderField[] {
  if (!value) return [];
  let characters = [...value].slice(0, 200);
  if (new TextEncoder().encode(characters.join('')).length > 254) characters = characters.slice(0, 63);
  const bytes = FitEncoder.string(characters.join(''));
  return [{ number, size: bytes.length, baseType: FitBaseType.String, value: bytes }];
}

const targetFields = (first: number, target: FitTarget | undefined): FitEncoderField[] => [
  ...choice(first, target?.type),
  ...long(first + 1, target?.value),
  ...long(first + 2, target?.low),
  ...long(first + 3, target?.high),
];

function endOf({ step, sendOffSec }: FileStep, isSwim: boolean): [type: number, value?: number] {
  if (sendOffSec && isSwim) return [DURATIONS.sendOff, sendOffSec * 1000];
  if (step.open) return [DURATIONS.open];
  if (step.durationSec) return [DURATIONS.time, step.durationSec * 1000];
  if (step.distanceM) return [DURATIONS.distance, step.distanceM * 100];
  return step.calories ? [DURATIONS.calories, step.calories] : [DURATIONS.open];
}

const intensityOf = (step: Step): number =>
  INTENSITIES[step.kind === 'rest' ? 'rest' : (step.role ?? 'active')];

export function fitWorkout(
  workout: Workout,
  athlete: Athlete,
  nowMs: number,
  losses: Set<ExportLoss>,
): Uint8Array {
  const { sport, pool } = workout;
  const stepFields = (fileStep: FileStep): FitEncoderField[] => {
    const { step, name } = fileStep;
    if (fileStep.sendOffSec && sport !== 'swim') losses.add('sendOffs');
    const [durationType, durationValue] = endOf(fileStep, sport === 'swim');
    const [target = NO_TARGET, second] = fitTargetsOf(step, sport, athlete, losses);
    return [
      ...text(0, name && step.reps ? `${step.reps} x ${name}` : name),
      ...choice(1, durationType),
      ...long(2, durationValue),
      ...targetFields(TARGET_FIELD, target),
      ...choice(7, intensityOf(step)),
      ...text(8, step.note),
      ...targetFields(SECOND_TARGET_FIELD, second),
    ];
  };

  const steps: FitEncoderField[][] = [];
  for (const repeat of foldRepeats(fileStepsOf(workout, athlete, losses))) {
    const firstIndex = steps.length;
    steps.push(...repeat.steps.map(stepFields));
    if (repeat.count === 1) continue;
    const times = targetFields(TARGET_FIELD, { ...NO_TARGET, value: repeat.count });
    steps.push([...choice(1, DURATIONS.repeat), ...long(2, firstIndex), ...times]);
  }
  if (steps.length > DEVICE_STEPS) losses.add('manySteps');

  const createdAt = FitEncoder.toFitTimestamp(new Date(nowMs));
  const encoder = new FitEncoder();
  encoder.writeMessage(MESSAGES.fileId, [
    ...choice(0, WORKOUT_FILE),
    ...short(1, DEVELOPMENT_MAKER),
    ...short(2, 0),
    // A watch takes two files with one serial number and time for the same workout.
    ...fieldOf(FitBaseType.Uint32z, 4)(3, (nowMs % 0x7fffffff) + 1),
    ...long(4, createdAt),
  ]);
  encoder.writeMessage(MESSAGES.workout, [
    ...choice(4, SPORTS[sport]),
    ...short(6, steps.length),
    ...text(8, workout.title),
    ...(sport === 'swim' && pool
      ? [
          ...choice(11, LAP_SWIMMING),
          ...short(14, poolLengthM(pool) * 100),
          ...choice(15, Number(pool.unit === 'yd')),
        ]
      : []),
  ]);
  steps.forEach((fields, index) => encoder.writeMessage(MESSAGES.step, [...short(254, index), ...fields]));
  return encoder.close();
}
