import type { AssistantStatus, CoachLink } from '@multisport/shared/records';
import { expect, newAthlete, signInByMail, test } from './support';

test('a free account signs up, plans a week, builds, plays, logs, views a week and joins a coach, and meets no paywall', async ({
  page,
  server,
}) => {
  const coach = await newAthlete(server, { role: 'coach', displayName: 'Coach Kim' });
  const { inviteCode } = (await coach.request<CoachLink>('POST', '/invites', {})).body;
  const email = `${crypto.randomUUID()}@example.com`;
  const tap = (name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') =>
    page.getByRole(role, { name, exact: true }).click();
  const paywalls: string[] = [];
  page.on('response', (response) => void (response.status() === 402 && paywalls.push(response.url())));
  page.on('framenavigated', (frame) => void (frame.url().includes('paywall') && paywalls.push(frame.url())));

  await test.step('sign up', async () => {
    await page.goto('/');
    await signInByMail(page, server, email);
    await tap('Run', 'checkbox');
    await tap('Gym', 'checkbox');
    await tap('Start training');
    await expect(page.getByText('Nothing planned — build a workout or ask the AI.')).toBeVisible();
  });
  const account = await server.signIn(email);

  await test.step('plan a week', async () => {
    await tap('Plan my week');
    const previewed = page.getByRole('group', { name: 'Workouts' }).getByRole('button');
    await expect(previewed.first()).toContainText('Today');
    const count = await previewed.count();
    expect(await account.records('plannedWorkout')).toEqual([]);
    await tap('Add to my calendar');
    await expect(page.getByRole('button', { name: 'Start workout' })).toBeVisible();
    await expect.poll(() => account.records('plannedWorkout')).toHaveLength(count);
  });

  await test.step('build', async () => {
    await tap('Workouts', 'tab');
    await tap('New workout');
    await tap('Run', 'radio');
    await tap(/^Repeats/);
    await tap('Schedule');
    await tap('Tomorrow');
    await expect(page.getByRole('button', { name: /× 400 m/ })).toBeVisible();
  });

  await test.step('play', async () => {
    await tap('Today', 'tab');
    await tap('Start workout');
    await page.getByRole('button', { name: 'Finish' }).waitFor();
    await page.clock.fastForward('10:00');
    await tap('Finish');
    await tap('RPE 4');
    await page.getByText('Saved', { exact: true }).waitFor();
    await tap('Done');
  });

  await test.step('log', async () => {
    await tap('Log a session');
    await tap('Run', 'radio');
    await page.getByRole('textbox', { name: 'Duration' }).fill('45');
    await page.getByRole('textbox', { name: 'Distance' }).fill('8');
    await tap('Save session');
    await expect
      .poll(async () => (await account.records('session')).map(({ source }) => source).sort())
      .toEqual(['guided', 'manual']);
  });

  await test.step('view a sport’s week', async () => {
    await page.goto('/');
    await tap('Progress', 'tab');
    await tap('Run', 'radio');
    await expect(page.getByRole('heading', { name: 'Distance by zone (km)' })).toBeVisible();
  });

  await test.step('join a coach', async () => {
    await tap('Today', 'tab');
    await tap('Settings');
    await tap(/Your coach/);
    await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
    await tap('Join');
    await expect(page.getByText('You now train with Coach Kim')).toBeVisible();
  });

  expect(paywalls).toEqual([]);
  expect(await account.records('user')).toMatchObject([{ tier: 'free' }]);
  expect((await account.request<AssistantStatus>('GET', '/ai/status')).body.messagesLeft).toBe(10);
});
