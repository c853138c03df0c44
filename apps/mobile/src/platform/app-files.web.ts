/** Pictures wait until launch and the first sync have had the connection to themselves. */
const PICTURES_AFTER_MS = 5000;

/** Brings the cache that the service worker reads pictures from in line with this release. */
async function keepPictures(): Promise<void> {
  await navigator.serviceWorker.ready;
  const wanted = new Set((await (await fetch('/pictures.json')).json()) as string[]);
  const cache = await caches.open('pictures');
  for (const request of await cache.keys()) {
    if (!wanted.delete(new URL(request.url).pathname)) await cache.delete(request);
  }
  for (const path of wanted) await cache.add(path);
}

async function install(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.register('/sw.js');
  if (waiting) {
    // A release that was fetched earlier takes over at launch, when there is nothing on screen to lose.
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    return waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await new Promise((resolve) => setTimeout(resolve, PICTURES_AFTER_MS));
  await keepPictures();
}

/** Installs the service worker that lets the app open with no network. What fails is tried again at the next launch. */
export function keepAppFiles(): void {
  if (!__DEV__) install().catch(() => undefined);
}
