import { z } from 'zod';
import { dateField, idField, instantField, numberField, textField, wholeField } from './fields';

export const dailyMetricSchema = z.object({
  id: idField,
  userId: idField,
  date: dateField,
  hrvMs: numberField(1, 500).optional(),
  /** rMSSD unless stated. The two are on different scales, so they never share a baseline. */
  hrvMethod: z.enum(['rmssd', 'sdnn']).optional(),
  restingHr: wholeField(20, 200).optional(),
  sleepMin: wholeField(0, 1440).optional(),
  sleepScore: wholeField(0, 100).optional(),
  source: textField(80),
  /** The maker to credit, where the source passes on another's data. */
  deviceName: textField(80).optional(),
  readiness: wholeField(0, 100).optional(),
});
export type DailyMetric = z.infer<typeof dailyMetricSchema>;

export const deviceConnectionSchema = z.object({
  id: idField,
  userId: idField,
  provider: textField(80),
  status: z.enum(['connected', 'expired', 'error']),
  lastSyncAt: instantField.optional(),
});
export type DeviceConnection = z.infer<typeof deviceConnectionSchema>;
