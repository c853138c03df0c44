import { onDemand } from '@/components/ui';

export const WorkoutsScreen = onDemand(async () => (await import('./workouts-screen')).WorkoutsScreen);
export const TemplateScreen = onDemand(async () => (await import('./template-screen')).TemplateScreen);
export const TemplatePicker = onDemand(async () => (await import('./template-picker')).TemplatePicker);
export const ProgramScreen = onDemand(async () => (await import('./program-screen')).ProgramScreen);
