import { onDemand } from '@/components/ui';

export { exportEntry } from './export-entry';
export const WorkoutExportSheet = onDemand(
  async () => (await import('./workout-export-sheet')).WorkoutExportSheet,
);
