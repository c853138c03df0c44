import {
  coveredM,
  currentSlot,
  endsByGps,
  hasLiveFix,
  isTimed,
  lastRepeat,
  repeatOf,
  slotEffort,
  travels,
  type Progress,
  type Slot,
} from '@multisport/shared/player';
import {
  distanceQuantity,
  formatClock,
  formatDuration,
  paceQuantity,
  quantityText,
} from '@multisport/shared/units';
import { isWorkStep, workoutTimeline } from '@multisport/shared/workout';
import { useMemo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button, Column, Figure, Row, Stepper, Text } from '@/components/ui';
import { joinParts, ZoneProfile } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { zoneTone } from '@/theme';
import { act, useLive, useProgress, useStart, type Live } from '../engine/store';
import { Transport } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock, readElapsed, readPhaseClock } from '../parts/live-text';
import { useRestLabel } from '../parts/rest-bar';
import { GpsChip, HeartRateFigure, LocationNotice } from '../parts/route-status';
import { NextUp, SlotHeader, useSetting } from '../parts/slot-views';
import { ZoneDial } from '../parts/zone-dial';
import { describeSlot, distanceContextOf, NO_VALUE, slotLine } from '../wording';

const INTENSITY = { min: 50, max: 150, step: 5 };
const CLOCK_SIZE = 104;

function Profile({ slot }: { slot: Slot }): ReactNode {
  const { workout, athlete } = useStart();
  const steps = useMemo(() => workoutTimeline(workout, athlete), [workout, athlete]);
  return (
    steps.length > 1 && (
      <ZoneProfile
        steps={steps}
        athlete={athlete}
        height={36}
        currentIndex={steps.findIndex(({ key }) => key === slot.id)}
      />
    )
  );
}

function DistanceLeft({ slot }: { slot: Slot }): ReactNode {
  const context = distanceContextOf(slot, { start: useStart() });
  const leftOf = ({ state: { progress, track } }: Live) =>
    distanceQuantity(
      Math.max(1, Math.round(progress.phaseStartM + (slot.step.distanceM ?? 0) - track.distanceM)),
      context,
    );
  const unit = useLive((live) => leftOf(live).unit);
  return (
    <BigClock
      label={t('distanceLeft')}
      size={CLOCK_SIZE}
      read={(live) => leftOf(live).value}
      unit={t('left', { unit })}
    />
  );
}

function StepClock({ slot, isResting }: { slot: Slot; isResting: boolean }): ReactNode {
  const countsMetres = useLive(
    ({ state, nowMs }) => !isResting && endsByGps(slot) && hasLiveFix(state.track, nowMs),
  );
  if (countsMetres) return <DistanceLeft slot={slot} />;
  const label = isResting ? t('rest') : t(isTimed(slot.step) || slot.step.everySec ? 'timeLeft' : 'stepTime');
  return <BigClock label={label} size={CLOCK_SIZE} read={readPhaseClock} />;
}

function LastRepeatFigure({ progress }: { progress: Progress }): ReactNode {
  const start = useStart();
  const last = lastRepeat(progress, start.athlete);
  if (!last) return <Figure label={t('lastRepeat')} value={NO_VALUE} tone="faintInk" />;
  const { slot, durationSec, secPerM, offSec } = last;
  const pace = secPerM === undefined ? undefined : paceQuantity(secPerM, distanceContextOf(slot, { start }));
  const against =
    offSec === undefined
      ? undefined
      : offSec === 0
        ? t('onTarget')
        : t(offSec < 0 ? 'faster' : 'slower', { time: formatDuration(Math.abs(offSec)) });
  // A timed repeat always takes its time, so its pace is the result.
  if (pace && isTimed(slot.step)) return <Figure label={t('lastRepeat')} {...pace} note={against} />;
  return (
    <Figure
      label={t('lastRepeat')}
      value={formatClock(durationSec)}
      note={against ?? (pace && quantityText(pace))}
    />
  );
}

function DistanceFigure({ slot }: { slot: Slot }): ReactNode {
  const context = distanceContextOf(slot, { start: useStart() });
  const quantity = useLive(
    useShallow(({ state }: Live) => distanceQuantity(Math.round(coveredM(state)), context)),
  );
  return quantity.value === '0' ? (
    <Figure label={t('distance')} value={NO_VALUE} tone="faintInk" />
  ) : (
    <Figure label={t('distance')} {...quantity} />
  );
}

function Elapsed(): ReactNode {
  return (
    <Text kind="strong" tone="softInk" role="timer" aria-label={t('elapsed')}>
      {useLive(readElapsed)}
    </Text>
  );
}

function useHeading(slot: Slot, progress: Progress): string {
  const { title, detail } = describeSlot(slot, useSetting());
  const { number, count } = repeatOf(progress, slot);
  if (slot.endless) return t('lapNumber', { number });
  if (slot.step.role) return joinParts(detail.split(' · ')[0], title);
  return joinParts(count > 1 && isWorkStep(slot.step) && t('repeat', { number, count }), title);
}

/** Running, riding and erg intervals. */
export function IntervalFace(): ReactNode {
  const progress = useProgress();
  const setting = useSetting();
  const restLabel = useRestLabel();
  const upcoming = currentSlot(progress);
  const slot = upcoming ?? (progress.slots.at(-1) as Slot);
  const heading = useHeading(slot, progress);
  const isResting = progress.phase === 'rest';
  const following = isResting ? upcoming : progress.slots[progress.cursor + 1];
  const restSec = isResting ? 0 : slot.restSec + slot.breakSec;
  const next = joinParts(
    restSec > 0 && restSec < Infinity && t('restThen', { time: formatDuration(restSec) }),
    following && slotLine(following, setting),
  );
  const hasPower = slot.sport === 'bike' && slotEffort(slot, setting.start.athlete)?.kind === 'watts';
  const { intensityPercent } = progress;

  return (
    <PlayerFrame footer={<Transport label={isResting ? t('skipRest') : t('lap')} />}>
      <Column gap="xs">
        <Profile slot={slot} />
        <Row spread wrap>
          <Elapsed />
          {hasPower && (
            <Stepper
              label={t('intensity')}
              value={intensityPercent}
              text={t('percent', { percent: intensityPercent })}
              {...INTENSITY}
              onChange={(percent) => act({ type: 'intensity', byPercent: percent - intensityPercent })}
            />
          )}
          {travels(slot) && <GpsChip />}
        </Row>
        <LocationNotice needsLap={progress.slots.some(endsByGps)} />
      </Column>
      <Column gap="none">
        <Text
          kind="label"
          role="heading"
          aria-level={2}
          centred
          tone={isResting || !slot.step.zone ? 'softInk' : zoneTone(slot.step.zone)}
        >
          {isResting ? restLabel : heading}
        </Text>
        <StepClock slot={slot} isResting={isResting} />
      </Column>
      <ZoneDial slot={slot} />
      <Row top>
        <LastRepeatFigure progress={progress} />
        <HeartRateFigure />
        <DistanceFigure slot={slot} />
      </Row>
      {progress.clocks[slot.clockId]?.open && (
        <Button tall label={t('cannotGoOn')} onPress={() => act({ type: 'endBlock' })} />
      )}
      {!slot.endless && <NextUp text={next || undefined} />}
      {slot.step.exerciseId ? <SlotHeader slot={slot} size={64} /> : null}
    </PlayerFrame>
  );
}
