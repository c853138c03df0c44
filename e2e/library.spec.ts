import { BUILT_IN_EXERCISES } from '@multisport/shared/exercises';
import { sessionOn, setOf } from '@multisport/shared/fixtures';
import type { Exercise } from '@multisport/shared/records';
import type { Locator, Page } from '@playwright/test';
import { expect, test as base, waitUntilKeptOffline } from './support';

const test = base.extend<{ openLibrary: () => Promise<void> }>({
  openLibrary: ({ page, openApp }, provide) =>
    provide(async () => {
      await openApp('/workouts');
      await page.getByRole('radio', { name: 'Exercises' }).click();
    }),
});

const rows = (page: Page): Locator =>
  page.getByRole('group', { name: 'Exercises', exact: true }).getByRole('button');
const search = (page: Page, text: string): Promise<void> =>
  page.getByRole('searchbox', { name: 'Search exercises' }).fill(text);

/** From top to bottom. The list reuses its rows, so their order in the page says nothing. */
const shownNames = (page: Page): Promise<string[]> =>
  rows(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel?.split(', ')[0] ?? ''),
  );

async function filterBy(page: Page, kind: string, choice: string): Promise<void> {
  await page.getByRole('group', { name: 'Filters' }).getByRole('button', { name: kind }).click();
  await page.getByRole('checkbox', { name: choice, exact: true }).click();
  await page.getByRole('button', { name: /^Show \d+ exercise/ }).click();
}

async function expectDrawn(picture: Locator): Promise<void> {
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
}

const yoke = (ownerId: string): Exercise => ({
  id: crypto.randomUUID(),
  ownerId,
  name: 'Yoke squat',
  muscleGroups: ['quads'],
  sports: ['gym'],
  equipment: [],
  imageUrls: [],
  instructions: '',
  formCues: [],
});

test('acceptance 3: filtering by chest and dumbbell leaves only exercises tagged with both', async ({
  page,
  openLibrary,
}) => {
  await openLibrary();
  await filterBy(page, 'Muscle', 'Chest');
  await filterBy(page, 'Equipment', 'Dumbbell');
  const both = BUILT_IN_EXERCISES.filter(
    ({ muscleGroups, equipment }) => muscleGroups.includes('chest') && equipment.includes('dumbbell'),
  );
  await expect.poll(() => shownNames(page)).toEqual(both.map(({ name }) => name));

  await filterBy(page, 'Sport', 'Swim');
  await expect.poll(() => shownNames(page)).toEqual(['Dumbbell pullover']);
  await search(page, 'snatch');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect.poll(async () => (await shownNames(page))[0]).toBe('Snatch');
});

test('a mistyped search leads to an exercise whose video plays and which starts a workout', async ({
  page,
  openLibrary,
}) => {
  await openLibrary();
  await search(page, 'dedlifts romanian');
  await page.getByRole('button', { name: /^Romanian deadlift,/ }).click();
  await expect(page.getByText('Hips go back, not down')).toBeVisible();
  await expectDrawn(page.getByRole('img', { name: 'Romanian deadlift, end position' }));

  const video = page.getByRole('group', { name: 'Video of Romanian deadlift' }).locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
  await page.getByRole('button', { name: 'Pause video' }).click();
  await expect(video).toHaveJSProperty('paused', true);

  await page.getByRole('button', { name: 'Add to workout' }).click();
  await expect(page).toHaveURL(/\/builder/);
  await expect(page.getByRole('button', { name: /Romanian deadlift/ }).first()).toBeVisible();
});

test('the most used exercise comes first and shows its history', async ({ page, athlete, openLibrary }) => {
  const setsLogged = [
    { ...setOf('front-squat', 5, 40), role: 'warmup' },
    setOf('front-squat', 5, 100),
    setOf('front-squat', 5, 100),
    setOf('front-squat', 8, 80),
  ];
  await athlete.save('session', sessionOn('2027-01-04', 'gym', { athleteId: athlete.user.id, setsLogged }));
  await openLibrary();
  await expect.poll(async () => (await shownNames(page))[0]).toBe('Front squat');
  await page.getByRole('button', { name: /^Front squat,/ }).click();
  await expect(page.getByRole('group', { name: 'Est. 1RM' })).toContainText('116.7 kg');
  await expect(page.getByRole('button', { name: /Mon 4 Jan 2027/ })).toContainText(
    '2 × 5 reps at 100 kg, 8 reps at 80 kg · 1 warm-up set',
  );
});

test('a custom exercise is created from a search, and survives a closed sheet and a taken name', async ({
  page,
  athlete,
  openLibrary,
}) => {
  await openLibrary();
  await search(page, 'Atlas stone');
  await page.getByRole('button', { name: 'Create “Atlas stone”' }).click();
  await page.getByRole('textbox', { name: 'Form cues' }).fill('Lap it first\n\n Hips through ');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Create “Atlas stone”' }).click();

  const [name, save] = [
    page.getByRole('textbox', { name: 'Name' }),
    page.getByRole('button', { name: 'Save', exact: true }),
  ];
  await name.fill('  ');
  await save.click();
  await expect(page.getByRole('alert')).toHaveText('Give the exercise a name.');
  await name.fill('back squats');
  await save.click();
  await expect(page.getByRole('alert')).toContainText('already has “Back squat”');
  await name.fill('Atlas stone');
  await page.getByRole('checkbox', { name: 'Glutes' }).click();
  await save.click();

  await expect(page.getByRole('heading', { name: 'Atlas stone' })).toBeVisible();
  await expect
    .poll(() => athlete.records('exercise'))
    .toMatchObject([
      { name: 'Atlas stone', muscleGroups: ['glutes'], formCues: ['Lap it first', 'Hips through'] },
    ]);
});

test('renaming and archiving a logged exercise leaves its Sessions whole', async ({
  page,
  athlete,
  openLibrary,
}) => {
  const exercise = yoke(athlete.user.id);
  await athlete.save('exercise', exercise);
  await athlete.save(
    'session',
    sessionOn('2027-01-04', 'gym', { athleteId: athlete.user.id, setsLogged: [setOf(exercise.id, 3, 140)] }),
  );
  const sessionsBefore = await athlete.records('session');
  await openLibrary();
  await page.getByRole('button', { name: 'Yoke squat' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Yoke bar squat');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await expect(page.getByRole('button', { name: /4 Jan/ })).toContainText('3 reps at 140 kg');
  await expect
    .poll(() => athlete.records('exercise'))
    .toMatchObject([{ id: exercise.id, name: 'Yoke bar squat', archived: true }]);
  expect(await athlete.records('session')).toEqual(sessionsBefore);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await search(page, 'yoke');
  await expect(page.getByText('No exercise matches')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await page.getByRole('button', { name: 'Yoke bar squat' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('button', { name: 'Add to workout' })).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the pictures stand in for the video', async ({ page, context, openApp }) => {
    await openApp('/');
    await waitUntilKeptOffline(page);
    // Pictures are fetched in the background, after the app itself is kept.
    const keptPictures = (): Promise<string> =>
      page.evaluate(async () => (await (await caches.open('pictures')).keys()).map(({ url }) => url).join());
    await expect.poll(keptPictures, { timeout: 60_000 }).toContain('sled-push-start');
    await context.setOffline(true);
    await page.goto('/exercise/sled-push');
    await expect(page.getByText('The video needs a connection.')).toBeVisible();
    await expectDrawn(page.getByRole('img', { name: 'Sled push, start position' }));
    await expect(page.getByText('Push through the forefoot')).toBeVisible();
  });
});
