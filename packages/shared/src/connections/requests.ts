import { z } from 'zod';
import {
  dailyMetricSchema,
  dateField,
  deviceConnectionSchema,
  instantField,
  LIMITS,
  textField,
} from '../records';

export const PROVIDERS = ['intervals', 'polar', 'whoop', 'apple-health', 'health-connect'] as const;
export const providerField = z.enum(PROVIDERS, `Choose one of ${PROVIDERS.join(', ')}.`);
export type Provider = z.infer<typeof providerField>;

/** How each source is connected. A `phone` source is read on the phone and uploaded. */
export const SIGN_IN_KINDS: Record<Provider, 'key' | 'oauth' | 'phone'> = {
  intervals: 'key',
  polar: 'oauth',
  whoop: 'oauth',
  'apple-health': 'phone',
  'health-connect': 'phone',
};

/** Days read again on every sync, since records arrive late and get rescored. */
export const LOOK_BACK_DAYS = 7;

/** A row of `GET /connections`. A source that is not connected has no `status`. */
export const sourceSchema = deviceConnectionSchema.partial().extend({
  provider: providerField,
  /** False where the operator has given the server no credentials for it. */
  isSetUp: z.boolean(),
  /** Why the last sync did not finish. */
  problem: z.string().optional(),
});
export type Source = z.infer<typeof sourceSchema>;

/** What sends sleep and HRV to intervals.icu, whose records do not say. */
export const HEALTH_DEVICES = ['garmin', 'oura', 'other'] as const;

export const connectRequestSchema = z.object({
  apiKey: z
    .string()
    .trim()
    .min(1, 'Paste your API key.')
    .regex(/^[\x21-\x7e]{0,200}$/, 'An API key is one word of letters and digits. Copy it again.')
    .optional(),
  healthDevice: z.enum(HEALTH_DEVICES).optional(),
});
export type ConnectRequest = z.infer<typeof connectRequestSchema>;

export const authorizeRequestSchema = z.object({ returnTo: z.enum(['web', 'phone']) });
export type ReturnPlace = z.infer<typeof authorizeRequestSchema>['returnTo'];
export const PHONE_RETURN_URL = 'multisport://connections';
export const authorizeReplySchema = z.object({ url: z.url() });
export const grantRequestSchema = z.object({ code: textField(2000).min(1), state: textField(100).min(1) });

const amount = z.number().optional();

/** A value out of range is dropped on arrival, so that it does not cost the rest of its day. */
const healthDaySchema = dailyMetricSchema
  .pick({ hrvMethod: true, deviceName: true })
  .extend({ date: dateField, hrvMs: amount, restingHr: amount, sleepMin: amount, sleepScore: amount });
export type HealthDay = z.infer<typeof healthDaySchema>;

const healthWorkoutSchema = z.object({
  externalId: textField(200).min(1),
  activityType: textField(80),
  title: z.string().optional(),
  startAt: instantField,
  elapsedSec: z.number(),
  durationSec: amount,
  distanceM: amount,
  heartRates: z
    .array(z.object({ atMs: z.number(), hr: z.number() }))
    .max(LIMITS.routePoints)
    .optional(),
  points: z
    .array(z.object({ atMs: z.number(), lat: amount, lng: amount, alt: amount, speed: amount }))
    .max(LIMITS.routePoints)
    .optional(),
});
export type HealthWorkout = z.infer<typeof healthWorkoutSchema>;

export const healthUploadSchema = z.object({
  days: z.array(healthDaySchema).max(400).default([]),
  workouts: z.array(healthWorkoutSchema).max(200).default([]),
});
export type HealthUpload = z.infer<typeof healthUploadSchema>;
