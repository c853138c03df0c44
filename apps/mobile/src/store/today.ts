import { localDateAt, type LocalDate } from '@multisport/shared/units';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useUser } from './hooks';

const CHECK_MS = 30_000;
let known = { minute: NaN, timeZone: '' as string | undefined, date: '' };

/** Every zone's midnight is on a whole minute, so the date is worked out once a minute. */
function dateNow(timeZone: string | undefined): LocalDate {
  const minute = Math.floor(Date.now() / 60_000);
  if (minute !== known.minute || timeZone !== known.timeZone)
    known = { minute, timeZone, date: localDateAt(minute * 60_000, timeZone) };
  return known.date;
}

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The athlete's date, which turns over at their midnight. */
export function useToday(): LocalDate {
  const { timeZone } = useUser();
  return useSyncExternalStore(watchClock, () => dateNow(timeZone));
}
