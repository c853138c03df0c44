import {
  currentSlot,
  groupFrom,
  isDone,
  projectedRounds,
  roundsOnClock,
  roundSplitsSec,
  type BlockClock,
} from '@multisport/shared/player';
import { formatClock } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Button, Column, Figure, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { act, useProgress, useStart } from '../engine/store';
import { HugeButton, PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock, readBlockClock, readCapLeft } from '../parts/live-text';
import { RestBar } from '../parts/rest-bar';
import { BestFigure } from '../parts/score-card';
import { RoundList, SlotHeader } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';
import { NO_VALUE } from '../wording';

/** An AMRAP counts down and counts rounds; for time counts up and counts off its rounds. */
export function RoundsFace(): ReactNode {
  const { workout } = useStart();
  const progress = useProgress();
  const slot = currentSlot(progress);
  if (!slot) return null;
  const { clockId } = slot;
  const clock = progress.clocks[clockId] as BlockClock;
  const isAmrap = slot.face === 'amrap';
  const isResting = progress.phase === 'rest';
  const isRunning = clock.startSec !== undefined;
  const group = groupFrom(progress, progress.cursor);
  const rounds = roundsOnClock(progress, clockId).filter(
    ([first]) => isAmrap || first?.blockIndex === slot.blockIndex,
  );
  const roundsDone = rounds.filter((round) => round.every(isDone)).length;
  const lastSplitSec = roundSplitsSec(progress, clockId).at(-1);
  const projected = projectedRounds(progress, clockId);
  const following = progress.slots[progress.cursor + group.length];
  const isLast = !isAmrap && following?.clockId !== clockId;
  const heading = joinParts(
    t(isAmrap ? 'amrap' : 'forTime'),
    !isAmrap && clock.capSec && t('capAt', { time: formatClock(clock.capSec) }),
    clock.score && t(clock.rx === false ? 'scaled' : 'rx'),
  );
  const readCap = isRunning ? readCapLeft : () => formatClock(clock.capSec ?? 0);

  const roundButton = slot.endless
    ? { label: t('roundDone'), figure: String(roundsDone), caption: t('tapEachRound') }
    : { label: t(isLast ? 'stopClock' : group.length > 1 ? 'roundDone' : 'stepDone') };

  const footer = (
    <>
      {isResting ? <RestBar /> : <HugeButton {...roundButton} />}
      <Row>
        <UndoButton />
        <PauseButton />
        {!isAmrap && !isLast && (
          <Button grow tall label={t('allDone')} onPress={() => act({ type: 'completeBlock' })} />
        )}
        {isAmrap && !clock.capSec && (
          <Button grow tall label={t('cannotGoOn')} onPress={() => act({ type: 'endBlock' })} />
        )}
      </Row>
    </>
  );
  return (
    <PlayerFrame footer={footer}>
      <Column gap="none">
        <Text kind="label" role="heading" aria-level={2} tone={workout.sport} centred>
          {heading}
        </Text>
        <BigClock
          label={t('clock')}
          size={128}
          read={isAmrap && clock.capSec ? readCap : readBlockClock(clockId)}
        />
      </Column>
      {group.length > 1 ? <RoundList slots={group} /> : <SlotHeader slot={slot} />}
      <Row top>
        <Figure
          label={t('lastRound')}
          value={lastSplitSec ? formatClock(lastSplitSec) : NO_VALUE}
          tone={lastSplitSec ? 'ink' : 'faintInk'}
        />
        {isAmrap ? (
          <Figure
            label={t('onPace')}
            value={projected === undefined ? NO_VALUE : String(projected)}
            unit={projected === undefined ? undefined : t('roundsUnit')}
            tone={projected === undefined ? 'faintInk' : 'ink'}
          />
        ) : (
          <Figure
            label={t('roundLabel')}
            value={String(roundsDone + 1)}
            unit={t('outOf', { total: rounds.length })}
          />
        )}
        <BestFigure clock={clock} />
      </Row>
      <ZoneStrip slot={slot} />
    </PlayerFrame>
  );
}
