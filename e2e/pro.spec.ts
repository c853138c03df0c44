import {
  intervalsRun,
  linkCoach,
  startProviderStandIn,
  startTestServer,
  Subscriptions,
  whoopRecovery,
  whoopSleep,
  type ProviderStandIn,
  type TestClient,
} from '@multisport/api/testing';
import type { Workout } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { WEB_DIR } from '../tools/paths';
import { test as base, expect, newAthlete, openAppAs, TEST_NOW } from './support';

const TODAY = TEST_NOW.slice(0, 10);
const TRACK: Workout = {
  sport: 'run',
  title: 'Track',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [{ kind: 'interval', sets: 5, distanceM: 400, zone: 4, restSec: 90 }],
    },
  ],
};
/** HRV 2 SD under its mean today, after 300 minutes of sleep. */
const BAD_WEEK = [55, 60, 65, 50].map((hrvMs, at) => ({
  date: shiftDate(TODAY, at - 3),
  hrvMs,
  sleepMin: at < 3 ? 450 : 300,
}));

const test = base.extend<{ pro: TestClient }, { providers: ProviderStandIn }>({
  providers: [
    async ({ serverSettings: _unused }, provide) => {
      const providers = await startProviderStandIn();
      await provide(providers);
      await providers.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ providers }, provide) => {
      const settings = { ...providers.settings, POLAR_CLIENT_ID: '', POLAR_CLIENT_SECRET: '' };
      const server = await startTestServer({ webDir: WEB_DIR, settings });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  pro: async ({ server, athlete }, provide) => {
    await server.get(Subscriptions).set(athlete.user.id);
    await provide(athlete);
  },
});

const planTrack = (client: TestClient): Promise<void> =>
  client.save('plannedWorkout', {
    id: crypto.randomUUID(),
    athleteId: client.user.id,
    date: TODAY,
    status: 'planned',
    templateSnapshot: TRACK,
  });
const sleepBadly = (client: TestClient): Promise<void> =>
  client.save(
    'dailyMetric',
    ...BAD_WEEK.map((day) => ({ ...day, id: crypto.randomUUID(), userId: client.user.id, source: 'polar' })),
  );

test('acceptance 5 and 7: a connected source fills the log and the hub, adapts today, and Revert restores it', async ({
  page,
  pro,
  providers,
  openApp,
}) => {
  const member = providers.join();
  const run = intervalsRun(shiftDate(TODAY, -1));
  member.intervals.activities.push(run, run);
  member.intervals.wellness.push(
    ...BAD_WEEK.map(({ date, hrvMs, sleepMin }) => ({ id: date, hrv: hrvMs, sleepSecs: sleepMin * 60 })),
  );
  await planTrack(pro);
  await openApp();
  await page.getByRole('button', { name: /Connect a device/ }).click();
  await page.getByRole('button', { name: 'Choose a source' }).click();
  await expect(page.getByRole('group', { name: 'Polar' })).toContainText('This server has no credentials');
  await page.getByRole('button', { name: 'Connect intervals.icu' }).click();
  await page.getByRole('textbox', { name: 'API key' }).fill('mistyped');
  await page.getByRole('radio', { name: 'Garmin' }).click();
  await page.getByRole('button', { name: 'Agree and connect' }).click();
  await expect(page.getByText('does not accept this key')).toBeVisible();
  await page.getByRole('textbox', { name: 'API key' }).fill(member.apiKey);
  await page.getByRole('button', { name: 'Agree and connect' }).click();
  await expect(page.getByRole('group', { name: 'intervals.icu' })).toContainText('Last sync');
  await page.getByRole('button', { name: 'Sync now intervals.icu' }).click();
  await expect(page.getByText('intervals.icu is up to date')).toBeVisible();
  expect(await pro.records('session')).toHaveLength(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('group', { name: 'Readiness' })).toContainText(
    /19.*50 ms against a usual 60 ms · Garmin via intervals.icu.*−25.*−6.*Missing/,
  );
  await page.getByRole('button', { name: 'Back' }).click();
  const card = page.getByRole('group', { name: 'Track' });
  await expect(card).toContainText(
    /Adapted.*Readiness is 19.*5 × 400 m · Z(one )?4.*→ 4 × 400 m · Z(one )?3/,
  );
  await card.getByRole('button', { name: 'Revert' }).click();
  await expect(card).not.toContainText('Adapted');
  await expect
    .poll(() => pro.records('plannedWorkout'))
    .toMatchObject([{ status: 'planned', templateSnapshot: TRACK }]);
});

test('acceptance 11: a revoked token shows the Reconnect banner, which leads through the sign-in again', async ({
  page,
  pro,
  providers,
  openApp,
}) => {
  const member = providers.join();
  member.whoop.sleep.push(whoopSleep(shiftDate(TODAY, -1)));
  member.whoop.recovery.push(whoopRecovery(shiftDate(TODAY, -1)));
  await openApp('/connections');
  const whoop = page.getByRole('group', { name: 'WHOOP' });
  await page.getByRole('button', { name: 'Connect WHOOP' }).click();
  await page.getByRole('button', { name: 'Agree and connect' }).click();
  await expect(whoop).toContainText('Last sync');
  member.isRevoked = true;
  await whoop.getByRole('button', { name: 'Sync now' }).click();
  await expect(whoop).toContainText('Expired');

  await page.goto('/');
  await expect(page.getByText('WHOOP has stopped syncing.')).toBeVisible();
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await page.getByRole('button', { name: 'Agree and connect' }).click();
  await expect(whoop).toContainText(/Connected.*Last sync/);
  expect(await pro.records('dailyMetric')).toHaveLength(1);

  await whoop.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('switch', { name: 'Also delete its data' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await expect(whoop.getByRole('button', { name: 'Connect WHOOP', exact: true })).toBeVisible();
  expect(await pro.records('dailyMetric')).toEqual([]);
});

test("a coach's workout gets a proposal, and their Pro coach sees readiness and insights", async ({
  page,
  server,
  pro,
  openApp,
}) => {
  const coach = await newAthlete(server, { role: 'coach' });
  await server.get(Subscriptions).set(coach.user.id);
  await linkCoach(coach, pro);
  await coach.request('POST', '/assignments', {
    id: crypto.randomUUID(),
    athleteIds: [pro.user.id],
    date: TODAY,
    template: TRACK,
  });
  await pro.save(
    'dailyMetric',
    ...[8, 9, 10].map((ago) => ({
      id: crypto.randomUUID(),
      userId: pro.user.id,
      source: 'polar',
      date: shiftDate(TODAY, -ago),
      sleepMin: 480,
    })),
  );
  await sleepBadly(pro);
  await openApp();
  await page.getByRole('group', { name: 'Proposed change' }).getByRole('button', { name: 'Accept' }).click();
  await expect
    .poll(() => pro.records('plannedWorkout'))
    .toMatchObject([{ status: 'adapted', originalSnapshot: TRACK }]);

  await openAppAs(page, server, coach, `/athlete/${pro.user.id}`);
  await expect(page.getByText('Readiness 19').first()).toBeVisible();
  await expect(page.getByText('Sleeping less than usual')).toBeVisible();
});

test('a started workout does not adapt', async ({ page, pro, openApp }) => {
  await planTrack(pro);
  await openApp();
  await page.getByRole('button', { name: /Connect a device/ }).waitFor();
  await page.getByRole('button', { name: 'Start workout' }).click();
  await expect.poll(() => pro.records('plannedWorkout')).toMatchObject([{ startedOn: TODAY }]);
  await sleepBadly(pro);
  expect(await pro.records('plannedWorkout')).toMatchObject([{ status: 'planned', templateSnapshot: TRACK }]);
});

test('a free account is offered Pro', async ({ page, openApp }) => {
  await openApp('/connections');
  await expect(page.getByRole('group', { name: 'Polar' })).toContainText('This server has no credentials');
  await page.getByRole('button', { name: 'Connect WHOOP' }).click();
  await expect(page).toHaveURL(/paywall\?feature=deviceSync/);
});
