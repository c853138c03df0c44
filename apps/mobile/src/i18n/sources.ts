import { providerField } from '@multisport/shared/connections';
import { connectionsText as t } from './en/connections';

/** With the device where it is another maker's, whose terms ask for the credit. An unknown source keeps its own name. */
export function sourceName(source: string, device?: string): string {
  const provider = providerField.safeParse(source).data;
  const name = provider ? t(provider) : source;
  if (!device) return name;
  return device.startsWith(name) ? device : t('via', { device, source: name });
}

/** Nothing for what came from no connection. */
export function sourceCredit({
  provider,
  deviceName,
}: {
  provider?: string;
  deviceName?: string;
}): string | undefined {
  const known = providerField.safeParse(provider).data;
  return known && t('credit', { source: sourceName(known, deviceName) });
}
