import type { Sensor } from '@multisport/shared/player';

export interface SensorDevice {
  id: string;
  name: string;
}

/** Bluetooth heart-rate straps and power meters. */
export interface Sensors {
  isSupported: boolean;
  /** The nearest device of this kind, or the one chosen in the browser's dialog. Rejects without Bluetooth. */
  find(sensor: Sensor): Promise<SensorDevice | undefined>;
  /** Connects, and connects again after a loss, until the returned function is called. */
  listen(sensor: Sensor, deviceId: string, onValue: (value: number) => void): () => void;
}

const RETRY_MS = 5000;

/** Calls `stayConnected`, which settles when the link is lost, again and again until it is stopped. */
export function keepConnecting(stayConnected: (stopped: AbortSignal) => Promise<void>): () => void {
  const stopping = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const again = (): void => {
    if (!stopping.signal.aborted) retry = setTimeout(attempt, RETRY_MS);
  };
  const attempt = (): void => void stayConnected(stopping.signal).then(again, again);
  attempt();
  return () => {
    stopping.abort();
    clearTimeout(retry);
  };
}
