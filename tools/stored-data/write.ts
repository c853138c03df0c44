import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  executeOn,
  openPostgres,
  startProviderStandIn,
  startTestServer,
  type TestClient,
} from '@multisport/api/testing';
import { COLLECTION_NAMES, RECORD_FORMAT } from '@multisport/shared/records';
import { deviceOn } from '@/testing/device';
import { startThrowawayPostgres } from '../postgres';
import { type Facts, NOW, SETS_DIR, type Shown } from './data-set';
import { dumpDevice, fillDevice } from './fill-device';
import { fillServer } from './fill-server';

/** The first stands in for a sign-in with Google. The rest keep the tokens valid on any day that the test runs. */
const LAST_TOUCHES = `
  insert into identities (id, created_at, updated_at, user_id, provider_id, subject)
    select gen_random_uuid(), now(), now(), id, 'google', 'stored-subject' from accounts where email like 'athlete@%';
  update sign_ins set expires_at = '2999-01-01';
  update deleted_sign_ins set expires_at = '2999-01-01'`;
/** Comments, psql's commands, and settings that belong to one version of PostgreSQL. */
const NOT_DATA = /^(--|\\|SET |SELECT pg_catalog\.set_config|$)/;

function dumpServer(url: string): string {
  const flags = ['--column-inserts', '--no-owner', '--no-privileges', '--exclude-schema=pgboss'];
  const dump = execFileSync('pg_dump', [...flags, url], { encoding: 'utf8' });
  for (const [, table] of dump.matchAll(/^CREATE TABLE (\S+)/gm)) {
    if (!dump.includes(`INSERT INTO ${table} `))
      throw new Error(`${table} is empty. Fill it in fill-server.ts.`);
  }
  return `${dump
    .split('\n')
    .filter((line) => !NOT_DATA.test(line))
    .join('\n')}\n`;
}

const name = process.argv.slice(2).find((arg) => arg !== '--');
const folder = join(SETS_DIR, name ?? '');
if (!name || existsSync(folder)) {
  console.error('Name a new set, such as 0.2.0. A set that exists is never written again.');
  process.exit(1);
}

const url = await startThrowawayPostgres();
const providers = await startProviderStandIn();
const server = await startTestServer({ database: await openPostgres(url), settings: providers.settings });
server.clock.set(NOW);
const { athlete, coach, ...rest } = await fillServer(server, providers);
const device = await deviceOn(server, athlete);
await fillDevice(device, athlete);

const shown: Shown[] = [
  ...(await athlete.pull()).changes.map((change): Shown => ({ by: 'athlete', change })),
  ...(await coach.pull()).changes.map((change): Shown => ({ by: 'coach', change })),
  ...[...device.replica.state.outbox.values()].map(({ change }): Shown => ({ by: 'outbox', change })),
];
const missing = COLLECTION_NAMES.filter(
  (collection) => !shown.some(({ change }) => change.collection === collection),
);
if (missing.length > 0) throw new Error(`No record of ${missing.join(', ')}. Add one in fill-server.ts.`);
await Promise.all([server.close(), providers.close()]);
await executeOn(url, LAST_TOUCHES);

const accountOf = ({ user: { id, email }, token }: TestClient): Facts['athlete'] => ({ id, email, token });
const facts: Facts = {
  recordFormat: RECORD_FORMAT,
  athlete: accountOf(athlete),
  coach: accountOf(coach),
  ...rest,
};
const files = {
  'server.sql': dumpServer(url),
  'device.sql': await dumpDevice(device.file),
  'records.jsonl': shown.map((line) => `${JSON.stringify(line)}\n`).join(''),
  'facts.json': `${JSON.stringify(facts, null, 2)}\n`,
};
mkdirSync(folder, { recursive: true });
for (const [file, text] of Object.entries(files)) writeFileSync(join(folder, file), text);
console.log(`Wrote ${folder}`);
