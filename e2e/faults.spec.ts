import { knownWorkout, sessionOn } from '@multisport/shared/fixtures';
import { expect, newAthlete, openAppAs, signInByMail } from './support';
import { test } from './support/player';

test('a full disk is reported, the set stays on screen, and it is written once there is room', async ({
  page,
  context,
  server,
  player,
}) => {
  await player.start(knownWorkout('G2'));
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await player.set(1).click();
  const warning = page.getByText('Could not save to this device');
  await expect(warning).toBeVisible();
  await player.set(2).click();
  await expect(player.set(1)).toBeChecked();
  await expect(player.figure('Volume')).toContainText('800 kg');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await expect(warning).toBeHidden({ timeout: 20_000 });
  await page.reload();
  await expect(player.figure('Volume')).toContainText('800 kg');
});

test('a workout that was finished on a full disk does not come back', async ({
  athlete,
  page,
  context,
  server,
  player,
}) => {
  await player.start(knownWorkout('G2'));
  // After a reload its start is in the file.
  await page.reload();
  await player.button('Finish').waitFor();
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await player.set(1).click();
  await player.tap('Finish');
  await player.tap('RPE 7');
  expect((await player.storedSession()).rpe).toBe(7);

  await page.goto('/api/health');
  // As on a phone, nothing but the server knows that it was finished.
  await page.evaluate((key) => localStorage.removeItem(key), `multisport.unwritten.${athlete.user.id}`);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await page.goto('/player');
  await expect(page.getByText('No workout in progress')).toBeVisible();
});

async function openWithCommute(page, server) {
  const athlete = await newAthlete(server);
  await athlete.save('session', sessionOn('2027-01-06', 'bike', { title: 'Commute' }));
  await openAppAs(page, server, athlete);
  await expect(page.getByText('Commute')).toBeVisible();
  return athlete;
}

async function seeSignInEnd(page) {
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
}

test('an account lost in a restore, even an unmarked one, comes back from the device at its next sign-in', async ({
  page,
  server,
}) => {
  const backup = await server.backUp();
  const { user } = await openWithCommute(page, server);
  await backup.restore({ isMarked: false });
  await seeSignInEnd(page);

  await signInByMail(page, server, user.email);
  await expect(page.getByText('Commute')).toBeVisible();
  const heir = await server.signIn(user.email);
  await expect
    .poll(() => heir.records('session'))
    .toMatchObject([{ title: 'Commute', athleteId: heir.user.id }]);
});

test('an account deleted while a device was signed out leaves nothing to the next one of its address', async ({
  page,
  server,
}) => {
  const gone = await openWithCommute(page, server);
  await gone.request('POST', '/auth/signout');
  await seeSignInEnd(page);
  await (await server.signIn(gone.user.email)).request('DELETE', '/account');

  await signInByMail(page, server, gone.user.email);
  await expect(page.getByRole('heading', { name: 'Set up your training' })).toBeVisible();
  expect(await (await server.signIn(gone.user.email)).records('session')).toEqual([]);
});

test('a set ticked in the instant of a reload is there afterwards, once', async ({ page, player }) => {
  await player.start(knownWorkout('G2'));
  for (const [number, volume] of [
    [1, '400 kg'],
    [2, '800 kg'],
  ]) {
    await Promise.all([
      page.waitForEvent('load'),
      player.set(number).evaluate((box) => {
        // The disk is given no chance.
        Worker.prototype.postMessage = () => undefined;
        box.click();
        location.reload();
      }),
    ]);
    await expect(player.figure('Volume')).toContainText(volume);
  }
});
