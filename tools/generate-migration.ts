import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const [module, name = 'tables'] = process.argv.slice(2);
if (!module) {
  console.error('Name the server module whose tables.ts changed, and the change: migration sync add-sport');
  process.exit(1);
}

const paths = ['--schema', `src/${module}/tables.ts`, '--out', `src/${module}/migrations`];
const { status } = spawnSync(
  'npx',
  ['drizzle-kit', 'generate', '--dialect', 'postgresql', '--name', name, ...paths],
  {
    cwd: fileURLToPath(new URL('../apps/api', import.meta.url)),
    stdio: 'inherit',
    shell: process.platform === 'win32',
  },
);
process.exit(status ?? 1);
