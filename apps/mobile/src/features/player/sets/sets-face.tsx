import {
  cardsOf,
  currentSlot,
  isPaused,
  isTimed,
  setCounts,
  type Progress,
  type Slot,
} from '@multisport/shared/player';
import { formatDecimal, loadFromKg, loadUnitOf } from '@multisport/shared/units';
import { memo, useDeferredValue, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Card, EmptyState, Figure, Row, Section } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { useLiftingPast } from '../engine/history';
import { act, useLive, useProgress, useStart } from '../engine/store';
import { askToFinish, openOverlay } from '../overlay';
import { PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { ElapsedFigure } from '../parts/live-text';
import { Outline } from '../parts/outline';
import { RestBar, TimerBar } from '../parts/rest-bar';
import { NextSlot } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';
import { ExerciseTable } from './exercise-table';

function Counters(): ReactNode {
  const { done, total, tonnageKg } = setCounts(useProgress());
  const unit = loadUnitOf(useStart().athlete.units);
  return (
    <Row top>
      <ElapsedFigure tone="accent" />
      <Figure label={t('sets')} value={String(done)} unit={t('outOf', { total })} />
      <Figure label={t('volume')} value={formatDecimal(loadFromKg(tonnageKg, unit))} unit={unit} />
    </Row>
  );
}

function Footer(): ReactNode {
  // The rest bar follows the ticked row by a frame.
  const phase = useDeferredValue(useLive(({ state }) => state.progress.phase));
  const paused = useLive(({ state }) => isPaused(state));
  const hasSets = useLive(({ state }) => state.progress.slots.length > 0);
  const isHolding = useLive(
    ({ state: { progress } }) => progress.phase === 'work' && isTimed((currentSlot(progress) as Slot).step),
  );
  if (paused)
    return <Button kind="main" icon="play" label={t('resume')} onPress={() => act({ type: 'resume' })} />;
  if (phase === 'rest') return <RestBar />;
  if (isHolding) {
    return (
      <TimerBar label={t('timeLeft')}>
        <Button label={t('pause')} onPress={() => act({ type: 'pause' })} />
        <Button label={t('skip')} aria-label={t('skipSet')} onPress={() => act({ type: 'skip' })} />
      </TimerBar>
    );
  }
  return (
    hasSets && (
      <Row>
        <UndoButton />
        {phase !== 'done' && <PauseButton />}
        {phase === 'work' && (
          <Button
            grow
            tall
            icon="skip-next"
            label={t('skip')}
            aria-label={t('skipSet')}
            onPress={() => act({ type: 'skip' })}
          />
        )}
        {phase === 'ready' && (
          <Button grow kind="main" label={t('startTimer')} onPress={() => act({ type: 'begin' })} />
        )}
        {phase === 'done' && (
          <Button grow kind="main" label={t('rateAndSave')} onPress={() => askToFinish()} />
        )}
      </Row>
    )
  );
}

const addExercise = (): void => openOverlay({ name: 'addExercise' });

interface Opened {
  cardId: string;
  whileOn: string | undefined;
}

interface RestOfWorkoutProps {
  progress: Progress;
  shownId: string | undefined;
  onOpen: (opened: Opened) => void;
}

const RestOfWorkout = memo(function RestOfWorkout({
  progress,
  shownId,
  onOpen,
}: RestOfWorkoutProps): ReactNode {
  const cards = cardsOf(progress);
  const whileOn = currentSlot(progress)?.cardId;
  const next = progress.slots.find(
    (slot, index) => index >= progress.cursor && !slot.outcome && slot.cardId !== shownId,
  );
  return (
    <>
      {next && <NextSlot slot={next} />}
      {cards.length > 1 && (
        <Section title={t('allSteps')}>
          <Card flush>
            <Outline cards={cards} shownId={shownId} onOpenSets={(cardId) => onOpen({ cardId, whileOn })} />
          </Card>
        </Section>
      )}
    </>
  );
});

/** The table of the exercise in hand, or of another that the lifter has opened, above the rest of the workout. */
function Tables({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const progress = useProgress();
  const past = useLiftingPast();
  const [opened, setOpened] = useState<Opened>();
  const current = currentSlot(progress);
  const cards = cardsOf(progress);
  // Once the workout moves to another exercise, it is followed again.
  if (opened && opened.whileOn !== current?.cardId) setOpened(undefined);
  const cardOf = (cardId: string | undefined): Slot[] | undefined =>
    cards.find(([first]) => first?.cardId === cardId);
  const card = cardOf(opened?.cardId) ?? cardOf(current?.cardId) ?? cardOf(progress.slots.at(-1)?.cardId);
  const shownId = card?.[0]?.cardId;
  // A superset's tables take turns in place; a new or an opened exercise is brought into view.
  const freshId = opened || !card?.some(({ outcome }) => outcome) ? shownId : undefined;
  useEffect(() => {
    if (freshId) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [freshId, scrollRef]);
  // What stands under the table follows a moment later, so that a long workout does not slow a tick.
  const laterProgress = useDeferredValue(progress);
  const laterShownId = useDeferredValue(shownId);
  if (!card) {
    return (
      <EmptyState icon="dumbbell" title={t('empty')} detail={t('emptyDetail')}>
        <Button kind="main" icon="plus" label={t('addExercise')} onPress={addExercise} />
      </EmptyState>
    );
  }
  return (
    <>
      <ExerciseTable card={card} currentId={current?.id} past={past} />
      {current && <ZoneStrip slot={current} />}
      <RestOfWorkout progress={laterProgress} shownId={laterShownId} onOpen={setOpened} />
      <Button kind="link" icon="plus" label={t('addExercise')} onPress={addExercise} />
    </>
  );
}

export function SetsFace(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <PlayerFrame footer={<Footer />} scrollRef={scrollRef}>
      <Counters />
      <Tables scrollRef={scrollRef} />
    </PlayerFrame>
  );
}
