import {
  extraRepsLimit,
  isDone,
  previousBest,
  resultOfClock,
  roundsOnClock,
  shownFace,
  slotsOnClock,
  type BlockClock,
  type Progress,
  type Slot,
} from '@multisport/shared/player';
import { LIMITS, repsField, wholeField } from '@multisport/shared/records';
import { formatClock } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  Box,
  Button,
  Card,
  Column,
  Figure,
  NumberField,
  Row,
  Segments,
  Stepper,
  Text,
  TextField,
} from '@/components/ui';
import { scoreQuantity } from '@/features/progress';
import { blockName } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { useWholeHistory } from '@/store';
import { act, useLive, useProgress, useStart, type Live } from '../engine/store';
import { NO_VALUE } from '../wording';
import { useCheckedNumber } from './use-checked-number';

const styles = StyleSheet.create({ count: { width: 64 } });

export function BestFigure({ clock }: { clock: BlockClock }): ReactNode {
  const { workout, athlete } = useStart();
  const history = useWholeHistory();
  const { blockIndex, score, rx } = clock;
  const best = history && previousBest(history, workout, { blockIndex, score, rx });
  return (
    <Figure
      label={t('yourBest')}
      {...(best ? scoreQuantity(best, athlete) : { value: NO_VALUE })}
      tone={best ? 'ink' : 'faintInk'}
    />
  );
}

export function ScalingChoice({ clockId, clock }: { clockId: string; clock: BlockClock }): ReactNode {
  const options = [
    { value: 'rx', label: t('rx') },
    { value: 'scaled', label: t('scaled') },
  ];
  return (
    <>
      <Segments
        label={t('scaling')}
        options={options}
        value={clock.rx === false ? 'scaled' : 'rx'}
        onChange={(scaling) => act({ type: 'score', clockId, rx: scaling === 'rx' })}
      />
      {clock.rx === false && (
        <TextField
          label={t('scaledNote')}
          maxLength={LIMITS.noteChars}
          value={clock.note}
          onChange={(note) => act({ type: 'score', clockId, note })}
        />
      )}
    </>
  );
}

/** The reps of one timed bout of "as many as possible". */
export function RepsCount({ slot, label, cell }: { slot: Slot; label: string; cell?: boolean }): ReactNode {
  const { field, fault } = useCheckedNumber(
    slot.step.reps,
    repsField,
    (reps) => act({ type: 'edit', slotId: slot.id, values: { reps } }),
    0,
  );
  return (
    <NumberField
      label={label}
      cell={cell}
      inputMode="numeric"
      placeholder={NO_VALUE}
      error={fault}
      {...field}
    />
  );
}

function ExtraReps({
  clockId,
  clock,
  limit,
}: {
  clockId: string;
  clock: BlockClock;
  limit: number;
}): ReactNode {
  const schema = wholeField(0, limit, t('extraRepsLimit', { limit }));
  const { field, fault } = useCheckedNumber(
    clock.extraReps,
    schema,
    (extraReps) => act({ type: 'score', clockId, extraReps }),
    0,
  );
  return (
    <NumberField grow label={t('extraReps')} inputMode="numeric" placeholder="0" error={fault} {...field} />
  );
}

/** The score of a clock that has ended, with what only the athlete can add to it. */
export function ScoreCard({ clockId, children }: { clockId: string; children?: ReactNode }): ReactNode {
  const { workout, athlete } = useStart();
  const progress = useProgress();
  const clock = progress.clocks[clockId] as BlockClock;
  const block = workout.blocks[clock.blockIndex];
  const result = resultOfClock(progress, clockId);
  const slots = slotsOnClock(progress, clockId);
  const rounds = roundsOnClock(progress, clockId);
  const roundsDone = rounds.filter((round) => round.every(isDone)).length;
  const counted = slots.filter((slot) => slot.face === 'paced' && slot.step.open && isDone(slot));
  const isScalable = slots.some(({ step }) => step.kind === 'exercise');
  const limit = Math.min(LIMITS.reps, extraRepsLimit(progress, clockId));

  return (
    <Card role="group" aria-label={t('score')}>
      <Row top>
        <Figure
          label={block ? blockName(block, clock.blockIndex) : t('score')}
          tone="accent"
          {...(result ? scoreQuantity(result, athlete) : { value: NO_VALUE })}
        />
        <BestFigure clock={clock} />
      </Row>
      {clock.cut && (
        <Row top gap="lg">
          <Column gap="xs">
            <Text kind="label">{t('rounds')}</Text>
            <Stepper
              label={t('rounds')}
              value={roundsDone}
              min={0}
              max={slots.at(-1)?.endless ? LIMITS.reps : rounds.length - 1}
              onChange={(count) => act({ type: 'countRound', clockId, by: count > roundsDone ? 1 : -1 })}
            />
          </Column>
          {limit > 0 && <ExtraReps clockId={clockId} clock={clock} limit={limit} />}
        </Row>
      )}
      {counted.length > 0 && (
        <Column gap="xs">
          <Text kind="label">{t('repsColumn')}</Text>
          <Row wrap top>
            {counted.map((slot, index) => (
              <Box key={slot.id} style={styles.count}>
                <RepsCount cell slot={slot} label={t('repsInRound', { number: index + 1 })} />
              </Box>
            ))}
          </Row>
        </Column>
      )}
      {result?.roundSplitsSec && (
        <Text kind="caption">{`${t('splits')}: ${result.roundSplitsSec.map(formatClock).join(' · ')}`}</Text>
      )}
      {isScalable && <ScalingChoice clockId={clockId} clock={clock} />}
      {children}
    </Card>
  );
}

/** The clocks that have a score and have ended. */
export function useEndedScores(only: (clock: BlockClock, live: Live) => boolean = () => true): string[] {
  return useLive(
    useShallow((live: Live) =>
      Object.entries(live.state.progress.clocks)
        .filter(
          ([, clock]) =>
            clock.score && clock.startSec !== undefined && clock.endSec !== undefined && only(clock, live),
        )
        .map(([clockId]) => clockId),
    ),
  );
}

const needsReps = ({ cut, score, confirmed }: BlockClock): boolean =>
  !confirmed && (cut === true || score === 'lowestReps');

/** The last face shows every score itself, and a running clock must keep its place on the screen. */
const hasTimeToType = (progress: Progress): boolean =>
  shownFace(progress) !== 'done' && (progress.phase !== 'work' || shownFace(progress) === 'sets');

/** The workout goes on beneath these, so that a rest between two AMRAPs is not held up. */
export function UnconfirmedScores(): ReactNode {
  const clockIds = useEndedScores(
    (clock, { state: { progress } }) => needsReps(clock) && hasTimeToType(progress),
  );
  return clockIds.slice(-1).map((clockId) => (
    <ScoreCard key={clockId} clockId={clockId}>
      <Button label={t('saveScore')} onPress={() => act({ type: 'score', clockId, confirmed: true })} />
    </ScoreCard>
  ));
}
