import type { Sensor } from '@multisport/shared/player';
import { createPreferences } from '@/platform/preferences';
import type { SensorDevice } from '@/platform/sensors-contract';

export const CUE_SWITCHES = ['beeps', 'haptics', 'speech', 'alerts'] as const;

type PlayerSettings = Record<(typeof CUE_SWITCHES)[number], boolean> & Partial<Record<Sensor, SensorDevice>>;

export const usePlayerSettings = createPreferences<PlayerSettings>('player', {
  beeps: true,
  haptics: true,
  speech: true,
  alerts: true,
});
