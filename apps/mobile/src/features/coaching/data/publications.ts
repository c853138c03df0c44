import type { PublishReply } from '@multisport/shared/coaching';
import { showToast } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { api, describeApiError } from '@/store';
import { athleteKey, cache, refresh, ROSTER_KEY } from './cache';

export const keptText = ({ kept }: PublishReply): string =>
  [...new Set(kept.map(({ title, reason }) => t(`kept.${reason}`, { title })))].join(' ');

export const refreshDrafts = (athleteId: string): Promise<void> =>
  cache.invalidateQueries({ queryKey: athleteKey(athleteId, 'draft'), refetchType: 'all' });

/** Undoes an assignment, or with `athleteId` a publish. Gives whether it was undone. */
export async function undoPublication(id: string, athleteId?: string): Promise<boolean> {
  try {
    const { data } = await api.delete<PublishReply>(`/publications/${id}`);
    // Also what is not on screen, since the coach is taken back to it.
    const own = athleteId && cache.refetchQueries({ queryKey: athleteKey(athleteId) });
    await Promise.all([own, athleteId ? cache.invalidateQueries({ queryKey: ROSTER_KEY }) : refresh()]);
    showToast(keptText(data) || t('undone'));
    return true;
  } catch (error) {
    showToast(describeApiError(error).message);
    return false;
  }
}
