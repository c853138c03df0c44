import { mkdir } from 'node:fs/promises';
import { type Settings, StartupError } from '../core/settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

/** Opens and migrates the database that the settings name. */
export async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings): Promise<Database> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new StartupError(`DATA_DIR: ${error.message}`);
  });
  return DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR);
}
