import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { startServerProcess } from '@multisport/api/testing';
import { localDateAt } from '@multisport/shared/units';
import { addDemoRoster, demoSignIns } from './demo/athletes';
import { ROOT_DIR } from './paths';

const DATA_DIR = `${resolve(ROOT_DIR, process.env.DATA_DIR || 'data')}-demo`;
/** Written last, so that an interrupted first run is finished by the next. */
const SEEDED_FILE = join(DATA_DIR, 'demo-seeded');
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const today = localDateAt(Date.now(), timeZone);

// Demo accounts must never reach a real database, and nobody reads their mail.
process.env.DATA_DIR = DATA_DIR;
delete process.env.DATABASE_URL;
delete process.env.SMTP_URL;

if (!existsSync(SEEDED_FILE)) {
  console.log(`Generating the demo's people in ${DATA_DIR}.`);
  const server = await startServerProcess({ DATA_DIR, SIGNIN_CALLS_PER_CALLER: '1000' });
  try {
    await addDemoRoster(server, { today, timeZone });
  } finally {
    await server.stop();
  }
  await writeFile(SEEDED_FILE, `${today}\n`);
}

await import('./start');
console.log(`
Sign in with one of these addresses. Its six-digit code is then printed here.
${demoSignIns(today).join('\n')}
Delete ${DATA_DIR} to generate the demo again, up to that day.`);
