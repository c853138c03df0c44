import type { Session, Sport, User } from '@multisport/shared/records';
import { heartRateBanding, paceBanding, replayFrameAt, type Track } from '@multisport/shared/streams';
import { distanceQuantity, formatClock, paceQuantity, type Quantity } from '@multisport/shared/units';
import { maxHrOf } from '@multisport/shared/workout';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Figure, IconButton, Row, Segments, Text } from '@/components/ui';
import { Slider } from '@/components/ui/slider';
import { replayText as t } from '@/i18n/en/replay';
import { MAX_WIDTHS, space } from '@/theme';
import { ColourScale } from './colour-scale';
import { RouteMap } from './route-map';
import { RATES, usePlayback } from './use-playback';

const UNKNOWN: Quantity = { value: '–', unit: '' };
const STANDING_M_PER_SEC = 0.3;

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: MAX_WIDTHS.list, alignSelf: 'center', paddingBottom: space.md },
  clock: { fontVariant: ['tabular-nums'] },
  rate: { minWidth: 72 },
});

/** In a race, the sport of the leg under way, which decides how its pace is written. */
function sportAt({ sport, legs = [] }: Session, atSec: number): Sport {
  let endSec = 0;
  const leg = legs.find(({ durationSec }) => (endSec += durationSec) > atSec);
  return leg && leg.sport !== 'transition' ? leg.sport : sport;
}

interface ReplayProps {
  session: Session;
  athlete: User;
  track: Track;
  styleUrl: string | undefined;
}

export function Replay({ session, athlete, track, styleUrl }: ReplayProps): ReactNode {
  const hasHeartRate = track.some(({ hr }) => hr !== undefined);
  const [colourBy, setColourBy] = useState<'heartRate' | 'pace'>(hasHeartRate ? 'heartRate' : 'pace');
  const maxHr = session.thresholds?.maxHr ?? maxHrOf(athlete, Number(session.startAt.slice(0, 4)));
  const banding = useMemo(
    () => (colourBy === 'pace' ? paceBanding(track) : heartRateBanding(maxHr)),
    [colourBy, track, maxHr],
  );
  const [startSec, endSec] = [track[0].atSec, (track.at(-1) ?? track[0]).atSec];
  const { atSec, isPlaying, rate, setRate, toggle, seek } = usePlayback(startSec, endSec);

  const { speed, hr, distanceM } = replayFrameAt(track, atSec, 0);
  const context = { units: athlete.units, sport: sportAt(session, atSec) };
  const paceLabel = t(context.sport === 'bike' ? 'speed' : 'pace');
  const paceOf = (mPerSec: number): Quantity =>
    mPerSec < STANDING_M_PER_SEC ? UNKNOWN : paceQuantity(1 / mPerSec, context);
  const beatsOf = (bpm: number | undefined): Quantity =>
    bpm ? { value: String(Math.round(bpm)), unit: t('bpm') } : UNKNOWN;
  const nextRate = RATES.find((each) => each > rate) ?? RATES[0];

  return (
    <>
      <RouteMap track={track} banding={banding} atSec={atSec} styleUrl={styleUrl} />
      <Column style={styles.controls}>
        <ColourScale edges={banding.edges.map(colourBy === 'pace' ? paceOf : beatsOf)} />
        <Row top>
          <Figure label={paceLabel} {...paceOf(speed)} />
          <Figure label={t('heartRate')} {...beatsOf(hr)} />
          <Figure label={t('distance')} {...distanceQuantity(distanceM, context)} />
        </Row>
        <Row gap="md">
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            fill="accent"
            tone="onAccent"
            onPress={toggle}
          />
          <Slider
            label={t('position')}
            value={atSec}
            valueText={formatClock(atSec)}
            min={startSec}
            max={endSec}
            onChange={seek}
          />
          <Text kind="captionStrong" style={styles.clock}>
            {formatClock(atSec)}
          </Text>
          <Button
            label={t('times', { rate })}
            aria-label={t('rate', { rate })}
            style={styles.rate}
            onPress={() => setRate(nextRate)}
          />
        </Row>
        {hasHeartRate && (
          <Segments
            label={t('colourBy')}
            options={[
              { value: 'heartRate', label: t('heartRate') },
              { value: 'pace', label: paceLabel },
            ]}
            value={colourBy}
            onChange={setColourBy}
          />
        )}
      </Column>
    </>
  );
}
