import { knownWorkout } from '@multisport/shared/fixtures';
import { expect } from './support';
import { test } from './support/player';

const M_PER_DEGREE_LAT = 111_195.08;

const repeats = {
  sport: 'run',
  title: '2 × 400 m',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [
        {
          kind: 'interval',
          distanceM: 400,
          sets: 2,
          restSec: 60,
          targets: [{ metric: 'paceSecPerKm', low: 250 }],
        },
      ],
    },
  ],
};

test.describe(() => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 48, longitude: 11, accuracy: 5 } });

  test('a run advances by GPS and keeps its route', async ({ page, context, player, athlete }) => {
    const runTo = async (sec, northM, accuracy = 5) => {
      await player.at(sec);
      await context.setGeolocation({ latitude: 48 + northM / M_PER_DEGREE_LAT, longitude: 11, accuracy });
    };
    await player.start(repeats);
    await expect(player.timer('Distance left')).toHaveText('400 m left');
    await runTo(10, 40);
    await expect(player.figure('Zone readout')).toContainText(/4:10 \/km.*On target/);
    await runTo(50, 200);
    await expect(player.timer('Distance left')).toHaveText('200 m left');
    await runTo(105, 420);
    await expect(player.timer('Rest')).toHaveText('0:55');
    await expect(player.figure('Last repeat')).toContainText('1:40On target');

    await runTo(160, 430);
    await expect(player.figure('Distance')).toContainText('400 m');
    await expect(player.timer('Distance left')).toHaveText('400 m left');
    await runTo(270, 870);
    await player.tap('Skip rest');
    await expect(page.getByRole('heading', { name: 'Workout complete' })).toBeVisible();
    const session = await player.rate(7);
    expect(session).toMatchObject({ distanceM: 800, laps: [{ durationSec: 100 }, { durationSec: 100 }] });
    await expect
      .poll(async () => (await athlete.request('GET', `/routes/${session.routeId}`)).body.points?.length)
      .toBe(6);
  });
});

test('with location denied, Lap ends each distance and the Session has no route', async ({
  page,
  context,
  player,
}) => {
  await context.grantPermissions([]);
  await player.start(repeats);
  await expect(page.getByText('Location is off, so no route is recorded.')).toBeVisible();
  await expect(player.figure('Heart rate')).toContainText('– no strap');
  await player.at(94);
  // The second tap is a bounce, and must not skip the rest.
  await player.button('Lap').dblclick();
  await expect(player.timer('Rest')).toHaveText('1:00');
  await expect(player.figure('Last repeat')).toContainText('1:346 s fast');
  await player.at(254);
  await player.tap('Lap');
  await player.tap('Finish');
  const session = await player.rate(7);
  expect([session.distanceM, session.routeId]).toEqual([800, undefined]);
});

test.describe(() => {
  test.use({ profile: { ftpW: 200 } });

  test('case 2: a ramp test catches up after a lock, and offers its FTP', async ({ player, athlete }) => {
    await player.start(knownWorkout('B1'));
    await player.at(300 + 10.5 * 60);
    await expect(player.timer('Time left')).toHaveText('0:30');
    await expect(player.figure('Zone readout')).toContainText('300 W');
    await player.tap('Increase Intensity');
    await expect(player.figure('Zone readout')).toContainText('315 W');
    await player.tap('Decrease Intensity');
    await player.tap("Can't go on");
    await player.at(3600);
    expect((await player.rate(9)).durationSec).toBe(930 + 600);
    await player.tap('Use as my FTP');
    await expect.poll(async () => (await athlete.records('user'))[0].ftpW).toBe(218);
  });
});

test('a run that no GPS measured takes its distance on the summary', async ({ page, player, openApp }) => {
  await openApp('/player');
  await player.at(0);
  await player.tap('Start an empty workout');
  await player.button('Lap').waitFor();
  await player.at(1500);
  await player.tap('Finish');
  await player.rate(5);
  await page.getByRole('textbox', { name: 'Total distance' }).click();
  // A field selects its text a moment after it is focused.
  await page.clock.runFor(50);
  await page.keyboard.type('4,5');
  await expect(player.figure('Pace')).toContainText('5:33');
  await expect.poll(async () => (await player.storedSession()).distanceM).toBe(4500);
});

test('a swim shows its whiteboard and send-off in yards, and takes what differed', async ({
  page,
  player,
}) => {
  await player.start(knownWorkout('S2'));
  await page.getByRole('button', { name: /^10 × 100 yd/ }).click();
  await player.at(230);
  await expect(player.timer('Send-off in')).toHaveText('1:10');
  await player.at(1500);
  await player.tap('Something differed');
  await player.figure('10 × 100 yd').getByRole('textbox', { name: 'Repeats' }).fill('8');
  await player.tap('Save');
  expect((await player.rate(6)).metrics.lengths).toBe(52);
});

test('case 6: an AMRAP takes a tap a round, and its extra reps at the end', async ({ page, player }) => {
  await player.start(knownWorkout('C2'));
  await player.tap('Start');
  await expect(player.timer('Get ready')).toHaveText('10');
  for (const sec of [70, 140, 150]) {
    await player.at(sec);
    await player.tap(/^Round done/);
  }
  await player.tap('Undo');
  await expect(player.timer('Clock')).toHaveText('17:40');
  await expect(player.figure('Last round')).toContainText('1:10');
  await player.at(1300);
  await page.getByRole('textbox', { name: 'Extra reps' }).fill('8');
  await page.getByRole('radio', { name: 'Scaled' }).click();
  const session = await player.rate(9);
  expect(session).toMatchObject({
    durationSec: 1200,
    results: [{ rounds: 2, reps: 8, rx: false, roundSplitsSec: [60, 70] }],
  });
});

