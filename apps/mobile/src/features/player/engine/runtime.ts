import { isPaused, wantsLocation, type Sensor } from '@multisport/shared/player';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { RpePicker, SessionBody } from '@/features/log';
import { playerText as t } from '@/i18n/en/player';
import { afterPaint } from '@/platform/after-paint';
import { watchLocation } from '@/platform/location';
import { notifier } from '@/platform/notifier';
import { sensors } from '@/platform/sensors';
import { stayAwake } from '@/platform/stay-awake';
import { alertKeeper } from './alerts';
import { cueBetween, playCue } from './cues';
import { usePlayerSettings } from './settings';
import { act, loadPlay, recordEvents, tick, usePlayerStore } from './store';

const TICK_MS = 200;
const SETTLE_MS = 2000;
/** A power meter sends several readings a second, and a route keeps one. */
const READING_GAP_MS = 900;

const keepAlerts = alertKeeper(notifier);

function updateAlerts(): void {
  void keepAlerts(usePlayerSettings.getState().alerts ? usePlayerStore.getState().live?.state : undefined);
}

function runClock(): () => void {
  const ticking = setInterval(tick, TICK_MS);
  const waking = AppState.addEventListener('change', tick);
  const stopSettings = usePlayerSettings.subscribe(updateAlerts);
  const stopWatching = usePlayerStore.subscribe(({ live }, { live: before }) => {
    const cue = live && cueBetween(before, live);
    if (cue) afterPaint(() => playCue(cue));
    const hasMoved =
      live?.state.progress !== before?.state.progress || live?.state.pauses !== before?.state.pauses;
    if (hasMoved) afterPaint(updateAlerts);
  });
  return () => {
    clearInterval(ticking);
    waking.remove();
    stopSettings();
    stopWatching();
    void keepAlerts(undefined);
  };
}

/** The end of the workout may come where there is no network. A failed fetch is tried again when they are shown. */
function fetchFinishScreens(): () => void {
  const timer = setTimeout(
    () => void Promise.allSettled([RpePicker.preload(), SessionBody.preload()]),
    SETTLE_MS,
  );
  return () => clearTimeout(timer);
}

function recordRoute(): () => void {
  usePlayerStore.setState({ isLocationDenied: false });
  return watchLocation(
    {
      onFixes: (fixes) => recordEvents(fixes.map((fix) => ({ type: 'fix', ...fix }))),
      onDenied: () => usePlayerStore.setState({ isLocationDenied: true }),
    },
    { title: t('recordingTitle'), body: t('recordingBody') },
  );
}

function useSensor(sensor: Sensor, isWanted: boolean): void {
  const device = usePlayerSettings((settings) => settings[sensor]);
  useEffect(() => {
    if (!device || !isWanted) return;
    let lastMs = 0;
    return sensors.listen(sensor, device.id, (value) => {
      if (Date.now() - lastMs < READING_GAP_MS) return;
      lastMs = Date.now();
      act({ type: 'reading', sensor, value });
    });
  }, [sensor, device, isWanted]);
}

/** Draws nothing. For as long as a workout is in progress it runs its clock, cues, alerts and sensors. */
export function PlayerRuntime(): null {
  const isUnderWay = usePlayerStore(({ live }) => live !== undefined && live.state.progress.phase !== 'done');
  const isAwake = usePlayerStore(({ live }) => live !== undefined && !isPaused(live.state));
  const recordsRoute = usePlayerStore(({ live }) => live !== undefined && wantsLocation(live.state));
  const rides = usePlayerStore(
    ({ live }) =>
      live?.state.start.workout.sport === 'bike' || live?.state.start.workout.sport === 'triathlon',
  );

  useEffect(runClock, []);
  useEffect(loadPlay, []);
  useEffect(fetchFinishScreens, []);
  useEffect(() => (isAwake ? stayAwake() : undefined), [isAwake]);
  useEffect(() => (recordsRoute ? recordRoute() : undefined), [recordsRoute]);
  useSensor('hr', isUnderWay);
  useSensor('watts', isUnderWay && rides);
  return null;
}
