import { cardsOf, currentSlot, isPaused } from '@multisport/shared/player';
import { loadUnitOf } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Column, MenuSheet, Sheet, showUndo, type MenuEntry } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { act, useLive, useProgress, useStart } from '../engine/store';
import { discardAndLeave } from '../leave';
import { closeOverlay, openOverlay, useOverlay } from '../overlay';
import { Outline } from '../parts/outline';
import { CueSettings } from './cue-settings';
import { AddExercise, SwapExercise } from './exercise-sheets';
import { FinishSheet } from './finish-sheet';
import { SwimDifferences } from './swim-differences';

function Menu(): ReactNode {
  const progress = useProgress();
  const paused = useLive(({ state }) => isPaused(state));
  const canUndo = useLive(({ state }) => state.undoable.length > 0);
  const slot = currentSlot(progress);
  const entries: (MenuEntry | false | undefined)[] = [
    {
      title: t(paused ? 'resume' : 'pause'),
      icon: paused ? 'play' : 'pause',
      onPress: () => act({ type: paused ? 'resume' : 'pause' }),
    },
    canUndo && { title: t('undo'), icon: 'undo', onPress: () => act({ type: 'undo' }) },
    progress.cursor > 0 && {
      title: t('previousStep'),
      icon: 'skip-previous',
      onPress: () => act({ type: 'back' }),
    },
    slot &&
      progress.phase === 'work' && {
        title: t('skipStep'),
        icon: 'skip-next',
        onPress: () => act({ type: 'skip' }),
      },
    slot && {
      title: t(progress.phase === 'ready' ? 'skipBlock' : 'endBlock'),
      icon: 'debug-step-over',
      onPress: () => act({ type: 'endBlock' }),
    },
    slot && {
      title: t('allSteps'),
      icon: 'format-list-checks',
      onPress: () => openOverlay({ name: 'steps' }),
    },
    { title: t('addExercise'), icon: 'plus', onPress: () => openOverlay({ name: 'addExercise' }) },
    { title: t('settings'), icon: 'volume-high', onPress: () => openOverlay({ name: 'settings' }) },
    { title: t('discard'), icon: 'trash-can-outline', tone: 'bad', onPress: () => void discardAndLeave() },
  ];
  return <MenuSheet title={t('more')} entries={entries} onClose={closeOverlay} />;
}

function SetMenu({ slotId, title }: { slotId: string; title: string }): ReactNode {
  const { units } = useStart().athlete;
  const { loadKg = 0, loadUnit = loadUnitOf(units) } =
    useProgress().slots.find(({ id }) => id === slotId)?.step ?? {};
  const otherUnit = loadUnit === 'kg' ? 'lb' : 'kg';
  const remove = (): void => {
    act({ type: 'removeSet', slotId });
    showUndo(t('setRemoved'), () => act({ type: 'undo' }));
  };
  return (
    <MenuSheet
      title={t('setOptions', { set: title })}
      onClose={closeOverlay}
      entries={[
        {
          title: t('enterIn', { unit: otherUnit }),
          icon: 'swap-horizontal',
          onPress: () => act({ type: 'edit', slotId, values: { loadUnit: otherUnit, loadKg } }),
        },
        { title: t('removeSet'), icon: 'trash-can-outline', tone: 'bad', onPress: remove },
      ]}
    />
  );
}

function Steps(): ReactNode {
  const progress = useProgress();
  return (
    <Sheet title={t('allSteps')} onClose={closeOverlay}>
      <Column gap="none">
        <Outline bare cards={cardsOf(progress)} shownId={currentSlot(progress)?.cardId} />
      </Column>
    </Sheet>
  );
}

export function Overlays(): ReactNode {
  const { overlay } = useOverlay();
  switch (overlay?.name) {
    case 'menu':
      return <Menu />;
    case 'set':
      return <SetMenu {...overlay} />;
    case 'steps':
      return <Steps />;
    case 'addExercise':
      return <AddExercise />;
    case 'swap':
      return <SwapExercise cardId={overlay.cardId} />;
    case 'swimDifferences':
      return <SwimDifferences />;
    case 'finish':
      return <FinishSheet atMs={overlay.atMs} />;
    case 'settings':
      return (
        <Sheet title={t('settings')} onClose={closeOverlay}>
          <CueSettings />
        </Sheet>
      );
    case undefined:
      return null;
  }
}
