import { demoAthlete } from '@multisport/shared/demo';
import { knownWorkout } from '@multisport/shared/fixtures';
import { SPORTS } from '@multisport/shared/records';
import { localDateAt } from '@multisport/shared/units';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beginWorkout } from '@/features/player';
import { completeSignIn, launchAccount, saveRecord, saveRecords, signOut } from '@/store';

jest.mock('sql.js', () => jest.requireActual('sql.js/dist/sql-wasm-inline.js'));
jest.mock('@/db/account-file', () => ({
  openAccountFile: jest.requireActual('./sqlite-file').sqliteFile,
  deleteAccountFile: async () => undefined,
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('./phone-libraries').notifications,
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('./phone-libraries').location,
  Accuracy: {},
  ActivityType: {},
}));
// A test that opens the real bottom sheet never returns under jest.
jest.mock('@/components/ui/bottom-panel', () => ({ BottomPanel: ({ children }) => children }));
// The phone is offline throughout.
jest.mock('expo/fetch', () => ({ fetch: () => new Promise(() => undefined) }));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => Promise.reject(new Error('Offline'));
  return axios;
});

const APP_DIR = join(__dirname, '../app');
const today = localDateAt(Date.now());
const id = '0190a000-0000-7000-8000-000000000001';
const demo = demoAthlete({
  seed: 1,
  today,
  sports: SPORTS,
  weeks: 3,
  user: { id, timeZone: 'UTC', role: 'coach' },
});

const IDS = {
  plan: demo.plans.at(-1).id,
  session: demo.sessions.at(-1).id,
  replay: demo.sessions.at(-1).id,
  exercise: 'back-squat',
};
const paths = readdirSync(APP_DIR, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map(
    (file) =>
      `/${file}`
        .replace(/\.tsx$|\/\(\w+\)/g, '')
        .replace(/\/index$/, '')
        .replace(/\[\w+\]/, IDS[file.split('/')[0]] ?? id) || '/',
  );

const heading = () =>
  waitFor(() => expect(screen.getAllByRole('heading').length).toBeGreaterThan(0), { timeout: 30_000 });

test('Welcome asks a phone for its server, and Onboarding follows the sign-in', async () => {
  await launchAccount();
  renderRouter(APP_DIR);
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
  await act(() => completeSignIn({ token: 'token', user: { ...demo.user, sports: [] } }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Run' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start training' }));
  expect(await screen.findByText('Nothing planned — build a workout or ask the AI.')).toBeTruthy();
});

describe('with three weeks of training', () => {
  beforeAll(() => {
    saveRecord('user', demo.user);
    saveRecords('session', demo.sessions);
    saveRecords('plannedWorkout', demo.plans);
    saveRecords('goal', demo.goals);
    saveRecords('measurement', demo.measurements);
    saveRecord('workoutTemplate', {
      ...knownWorkout('H1'),
      id,
      ownerId: id,
      estDurationSec: 5000,
      source: 'manual',
    });
    saveRecord('program', {
      id,
      ownerId: id,
      title: 'Base',
      days: [{ dayOffset: 0, workout: knownWorkout('R1') }],
    });
  });
  afterAll(signOut);

  test.each(paths)('%s renders', async (initialUrl) => {
    const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    renderRouter(APP_DIR, { initialUrl });
    await heading();
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.queryByText(/could not be loaded/)).toBeNull();
    expect(errors.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act'))).toEqual(
      [],
    );
    errors.mockRestore();
  });

  test('only the current tab is on show, and Back retraces the tabs', async () => {
    renderRouter(APP_DIR);
    const expectOnly = (title) =>
      waitFor(() =>
        expect(
          ['Today', 'Calendar', 'Workouts'].filter((name) => screen.queryByRole('heading', { name })),
        ).toEqual([title]),
      );
    await expectOnly('Today');
    for (const name of ['Workouts', 'Calendar']) {
      fireEvent.press(screen.getByRole('tab', { name }));
      await expectOnly(name);
    }
    for (const name of ['Workouts', 'Today']) {
      act(() => router.back());
      await expectOnly(name);
    }
  });

  test.each([
    ['G2', 'Log set 1', 'Skip rest'],
    ['R1', 'Lap', 'Skip rest'],
    ['S2', 'Start the clock', 'Start now', 'Next', 'Done as written'],
    ['C2', 'Start', 'Start now', /^Round done/],
    ['F3', 'Start', 'Start now', 'Work done'],
    ['T3', 'Start', 'Start now', 'Next: T1'],
  ])('the player plays and saves %s', async (workoutId, ...taps) => {
    renderRouter(APP_DIR);
    await heading();
    act(() => beginWorkout({ workout: knownWorkout(workoutId) }));
    for (const name of [...taps, 'Finish', 'Save without rating']) {
      const control = await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name));
      // A tap in a step's first moment counts as a bounce.
      jest.setSystemTime(Date.now() + 1000);
      fireEvent.press(control);
    }
    expect(await screen.findByText('Saved')).toBeTruthy();
  });
});
