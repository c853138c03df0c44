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

/** An empty database on the cluster that `clusterUrl` names. */
export async function createScratchDatabase(
  clusterUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `scratch_${crypto.randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string): Promise<void> => {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

export async function openTestDatabase(): Promise<Database> {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  if (!clusterUrl) {
    return adoptPglite(
      await PGlite.create({ loadDataDir: new Blob([new Uint8Array(await migratedImage())]) }),
    );
  }
  const scratch = await createScratchDatabase(clusterUrl);
  const database = await openPostgres(scratch.url);
  return { ...database, listen: database.listen, close: () => database.close().then(scratch.drop) };
}
