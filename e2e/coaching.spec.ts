import { linkCoach } from '@multisport/api/testing';
import { sessionAsPlanned } from '@multisport/shared/review';
import { addDemoRoster } from '../tools/demo/athletes';
import { expect, newAthlete, openAppAs, signInByMail, TEST_NOW } from './support';
import { test } from './support/player';
import { centreOf } from './support/pointer';

const TODAY = TEST_NOW.slice(0, 10);
const DESKTOP = { width: 1280, height: 800 };
const REPEATS = {
  sport: 'run',
  title: '6 × 800 m',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [{ kind: 'interval', sets: 6, distanceM: 800, zone: 4, restSec: 60 }],
    },
  ],
};

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const nextWeek = (page) => page.getByRole('group', { name: 'Next week' });
const heading = (page, name) => page.getByRole('heading', { name, level: 1, exact: true });
const calendarOf = async (athlete) =>
  (await athlete.records('plannedWorkout'))
    .map(({ date, templateSnapshot }) => `${date} ${templateSnapshot.title}`)
    .sort();

const newCoach = (server) => newAthlete(server, { role: 'coach', displayName: 'Head coach' });
const saveTemplate = (coach, fields) =>
  coach.save('workoutTemplate', {
    ...REPEATS,
    id: crypto.randomUUID(),
    ownerId: coach.user.id,
    estDurationSec: 1500,
    source: 'manual',
    ...fields,
  });
const assign = (coach, athlete, date, template = REPEATS) =>
  coach.request('POST', '/assignments', {
    id: crypto.randomUUID(),
    athleteIds: [athlete.user.id],
    date,
    template,
  });

/** A coach of this athlete, who has assigned the repeats on these days. */
async function coachOf(server, athlete, ...dates) {
  const coach = await newCoach(server);
  await linkCoach(coach, athlete);
  for (const date of dates) await assign(coach, athlete, date);
  return coach;
}
const pick = (page, name) => button(page.getByRole('dialog'), name).first().click();

