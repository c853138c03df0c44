import { knownWorkout, sessionOn, setOf } from '@multisport/shared/fixtures';
import { expect, waitUntilKeptOffline } from './support';
import { test } from './support/player';

const squats = {
  sport: 'gym',
  title: 'Lower body',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [{ kind: 'exercise', exerciseId: 'back-squat', sets: 5, reps: 5, loadKg: 100, restSec: 120 }],
    },
  ],
};

test('acceptance 4: a set starts its rest, and Finish makes a Session that completes the plan', async ({
  page,
  player,
  athlete,
}) => {
  await player.start(knownWorkout('G2'));
  await player.set(1).click();
  await expect(player.timer('Rest')).toHaveText('3:00');
  await expect(player.figure('Volume')).toContainText('400 kg');
  await player.at(100);
  await expect(player.timer('Rest')).toHaveText('1:20');
  await player.tap('15 seconds more');
  await expect(player.timer('Rest')).toHaveText('1:35');

  await player.at(120);
  await player.tap('Finish');
  const session = await player.rate(7);
  expect(session).toMatchObject({
    durationSec: 120,
    loadScore: 14,
    setsLogged: [{ exerciseId: 'back-squat', reps: 5, loadKg: 80 }],
  });
  expect(await athlete.records('plannedWorkout')).toMatchObject([
    { status: 'completed', sessionId: session.id },
  ]);

  await page.getByRole('textbox', { name: 'Note' }).fill('Knee felt fine');
  await expect.poll(async () => (await player.storedSession()).notes).toBe('Knee felt fine');
  await player.tap('Done');
  await expect(page.getByRole('heading', { name: 'Today', level: 1 })).toBeVisible();
  await expect(player.button('Open workout in progress')).toBeHidden();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('case 3: Back only docks a workout, and a reload offline reopens it on set 3', async ({
    page,
    context,
    player,
  }) => {
    await player.start(squats);
    await waitUntilKeptOffline(page);
    await context.setOffline(true);
    await player.set(1).click();
    await player.at(140);
    await player.set(2).click();
    await page.goBack();
    await expect(player.button('Open workout in progress')).toContainText('2:00');

    await player.at(170);
    await page.reload();
    await player.tap('Open workout in progress');
    await expect(player.figure('Sets')).toContainText('2 / 5');
    await expect(player.figure('set 3')).toHaveAttribute('aria-current', 'true');
    await expect(player.timer('Rest')).toHaveText('1:30');

    await player.tap('Finish');
    await player.button('RPE 6').dblclick();
    await context.setOffline(false);
    expect((await player.storedSession()).setsLogged).toHaveLength(2);
  });
});

test('case 4: finishing during a rest leaves no alert, and neither does editing the Session', async ({
  page,
  player,
}) => {
  await page.addInitScript(`
    globalThis.alerts = [];
    Object.defineProperty(document, 'hidden', { value: true });
    globalThis.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) { alerts.push(title); }
    };
  `);
  const alertsAfter = async (time) => {
    await page.clock.runFor(100);
    await page.clock.fastForward(time);
    return page.evaluate('alerts');
  };
  await player.start(squats);
  await player.set(1).click();
  await expect.poll(() => alertsAfter('02:01')).toEqual(['Rest is over']);

  await player.set(2).click();
  await player.tap('Finish');
  const { id } = await player.rate(7);
  expect(await alertsAfter('03:00')).toHaveLength(1);

  await page.goto(`/log?sessionId=${id}`);
  await page.getByRole('textbox', { name: 'Duration' }).fill('30');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(async () => (await player.storedSession()).durationSec).toBe(1800);
  expect(await alertsAfter('03:00')).toEqual([]);
});

