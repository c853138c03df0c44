import { fitActivity, gpxActivity, strongLog } from '@multisport/api/testing';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

const RIDE = { startMs: Date.parse('2027-01-04T07:00:00Z'), durationSec: 1800, mPerSec: 8, watts: 200 };
const RUN = { startMs: Date.parse('2027-01-05T07:00:00Z'), durationSec: 1200, mPerSec: 3 };

async function choose(page: Page, files: Record<string, Buffer>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose files|Import more files/ }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })),
  );
}

test('files are previewed, asked about, imported and undone', async ({ page, openApp, athlete }) => {
  await openApp('/import');
  await choose(page, {
    'ride.fit': fitActivity(RIDE),
    'cut.fit': fitActivity(RIDE).subarray(0, 2000),
    'move.gpx': gpxActivity(RUN),
    'strong.csv': strongLog(40, ['Squat (Barbell)', 'Garage Rope Row']),
  });
  const card = (name: string) => page.getByRole('group', { name });
  await expect(card('ride.fit')).toContainText(/4 Jan 2027 · 14.4 km.*30 min/);
  await expect(card('cut.fit').getByRole('alert')).toContainText('truncated');
  await card('move.gpx').getByRole('radio', { name: 'Run' }).click();
  await card('strong.csv').getByRole('radio', { name: 'Pounds' }).click();
  await expect(card('strong.csv')).toContainText('your own exercise: Garage Rope Row');
  expect(await athlete.records('session')).toEqual([]);

  await page.getByRole('button', { name: 'Import 4 sessions' }).click();
  await expect(card('strong.csv')).toContainText('2 sessions imported');
  const sessions = await athlete.records('session');
  expect(sessions.map(({ sport }) => sport)).toEqual(['bike', 'run', 'gym', 'gym']);
  expect(sessions[2]?.setsLogged[0]).toMatchObject({ loadKg: 18.144, loadUnit: 'lb' });

  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect.poll(() => athlete.records('session')).toEqual([]);
  await expect.poll(() => athlete.records('exercise')).toEqual([]);
});

test('a lost connection can be retried, and a repeat adds nothing', async ({ page, openApp }) => {
  await openApp('/import');
  await page.context().setOffline(true);
  await choose(page, { 'ride.fit': fitActivity(RIDE) });
  const alert = page.getByRole('group', { name: 'ride.fit' }).getByRole('alert');
  await expect(alert).toContainText('cannot be reached');
  await page.context().setOffline(false);
  await alert.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Import 1 session' }).click();
  await expect(page.getByText('1 session imported')).toBeVisible();

  await choose(page, { 'again.gpx': gpxActivity(RIDE, 'cycling') });
  await expect(page.getByText('1 already in your log')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});
