import { legChoices, shownFace, type ShownFace } from '@multisport/shared/player';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { SportChips, useSportsInOrder } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { discardPlay, useLive, usePlayerStore } from './engine/store';
import { beginWorkout, usePlaying } from './entry';
import { DoneFace } from './faces/done-face';
import { IntervalFace } from './faces/interval-face';
import { LegFace } from './faces/leg-face';
import { PacedFace } from './faces/paced-face';
import { RaceFace } from './faces/race-face';
import { LeadInFace, ReadyFace } from './faces/ready-face';
import { RoundsFace } from './faces/rounds-face';
import { SwimFace } from './faces/swim-face';
import { useOverlay } from './overlay';
import { SetsFace } from './sets/sets-face';
import { Overlays } from './sheets/overlays';

const FACES: Record<ShownFace, ComponentType> = {
  sets: SetsFace,
  interval: IntervalFace,
  swim: SwimFace,
  forTime: RoundsFace,
  amrap: RoundsFace,
  paced: PacedFace,
  race: RaceFace,
  leg: LegFace,
  ready: ReadyFace,
  leadIn: LeadInFace,
  done: DoneFace,
};

function Playing(): ReactNode {
  const face = useLive(({ state: { progress, start } }) =>
    progress.slots.length === 0 && legChoices(start.workout.sport, start.athlete).length > 0
      ? 'leg'
      : shownFace(progress),
  );
  const Shown = FACES[face];
  useEffect(() => () => useOverlay.setState({}, true), []);
  return (
    <>
      <Shown />
      <Overlays />
    </>
  );
}

function NothingPlaying(): ReactNode {
  const [usual = 'gym'] = useSportsInOrder();
  const [sport, setSport] = useState(usual);
  return (
    <Screen
      width="form"
      title={t('title')}
      footer={
        <Button kind="main" icon="play" label={t('startEmpty')} onPress={() => beginWorkout({ sport })} />
      }
    >
      <EmptyState icon="timer-outline" title={t('nothingPlaying')} detail={t('nothingPlayingDetail')} />
      <SportChips wrap value={sport} onChange={setSport} />
    </Screen>
  );
}

export function PlayerScreen(): ReactNode {
  const playing = usePlaying();
  const isLoaded = usePlayerStore(({ live }) => live !== undefined);
  const isUnreadable = usePlayerStore((store) => store.isUnreadable);
  const isLeaving = useOverlay((overlay) => overlay.isLeaving);
  if (isLeaving || (playing && isLoaded)) return <Playing />;
  if (!playing) return <NothingPlaying />;
  return (
    isUnreadable && (
      <Screen width="form" title={t('title')}>
        <Notice
          tone="bad"
          text={t('unreadable')}
          action={{ label: t('discard'), onPress: () => void discardPlay() }}
        />
      </Screen>
    )
  );
}
