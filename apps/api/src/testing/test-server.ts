import { tmpdir } from 'node:os';
import type { Abstract, Type } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { signIns } from '../auth/tables';
import type { Mail, Mailer } from '../core/mailer';
import { readSettings } from '../core/settings';
import type { Database } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { startServer } from '../server';
import { Faults } from './faults';
import { type Snapshot, takeSnapshot } from './snapshot';
import { callApi, type Reply, signInByCode, type TestClient } from './test-client';
import { TestClock } from './test-clock';
import { openTestDatabase } from './test-database';

interface TestServerOptions {
  webDir?: string;
  /** In place of an empty one. */
  database?: Database;
  /** As they would stand in the environment. */
  settings?: Record<string, string>;
}

export interface TestServer {
  url: string;
  clock: TestClock;
  faults: Faults;
  /** Every mail so far. None is really sent. */
  mails: Mail[];
  lastCode(email: string): string;
  /** A new account unless an address is given. */
  signIn(email?: string): Promise<TestClient>;
  /** Calls the API without a token. */
  request<Body = unknown>(method: string, path: string, body?: unknown): Promise<Reply<Body>>;
  /** One of Nest's providers. */
  get<T>(token: Type<T> | Abstract<T> | symbol): T;
  /** Jobs on a timetable run only through this. Enqueued ones run by themselves. */
  runJob(name: string, data?: unknown): Promise<void>;
  /** Moves the clock, and ages every token, whose life follows the system's time. */
  passDays(days: number): Promise<void>;
  backUp(): Promise<Snapshot>;
  close(): Promise<void>;
}

const TEST_SETTINGS = {
  PORT: '0',
  DATA_DIR: tmpdir(),
  SECRET: 'a secret that only tests ever use',
  // The one provider that needs no credentials. No test may reach the real one.
  INTERVALS_API_URL: 'http://127.0.0.1:0',
  SIGNIN_CODES_PER_ADDRESS: '1000000',
  SIGNIN_CALLS_PER_CALLER: '1000000',
};

/** The real server on an empty database: in memory, or on the cluster that TEST_DATABASE_URL names. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const settings = readSettings({ ...TEST_SETTINGS, WEB_DIR: options.webDir, ...options.settings });
  const clock = new TestClock();
  const faults = new Faults();
  const mails: Mail[] = [];
  const mailer: Mailer = { send: async (mail) => void mails.push(mail) };
  const database = options.database ?? (await openTestDatabase());
  const { url, app, close } = await startServer({ settings, database, clock, mailer }, (fastify) =>
    faults.install(fastify),
  );

  function lastCode(email: string): string {
    const code = mails
      .filter((mail) => mail.to === email.trim().toLowerCase())
      .flatMap((mail) => /^\d{6}\b/.exec(mail.subject) ?? [])
      .at(-1);
    if (!code) throw new Error(`No code was mailed to ${email}.`);
    return code;
  }

  return {
    url,
    clock,
    faults,
    mails,
    lastCode,
    signIn: (email = `${crypto.randomUUID()}@example.com`) => signInByCode(url, email, lastCode, clock),
    request: (method, path, body) => callApi({ url }, method, path, body),
    get: (token) => app.get(token),
    runJob: (name, data) => app.get(Jobs).run(name, data),
    async passDays(days) {
      clock.advance(days * 86_400_000);
      await database.db.update(signIns).set({ expiresAt: sql`expires_at - make_interval(days => ${days})` });
    },
    backUp: () => takeSnapshot(database.db),
    close() {
      const closing = close();
      // A browser's spare connections would hold up every test's end.
      app.getHttpServer().closeAllConnections();
      return closing;
    },
  };
}
