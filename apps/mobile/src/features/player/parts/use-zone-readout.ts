import { dialPosition, liveReading, liveSecPerM, slotEffort, type Slot } from '@multisport/shared/player';
import { paceQuantity, quantityText, type Quantity } from '@multisport/shared/units';
import { targetOf, thresholdsOf, zoneOfStep, type Effort, type Zone } from '@multisport/shared/workout';
import { useShallow } from 'zustand/react/shallow';
import { effortQuantity, joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { usePlayerSettings } from '../engine/settings';
import { useLive, useStart, type Live } from '../engine/store';
import { distanceContextOf } from '../wording';

interface Reading {
  kind?: Effort['kind'];
  value?: number;
}

/** In the target's own terms where a sensor gives them, else whatever is measured. Never a guess. */
function readingFor(
  { step }: Slot,
  wanted: Effort['kind'] | undefined,
  { state: { track }, nowMs }: Live,
): Reading {
  const values = {
    watts: liveReading(track, 'watts', nowMs),
    secPerM: step.kind === 'interval' ? liveSecPerM(track, nowMs) : undefined,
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

type Verdict = 'onTarget' | 'tooEasy' | 'tooHard';

function verdictOf(value: number, { kind, low, high }: Effort): Verdict {
  const leeway = low === high ? low * LEEWAY : 0;
  if (value >= low - leeway && value <= high + leeway) return 'onTarget';
  return value > high === (kind === 'secPerM') ? 'tooEasy' : 'tooHard';
}

interface ZoneReadout {
  /** The target's. */
  zone?: Zone;
  /** The live value where there is one, else the target. */
  main?: Quantity;
  isLive: boolean;
  /** Of the live value, from 0 to 5. */
  position?: number;
  caption: string;
  verdict?: Verdict;
}

export function useZoneReadout(slot: Slot): ZoneReadout {
  const start = useStart();
  const intensityPercent = useLive(({ state }) => state.progress.intensityPercent);
  const hasStrap = usePlayerSettings(({ hr }) => hr !== undefined);
  // A guessed max heart rate is of use only beside a strap; without one, RPE is the better guide.
  const withMaxHr = thresholdsOf(start.athlete, new Date(start.atMs).getFullYear());
  const thresholds = hasStrap || targetOf(slot.step, 'pctMaxHr') ? withMaxHr : start.athlete;
  const effort = slotEffort(slot, thresholds, intensityPercent);
  const zone = zoneOfStep(slot.step, thresholds);
  const { kind, value } = useLive(useShallow((live: Live) => readingFor(slot, effort?.kind, live)));

  const context = distanceContextOf(slot, { start });
  const target = effort && effortQuantity(effort, context);
  const live = kind && value !== undefined ? { kind, value } : undefined;
  const shown: Quantity | undefined =
    live &&
    (live.kind === 'secPerM'
      ? paceQuantity(live.value, context)
      : { value: String(live.value), unit: t(live.kind === 'bpm' ? 'bpm' : 'watts') });
  const position = live && dialPosition(live, slot.sport, withMaxHr, effort && { effort, zone: zone ?? 3 });
  return {
    zone,
    main: shown ?? target,
    isLive: shown !== undefined,
    position,
    caption: joinParts(
      zone && t('zone', { zone }),
      target && (shown ? t('target', { range: quantityText(target) }) : t('targetAlone')),
    ),
    verdict: live && live.kind === effort?.kind ? verdictOf(live.value, effort) : undefined,
  };
}
