import { PHONE_RETURN_URL, type ReturnPlace } from '@multisport/shared/connections';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_PLACE: ReturnPlace = 'phone';

/** Shows a provider's sign-in page, and gives what it sends back. Nothing if it was closed. */
export async function openProviderSignIn(
  url: string,
): Promise<{ state?: string; code?: string } | undefined> {
  const result = await openAuthSessionAsync(url, PHONE_RETURN_URL);
  return result.type === 'success' ? (parse(result.url).queryParams ?? undefined) : undefined;
}
