import { existsSync, watch } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Outcome } from '../billing/orders';
import { logFault } from '../core/log-fault';
import { isFolderHeld } from '../db/folder-lock';
import { type Errand, errandSchema } from './errands';

// A running server is the only process that may open the embedded database, and no route may set a tier.
// So the operator's command hands its errand over as a file in DATA_DIR, which only the operator can write.

const PICK_UP_MS = 3000;
const POLL_MS = 50;
const NO_ANSWER = { isDone: false, message: 'The server began this but did not finish. See its log.' };

const boxIn = (dataDir: string): string => join(dataDir, 'orders');
const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );

async function writeWhole(path: string, value: unknown): Promise<void> {
  await writeFile(`${path}.part`, JSON.stringify(value));
  await rename(`${path}.part`, path);
}

export async function takeErrands(
  dataDir: string,
  handle: (errand: Errand) => Promise<Outcome>,
): Promise<void> {
  const box = boxIn(dataDir);
  await rm(box, { recursive: true, force: true });
  await mkdir(box, { mode: 0o700 });
  const takeAll = async (): Promise<void> => {
    for (const name of (await readdir(box)).filter((file) => file.endsWith('.order'))) {
      const path = join(box, name);
      // Renaming claims it: of the server and a command that has given up, only one succeeds.
      if (!(await succeeds(rename(path, `${path}.taken`)))) continue;
      try {
        const errand = errandSchema.parse(JSON.parse(await readFile(`${path}.taken`, 'utf8')));
        await writeWhole(`${path}.answer`, await handle(errand));
      } finally {
        await rm(`${path}.taken`);
      }
    }
  };
  watch(
    box,
    { persistent: false },
    () => void takeAll().catch((error: unknown) => logFault('Errands', error)),
  );
}

/** Gives nothing when no server is running on the folder. */
export async function handOver(dataDir: string, errand: Errand): Promise<Outcome | undefined> {
  const path = join(boxIn(dataDir), `${crypto.randomUUID()}.order`);
  if (!(await isFolderHeld(dataDir)) || !(await succeeds(writeWhole(path, errand)))) return undefined;
  for (let waitedMs = 0; existsSync(path); waitedMs += POLL_MS) {
    if (waitedMs >= PICK_UP_MS && (await succeeds(rm(path)))) return undefined;
    await sleep(POLL_MS);
  }
  while (existsSync(`${path}.taken`) && (await isFolderHeld(dataDir))) await sleep(POLL_MS);
  if (!existsSync(`${path}.answer`)) return NO_ANSWER;
  const answer = await readFile(`${path}.answer`, 'utf8');
  await rm(`${path}.answer`);
  return JSON.parse(answer) as Outcome;
}
