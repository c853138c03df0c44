import { linkCoach } from '@multisport/api/testing';
import { knownWorkout, sessionOn } from '@multisport/shared/fixtures';
import { expect, newAthlete, test } from './support';
import { centreOf } from './support/pointer';

const planOn = (athlete, date, workoutId) => ({
  id: crypto.randomUUID(),
  athleteId: athlete.user.id,
  date,
  status: 'planned',
  templateSnapshot: knownWorkout(workoutId),
});
const day = (page, name) => page.getByRole('group', { name });
const button = (page, name) => page.getByRole('button', { name });
const plannedDates = async (athlete) =>
  (await athlete.records('plannedWorkout')).map((plan) => plan.date).sort();

test('the week shows plan and actual with totals, filters by sport, and widens to the month', async ({
  page,
  athlete,
  openApp,
}) => {
  await athlete.save(
    'plannedWorkout',
    planOn(athlete, '2027-01-04', 'R4'),
    planOn(athlete, '2027-01-05', 'G2'),
    planOn(athlete, '2027-01-20', 'B2'),
  );
  await athlete.save(
    'session',
    sessionOn('2027-01-04', 'run', {
      id: crypto.randomUUID(),
      athleteId: athlete.user.id,
      durationSec: 2520,
      distanceM: 8000,
    }),
  );
  await openApp('/calendar');

  await expect(
    day(page, 'Monday 4 January').getByRole('button', { name: /Norwegian 4×4 · 42 min.* · Run · Completed/ }),
  ).toBeVisible();
  await expect(
    day(page, 'Tuesday 5 January').getByRole('button', { name: /StrongLifts.*Missed/ }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Time' })).toHaveText('Time42 min89 min planned');
  await page.getByRole('radio', { name: 'Gym' }).click();
  await expect(button(page, /Norwegian/)).toHaveCount(0);

  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await button(page, 'Wednesday 20 January, 1 workout').click();
  await button(page, /Sweet spot/).click();
  await expect(page.getByRole('heading', { name: 'Sweet spot 2×20' })).toBeVisible();
  await expect(button(page, 'Start workout')).toBeVisible();
});

test('a workout is dragged with the mouse to a day out of sight, a coach’s stays, and the move can be undone', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  const coach = await newAthlete(server, { role: 'coach', displayName: 'Head coach' });
  await linkCoach(coach, athlete);
  await coach.request('POST', '/assignments', {
    id: crypto.randomUUID(),
    athleteIds: [athlete.user.id],
    date: '2027-01-06',
    template: knownWorkout('B2'),
  });
  await athlete.save('plannedWorkout', planOn(athlete, '2027-01-04', 'R2'));
  await page.setViewportSize({ width: 390, height: 640 });
  await openApp('/calendar');
  const dragFrom = async (from, to) => {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
  };
  const [own, coachs] = [button(page, /Yasso/), button(page, /Sweet spot.*Head coach/)];
  await dragFrom(await centreOf(coachs), await centreOf(day(page, 'Tuesday 5 January')));
  await page.mouse.up();

  await expect(day(page, 'Sunday 10 January')).not.toBeInViewport();
  await dragFrom(await centreOf(own), { x: 200, y: 620 });
  await expect(day(page, 'Sunday 10 January')).toBeInViewport({ ratio: 0.95 });
  const sunday = await centreOf(day(page, 'Sunday 10 January'));
  await page.mouse.move(sunday.x, sunday.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => plannedDates(athlete)).toEqual(['2027-01-06', '2027-01-10']);
  await button(page, 'Undo').click();
  await expect.poll(() => plannedDates(athlete)).toEqual(['2027-01-04', '2027-01-06']);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a held workout drags, and a quick swipe does not', async ({ page, context, athlete, openApp }) => {
    await athlete.save('plannedWorkout', planOn(athlete, '2027-01-06', 'R2'));
    await openApp('/calendar');
    const cdp = await context.newCDPSession(page);
    const swipe = async (toDay, holdMs) => {
      const [from, to] = [await centreOf(button(page, /Yasso/)), await centreOf(day(page, toDay))];
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
      await page.clock.runFor(holdMs);
      for (let step = 1; step <= 5; step++) {
        await cdp.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x: from.x, y: from.y + ((to.y - from.y) * step) / 5 }],
        });
        await page.clock.runFor(10);
      }
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await page.clock.resume();
    };
    await swipe('Monday 4 January', 0);
    await expect(day(page, 'Wednesday 6 January').getByRole('button', { name: /Yasso/ })).toBeVisible();
    await swipe('Saturday 9 January', 400);
    await expect.poll(() => plannedDates(athlete)).toEqual(['2027-01-09']);
  });
});

test('a workout is moved, repeated and skipped from its detail, and a week is copied', async ({
  page,
  athlete,
  openApp,
}) => {
  const plan = planOn(athlete, '2027-01-06', 'R2');
  await athlete.save('plannedWorkout', plan);
  await openApp(`/plan/${plan.id}`);
  const choose = async (action) => {
    await button(page, 'More actions').click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  };
  await choose('Move to');
  await button(page, 'Tomorrow').click();
  await choose('Repeat weekly');
  await button(page, 'Decrease Weeks').dblclick();
  await button(page, 'Add 2 workouts').click();
  await expect.poll(() => plannedDates(athlete)).toEqual(['2027-01-07', '2027-01-14', '2027-01-21']);
  await choose('Skip');
  await expect
    .poll(() => athlete.records('plannedWorkout'))
    .toContainEqual(expect.objectContaining({ id: plan.id, status: 'skipped' }));

  await page.goto('/calendar?date=2027-01-21');
  await button(page, 'Copy week').click();
  await button(page, 'Add 1 workout').click();
  await button(page, 'Next week').click();
  await expect(day(page, 'Thursday 28 January').getByRole('button', { name: /Yasso/ })).toBeVisible();
});
