import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Syncer } from '../connections/syncer';
import { Database } from '../db/database';
import { Jobs } from '../jobs/jobs';
import {
  linkCoach,
  type ProviderStandIn,
  startProviderStandIn,
  startTestServer,
  type TestServer,
} from '../testing';
import { aSession } from '../testing/sample-records';
import { bodyOf, type TestClient } from '../testing/test-client';
import { fullAccount } from './testing/full-account';

let server: TestServer;
let providers: ProviderStandIn;

beforeAll(async () => {
  providers = await startProviderStandIn();
  server = await startTestServer({ settings: providers.settings });
});
afterAll(() => Promise.all([server.close(), providers.close()]));

/** Asks the database for its tables, so that one added later is searched too. */
async function tablesThatName({ user }: TestClient): Promise<string[]> {
  const { db } = server.get(Database);
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const naming: string[] = [];
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`
      select from ${sql.raw(name)} as whole
      where strpos(whole::text, ${user.id}) > 0 or strpos(whole::text, ${user.email}) > 0 limit 1`);
    if (rows.length > 0) naming.push(name);
  }
  return naming;
}

async function connectWhoop(client: TestClient): Promise<void> {
  let { url } = bodyOf(
    await client.request<{ url: string }>('POST', '/connections/whoop/authorize', { returnTo: 'web' }),
  );
  for (let hop = 0; hop < 2; hop += 1)
    url = (await fetch(url, { redirect: 'manual' })).headers.get('location') ?? '';
  bodyOf(
    await client.request(
      'POST',
      '/connections/grants',
      Object.fromEntries(new URL(url, server.url).searchParams),
    ),
  );
  await server.get(Syncer).idle();
}

describe('deleting an account', () => {
  it('leaves no row in any table, revokes everything and tells every device', async () => {
    const { athlete, coach } = await fullAccount(server);
    const { id, email } = athlete.user;
    const [tablet, signedOut, inviter] = [
      await server.signIn(email),
      await server.signIn(email),
      await server.signIn(),
    ];
    const member = providers.join();
    await connectWhoop(athlete);
    await signedOut.request('POST', '/auth/signout');
    await server.request('POST', '/auth/signin', { email });
    await inviter.request('POST', '/invites', { email });
    await server.get(Jobs).enqueue('rename-coach', { coachId: id }, { delaySec: 3600 });
    expect(await tablesThatName(athlete)).toEqual(
      expect.arrayContaining(['pgboss.job', 'public.rate_limits', 'public.sign_in_codes', 'public.routes']),
    );

    expect((await athlete.request('DELETE', '/account')).status).toBe(204);
    expect(await tablesThatName(athlete)).toEqual([]);
    expect(member.isRevoked).toBe(true);
    expect(await coach.records('coachLink')).toEqual([]);
    expect((await coach.request('GET', `/athletes/${id}/records`)).status).toBe(403);
    const refusal = (code: string) => ({ status: 401, body: { error: { code } } });
    expect(await tablet.request('GET', '/sync/pull')).toMatchObject(refusal('account_deleted'));
    expect(await signedOut.request('GET', '/sync/pull')).toMatchObject(refusal('unauthorized'));

    const again = await server.signIn(email);
    expect(again.user.id).not.toBe(id);
    expect((await again.pull()).changes).toMatchObject([
      { collection: 'user', data: { sports: [], tier: 'free' } },
    ]);
  });

  it("leaves a coach's athletes their training, as their own", async () => {
    const { athlete, coach } = await fullAccount(server);
    const contentOf = async () => ({
      sessions: (await athlete.records('session')).map(({ id }) => id).sort(),
      plans: (await athlete.records('plannedWorkout')).map(({ id, status }) => id + status).sort(),
      comments: (await athlete.records('comment')).map(({ text }) => text).sort(),
    });
    const before = await contentOf();
    await coach.request('POST', '/invites', { email: 'pending@example.com' });
    await coach.request('DELETE', '/account');
    expect(await tablesThatName(coach)).toEqual([]);
    expect(await contentOf()).toEqual(before);
    expect((await athlete.records('plannedWorkout')).filter((plan) => plan.assignedBy)).toEqual([]);
    expect(await linkCoach(await server.signIn(), athlete)).toMatchObject({ status: 'active' });
  });

  it('leaves nothing of the writes that race with it', async () => {
    const [leaver, coach] = [await server.signIn(), await server.signIn()];
    const { inviteCode } = bodyOf(await coach.request<{ inviteCode: string }>('POST', '/invites', {}));
    const calls: (() => Promise<{ status: number }>)[] = [
      () => leaver.request('POST', '/invites', {}),
      () => leaver.request('POST', '/invites/redeem', { inviteCode }),
      () => leaver.request('DELETE', '/account'),
      () => {
        const session = aSession();
        return leaver.request('POST', '/sync/push', {
          deviceId: 'a',
          changes: [leaver.change('session', session.id, session)],
        });
      },
      () => {
        const id = crypto.randomUUID();
        return leaver.request('PUT', `/routes/${id}`, { id, sessionId: id, points: [{ t: 0 }] });
      },
    ];
    const statuses = new Set<number>();
    await Promise.all(
      calls.map(async (call) => {
        for (let status = 0; status !== 401;) statuses.add((status = (await call()).status));
      }),
    );
    expect([...statuses].filter((status) => status >= 500)).toEqual([]);
    expect(await tablesThatName(leaver)).toEqual([]);
  });
});
