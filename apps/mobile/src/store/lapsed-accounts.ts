import { LIMITS, type SignInReply } from '@multisport/shared/records';
import { deleteAccountFile, openAccountFile } from '@/db/account-file';
import { inheritFile } from '@/db/inherit-file';
import { createPreferences } from '@/platform/preferences';
import { whenFilesAreFree } from '@/platform/storage-claim';

interface LapsedAccount {
  serverUrl: string;
  email: string;
  userId: string;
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

async function lapsedOn(serverUrl: string): Promise<LapsedAccount[]> {
  await lapsed.persist.rehydrate();
  return lapsed.getState().accounts.filter((account) => account.serverUrl === serverUrl);
}

/** For a sign-in to ask which of them were deleted. */
export const heldAccountIds = async (serverUrl: string): Promise<string[]> =>
  (await lapsedOn(serverUrl)).map(({ userId }) => userId).slice(-LIMITS.heldAccounts);

/**
 * A copy is erased only on the server's word that its account was deleted. Otherwise an address that signs in under
 * a new id was lost in a restore, and the new account inherits what may be the only copy.
 */
export async function reclaimLapsed(
  serverUrl: string,
  { user, deletedAccountIds = [] }: SignInReply,
): Promise<void> {
  for (const { userId, email } of await lapsedOn(serverUrl)) {
    const wasDeleted = deletedAccountIds.includes(userId);
    if (!wasDeleted && email !== user.email) continue;
    if (!wasDeleted && userId !== user.id) await passOn(userId, user.id);
    forget(userId);
    if (userId !== user.id) await whenFilesAreFree(() => deleteAccountFile(userId));
  }
}