test('history gives last time, the usual rest, an overload and a record', async ({
  page,
  player,
  athlete,
}) => {
  const setsLogged = Array.from({ length: 5 }, () => setOf('back-squat', 5, 100, { restTakenSec: 95 }));
  const dates = ['2026-12-21', '2026-12-28', '2027-01-02'];
  await athlete.save(
    'session',
    ...dates.map((date) => sessionOn(date, 'gym', { athleteId: athlete.user.id, setsLogged })),
  );
  await player.start(squats);

  await expect(player.figure('set 1')).toContainText('100 × 5');
  await player.tap('102.5 kg: all reps hit twice');
  await expect(page.getByText('25 + 15 + 1.25 a side')).toBeVisible();
  await player.set(1).click();
  await expect(player.timer('Rest · your usual')).toHaveText('1:35');
  await expect(player.figure('set 1')).toContainText('Record');

  const load = page.getByRole('textbox', { name: 'Load of set 2' });
  await load.fill('7,2,5');
  await player.set(2).click();
  await expect(player.figure('set 2').getByRole('alert')).toHaveText('Enter a number, such as 72.5.');
  await expect(player.set(2)).not.toBeChecked();
  await load.fill('72,5');
  await player.set(2).click();
  await page.getByRole('textbox', { name: 'Reps of set 1' }).fill('4');
  await player.tap('Finish');
  expect((await player.rate(8)).setsLogged).toMatchObject([
    { loadKg: 102.5, reps: 4 },
    { loadKg: 72.5, reps: 5 },
  ]);
});

test('an empty workout is filled as it goes, and offers to end when it was forgotten', async ({
  page,
  player,
  openApp,
}) => {
  await openApp('/player');
  await player.at(0);
  await page.getByRole('radio', { name: 'Gym' }).click();
  await player.tap('Start an empty workout');
  await player.tap('Add exercise');
  await page.getByRole('searchbox').fill('push-up');
  await page
    .getByRole('checkbox', { name: /^Push-up/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Add 1/ }).click();
  await player.tap('Add set');
  await expect(player.figure('Sets')).toContainText('0 / 4');
  await player.at(300);
  await player.set(1).click();

  await player.tap('Swap exercise');
  await page.getByRole('searchbox').fill('dip');
  await page.getByRole('button', { name: /^Dip/ }).first().click();
  await player.at(600);
  await player.set(1).click();

  await player.at(5 * 3600);
  await player.tap('End it then');
  expect(await player.rate(5)).toMatchObject({
    durationSec: 600,
    setsLogged: [{ exerciseId: 'push-up' }, { exerciseId: 'dip' }],
  });
});

test('a second workout asks about the first, and a discarded one can be brought back', async ({
  page,
  player,
}) => {
  await player.start(squats);
  await player.set(1).click();
  await player.tap('Workout options');
  await player.tap('Discard workout');
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await expect(player.button('Open workout in progress')).toContainText('Lower body');

  await player.plan(knownWorkout('C2'));
  await player.tap('Start workout');
  await player.tap('Save it and start the new one');
  await expect(page.getByRole('heading', { name: 'Cindy', level: 1 })).toBeVisible();
  expect(await player.storedSession()).toMatchObject({ title: 'Lower body', setsLogged: [{ reps: 5 }] });
});

test('a ticking clock redraws only itself', async ({ page, player }) => {
  // React reports each commit to its developer tools, and flags the components that it ran.
  await page.addInitScript(`
    const countDrawn = (fiber) => {
      let count = 0;
      for (; fiber; fiber = fiber.sibling) {
        count += fiber.flags & 1;
        if (fiber.child !== fiber.alternate?.child) count += countDrawn(fiber.child);
      }
      return count;
    };
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => (globalThis.lastDrawnCount = countDrawn(root.current)),
    };
  `);
  await player.start(knownWorkout('G2'));
  await player.set(1).click();
  const drawnAt = async (sec) => {
    await player.at(sec);
    await expect(player.timer('Rest')).toHaveText(`2:${60 - sec}`);
    return page.evaluate(() => globalThis.lastDrawnCount);
  };
  // A sync may end in the same frame as one tick, but not as all three.
  const fewest = Math.min(await drawnAt(1), await drawnAt(2), await drawnAt(3));
  expect(fewest).toBeGreaterThan(0);
  expect(fewest).toBeLessThan(20);
});
