import { onDemand } from '@/components/ui';

export const ChatScreen = onDemand(async () => (await import('./chat-screen')).ChatScreen);
export const PlanWeekScreen = onDemand(async () => (await import('./plan-week-screen')).PlanWeekScreen);
