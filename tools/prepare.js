// npm runs this to pack the project or install it from git, before anything is installed, so it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import process from 'node:process';

const { env } = process;
/** npm hands its own flags down in the environment, where pnpm would obey them. */
const FLAGS_OF_NPM =
  /^npm_config_(global|prefix|location|force|dry_run|json|omit|include|production|save|package_lock|loglevel)/i;

function pnpm(command) {
  const { status } = spawnSync(`npx -y pnpm@10 ${command}`, {
    shell: true,
    // Standard output is left to `npm pack`, which prints the file's name there.
    stdio: ['ignore', 2, 2],
    env: Object.fromEntries(Object.entries(env).filter(([name]) => !FLAGS_OF_NPM.test(name))),
  });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * `npm install -g <git url>` first links its temporary clone into the global folder, then unpacks the package through
 * that link and deletes the clone. Putting a folder back in the link's place keeps the package.
 */
function undoLinkToClone() {
  if (!env.npm_config_global_prefix || !basename(process.cwd()).startsWith('git-clone')) return;
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const target = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  const isLink = lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(target) !== realpathSync('.')) return;
  unlinkSync(target);
  mkdirSync(target);
}

// pnpm runs this after every install too, the one below included, and that needs no build.
const isPnpmInstall = basename(env.npm_execpath ?? '').includes('pnpm') && env.npm_command !== 'pack';
// npm prepares a git clone twice. It sets this variable the first time, and packs after the second.
const isFirstOfTwo = env._PACOTE_NO_PREPARE_ !== undefined;

if (!isPnpmInstall && !isFirstOfTwo) {
  undoLinkToClone();
  pnpm('install --frozen-lockfile --prod=false --config.confirm-modules-purge=false');
  pnpm('run build:package');
}
