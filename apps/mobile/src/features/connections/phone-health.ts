import { healthDaysOf, LOOK_BACK_DAYS, type HealthUpload } from '@multisport/shared/connections';
import { instantMsAt, localDateAt, shiftDate } from '@multisport/shared/units';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { healthStore } from '@/platform/health';
import { api, currentUser, describeApiError, readDeviceValue, setDeviceValue, useIsOffline } from '@/store';
import { HEALTH_READ_AT_MS, READS_HEALTH } from './device-keys';

/** Health Connect gives no more without a further permission. */
const BACKFILL_DAYS = 28;
const LEAST_GAP_MS = 15 * 60_000;

export function forgetPhoneHealth(): void {
  setDeviceValue(READS_HEALTH, undefined);
  setDeviceValue(HEALTH_READ_AT_MS, undefined);
}

/** Reads what is new on this phone and sends it. Gives false if the store cannot be read. */
export async function uploadPhoneHealth(): Promise<boolean> {
  const reader = await healthStore?.open();
  if (!reader || !(await reader.requestAccess())) return false;
  const { id, timeZone } = currentUser();
  const now = new Date();
  const lastMs = readDeviceValue<number>(HEALTH_READ_AT_MS);
  const first = shiftDate(
    localDateAt(lastMs ?? now.getTime(), timeZone),
    lastMs ? -LOOK_BACK_DAYS : -BACKFILL_DAYS,
  );
  // From the noon before, so that the first night is whole.
  const from = new Date(instantMsAt(shiftDate(first, -1), '12:00', timeZone));
  const send = async (upload: Partial<HealthUpload>): Promise<void> => {
    if (currentUser().id !== id) throw new Error('The account has changed.');
    await api.post(`/connections/${healthStore?.provider}/upload`, upload);
  };

  await send({
    days: healthDaysOf(await reader.samples(from, now), timeZone).filter(({ date }) => date >= first),
  });
  for await (const workout of reader.workouts(from, now)) await send({ workouts: [workout] });
  setDeviceValue(HEALTH_READ_AT_MS, now.getTime());
  return true;
}

/** Uploads at launch, on coming to the foreground and when the server is back. */
export function PhoneHealthRuntime(): null {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    let triedAtMs = readDeviceValue<number>(HEALTH_READ_AT_MS) ?? 0;
    const uploadIfDue = (): void => {
      if (AppState.currentState !== 'active' || Date.now() - triedAtMs < LEAST_GAP_MS) return;
      triedAtMs = Date.now();
      uploadPhoneHealth().then(
        // Access was withdrawn, and asking again at every launch would nag.
        (isReadable) => isReadable || forgetPhoneHealth(),
        (error: unknown) => describeApiError(error).code === 'not_connected' && forgetPhoneHealth(),
      );
    };
    uploadIfDue();
    const subscription = AppState.addEventListener('change', uploadIfDue);
    return () => subscription.remove();
  }, [isOffline]);
  return null;
}
