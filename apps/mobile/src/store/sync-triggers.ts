import { AppState } from 'react-native';
import { afterPaint } from '@/platform/after-paint';
import { watchConnectivity } from '@/platform/connectivity';
import { backoffMs } from './backoff';
import { readEventStream } from './event-stream';

/** The owner is absent when the stream has just opened, since anything may have changed while it was down. */
type ChangeListener = (ownerId: string | undefined) => void;
const listeners = new Set<ChangeListener>();

/** Hears of each owner whose records this account may see, as they change. Returns the way to stop. */
export function onOwnerChange(listener: ChangeListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks for a sync now, and on foreground, reconnect and a change event. Returns the way to stop. */
export function startSyncTriggers(userId: string, requestSync: () => void): () => void {
  let stream = new AbortController();
  let reopen: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const announce: ChangeListener = (ownerId) => {
    if (ownerId === undefined || ownerId === userId) requestSync();
    for (const listener of listeners) listener(ownerId);
  };

  function close(): void {
    clearTimeout(reopen);
    stream.abort();
  }

  // A stream can die unnoticed while a phone sleeps or changes network, so each trigger opens a new one.
  function connect(): void {
    close();
    requestSync();
    stream = new AbortController();
    const { signal } = stream;
    const onOpen = (): void => {
      failures = 0;
      announce(undefined);
    };
    const onEvent = (name: string, data: unknown): void => {
      if (name === 'change') announce((data as { ownerId: string }).ownerId);
    };
    const onEnd = (): void => {
      if (!signal.aborted) reopen = setTimeout(connect, backoffMs(failures++));
    };
    readEventStream('/events', { signal, onOpen, onEvent }).then(onEnd, onEnd);
  }

  // The first screen is drawn from the device's own records, and does not wait behind the network code.
  afterPaint(() => !stream.signal.aborted && connect());
  const stopWatchingNetwork = watchConnectivity(connect);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && connect());
  return () => {
    close();
    stopWatchingNetwork();
    foreground.remove();
  };
}
