/** Installs the service worker that lets the app open with no network. */
export function keepAppFiles(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
