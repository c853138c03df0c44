import type {
  Change,
  Collection,
  PullReply,
  PushReply,
  RecordOf,
  SignInReply,
  User,
} from '@multisport/shared/records';
import { Clock } from '../core/clock';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else the text. */
  body: Body;
}

/** Calls the API. `path` is under its base, as in `/health`. Bytes are sent as they are, anything else as JSON. */
export async function callApi<Body = unknown>(
  { url, token }: { url: string; token?: string },
  method: string,
  path: string,
  body?: unknown,
): Promise<Reply<Body>> {
  const isBytes = body instanceof Uint8Array;
  const response = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': `application/${isBytes ? 'octet-stream' : 'json'}` }),
    },
    body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const { status, headers } = response;
  return { status, headers, body: (await (isJson ? response.json() : response.text())) as Body };
}

export function bodyOf<Body>({ status, body }: Reply<Body>): Body {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** One signed-in device. */
export class TestClient {
  readonly token: string;
  readonly user: User;
  private readonly deviceId = crypto.randomUUID();
  private lastStampMs = 0;

  constructor(
    readonly url: string,
    signedIn: SignInReply,
    private readonly clock = new Clock(),
  ) {
    ({ token: this.token, user: this.user } = signedIn);
  }

  request<Body = unknown>(method: string, path: string, body?: unknown): Promise<Reply<Body>> {
    return callApi(this, method, path, body);
  }

  async push(changes: readonly unknown[], deviceId: string = this.deviceId): Promise<PushReply> {
    return bodyOf(await this.request('POST', '/sync/push', { deviceId, changes }));
  }

  /** Every page from the cursor on, as one reply. */
  async pull(cursor = 0): Promise<PullReply> {
    const changes: Change[] = [];
    for (let from = cursor; ;) {
      const page = bodyOf(await this.request<PullReply>('GET', `/sync/pull?cursor=${from}`));
      changes.push(...page.changes);
      if (!page.hasMore) return { ...page, changes };
      from = page.cursor;
    }
  }

  /** A change stamped later than any before it from this device. Without data it deletes. */
  change(collection: Collection, id: string, data?: object): Change {
    this.lastStampMs = Math.max(this.clock.nowMs(), this.lastStampMs + 1);
    return {
      collection,
      id,
      updatedAt: this.lastStampMs,
      ...(data ? { data: { ...data } } : { deleted: true }),
    };
  }

  /** Pushes records, and throws if any is refused. */
  async save<C extends Collection>(collection: C, ...records: RecordOf<C>[]): Promise<void> {
    const { rejected } = await this.push(records.map((record) => this.change(collection, record.id, record)));
    if (rejected.length > 0) throw new Error(`The server refused ${JSON.stringify(rejected)}`);
  }

  /** What the server holds of a collection. */
  async records<C extends Collection>(collection: C): Promise<RecordOf<C>[]> {
    const { changes } = await this.pull();
    return changes.flatMap((change) =>
      change.collection === collection && change.data ? [change.data as RecordOf<C>] : [],
    );
  }
}

/** Signs in as a user does, with the code from the mail. */
export async function signInByCode(
  url: string,
  email: string,
  readCode: (email: string) => string | Promise<string>,
  clock?: Clock,
): Promise<TestClient> {
  bodyOf(await callApi({ url }, 'POST', '/auth/signin', { email }));
  const code = await readCode(email);
  return new TestClient(url, bodyOf(await callApi({ url }, 'POST', '/auth/signin', { email, code })), clock);
}
