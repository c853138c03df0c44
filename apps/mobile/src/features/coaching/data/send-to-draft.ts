import type { DatedWorkout } from '@multisport/shared/calendar';
import type { RosterRow } from '@multisport/shared/coaching';
import { daysBetween, type LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { api } from '@/store';
import { callAthlete } from './cache';
import { refreshDrafts } from './publications';
import { draftWeekStart } from './queries';
import { sendAllUnsent } from './unsent-drafts';

/** Puts workouts into an athlete's draft weeks, and opens the first of them. Throws as `api` does. */
export async function sendToDraft(
  athleteId: string,
  workouts: readonly DatedWorkout[],
  replacesWeek = false,
): Promise<void> {
  await sendAllUnsent(athleteId);
  const [{ weekStarts }, roster] = await Promise.all([
    callAthlete<{ weekStarts: [LocalDate] }>('POST', athleteId, '/draft/workouts', {
      workouts,
      replacesWeek,
    }),
    api.get<RosterRow[]>('/roster'),
  ]);
  await refreshDrafts(athleteId);
  const row = roster.data.find((one) => one.athleteId === athleteId);
  const week = row ? daysBetween(draftWeekStart(row), weekStarts[0]) / 7 : 0;
  router.push({ pathname: '/athlete/[id]', params: { id: athleteId, week } });
}
