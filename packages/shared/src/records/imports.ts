import { z } from 'zod';
import { exerciseSchema } from './exercise';
import { loadUnitField, sportField, textField, type LoadUnit } from './fields';
import { sessionSchema } from './session';
import { userSchema } from './user';
import { type Sport } from './vocabulary';

const MB = 1024 * 1024;

/** Each lies above a 24-hour recording at 1 Hz, or a ten-year export. */
export const IMPORT_LIMITS = {
  uploadBytes: 2048 * MB,
  /** All the training files of one ZIP, unpacked. */
  unpackedBytes: 10_240 * MB,
  zipEntries: 60_000,
  /** One file, unpacked. */
  xmlBytes: 128 * MB,
  fitBytes: 24 * MB,
  csvBytes: 32 * MB,
  jsonBytes: 48 * MB,
  csvRows: 200_000,
} as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DayMonthOrder = (typeof DATE_ORDERS)[number];

/** `?sport=` is no answer. */
const unlessBlank = <Field extends z.ZodType>(field: Field): z.ZodType<z.output<Field>> =>
  z.preprocess((value) => (value === '' ? undefined : value), field);

export const importQuerySchema = z.object({
  name: textField(500).optional(),
  sport: unlessBlank(sportField.optional()),
  weightUnit: unlessBlank(loadUnitField.optional()),
  dateOrder: unlessBlank(z.enum(DATE_ORDERS).optional()),
  preview: unlessBlank(z.stringbool().optional()),
});

/** What a file may leave unsaid. An answer never overrides what a file does say. */
export interface ImportAnswers {
  sport?: Sport;
  weightUnit?: LoadUnit;
  dateOrder?: DayMonthOrder;
}

/** The error code that asks for each answer. */
export const IMPORT_QUESTIONS = {
  sport: 'sport_needed',
  weightUnit: 'weight_unit_needed',
  dateOrder: 'date_order_needed',
} as const satisfies Record<keyof ImportAnswers, string>;

const importedFileSchema = z.object({
  name: z.string(),
  added: z.number(),
  duplicates: z.number(),
  problem: z.object({ code: z.string(), message: z.string() }).optional(),
});
export type ImportedFile = z.infer<typeof importedFileSchema>;

export const exportFileName = (date: string): string => `multisport-${date}.zip`;

/** What an account export brings back beside the profile, in the order that it is stored. */
export const RESTORED_COLLECTIONS = [
  'exercise',
  'workoutTemplate',
  'program',
  'session',
  'plannedWorkout',
  'comment',
  'goal',
  'measurement',
  'dailyMetric',
  'chatMessage',
] as const;
export type RestoredCollection = (typeof RESTORED_COLLECTIONS)[number];

const restoredSchema = z.object({
  /** The new records, but for Sessions. */
  ids: z.partialRecord(z.enum(RESTORED_COLLECTIONS), z.array(z.string())),
  routeCount: z.number(),
  /** Present when the profile changes, so that it can be undone. */
  profileBefore: userSchema.optional(),
});
export type Restored = z.infer<typeof restoredSchema>;

export const importReplySchema = z.object({
  /** The new Sessions. */
  sessions: z.array(sessionSchema),
  duplicates: z.number(),
  /** Stored Sessions that a fuller copy was merged into, as they were before, so that it can be undone. */
  replaced: z.array(sessionSchema),
  /** The user's own exercises, made for names that the catalog lacks. */
  exercises: z.array(exerciseSchema),
  /** One for the upload, or one for each training file in a ZIP. */
  files: z.array(importedFileSchema),
  /** Only for an account export. Its `sessions` come without their detail, and its `files` are those with a problem. */
  restored: restoredSchema.optional(),
});
export type ImportReply = z.infer<typeof importReplySchema>;
