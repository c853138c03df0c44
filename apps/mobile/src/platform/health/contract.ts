import type { HealthSamples, HealthWorkout, Provider } from '@multisport/shared/connections';

export interface HealthReader {
  /** Shows the system's dialog where it has not been answered. False where nothing can be read. */
  requestAccess(): Promise<boolean>;
  samples(from: Date, to: Date): Promise<HealthSamples>;
  /** One by one, since a route is large. */
  workouts(from: Date, to: Date): AsyncGenerator<HealthWorkout>;
}

/** The health store of this kind of device. */
export interface HealthStore {
  provider: Provider;
  /** Loads the native library, which nothing else touches. */
  open(): Promise<HealthReader>;
}

export const secondsBetween = (start: Date | string, end: Date | string): number =>
  (new Date(end).getTime() - new Date(start).getTime()) / 1000;
