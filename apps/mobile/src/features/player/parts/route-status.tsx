import { hasLiveFix, liveReading } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { Chip, Figure, Notice } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { usePlayerSettings } from '../engine/settings';
import { act, useLive, usePlayerStore } from '../engine/store';
import { NO_VALUE } from '../wording';

export function LocationNotice({ needsLap }: { needsLap?: boolean }): ReactNode {
  const isDenied = usePlayerStore(({ isLocationDenied, live }) => isLocationDenied && live?.state.usesGps);
  const text = needsLap ? `${t('locationDenied')} ${t('tapLap')}` : t('locationDenied');
  return isDenied ? <Notice icon="map-marker-off-outline" text={text} /> : null;
}

/** Says whether distances end by themselves, and switches between GPS and the Lap button. */
export function GpsChip(): ReactNode {
  const isOn = useLive(({ state }) => state.usesGps);
  const hasFix = useLive(({ state, nowMs }) => hasLiveFix(state.track, nowMs));
  const isDenied = usePlayerStore(({ isLocationDenied }) => isLocationDenied);
  if (isOn && isDenied) return null;
  const label = t(isOn ? (hasFix ? 'gpsOn' : 'gpsSearching') : 'gpsOff');
  return (
    <Chip
      icon={isOn ? 'crosshairs-gps' : 'crosshairs-off'}
      tone={hasFix ? 'good' : 'softInk'}
      label={label}
      onPress={() => act({ type: 'gps', on: !isOn })}
    />
  );
}

export function HeartRateFigure(): ReactNode {
  const bpm = useLive(({ state, nowMs }) => liveReading(state.track, 'hr', nowMs));
  const hasStrap = usePlayerSettings(({ hr }) => hr !== undefined);
  if (bpm) return <Figure label={t('heartRate')} value={String(bpm)} unit={t('bpm')} />;
  return (
    <Figure
      label={t('heartRate')}
      value={NO_VALUE}
      tone="faintInk"
      unit={t(hasStrap ? 'noSignal' : 'noStrap')}
    />
  );
}
