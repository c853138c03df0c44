import { onDemand } from '@/components/ui';

export { addToCalendar, removeScheduledProgram } from './plan-actions';
export const CalendarScreen = onDemand(async () => (await import('./calendar-screen')).CalendarScreen);
export const PlanScreen = onDemand(async () => (await import('./plan-screen')).PlanScreen);
export const MonthTable = onDemand(async () => (await import('./month-table')).MonthTable);
