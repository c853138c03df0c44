import type { WatchLocation } from './location-contract';

/** A browser records only while its page is on screen. */
export const watchLocation: WatchLocation = ({ onFixes, onDenied }) => {
  const watchId = navigator.geolocation.watchPosition(
    // Browsers disagree on the epoch of a position's own timestamp, and deliver each one as it is taken.
    ({ coords }) =>
      onFixes([
        {
          atMs: Date.now(),
          lat: coords.latitude,
          lng: coords.longitude,
          alt: coords.altitude ?? undefined,
          accuracyM: coords.accuracy,
        },
      ]),
    (error) => error.code === error.PERMISSION_DENIED && onDenied(),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
};
