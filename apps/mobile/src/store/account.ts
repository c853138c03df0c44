import type { SignInReply } from '@multisport/shared/records';
import { create } from 'zustand';
import { deleteAccountFile, openAccountFile } from '@/db/account-file';
import { hasJournalEntries } from '@/db/queries';
import { credentialVault } from '@/platform/credentials';
import { newId } from '@/platform/ids';
import { claimStorage, takeOverStorage, whenFilesAreFree, type StorageClaim } from '@/platform/storage-claim';
import { writeStashOf } from '@/platform/write-stash';
import { api, authorization, useConnection, watchForRefusal, type Credentials, type Refusal } from './api';
import { reclaimLapsed, rememberLapsed } from './lapsed-accounts';
import { Replica } from './replica';
import { emptyReplicaState } from './replica-state';
import { SyncLoop } from './sync-loop';
import { startSyncTriggers } from './sync-triggers';

/** The server first waits for each connected provider. */
const DELETION_TIMEOUT_MS = 120_000;

export const useReplicaState = create(emptyReplicaState);

export type AccountPhase =
  | { name: 'launching' }
  | { name: Exclude<StorageClaim, 'granted'> }
  | { name: 'unreadable'; reason: string }
  | { name: 'signedOut'; cause?: Refusal }
  | { name: 'signedIn'; userId: string };

export const useAccountPhase = create<AccountPhase>(() => ({ name: 'launching' }));
const enter = (phase: AccountPhase): void => useAccountPhase.setState(phase, true);

interface OpenAccount {
  userId: string;
  serverUrl: string;
  replica: Replica;
  sync: SyncLoop;
  stopTriggers: () => void;
  requests: AbortController;
}
let current: OpenAccount | undefined;
let closing: Promise<void> = Promise.resolve();

export function openAccount(): Pick<OpenAccount, 'userId' | 'replica' | 'sync'> {
  if (!current) throw new Error('No account is open.');
  return current;
}

const closeListeners = new Set<() => void>();

/** A feature that holds an account's data in memory of its own clears it here, so the next account sees none of it. */
export function onAccountClose(listener: () => void): void {
  closeListeners.add(listener);
}

async function open({ token, userId, serverUrl }: Credentials, user?: SignInReply['user']): Promise<void> {
  const file = await whenFilesAreFree(() => openAccountFile(userId));
  const replica = await Replica.open(file, useReplicaState, () => Date.now(), writeStashOf(userId));
  if (user && !replica.state.records.user.has(userId))
    replica.adoptPulled([{ collection: 'user', id: userId, updatedAt: 0, data: user }], replica.position);
  const deviceId = (replica.state.deviceValues.deviceId as string | undefined) ?? newId();
  if (deviceId !== replica.state.deviceValues.deviceId) replica.setDeviceValue('deviceId', deviceId);
  useConnection.setState({ serverUrl, token }, true);

  // This account's own client, so that no request of its outbox can ever go out under another's token.
  const requests = new AbortController();
  const http = api.create({ baseURL: `${serverUrl}/api`, headers: authorization(), signal: requests.signal });
  watchForRefusal(http);
  const sync = new SyncLoop({ replica, http, deviceId });
  current = {
    userId,
    serverUrl,
    replica,
    sync,
    requests,
    stopTriggers: startSyncTriggers(userId, () => void sync.request()),
  };
  enter({ name: 'signedIn', userId });
}

async function close(account: OpenAccount, cause: Refusal | undefined): Promise<void> {
  const { replica, userId } = account;
  account.stopTriggers();
  account.requests.abort();
  for (const listener of closeListeners) listener();
  // A deleted account's token stays until its file is gone, so that a launch in between finishes the work.
  if (cause !== 'deleted') await credentialVault.clear();
  await account.sync.stop();
  // Unsent writes and a workout in progress wait on this device for the account's return.
  const isDisposable = !cause && replica.state.outbox.size === 0 && !(await hasJournalEntries(replica.disk));
  current = undefined;
  await replica.disk.close();
  if (cause === 'deleted') return deleteAccountFile(userId).finally(credentialVault.clear);
  if (isDisposable) return deleteAccountFile(userId);
  const email = replica.state.records.user.get(userId)?.email ?? '';
  await rememberLapsed({ serverUrl: account.serverUrl, email, userId });
}

/** Without a cause, the user has signed out. */
function endSignIn(cause?: Refusal): void {
  if (!current || useAccountPhase.getState().name !== 'signedIn') return;
  enter({ name: 'signedOut', cause });
  useConnection.setState({ token: undefined, refusal: undefined });
  closing = close(current, cause).catch(() => undefined);
}

useConnection.subscribe(({ refusal }) => refusal && endSignIn(refusal));

const flushDisk = async (): Promise<void> => void (await current?.replica.disk.flush());

function failToOpen(error: unknown): void {
  enter({ name: 'unreadable', reason: error instanceof Error ? error.message : String(error) });
}

async function resume(claim: StorageClaim): Promise<void> {
  if (claim !== 'granted') return enter({ name: claim });
  try {
    const stored = await credentialVault.read();
    if (!stored) return enter({ name: 'signedOut' });
    await open(JSON.parse(stored) as Credentials);
  } catch (error) {
    failToOpen(error);
  }
}

let claimed: Promise<StorageClaim> | undefined;
let launched: Promise<void> | undefined;

export const claimThisDevice = (): Promise<StorageClaim> => (claimed ??= claimStorage(flushDisk));

/** Opens the account that was signed in. A background task awaits this before it writes. */
export const launchAccount = (): Promise<void> => (launched ??= claimThisDevice().then(resume));

export const retryLaunch = (): Promise<void> => resume('granted');

export const launchInThisTab = (): Promise<void> => takeOverStorage(flushDisk).then(resume);

export async function completeSignIn(reply: SignInReply): Promise<void> {
  const { token, user } = reply;
  const credentials = { token, userId: user.id, serverUrl: useConnection.getState().serverUrl };
  try {
    await closing;
    await reclaimLapsed(credentials.serverUrl, reply);
    await credentialVault.write(JSON.stringify(credentials));
    await open(credentials, user);
  } catch (error) {
    failToOpen(error);
  }
}

export function signOut(): void {
  // Offline, the token is forgotten here and lapses on the server by itself.
  api.post('/auth/signout').catch(() => undefined);
  endSignIn();
}

/** Throws, and changes nothing here, unless the server has deleted it. */
export async function deleteAccount(): Promise<void> {
  await api.delete('/account', { timeout: DELETION_TIMEOUT_MS });
  endSignIn('deleted');
}