/** The coach's own browser. */
async function openCoach(browser, server, coach) {
  const context = await browser.newContext({
    viewport: DESKTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await context.clock.install({ time: TEST_NOW });
  const page = await context.newPage();
  await openAppAs(page, server, coach, '/roster');
  return page;
}

test.use({ profile: { displayName: 'Runner', thresholdPaceSecPerKm: 250 } });

test('acceptance 6 and the whole cycle: invite, assign, play, review live, deload, publish, revoke', async ({
  page,
  context,
  browser,
  server,
  athlete,
  openApp,
  player,
}) => {
  await context.addInitScript(`
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) { window.notified.push(title); }
    };`);
  const coach = await newCoach(server);
  await saveTemplate(coach);
  const desk = await openCoach(browser, server, coach);
  await button(desk, 'Invite your first athlete').click();
  await desk.getByRole('textbox', { name: 'Email' }).fill(' Nobody@Example.com ');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('Invite sent to nobody@example.com')).toBeVisible();
  await button(desk, /^Cancel the invite/).click();
  await expect(desk.getByText('Pending invites')).toBeHidden();
  await button(desk, 'Make a code').click();
  await button(desk, /^Share the link/).click();
  await expect(desk.getByText('Link copied')).toBeVisible();
  const [, code] = /\/join\?code=(\w{8})/.exec(await desk.evaluate(() => navigator.clipboard.readText()));
  await button(desk, 'Close').click();

  await openApp(`/join?code=${code.toLowerCase()}`);
  await button(page, 'Join').click();
  await expect(button(page, 'Leave this coach')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(desk, 'Runner')).toBeVisible();

  await button(desk, 'Assign').click();
  await pick(desk, /^6 × 800 m/);
  await button(desk, 'Assign to 1 athlete').click();
  await expect(page.getByText('From Head coach')).toBeVisible();

  await player.at(600);
  await player.tap('Start workout');
  await player.button('Finish').waitFor();
  let sec = 600;
  for (const repeatSec of [200, 202, 206, 210, 216]) {
    await player.at((sec += repeatSec));
    await player.tap('Lap');
    await player.at(++sec);
    await player.tap('Skip rest');
  }
  await player.tap('Finish');
  await button(page.getByRole('dialog'), 'RPE 9').click();
  await button(page, 'Done').click();

  await button(desk, /6 × 800 m · 5 of 6 repeats, faded \d%, RPE 9 against 7 · Partial/).click();
  const focus = desk.getByRole('region', { name: '6 × 800 m', exact: true });
  await expect(focus.getByRole('img')).toHaveAccessibleName(/3:20.*3:36.*Skipped/);
  await button(desk, 'Apply: Faded: hold at 5 repeats').click();
  await expect(button(nextWeek(desk), /6 × 800 m → 5 × 800 m/)).toBeVisible();
  await button(desk, 'Undo the last edit').click();
  await focus.getByRole('textbox').fill('Easier next week');
  // A narrow window has no room for the review, and the unsent reply must outlast that.
  await desk.setViewportSize({ width: 820, height: 800 });
  await expect(focus).toBeHidden();
  await desk.setViewportSize(DESKTOP);
  await focus.getByRole('textbox').press('Enter');
  await expect(page.getByText('Easier next week')).toBeVisible();
  await expect(focus.getByRole('textbox')).toHaveValue('');

  const saved = desk.waitForResponse((response) => response.request().postDataJSON()?.preset === 'deload');
  await desk.getByRole('checkbox', { name: 'Deload' }).click();
  await saved;
  await desk.reload();
  await expect(button(nextWeek(desk), /6 × 800 m → 4 × 800 m/)).toBeVisible();
  expect(await calendarOf(athlete)).toEqual([`${TODAY} 6 × 800 m`]);
  await button(desk, 'Approve').click();
  await expect(desk.getByText('1 of 1 reviewed')).toBeVisible();

  await expect
    .poll(() => page.evaluate(() => window.notified))
    .toEqual(['Head coach updated your plan', 'Head coach commented', 'Head coach updated your plan']);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await button(page, 'Next week').click();
  await expect(button(page, /4 × 800 m.*From Head coach/)).toBeVisible();

  await openApp('/coach');
  await button(page, 'Leave this coach').click();
  await button(page.getByRole('dialog'), 'Leave this coach').click();
  await expect(desk.getByText('No athletes yet')).toBeVisible();
  await expect(desk.getByText('800 m')).toHaveCount(0);
  await desk.context().close();
});

test('on the demo roster: 1 tap for an athlete on track, 3 for a small change, 4 to assign to everyone', async ({
  page,
  server,
}) => {
  const coach = await addDemoRoster(server, { today: TODAY, timeZone: 'UTC', weeks: 1 });
  const steps = [{ kind: 'interval', durationSec: 1200, targets: [{ metric: 'pctFtp', low: 90 }] }];
  await saveTemplate(coach, {
    sport: 'bike',
    title: 'Squad ride',
    blocks: [{ name: 'Main', repeats: 1, steps }],
  });
  const roster = async () => (await coach.request('GET', '/roster')).body;
  const onTrack = (await roster()).filter(({ needs }) => needs.length === 0);
  const lifter = (await roster()).find(
    ({ sports, needs }) => sports[0] === 'gym' && needs.every(({ kind }) => kind !== 'nothingPlanned'),
  );
  const plansOf = async ({ athleteId }, date) =>
    (
      await coach.request('GET', `/athletes/${athleteId}/records?from=${date}&to=${date}`)
    ).body.changes.filter(({ collection }) => collection === 'plannedWorkout');
  const tapsOf = async (act) => {
    await page.evaluate(() => {
      window.taps = 0;
      window.addEventListener('pointerdown', (window.countTap ??= () => window.taps++), true);
    });
    await act();
    return page.evaluate(() => window.taps);
  };
  await page.setViewportSize(DESKTOP);
  await openAppAs(page, server, coach, `/roster?athleteId=${onTrack[0].athleteId}`);

  expect(await tapsOf(() => button(page, 'Approve and next').click())).toBe(1);
  await expect(heading(page, onTrack[1].name)).toBeVisible();
  await expect(button(page, 'Approve and next')).toBeFocused();
  await expect(page.getByText('1 of 30 reviewed')).toBeVisible();
  await expect(page.getByText(`Published for ${onTrack[0].name}`)).toBeVisible();

  await openAppAs(page, server, coach, `/roster?athleteId=${lifter.athleteId}`);
  const before = await plansOf(lifter, '2027-01-11');
  await page.getByRole('checkbox', { name: 'Progress' }).click();
  await expect(
    button(nextWeek(page), /Back squat [\d.]+ (kg|lb) → [\d.]+ (kg|lb) and \d more/),
  ).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Deload' })).toBeInViewport();
  await expect(button(page, 'Approve and next')).toBeInViewport();
  await button(page, 'Undo the last edit').click();
  const change = async () => {
    await button(nextWeek(page), /sets/).first().click();
    await button(page, /^Increase .* sets/)
      .first()
      .click();
    await button(page, 'Approve and next').click();
  };
  expect(await tapsOf(change)).toBeLessThanOrEqual(4);
  await expect(page.getByText('2 of 30 reviewed')).toBeVisible();
  expect((await plansOf(lifter, '2027-01-11')).map(({ data }) => data)).not.toEqual(
    before.map(({ data }) => data),
  );

  const assignAll = async () => {
    await button(page, 'Assign').click();
    await pick(page, /^Squad ride/);
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await button(page, 'Assign to 30 athletes').click();
  };
  const counts = async () =>
    Promise.all(onTrack.slice(0, 3).map(async (row) => (await plansOf(row, '2027-01-07')).length));
  const earlier = await counts();
  expect(await tapsOf(assignAll)).toBeLessThanOrEqual(4);
  await expect(
    page.getByRole('dialog', { name: 'Assigned to 30 athletes' }).getByText('No FTP').first(),
  ).toBeVisible();
  expect(await counts()).toEqual(earlier.map((count) => count + 1));
  await button(page, 'Done').click();

  await button(page, 'Sport: All').click();
  await pick(page, 'Bike');
  await expect(button(page, /^Demo lifter 1/)).toBeHidden();
  await expect(button(page, /^Demo cyclist 2.*Readiness \d+/)).toBeVisible();
  await button(page, /^Demo cyclist 1.*Readiness —/).click();
  await page.getByRole('radio', { name: 'Progress' }).click();
  await button(page, /^Endurance ride.*km/)
    .first()
    .click();
  await pick(page, /Replay/);
  await expect(page.getByRole('group', { name: 'Speed' })).toContainText('km/h');
});

test('on a phone the coach answers a request, fixes a link, edits the draft, publishes and undoes it', async ({
  page,
  server,
  athlete,
}) => {
  const coach = await coachOf(server, athlete, '2027-01-04', '2027-01-08');
  const friday = (await athlete.records('plannedWorkout')).find(({ date }) => date === '2027-01-08');
  const { id: athleteId } = athlete.user;
  await athlete.save('comment', {
    id: crypto.randomUUID(),
    athleteId,
    authorId: athleteId,
    plannedWorkoutId: friday.id,
    text: 'Travelling',
    moveTo: '2027-01-09',
    createdAt: TEST_NOW,
  });
  await athlete.save(
    'session',
    sessionAsPlanned(
      { ...REPEATS, title: 'Track' },
      {},
      { id: crypto.randomUUID(), athleteId, startAt: '2027-01-05T08:00:00Z', source: 'manual' },
    ),
  );

  await openAppAs(page, server, coach, '/roster');
  await button(page, /Runner.*Asks to move 6 × 800 m/).click();
  await button(page, 'Move it').click();
  await expect(button(page, 'Move it')).toBeHidden();
  await button(page, /6 × 800 m · Missed/).click();
  await button(page, 'Link a session').click();
  await button(page.getByRole('dialog'), /Track/).click();
  await button(page, 'All details').click();
  await expect(page.getByRole('dialog').getByText('6 of 6 repeats')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Scroll to the draft').click();
  await expect(page.getByRole('checkbox', { name: 'Deload' })).toBeInViewport();
  await button(nextWeek(page), /6 × 800 m/)
    .first()
    .click();
  server.faults.add({ kind: 'fail', path: `/athletes/${athleteId}/draft`, times: 1 });
  await button(page, 'Decrease Run repeats').click();
  await expect(page.getByRole('alert')).toContainText('The draft is kept on this device only.');
  await page.reload();
  await button(nextWeek(page), /6 × 800 m → 5 × 800 m/).click();
  const draft = async () =>
    (await coach.request('GET', `/athletes/${athleteId}/draft?weekStart=2027-01-11`)).body.draft;
  await expect.poll(async () => (await draft())?.items[0].workout.title).toBe('5 × 800 m');
  await page.getByRole('radio', { name: 'Tue' }).click();
  await button(page, 'Open in builder').click();
  await page.getByRole('textbox', { name: 'Workout name' }).fill('Short reps');
  await page.reload();
  await expect(page.getByText('For Runner')).toBeVisible();
  // Zone 4 by the athlete's threshold pace. The coach has none.
  await expect(button(page, /800 m.*4:\d\d.*km/)).toBeVisible();
  await button(page, 'Done').click();
  await button(nextWeek(page), /^6 × 800 m/).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('status', { name: 'Week totals' })).toContainText('2 changes');
  await button(page, 'Approve').click();
  const thisWeek = ['2027-01-04 6 × 800 m', '2027-01-09 6 × 800 m'];
  await expect.poll(() => calendarOf(athlete)).toEqual([...thisWeek, '2027-01-12 Short reps']);
  await button(page, 'Undo publish').click();
  await expect.poll(() => calendarOf(athlete)).toEqual(thisWeek);
  await expect(page.getByRole('status', { name: 'Week totals' })).toContainText('2 changes');
});

test('on a desktop workouts are dragged, added and swapped, the week is published by keyboard, and the athlete removed', async ({
  page,
  server,
  athlete,
}) => {
  const coach = await coachOf(server, athlete, '2027-01-12');
  await page.setViewportSize(DESKTOP);
  await openAppAs(page, server, coach, '/roster');
  const [from, to] = [
    await centreOf(button(nextWeek(page), /800/)),
    await centreOf(page.getByRole('group', { name: 'Friday 15 January' })),
  ];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
  await expect(button(nextWeek(page), /From Tue/)).toBeVisible();

  await saveTemplate(coach, { title: 'Hills' });
  await saveTemplate(coach, { title: 'Track' });
  await button(page, 'Add a workout on Sunday').click();
  await pick(page, /^Hills/);
  await button(nextWeek(page), /^Hills/).click();
  await expect(button(page, 'Swap')).toBeInViewport();
  await button(page, 'Swap').click();
  await pick(page, /^Track/);

  await button(page, /^Runner/).press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('radio', { name: 'Review' })).toBeFocused();
  await page.keyboard.press('p');
  await expect(page.getByRole('checkbox', { name: 'Progress' })).toBeChecked();
  await page.keyboard.press('a');
  await page.keyboard.press('Enter');
  await expect.poll(() => calendarOf(athlete)).toEqual(['2027-01-15 7 × 800 m', '2027-01-17 Track']);

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await button(page, /Sunday 17: Track/).click();
  await expect(button(page, /^Track.*To do/)).toBeVisible();
  await button(page, 'More about this athlete').click();
  await pick(page, 'Remove from roster');
  await pick(page, 'Remove from roster');
  await expect(page.getByText('No athletes yet')).toBeVisible();

  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Athlete' }).click();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeHidden();
  await page.getByRole('radio', { name: 'Coach' }).click();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
});

