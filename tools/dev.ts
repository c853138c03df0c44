import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { runExpo } from './expo';
import { ROOT_DIR } from './paths';

const apiPort = process.env.PORT ?? '3000';
const tsx = createRequire(import.meta.url).resolve('tsx/cli');

console.log(
  'Metro passes /api on to the server, so anyone on this network can reach it. Sign-in codes print here.',
);
const api = spawn(process.execPath, [tsx, 'watch', '--clear-screen=false', 'apps/api/src/main.ts'], {
  cwd: ROOT_DIR,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, PORT: apiPort },
});
try {
  await runExpo(['start', ...process.argv.slice(2)], { DEV_API_PORT: apiPort, PORT: undefined });
} finally {
  api.kill();
}
