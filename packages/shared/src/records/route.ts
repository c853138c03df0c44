import { z } from 'zod';
import { idField, numberField } from './fields';
import { LIMITS } from './limits';

/** One sample of a recording. Indoors it has sensor values and no position. */
const routePointSchema = z.object({
  /** Seconds since the Session's start, pauses included. */
  t: z.number().min(0),
  lat: numberField(-90, 90).optional(),
  lng: numberField(-180, 180).optional(),
  /** Metres above sea level. */
  alt: z.number().optional(),
  hr: numberField(0, 255).optional(),
  /** Metres per second. */
  speed: z.number().min(0).optional(),
  /** Since the Session's start. */
  distanceM: z.number().min(0).optional(),
  watts: z.number().min(0).optional(),
  cadence: z.number().min(0).optional(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

export const routeSchema = z.object({
  id: idField,
  sessionId: idField,
  points: z.array(routePointSchema).max(LIMITS.routePoints, 'A route holds at most 200,000 points.'),
});
export type Route = z.infer<typeof routeSchema>;

/** `GET /map`. Without a style, a replay is drawn over a plain grid. */
export const mapSettingsSchema = z.object({ styleUrl: z.string().optional() });
export type MapSettings = z.infer<typeof mapSettingsSchema>;
