import { randomBytes } from 'node:crypto';
import {
  PHONE_RETURN_URL,
  type Provider,
  type ReturnPlace,
  type Source,
} from '@multisport/shared/connections';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { SETTINGS, type Settings } from '../core/settings';
import { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { API_BASE } from '../http/endpoint';
import { Connections } from './connections';
import type { OAuth } from './connector';
import { Connectors } from './connectors/connectors';
import { oauthStates } from './tables';

const STATE_MS = 10 * 60_000;
const START_AGAIN = 'This sign-in has run out or was started by another account. Connect again.';

/**
 * The provider's redirect only hands the code back to the app, which finishes with its own token. A sign-in link that
 * is passed to someone else therefore connects nothing.
 */
@Injectable()
export class OAuthFlow {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Connections) private readonly connections: Connections,
    @Inject(Connectors) private readonly connectors: Connectors,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  /** Gives the provider's sign-in page. `origin` is where this server was reached. */
  async start(userId: string, provider: Provider, returnTo: ReturnPlace, origin: string): Promise<string> {
    const { authorizeUrl, clientId, scope } = this.oauthOf(provider);
    const redirectUri = new URL(`${API_BASE}/connections/callback`, this.settings.PUBLIC_URL ?? origin).href;
    const started = {
      state: randomBytes(16).toString('hex'),
      redirectUri,
      returnTo,
      expiresMs: this.clock.nowMs() + STATE_MS,
    };
    await this.database.db
      .insert(oauthStates)
      .values({ userId, provider, ...started })
      .onConflictDoUpdate({ target: [oauthStates.userId, oauthStates.provider], set: started });
    const url = new URL(authorizeUrl);
    url.search = String(
      new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        scope,
        state: started.state,
      }),
    );
    return url.href;
  }

  /** Where in the app the browser goes next. There is no code when the user has said no. */
  async appAddress({ state, code }: { state: string; code?: string }): Promise<string> {
    const [started] = await this.database.db.select().from(oauthStates).where(eq(oauthStates.state, state));
    const query = new URLSearchParams({ state, ...(code && { code }) });
    return `${started?.returnTo === 'phone' ? PHONE_RETURN_URL : '/connections'}?${query}`;
  }

  async finish(userId: string, state: string, code: string): Promise<Source> {
    // Spent before the exchange, since Polar deletes every token of a code that is used twice.
    const [started] = await this.database.db
      .delete(oauthStates)
      .where(
        and(
          eq(oauthStates.state, state),
          eq(oauthStates.userId, userId),
          gt(oauthStates.expiresMs, this.clock.nowMs()),
        ),
      )
      .returning();
    if (!started) throw new ApiError(400, 'invalid_state', START_AGAIN);
    const oauth = this.oauthOf(started.provider);
    return this.connections.connectWith(
      userId,
      started.provider,
      'The sign-in was refused. Connect again.',
      () => oauth.exchange(code, started.redirectUri, userId),
    );
  }

  private oauthOf(provider: Provider): OAuth {
    const { oauth } = this.connectors.require(provider);
    if (!oauth) throw new ApiError(400, 'invalid', `Connect ${provider} with an API key.`);
    return oauth;
  }
}
