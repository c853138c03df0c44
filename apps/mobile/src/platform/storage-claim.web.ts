import type { StorageClaim } from './storage-claim';

const LOCK = 'multisport.storage';
/** A reloading page can start before the old one has let go. */
const RELOAD_GRACE_MS = 700;
const HANDOVER_MS = 10_000;
const channel = new BroadcastChannel(LOCK);

function holdLock(waitMs: number, beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK, { signal: AbortSignal.timeout(waitMs) }, () => {
        // SQLite's worker keeps its files until the page goes away.
        channel.onmessage = () => void beforeRelease().then(() => location.reload());
        resolve('granted');
        return new Promise(() => undefined);
      })
      .catch(() => resolve('otherTab'));
  });
}

/** One tab at a time can open the database, and only on HTTPS or localhost. */
export async function claimStorage(beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  return isSecureContext ? holdLock(RELOAD_GRACE_MS, beforeRelease) : 'insecurePage';
}

export function takeOverStorage(beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  const claim = holdLock(HANDOVER_MS, beforeRelease);
  channel.postMessage('release');
  return claim;
}
