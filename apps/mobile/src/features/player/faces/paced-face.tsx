import {
  currentSlot,
  groupFrom,
  isTimed,
  repeatOf,
  roundsOnClock,
  type BlockClock,
  type Slot,
} from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { Button, Column, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { act, useProgress, useStart } from '../engine/store';
import { PauseButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock, ElapsedFigure, readPhaseClock } from '../parts/live-text';
import { useRestLabel } from '../parts/rest-bar';
import { BestFigure, RepsCount } from '../parts/score-card';
import { NextSlot, RoundList, SlotHeader } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';

/** EMOM, Tabata and timed circuits, which need no taps. */
export function PacedFace(): ReactNode {
  const { workout } = useStart();
  const progress = useProgress();
  const restLabel = useRestLabel();
  const { cursor, slots } = progress;
  const slot = currentSlot(progress) ?? (slots.at(-1) as Slot);
  const clock = progress.clocks[slot.clockId] as BlockClock;
  const isResting = progress.phase === 'rest';
  const group = groupFrom(progress, cursor);
  const rounds = roundsOnClock(progress, slot.clockId);
  const byRound = { number: rounds.findIndex((round) => round.includes(slot)) + 1, count: rounds.length };
  const place = rounds.length > 1 ? byRound : repeatOf(progress, slot);
  const previous = slots[cursor - 1];
  const heading = joinParts(isResting && restLabel, place.count > 1 && t('round', place));

  const footer = (
    <>
      {clock.open && <Button tall label={t('cannotGoOn')} onPress={() => act({ type: 'endBlock' })} />}
      <Row>
        <PauseButton />
        {!isResting && !isTimed(slot.step) && (
          <Button grow tall label={t('workDone')} onPress={() => act({ type: 'next' })} />
        )}
        <Button
          grow
          tall
          icon="skip-next"
          label={t('skip')}
          aria-label={t(isResting ? 'skipRest' : 'skipStep')}
          onPress={() => act({ type: 'skip' })}
        />
      </Row>
    </>
  );
  return (
    <PlayerFrame footer={footer}>
      <Column gap="none">
        <Text
          kind="heading"
          role="heading"
          aria-level={2}
          tone={isResting ? 'softInk' : workout.sport}
          centred
        >
          {heading || t('timeLeft')}
        </Text>
        <BigClock
          label={isResting ? t('rest') : t('timeLeft')}
          size={160}
          tone={isResting ? 'softInk' : 'accent'}
          read={readPhaseClock}
        />
      </Column>
      {previous?.step.open && previous.face === 'paced' && (
        <RepsCount key={previous.id} slot={previous} label={t('repsJustDone')} />
      )}
      {group.length > 1 ? <RoundList slots={group} /> : <SlotHeader slot={slot} size={112} />}
      <Row top>
        <ElapsedFigure />
        {clock.score && <BestFigure clock={clock} />}
      </Row>
      <ZoneStrip slot={slot} />
      <NextSlot slot={slots[cursor + group.length]} />
    </PlayerFrame>
  );
}
