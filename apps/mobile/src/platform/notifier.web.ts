import type { Notifier, NotifierItem } from './notifier-contract';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** A page cannot ask the system to wake it, so items wait here for as long as the tab is open. */
const waiting = new Map<string, ReturnType<typeof setTimeout>>();

const isAvailable = (): boolean => 'Notification' in globalThis;

async function show({ id, title, body, onlyWhenAway }: NotifierItem): Promise<void> {
  waiting.delete(id);
  if (!isAvailable() || Notification.permission !== 'granted' || (onlyWhenAway && !document.hidden)) return;
  // Chrome on Android notifies only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, { body, tag: id });
  else new Notification(title, { body, tag: id });
}

export const notifier: Notifier = {
  requestPermission: async () => isAvailable() && (await Notification.requestPermission()) === 'granted',
  async schedule(item) {
    clearTimeout(waiting.get(item.id));
    const delayMs = (item.atMs ?? 0) - Date.now();
    if (delayMs > LONGEST_DELAY_MS) return;
    waiting.set(
      item.id,
      setTimeout(() => void show(item), Math.max(0, delayMs)),
    );
  },
  async cancel(id) {
    clearTimeout(waiting.get(id));
    waiting.delete(id);
  },
  async cancelAll() {
    waiting.forEach(clearTimeout);
    waiting.clear();
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const shown of (await worker?.getNotifications?.()) ?? []) shown.close();
  },
};
