export type StorageClaim = 'granted' | 'otherTab' | 'insecurePage';

/** A phone runs one copy of the app, so its storage is always its own. */
export async function claimStorage(_beforeRelease: () => Promise<void>): Promise<StorageClaim> {
  return 'granted';
}

export const takeOverStorage = (beforeRelease: () => Promise<void>): Promise<StorageClaim> =>
  claimStorage(beforeRelease);

export const whenFilesAreFree = <T>(open: () => Promise<T>): Promise<T> => open();
