import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type SignInReply, signInReplySchema } from '@multisport/shared/records';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { Mailer } from '../core/mailer';
import { startTestServer, type TestServer } from '../testing';
import { callApi } from '../testing/test-client';

const DAY_MS = 86_400_000;
const providerKey = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [await exportJWK(providerKey.publicKey)] });
const keyServer = createServer((_, response) => response.end(keySet));

let server: TestServer;
beforeAll(async () => {
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  const keysUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`;
  server = await startTestServer({
    settings: {
      SIGNIN_CODES_PER_ADDRESS: '3',
      SIGNIN_CALLS_PER_CALLER: '20',
      APPLE_BUNDLE_ID: 'app.multisport',
      APPLE_KEYS_URL: keysUrl,
      GOOGLE_WEB_CLIENT_ID: 'web-client',
      GOOGLE_KEYS_URL: keysUrl,
    },
  });
});
afterEach(() => {
  vi.useRealTimers();
  server.clock.advance(DAY_MS);
});
afterAll(async () => {
  await server.close();
  keyServer.close();
});

const signIn = (body: object) => server.request<SignInReply>('POST', '/auth/signin', body);
const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
/** better-auth reads the system's time. */
const passTime = (ms: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });

async function askForCode(email = `${crypto.randomUUID()}@example.com`) {
  expect((await signIn({ email })).status).toBe(202);
  return { email, code: server.lastCode(email) };
}

describe('by code', () => {
  test('the first sign-in creates a free User who has yet to onboard, and the next finds it', async () => {
    const first = await server.signIn('runner@example.com');
    expect(signInReplySchema.parse(first).user).toMatchObject({
      email: 'runner@example.com',
      sports: [],
      tier: 'free',
    });
    expect(
      (
        await first.push([
          { ...first.change('user', first.user.id, { ...first.user, sports: ['run'] }), updatedAt: 1 },
        ])
      ).rejected,
    ).toEqual([]);

    const { email, code } = await askForCode(' Runner@Example.com ');
    const again = await signIn({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
    expect(again.body.user).toEqual({ ...first.user, sports: ['run'] });
  });

  test('a code works once, and only for its address', async () => {
    const asked = await askForCode();
    expect(await signIn({ ...asked, email: 'other@example.com' })).toMatchObject(refusal(401, 'wrong_code'));
    expect((await signIn(asked)).status).toBe(200);
    expect(await signIn(asked)).toMatchObject(refusal(401, 'wrong_code'));
  });

  test('a new code replaces the old one', async () => {
    const old = await askForCode();
    const fresh = await askForCode(old.email);
    if (old.code !== fresh.code) expect((await signIn(old)).status).toBe(401);
    expect((await signIn(fresh)).status).toBe(200);
    expect((await signIn(old)).status).toBe(401);
  });

  test('a code expires after ten minutes', async () => {
    const asked = await askForCode();
    passTime(601_000);
    expect(await signIn(asked)).toMatchObject(refusal(401, 'code_expired'));
  });

  test.each([
    [4, { status: 200 }],
    [5, refusal(401, 'too_many_attempts')],
  ])('after %i wrong tries the right code gives %o', async (tries, outcome) => {
    const { email, code } = await askForCode();
    for (let tried = 0; tried < tries; tried += 1)
      await signIn({ email, code: code === '000000' ? '111111' : '000000' });
    expect(await signIn({ email, code })).toMatchObject(outcome);
  });

  test('codes are limited for each address, until the hour is over', async () => {
    const { email } = await askForCode();
    await askForCode(email);
    await askForCode(email);
    const reply = await signIn({ email });
    expect(reply).toMatchObject(refusal(429, 'rate_limited'));
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(3000);
    await askForCode();
    server.clock.advance(3_600_000);
    await askForCode(email);
  });

  test('calls are limited for each caller, also when they come at once', async () => {
    const replies = await Promise.all(
      Array.from({ length: 25 }, (_, n) => signIn({ email: `n${n}@example.com` })),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test('a mail that could not be sent is reported', async () => {
    vi.spyOn(server.get(Mailer), 'send').mockRejectedValueOnce('The test refused this mail.');
    expect(await signIn({ email: 'lost@example.com' })).toMatchObject(refusal(502, 'mail_failed'));
  });
});

describe('a token', () => {
  test('ends on signing out, and leaves the other devices signed in', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.user.email);
    expect((await phone.request('POST', '/auth/signout')).status).toBe(204);
    expect(await phone.request('GET', '/sync/pull')).toMatchObject(refusal(401, 'unauthorized'));
    expect((await laptop.request('GET', '/sync/pull')).status).toBe(200);
  });

  test('stands for its own account among others that arrive at once, good or bad', async () => {
    const clients = [await server.signIn(), await server.signIn(), await server.signIn()];
    const bad = ['', 'NULL', '{a,b}', 'a"\\', `${clients[0].token}","${clients[1].token}`];
    const ownerOf = async (token) => {
      const { status, body } = await callApi({ url: server.url, token }, 'GET', '/sync/pull');
      return status === 200 ? body.changes[0].id : status;
    };
    const tokens = [...clients.map(({ token }) => token), ...bad];
    const owners = [...clients.map(({ user }) => user.id), ...bad.map(() => 401)];
    expect(await Promise.all([...tokens, ...tokens].map(ownerOf))).toEqual([...owners, ...owners]);
  });

  test('lasts while it is used, and ends after 90 days without', async () => {
    const client = await server.signIn();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ] as const) {
      passTime(days * DAY_MS);
      expect((await client.request('GET', '/sync/pull')).status).toBe(status);
    }
  });
});

describe.each([
  ['apple', { iss: 'https://appleid.apple.com', aud: 'app.multisport', email_verified: 'true' }],
  ['google', { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true }],
])('with %s', (provider, providerClaims) => {
  async function signInWith(claims: JWTPayload, key = providerKey.privateKey) {
    const iat = Math.floor(Date.now() / 1000);
    const sub = crypto.randomUUID();
    const payload = {
      ...providerClaims,
      sub,
      email: `${sub}@example.com`,
      nonce: 'n',
      iat,
      exp: iat + 600,
      ...claims,
    };
    const idToken = await new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(key);
    return signIn({ provider, idToken, nonce: 'n' });
  }

  test('a new user gets an account, and returns to it with a token that has no address', async () => {
    const sub = crypto.randomUUID();
    const { body } = await signInWith({ sub, name: 'Trail Runner' });
    expect(body.user).toMatchObject({ displayName: 'Trail Runner', sports: [] });
    const nonce = createHash('sha256').update('n').digest('hex');
    const again = await signInWith({ sub, nonce, email: undefined, email_verified: undefined });
    expect(again.body.user).toEqual(body.user);
  });

  test('a verified address leads to its account, and an unverified one does not', async () => {
    const { user } = await server.signIn();
    expect((await signInWith({ email: user.email, email_verified: false })).status).toBe(401);
    expect((await signInWith({ email: user.email })).body.user).toEqual(user);
  });

  test('a token that is not for us, not current or not signed by the provider is refused', async () => {
    const replies = [
      await signInWith({ aud: 'another-app' }),
      await signInWith({ iss: 'https://example.com' }),
      await signInWith({ exp: 1 }),
      await signInWith({ nonce: 'another' }),
      await signInWith({ nonce: undefined }),
      await signInWith({}, (await generateKeyPair('RS256')).privateKey),
      await signIn({ provider, idToken: 'not a token', nonce: 'n' }),
    ];
    expect(replies).toMatchObject(replies.map(() => refusal(401, 'invalid_id_token')));
  });
});

test('the options list what is set up', async () => {
  const { body } = await server.request('GET', '/auth/options');
  expect(body).toEqual({ mail: 'console', apple: {}, google: { webClientId: 'web-client' } });
});