test('with notifications denied the athlete sees what changed, asks to move, and skips with a reason', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  const coach = await coachOf(server, athlete, '2027-01-08');
  const [{ id, date, templateSnapshot: workout }] = await athlete.records('plannedWorkout');
  await openApp();
  expect(await page.evaluate(() => Notification.permission)).not.toBe('granted');
  const shorter = {
    ...REPEATS,
    title: '4 × 800 m',
    blocks: [{ ...REPEATS.blocks[0], steps: [{ ...REPEATS.blocks[0].steps[0], sets: 4 }] }],
  };
  const items = [{ id, date, workout: shorter, before: { date, workout }, isAssigned: true }];
  await coach.request('POST', `/athletes/${athlete.user.id}/publish`, {
    id: crypto.randomUUID(),
    draft: { weekStart: '2027-01-04', items },
  });

  await button(page, /6 × 800 m → 4 × 800 m/).click();
  await expect(page.getByText('Your coach changed this: 6 × 800 m → 4 × 800 m')).toBeVisible();
  await button(page, 'Ask to move').click();
  await button(page.getByRole('dialog'), 'Sat 9 Jan').click();
  await expect(page.getByText('You asked to move this to Sat 9 Jan.')).toBeVisible();
  await button(page, /actions|More/i).click();
  await button(page, 'Skip').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Sore calf');
  await button(page, 'Skip').click();
  const needs = async () => (await coach.request('GET', '/roster')).body[0].needs;
  await expect.poll(needs).toEqual(
    expect.arrayContaining([
      { kind: 'moveRequest', title: '4 × 800 m' },
      { kind: 'note', text: 'Sore calf' },
    ]),
  );
});