test('an EMOM needs no taps', async ({ page, player }) => {
  await player.start(knownWorkout('F3'));
  await player.tap('Start');
  await player.at(10 + 42);
  await player.tap('Work done');
  await expect(player.timer('Rest')).toHaveText('0:18');
  await player.at(10 + 60);
  await expect(page.getByRole('heading', { name: 'Burpee' })).toBeVisible();
  await expect(player.timer('Time left')).toHaveText('1:00');
  await player.at(2000);
  expect((await player.rate(7)).setsLogged).toHaveLength(20);
});

test('a HYROX takes a tap per boundary, with the Roxzone', async ({ page, player }) => {
  await player.start(knownWorkout('H2'));
  await page.getByRole('switch', { name: 'Time the Roxzone' }).click();
  await player.tap('Start');
  await player.at(10 + 133);
  await expect(player.figure('Zone readout')).toContainText('Zone');
  await player.tap('Next: Roxzone');
  await expect(player.figure('Vs estimate')).toContainText('−0:20ahead');
  await player.at(10 + 160);
  await page.getByRole('button', { name: /^Next: Ski/ }).click();
  await player.at(10 + 290);
  await player.tap('Next: Roxzone');
  await expect(player.timer('Clock')).toHaveText('4:50');
  await player.tap('Finish');
  expect(await player.rate(8)).toMatchObject({
    metrics: { roxzoneSec: 27 },
    setsLogged: [{ exerciseId: 'ski-erg', durationSec: 130 }],
  });
});

test('a triathlon times its legs and transitions on one clock', async ({ page, player }) => {
  await player.start(knownWorkout('T3'));
  await player.tap('Start');
  for (const sec of [840, 960, 3360, 3420]) {
    await player.at(10 + sec);
    await page.getByRole('button', { name: /^Next: / }).click();
  }
  await expect(page.getByRole('listitem').filter({ hasText: 'Bike' })).toContainText('30.0 km/h');
  await player.at(10 + 4920);
  await player.tap('Finish line');
  const { legs, results } = await player.rate(9);
  expect(legs.map(({ durationSec }) => durationSec)).toEqual([840, 120, 2400, 60, 1500]);
  expect(results).toMatchObject([{ timeSec: 4920 }]);
});

test('a paired strap gives the live heart rate, and the Session its average', async ({ page, player }) => {
  await page.addInitScript(`
    const characteristic = { startNotifications: async () => (globalThis.sendPacket = (...bytes) => {
      characteristic.value = new DataView(Uint8Array.from(bytes).buffer);
      characteristic.oncharacteristicvaluechanged();
    }) };
    const server = { getPrimaryService: async () => ({ getCharacteristic: async () => characteristic }), disconnect() {} };
    const device = { id: 'strap', name: 'Chest strap', gatt: { connect: async () => server } };
    Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice: async () => device } });
  `);
  await player.start(knownWorkout('R4'));
  await player.tap('Workout options');
  await player.tap('Cues and sensors');
  await player.tap('Pair Heart-rate strap');
  await page.waitForFunction(() => 'sendPacket' in globalThis);
  await player.tap('Close');
  await expect(player.figure('Heart rate')).toContainText('no signal');
  for (const sec of [700, 702]) {
    await player.at(sec);
    await page.evaluate('sendPacket(0x06, 170)');
  }
  await expect(player.figure('Zone readout')).toContainText(/170 bpm.*target 162–181 bpm.*On target/);
  await player.at(705);
  await player.tap('Finish');
  expect((await player.rate(8)).avgHr).toBe(170);
});

test('a mixed workout changes its face block by block and makes one Session', async ({ page, player }) => {
  const steps = [
    { kind: 'interval', distanceM: 800, zone: 3 },
    { kind: 'exercise', exerciseId: 'sled-push', distanceM: 25, loadKg: 150 },
    { kind: 'exercise', exerciseId: 'deadlift', reps: 5, loadKg: 120 },
  ];
  const amraps = {
    ...knownWorkout('C2').blocks[0],
    capSec: 180,
    sets: 2,
    setRest: { kind: 'rest', durationSec: 60 },
  };
  await player.start({ sport: 'hyrox', title: 'Mixed', blocks: [{ name: '', repeats: 1, steps }, amraps] });
  await player.at(240);
  await player.tap('Lap');
  for (const name of ['Sled push', 'Deadlift']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await player.set(1).click();
  }
  await player.tap('Start');
  await player.at(330);
  await player.tap(/^Round done/);
  await player.at(450);
  await page.getByRole('textbox', { name: 'Extra reps' }).fill('12');
  await player.tap('Save score');
  await player.at(600);
  await player.tap(/^Round done/);
  await player.at(700);
  expect(await player.rate(9)).toMatchObject({
    durationSec: 670,
    laps: [{ distanceM: 800, durationSec: 240 }],
    results: [
      { rounds: 1, reps: 12 },
      { rounds: 1, reps: 0 },
    ],
  });
});
