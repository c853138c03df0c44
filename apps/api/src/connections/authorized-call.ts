import type { Call, Connector, Grant } from './connector';
import { GrantRefused, type ProviderFailure } from './provider-http';

const REFRESH_AHEAD_MS = 60_000;

interface Keeper {
  nowMs(): number;
  /** Stores a refreshed grant. It is not used until this is done, since the old one is already spent. */
  keep(grant: Grant): Promise<unknown>;
}

/** Refreshes ahead of expiry, or once on a refusal. Only the holder of a connection's lease may pass a `keeper`. */
export function authorizedCall(connector: Connector, first: Grant, keeper?: Keeper): Call {
  let grant = first;
  const refresh = async (): Promise<boolean> => {
    if (!keeper || !grant.refreshToken || !connector.oauth?.refresh) return false;
    const fresh = await connector.oauth.refresh(grant.refreshToken);
    grant = { ...fresh, refreshToken: fresh.refreshToken ?? grant.refreshToken };
    await keeper.keep(grant);
    return true;
  };

  return async (path, { query = {}, method } = {}) => {
    const url = new URL(connector.apiUrl + path);
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(name, value);
    const send = (): Promise<unknown> =>
      connector.http
        .json(url, { method, headers: { authorization: connector.authorization(grant) } })
        .catch((error: ProviderFailure) => {
          if (error.status !== 404) throw error;
        });

    const isDue = keeper && (grant.expiresMs ?? Infinity) < keeper.nowMs() + REFRESH_AHEAD_MS;
    const isFresh = isDue && (await refresh());
    return send().catch(async (error: unknown) => {
      if (error instanceof GrantRefused && !isFresh && (await refresh())) return send();
      throw error;
    });
  };
}
