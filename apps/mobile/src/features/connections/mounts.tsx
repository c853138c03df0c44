import type { ReactNode } from 'react';
import { onDemand } from '@/components/ui';
import { useAllows } from '@/features/billing';
import { useDeviceValue, useRecords } from '@/store';
import { READS_HEALTH } from './device-keys';

const Banner = onDemand(async () => (await import('./reconnect-banner')).ReconnectBanner);
const PhoneHealthRuntime = onDemand(async () => (await import('./phone-health')).PhoneHealthRuntime);

export function ReconnectBanners(): ReactNode {
  const expired = useRecords('deviceConnection').filter(({ status }) => status === 'expired');
  return (
    useAllows('deviceSync') && expired.map(({ id, provider }) => <Banner key={id} provider={provider} />)
  );
}

/** Uploads from the phone's health store, whichever screen is shown. Mounted once, for a signed-in account. */
export function PhoneHealthHost(): ReactNode {
  const readsHealth = useDeviceValue<boolean>(READS_HEALTH);
  return useAllows('deviceSync') && readsHealth ? <PhoneHealthRuntime /> : null;
}
