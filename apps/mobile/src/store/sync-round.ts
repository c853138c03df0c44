import { LIMITS, pullReplySchema, pushReplySchema, type Change } from '@multisport/shared/records';
import type { AxiosInstance } from 'axios';
import { describeApiError } from './api-error';
import { SYNC_POSITION, type Replica } from './replica';
import { ROUTES } from './replica-state';

/** Small enough to cross a poor mobile connection before the request times out. */
const BATCH_CHARS = 1_000_000;
const PULL_PAGE = 1000;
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

/** True when the server turns out to have been restored, and everything has been queued again. */
async function noteServer(
  replica: Replica,
  { serverTime, epoch }: { serverTime: number; epoch: string },
): Promise<boolean> {
  const { position } = replica;
  const clockOffsetMs = serverTime - replica.deviceNowMs();
  if (position.epoch === undefined || Math.abs(clockOffsetMs - position.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    replica.setDeviceValue(SYNC_POSITION, { ...position, clockOffsetMs, epoch: position.epoch ?? epoch });
  }
  if (replica.position.epoch === epoch) return false;
  await replica.resendEverything(epoch);
  return true;
}

async function push({ replica, http, deviceId }: SyncParts): Promise<void> {
  for (let waiting = sendableChanges(replica); waiting.length > 0; waiting = sendableChanges(replica)) {
    const records = nextBatch(waiting.filter(({ collection }) => collection !== ROUTES));
    const changes = records.length > 0 ? records : waiting.slice(0, 1);
    await holdIfRefused(replica, changes, async () => {
      if (records.length === 0) {
        await http.put(`/routes/${changes[0]?.id}`, changes[0]?.data, { timeout: 300_000 });
        return replica.settle(changes, []);
      }
      const reply = pushReplySchema.parse((await http.post('/sync/push', { deviceId, changes })).data);
      replica.settle(changes, reply.rejected);
      await noteServer(replica, reply);
    });
  }
}

/**
 * Pushes the whole outbox, then pulls. That order matters: an edit that a pull passes over has then never been
 * sent, so its push is sure to bring back the server's verdict.
 */
export async function syncRound(parts: SyncParts): Promise<void> {
  const { replica, http } = parts;
  await push(parts);
  for (;;) {
    const params = { cursor: replica.position.cursor, limit: PULL_PAGE };
    const reply = pullReplySchema.parse((await http.get('/sync/pull', { params })).data);
    if (await noteServer(replica, reply)) return syncRound(parts);
    const { position } = replica;
    const hasCaughtUp = position.hasCaughtUp || !reply.hasMore;
    if (reply.cursor !== position.cursor || hasCaughtUp !== position.hasCaughtUp) {
      replica.adoptPulled(reply.changes, { ...position, cursor: reply.cursor, hasCaughtUp });
    }
    if (!reply.hasMore) return;
  }
}
