import { exerciseSchema, type Exercise, type Sport } from '@multisport/shared/records';
import { z } from 'zod';

const { shape } = exerciseSchema;

const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** The form's fields, held to the record's own rules. */
export const draftSchema = z.object({
  name: z.string().trim().pipe(shape.name),
  muscleGroups: shape.muscleGroups,
  equipment: shape.equipment,
  sports: shape.sports,
  measure: shape.measure,
  pattern: shape.pattern,
  perSide: z.boolean(),
  isPair: z.boolean(),
  instructions: shape.instructions,
  cues: z
    .string()
    .refine(
      (text) => shape.formCues.safeParse(linesOf(text)).success,
      'Write at most 10 cues, each of at most 200 characters.',
    ),
});
export type Draft = z.infer<typeof draftSchema>;

export const blankExercise = (
  id: string,
  ownerId: string,
  name: string,
  sport: Sport | undefined,
): Exercise => ({
  id,
  ownerId,
  name,
  muscleGroups: [],
  equipment: [],
  sports: sport ? [sport] : [],
  measure: 'loadReps',
  imageUrls: [],
  instructions: '',
  formCues: [],
});

export function draftOf(exercise: Exercise): Draft {
  const { name, muscleGroups, equipment, sports, measure, pattern, perSide = false, instructions } = exercise;
  return {
    name,
    muscleGroups,
    equipment,
    sports,
    measure,
    pattern,
    perSide,
    isPair: exercise.implements === 2,
    instructions,
    cues: exercise.formCues.join('\n'),
  };
}

export const withDraft = (exercise: Exercise, { isPair, cues, ...fields }: Draft): Exercise => ({
  ...exercise,
  ...fields,
  implements: isPair ? 2 : 1,
  formCues: linesOf(cues),
});
