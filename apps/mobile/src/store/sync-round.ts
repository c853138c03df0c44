import { LIMITS, pullReplySchema, pushReplySchema, type Change } from '@multisport/shared/records';
import type { AxiosInstance } from 'axios';
import { readRoute, ROUTES } from '@/db/queries';
import { describeApiError } from './api-error';
import { LINKS_TO_END, SYNC_POSITION, type Replica } from './replica';

/** Small enough to cross a poor mobile connection before the request times out. */
const BATCH_CHARS = 1_000_000;
const PULL_PAGE = 1000;
const ROUTE_TIMEOUT_MS = 300_000;
/** An offset within the time that a request takes is not worth a disk write. */
const CLOCK_TOLERANCE_MS = 1000;

export interface SyncParts {
  replica: Replica;
  http: AxiosInstance;
  deviceId: string;
}

export const sendableChanges = (replica: Replica): Change[] =>
  [...replica.state.outbox.values()]
    .filter(({ refusal }) => refusal === undefined)
    .map(({ change }) => change);

function nextBatch(changes: readonly Change[]): Change[] {
  let chars = 0;
  const end = changes.findIndex((change, index) => {
    chars += JSON.stringify(change).length;
    return index === LIMITS.pushChanges || (index > 0 && chars > BATCH_CHARS);
  });
  return end < 0 ? [...changes] : changes.slice(0, end);
}

/** Sends what no retry could get accepted, such as an oversized record, to the user instead of round again. */
async function holdIfRefused(replica: Replica, changes: Change[], send: () => Promise<void>): Promise<void> {
  try {
    await send();
  } catch (error) {
    const { status, message } = describeApiError(error);
    if (![400, 403, 413, 422].includes(status ?? 0)) throw error;
    replica.settle(
      changes,
      changes.map(({ id }) => ({ id, code: 'invalid', message })),
    );
  }
}

/** Before any more is pushed, since a link that a restore revived would show it to a former coach. */
async function endLinksAgain({ replica, http }: SyncParts): Promise<void> {
  for (const id of replica.linkIdsToEnd) {
    // 403 and 404 are links that were made after the backup.
    await http.delete(`/links/${id}`, { validateStatus: (status) => [200, 403, 404].includes(status) });
    replica.setDeviceValue(LINKS_TO_END, replica.linkIdsToEnd.slice(1));
  }
}

/** True when the server turns out to have been restored, and everything has been queued again. */
async function noteServer(
  parts: SyncParts,
  { serverTime, epoch, cursor = Infinity }: { serverTime: number; epoch: string; cursor?: number },
): Promise<boolean> {
  const { replica } = parts;
  const { position } = replica;
  const clockOffsetMs = serverTime - replica.deviceNowMs();
  if (position.epoch === undefined || Math.abs(clockOffsetMs - position.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    replica.setDeviceValue(SYNC_POSITION, { ...position, clockOffsetMs, epoch: position.epoch ?? epoch });
  }
  // A cursor goes back only where a backup was restored without a new epoch.
  if (replica.position.epoch === epoch && cursor >= position.cursor) return false;
  await replica.resendEverything(epoch);
  await endLinksAgain(parts);
  return true;
}

const sendableRecords = (replica: Replica): Change[] =>
  sendableChanges(replica).filter(({ collection }) => collection !== ROUTES);

async function pushRecords(parts: SyncParts): Promise<void> {
  const { replica, http, deviceId } = parts;
  for (let waiting = sendableRecords(replica); waiting.length > 0; waiting = sendableRecords(replica)) {
    const changes = nextBatch(waiting);
    await holdIfRefused(replica, changes, async () => {
      const reply = pushReplySchema.parse((await http.post('/sync/push', { deviceId, changes })).data);
      replica.settle(changes, reply.rejected);
      await noteServer(parts, { ...reply, cursor: reply.cursorBefore });
    });
  }
}

/** Stops early where the server turns out to have been restored, and then gives false. */
async function pullRecords(parts: SyncParts): Promise<boolean> {
  const { replica, http } = parts;
  for (;;) {
    const params = { cursor: replica.position.cursor, limit: PULL_PAGE };
    const reply = pullReplySchema.parse((await http.get('/sync/pull', { params })).data);
    // The network outruns the disk, and what the user saves meanwhile would wait behind every unwritten page.
    await replica.disk.flush();
    if (await noteServer(parts, reply)) return false;
    const { position } = replica;
    const hasCaughtUp = position.hasCaughtUp || !reply.hasMore;
    if (reply.cursor !== position.cursor || hasCaughtUp !== position.hasCaughtUp) {
      replica.adoptPulled(reply.changes, { ...position, cursor: reply.cursor, hasCaughtUp });
    }
    if (!reply.hasMore) return true;
  }
}

function uploadRoute({ replica, http }: SyncParts, change: Change): Promise<void> {
  const path = `/routes/${change.id}`;
  const isOnServer = async (): Promise<boolean> =>
    (await http.head(path, { validateStatus: (status) => status === 200 || status === 404 })).status === 200;
  return holdIfRefused(replica, [change], async () => {
    // A Route never changes, and after a restore the server lacks few of them.
    const route =
      change.data ?? ((await isOnServer()) ? undefined : await readRoute(replica.disk, change.id));
    if (route) await http.put(path, route, { timeout: ROUTE_TIMEOUT_MS });
    replica.settle([change], []);
  });
}

/**
 * Pushes every record, then pulls. That order matters: an edit that a pull passes over has then never been sent,
 * so its push is sure to bring back the server's verdict. Routes go last and one at a time, so that a slow one holds
 * up no record.
 */
export async function syncRound(parts: SyncParts): Promise<void> {
  await endLinksAgain(parts);
  for (;;) {
    await pushRecords(parts);
    if (!(await pullRecords(parts))) continue;
    const route = sendableChanges(parts.replica).find(({ collection }) => collection === ROUTES);
    if (!route) return;
    await uploadRoute(parts, route);
  }
}
