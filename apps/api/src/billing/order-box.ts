import { watch } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { orderSchema, type Order, type Outcome } from './orders';

// A running server is the only process that may open the embedded database, and no route may set a tier.
// So the operator's command hands its order over as a file in DATA_DIR, which only the operator can write.

const PICK_UP_MS = 1500;
const ANSWER_MS = 30_000;
const POLL_MS = 50;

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

export async function takeOrders(dataDir: string, handle: (order: Order) => Promise<Outcome>): Promise<void> {
  const box = boxIn(dataDir);
  await rm(box, { recursive: true, force: true });
  await mkdir(box, { mode: 0o700 });
  const takeAll = async (): Promise<void> => {
    for (const name of (await readdir(box)).filter((file) => file.endsWith('.order'))) {
      const path = join(box, name);
      // Renaming claims it: of the server and a command that has given up, only one succeeds.
      if (!(await succeeds(rename(path, `${path}.taken`)))) continue;
      const order = orderSchema.parse(JSON.parse(await readFile(`${path}.taken`, 'utf8')));
      await writeWhole(`${path}.answer`, await handle(order));
      await rm(`${path}.taken`);
    }
  };
  watch(box, { persistent: false }, () => void takeAll().catch(console.error));
}

/** Gives nothing when no server is running on the folder. */
export async function handOver(dataDir: string, order: Order): Promise<Outcome | undefined> {
  const path = join(boxIn(dataDir), `${crypto.randomUUID()}.order`);
  if (!(await succeeds(writeWhole(path, order)))) return undefined;
  for (let waitedMs = 0; waitedMs < ANSWER_MS; waitedMs += POLL_MS) {
    const answer = await readFile(`${path}.answer`, 'utf8').catch(() => undefined);
    if (answer) return rm(`${path}.answer`).then(() => JSON.parse(answer) as Outcome);
    if (waitedMs === PICK_UP_MS && (await succeeds(rm(path)))) return undefined;
    await sleep(POLL_MS);
  }
  return { isDone: false, message: 'The server took the order but did not answer. See its log.' };
}