test('a code is redeemed in Onboarding, a wrong one says why, and changing coach asks first', async ({
  page,
  server,
}) => {
  const [first, second] = [await newCoach(server), await newAthlete(server, { displayName: 'Second coach' })];
  const codeOf = async (coach) => (await coach.request('POST', '/invites', {})).body.inviteCode;
  await page.goto('/');
  await signInByMail(page, server, `${crypto.randomUUID()}@example.com`);
  await page.getByRole('checkbox', { name: 'Run' }).click();
  const field = page.getByRole('textbox', { name: /Invite code/ });
  await field.fill('AAAAAAAA');
  await button(page, 'Start training').click();
  await expect(page.getByRole('alert')).toContainText('No invite has this code');
  await field.fill(await codeOf(first));
  await button(page, 'Start training').click();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeHidden();

  await button(page, /Settings/).click();
  await button(page, /Your coach.*Head coach/).click();
  await field.fill(await codeOf(second));
  await button(page, 'Join').click();
  await button(page.getByRole('dialog'), 'Change coach').click();
  await expect(page.getByText('You now train with Second coach')).toBeVisible();
  expect((await first.request('GET', '/roster')).body).toEqual([]);
});

test('a workout is assigned from the builder, and a Program to the athletes selected on the roster', async ({
  page,
  server,
  athlete,
}) => {
  const [coach, other] = [
    await newCoach(server),
    await newAthlete(server, { displayName: 'Lifter', sports: ['gym'] }),
  ];
  await linkCoach(coach, athlete);
  await linkCoach(coach, other);
  const templateId = crypto.randomUUID();
  await saveTemplate(coach, { id: templateId });
  await coach.save('program', {
    id: crypto.randomUUID(),
    ownerId: coach.user.id,
    title: 'Base',
    days: [0, 8].map((dayOffset) => ({ dayOffset, workout: REPEATS })),
  });
  await openAppAs(page, server, coach, '/roster');
  await page.getByRole('textbox', { name: 'Search athletes' }).or(page.getByRole('searchbox')).fill('run');
  await expect(button(page, /Lifter/)).toBeHidden();
  await button(page, 'Select athletes').click();
  await page.getByRole('checkbox', { name: /Runner/ }).click();
  await button(page, 'Assign to 1 athlete').click();
  await button(page, 'Base').click();
  await button(page.getByRole('dialog'), 'Assign to 1 athlete').click();
  await expect.poll(() => calendarOf(athlete)).toEqual(['2027-01-11 6 × 800 m', '2027-01-19 6 × 800 m']);

  await page.goto(`/builder?templateId=${templateId}`);
  await button(page, 'Assign').click();
  await page.getByRole('checkbox', { name: 'Lifter' }).click();
  await button(page, 'Assign to 1 athlete').click();
  await expect(page.getByText('No threshold pace')).toBeVisible();
  expect(await calendarOf(other)).toEqual([`${TODAY} 6 × 800 m`]);
});
