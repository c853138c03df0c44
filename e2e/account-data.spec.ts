import { sessionOn } from '@multisport/shared/fixtures';
import type { Page } from '@playwright/test';
import { expect, newAthlete, openAppAs, signInByMail, test } from './support';

const aRun = (athleteId: string, title: string) =>
  sessionOn('2027-01-06', 'run', { id: crypto.randomUUID(), athleteId, title });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Searches every byte that the browser keeps for the app. */
const deviceHolds = (page: Page, text: string): Promise<boolean> =>
  page.evaluate(async (wanted) => {
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry);
        else if ((await (await entry.getFile()).text()).includes(wanted)) return true;
      }
    }
    return JSON.stringify(localStorage).includes(wanted);
  }, text);

test('an export waits for unsent changes, and restores into a new account with a preview and an undo', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  const { id } = athlete.user;
  await athlete.save('session', aRun(id, 'Harbour loop'));
  await athlete.save('measurement', {
    id: crypto.randomUUID(),
    userId: id,
    type: 'weight',
    value: 70,
    unit: 'kg',
    date: '2027-01-05',
  });
  await openApp('/settings');
  await page.route('**/api/sync/push', (route) => route.abort());
  await page.getByRole('radio', { name: /Imperial/ }).click();
  await button(page, /Export your data/).click();
  await expect(page.getByRole('alert')).toHaveText(/needs the server/);
  await page.unroute('**/api/sync/push');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /Export your data/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('multisport-2027-01-06.zip');
  await expect(page.getByText('Exported as multisport-2027-01-06.zip', { exact: true })).toBeVisible();

  const heir = await newAthlete(server);
  await openAppAs(page, server, heir, '/import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose files').click(),
  ]);
  await chooser.setFiles(await download.path());
  await expect(page.getByText('Restores your profile and thresholds, 1 measurement.')).toBeVisible();
  expect(await heir.records('session')).toEqual([]);
  await button(page, 'Import 1 session').click();
  await expect(page.getByText('1 session imported')).toBeVisible();
  expect(await heir.records('user')).toMatchObject([{ units: 'imperial' }]);
  expect(await heir.records('session')).toMatchObject([{ title: 'Harbour loop' }]);

  await button(page, 'Undo import').click();
  await expect
    .poll(async () => (await heir.pull()).changes.flatMap(({ data }) => data ?? []))
    .toMatchObject([{ units: 'metric' }]);
});

test('deleting an account clears this device and another, and the address then starts anew', async ({
  page,
  browser,
  server,
  athlete,
  openApp,
}) => {
  const { id, email } = athlete.user;
  await athlete.save('session', aRun(id, 'Private run'));
  const tablet = await (await browser.newContext({ serviceWorkers: 'block' })).newPage();
  await openAppAs(tablet, server, await server.signIn(email), '/history');
  await openApp('/settings');
  for (const device of [page, tablet]) await expect.poll(() => deviceHolds(device, 'Private run')).toBe(true);

  await button(page, /Delete account/).click();
  await expect(button(page, /Export your data first/)).toBeVisible();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText(/Type DELETE here first/);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete ');
  await page.route('**/api/account', (route) => route.abort(), { times: 1 });
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText(/cannot be reached/);
  await button(page, 'Delete my account').click();

  for (const device of [page, tablet]) {
    await expect(device.getByText(/Your account has been deleted/)).toBeVisible();
    for (const text of ['Private run', email, id])
      await expect.poll(() => deviceHolds(device, text)).toBe(false);
  }
  await tablet.context().close();
  await signInByMail(page, server, email);
  await page.getByRole('checkbox', { name: 'Run' }).click();
  await button(page, 'Start training').click();
  await expect(page.getByText('Nothing planned — build a workout or ask the AI.')).toBeVisible();
});

test('the time zone and the notification switches are kept, and timers are the same switch as in the cues', async ({
  page,
  athlete,
  openApp,
}) => {
  await athlete.save('user', { ...athlete.user, timeZone: 'America/New_York' });
  await openApp('/settings');
  await expect(page.getByText('America / New York')).toBeVisible();
  await button(page, /Use this device’s time zone/).click();
  await expect.poll(() => athlete.records('user')).toMatchObject([{ timeZone: 'UTC' }]);
  await button(page, /Notifications/).click();
  await page.getByRole('switch', { name: 'Workout timers' }).click();
  await page.getByRole('switch', { name: 'News from your coach' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'News from your coach' })).not.toBeChecked();
  await page.goto('/cues');
  await expect(page.getByRole('switch', { name: 'Alerts in the background' })).not.toBeChecked();
});
