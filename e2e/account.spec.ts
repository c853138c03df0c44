import { sessionOn } from '@multisport/shared/fixtures';
import { expect, newAthlete, signInByMail, test, waitUntilKeptOffline } from './support';

const EMPTY_TODAY = 'Nothing planned — build a workout or ask the AI.';

async function setWeekStart(page, day) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: day }).click();
}
const weekStartOnServer = async (account) => (await account.records('user'))[0].weekStartsOn;

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('acceptance 1: a new runner has an empty Today and an empty Calendar', async ({ page, server }) => {
    const email = `${crypto.randomUUID()}@example.com`;
    await page.goto('/');
    await signInByMail(page, server, ` ${email.toUpperCase()} `);
    await page.getByRole('button', { name: 'Start training' }).click();
    await expect(page.getByRole('alert')).toHaveText(/Choose at least one sport/);
    await page.getByRole('radio', { name: 'Athlete' }).click();
    await page.getByRole('checkbox', { name: 'Run' }).click();
    await page.getByRole('button', { name: 'Start training' }).click();

    await expect(page.getByText(EMPTY_TODAY)).toBeVisible();
    await page.getByRole('tab', { name: 'Calendar' }).click();
    const days = page.getByRole('group', { name: /day \d+ January/ });
    await expect(days).toHaveCount(7);
    await expect(days.getByRole('button', { name: /^(?!Add to)/ })).toHaveCount(0);

    const account = await server.signIn(email);
    await expect
      .poll(() => account.records('user'))
      .toMatchObject([{ role: 'athlete', sports: ['run'], timeZone: 'Pacific/Auckland', tier: 'free' }]);
  });
});

test('a mistyped address or code says what is wrong', async ({ page, server }) => {
  await page.goto('/');
  const email = page.getByRole('textbox', { name: 'Email' });
  await email.fill('runner@example');
  await email.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);
  await email.fill('runner@example.com');
  await email.press('Enter');

  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  const right = server.lastCode('runner@example.com');
  await code.fill(right === '000000' ? '000001' : '000000');
  await code.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/code/);
  await code.fill(`${right.slice(0, 3)} ${right.slice(3)}`);
  await code.press('Enter');
  await expect(page.getByRole('heading', { name: 'Set up your training' })).toBeVisible();
});

test('case 21: a second account sees nothing of the first, whose unsent writes go when it returns', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  const other = await newAthlete(server);
  await athlete.save(
    'session',
    sessionOn('2027-01-06', 'run', {
      id: crypto.randomUUID(),
      athleteId: athlete.user.id,
      title: 'Private run',
    }),
  );
  await openApp();
  await expect(page.getByText('Private run')).toBeVisible();
  server.faults.add({ kind: 'fail', path: '/sync' });
  await setWeekStart(page, 'Sunday');
  await expect(page.getByText('Offline — will retry · 1 unsent change')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  server.faults.clear();

  await signInByMail(page, server, other.user.email);
  await expect(page.getByText(EMPTY_TODAY)).toBeVisible();
  await expect(page.getByText('Private run')).toHaveCount(0);
  await setWeekStart(page, 'Saturday');
  await expect.poll(() => weekStartOnServer(other)).toBe(6);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signInByMail(page, server, athlete.user.email);
  await expect(page.getByText('Private run')).toBeVisible();
  await expect.poll(async () => weekStartOnServer(await server.signIn(athlete.user.email))).toBe(0);
});

test('a 401 returns to Welcome and keeps the unsent write', async ({ page, server, athlete, openApp }) => {
  await openApp();
  server.faults.add({ kind: 'refuse', status: 401, path: '/sync/push', times: 1 });
  await setWeekStart(page, 'Sunday');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  expect(await weekStartOnServer(athlete)).not.toBe(0);
  await signInByMail(page, server, athlete.user.email);
  await expect.poll(() => weekStartOnServer(athlete)).toBe(0);
});

test('a change on another device arrives without a reload', async ({ page, athlete, openApp }) => {
  await openApp();
  await athlete.save(
    'session',
    sessionOn('2027-01-06', 'bike', {
      id: crypto.randomUUID(),
      athleteId: athlete.user.id,
      title: 'Commute',
    }),
  );
  await expect(page.getByText('Commute')).toBeVisible();
});

test('a second tab says so, and takes over with "Use here"', async ({ page, context, openApp }) => {
  await openApp();
  const second = await context.newPage();
  await second.goto('/');
  await second.getByRole('button', { name: 'Use here' }).click();
  await expect(second.getByText(EMPTY_TODAY)).toBeVisible();
  await expect(page.getByText('Multisport is open in another tab')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit the app opens with no network, on screens not yet seen', async ({
    page,
    context,
    openApp,
  }) => {
    await openApp();
    await waitUntilKeptOffline(page);
    await expect(page.locator('link[rel=manifest]')).toHaveCount(1);
    await context.setOffline(true);
    await page.goto('/workouts');
    await expect(page.getByRole('heading', { name: 'Starter workouts' })).toBeVisible();
    await expect(page.getByText('Offline — will retry')).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText('Offline — will retry')).toBeHidden();
  });
});

test('a launch waits for the last page to let go of the database', async ({ page, context, openApp }) => {
  await openApp();
  await page.goto('/api/health');
  const dying = await context.newPage();
  // A page of the same origin without the server's policy, which forbids this worker.
  await dying.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await dying.goto('/blank');
  await dying.evaluate(`new Promise((resolve) => {
    const hold = \`(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const { value: file } = await folder.values().next();
      while (!self.handle) self.handle = await file.createSyncAccessHandle().catch(() => undefined);
      postMessage('held');
    })()\`;
    (window.holder = new Worker(URL.createObjectURL(new Blob([hold])))).onmessage = () => resolve();
  })`);
  let loads = 0;
  page.on('load', () => ++loads === 3 && dying.close());
  await page.goto('/');
  await expect(page.getByText(EMPTY_TODAY)).toBeVisible({ timeout: 60_000 });
  expect(loads).toBeGreaterThanOrEqual(3);
});
