import { ACCOUNT_DELETED, errorReplySchema } from '@multisport/shared/records';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '@/platform/server-address';

export interface Credentials {
  token: string;
  userId: string;
  serverUrl: string;
}

/** Why a server answers 401. */
export type Refusal = 'expired' | 'deleted';

/** Which server is called, and as whom. */
export const useConnection = create<{ serverUrl: string; token?: string; refusal?: Refusal }>(() => ({
  serverUrl: DEFAULT_SERVER_URL,
}));

/** The full address of a path on the server, such as a video's. */
export const serverUrlOf = (path: string): string => useConnection.getState().serverUrl + path;

export function authorization(): { Authorization?: string } {
  const { token } = useConnection.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A late 401 for an earlier sign-in must not end this one. */
export function noteStatus(status: number | undefined, data: unknown, sentAuthorization: unknown): void {
  if (status !== 401 || !sentAuthorization || sentAuthorization !== authorization().Authorization) return;
  const isDeleted = errorReplySchema.safeParse(data).data?.error.code === ACCOUNT_DELETED;
  useConnection.setState({ refusal: isDeleted ? 'deleted' : 'expired' });
}

/** Paths are relative to `/api`. */
export const api = axios.create({ timeout: 20_000 });

api.interceptors.request.use(
  (request) => {
    request.baseURL = serverUrlOf('/api');
    request.headers.set(authorization(), false);
    return request;
  },
  undefined,
  { synchronous: true },
);

export function watchForRefusal(client: AxiosInstance): void {
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error))
      noteStatus(error.response?.status, error.response?.data, error.config?.headers.get('Authorization'));
    throw error;
  });
}

watchForRefusal(api);
