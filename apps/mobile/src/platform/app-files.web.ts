// The app's files wait for the first screen, and its pictures for the first sync.
const REGISTER_AFTER_MS = 1000;
const PICTURES_AFTER_MS = 4000;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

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
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    // A release that was fetched earlier takes over at launch, when there is nothing on screen to lose.
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    return waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await pause(REGISTER_AFTER_MS);
  // In the page from the start, it would have the browser fetch and decode the icons during the launch.
  document.head.append(
    Object.assign(document.createElement('link'), { rel: 'manifest', href: '/app.webmanifest' }),
  );
  await navigator.serviceWorker.register('/sw.js');
  await pause(PICTURES_AFTER_MS);
  await keepPictures();
}

let installing: Promise<void> | undefined;

/** Installs the service worker that lets the app open with no network. What fails is tried again at the next launch. */
export function keepAppFiles(): void {
  if (!__DEV__) installing ??= install().catch(() => undefined);
}
