import { idleSinceMs } from '@multisport/shared/player';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { discardPlay, savePlay, usePlayerStore } from '../engine/store';
import { beginWorkout, useConflict, type WorkoutSource } from '../entry';

const close = (): void => useConflict.setState({ wanted: undefined });

async function saveAtLastActivity(): Promise<void> {
  const live = usePlayerStore.getState().live;
  if (live) savePlay({ atMs: idleSinceMs(live.state, live.nowMs) ?? live.nowMs });
}

export function ConflictSheet({ wanted }: { wanted: WorkoutSource }): ReactNode {
  const workout = usePlayerStore(({ live }) => live?.state.start.workout);
  const startAfter = (end: () => Promise<unknown>): void => {
    close();
    void end().then(() => beginWorkout(wanted));
  };
  const resume = (): void => {
    close();
    router.navigate('/player');
  };
  return (
    <Sheet
      title={t('conflictTitle', { title: workout ? workoutTitle(workout) : t('title') })}
      onClose={close}
    >
      <Text tone="softInk">{t('conflictDetail')}</Text>
      <Button kind="main" label={t('conflictResume')} onPress={resume} />
      {workout && <Button label={t('conflictSave')} onPress={() => startAfter(saveAtLastActivity)} />}
      <Button kind="danger" label={t('conflictDiscard')} onPress={() => startAfter(discardPlay)} />
    </Sheet>
  );
}
