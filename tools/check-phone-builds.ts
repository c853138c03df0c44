import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from './expo';
import { APP_DIR } from './paths';

// The bundles catch an import that only a browser accepts, and prebuild runs every config plugin. Neither needs an SDK.
const generated = ['android', 'ios', 'dist/phone'].map((folder) => join(APP_DIR, folder));
const scratch = generated.filter((folder) => !existsSync(folder));
try {
  // Hermes's compiler ships for Intel Linux but not for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phone',
    ...bytecode,
  ]);
  await runExpo(['prebuild', '--no-install'], { CI: '1' });
} finally {
  await Promise.all(scratch.map((folder) => rm(folder, { recursive: true, force: true })));
}
