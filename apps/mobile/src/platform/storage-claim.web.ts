import type { StorageClaim } from './storage-claim';

const LOCK = 'multisport.storage';
const STEPPED_ASIDE = 'multisport.steppedAside';
const RESTARTS = 'multisport.restarts';
const MOST_RESTARTS = 10;
const RESTART_AFTER_MS = 200;
/** A reloading page can start well before the old one has let go. */
const RELEASE_MS = 10_000;
const channel = new BroadcastChannel(LOCK);

/** SQLite's worker keeps its files until the page goes away, and the page that follows must not ask for them back. */
function stepAside(): void {
  sessionStorage.setItem(STEPPED_ASIDE, 'yes');
  location.reload();
}

function holdLock(ask: 'anyone?' | 'release', beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  const waiting = new AbortController();
  setTimeout(() => waiting.abort(), RELEASE_MS);
  channel.onmessage = ({ data }) => data === 'in use' && waiting.abort();
  channel.postMessage(ask);

  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK, { signal: waiting.signal }, () => {
        channel.onmessage = ({ data }) => {
          if (data === 'anyone?') channel.postMessage('in use');
          if (data === 'release') void beforeRelease().then(stepAside);
        };
        resolve('granted');
        return new Promise(() => undefined);
      })
      .catch(() => resolve('otherTab'));
  });
}

/** One tab at a time can open the database, and only on HTTPS or localhost. */
export async function claimStorage(beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  if (!isSecureContext) return 'insecurePage';
  const hasSteppedAside = sessionStorage.getItem(STEPPED_ASIDE) !== null;
  sessionStorage.removeItem(STEPPED_ASIDE);
  return hasSteppedAside ? 'otherTab' : holdLock('anyone?', beforeRelease);
}

export const takeOverStorage = (beforeRelease: () => Promise<void>): Promise<StorageClaim> =>
  holdLock('release', beforeRelease);

/**
 * The last page's worker can hold the files a moment longer than its lock, and SQLite's web build never recovers
 * from a failed start. So the page starts again.
 */
export async function whenFilesAreFree<T>(open: () => Promise<T>): Promise<T> {
  const restarts = Number(sessionStorage.getItem(RESTARTS));
  sessionStorage.removeItem(RESTARTS);
  try {
    return await open();
  } catch (error) {
    const isBusy = /NoModificationAllowed|Access Handle|Invalid VFS state/.test(String(error));
    if (!isBusy || restarts >= MOST_RESTARTS) throw error;
    sessionStorage.setItem(RESTARTS, String(restarts + 1));
    return new Promise(() => setTimeout(() => location.reload(), RESTART_AFTER_MS));
  }
}
