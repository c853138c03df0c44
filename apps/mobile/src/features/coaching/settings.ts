import { createPreferences } from '@/platform/preferences';

export const useCoachSettings = createPreferences('coaching', { notifies: true });
