import { z } from 'zod';
import {
  exerciseIdField,
  idField,
  instantField,
  nameField,
  numberField,
  sportField,
  textField,
  wholeField,
} from './fields';
import { DIVISIONS, EXPERIENCE_LEVELS, AIMS } from './vocabulary';

const knownTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (knownTimeZones.has(timeZone)) return true;
  try {
    // Only the canonical spelling is remembered, so that input cannot grow the set.
    knownTimeZones.add(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
    return true;
  } catch {
    return false;
  }
}

export const thresholdsSchema = z.object({
  maxHr: wholeField(100, 240).optional(),
  thresholdPaceSecPerKm: numberField(120, 1200, 'Enter a pace from 2:00 to 20:00 per km.').optional(),
  ftpW: wholeField(30, 700).optional(),
  cssSecPer100m: numberField(45, 360, 'Enter a pace from 0:45 to 6:00 per 100 m.').optional(),
});
export type Thresholds = z.infer<typeof thresholdsSchema>;

const maxKg = numberField(1, 1000, 'Enter a load of at most 1,000 kg.').optional();

export const userSchema = thresholdsSchema.extend({
  id: idField,
  email: textField(320),
  displayName: nameField,
  role: z.enum(['athlete', 'coach']),
  sports: z.array(sportField).max(8),
  experience: z.enum(EXPERIENCE_LEVELS),
  units: z.enum(['metric', 'imperial']),
  tier: z.enum(['free', 'pro']),
  trialEndsAt: instantField.optional(),
  createdAt: instantField,
  /** What the user trains for, from Onboarding. A Goal is the record with a number and a date. */
  aims: z.array(z.enum(AIMS)).max(AIMS.length).optional(),
  timeZone: textField(64).refine(isTimeZone, 'Name an IANA time zone, such as Europe/Oslo.').optional(),
  /** 0 is Sunday. Monday when unset. */
  weekStartsOn: wholeField(0, 6).optional(),
  birthYear: wholeField(1900, 2100).optional(),
  division: z.enum(DIVISIONS).optional(),
  /** Whether a language model may read this user's profile and training. Unset until they are asked. */
  allowsLanguageModel: z.boolean().optional(),
  /** Every adaptation waits for an answer, as on a coach's workout. */
  asksBeforeAdapting: z.boolean().optional(),
  /** Whether their coach may see their body measurements. */
  sharesMeasurements: z.boolean().optional(),
  /** The hard sets a week that the athlete aims at for each muscle. 10 to 20 when unset. */
  weeklySetsBand: z.tuple([wholeField(0, 60), wholeField(0, 60)]).optional(),
  liftMaxes: z.record(exerciseIdField, z.object({ oneRepMaxKg: maxKg, trainingMaxKg: maxKg })).optional(),
});
export type User = z.infer<typeof userSchema>;
export type Units = User['units'];

/** Whatever is known of the person that a workout is resolved for. */
export type Athlete = Partial<User>;
