import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

/** Injects the server's secret, a string that stays the same across restarts. */
export const SECRET = Symbol('secret');

export const secretFileOf = (settings: Settings): string => join(settings.DATA_DIR, 'secret');

export function readSecret(settings: Settings): string | undefined {
  const file = secretFileOf(settings);
  return settings.SECRET ?? (existsSync(file) ? readFileSync(file, 'utf8') : undefined);
}

export function writeSecret(settings: Settings, secret: string): void {
  const draft = `${secretFileOf(settings)}.${process.pid}`;
  writeFileSync(draft, secret, { mode: 0o600, flush: true });
  renameSync(draft, secretFileOf(settings));
}

export function loadSecret(settings: Settings): string {
  const secret = readSecret(settings);
  if (secret !== undefined) return secret;
  writeSecret(settings, randomBytes(32).toString('base64url'));
  return loadSecret(settings);
}
