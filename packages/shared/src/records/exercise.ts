import { z } from 'zod';
import { exerciseIdField, idField, nameField, noteField, sportField, textField, wholeField } from './fields';
import { PATTERNS, MEASURES } from './vocabulary';

const tags = z.array(textField(40)).max(20);

export const exerciseSchema = z.object({
  id: exerciseIdField,
  name: nameField.min(1, 'Give the exercise a name.'),
  muscleGroups: tags,
  sports: z.array(sportField).max(8),
  equipment: tags,
  imageUrls: z.array(textField(2000)).max(10),
  videoUrl: textField(2000).optional(),
  instructions: noteField,
  formCues: z.array(textField(200)).max(10),
  ownerId: idField.optional(),
  /** Reps, metres and seconds are stated for one side and done on both. */
  perSide: z.boolean().optional(),
  /** How many of the stated load are moved: 2 for a pair of dumbbells. */
  implements: wholeField(1, 2).optional(),
  secondaryMuscles: tags.optional(),
  pattern: z.enum(PATTERNS).optional(),
  measure: z.enum(MEASURES).optional(),
  aliases: z.array(nameField).max(30).optional(),
  archived: z.boolean().optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;
