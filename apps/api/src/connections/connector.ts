import type { ConnectRequest, HealthDay } from '@multisport/shared/connections';
import type { LocalDate } from '@multisport/shared/units';
import type { DeviceActivity } from '../imports/device-activity';
import type { ProviderHttp } from './provider-http';

/** What lets the server read one user's data. It is stored encrypted and never leaves the server. */
export interface Grant extends Pick<ConnectRequest, 'healthDevice'> {
  accessToken: string;
  refreshToken?: string;
  expiresMs?: number;
  providerUserId?: string;
}

/** One part of a sync, which is stored before the next is fetched. */
export interface Haul {
  days?: HealthDay[];
  activities?: Omit<DeviceActivity, 'provider'>[];
}

/** Calls a path under the provider's base as the user. An empty reply and a 404 give undefined. */
export type Call = (
  path: string,
  options?: { query?: Record<string, string | undefined>; method?: 'DELETE' },
) => Promise<unknown>;

export interface SyncWindow {
  call: Call;
  grant: Grant;
  /** Inclusive, in the athlete's zone. */
  from: LocalDate;
  to: LocalDate;
  /** An activity that has arrived before needs no second fetch of its streams. */
  isKnown(externalId: string): boolean;
}

export interface OAuth {
  authorizeUrl: string;
  clientId: string;
  scope: string;
  exchange(code: string, redirectUri: string, userId: string): Promise<Grant>;
  refresh?(refreshToken: string): Promise<Grant>;
  revoke(call: Call, grant: Grant): Promise<unknown>;
}

/** All that differs from one provider to the next. */
export interface Connector {
  http: ProviderHttp;
  apiUrl: string;
  authorization(grant: Grant): string;
  /** Absent where an API key is used. */
  oauth?: OAuth;
  /** A cheap call that shows whether an API key works. */
  check?(call: Call, today: LocalDate): Promise<unknown>;
  read(window: SyncWindow): AsyncGenerator<Haul>;
}

export const bearer = ({ accessToken }: Grant): string => `Bearer ${accessToken}`;
export const basic = (name: string, password: string): string =>
  `Basic ${Buffer.from(`${name}:${password}`).toString('base64')}`;
