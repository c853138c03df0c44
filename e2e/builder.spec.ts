import { randomUUID } from 'node:crypto';
import type { TestClient } from '@multisport/api/testing';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS, knownWorkout } from '@multisport/shared/fixtures';
import { parseWorkout } from '@multisport/shared/notation';
import type { Workout, WorkoutTemplate } from '@multisport/shared/records';
import { workoutTotals } from '@multisport/shared/workout';
import type { Locator, Page } from '@playwright/test';
import { expect, goWithinApp, test } from './support';

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).last();
const choice = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true }).last();
const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true }).last();
const figure = (page: Page, name: string): Locator => page.getByRole('group', { name, exact: true }).last();

async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).click();
}

async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function pickExercises(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('checkbox', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }
  await press(page, /^Add \d/);
}

async function write(page: Page, text: string): Promise<void> {
  await choice(page, 'Text').click();
  await fill(page, { 'Workout text': text });
}

/** A write takes a few messages to the database's worker, and each of these round trips queues behind one. */
async function restart(page: Page, url = page.url()): Promise<void> {
  for (let trip = 0; trip < 30; trip++) {
    for (const worker of page.workers()) await worker.evaluate('0');
    await page.evaluate('0');
  }
  await page.goto(url);
}

async function saved(page: Page, athlete: TestClient): Promise<WorkoutTemplate> {
  await press(page, 'Save');
  await expect.poll(() => athlete.records('workoutTemplate')).toHaveLength(1);
  return (await athlete.records('workoutTemplate'))[0] as WorkoutTemplate;
}

async function seedTemplate(athlete: TestClient, workout: Workout): Promise<WorkoutTemplate> {
  const template = {
    ...workout,
    id: randomUUID(),
    ownerId: athlete.user.id,
    estDurationSec: 0,
    source: 'manual' as const,
  };
  await athlete.save('workoutTemplate', template);
  return template;
}

test.use({ profile: KNOWN_ATHLETE });

test('acceptance 2: a run of 5 × (400 m zone 4, 90 s rest) is on tomorrow’s calendar with its estimate', async ({
  page,
  openApp,
  athlete,
}) => {
  await openApp('/workouts');
  const taps = [
    button(page, 'New workout'),
    choice(page, 'Run'),
    button(page, /^Repeats/),
    button(page, 'Decrease repeats'),
    button(page, 'Schedule'),
    button(page, 'Tomorrow'),
  ];
  for (const tap of taps) await tap.click();

  await expect(page).toHaveURL(/calendar/);
  await expect(button(page, /5 × 400 m.*18 min/)).toBeVisible();
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toMatchObject([
      {
        date: '2027-01-07',
        templateSnapshot: { sport: 'run', blocks: knownWorkout('R1').blocks, estDurationSec: 1062 },
      },
    ]);
});

test('case 14: one typed line lasts 930 s in the builder and on the calendar', async ({
  page,
  openApp,
  athlete,
}) => {
  await openApp('/builder?date=2027-01-08');
  await write(page, '5 x (400 m at 4:00 /km, 90 s rest)');
  await expect(figure(page, 'About')).toContainText('16 min');
  await press(page, 'Save');
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toMatchObject([{ date: '2027-01-08', templateSnapshot: { estDurationSec: 930 } }]);
  await page.goto('/calendar');
  await expect(button(page, /5 × 400 m.*16 min/)).toBeVisible();
});

