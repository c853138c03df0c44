import { randomUUID } from 'node:crypto';
import { knownWorkout, sessionOn, setOf } from '@multisport/shared/fixtures';
import { shiftDate } from '@multisport/shared/units';
import { expect, test, waitUntilKeptOffline } from './support';

const TODAY = '2027-01-06';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const figure = (page, name) => page.getByRole('group', { name, exact: true }).first();
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const stored = (athlete, collection = 'session') => expect.poll(() => athlete.records(collection));

async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}
async function seedSession(athlete, date, sport, fields = {}) {
  const session = sessionOn(date, sport, { id: randomUUID(), athleteId: athlete.user.id, ...fields });
  await athlete.save('session', session);
  return session;
}
async function seedPlan(athlete, workoutId, date = TODAY) {
  const plan = {
    id: randomUUID(),
    athleteId: athlete.user.id,
    date,
    status: 'planned',
    templateSnapshot: knownWorkout(workoutId),
  };
  await athlete.save('plannedWorkout', plan);
  return plan;
}

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 9: a session logged in airplane mode shows at once and is stored on reconnecting', async ({
    page,
    context,
    athlete,
    openApp,
  }) => {
    await openApp();
    await waitUntilKeptOffline(page);
    await context.setOffline(true);
    await press(page, 'Log a session');
    await fill(page, {
      Title: 'Flight delay run',
      Duration: '29:58',
      Distance: '5',
      'Average heart rate': '151',
      Notes: 'Around the terminal',
    });
    await choose(page, 'RPE 6');
    await press(page, 'Save session');
    await expect(figure(page, 'Pace')).toContainText('6:00 /km');
    await press(page, 'Back');
    await press(page, 'History');
    await expect(page.getByRole('button', { name: /Flight delay run/ })).toContainText('5 km');
    await expect(page.getByText('Offline — will retry')).toBeVisible();
    expect(await athlete.records('session')).toEqual([]);

    await context.setOffline(false);
    await stored(athlete).toMatchObject([
      {
        sport: 'run',
        source: 'manual',
        localDate: TODAY,
        durationSec: 1798,
        distanceM: 5000,
        avgHr: 151,
        rpe: 6,
        loadScore: 180,
        notes: 'Around the terminal',
      },
    ]);
  });
});

