import { dialPosition, liveReading, liveSecPerM, slotEffort, type Slot } from '@multisport/shared/player';
import { paceQuantity, quantityText, roundTo, type Quantity } from '@multisport/shared/units';
import { targetOf, thresholdsOf, zoneOfStep, ZONES, type Effort } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '@/components/ui';
import { effortQuantity, joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { usePalette, zoneTone } from '@/theme';
import { usePlayerSettings } from '../engine/settings';
import { useLive, useStart, type Live } from '../engine/store';
import { distanceContextOf } from '../wording';

const WIDTH = 280;
const RADIUS = 126;
const HEIGHT = WIDTH / 2 + 4;
/** Between two arcs, in zones. */
const GAP = 0.04;

const styles = StyleSheet.create({
  dial: { width: WIDTH, minHeight: HEIGHT, alignSelf: 'center', alignItems: 'center', paddingTop: 56 },
  arcs: { position: 'absolute', top: 0, left: 0 },
});

function pointAt(position: number): { x: number; y: number } {
  const angle = Math.PI * (1 - position / ZONES.length);
  return {
    x: roundTo(WIDTH / 2 + RADIUS * Math.cos(angle), 1),
    y: roundTo(WIDTH / 2 - RADIUS * Math.sin(angle), 1),
  };
}

function arcOf(zone: number): string {
  const [from, to] = [pointAt(zone - 1 + GAP), pointAt(zone - GAP)];
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}

interface Reading {
  kind?: Effort['kind'];
  value?: number;
}

/** In the target's own terms where a sensor gives them, else whatever is measured. Never a guess. */
function readingFor(wanted: Effort['kind'] | undefined, { state: { track }, nowMs }: Live): Reading {
  const values = {
    watts: liveReading(track, 'watts', nowMs),
    secPerM: liveSecPerM(track, nowMs),
    bpm: liveReading(track, 'hr', nowMs),
    rpe: undefined,
  };
  const kind = ([wanted ?? 'rpe', 'watts', 'secPerM', 'bpm'] as const).find(
    (candidate) => values[candidate] !== undefined,
  );
  return { kind, value: kind && values[kind] };
}

/** A single value as a target still leaves this much room either way. */
const LEEWAY = 0.02;

function verdictOf(value: number, { kind, low, high }: Effort): 'onTarget' | 'tooEasy' | 'tooHard' {
  const leeway = low === high ? low * LEEWAY : 0;
  if (value >= low - leeway && value <= high + leeway) return 'onTarget';
  return value > high === (kind === 'secPerM') ? 'tooEasy' : 'tooHard';
}

/** Five zones with the target lit, and a marker for the live value where there is one. */
export function ZoneDial({ slot }: { slot: Slot }): ReactNode {
  const palette = usePalette();
  const start = useStart();
  const intensityPercent = useLive(({ state }) => state.progress.intensityPercent);
  const hasStrap = usePlayerSettings(({ hr }) => hr !== undefined);
  // A guessed max heart rate is of use only beside a strap; without one, RPE is the better guide.
  const withMaxHr = thresholdsOf(start.athlete, new Date(start.atMs).getFullYear());
  const thresholds = hasStrap || targetOf(slot.step, 'pctMaxHr') ? withMaxHr : start.athlete;
  const effort = slotEffort(slot, thresholds, intensityPercent);
  const zone = zoneOfStep(slot.step, thresholds);
  const { kind, value } = useLive(useShallow((live: Live) => readingFor(effort?.kind, live)));

  const context = distanceContextOf(slot, { start });
  const target = effort && effortQuantity(effort, context);
  const live = kind && value !== undefined ? { kind, value } : undefined;
  const shown: Quantity | undefined =
    live &&
    (live.kind === 'secPerM'
      ? paceQuantity(live.value, context)
      : { value: String(live.value), unit: t(live.kind === 'bpm' ? 'bpm' : 'watts') });
  const position = live && dialPosition(live, slot.sport, withMaxHr, effort && { effort, zone: zone ?? 3 });
  const marker = position === undefined ? undefined : pointAt(position);
  const verdict = live && live.kind === effort?.kind ? verdictOf(live.value, effort) : undefined;
  const main = shown ?? target;
  const zoneName = zone && t('zone', { zone });

  return (
    <View role="group" aria-label={t('dial')} style={styles.dial}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={WIDTH} height={HEIGHT + 12}>
          {ZONES.map((each) => (
            <Path
              key={each}
              d={arcOf(each)}
              fill="none"
              stroke={palette[zoneTone(each)]}
              strokeWidth={each === zone ? 16 : 10}
              opacity={each === zone ? 1 : 0.3}
            />
          ))}
          {marker && (
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={11}
              fill={palette.ink}
              stroke={palette.canvas}
              strokeWidth={4}
            />
          )}
        </Svg>
      </View>
      <Text kind={shown ? 'display' : 'title'} centred>
        {main?.value ?? t('byFeel')}
        {main?.unit ? <Text kind="caption">{` ${main.unit}`}</Text> : null}
      </Text>
      <Text kind="caption" centred>
        {joinParts(
          zoneName,
          target && (shown ? t('target', { range: quantityText(target) }) : t('targetAlone')),
        )}
      </Text>
      <Text kind="captionStrong" tone={verdict === 'onTarget' ? 'good' : 'caution'} centred>
        {verdict ? t(verdict) : ' '}
      </Text>
    </View>
  );
}
