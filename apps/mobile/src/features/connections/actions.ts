import {
  SIGN_IN_KINDS,
  type ConnectRequest,
  type Provider,
  type Source,
} from '@multisport/shared/connections';
import { router } from 'expo-router';
import { showToast } from '@/components/ui';
import { connectionsText as t } from '@/i18n/en/connections';
import { healthStore } from '@/platform/health';
import { openProviderSignIn, RETURN_PLACE } from '@/platform/provider-sign-in';
import { api, setDeviceValue, syncNow } from '@/store';
import { READS_HEALTH } from './device-keys';
import { forgetPhoneHealth, uploadPhoneHealth } from './phone-health';

/** The server may wait on a provider, twice over for a sign-in. */
const SLOW = { timeout: 60_000 };

const sayUnreadable = (provider: Provider): void =>
  showToast(t('healthUnavailable', { source: t(provider) }));

export async function connect(provider: Provider, request: ConnectRequest): Promise<void> {
  const kind = SIGN_IN_KINDS[provider];
  if (kind === 'oauth') {
    const { data } = await api.post<{ url: string }>(`/connections/${provider}/authorize`, {
      returnTo: RETURN_PLACE,
    });
    const answer = await openProviderSignIn(data.url);
    if (answer) router.setParams(answer);
    return;
  }
  if (kind === 'phone') {
    const isReadable = await healthStore
      ?.open()
      .then((reader) => reader.requestAccess())
      .catch(() => false);
    if (!isReadable) return sayUnreadable(provider);
  }
  await api.post(`/connections/${provider}`, request, SLOW);
  if (kind === 'phone') setDeviceValue(READS_HEALTH, true);
  await syncNow();
}

export async function finishSignIn(state: string, code: string): Promise<void> {
  await api.post('/connections/grants', { state, code }, SLOW);
  await syncNow();
}

export async function syncSource({ provider, lastSyncAt }: Source): Promise<void> {
  if (SIGN_IN_KINDS[provider] === 'phone') {
    if (!(await uploadPhoneHealth())) return sayUnreadable(provider);
  } else {
    const { data } = await api.post<Source>(`/connections/${provider}/sync`, undefined, SLOW);
    if (data.problem) return showToast(data.problem);
    if (data.lastSyncAt === lastSyncAt) return showToast(t('stillSyncing', { source: t(provider) }));
  }
  await syncNow();
  showToast(t('synced', { source: t(provider) }));
}

export async function disconnect(provider: Provider, eraseData: boolean): Promise<void> {
  await api.delete(`/connections/${provider}`, { ...SLOW, params: { eraseData } });
  if (provider === healthStore?.provider) forgetPhoneHealth();
  await syncNow();
}
