import { parseWorkout } from '@multisport/shared/notation';
import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name });

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a starter is found, duplicated, shared as text, scheduled, deleted and brought back', async ({
  page,
  athlete,
  openApp,
}) => {
  await openApp('/workouts');
  const choose = async (action) => {
    await button(page, 'More actions').click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  };
  await page.getByRole('searchbox').fill('fran');
  await page.getByRole('radio', { name: 'Swim' }).click();
  await expect(page.getByText('No workout matches')).toBeVisible();
  await page.getByRole('radio', { name: 'CrossFit' }).click();
  await button(page, /^Fran/).click();
  await choose('Duplicate');
  await expect(page.getByRole('heading', { name: 'Fran (copy)' })).toBeVisible();

  await choose('Share as text');
  await expect(page.getByText('Copied as text.')).toBeVisible();
  const shared = parseWorkout(await page.evaluate(() => navigator.clipboard.readText()), { sport: 'gym' });
  await expect
    .poll(() => athlete.records('workoutTemplate'))
    .toMatchObject([{ sport: 'crossfit', blocks: shared.template.blocks }]);

  await button(page, 'Schedule').click();
  await button(page, 'Today').click();
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toMatchObject([{ date: '2027-01-06', templateSnapshot: { title: 'Fran (copy)' } }]);

  await choose('Delete');
  await expect(button(page, /^Fran/)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(button(page, /^Fran/)).toHaveCount(2);
});

test('a program is built, put on the calendar from a date, and removed as a whole', async ({
  page,
  athlete,
  openApp,
}) => {
  await openApp('/workouts');
  await page.getByRole('radio', { name: 'Programs' }).click();
  await button(page, 'New program').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Benchmarks');
  for (const [day, title] of [
    [1, 'Cindy'],
    [4, 'Helen'],
  ]) {
    await button(page, `Add to week 1, day ${day}`).click();
    await page.getByRole('dialog').getByRole('searchbox').fill(title);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${title}`) })
      .click();
  }
  await button(page, /^Cindy/).click();
  await button(page, 'Edit workout').click();
  await expect.poll(async () => (await athlete.records('program'))[0]?.days).toHaveLength(2);
  await page.reload();
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.getByRole('textbox', { name: 'Workout text' }).fill('AMRAP 10: 5 pull-ups');
  await button(page, 'Save').click();
  await expect
    .poll(async () =>
      (await athlete.records('program'))[0]?.days.map(({ workout }) => [
        workout.estDurationSec === 600,
        workout.benchmarkId,
      ]),
    )
    .toEqual([
      [true, undefined],
      [false, 'helen'],
    ]);
  await button(page, 'Week 1 actions').click();
  await button(page, 'Duplicate week').click();
  await expect(page.getByText('2 weeks · 4 workouts').last()).toBeVisible();
  await button(page, 'Put on the calendar').click();
  await button(page, 'Mon 11 Jan').click();
  const dates = async () => (await athlete.records('plannedWorkout')).map((plan) => plan.date).sort();
  await expect.poll(dates).toEqual(['2027-01-11', '2027-01-14', '2027-01-18', '2027-01-21']);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Workouts' }).click();
  await page.getByRole('radio', { name: 'Programs' }).click();
  await button(page, 'Remove Benchmarks from the calendar').click();
  await expect.poll(dates).toEqual([]);
  expect(await athlete.records('program')).toMatchObject([{ title: 'Benchmarks' }]);
});
