import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '@/platform/server-address';

export interface Credentials {
  token: string;
  userId: string;
  serverUrl: string;
}

/** Which server is called, and as whom. `isRefused` means that it answered 401. */
export const useConnection = create<{ serverUrl: string; token?: string; isRefused?: boolean }>(() => ({
  serverUrl: DEFAULT_SERVER_URL,
}));

/** The full address of a path on the server, such as a video's. */
export const serverUrlOf = (path: string): string => useConnection.getState().serverUrl + path;

export function authorization(): { Authorization?: string } {
  const { token } = useConnection.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A late 401 for an earlier sign-in must not end this one. */
export function noteStatus(status: number | undefined, sentAuthorization: unknown): void {
  if (status === 401 && sentAuthorization && sentAuthorization === authorization().Authorization)
    useConnection.setState({ isRefused: true });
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
    if (isAxiosError(error)) noteStatus(error.response?.status, error.config?.headers.get('Authorization'));
    throw error;
  });
}

watchForRefusal(api);