const BY_TAPPING: Record<string, (page: Page) => Promise<void>> = {
  async G5(page) {
    await press(page, /^Exercises/);
    await pickExercises(page, 'Dumbbell bench press', 'Dumbbell split squat');
    for (const [name, upTo, load] of [
      [/^Dumbbell bench/, '12', '24'],
      [/^Dumbbell split/, '10', '16'],
    ] as const) {
      await press(page, name);
      await fill(page, { Reps: '8', 'Up to': upTo, 'Load, each': load, 'Rest after each': '2:00' });
      await page.getByRole('checkbox', { name: 'Reps in reserve' }).click();
      await press(page, 'Done');
    }
  },
  async R2(page) {
    await press(page, /^Warm-up/, /^10 min/);
    await choice(page, 'Distance').click();
    await fill(page, { Distance: '2000' });
    await press(page, 'Done', 'Add a block', /^Empty block/, /^Main/);
    await fill(page, { Repeats: '10' });
    await press(page, 'Done', 'Interval');
    await fill(page, { Distance: '800' });
    await page.getByRole('checkbox', { name: 'Pace' }).click();
    await fill(page, { 'Finish in': '3:30' });
    await choice(page, 'Z5').click();
    await press(page, 'Done', 'Interval');
    await choice(page, 'Time').click();
    await fill(page, { Time: '3:30' });
    await choice(page, 'Z1').click();
    await press(page, 'More options');
    await choice(page, 'Recovery').click();
    await press(page, 'Done', 'Add a block', /^Cool-down 10/, /^10 min/);
    await choice(page, 'Distance').click();
    await fill(page, { Distance: '2000' });
    await press(page, 'Done');
  },
  async B2(page) {
    await press(page, /^Sweet spot/, 'Add a block', /^Warm-up/, /^10 min/);
    await fill(page, { Time: '15' });
    await press(page, 'Done', 'Add a block', /^Cool-down/);
  },
  async S2(page) {
    await choice(page, '25 yd pool').click();
    await press(page, /^Warm-up/, 'Add a block', /^Cool-down/, 'Add a block', /^CSS set/, /^Freestyle/);
    await fill(page, { Repeats: '10', 'Send-off': '1:40' });
    await choice(page, 'Freestyle').click();
    await press(page, 'Done');
  },
  async C1(page) {
    await press(page, /^Ladder/);
    await pickExercises(page, 'Thruster', 'Pull-up');
    await press(page, /^Main/);
    await fill(page, { 'Block name': 'Fran', 'Time cap': '10' });
    await press(page, 'Done', /^Thruster/, /^Unit: kg/);
    await page.getByRole('switch', { name: 'Rx loads by division' }).click();
    await fill(page, { Men: '95', Women: '65' });
    await press(page, 'Done', 'Notes and benchmark');
    await choice(page, 'Fran').click();
    await press(page, 'Done');
  },
  H1: (page) => press(page, /^Full simulation/),
  async F3(page) {
    await press(page, /^Alternating EMOM/);
    await pickExercises(page, 'Kettlebell swing', 'Burpee');
    await press(page, /^EMOM/);
    await fill(page, { Rounds: '10' });
    await press(page, 'Done', /^Kettlebell swing/);
    await fill(page, { Reps: '15', Load: '24' });
    await press(page, 'Done');
  },
  T3: (page) => press(page, /^Sprint/),
};

for (const [id, build] of Object.entries(BY_TAPPING)) {
  const { title, ...content } = knownWorkout(id);
  test(`builds ${title} (${content.sport}) in the form`, async ({ page, openApp, athlete }) => {
    await openApp(`/builder?sport=${content.sport}`);
    await build(page);
    const template = await saved(page, athlete);
    expect(template).toMatchObject(content);
    expect(template.estDurationSec).toBe(workoutTotals({ title, ...content }, athlete.user).durationSec);
  });
}

test('opens every known workout and saves it unchanged, through the form and the text', async ({
  page,
  openApp,
  athlete,
}) => {
  test.slow();
  const templates = await Promise.all(KNOWN_WORKOUTS.map(({ template }) => seedTemplate(athlete, template)));
  await openApp('/');
  for (const { id, title } of templates) {
    await goWithinApp(page, `/builder?templateId=${id}`);
    await expect(field(page, 'Workout name')).toHaveValue(title);
    await choice(page, 'Text').click();
    await fill(page, { 'Workout text': `${await field(page, 'Workout text').inputValue()}\n` });
    await press(page, 'Save');
    await expect(field(page, 'Workout name')).toBeHidden();
  }
  const expected = templates.map((template) => ({
    ...template,
    estDurationSec: workoutTotals(template, athlete.user).durationSec,
  }));
  await expect.poll(() => athlete.records('workoutTemplate')).toEqual(expect.arrayContaining(expected));
});

test('marks what it cannot read, keeps the text through a restart, and repairs it', async ({
  page,
  openApp,
  athlete,
}) => {
  await openApp('/builder?sport=gym');
  const text = 'bench 3x8 @60kg\nBakc squat 5x5 @100kg';
  await write(page, text);
  await expect(page.getByRole('alert')).toContainText(
    'Line 2: No exercise is called “Bakc squat”. Did you mean Back squat?',
  );
  await choice(page, 'Steps').click();
  await expect(page.getByText('1 part of the text could not be read')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('Fix the marked lines first.')).toBeVisible();

  await restart(page);
  await expect(field(page, 'Workout text')).toHaveValue(text);
  await press(page, 'Fix');
  await expect(figure(page, 'Volume')).toContainText('3,940 kg');
  expect((await saved(page, athlete)).title).toBe('Bench press +1');
  await restart(page, '/builder');
  await expect(page.getByRole('heading', { name: 'New workout' })).toBeVisible();
});

test('refuses a value past a limit at its field, and keeps the one before', async ({ page, openApp }) => {
  await openApp('/builder?sport=bike');
  await press(page, /^Endurance/, /^1 h/);
  // A field selects its text a moment after focus, sooner than any person could type.
  await field(page, 'Repeats').focus();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await field(page, 'Repeats').pressSequentially('51');
  await fill(page, { Time: '13h' });
  await press(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter 1 to 50 repeats.',
    'Enter a time from 1 s to 12 h.',
  ]);
  await press(page, 'Close');
  await expect(figure(page, 'Duration')).toContainText('60 min');

  await write(page, 'A: 1min z2\n'.repeat(50));
  await choice(page, 'Steps').click();
  await press(page, 'Add a block', /^Endurance/);
  await expect(page.getByText('A workout holds at most 50 blocks.')).toBeVisible();
  await write(page, '1min z2, '.repeat(120_000));
  await expect(page.getByRole('alert')).toContainText('at most 100,000 characters');
});

