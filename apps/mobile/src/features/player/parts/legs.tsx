import { hasLiveFix, isDone, lapDistanceM, liveSecPerM, spanSec, type Slot } from '@multisport/shared/player';
import { distanceQuantity, formatClock, paceQuantity, quantityText } from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Figure, Row, Section, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { useLive, useStart } from '../engine/store';
import { describeSlot, distanceContextOf, NO_VALUE, signedClock } from '../wording';
import { HeartRateFigure } from './route-status';
import { useSetting } from './slot-views';

const styles = StyleSheet.create({ difference: { minWidth: 52, textAlign: 'right' } });

/** Pace and distance in the leg's own units: per km on the run, km/h on the bike. */
export function LegReadings({ slot }: { slot: Slot }): ReactNode {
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
  const distanceM = lapDistanceM(slot);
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

/** The legs that are over, latest first. */
export function Splits({ legs }: { legs: readonly Slot[] }): ReactNode {
  const splits = legs.filter(isDone).reverse();
  return (
    splits.length > 0 && (
      <Section title={t('legs')}>
        <Card gap="sm" role="list">
          {splits.map((leg) => (
            <Split key={leg.id} slot={leg} />
          ))}
        </Card>
      </Section>
    )
  );
}
