import { onDemand } from '@/components/ui';

export const WorkoutExportSheet = onDemand(
  async () => (await import('./workout-export-sheet')).WorkoutExportSheet,
);