test('reorders by drag, duplicates, deletes and undoes', async ({ page, openApp }) => {
  await openApp('/builder?sport=run');
  await write(page, 'First: 1min z1, 2min z2\nSecond: 3min z3');
  await choice(page, 'Steps').click();
  const steps = page.getByRole('button', { name: /^\d min/ });
  const drag = async (from: Locator, to: Locator): Promise<void> => {
    await from.hover();
    await page.mouse.down();
    const { x = 0, y = 0, height = 0 } = (await to.boundingBox()) ?? {};
    await page.mouse.move(x + 60, y + height / 2, { steps: 8 });
    await expect(from).toHaveCSS('opacity', '0.3');
    await page.mouse.move(x + 62, y + height / 2);
    await page.mouse.up();
  };

  await drag(button(page, /^1 min/), button(page, /^3 min/));
  await expect(figure(page, 'Second').getByRole('button', { name: /^\d min/ })).toHaveText([/^1/, /^3/]);
  await drag(button(page, 'Second'), button(page, 'First'));
  await expect(steps).toHaveText([/^1/, /^3/, /^2/]);
  await press(page, 'More for First', 'Duplicate', /^3 min/, 'Delete');
  await expect(steps).toHaveText([/^1/, /^2/, /^2/]);
  await press(page, 'Undo');
  await expect(steps).toHaveText([/^1/, /^3/, /^2/, /^2/]);
  await press(page, 'Undo', 'Undo', 'Undo');
  await expect(steps).toHaveText([/^1/, /^2/, /^3/]);
});

test('offers to set a threshold, then shows the athlete’s own pace', async ({ page, openApp, athlete }) => {
  await openApp('/builder?sport=run');
  await press(page, /^Easy run/, 'Set');
  await fill(page, { 'Threshold pace': '5:00', FTP: '9000' });
  await expect(page.getByRole('list', { name: 'Run zones' })).toContainText('5:42–6:27 /km');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 30 to 700.');
  await fill(page, { FTP: '' });
  await press(page, 'Work it out from a test');
  await fill(page, { '400 m time': '6:00', '200 m time': '2:50' });
  await press(page, 'Done');
  await expect(button(page, /^40 min/)).toContainText('Zone 2 · 5:42–6:27 /km');
  await expect
    .poll(() => athlete.records('user'))
    .toMatchObject([{ thresholdPaceSecPerKm: 300, cssSecPer100m: 95 }]);
});

test('edits a planned workout, and carries a copy of a custom exercise', async ({
  page,
  openApp,
  athlete,
}) => {
  const athleteId = athlete.user.id;
  const own = {
    id: randomUUID(),
    ownerId: athleteId,
    name: 'Keg toss',
    muscleGroups: [],
    sports: [],
    equipment: [],
    imageUrls: [],
    instructions: '',
    formCues: [],
  };
  const plan = {
    id: randomUUID(),
    athleteId,
    date: '2027-01-07',
    status: 'planned' as const,
    templateSnapshot: knownWorkout('G2'),
  };
  await athlete.save('exercise', own);
  await athlete.save('plannedWorkout', plan);
  await openApp(`/builder?planId=${plan.id}`);
  await write(page, 'keg tosses 3x5');
  await press(page, 'Save');
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toMatchObject([
      {
        date: plan.date,
        templateSnapshot: { exercises: [own], blocks: [{ steps: [{ exerciseId: own.id }] }] },
      },
    ]);
});

test('adds an exercise from the library once', async ({ page, openApp }) => {
  await openApp('/exercise/deadlift');
  await press(page, 'Add to workout');
  await expect(choice(page, 'Gym')).toBeChecked();
  await expect(page).not.toHaveURL(/exerciseId/);
  await restart(page);
  await expect(page.getByRole('button', { name: /^Deadlift/ })).toHaveCount(1);
});

test.describe('in pounds', () => {
  test.use({ profile: { units: 'imperial' } });

  test('edits an Rx that was written in kg as the customary pair', async ({ page, openApp, athlete }) => {
    const { template } = parseWorkout('3 rounds: 10 thrusters 43/29kg', { sport: 'crossfit' });
    const { id } = await seedTemplate(athlete, { ...template, title: 'Thrusters' });
    await openApp(`/builder?templateId=${id}`);
    await press(page, /^Thruster.*95.lb/);
    await expect(field(page, 'Men')).toHaveValue('95');
    await fill(page, { Men: '115' });
    await expect(field(page, 'Women')).toHaveValue('65');
  });
});
