// Takes the README's pictures from the running product, with generated training.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess, type TestClient } from '@multisport/api/testing';
import { knownWorkout } from '@multisport/shared/fixtures';
import { localDateAt } from '@multisport/shared/units';
import { chromium, type Page } from '@playwright/test';
import { openAppAs } from '../e2e/support/account';
import { BROWSER_ARGS, browserPath } from './browser';
import { addDemoRoster } from './demo/athletes';
import { ROOT_DIR } from './paths';
import { buildWebIfStale } from './web-build';

const FOLDER = join(ROOT_DIR, 'docs/screenshots');
const SETTLE_MS = 1500;
const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const TYPED = 'Warm-up: 12min z2\n3x(4x(400m z5, 200m jog), 400m jog)\n10min z3\nCool-down: 10min z1';

await buildWebIfStale();
await mkdir(FOLDER, { recursive: true });
const DATA_DIR = await mkdtemp(join(tmpdir(), 'multisport-screenshots-'));
const server = await startServerProcess({ DATA_DIR, SIGNIN_CALLS_PER_CALLER: '1000' });
const browser = await chromium.launch({ executablePath: browserPath(), args: BROWSER_ARGS });

async function shoot(
  name: string,
  viewport: typeof PHONE,
  account: TestClient,
  path: string,
  prepare?: (page: Page) => Promise<void>,
): Promise<void> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 1.5,
    colorScheme: 'dark',
    timezoneId: 'UTC',
  });
  await openAppAs(page, server, account, path);
  await page.waitForTimeout(SETTLE_MS);
  await prepare?.(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
  await page.close();
}

const tap = (page: Page, role: 'button' | 'radio' | 'checkbox', name: string): Promise<void> =>
  page.getByRole(role, { name, exact: true }).first().click();

try {
  const coach = await addDemoRoster(server, { today: localDateAt(Date.now()), timeZone: 'UTC', weeks: 6 });
  const runner = await server.signIn('demo-run-1@example.com');
  const lifter = await server.signIn('demo-gym-1@example.com');
  const racer = await server.signIn('demo-hyrox-1@example.com');
  const id = crypto.randomUUID();
  await lifter.save('workoutTemplate', {
    ...knownWorkout('G2'),
    id,
    ownerId: lifter.user.id,
    estDurationSec: 0,
    source: 'manual',
  });

  await shoot('builder', PHONE, runner, '/builder?sport=run', async (page) => {
    await tap(page, 'radio', 'Text');
    await page.getByRole('textbox', { name: 'Workout text' }).fill(TYPED);
  });
  await shoot('player', PHONE, lifter, `/template/${id}`, async (page) => {
    await tap(page, 'button', 'Start workout');
    await tap(page, 'checkbox', 'Log set 1');
  });
  for (const [sport, account] of [
    ['Run', runner],
    ['HYROX', racer],
  ] as const) {
    await shoot(`${sport.toLowerCase()}-week`, PHONE, account, '/progress', async (page) => {
      await tap(page, 'radio', sport);
      await tap(page, 'button', 'Previous week');
    });
  }
  await shoot('coach', DESK, coach, '/roster', (page) =>
    page
      .getByRole('button', { name: /Demo runner/i })
      .first()
      .click(),
  );
} finally {
  await browser.close();
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}
