import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { ROOT_DIR } from './paths';

const RULES_DIST = join(ROOT_DIR, 'packages/shared/dist');

/** Nest and pg try these only for features that the server does not use. */
const NEVER_LOADED = [
  '@nestjs/microservices',
  '@nestjs/websockets',
  '@nestjs/platform-express',
  '@fastify/multipart',
  '@fastify/view',
  'class-transformer',
  'class-validator',
  'pg-native',
];

const COMMON: BuildOptions = {
  absWorkingDir: ROOT_DIR,
  bundle: true,
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
};

/**
 * These load files of their own, so they are copied whole. They cannot be `dependencies`, which npm loses in a global
 * install from git.
 */
const COPIED = ['@electric-sql/pglite', 'piscina'];
/** Source maps, types and PostgreSQL's extensions. */
const LEFT_OUT = /\.(map|[cm]?ts|tar\.gz)$/;

/**
 * Compiles the command with its libraries at the lockfile's versions. It is not split into chunks, which would run
 * Nest ahead of reflect-metadata. Gives its file. `folder` must lie three below the root, where the command finds its media.
 */
export async function buildServer(folder = 'apps/api/dist'): Promise<string> {
  const dist = join(ROOT_DIR, folder);
  await rm(dist, { recursive: true, force: true });
  await build({
    ...COMMON,
    platform: 'node',
    entryPoints: { main: 'apps/api/src/main.ts', 'read-file.worker': 'apps/api/src/imports/read-file.ts' },
    outdir: join(dist, 'command'),
    external: [...COPIED, ...NEVER_LOADED],
    // Libraries tell errors and providers apart by their classes' names.
    keepNames: true,
    banner: {
      js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);",
    },
  });
  for (const name of COPIED) {
    await cp(join(ROOT_DIR, 'node_modules', name), join(dist, 'node_modules', name), {
      recursive: true,
      filter: (file) => !LEFT_OUT.test(file),
    });
  }
  return join(dist, 'command/main.js');
}

/** The rules that other programs may import, as the root's `exports`. */
export async function buildRules(): Promise<void> {
  await rm(RULES_DIST, { recursive: true, force: true });
  await build({
    ...COMMON,
    entryPoints: ['workout', 'notation', 'recovery'].map((name) => ({
      in: `packages/shared/src/${name}/index.ts`,
      out: name,
    })),
    outdir: RULES_DIST,
    splitting: true,
  });
}
