import { currentSlot, raceStanding, slotsOnClock, travels } from '@multisport/shared/player';
import { formatClock } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Figure, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { useLive, useProgress } from '../engine/store';
import { HugeButton, PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { LegReadings, Splits } from '../parts/legs';
import { BigClock, LiveFigure, readBlockClock, readPhaseClock } from '../parts/live-text';
import { RestBar } from '../parts/rest-bar';
import { LocationNotice } from '../parts/route-status';
import { SlotHeader, useSetting } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';
import { describeSlot, signedClock } from '../wording';

const styles = StyleSheet.create({ hours: { minWidth: 108 } });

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

/** HYROX and triathlon: one clock, and one tap at each boundary. */
export function RaceFace(): ReactNode {
  const progress = useProgress();
  const setting = useSetting();
  const slot = currentSlot(progress);
  if (!slot) return null;
  const legs = slotsOnClock(progress, slot.clockId);
  const following = legs[legs.indexOf(slot) + 1];
  const planned = legs.filter((leg) => leg.planned);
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
      <Splits legs={legs} />
    </PlayerFrame>
  );
}
