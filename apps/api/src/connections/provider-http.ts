import pThrottle from 'p-throttle';

/** A call that failed. The message is fit to show and to log: it holds no address, token or reply. */
export class ProviderFailure extends Error {
  constructor(
    message: string,
    readonly status?: number,
    /** On a 429, how long the provider asks to be left alone. */
    readonly waitSec?: number,
  ) {
    super(message);
  }
}

/** The provider no longer accepts the grant, and only the user can give a new one. */
export class GrantRefused extends ProviderFailure {}

export interface ProviderRules {
  name: string;
  /** Kept under the provider's own limit, for all users together. */
  pace: { limit: number; interval: number };
  /** The statuses by which it refuses a token. */
  refusals: readonly number[];
}

export interface HttpLimits {
  timeoutSec: number;
  /** The server is stopping. */
  stopped: AbortSignal;
}

const WAIT_HEADERS = ['retry-after', 'x-ratelimit-reset', 'ratelimit-reset'];
const WAIT_SEC = { usual: 60, most: 86_400 };

function waitSecOf(headers: Headers): number {
  const stated = WAIT_HEADERS.map((name) => Number.parseFloat(headers.get(name) ?? '')).find(
    (sec) => sec > 0,
  );
  return Math.min(stated ?? WAIT_SEC.usual, WAIT_SEC.most);
}

/** One provider's calls: paced, timed out, and with every failure as a `ProviderFailure`. */
export class ProviderHttp {
  readonly name: string;
  private readonly takeTurn: () => Promise<void>;

  constructor(
    private readonly rules: ProviderRules,
    private readonly limits: HttpLimits,
  ) {
    this.name = rules.name;
    this.takeTurn = pThrottle({ ...rules.pace, signal: limits.stopped })(async () => undefined);
  }

  async json(url: string | URL, init: RequestInit & { headers?: Record<string, string> }): Promise<unknown> {
    const { name, refusals } = this.rules;
    const { status, headers, text } = await this.send(url, init).catch(() => {
      throw new ProviderFailure(`${name} did not answer.`);
    });
    if (refusals.includes(status)) throw new GrantRefused(`${name} no longer allows access.`, status);
    if (status === 429)
      throw new ProviderFailure(`${name} is busy and asked us to wait.`, status, waitSecOf(headers));
    if (status >= 300) throw new ProviderFailure(`${name} answered with an error (${status}).`, status);
    try {
      return text ? JSON.parse(text) : undefined;
    } catch {
      throw this.unreadable();
    }
  }

  /** An OAuth token request, which refuses a code or a refresh token with 400 as well as 401. */
  token(url: string, form: Record<string, string>, headers?: Record<string, string>): Promise<unknown> {
    return this.json(url, { method: 'POST', headers, body: new URLSearchParams(form) }).catch(
      (error: ProviderFailure) => {
        throw error.status === 400 ? new GrantRefused(`${this.name} no longer allows access.`, 400) : error;
      },
    );
  }

  unreadable(): ProviderFailure {
    return new ProviderFailure(`${this.name} sent a reply that could not be read.`);
  }

  private async send(
    url: string | URL,
    init: RequestInit & { headers?: Record<string, string> },
  ): Promise<{ status: number; headers: Headers; text: string }> {
    await this.takeTurn();
    const ending = new AbortController();
    const end = (): void => ending.abort();
    const timer = setTimeout(end, this.limits.timeoutSec * 1000);
    // A token request runs to its end, since the provider may already have spent the old refresh token.
    if (init.method !== 'POST') this.limits.stopped.addEventListener('abort', end);
    try {
      const headers = { accept: 'application/json', ...init.headers };
      const response = await fetch(url, { ...init, headers, redirect: 'error', signal: ending.signal });
      return { status: response.status, headers: response.headers, text: await response.text() };
    } finally {
      clearTimeout(timer);
      this.limits.stopped.removeEventListener('abort', end);
    }
  }
}
