import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startThrowawayPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Name a command to run with TEST_DATABASE_URL set: with-postgres.ts npx vitest run apps/api');
  process.exit(1);
}

const env = { ...process.env, TEST_DATABASE_URL: await startThrowawayPostgres() };
const child = spawn(command, args, { env, stdio: 'inherit' });
process.once('exit', () => child.kill());
const [exitCode] = (await once(child, 'exit')) as [number | null];
process.exit(exitCode ?? 1);
