import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { PgBoss } from 'pg-boss';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Database } from '../db/database';
import { adoptPglite } from '../db/embedded';
import { moduleMigrations } from '../db/migrations';
import { openPostgres } from '../db/postgres';

const CACHE = new URL('../../../../node_modules/.cache/multisport/', import.meta.url);

async function buildImage(): Promise<Buffer> {
  const client = await PGlite.create();
  const database = await adoptPglite(client);
  await (await new PgBoss(database.jobConnection).start()).stop();
  await client.exec('checkpoint');
  const image = await client.dumpDataDir('none');
  await database.close();
  return Buffer.from(await image.arrayBuffer());
}

/** A migrated database, kept on disk because making one takes seconds. */
async function migratedImage(): Promise<Buffer> {
  const hash = createHash('sha256')
    .update(JSON.stringify(moduleMigrations().map(readMigrationFiles)))
    .update(await readFile(new URL('../../package.json', import.meta.url)))
    .digest('hex');
  const file = fileURLToPath(new URL(`${hash.slice(0, 16)}.tar`, CACHE));
  return readFile(file).catch(async () => {
    const image = await buildImage();
    const draft = `${file}.${crypto.randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, image);
    await rename(draft, file);
    return image;
  });
}

export async function executeOn(url: string, statements: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** An empty database on the cluster that `clusterUrl` names. */
export async function createScratchDatabase(
  clusterUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `scratch_${crypto.randomUUID().replaceAll('-', '')}`;
  await executeOn(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => executeOn(clusterUrl, `drop database ${name} with (force)`) };
}

async function inMemory(dump: string | undefined): Promise<PGlite> {
  if (!dump) return PGlite.create({ loadDataDir: new Blob([new Uint8Array(await migratedImage())]) });
  const client = await PGlite.create();
  await client.exec(dump);
  return client;
}

/** Empty, or loaded from a dump in SQL before it is migrated. */
export async function openTestDatabase(dump?: string): Promise<Database> {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  if (!clusterUrl) return adoptPglite(await inMemory(dump));
  const scratch = await createScratchDatabase(clusterUrl);
  if (dump) await executeOn(scratch.url, dump);
  const database = await openPostgres(scratch.url);
  return { ...database, listen: database.listen, close: () => database.close().then(scratch.drop) };
}