test('case 8: numbers are read as typed, a bad one blocks the save, and leaving loses nothing', async ({
  page,
  athlete,
  openApp,
}) => {
  await openApp('/history');
  await press(page, 'Log a session');
  await choose(page, 'Gym');
  await press(page, 'Add exercise');
  await page.getByRole('checkbox', { name: /^Back squat/ }).click();
  await page.getByRole('button', { name: /^Add 1/ }).click();
  const load = field(page, 'Back squat set 1 Load');
  await load.pressSequentially('72,');
  await expect(load).toHaveValue('72,');
  await fill(page, { 'Back squat set 1 Load': '7,2,5', 'Back squat set 1 Reps': '5' });
  await press(page, 'Save session');
  await expect(page.getByText('Enter a number, such as 72.5.')).toBeVisible();
  await expect(page.getByText('Enter how long it took')).toBeVisible();

  await fill(page, { 'Back squat set 1 Load': '72,5', Duration: '1h 5m' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Add set to Back squat');
  await press(page, 'Back');
  await press(page, 'Log a session');
  await expect(field(page, 'Duration')).toHaveValue('1:05:00');
  await press(page, 'Save session');
  await expect(page.getByRole('table', { name: 'Back squat' })).toContainText('84.6 kg');
  await stored(athlete).toMatchObject([
    {
      durationSec: 3900,
      setsLogged: [
        { setNo: 1, reps: 5, loadKg: 72.5 },
        { setNo: 2, reps: 5, loadKg: 72.5 },
      ],
    },
  ]);
});

test('case 12: lengths of a yard pool stay yards for a metric user', async ({ page, athlete, openApp }) => {
  await openApp('/log?sport=swim&date=2027-01-04');
  await choose(page, '25 yd');
  await fill(page, { Lengths: '40', Duration: '16:40' });
  await press(page, 'Save session');
  await expect(figure(page, 'Distance')).toContainText('1,000 yd');
  await expect(figure(page, 'Pace')).toContainText('1:40 /100 yd');
  await stored(athlete).toMatchObject([{ localDate: '2027-01-04', distanceM: 914.4 }]);
});

test('case 13: a ride is edited, and deleted with undo', async ({ page, athlete, openApp }) => {
  await seedSession(athlete, TODAY, 'bike', { title: 'Coast loop', distanceM: 36_000, rpe: 5 });
  await openApp('/history');
  const row = page.getByRole('button', { name: /Coast loop/ });
  await row.click();
  await press(page, 'Edit session');
  await fill(page, { Duration: '80', 'Time with stops': '1h30' });
  await press(page, 'Save session');
  for (const [name, text] of Object.entries({
    Speed: '27.0 km/h',
    'Moving time': '1:20:00',
    Elapsed: '1:30:00',
    Load: '400',
  })) {
    await expect(figure(page, name)).toContainText(text);
  }
  await press(page, 'More actions');
  await press(page, 'Delete session');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await stored(athlete).toEqual([]);
  await press(page, 'Undo');
  await expect(row).toContainText('27.0 km/h');
  await stored(athlete).toMatchObject([{ durationSec: 4800, elapsedSec: 5400 }]);
});

test('Log as done prefills the plan, completes it and shows what differed', async ({
  page,
  athlete,
  openApp,
}) => {
  const plan = await seedPlan(athlete, 'G2', '2027-01-05');
  await openApp(`/log?planId=${plan.id}`);
  await expect(field(page, 'Bench press set 5 Load')).toHaveValue('60');
  await fill(page, { 'Bench press set 5 Reps': '3' });
  await press(page, 'Remove Barbell row set 5');
  await press(page, 'Use lb for Barbell row');
  await fill(page, { 'Barbell row set 1 Load': '135' });
  await press(page, 'Save session');
  await expect(figure(page, 'Actual against plan')).toContainText('14 of 15 sets, 1 short of target');
  await expect(page.getByRole('table', { name: 'Barbell row' })).toContainText('135 lb × 5');
  await stored(athlete, 'plannedWorkout').toMatchObject([{ status: 'completed' }]);
});

test('a score, HYROX splits and triathlon legs each give the duration', async ({
  page,
  athlete,
  openApp,
}) => {
  await openApp('/log?sport=crossfit');
  await fill(page, { Title: 'fran', 'Finish time': '4:32' });
  await choose(page, 'Scaled');
  await press(page, 'Save session');
  await expect(figure(page, 'Score')).toContainText('4:32Scaled');

  await page.goto('/log?sport=hyrox');
  await press(page, 'Add race splits');
  for (const cell of await page
    .getByRole('textbox', { name: / time$/i })
    .filter({ visible: true })
    .all()) {
    if ((await cell.getAttribute('type')) !== 'time') await cell.fill('5:00');
  }
  await fill(page, { Roxzone: '6:30' });
  await press(page, 'Save session');
  await expect(figure(page, 'Time')).toContainText('1:26:30');

  await page.goto('/log?sport=triathlon');
  await fill(page, {
    'Swim Distance': '750',
    'Swim Time': '15',
    'T1 Time': '2',
    'Bike Distance': '20',
    'Bike Time': '40',
    'Run Distance': '5',
    'Run Time': '25',
  });
  await press(page, 'Save session');
  await expect(page.getByRole('table', { name: 'Legs' })).toContainText('30.0 km/h');
  await stored(athlete).toMatchObject([
    { benchmarkId: 'fran', durationSec: 272 },
    { durationSec: 5190 },
    { durationSec: 4920, distanceM: 25_750 },
  ]);
});

test('History is filtered, searched and totalled by week', async ({ page, athlete, openApp }) => {
  await seedSession(athlete, '2027-01-04', 'run', { title: 'Easy', distanceM: 5000 });
  await seedSession(athlete, '2027-01-05', 'run', { title: 'Hills', distanceM: 8000, notes: 'Knee sore' });
  await seedSession(athlete, '2025-03-03', 'gym', {
    title: 'Legs',
    setsLogged: [setOf('back-squat', 5, 100)],
  });
  await openApp('/history');
  const rows = page.getByRole('button', { name: /min$/ });
  await expect(rows).toHaveText([/Hills/, /Easy/, /Legs/]);
  await choose(page, 'Run');
  await expect(page.getByText('2 sessions · 2:00 h · 13 km')).toBeVisible();
  await page.getByRole('searchbox').fill('knee');
  await expect(rows).toHaveText([/Hills/]);
  await page.getByRole('searchbox').fill('squat');
  await press(page, 'Show all sessions');
  await page.reload();
  await page.getByRole('searchbox').fill('squat');
  await expect(rows).toHaveText([/Legs/]);
});

test('a long history scrolls to its end, and a search from there starts at the top and keeps the keyboard', async ({
  page,
  athlete,
  openApp,
}) => {
  const runs = Array.from({ length: 150 }, (_, at) =>
    sessionOn(shiftDate(TODAY, -at), 'run', {
      id: randomUUID(),
      athleteId: athlete.user.id,
      title: `Loop ${at}`,
    }),
  );
  await athlete.save('session', ...runs);
  await openApp('/history');
  await page.getByRole('button', { name: /Loop 0/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByRole('button', { name: /Loop 149/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await page.getByRole('searchbox').pressSequentially('loop', { delay: 100 });
  await expect(page.getByRole('searchbox')).toHaveValue('loop');
  await expect(page.getByRole('button', { name: /Loop 0/ })).toBeInViewport();
});

test('a near miss is offered, and a link and an unlink by hand both stick', async ({
  page,
  athlete,
  openApp,
}) => {
  await seedPlan(athlete, 'R4', '2027-01-05');
  const session = await seedSession(athlete, TODAY, 'run', { durationSec: 2400, rpe: 7 });
  await openApp(`/session/${session.id}`);
  await press(page, 'Link to it');
  await expect(figure(page, 'Actual against plan')).toContainText('Only the totals can be compared');
  await stored(athlete, 'plannedWorkout').toMatchObject([{ status: 'completed', sessionId: session.id }]);
  await press(page, 'More actions');
  await press(page, 'Unlink from the plan');
  await stored(athlete, 'plannedWorkout').toMatchObject([{ status: 'missed' }]);
  await expect(page.getByRole('button', { name: 'Link to it' })).toHaveCount(0);
  await press(page, 'More actions');
  await press(page, 'Link to a planned workout');
  await page.getByRole('button', { name: /Norwegian/ }).click();
  await stored(athlete, 'plannedWorkout').toMatchObject([{ status: 'completed' }]);
});

test('an overlapping pair is merged on request, and the device’s Session takes a corrected sport', async ({
  page,
  athlete,
  openApp,
}) => {
  const startAt = `${TODAY}T07:00:00Z`;
  const device = await seedSession(athlete, TODAY, 'run', {
    source: 'device',
    startAt,
    distanceM: 28_000,
    avgHr: 140,
  });
  await seedSession(athlete, TODAY, 'run', { startAt, durationSec: 3300, rpe: 4, notes: 'Headwind' });
  await openApp('/history');
  await press(page, 'Merge');
  await stored(athlete).toMatchObject([
    { id: device.id, durationSec: 3600, avgHr: 140, rpe: 4, notes: 'Headwind' },
  ]);
  await page.getByRole('button', { name: /28 km/ }).click();
  await press(page, 'Edit session');
  await expect(field(page, 'Notes')).toHaveValue('Headwind');
  await expect(field(page, 'Duration')).toHaveCount(0);
  await choose(page, 'Bike');
  await press(page, 'Save session');
  await expect(figure(page, 'Speed')).toContainText('28.0 km/h');
});

test('case 18: a recording shows its laps against the plan, its splits, zones and charts', async ({
  page,
  athlete,
  openApp,
}) => {
  await seedPlan(athlete, 'R4');
  const laps = [
    [600, 125],
    [240, 170],
    [180, 130],
    [240, 172],
    [1140, 128],
  ].map(([durationSec, avgHr]) => ({ durationSec, avgHr, distanceM: durationSec * 3.2 }));
  const routeId = randomUUID();
  const metrics = { hrZoneSec: [0, 1920, 0, 240, 240] };
  const session = await seedSession(athlete, TODAY, 'run', {
    source: 'device',
    durationSec: 2400,
    distanceM: 7680,
    laps,
    routeId,
    metrics,
  });
  const points = Array.from({ length: 481 }, (_, at) => ({
    t: at * 5,
    distanceM: at * 16,
    hr: 130 + (at % 40),
    alt: at % 50,
  }));
  await athlete.request('PUT', `/routes/${routeId}`, { id: routeId, sessionId: session.id, points });
  await openApp(`/session/${session.id}`);

  await expect(figure(page, 'Actual against plan')).toContainText(/Partial2 of 4 repeats.*40 minof 40 min/);
  await expect(page.getByRole('table', { name: 'Time in zones' })).toContainText('32:00');
  await choose(page, 'Miles');
  await expect(page.getByRole('table', { name: 'Miles' }).getByRole('row').nth(1)).toContainText('8:23');
  for (const name of [/^Pace/, /^Heart rate/, /^Elevation/])
    await expect(page.getByRole('img', { name })).toBeVisible();
});
