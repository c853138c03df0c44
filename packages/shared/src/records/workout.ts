import { z } from 'zod';
import { exerciseSchema } from './exercise';
import {
  distanceField,
  durationField,
  exerciseIdField,
  idField,
  loadField,
  loadUnitField,
  nameField,
  noteField,
  numberField,
  repsField,
  sportField,
  textField,
  wholeField,
  zoneField,
} from './fields';
import { LIMITS } from './limits';
import { countUnrolledSteps } from './unrolled-count';
import { DIVISIONS, STEP_ROLES, SCORE_KINDS } from './vocabulary';

/** The values that each target metric may take. */
const TARGET_RANGES = {
  paceSecPerKm: [30, 3600],
  cssOffsetSec: [-60, 120],
  pctFtp: [1, 500],
  watts: [1, 3000],
  pctMaxHr: [30, 100],
  cadence: [1, 300],
  pct1rm: [1, 150],
  pctTm: [1, 150],
  rpe: [1, 10],
  rir: [0, 10],
} as const;
export type TargetMetric = keyof typeof TARGET_RANGES;

export const targetSchema = z
  .object({
    metric: z.enum(Object.keys(TARGET_RANGES) as [TargetMetric, ...TargetMetric[]]),
    low: z.number('Enter a number.'),
    high: z.number('Enter a number.').optional(),
  })
  .superRefine((target, context) => {
    const [min, max] = TARGET_RANGES[target.metric];
    for (const end of ['low', 'high'] as const) {
      const value = target[end];
      if (value !== undefined && (value < min || value > max)) {
        context.addIssue({ code: 'custom', path: [end], message: `Enter a target from ${min} to ${max}.` });
      }
    }
  });
export type Target = z.infer<typeof targetSchema>;

const repeatsField = wholeField(1, LIMITS.repeats, `Enter 1 to ${LIMITS.repeats} repeats.`);

export const stepSchema = z.object({
  kind: z.enum(['exercise', 'interval', 'rest']),
  /** On a swim interval, the stroke. */
  exerciseId: exerciseIdField.optional(),
  /** Defaults to 1. Also an interval's repeat count. */
  sets: repeatsField.optional(),
  reps: repsField.optional(),
  repsMax: repsField.optional(),
  loadKg: loadField.optional(),
  loadKgBy: z.partialRecord(z.enum(DIVISIONS), loadField).optional(),
  /** The unit that the load was entered in, and is shown in. */
  loadUnit: loadUnitField.optional(),
  durationSec: durationField.optional(),
  distanceM: distanceField.optional(),
  calories: wholeField(1, 10_000).optional(),
  zone: zoneField.optional(),
  targets: z.array(targetSchema).max(5).optional(),
  /** Follows every set, the last included. */
  restSec: wholeField(0, LIMITS.durationSec, 'Enter a rest of at most 12 h.').optional(),
  /** Start to start, so it includes the work. */
  everySec: durationField.optional(),
  role: z.enum(STEP_ROLES).optional(),
  sport: sportField.optional(),
  /** Ends on a tap, or its reps are "as many as possible". */
  open: z.boolean().optional(),
  note: noteField.optional(),
});
export type Step = z.infer<typeof stepSchema>;

export const blockSchema = z.object({
  name: nameField,
  repeats: repeatsField,
  steps: z
    .array(stepSchema)
    .max(LIMITS.authoredSteps, `A workout holds at most ${LIMITS.authoredSteps} steps.`),
  score: z.enum(SCORE_KINDS).optional(),
  capSec: durationField.optional(),
  /** Each repeat starts this long after the one before. */
  everySec: durationField.optional(),
  /** A second level of repeats, with `setRest` between them. */
  sets: repeatsField.optional(),
  setRest: stepSchema.optional(),
  /** Reps for each repeat in turn, for the steps that state no amount of their own. */
  repScheme: z.array(repsField).max(LIMITS.repeats, `Enter at most ${LIMITS.repeats} rounds.`).optional(),
  /** Goes on until failure. */
  open: z.boolean().optional(),
  /** The previous block's clock runs on. */
  joined: z.boolean().optional(),
  /** Steps take turns set by set. */
  alternate: z.boolean().optional(),
  note: noteField.optional(),
});
export type Block = z.infer<typeof blockSchema>;

export const poolSchema = z.object({ length: numberField(5, 200), unit: z.enum(['m', 'yd']) });
export type Pool = z.infer<typeof poolSchema>;

const blocksField = z
  .array(blockSchema)
  .max(LIMITS.blocks, `A workout holds at most ${LIMITS.blocks} blocks.`)
  .refine(
    (blocks) => blocks.reduce((count, block) => count + block.steps.length, 0) <= LIMITS.authoredSteps,
    `A workout holds at most ${LIMITS.authoredSteps} steps.`,
  )
  .refine(
    (blocks) => countUnrolledSteps(blocks) <= LIMITS.unrolledSteps,
    'With its repeats, a workout plays at most 5,000 steps.',
  );

const estimateField = wholeField(0, Number.MAX_SAFE_INTEGER);
const sourceField = z.enum(['manual', 'ai']);

/** A workout's content, which stands alone in a plan, a Session, a Program or a chat card. */
export const workoutSchema = z.object({
  id: textField(80).optional(),
  ownerId: textField(80).optional(),
  sport: sportField,
  title: nameField,
  blocks: blocksField,
  estDurationSec: estimateField.optional(),
  source: sourceField.optional(),
  pool: poolSchema.optional(),
  benchmarkId: textField(80).optional(),
  note: noteField.optional(),
  /** A copy of each custom Exercise that the steps name. */
  exercises: z.array(exerciseSchema).max(LIMITS.authoredSteps).optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

export const workoutTemplateSchema = workoutSchema.extend({
  id: idField,
  ownerId: idField,
  estDurationSec: estimateField,
  source: sourceField,
});
export type WorkoutTemplate = z.infer<typeof workoutTemplateSchema>;
