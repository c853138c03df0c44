import {
  currentSlot,
  hasLiveFix,
  isDone,
  liveSecPerM,
  raceStanding,
  slotsOnClock,
  spanSec,
  travels,
  type Slot,
} from '@multisport/shared/player';
import { distanceQuantity, formatClock, paceQuantity, quantityText } from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Figure, Row, Section, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { useLive, useProgress, useStart } from '../engine/store';
import { HugeButton, PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock, LiveFigure, readBlockClock, readPhaseClock } from '../parts/live-text';
import { RestBar } from '../parts/rest-bar';
import { HeartRateFigure, LocationNotice } from '../parts/route-status';
import { SlotHeader, useSetting } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';
import { describeSlot, distanceContextOf, NO_VALUE } from '../wording';

const styles = StyleSheet.create({
  hours: { minWidth: 108 },
  difference: { minWidth: 52, textAlign: 'right' },
});

const signedClock = (sec: number): string => `${sec < 0 ? '−' : '+'}${formatClock(Math.abs(sec))}`;

function Standing({ clockId }: { clockId: string }): ReactNode {
  const behindSec = useLive(({ state, clockSec }) =>
    Math.round(raceStanding(state.progress, clockId, clockSec).behindSec),
  );
  return (
    <>
      <Figure
        label={t('against')}
        value={signedClock(behindSec)}
        tone={behindSec === 0 ? 'ink' : behindSec < 0 ? 'good' : 'caution'}
        note={behindSec === 0 ? undefined : t(behindSec < 0 ? 'ahead' : 'behind')}
      />
      <Row grow top style={styles.hours}>
        <LiveFigure
          label={t('projected')}
          read={({ state, clockSec }) =>
            formatClock(raceStanding(state.progress, clockId, clockSec).projectedSec)
          }
        />
      </Row>
    </>
  );
}

/** Pace and distance in the leg's own units: per km on the run, km/h on the bike. */
function LegReadings({ slot }: { slot: Slot }): ReactNode {
  const context = distanceContextOf(slot, { start: useStart() });
  const secPerM = useLive(({ state, nowMs }) => liveSecPerM(state.track, nowMs));
  const legM = useLive(({ state, nowMs }) =>
    hasLiveFix(state.track, nowMs)
      ? Math.round(state.track.distanceM - state.progress.phaseStartM)
      : undefined,
  );
  return (
    legM !== undefined && (
      <Row top>
        <Figure
          label={t(slot.sport === 'bike' ? 'speed' : 'pace')}
          {...(secPerM ? paceQuantity(secPerM, context) : { value: NO_VALUE })}
        />
        <Figure label={t('distance')} {...distanceQuantity(legM, context)} />
        <HeartRateFigure />
      </Row>
    )
  );
}

function Split({ slot }: { slot: Slot }): ReactNode {
  const setting = useSetting();
  const { distanceM } = slot.step;
  const pace =
    distanceM &&
    isEnduranceSport(slot.sport) &&
    quantityText(paceQuantity(spanSec(slot) / distanceM, distanceContextOf(slot, setting)));
  const behindSec = Math.round(spanSec(slot) - slot.estimateSec);
  return (
    <Row role="listitem">
      <Text grow>{describeSlot(slot, setting).title}</Text>
      {pace ? <Text kind="caption">{pace}</Text> : null}
      <Text kind="strong">{formatClock(spanSec(slot))}</Text>
      <Text kind="captionStrong" tone={behindSec > 0 ? 'caution' : 'good'} style={styles.difference}>
        {slot.planned ? signedClock(behindSec) : ''}
      </Text>
    </Row>
  );
}

/** HYROX and triathlon: one clock, and one tap at each boundary. */
export function RaceFace(): ReactNode {
  const progress = useProgress();
  const setting = useSetting();
  const slot = currentSlot(progress);
  if (!slot) return null;
  const legs = slotsOnClock(progress, slot.clockId);
  const following = legs[legs.indexOf(slot) + 1];
  const planned = legs.filter((leg) => leg.planned);
  const splits = legs.filter(isDone).reverse();
  const isResting = progress.phase === 'rest';
  const place = t('progress', {
    done: planned.filter(({ outcome }) => outcome).length + Number(slot.planned),
    total: planned.length,
  });

  const footer = (
    <>
      {isResting ? (
        <RestBar />
      ) : (
        <HugeButton
          label={following ? t('nextLeg', { leg: describeSlot(following, setting).title }) : t('crossLine')}
        />
      )}
      <Row>
        <UndoButton />
        <PauseButton />
      </Row>
    </>
  );
  return (
    <PlayerFrame footer={footer}>
      <LocationNotice />
      <Column gap="none">
        <Text kind="label" tone={setting.start.workout.sport} centred>
          {joinParts(t('raceClock'), place)}
        </Text>
        <BigClock label={t('clock')} size={104} read={readBlockClock(slot.clockId)} />
      </Column>
      <SlotHeader slot={{ ...slot, step: { ...slot.step, zone: undefined } }} size={72} />
      <Row top>
        <LiveFigure
          label={t('thisLeg')}
          read={readPhaseClock}
          note={slot.planned ? t('estimate', { time: formatClock(slot.estimateSec) }) : undefined}
        />
        <Standing clockId={slot.clockId} />
      </Row>
      <ZoneStrip slot={slot} />
      {travels(slot) && <LegReadings slot={slot} />}
      {splits.length > 0 && (
        <Section title={t('legs')}>
          <Card gap="sm" role="list">
            {splits.map((leg) => (
              <Split key={leg.id} slot={leg} />
            ))}
          </Card>
        </Section>
      )}
    </PlayerFrame>
  );
}
