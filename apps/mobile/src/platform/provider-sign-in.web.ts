import type { ReturnPlace } from '@multisport/shared/connections';

export const RETURN_PLACE: ReturnPlace = 'web';

/** This tab leaves for the provider, and comes back with the answer in its address. */
export async function openProviderSignIn(url: string): Promise<undefined> {
  window.location.assign(url);
}
