import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  askCoach,
  fitActivity,
  linkCoach,
  saveProgram,
  saveTemplate,
  Subscriptions,
  type TestClient,
  type TestServer,
} from '@multisport/api/testing';
import { demoAthlete, demoChanges } from '@multisport/shared/demo';
import { knownWorkout } from '@multisport/shared/fixtures';
import { SPORTS, type ImportReply } from '@multisport/shared/records';
import type { Page } from '@playwright/test';
import { APP_DIR } from '../tools/paths';
import { expect, goWithinApp, newAthlete, signInByMail, TEST_NOW } from './support';
import { Auditor } from './support/axe';
import { test } from './support/player';

const TODAY = TEST_NOW.slice(0, 10);
const SPORT_NAMES = ['Gym', 'Run', 'Bike', 'Swim', 'CrossFit', 'HYROX', 'Functional', 'Triathlon'];
const RUN = { startMs: Date.parse('2027-01-03T16:00:00Z'), durationSec: 900, mPerSec: 3, fitSport: 1 };

type Name = string | RegExp;
/** A radio is a view of the screen; a button opens a sheet, which is then closed. */
type Control = { radio: Name } | { sheet: Name };
interface Visit {
  /** What is on the screen once its data is. */
  shows: Name;
  controls?: Control[];
}

const radios = (...names: string[]): Control[] => names.map((radio) => ({ radio }));
const sheets = (...names: Name[]): Control[] => names.map((sheet) => ({ sheet }));

/** By route file. `seed` gives the address of those that need an id. */
const ROUTES: Record<string, Visit> = {
  '(tabs)/index': { shows: 'Readiness' },
  '(tabs)/calendar': { shows: /planned/, controls: [...sheets(/^Add to /), ...radios('Month')] },
  '(tabs)/workouts': {
    shows: 'Your templates',
    controls: [...radios('Programs', 'Exercises'), ...sheets('Muscle', 'New exercise')],
  },
  '(tabs)/progress': {
    shows: 'Sessions',
    controls: [...radios(...SPORT_NAMES), ...sheets('Go to a week'), ...radios('Trends and records', 'Gym')],
  },
  '(tabs)/roster': { shows: 'Squad member', controls: sheets(/^Invite/) },
  'athlete/[id]': { shows: 'actual against plan' },
  'athlete-replay': { shows: 'Heart rate' },
  assistant: { shows: 'Save to calendar' },
  builder: {
    shows: 'Thruster',
    controls: [...sheets(/^Thruster/, /^Fran/, 'Add a block', 'Schedule'), ...radios('Text')],
  },
  coach: { shows: 'Leave this coach' },
  connections: { shows: 'intervals.icu', controls: sheets('Connect intervals.icu') },
  cues: { shows: 'Beeps' },
  'delete-account': { shows: 'What happens' },
  'exercise/[id]': { shows: 'Est. 1RM' },
  goals: {
    shows: /^Due /,
    controls: [...sheets('Add a goal'), ...radios('Measurements'), ...sheets('Add a measurement')],
  },
  history: { shows: 'This week' },
  import: { shows: /FIT/ },
  join: { shows: 'Leave this coach' },
  log: { shows: 'Duration', controls: [...radios('Swim', 'CrossFit', 'Gym'), ...sheets('Add exercise')] },
  notifications: { shows: 'Workout timers' },
  paywall: { shows: 'Save 17%' },
  'plan-week': { shows: 'Plan my week' },
  'plan/[id]': { shows: 'Start workout', controls: sheets('More actions') },
  player: { shows: 'No workout in progress' },
  profile: { shows: 'My sports' },
  'program/[id]': { shows: 'Week 1', controls: sheets('Add to week 1, day 2') },
  recovery: { shows: /against a usual/ },
  refused: { shows: /./ },
  'replay/[sessionId]': { shows: 'Heart rate' },
  'session/[id]': { shows: 'Splits', controls: sheets('More actions') },
  settings: { shows: 'Sign out' },
  'summary/[id]': { shows: 'Actual against plan' },
  'template/[id]': { shows: 'Start workout', controls: sheets('Schedule') },
  zones: { shows: 'Threshold pace' },
  '+not-found': { shows: /./ },
};
/** Drawn around every screen. */
const LAYOUTS = ['_layout', '(tabs)/_layout'];

