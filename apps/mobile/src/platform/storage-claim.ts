export type StorageClaim = 'granted' | 'otherTab' | 'insecurePage';

/** A phone runs one copy of the app, so its storage is always its own. */
export async function claimStorage(_beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  return 'granted';
}

export const takeOverStorage = claimStorage;

/** Whether the app is starting again to get at its storage, which never helps on a phone. */
export const restartStorage = (): boolean => false;
