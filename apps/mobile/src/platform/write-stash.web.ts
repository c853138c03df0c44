import type { StashedWrites, WriteStash } from '@/db/write-stash';
import { onLeave } from './leaving';

/** A closing page takes SQLite's worker with it. Local storage is the one place that it can still write to. */
export function writeStashOf(userId: string): WriteStash {
  const key = `multisport.unwritten.${userId}`;
  return {
    onLeave,
    read: () => (JSON.parse(localStorage.getItem(key) ?? 'null') as StashedWrites | null) ?? undefined,
    clear: () => localStorage.removeItem(key),
    keep(writes) {
      try {
        localStorage.setItem(key, JSON.stringify(writes));
      } catch {
        // Past the browser's few megabytes, the file is left as its last whole transaction made it.
      }
    },
  };
}
