import { onDemand } from '@/components/ui';
import type { sendToDraft as SendToDraft } from './coach-screens';

export { useIsCoach } from './links';
export { useCoachSettings } from './settings';
export { AssignButton, CoachItem, CoachNews, CoachNotifications, WorkoutComments } from './mounts';
export { joinCoach, InviteCodeField } from './athlete-side/join';

export const RosterScreen = onDemand(async () => (await import('./coach-screens')).RosterScreen);
export const AthleteScreen = onDemand(async () => (await import('./coach-screens')).AthleteScreen);
export const AthleteReplayScreen = onDemand(
  async () => (await import('./coach-screens')).AthleteReplayScreen,
);
export const CoachScreen = onDemand(async () => (await import('./athlete-side/coach-screen')).CoachScreen);

export const sendToDraft: typeof SendToDraft = async (...call) =>
  (await import('./coach-screens')).sendToDraft(...call);
