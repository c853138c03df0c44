import type { SignInReply } from '@multisport/shared/records';
import { deleteAccountFile, openAccountFile } from '@/db/account-file';
import { inheritFile } from '@/db/inherit-file';
import { createPreferences } from '@/platform/preferences';
import { whenFilesAreFree } from '@/platform/storage-claim';

interface LapsedAccount {
  serverUrl: string;
  email: string;
  userId: string;
  /** The server's, when this device last reached it. */
  epoch: string | undefined;
}

/** The accounts whose files stay on this device while they are signed out. */
const lapsed = createPreferences<{ accounts: LapsedAccount[] }>('lapsedAccounts', { accounts: [] });

function forget(userId: string): void {
  lapsed.setState(({ accounts }) => ({ accounts: accounts.filter((account) => account.userId !== userId) }));
}

export async function rememberLapsed(account: LapsedAccount): Promise<void> {
  await lapsed.persist.rehydrate();
  forget(account.userId);
  lapsed.setState(({ accounts }) => ({ accounts: [...accounts, account] }));
}

async function passOn(oldId: string, heirId: string): Promise<void> {
  const old = { userId: oldId, file: await whenFilesAreFree(() => openAccountFile(oldId)) };
  const heir = { userId: heirId, file: await openAccountFile(heirId) };
  await inheritFile(old, heir).finally(() => Promise.all([old.file.closeAsync(), heir.file.closeAsync()]));
}

/**
 * The same address signs in under a new id when its account is gone. Under a new epoch a restore lost it, and this
 * device holds the only copy, which the new account inherits. Under the same epoch it was deleted.
 */
export async function reclaimLapsed(serverUrl: string, { user, epoch }: SignInReply): Promise<void> {
  await lapsed.persist.rehydrate();
  const old = lapsed
    .getState()
    .accounts.find((account) => account.serverUrl === serverUrl && account.email === user.email);
  if (!old) return;
  const isGone = old.userId !== user.id;
  if (isGone && old.epoch !== epoch) await passOn(old.userId, user.id);
  forget(old.userId);
  if (isGone) await whenFilesAreFree(() => deleteAccountFile(old.userId));
}
