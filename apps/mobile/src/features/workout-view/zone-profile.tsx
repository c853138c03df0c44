import type { Athlete } from '@multisport/shared/records';
import { roundTo } from '@multisport/shared/units';
import { zoneOfStep, type TimedStep } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { workoutText } from '@/i18n/en/workout-view';
import { usePalette, zoneTone, type Tone } from '@/theme';

interface Bar {
  tone: Tone;
  /** From 0 to 1. */
  level: number;
  sec: number;
  stepIndex: number;
}

const REST_LEVEL = 0.14;
const levelOfZone = (zone: number): number => 0.2 + 0.16 * zone;

/** A step with no zone takes its sport's colour, and stands higher the heavier it is for that exercise. */
function barsOf(steps: readonly TimedStep[], athlete: Athlete): Bar[] {
  const heaviestKg = new Map<string | undefined, number>();
  for (const { step } of steps)
    heaviestKg.set(step.exerciseId, Math.max(heaviestKg.get(step.exerciseId) ?? 0, step.loadKg ?? 0));

  const bars: Bar[] = [];
  steps.forEach(({ step, sport, workSec, waitSec }, stepIndex) => {
    const add = (tone: Tone, level: number, sec: number): number =>
      bars.push({ tone, level, sec, stepIndex });
    if (step.kind === 'rest' || step.role === 'transition')
      return add('zone1', REST_LEVEL, workSec + waitSec);
    const zone = zoneOfStep(step, athlete);
    if (zone) {
      add(zoneTone(zone), levelOfZone(zone), workSec);
      return waitSec > 0 && add('zone1', REST_LEVEL, waitSec);
    }
    const { loadKg = 0, exerciseId, role } = step;
    const share = loadKg > 0 ? loadKg / (heaviestKg.get(exerciseId) ?? loadKg) : role ? 0.3 : 0.7;
    // A set is brief beside its rest, so its bar takes in both.
    return add(sport, 0.25 + 0.6 * share, workSec + waitSec);
  });
  return bars;
}

/** Where gaps would be finer than a pixel, like neighbours are one bar. */
function barsThatFit(bars: Bar[], width: number, currentIndex: number | undefined): Bar[] {
  if (bars.length < width / 2) return bars;
  const joined: Bar[] = [];
  for (const bar of bars) {
    const last = joined.at(-1);
    const isCurrent = bar.stepIndex === currentIndex || last?.stepIndex === currentIndex;
    if (last?.tone === bar.tone && last.level === bar.level && !isCurrent) last.sec += bar.sec;
    else joined.push({ ...bar });
  }
  return joined;
}

/** A bar too narrow for its corners to show is drawn square, which keeps a long workout's path short. */
function barPath(left: number, wide: number, tall: number, floor: number): string {
  const [x, w, h] = [roundTo(left, 2), roundTo(wide, 2), Math.round(tall)];
  if (wide < 2) return `M${x} ${floor}v${-h}h${w}V${floor}z`;
  const r = roundTo(Math.min(3, wide / 2, tall / 2), 2);
  return `M${x} ${floor}v${r - h}q0 ${-r} ${r} ${-r}h${w - 2 * r}q${r} 0 ${r} ${r}V${floor}z`;
}

/** One path for each colour, however many steps there are. */
function pathsOf(
  bars: readonly Bar[],
  width: number,
  height: number,
  currentIndex: number | undefined,
): Map<string, { tone: Tone; isDim: boolean; d: string }> {
  const gap = Math.min(2, width / bars.length / 4);
  const narrowest = Math.min(3, width / bars.length / 2);
  const totalSec = bars.reduce((sum, bar) => sum + bar.sec, 0) || 1;
  const spare = width - bars.length * narrowest - (bars.length - 1) * gap;
  const paths = new Map<string, { tone: Tone; isDim: boolean; d: string }>();
  let left = 0;
  for (const { tone, level, sec, stepIndex } of bars) {
    const wide = narrowest + (spare * sec) / totalSec;
    const isDim = currentIndex !== undefined && stepIndex !== currentIndex;
    const path = paths.get(`${tone}${isDim}`) ?? { tone, isDim, d: '' };
    path.d += barPath(left, wide, level * height, height);
    paths.set(`${tone}${isDim}`, path);
    left += wide + gap;
  }
  return paths;
}

interface ZoneProfileProps {
  steps: readonly TimedStep[];
  athlete: Athlete;
  height?: number;
  /** Measured when left out. */
  width?: number;
  /** Dims every step but this one. */
  currentIndex?: number;
}

/** A workout's picture: time across, intensity up. */
export function ZoneProfile({
  steps,
  athlete,
  height = 48,
  width,
  currentIndex,
}: ZoneProfileProps): ReactNode {
  const palette = usePalette();
  const [measured, setMeasured] = useState(320);
  const drawnWidth = width ?? measured;
  const bars = barsThatFit(barsOf(steps, athlete), drawnWidth, currentIndex);
  return (
    <View
      role="img"
      aria-label={workoutText('profile')}
      style={{ height, width }}
      onLayout={
        width ? undefined : ({ nativeEvent }) => setMeasured((last) => nativeEvent.layout.width || last)
      }
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${drawnWidth} ${height}`} preserveAspectRatio="none">
        {[...pathsOf(bars, drawnWidth, height, currentIndex)].map(([key, { tone, isDim, d }]) => (
          <Path key={key} d={d} fill={palette[tone]} opacity={isDim ? 0.35 : 1} />
        ))}
      </Svg>
    </View>
  );
}
