import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
const DEBIAN_DIR = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_DIR) ? readdirSync(DEBIAN_DIR).sort().reverse() : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_DIR, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export interface ThrowawayCluster {
  url: string;
  /** Stops it with no checkpoint, so that the next start recovers from the log. */
  crash(): Promise<void>;
  start(): Promise<void>;
}

/** Starts a cluster on loopback. It is stopped and erased when this process ends. */
export async function startThrowawayCluster(): Promise<ThrowawayCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'multisport-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...user,
    });

  process.once('exit', () => {
    if (existsSync(join(folder, 'data/postmaster.pid'))) run('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true, force: true });
  });
  // A signal's default action would skip the handler above.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  const port = await freePort();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const control = async (...args: string[]): Promise<void> =>
    void (await promisify(execFile)(join(programs, 'pg_ctl'), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    }));
  const start = (): Promise<void> =>
    control('start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`);
  await start();
  return {
    url,
    start,
    crash: () => control('stop', '-m', 'immediate'),
  };
}

export const startThrowawayPostgres = async (): Promise<string> => (await startThrowawayCluster()).url;
