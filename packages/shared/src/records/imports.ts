import { z } from 'zod';
import { exerciseSchema } from './exercise';
import { loadUnitField, sportField, textField } from './fields';
import { sessionSchema } from './session';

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
  csvRows: 200_000,
} as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a file may leave unsaid. An answer never overrides what a file does say. */
const importAnswersSchema = z.object({
  sport: sportField.optional(),
  weightUnit: loadUnitField.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

export const importQuerySchema = importAnswersSchema.extend({
  name: textField(500).optional(),
  preview: z.stringbool().optional(),
});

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
});
export type ImportReply = z.infer<typeof importReplySchema>;
