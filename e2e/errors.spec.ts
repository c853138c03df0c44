import { linkCoach } from '@multisport/api/testing';
import { demoAthlete, demoChanges } from '@multisport/shared/demo';
import type { Workout } from '@multisport/shared/records';
import type { Page } from '@playwright/test';
import { expect, goWithinApp, newAthlete, TEST_NOW } from './support';
import { test } from './support/player';

const SQUATS: Workout = {
  sport: 'gym',
  title: 'Squats',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [{ kind: 'exercise', exerciseId: 'back-squat', sets: 3, reps: 5, loadKg: 100 }],
    },
  ],
};

/** Makes drawing a clock throw, as a bug would, until the function that it returns is called. */
async function breakClocks(page: Page): Promise<() => Promise<void>> {
  const working = await page.evaluateHandle(() => {
    const { padStart } = String.prototype;
    String.prototype.padStart = function (length, fill) {
      if (length === 2) throw new TypeError('A bug');
      return padStart.call(this, length, fill);
    };
    return padStart;
  });
  return () => working.evaluate((padStart) => void (String.prototype.padStart = padStart));
}

test('an error in the player, and then in the whole app, loses nothing of the workout', async ({
  page,
  player,
}) => {
  await player.start(SQUATS);
  await player.set(1).click();
  await expect(player.set(1)).toBeChecked();
  let mend = await breakClocks(page);
  await player.at(10);
  await expect(page.getByText('Your workout is safe')).toBeVisible();
  await expect(player.button('Go to Today')).toBeVisible();
  await mend();
  await player.tap('Try again');
  await expect(player.set(1)).toBeChecked();
  await player.set(2).click();

  // The docked player is outside every screen.
  await page.goBack();
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
  mend = await breakClocks(page);
  await player.at(20);
  await expect(page.getByText('Your workout is safe')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeHidden();
  await mend();
  await player.tap('Try again');
  await player.tap('Open workout in progress');
  await expect(player.set(2)).toBeChecked();

  await player.set(3).click();
  await player.tap('Finish');
  expect((await player.rate(7)).setsLogged).toHaveLength(3);
});

test('a screen whose code failed to load comes on Retry, and after a restart', async ({
  page,
  player,
  openApp,
}) => {
  await openApp();
  await page.route('**/settings-screen-*.js', (route) => route.abort(), { times: 1 });
  await player.tap('Settings');
  await expect(page.getByRole('alert')).toHaveText(/could not be loaded/);
  await player.tap('Retry');

  await page.route('**/profile-screen-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.getByRole('button', { name: /^Profile/ }).click();
  await player.tap('Restart the app');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('an address that names nothing says so, and leads back to Today', async ({ page, player, openApp }) => {
  await openApp('/athlete-replay');
  const id = crypto.randomUUID();
  for (const [path, text] of [
    ['/athlete-replay?athleteId=1&sessionId=2&date=3', 'This session is no longer here'],
    [`/athlete-replay?athleteId=${id}&sessionId=${id}&date=2027-01-04`, 'This athlete is not on your roster'],
    ['/program/1?isNew=1', 'This program is no longer here'],
    ['/plan/1', 'This workout is no longer on the calendar'],
  ]) {
    await goWithinApp(page, path);
    await expect(page.getByText(text)).toBeVisible();
  }
  await player.tap('Go to Today');
  await expect(page.getByRole('heading', { name: 'Today', level: 1 })).toBeVisible();
});

async function turnTablet(page: Page, side: 'landscape' | 'portrait'): Promise<void> {
  const [width, height] = side === 'landscape' ? [1180, 820] : [820, 1180];
  await page.setViewportSize({ width, height });
  const tabs = page.getByRole('tablist', { includeHidden: true });
  const isRail = async () => (await tabs.boundingBox())?.height === height;
  await expect.poll(isRail).toBe(side === 'landscape');
}

test.describe('turning a tablet', () => {
  test.use({ profile: { role: 'coach' } });

  test('keeps each tab as it was left, and what was typed in a sheet', async ({
    page,
    server,
    athlete,
    openApp,
  }) => {
    await linkCoach(athlete, await newAthlete(server));
    await openApp('/calendar');
    const month = page.getByRole('radio', { name: 'Month' });
    await month.click();
    for (const name of ['Today', 'Workouts', 'Progress', 'Calendar']) {
      await page.getByRole('tab', { name }).click();
      for (const side of ['landscape', 'portrait'] as const) {
        await turnTablet(page, side);
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
      }
    }
    await expect(month).toBeChecked();

    await page.getByRole('tab', { name: 'Roster' }).click();
    await page
      .getByRole('button', { name: /^Invite/ })
      .first()
      .click();
    const email = page.getByRole('dialog').getByRole('textbox');
    await email.fill('runner@exam');
    await turnTablet(page, 'landscape');
    await expect(email).toHaveValue('runner@exam');
  });
});

test("turning a tablet keeps Progress's sheets open", async ({ page, athlete, openApp }) => {
  const { id, email } = athlete.user;
  const today = TEST_NOW.slice(0, 10);
  const demo = demoAthlete({ seed: 4, today, sports: ['gym'], weeks: 3, user: { id, email } });
  await athlete.push(demoChanges(demo, Date.parse(TEST_NOW) + 60_000));
  await openApp('/progress');
  await page.getByRole('radio', { name: 'Gym', exact: true }).click();
  await page.getByRole('button', { name: 'Previous week' }).click();

  await page.getByRole('button', { name: 'Change aim' }).click();
  await turnTablet(page, 'landscape');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Go to a week' }).click();
  const date = page.getByLabel('Date', { exact: true });
  await date.fill('2025-01-04');
  await turnTablet(page, 'portrait');
  await expect(date).toHaveValue('2025-01-04');
});
