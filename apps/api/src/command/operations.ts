import { existsSync, statSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';
import { accounts } from '../auth/tables';
import { openBackup } from '../backup/backup-file';
import { loadBackup } from '../backup/load-backup';
import { orderSchema } from '../billing/orders';
import { secretFileOf, writeSecret } from '../core/secret';
import { type Settings, StartupError } from '../core/settings';
import type { Db } from '../db/database';
import { databaseFolderIn } from '../db/embedded';
import { openDatabase } from '../db/open-database';
import { renewEpoch } from '../sync/epoch';
import { handOver } from './errand-box';
import { carryOutErrand, type Errand } from './errands';

const RESEND_NOTE = 'Each device will send its records again when it next syncs.';

async function withDatabase<T>(settings: Settings, work: (db: Db) => Promise<T>): Promise<T> {
  const database = await openDatabase(settings);
  return work(database.db).finally(() => database.close());
}

/** Run in the wrong folder, a command would otherwise make an empty database and report success. */
function requireData({ DATA_DIR, DATABASE_URL }: Settings): void {
  if (DATABASE_URL || existsSync(databaseFolderIn(DATA_DIR))) return;
  throw new StartupError(
    `There is no database in ${resolve(DATA_DIR)}. Set DATA_DIR or DATABASE_URL as the server has them.`,
  );
}

async function runErrand(settings: Settings, errand: Errand): Promise<void> {
  requireData(settings);
  const handed = settings.DATABASE_URL ? undefined : await handOver(settings.DATA_DIR, errand);
  const { isDone, message } =
    handed ?? (await withDatabase(settings, (db) => carryOutErrand(db, settings, errand)));
  if (!isDone) throw new StartupError(message);
  console.log(message);
}

export async function setPro(settings: Settings, given: object): Promise<void> {
  const { data: order, error } = orderSchema.safeParse(given);
  if (error) throw new StartupError(error.issues[0]?.message);
  await runErrand(settings, order);
}

/** Why no backup can go to this absolute path, even with `--force`. */
function obstacleAt(path: string, settings: Settings): string | undefined {
  const isFolder = (one: string): boolean => existsSync(one) && statSync(one).isDirectory();
  if (isFolder(path)) return `${path} is a folder. Name a file in it.`;
  if (!isFolder(dirname(path))) return `There is no folder ${dirname(path)}.`;
  const isServers =
    path === resolve(secretFileOf(settings)) ||
    path.startsWith(resolve(databaseFolderIn(settings.DATA_DIR)) + sep);
  return isServers ? `${path} is part of the server's own data. Name another file.` : undefined;
}

export async function backUp(settings: Settings, file: string, mayReplace: boolean): Promise<void> {
  const obstacle = obstacleAt(resolve(file), settings);
  if (obstacle) throw new StartupError(obstacle);
  if (!mayReplace && existsSync(file)) throw new StartupError(`${file} exists. Add --force to replace it.`);
  await runErrand(settings, { action: 'backup', file: resolve(file) });
}

export async function restore(settings: Settings, file: string, mayReplace: boolean): Promise<void> {
  const backup = await openBackup(file);
  const { secret, createdAt } = backup.header;
  const rows = await withDatabase(settings, async (db) => {
    const held = await db.$count(accounts);
    if (held > 0 && !mayReplace) {
      throw new StartupError(
        `The database is not empty (accounts: ${held}). Add --force to replace all of it.`,
      );
    }
    return loadBackup(db, backup);
  });
  if (settings.SECRET !== secret) writeSecret(settings, secret);
  const place = settings.DATABASE_URL ? 'DATABASE_URL' : resolve(settings.DATA_DIR);
  console.log(`Restored ${rows} rows from the backup of ${createdAt} into ${place}. ${RESEND_NOTE}`);
  if (settings.SECRET && settings.SECRET !== secret) {
    console.log(
      `SECRET differs from the backup's, which is now in ${secretFileOf(settings)}. ` +
        'Unset SECRET or set it to that, or athletes will have to connect their wearables again.',
    );
  }
}

export async function markRestored(settings: Settings): Promise<void> {
  requireData(settings);
  await withDatabase(settings, renewEpoch);
  console.log(`Marked as restored. ${RESEND_NOTE}`);
}
