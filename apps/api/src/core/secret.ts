import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

/** Injects the server's secret, a string that stays the same across restarts. */
export const SECRET = Symbol('secret');

export function loadSecret(settings: Settings): string {
  if (settings.SECRET) return settings.SECRET;
  const file = join(settings.DATA_DIR, 'secret');
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    renameSync(draft, file);
  }
  return readFileSync(file, 'utf8');
}
