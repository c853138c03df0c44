import { z } from 'zod';
import { LIMITS } from './limits';
import { SPORTS } from './vocabulary';

export const sportField = z.enum(SPORTS);

/** With the `u` flag a surrogate matches only when it is unpaired. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** PostgreSQL's jsonb can hold neither NUL nor a lone surrogate. */
export const isStorableText = (text: string): boolean => !UNSTORABLE.test(text);

export const textField = (maxChars: number): z.ZodString =>
  z
    .string()
    .max(maxChars, `Use at most ${maxChars} characters.`)
    .refine(isStorableText, 'Remove the unreadable character (NUL or half an emoji).');

export function numberField(
  min: number,
  max: number,
  message = `Enter a number from ${min} to ${max}.`,
): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export function wholeField(
  min: number,
  max: number,
  message = `Enter a whole number from ${min} to ${max}.`,
): z.ZodNumber {
  return numberField(min, max, message).int(message);
}

export const idField = z.guid('The id must be a UUID.');
/** A built-in exercise's permanent slug, or the UUID of a user's own. */
export const exerciseIdField = textField(80).min(1, 'Choose an exercise.');
export const nameField = textField(LIMITS.nameChars);
export const noteField = textField(LIMITS.noteChars);
export const dateField = z.iso
  .date('Write the date as YYYY-MM-DD.')
  .refine((date) => date >= '1900', 'Choose a date after 1900.')
  // Leaves room to count a year on, which past 9999 gives no date.
  .refine((date) => date < '9999', 'Choose an earlier date.');
export const instantField = z.iso
  .datetime({ offset: true, error: 'Write the time as ISO 8601.' })
  .refine((instant) => instant >= '1900' && instant < '9999', 'Choose a time after 1900.');
export const durationField = wholeField(1, LIMITS.durationSec, 'Enter a time from 1 s to 12 h.');
export const distanceField = numberField(0, LIMITS.distanceM, 'Enter a distance of at most 1,000 km.');
/** Negative is assistance. */
export const loadField = numberField(-LIMITS.loadKg, LIMITS.loadKg, 'Enter a load of at most 2,000 kg.');
export const repsField = wholeField(0, LIMITS.reps);
export const heartRateField = wholeField(20, 255, 'Enter a heart rate from 20 to 255.');
export const rpeField = wholeField(1, 10, 'Enter an RPE from 1 to 10.');
export const zoneField = wholeField(1, 5, 'Choose a zone from 1 to 5.');

export const loadUnitField = z.enum(['kg', 'lb']);
export type LoadUnit = z.infer<typeof loadUnitField>;
