import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import manifest from '../../../../package.json';
import { buildServer } from '../../../../tools/server-build';
import { createScratchDatabase, gpxActivity, type ServerProcess, startServerProcess } from '../testing';
import { aMeasurement, aSession } from '../testing/sample-records';
import { TestClient } from '../testing/test-client';

// These run the compiled command, in order, as one operator's day.
vi.setConfig({ testTimeout: 180_000 });

const clusterUrl = process.env.TEST_DATABASE_URL;
const scratch = clusterUrl ? await createScratchDatabase(clusterUrl) : undefined;
const folder = mkdtempSync(join(tmpdir(), 'multisport-command-'));
const settings = { DATA_DIR: join(folder, 'data'), DATABASE_URL: scratch?.url ?? '', LOG_LEVEL: 'debug' };
const RUN = { startMs: Date.parse('2026-01-05T07:00:00Z'), durationSec: 300, mPerSec: 3 };
let commandFile: string;
let server: ServerProcess;
let athlete: TestClient;
let leaver: TestClient;

/** Gives what it printed, or rejects with its complaint. */
const multisport = async (...args: string[]): Promise<string> =>
  (await promisify(execFile)(process.execPath, [commandFile, ...args], { cwd: folder, env: settings }))
    .stdout;

beforeAll(async () => {
  commandFile = await buildServer();
  server = await startServerProcess(settings, [commandFile]);
  athlete = await server.signIn('kim@example.com');
  leaver = await server.signIn('leaver@example.com');
});
afterAll(async () => {
  await server.stop();
  await scratch?.drop();
  rmSync(folder, { recursive: true });
});

test("the package's manifest is one that npm can install from git", () => {
  expect(JSON.stringify(manifest)).not.toContain('workspace:');
  expect(manifest).not.toHaveProperty('dependencies');
});

test('it explains itself', async () => {
  expect(await multisport('--version')).toBe(`${manifest.version}\n`);
  expect(await multisport('--help')).toMatch(/serve.*backup.*restore.*pro.*DATA_DIR/s);
  await expect(multisport('bakup')).rejects.toThrow('Did you mean backup');
});

test('it stores a Session, imports a file and serves its media', async () => {
  await athlete.save('session', aSession());
  await athlete.request('POST', '/imports', gpxActivity(RUN, 'running'));
  expect(await athlete.records('session')).toHaveLength(2);
  const { body } = await athlete.request<{ imageUrls: string[]; videoUrl: string }[]>('GET', '/exercises');
  for (const path of [body[0]?.imageUrls[0], body[0]?.videoUrl]) {
    expect((await fetch(server.url + path, { method: 'HEAD' })).status).toBe(200);
  }
});

test('its log is JSON, and holds no token, code, address, query or health data', async () => {
  await athlete.save('measurement', aMeasurement({ value: 71.625 }));
  await athlete.request('POST', '/auth/signin', { email: 'kim@example.com', code: 'hidden' });
  await athlete.request('POST', '/imports?name=hidden.gpx', Buffer.from('<gpx>hidden'));
  await athlete.request('GET', '/routes/hidden?code=hidden');
  await fetch(`${server.url}/join/hidden`);
  await athlete.request('GET', '/roster');
  await vi.waitFor(() => expect(server.log()).toContain('"route":"/api/roster"'));

  const lines = server
    .log()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/sync/push', status: 200 }));
  const withoutNumbersOfItsOwn = JSON.stringify(
    lines.map(({ time, pid, hostname, durationMs, ...rest }) => rest),
  );
  expect(withoutNumbersOfItsOwn).not.toMatch(/hidden|kim@|71\.625|\d{6}/);
  expect(server.log()).not.toContain(athlete.token);
});

test('while it runs, the operator can grant Pro and back up, but not restore', async () => {
  expect(await multisport('pro', 'grant', 'Kim@Example.com', '--days', '30')).toContain('has Pro until');
  expect((await athlete.request('GET', '/billing/status')).body).toMatchObject({
    subscription: { state: 'active' },
  });
  await expect(multisport('pro', 'grant', 'nobody@example.com')).rejects.toThrow('No account');
  expect(await multisport('backup', 'monday')).toContain(join(folder, 'monday'));
  await expect(multisport('backup', 'monday')).rejects.toThrow('--force');
  await expect(multisport('restore', 'monday', '--force')).rejects.toThrow('server is using');
});

test.each([
  ['data', 'is a folder'],
  ['nowhere/monday', 'There is no folder'],
  ['data/secret', "the server's own data"],
])('a backup to %s is refused even with --force', async (file, cause) => {
  await expect(multisport('backup', file, '--force')).rejects.toThrow(cause);
});

test('an account is deleted after the backup', async () => {
  expect((await leaver.request('DELETE', '/account')).status).toBe(204);
});

test('on SIGTERM it ends its streams, finishes an upload under way and exits with 0', async () => {
  const authorization = `Bearer ${athlete.token}`;
  const events = await fetch(`${server.url}/api/events`, { headers: { authorization } });
  const upload = request(`${server.url}/api/imports`, {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/octet-stream', expect: '100-continue' },
  });
  await once(upload, 'continue');
  const exitCode = server.stop();
  await events.text();
  upload.end(gpxActivity({ ...RUN, startMs: RUN.startMs + 86_400_000 }, 'running'));
  const [reply] = await once(upload, 'response');
  expect(await json(reply)).toMatchObject({ sessions: [{ sport: 'run' }] });
  expect(await exitCode).toBe(0);
});

test('a restore must be told to overwrite, and brings back all but the deleted account', async () => {
  const secretFile = join(settings.DATA_DIR, 'secret');
  const secret = readFileSync(secretFile, 'utf8');
  rmSync(secretFile);
  await expect(multisport('restore', 'monday')).rejects.toThrow('--force');
  expect(existsSync(secretFile)).toBe(false);
  expect(await multisport('restore', 'monday', '--force')).toMatch(
    /^Restored .* into (DATABASE_URL|.*data)\. /,
  );
  expect(readFileSync(secretFile, 'utf8')).toBe(secret);
  expect(await multisport('pro', 'end', 'kim@example.com')).toContain('free tier');

  const again = await startServerProcess(settings, [commandFile]);
  onTestFinished(async () => void (await again.stop()));
  expect(await new TestClient(again.url, athlete).records('session')).toHaveLength(2);
  expect(await new TestClient(again.url, leaver).request('GET', '/sync/pull')).toMatchObject({
    status: 401,
    body: { error: { code: 'account_deleted' } },
  });
  expect((await again.signIn('leaver@example.com')).user.id).not.toBe(leaver.user.id);
});
