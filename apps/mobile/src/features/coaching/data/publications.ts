import type { PublishReply } from '@multisport/shared/coaching';
import { showToast } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { api, describeApiError } from '@/store';
import { athleteKey, cache, refresh } from './cache';

export const keptText = ({ kept }: PublishReply): string =>
  [...new Set(kept.map(({ title, reason }) => t(`kept.${reason}`, { title })))].join(' ');

export const refreshDrafts = (athleteId: string): Promise<void> =>
  cache.invalidateQueries({ queryKey: athleteKey(athleteId, 'draft') });

/** Undoes an assignment, or with `athleteId` a publish. Gives whether it was undone. */
export async function undoPublication(id: string, athleteId?: string): Promise<boolean> {
  try {
    const { data } = await api.delete<PublishReply>(`/publications/${id}`);
    await Promise.all([refresh(athleteId), athleteId && refreshDrafts(athleteId)]);
    showToast(keptText(data) || t('undone'));
    return true;
  } catch (error) {
    showToast(describeApiError(error).message);
    return false;
  }
}
