import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { log, withoutValues } from '../core/log';
import { StartupError } from '../core/settings';
import type { Database, Db } from './database';
import { moduleMigrations } from './migrations';

const RELISTEN_MS = 1000;
/** Each running server shares this advisory lock, and a restore needs it alone. */
const SERVING_LOCK = "hashtext('multisport serving')";
const logLostConnection = (error: Error): void =>
  log.warn({ source: 'PostgreSQL' }, `Lost a connection: ${withoutValues(error.message)}`);

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`DATABASE_URL: Could not connect (${error.message || error.code}).`);
  });
  try {
    // Processes that start together take turns. Ending the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('multisport migrations'))");
    for (const migrations of moduleMigrations()) await migrate(drizzle(client), migrations);
  } finally {
    await client.end();
  }
}

/** drizzle never gives back a connection whose BEGIN fails, so each restart of the database would shrink the pool. */
function pooledDb(pool: pg.Pool): Db {
  const db = drizzle(pool);
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, options)
      .finally(() => client.release());
  };
  return db as unknown as Db;
}

/** Refuses while a server runs on this database, and holds back any that starts until the transaction ends. */
export async function keepServersOut(tx: Db): Promise<void> {
  const { rows } = await tx.execute(sql.raw(`select where pg_try_advisory_xact_lock(${SERVING_LOCK})`));
  if (rows.length === 0) throw new StartupError('A server is using this database. Stop every one first.');
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(config);

  const pool = new pg.Pool(config);
  // An error that nothing listens for would end the process, whether the connection is idle or lent out.
  pool.on('connect', (client) => client.on('error', logLostConnection)).on('error', () => undefined);
  const listeners = new Set<pg.Client>();
  let isClosed = false;

  const listen: Database['listen'] = async (channel, onPayload, onGap) => {
    if (isClosed) return;
    const client = new pg.Client(config);
    listeners.add(client);
    client.on('error', logLostConnection).on('notification', ({ payload = '' }) => onPayload(payload));
    client.once('end', () => {
      listeners.delete(client);
      // A failed attempt ends its client too, and so leads to the next.
      setTimeout(() => listen(channel, onPayload, onGap).then(onGap, logLostConnection), RELISTEN_MS).unref();
    });
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK})`);
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  };

  return {
    db: pooledDb(pool),
    isEmbedded: false,
    jobConnection: { connectionString, max: 3 },
    listen,
    async close() {
      isClosed = true;
      await Promise.all([pool, ...listeners].map((connection) => connection.end()));
    },
  };
}
