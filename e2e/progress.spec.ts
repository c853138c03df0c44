import { HAS_SAMPLES, readSample, type TestClient } from '@multisport/api/testing';
import { demoAthlete, demoChanges } from '@multisport/shared/demo';
import { SPORTS, type Session, type SetLog, type Sport } from '@multisport/shared/records';
import type { Locator, Page } from '@playwright/test';
import { expect, test, TEST_NOW } from './support';

const TODAY = TEST_NOW.slice(0, 10);

const sessionOf = (
  { user }: TestClient,
  localDate: string,
  sport: Sport,
  fields: Partial<Session> = {},
): Session => ({
  id: crypto.randomUUID(),
  athleteId: user.id,
  sport,
  startAt: `${localDate}T06:00:00Z`,
  localDate,
  durationSec: 1800,
  loadScore: 150,
  setsLogged: [],
  source: 'manual',
  ...fields,
});
const squat = (loadKg: number): SetLog[] => [
  { exerciseId: 'back-squat', setNo: 1, reps: 5, loadKg, restTakenSec: 0 },
];

const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();
const figure = (page: Page, name: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${name} [\\d–]`, 'i') });

async function goToWeek(page: Page, date: string): Promise<void> {
  await page.getByRole('button', { name: 'Go to a week' }).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Show that week' }).click();
}

for (const [weekStartsOn, first, second] of [
  [1, '15 km', '3 km'],
  [0, '5 km', '13 km'],
] as const) {
  test(`case 15: a weekend's runs, in weeks that start on day ${weekStartsOn}`, async ({
    page,
    athlete,
    openApp,
  }) => {
    await athlete.save('user', { ...athlete.user, weekStartsOn });
    const runs = { '2025-01-04': 5000, '2025-01-05': 10_000, '2025-01-06': 3000 };
    await athlete.save(
      'session',
      ...Object.entries(runs).map(([date, distanceM]) => sessionOf(athlete, date, 'run', { distanceM })),
    );
    await openApp('/progress');
    await choose(page, 'Run');
    await goToWeek(page, '2025-01-04');
    await expect(figure(page, 'Distance')).toContainText(`Distance${first}`);
    await page.getByRole('button', { name: 'Next week' }).click();
    await expect(figure(page, 'Distance')).toContainText(`Distance${second}`);
  });
}

test('every sport has a week and trends of its own, and every chart a text alternative', async ({
  page,
  athlete,
  openApp,
}) => {
  const { id, email } = athlete.user;
  const demo = demoAthlete({ seed: 4, today: TODAY, sports: SPORTS, weeks: 5, user: { id, email } });
  await athlete.push(demoChanges(demo, Date.parse(TEST_NOW) + 60_000));
  await openApp('/progress');
  await page.getByRole('button', { name: 'Previous week' }).click();
  const panels = {
    Gym: ['Sets per muscle', 'Estimated max'],
    Run: ['Distance by zone (km)', 'Best run efforts'],
    Bike: ['Time in power zones', 'Power bests'],
    Swim: ['Distance by stroke (m)', 'CSS'],
    CrossFit: ['Whiteboard', 'Benchmarks'],
    HYROX: ['Projected finish', 'Station bests'],
    Functional: ['Sets by movement pattern', 'Workouts by week'],
    Triathlon: ['Against race distance', 'FTP'],
    All: ['7-day against 28-day load', 'Latest records'],
  };
  for (const [period, index] of [
    ['Week', 0],
    ['Trends and records', 1],
  ] as const) {
    await choose(page, period);
    for (const [sport, names] of Object.entries(panels)) {
      await choose(page, sport);
      await expect(page.getByRole('heading', { name: names[index], exact: true })).toBeVisible();
      await expect(page.getByRole('img').first()).toHaveAccessibleName(/\d/);
      await expect(page.getByRole('main')).not.toContainText(/NaN|undefined|Infinity|\{\{/);
    }
  }
});

test('a figure opens the Sessions behind it, and records follow a deletion', async ({
  page,
  athlete,
  openApp,
}) => {
  await athlete.save(
    'session',
    sessionOf(athlete, '2026-10-01', 'gym', { setsLogged: squat(90) }),
    sessionOf(athlete, '2027-01-05', 'gym', { title: 'Heavy squats', setsLogged: squat(100) }),
  );
  await openApp('/progress');
  await choose(page, 'Gym');
  await expect(figure(page, 'Records')).toContainText('Records1');
  await figure(page, 'Volume').click();
  await expect(page.getByText('Reps × load for every set')).toBeVisible();
  await page.getByRole('button', { name: /Heavy squats.*500 kg/ }).click();
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();

  await expect(page.getByText('No lifting this week')).toBeVisible();
  await choose(page, 'Trends and records');
  await choose(page, 'All time');
  await expect(page.getByRole('button', { name: /^Back squat/ })).toContainText('105 kg');
});

test('what was not measured is shown as missing, with what would fill it', async ({
  page,
  athlete,
  openApp,
}) => {
  await athlete.save('session', sessionOf(athlete, '2027-01-05', 'bike'));
  await openApp('/progress');
  await choose(page, 'Bike');
  await expect(figure(page, 'Hours')).toContainText('0:30 h');
  await expect(figure(page, 'Stress score')).toHaveText('Stress score–');
  await expect(page.getByText('Import its file to see time in zones')).toBeVisible();
  await choose(page, 'Swim');
  await page.getByRole('button', { name: 'Log a session' }).click();
  await expect(page.getByRole('radio', { name: 'Swim', exact: true })).toBeChecked();
});

for (const [units, run, tonnage] of [
  ['metric', '9.7 km', '726 kg'],
  ['imperial', '6 mi', '1,600 lb'],
] as const) {
  test(`imported samples read in ${units} units`, async ({ page, athlete, openApp }) => {
    test.skip(!HAS_SAMPLES, 'The sample files are not here.');
    await athlete.save('user', { ...athlete.user, units });
    const dateOf = async (name: string): Promise<string> =>
      (await athlete.request<{ sessions: Session[] }>('POST', '/imports', readSample(name))).body.sessions[0]
        ?.localDate ?? '';
    const views = [
      ['Run', await dateOf('activities/triathlon-garmin-fr945.fit'), 'Distance', run],
      ['Swim', await dateOf('activities/swim-pool-25yd-garmin-fr910xt.fit'), 'Distance', '1,500 yd'],
      ['Gym', await dateOf('strength/hevy-lb.csv'), 'Volume', tonnage],
    ] as const;
    await openApp('/progress');
    for (const [sport, date, name, amount] of views) {
      await choose(page, sport);
      await goToWeek(page, date);
      await expect(figure(page, name)).toContainText(name + amount);
    }
  });
}
