import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationListener, TimedFix, WatchLocation } from './location-contract';

const TASK = 'record-route';

let listening: LocationListener | undefined;
/** Starts and stops take turns, so that a quick off and on ends up on. */
let turn: Promise<void> = Promise.resolve();

const fixOf = ({ timestamp, coords }: Location.LocationObject): TimedFix => ({
  atMs: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  alt: coords.altitude ?? undefined,
  accuracyM: coords.accuracy ?? undefined,
});

async function stop(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (!error) listening?.onFixes(data.locations.map(fixOf));
});

/** Started from the foreground, this goes on in the background with the "while using" permission alone. */
export const watchLocation: WatchLocation = (listener, notice) => {
  listening = listener;
  turn = turn
    .then(async () => {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return listener.onDenied();
      await Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notice.title,
          notificationBody: notice.body,
          killServiceOnDestroy: true,
        },
      });
    })
    .catch(listener.onDenied);
  return () => {
    listening = undefined;
    turn = turn.then(stop).catch(console.warn);
  };
};
