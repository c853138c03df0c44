import type { Measurement, Units } from '../records';
import { KG_PER_LB, type LocalDate } from '../units';

const CM_PER_INCH = 2.54;
const MASS = { metric: 'kg', imperial: 'lb', min: 20, max: 400 } as const;
const GIRTH = { metric: 'cm', imperial: 'in', min: 10, max: 300 } as const;

/** `min` and `max` are in the metric unit. */
export const MEASUREMENT_TYPES = {
  weight: MASS,
  bodyFat: { metric: '%', imperial: '%', min: 1, max: 75 },
  waist: GIRTH,
  chest: GIRTH,
  hips: GIRTH,
  arm: GIRTH,
  thigh: GIRTH,
  calf: GIRTH,
  neck: GIRTH,
} as const;
export type MeasurementType = keyof typeof MEASUREMENT_TYPES;

export const isMeasurementType = (type: string): type is MeasurementType =>
  Object.hasOwn(MEASUREMENT_TYPES, type);

export const measurementUnitOf = (type: MeasurementType, units: Units = 'metric'): string =>
  MEASUREMENT_TYPES[type][units];

/** How many of the metric unit one of this unit is. */
export const metricPerUnit = (unit: string): number =>
  unit === 'lb' ? KG_PER_LB : unit === 'in' ? CM_PER_INCH : 1;

export interface Reading {
  date: LocalDate;
  /** In the metric unit. */
  value: number;
}

/** One type's measurements in date order, whatever order and unit they were entered in. */
export function measurementReadings(
  measurements: readonly Measurement[],
  type: string,
): (Reading & { measurement: Measurement })[] {
  return measurements
    .filter((measurement) => measurement.type === type)
    .sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1))
    .map((measurement) => ({
      measurement,
      date: measurement.date,
      value: measurement.value * metricPerUnit(measurement.unit),
    }));
}