/** A Pro coach who has a coach, and trains in all eight sports. */
async function seed(server: TestServer, athlete: TestClient): Promise<Record<string, string>> {
  const { id: ownerId, email } = athlete.user;
  const user = { id: ownerId, email, role: 'coach' as const, timeZone: 'UTC' };
  const demo = demoAthlete({ seed: 4, today: TODAY, sports: SPORTS, weeks: 2, user });
  await server.get(Subscriptions).set(ownerId);
  await athlete.push(demoChanges(demo, Date.parse(TEST_NOW) + 60_000));
  await linkCoach(await newAthlete(server, { role: 'coach', displayName: 'Head coach' }), athlete);
  const member = await newAthlete(server, { displayName: 'Squad member' });
  const memberUser = {
    id: member.user.id,
    email: member.user.email,
    displayName: 'Squad member',
    timeZone: 'UTC',
  };
  const training = demoAthlete({ seed: 5, today: TODAY, sports: ['run', 'gym'], weeks: 2, user: memberUser });
  await member.push(demoChanges(training, Date.parse(TEST_NOW) + 60_000));
  await linkCoach(athlete, member);

  const workout = knownWorkout('C1');
  const { id } = await saveTemplate(athlete, workout);
  const programId = await saveProgram(athlete, workout);
  await askCoach(athlete, 'Give me a gym workout');
  const { body } = await athlete.request<ImportReply>('POST', '/imports', fitActivity(RUN));
  const [recorded] = (await member.request<ImportReply>('POST', '/imports', fitActivity(RUN))).body.sessions;
  const lifted = demo.sessions.findLast(({ sport, plannedWorkoutId }) => sport === 'gym' && plannedWorkoutId);
  return {
    '(tabs)/index': '/',
    'athlete/[id]': `/athlete/${member.user.id}`,
    'athlete-replay': `/athlete-replay?athleteId=${member.user.id}&sessionId=${recorded?.id}&date=${recorded?.startAt.slice(0, 10)}`,
    builder: `/builder?templateId=${id}`,
    'exercise/[id]': '/exercise/back-squat',
    'plan/[id]': `/plan/${demo.plans.at(-1)?.id}`,
    'program/[id]': `/program/${programId}`,
    'replay/[sessionId]': `/replay/${body.sessions[0]?.id}`,
    'session/[id]': `/session/${body.sessions[0]?.id}`,
    'summary/[id]': `/summary/${lifted?.id}`,
    'template/[id]': `/template/${id}`,
  };
}

async function checkControl(page: Page, auditor: Auditor, view: string, control: Control): Promise<void> {
  const isSheet = 'sheet' in control;
  const name = isSheet ? control.sheet : control.radio;
  await page
    .getByRole(isSheet ? 'button' : 'radio', { name, exact: true })
    .first()
    .click();
  const close = page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true });
  if (isSheet) await close.waitFor();
  await auditor.check(`${view}, ${name}`, isSheet ? '[role=dialog]' : undefined);
  if (isSheet) await close.click();
}

test('every route file is visited below', () => {
  const files = readdirSync(join(APP_DIR, 'src/app'), { recursive: true, encoding: 'utf8' });
  const routes = files
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.slice(0, -4).replaceAll('\\', '/'));
  expect(routes.sort()).toEqual([...Object.keys(ROUTES), ...LAYOUTS].sort());
});

test('axe finds nothing serious on any route or main sheet, in either theme', async ({
  page,
  server,
  athlete,
  openApp,
}) => {
  test.slow();
  const auditor = new Auditor(page);
  const addresses = await seed(server, athlete);
  await openApp();
  for (const [route, { shows, controls = [] }] of Object.entries(ROUTES)) {
    await goWithinApp(page, addresses[route] ?? `/${route.replace('(tabs)/', '')}`);
    await page.getByRole('main').getByText(shows).filter({ visible: true }).first().waitFor();
    await auditor.check(route);
    for (const control of controls) await checkControl(page, auditor, route, control);
  }
  await page.setViewportSize({ width: 1280, height: 800 });
  await goWithinApp(page, '/roster');
  await page.getByRole('group', { name: 'Next week' }).waitFor();
  await expect(page.getByRole('main')).toHaveCount(1);
  await auditor.check('the roster beside an athlete');
  await goWithinApp(page, '/calendar');
  await checkControl(page, auditor, 'the wide calendar', { radio: 'Month' });
});

test('axe finds nothing serious in signing up', async ({ page, server }) => {
  const auditor = new Auditor(page);
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await auditor.check('Welcome');
  await signInByMail(page, server, `${crypto.randomUUID()}@example.com`);
  await page.getByRole('button', { name: 'Start training' }).click();
  await page.getByText('Choose at least one sport.').waitFor();
  await auditor.check('Onboarding');
});

/** A workout for each face of the player, and what shows once its lead-in is over. */
const FACES = {
  G2: 'Add set',
  R2: 'Lap',
  S2: 'Step time',
  C2: 'Round done',
  C1: 'Clock',
  F3: 'Work done',
  T3: 'Next: ',
};

test('axe finds nothing serious on any face of the player', async ({ page, player, athlete, openApp }) => {
  const auditor = new Auditor(page);
  const templates = await Promise.all(
    Object.keys(FACES).map((known) => saveTemplate(athlete, knownWorkout(known))),
  );
  await openApp();
  for (const [index, [known, shows]] of Object.entries(FACES).entries()) {
    await player.at(index * 100);
    await goWithinApp(page, `/template/${templates[index]?.id}`);
    await player.tap('Start workout');
    await player.button('Finish').waitFor();
    if (known === 'G2') await player.set(1).first().click();
    if (known === 'C2') await auditor.check('ready to start');
    if (known !== 'G2' && known !== 'R2') await player.tap(known === 'S2' ? 'Start the clock' : 'Start');
    await player.at(index * 100 + 30);
    await page.getByText(shows).or(page.getByLabel(shows)).filter({ visible: true }).first().waitFor();
    await auditor.check(known);
    if (known === 'G2') await checkControl(page, auditor, known, { sheet: 'Finish' });
    await player.tap('Workout options');
    await player.tap('Discard workout');
  }
  await goWithinApp(page, '/player');
  await page.getByRole('radio', { name: 'HYROX' }).click();
  await player.tap('Start an empty workout');
  await player.tap('Sled push');
  await auditor.check('an empty HYROX');
});
