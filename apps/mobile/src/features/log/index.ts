import { onDemand } from '@/components/ui';

export { SessionRow } from './session-row';
export { ADHERENCE_MARKS, adherenceName, sessionLine, sessionTitle, verdictText } from './wording';
export const HistoryScreen = onDemand(async () => (await import('./history-screen')).HistoryScreen);
export const LogScreen = onDemand(async () => (await import('./entry/log-screen')).LogScreen);
export const SessionScreen = onDemand(async () => (await import('./session-screen')).SessionScreen);
export const SessionBody = onDemand(async () => (await import('./detail/session-body')).SessionBody);
export const RpePicker = onDemand(async () => (await import('./rpe-picker')).RpePicker);
export { outcomeMark } from './comparison/outcome';
export const RepeatBars = onDemand(async () => (await import('./comparison/repeat-bars')).RepeatBars);
