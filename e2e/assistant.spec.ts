import { askCoach, linkCoach, Subscriptions } from '@multisport/api/testing';
import { sessionOn, setOf } from '@multisport/shared/fixtures';
import { expect, newAthlete, test } from './support';
import { ask } from './support/chat';

test('a card shows overload from the log, and is edited, saved and started', async ({
  page,
  athlete,
  openApp,
}) => {
  const setsLogged = [1, 2, 3].map(() => setOf('back-squat', 5, 100));
  await athlete.save(
    'session',
    sessionOn('2026-12-30', 'gym', { setsLogged }),
    sessionOn('2027-01-02', 'gym', { setsLogged }),
  );
  await openApp();
  await page.getByRole('button', { name: 'Ask AI' }).click();
  await ask(page, '40 min leg day');
  const card = page.getByRole('article', { name: 'Lower body' });
  await expect(card).toContainText('Back squat: up to 102.5 kg');
  await expect(page.getByText('Built-in coach · rules')).toBeVisible();
  await expect(page.getByText('9 messages left today')).toBeVisible();

  await card.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Workout name' }).fill('Squat day');
  // The app starts again, first on the chat, as a phone would, and then on the builder itself.
  await page.goto('/assistant');
  await card.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByText('This is your unsaved draft.')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Done' }).click();
  const edited = page.getByRole('article', { name: 'Squat day' });
  await edited.getByRole('button', { name: 'Save to calendar' }).click();
  await expect(edited.getByRole('button', { name: 'On your calendar · Today' })).toBeVisible();
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toMatchObject([{ date: '2027-01-06', templateSnapshot: { title: 'Squat day', source: 'ai' } }]);

  expect(await athlete.records('workoutTemplate')).toEqual([]);

  await page.reload();
  await edited.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
});

test('a whole plan is saved in one tap, and its revision replaces it', async ({ page, athlete, openApp }) => {
  const plannedCount = async () => (await athlete.records('plannedWorkout')).length;
  await openApp('/assistant');
  await ask(page, 'first half marathon in 12 weeks, 4 days a week');
  await page.getByRole('button', { name: 'Save 48 workouts to calendar' }).click();
  await expect.poll(plannedCount).toBe(48);

  await page.getByRole('button', { name: 'Fewer days' }).click();
  await expect(page.getByRole('switch', { name: 'Remove the 48 workouts that this replaces' })).toBeChecked();
  await page.getByRole('button', { name: 'Save 36 workouts to calendar' }).click();
  await expect.poll(plannedCount).toBe(36);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(plannedCount).toBe(48);
});

test('offline, a message is kept through a restart and sent once the server is back', async ({
  page,
  server,
  openApp,
}) => {
  await openApp('/assistant');
  server.faults.add({ kind: 'disconnect', path: '/ai/chat' });
  await ask(page, 'easy 30 min run');
  await expect(page.getByRole('main').getByText('Offline — will retry')).toBeVisible();
  await page.reload();
  await expect(page.getByText('easy 30 min run')).toBeVisible();
  server.faults.clear();
  await page.clock.fastForward('00:30');
  await expect(page.getByRole('article', { name: 'Easy run' })).toBeVisible();
  await expect(page.getByText('9 messages left today')).toBeVisible();
});

test('acceptance 8: the eleventh message opens the paywall, is kept, and goes through on the trial', async ({
  page,
  athlete,
  openApp,
}) => {
  for (let sent = 0; sent < 9; sent++) await askCoach(athlete, 'thanks');
  await openApp('/assistant');
  await ask(page, 'hello');
  await expect(page.getByText('No messages left today')).toBeVisible();
  await ask(page, 'easy 30 min run');

  await expect(page.getByRole('heading', { name: 'You have used today’s 10 AI messages' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly.*99\.90.*Save 17%/ })).toBeChecked();
  await expect(page.getByText(/No payment is taken/)).toBeVisible();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('easy 30 min run');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('article', { name: 'Easy run' })).toBeVisible();
  expect(await athlete.records('subscription')).toMatchObject([
    { state: 'trial', product: 'athlete_yearly' },
  ]);
});

test('after the trial the paywall says that no payments are taken, and Restore finds a grant', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  await server.get(Subscriptions).set(athlete.user.id, { state: 'trial', expiresAt: '2027-01-01T12:00:00Z' });
  await openApp('/settings');
  await page.getByRole('button', { name: /Subscription.*Pro ended on 1 Jan 2027/ }).click();
  await page.getByRole('button', { name: 'Continue with Pro' }).click();
  await expect(page.getByRole('alert')).toContainText('This server takes no payments');

  await server.get(Subscriptions).set(athlete.user.id);
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Pro is on for this account.')).toBeVisible();
});

test.describe('a coach', () => {
  test.use({ profile: { role: 'coach' } });

  test('asks for an athlete’s next week, which arrives as a draft', async ({
    page,
    server,
    athlete: coach,
    openApp,
  }) => {
    const swimmer = await newAthlete(server, { displayName: 'Kim Berg', sports: ['swim'] });
    await linkCoach(coach, swimmer);
    await openApp('/assistant');
    await ask(page, 'plan next week for Kim, 4 days');
    await expect(page.getByText('Asking about Kim Berg')).toBeVisible();
    await page.getByRole('button', { name: 'Fewer days' }).click();
    await expect(page.getByText(/3 swims/)).toBeVisible();
    await page.getByRole('button', { name: 'Open as draft' }).last().click();

    const publish = page.getByRole('button', { name: /^Approve/ }).first();
    await expect(publish).toBeEnabled();
    expect(await swimmer.records('plannedWorkout')).toEqual([]);
    await publish.click();
    await expect
      .poll(async () => (await swimmer.records('plannedWorkout')).map(({ assignedBy }) => assignedBy))
      .toEqual(Array(3).fill(coach.user.id));
  });

  test('asks for a Program, and keeps it', async ({ page, athlete: coach, openApp }) => {
    await openApp('/assistant');
    await ask(page, '4-week strength program, 3 days a week');
    await page.getByRole('button', { name: 'Save as a program' }).click();
    await expect
      .poll(async () => (await coach.records('program')).map(({ title, days }) => [title, days.length]))
      .toEqual([['4-week strength plan', 12]]);
  });
});
