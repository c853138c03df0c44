import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { APP_DIR } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line for the app, with no call to Expo's own servers. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const isExport = args[0] === 'export';
  // Metro leaves a core idle, which on two cores is half the machine.
  const workers = isExport && availableParallelism() === 2 ? ['--max-workers', '2'] : [];
  const expo = spawn(process.execPath, [EXPO_CLI, ...args, ...workers], {
    cwd: APP_DIR,
    // An export lists every one of its hundreds of files, and reports its faults on stderr.
    stdio: ['inherit', isExport ? 'ignore' : 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
  const [code] = (await once(expo, 'exit')) as [number | null];
  if (code) throw new Error(`expo ${args[0]} failed with exit code ${code}.`);
}
