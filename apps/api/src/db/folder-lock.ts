import { readdir, rm, stat, unlink, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { StartupError } from '../core/settings';

const STALE_MS = 15_000;
const TOUCH_MS = 1000;
const POLL_MS = 200;
/** A holder that keeps touching the lock is alive, so waiting for it to go stale is no use. */
const TOUCHES_OF_A_LIVE_HOLDER = 3;
const HOLDER_PREFIX = `held-by-${hostname()}-`;

function hasEnded(pid: number): boolean {
  try {
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

const holdersOf = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => name.startsWith(HOLDER_PREFIX));

/** Spares a restart after a crash the wait for the lock to go stale. */
async function clearDeadHolder(folder: string, lockfilePath: string): Promise<void> {
  for (const holder of await holdersOf(folder)) {
    if (!hasEnded(Number(holder.slice(HOLDER_PREFIX.length)))) continue;
    // Of two that start together only one can remove the name, and only that one breaks the lock.
    const isOurs = await unlink(join(folder, holder)).then(
      () => true,
      () => false,
    );
    if (isOurs) await rm(lockfilePath, { recursive: true, force: true });
  }
}

export const isFolderHeld = (folder: string): Promise<boolean> =>
  lockfile.check(folder, { lockfilePath: join(folder, 'lock'), stale: STALE_MS });

/** Two processes on one embedded database silently lose commits. Gives the function that unlocks. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lockfilePath = join(folder, 'lock');
  const touches = new Set<number | undefined>();
  while (touches.size < TOUCHES_OF_A_LIVE_HOLDER) {
    await clearDeadHolder(folder, lockfilePath);
    try {
      const release = await lockfile.lock(folder, { lockfilePath, stale: STALE_MS, update: TOUCH_MS });
      const holder = join(folder, `${HOLDER_PREFIX}${process.pid}`);
      for (const earlier of await holdersOf(folder)) await rm(join(folder, earlier), { force: true });
      await writeFile(holder, '');
      return async () => {
        await rm(holder, { force: true });
        await release();
      };
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    }
    touches.add((await stat(lockfilePath).catch(() => undefined))?.mtimeMs);
    await sleep(POLL_MS);
  }
  throw new StartupError(`Another server is using ${folder}. Stop it, or set another DATA_DIR.`);
}
