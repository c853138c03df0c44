import type { Finish } from '@multisport/shared/player';
import { router } from 'expo-router';
import { goBack, showUndo } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { discardPlay, savePlay } from './engine/store';
import { isPlaying, storePlay } from './entry';
import { useOverlay } from './overlay';

export function finishAndReview(finish: Finish): void {
  useOverlay.setState({ isLeaving: true }, true);
  const id = savePlay(finish);
  if (id) router.replace({ pathname: '/summary/[id]', params: { id } });
}

export async function discardAndLeave(): Promise<void> {
  useOverlay.setState({ isLeaving: true }, true);
  goBack();
  const entries = await discardPlay();
  showUndo(t('discarded'), () => !isPlaying() && storePlay(entries));
}
