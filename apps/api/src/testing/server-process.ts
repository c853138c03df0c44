import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { signInByCode, type TestClient } from './test-client';

export interface ServerProcess {
  url: string;
  pid: number;
  /** A new account unless an address is given. */
  signIn(email?: string): Promise<TestClient>;
  /** All of its standard error so far. */
  log(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

/** Node's arguments for the `multisport` command, from source. */
const FROM_SOURCE = ['--import', 'tsx', 'apps/api/src/main.ts'];

/** Runs main.ts as an operator does, with only these settings. Rejects with its complaint if it does not start. */
export async function startServerProcess(
  settings: Record<string, string>,
  command = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, command, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const kill = (): boolean => child.kill();
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  let complaint = '';
  child.stderr.on('data', (text) => (complaint += text));
  const ended = once(child, 'close').then(([code]) => code as number | null);
  const lines = createInterface({ input: child.stdout });

  const nextLineAfter = (start: string): Promise<string> =>
    new Promise((resolve, reject) => {
      const read = (line: string): void => {
        if (!line.startsWith(start)) return;
        lines.off('line', read);
        resolve(line.slice(start.length));
      };
      lines.on('line', read);
      void ended.then(() => reject(new Error(`The server ended: ${complaint}`)));
    });

  const url = await nextLineAfter('Ready at ');
  return {
    url,
    pid: child.pid ?? 0,
    signIn(email = `${crypto.randomUUID()}@example.com`) {
      const subject = nextLineAfter(`mail to ${email}: `);
      // Nobody waits for the mail when the request for it is refused.
      subject.catch(() => undefined);
      return signInByCode(url, email, async () => (await subject).slice(0, 6));
    },
    log: () => complaint,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
