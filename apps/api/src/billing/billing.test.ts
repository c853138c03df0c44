import type { Offer } from '@multisport/shared/tiers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, Subscriptions, type TestClient, type TestServer } from '../testing';

const DAY_MS = 86_400_000;
const tierIn = async (client: TestClient) => (await client.records('user'))[0]?.tier;
const buy = (client: TestClient, product = 'athlete_yearly') =>
  client.request('POST', '/billing/purchase', { product });

describe('billing', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({
      settings: { PRICE_ATHLETE_MONTHLY: '6', PRICE_CURRENCY: 'eur', OPERATOR_CONTACT: 'club@example.com' },
    });
  });
  afterAll(() => server.close());

  it('offers four products at the prices in the settings', async () => {
    const { body } = await (await server.signIn()).request<Offer>('GET', '/billing/products');
    expect(body.products).toHaveLength(4);
    expect(body.products[1]).toMatchObject({
      id: 'athlete_yearly',
      price: 60,
      currency: 'EUR',
      savingPct: 17,
    });
  });

  it('gives one 7-day trial, ends it on time and keeps the data', async () => {
    const athlete = await server.signIn();
    const goal = {
      id: crypto.randomUUID(),
      userId: athlete.user.id,
      metric: 'weight',
      target: 70,
      dueDate: '2030-01-01',
      status: 'active' as const,
    };
    await athlete.save('goal', goal);
    expect(await tierIn(athlete)).toBe('free');
    await Promise.all([buy(athlete), buy(athlete)]);
    const [trial] = await athlete.records('subscription');
    expect(Math.round((Date.parse(trial?.expiresAt ?? '') - server.clock.nowMs()) / DAY_MS)).toBe(7);
    expect(await tierIn(athlete)).toBe('pro');

    server.clock.advance(3 * DAY_MS);
    expect((await buy(athlete, 'coach_monthly')).body).toMatchObject({
      subscription: { product: 'coach_monthly', expiresAt: trial?.expiresAt },
    });

    server.clock.advance(4 * DAY_MS);
    expect(await server.get(Subscriptions).allows(athlete.user.id, 'recovery')).toBe(false);
    await server.runJob('publish-subscriptions');
    expect(await tierIn(athlete)).toBe('free');
    expect(await athlete.records('subscription')).toMatchObject([{ state: 'expired' }]);
    expect(await athlete.records('goal')).toEqual([goal]);
    expect(await buy(athlete)).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringMatching(/no payments.*club@example.com/) } },
    });
  });

  it.each([
    ['trial', 'pro'],
    ['active', 'pro'],
    ['grace', 'pro'],
    ['expired', 'free'],
  ] as const)('makes a %s subscription %s', async (state, tier) => {
    const athlete = await server.signIn();
    await server.get(Subscriptions).set(athlete.user.id, { state });
    expect(await tierIn(athlete)).toBe(tier);
    expect((await athlete.request('GET', '/billing/status')).body).toMatchObject({ subscription: { state } });
  });

  it('lets no client choose its tier or its state', async () => {
    const athlete = await server.signIn();
    const { id } = athlete.user;
    const forever = {
      id,
      userId: id,
      product: 'coach_yearly',
      state: 'active',
      expiresAt: '2099-01-01T00:00:00Z',
    };
    await athlete.push([
      athlete.change('user', id, { ...athlete.user, tier: 'pro' }),
      athlete.change('subscription', id, forever),
    ]);
    expect(await tierIn(athlete)).toBe('free');
    expect((await athlete.request('POST', '/billing/purchase', forever)).body).toMatchObject({
      subscription: { state: 'trial' },
    });
  });
});
