import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { APP_DIR } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line for the app, with no call to Expo's own servers. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIR,
    // An export lists every one of its hundreds of files, and reports its faults on stderr.
    stdio: ['inherit', args[0] === 'export' ? 'ignore' : 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
  const [code] = (await once(expo, 'exit')) as [number | null];
  if (code) throw new Error(`expo ${args[0]} failed with exit code ${code}.`);
}
