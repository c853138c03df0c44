import type { Page } from '@playwright/test';
import { expect, test } from './support';

const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();
const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

async function addWeight(page: Page, value: string, date: string): Promise<void> {
  await press(page, 'Add a measurement');
  await page.getByRole('textbox', { name: 'Weight' }).fill(value);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await press(page, 'Save');
}

test('acceptance 12: three weights make three points in date order, spaced by time', async ({
  page,
  openApp,
}) => {
  await openApp('/progress');
  await press(page, 'Goals');
  await choose(page, 'Measurements');
  await addWeight(page, '78', '2027-01-05');
  await addWeight(page, '80,5', '2026-12-06');
  await addWeight(page, '79.5 kg', '2026-12-16');

  const chart = page.getByRole('img', { name: 'Weight. 6 Dec: 80.5 kg; 16 Dec: 79.5 kg; 5 Jan: 78 kg' });
  await expect(chart.locator('circle')).toHaveCount(3);
  const dots = await Promise.all((await chart.locator('circle').all()).map((dot) => dot.boundingBox()));
  const [first = 0, second = 0, third = 0] = dots.map((dot) => dot?.x);
  expect((second - first) / (third - first)).toBeCloseTo(1 / 3, 1);
  expect(dots[0]?.y).toBeLessThan(dots[2]?.y ?? 0);
});

test('a measurement that cannot be right is refused by name, and a deleted one can be brought back', async ({
  page,
  openApp,
}) => {
  await openApp('/goals');
  await choose(page, 'Measurements');
  await addWeight(page, '785', '2027-01-07');
  await expect(page.getByText('Enter a value from 20 to 400 kg.')).toBeVisible();
  await expect(page.getByText('Choose today or an earlier date.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Weight' }).fill('78.5');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-06');
  await press(page, 'Save');

  const entry = page.getByRole('button', { name: /6 Jan 2027.*78.5 kg/ });
  await entry.click();
  await press(page, 'Delete');
  await expect(page.getByText('Nothing measured yet')).toBeVisible();
  await press(page, 'Undo');
  await expect(entry).toBeVisible();
});

test.describe('in imperial units', () => {
  test.use({ profile: { units: 'imperial' } });

  test('a weight goal follows the measurements and becomes met', async ({ page, athlete, openApp }) => {
    await openApp('/goals');
    await choose(page, 'Measurements');
    await addWeight(page, '180', '2027-01-01');
    await choose(page, 'Goals');
    await press(page, 'Add a goal');
    await choose(page, 'Body');
    await press(page, 'Save');
    await expect(page.getByText('Enter a target above 0.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Target' }).pressSequentially('175.5');
    await press(page, 'Save');
    await expect(page.getByText('180 lb now · target 175.5 lb')).toBeVisible();

    await page.clock.fastForward('24:00:00');
    await choose(page, 'Measurements');
    await addWeight(page, '175.5', '2027-01-07');
    await choose(page, 'Goals');
    await expect(page.getByText('Met 7 Jan 2027')).toBeVisible();
    await expect
      .poll(
        async () =>
          (await athlete.pull()).changes.find(({ collection }) => collection === 'goal')?.data?.status,
      )
      .toBe('met');
  });
});

test('a race is a goal, and the HYROX week counts down to it', async ({ page, openApp }) => {
  await openApp('/goals?add=race:hyrox-full');
  await page.getByRole('textbox', { name: 'Name (optional)' }).fill('Spring race');
  await page.getByLabel('Race date').fill('2027-03-13');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /Spring race/ })).toContainText('9 weeks left');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await choose(page, 'HYROX');
  await expect(page.getByRole('button', { name: /^Race in/i })).toContainText('9 weeks');
});
