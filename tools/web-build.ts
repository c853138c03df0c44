import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runExpo } from './expo';
import { APP_DIR, ROOT_DIR, WEB_DIR } from './paths';

const SOURCE_FOLDERS = ['apps/mobile/src', 'apps/mobile/assets', 'apps/mobile/public', 'packages/shared/src'];
const SOURCE_FILES = [
  'pnpm-lock.yaml',
  'apps/mobile/app.config.ts',
  'apps/mobile/babel.config.js',
  'apps/mobile/index.ts',
  'apps/mobile/metro.config.js',
  'tools/web-build.ts',
];
const MAP_WORKER = 'maplibre-gl-worker.mjs';
const STAMP_FILE = join(APP_DIR, 'dist/web.stamp');

async function filesUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

async function sourceStamp(): Promise<string> {
  const listed = await Promise.all(SOURCE_FOLDERS.map((folder) => filesUnder(join(ROOT_DIR, folder))));
  const files = [
    ...listed.flat().filter((file) => !/\.test\.tsx?$/.test(file)),
    ...SOURCE_FILES.map((file) => join(ROOT_DIR, file)),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/**
 * Expo puts whatever two on-demand screens share into one chunk and loads it at launch. The first screen needs
 * none of it, so the page only names it, and `platform/shared-chunk.web.ts` fetches it ahead of any other chunk.
 */
async function deferSharedChunk(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(
    page,
    html.replace(
      /<script src="([^"]*__common-[^"]*)"[^>]*><\/script>/,
      '<meta name="shared-chunk" content="$1">',
    ),
  );
}

/** Workbox keeps one file at a time, so the hundreds of pictures follow later and do not hold up going offline. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW, getManifest } = await import('workbox-build');
  const { manifestEntries } = await getManifest({ globDirectory: folder, globPatterns: ['**/*.webp'] });
  await writeFile(join(folder, 'pictures.json'), JSON.stringify(manifestEntries.map(({ url }) => `/${url}`)));
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Fonts and SQLite are exported under a folder named node_modules, which is ignored by default.
    globIgnores: ['metadata.json', '**/*.webp'],
    runtimeCaching: [{ urlPattern: /\.webp$/, handler: 'CacheFirst', options: { cacheName: 'pictures' } }],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'development',
    disableDevLogs: true,
    swDest: join(folder, 'sw.js'),
  });
}

async function precompress(folder: string): Promise<void> {
  const files = (await filesUnder(folder)).filter((file) => /\.(js|mjs|css|wasm|ttf|svg)$/.test(file));
  const quickBrotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, quickBrotli));
    }),
  );
}

/** Builds the web app into `WEB_DIR` unless it was built from these very sources. */
export async function buildWebIfStale(): Promise<void> {
  const stamp = await sourceStamp();
  if (existsSync(WEB_DIR) && existsSync(STAMP_FILE) && (await readFile(STAMP_FILE, 'utf8')) === stamp) return;
  console.log('Building the web app. The first build takes a minute or two.');
  // Built aside, so that an interrupted build is never served.
  const unfinished = `${WEB_DIR}-next`;
  await runExpo(['export', '--platform', 'web', '--output-dir', unfinished]);
  await deferSharedChunk(unfinished);
  // Metro cannot bundle a worker.
  await copyFile(
    new URL(import.meta.resolve(`maplibre-gl/dist/${MAP_WORKER}`)),
    join(unfinished, MAP_WORKER),
  );
  await writeServiceWorker(unfinished);
  await precompress(unfinished);
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename(unfinished, WEB_DIR);
  await writeFile(STAMP_FILE, stamp);
}
