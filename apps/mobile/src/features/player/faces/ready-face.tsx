import {
  currentSlot,
  groupFrom,
  isRoxzone,
  slotsOnClock,
  travels,
  type BlockClock,
} from '@multisport/shared/player';
import { formatClock, roundTo } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Figure, Row, SwitchRow, Text } from '@/components/ui';
import { blockName, describeBlock } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { act, useLive, useProgress, useStart } from '../engine/store';
import { PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock } from '../parts/live-text';
import { RestBar } from '../parts/rest-bar';
import { BestFigure, ScalingChoice } from '../parts/score-card';
import { RoundList, SlotHeader } from '../parts/slot-views';

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });

const begin = (): void => act({ type: 'begin' });

/** Before a block that runs against a clock: what it is, how it is scaled, and Start. */
export function ReadyFace(): ReactNode {
  const { workout } = useStart();
  const progress = useProgress();
  const usesGps = useLive(({ state }) => state.usesGps);
  const slot = currentSlot(progress);
  if (!slot) return null;
  const { clockId } = slot;
  const clock = progress.clocks[clockId] as BlockClock;
  const block = workout.blocks[clock.blockIndex];
  const slots = slotsOnClock(progress, clockId);
  const movements = slots.filter(
    (each, index) => each.planned && slots.findIndex(({ lineId }) => lineId === each.lineId) === index,
  );
  const estimateSec = slots.reduce((sum, each) => sum + each.estimateSec, 0);

  const footer = (
    <>
      {progress.phase === 'rest' && <RestBar />}
      <Button kind="main" icon="play" label={t('start')} onPress={begin} />
    </>
  );
  return (
    <PlayerFrame footer={footer}>
      <Column gap="none">
        <Text kind="label" tone={workout.sport}>
          {block ? blockName(block, clock.blockIndex) : ''}
        </Text>
        <Text kind="heading" role="heading" aria-level={2}>
          {(block && describeBlock(block)) || t('readyToStart')}
        </Text>
        {block?.note ? <Text tone="softInk">{block.note}</Text> : null}
      </Column>
      {clock.score && (
        <Row top>
          <BestFigure clock={clock} />
          {clock.score === 'time' && <Figure label={t('estimateLabel')} value={formatClock(estimateSec)} />}
        </Row>
      )}
      {clock.score && slots.some(({ step }) => step.kind === 'exercise') && (
        <ScalingChoice clockId={clockId} clock={clock} />
      )}
      {slot.face === 'race' && workout.sport === 'hyrox' && (
        <SwitchRow
          label={t('timeRoxzone')}
          hint={t('timeRoxzoneHint')}
          value={slots.some(isRoxzone)}
          onChange={(on) => act({ type: 'roxzone', on })}
        />
      )}
      {slot.face === 'race' && slots.some(travels) && (
        <SwitchRow
          label={t('useGps')}
          hint={t('useGpsHint')}
          value={usesGps}
          onChange={(on) => act({ type: 'gps', on })}
        />
      )}
      {slot.face === 'race' ? (
        <RoundList slots={movements} />
      ) : (
        movements.map((each) => (
          <Card key={each.id}>
            <SlotHeader slot={each} size={64} />
          </Card>
        ))
      )}
    </PlayerFrame>
  );
}

export function LeadInFace(): ReactNode {
  const progress = useProgress();
  const footer = (
    <Row>
      <UndoButton />
      <PauseButton />
      <Button grow tall label={t('startNow')} onPress={begin} />
    </Row>
  );
  return (
    <PlayerFrame footer={footer}>
      <Column gap="none" style={styles.centre}>
        <Text kind="label" role="heading" aria-level={2} centred>
          {t('getReady')}
        </Text>
        <BigClock
          label={t('getReady')}
          size={220}
          tone="accent"
          read={({ state, clockSec }) => String(Math.ceil(roundTo(state.progress.phaseEndSec - clockSec, 3)))}
        />
      </Column>
      <RoundList slots={groupFrom(progress, progress.cursor)} />
    </PlayerFrame>
  );
}
