import { hkdfSync, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Provider } from '@multisport/shared/connections';
import type { DeviceConnection } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { v5 } from 'uuid';
import { Clock } from '../core/clock';
import { SECRET } from '../core/secret';
import { Database, type Db } from '../db/database';
import { RecordStore } from '../sync/record-store';
import { authorizedCall } from './authorized-call';
import type { Call, Connector, Grant } from './connector';
import { GrantRefused } from './provider-http';
import { type ConnectionRow, connections } from './tables';

const LEASE_MS = 10 * 60_000;
const LEASE_POLL_MS = 200;

const recordIdOf = ({ userId, provider }: ConnectionRow): string =>
  v5(`${userId}/connection/${provider}`, v5.URL);

/** What the app may know of a connection. */
export function recordOf(row: ConnectionRow): DeviceConnection {
  const { userId, provider, status, lastSyncMs } = row;
  return {
    id: recordIdOf(row),
    userId,
    provider,
    status,
    lastSyncAt: lastSyncMs === null ? undefined : new Date(lastSyncMs).toISOString(),
  };
}

/** The rows, their encrypted grants, and the copies that sync to the app. */
@Injectable()
export class ConnectionStore {
  private readonly key: Uint8Array;

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(SECRET) secret: string,
  ) {
    this.key = new Uint8Array(hkdfSync('sha256', secret, '', 'provider grants', 32));
  }

  of(userId: string): Promise<ConnectionRow[]> {
    return this.database.db.select().from(connections).where(eq(connections.userId, userId));
  }

  async find(userId: string, provider: Provider): Promise<ConnectionRow | undefined> {
    return (await this.of(userId)).find((row) => row.provider === provider);
  }

  /** Replaces any earlier connection to the provider. */
  async open(userId: string, provider: Provider, grant?: Grant): Promise<ConnectionRow> {
    const values = {
      id: randomUUID(),
      userId,
      provider,
      status: 'connected' as const,
      sealedGrant: grant && (await this.seal(grant)),
    };
    return this.store.transact(userId, async (tx) => {
      await tx
        .delete(connections)
        .where(and(eq(connections.userId, userId), eq(connections.provider, provider)));
      const [row] = (await tx.insert(connections).values(values).returning()) as [ConnectionRow];
      await this.store.save(userId, [{ collection: 'deviceConnection', data: recordOf(row) }], { tx });
      return row;
    });
  }

  /** Does nothing to a connection that has since been removed or replaced. */
  update({ id, userId }: ConnectionRow, fields: Partial<ConnectionRow>): Promise<void> {
    return this.store.transact(userId, async (tx) => {
      const [row] = await tx.update(connections).set(fields).where(eq(connections.id, id)).returning();
      if (row)
        await this.store.save(userId, [{ collection: 'deviceConnection', data: recordOf(row) }], { tx });
    });
  }

  async remove(row: ConnectionRow, tx: Db): Promise<void> {
    const removed = await tx.delete(connections).where(eq(connections.id, row.id)).returning();
    if (removed.length > 0)
      await this.store.save(
        row.userId,
        [{ collection: 'deviceConnection', id: recordIdOf(row), deleted: true }],
        { tx },
      );
  }

  /** Runs `work` as the only user of the grant, in any process. Gives false if the lease was not free within `waitMs`. */
  async leased(id: string, waitMs: number, work: (row: ConnectionRow) => Promise<void>): Promise<boolean> {
    const { db } = this.database;
    for (let waitedMs = 0; ; waitedMs += LEASE_POLL_MS) {
      const nowMs = this.clock.nowMs();
      const isFree = and(eq(connections.id, id), lte(connections.leasedUntilMs, nowMs));
      const [row] = await db
        .update(connections)
        .set({ leasedUntilMs: nowMs + LEASE_MS })
        .where(isFree)
        .returning();
      if (row) {
        await work(row).finally(() =>
          db.update(connections).set({ leasedUntilMs: 0 }).where(eq(connections.id, id)),
        );
        return true;
      }
      if (waitedMs >= waitMs) return false;
      await sleep(LEASE_POLL_MS);
    }
  }

  /** Gives false once the connection is gone. */
  async renewLease({ id }: ConnectionRow, fields: Partial<ConnectionRow> = {}): Promise<boolean> {
    const set = { ...fields, leasedUntilMs: this.clock.nowMs() + LEASE_MS };
    return (
      (await this.database.db.update(connections).set(set).where(eq(connections.id, id)).returning()).length >
      0
    );
  }

  /** For the holder of the lease. */
  async access(row: ConnectionRow, connector: Connector): Promise<{ grant: Grant; call: Call }> {
    const { plaintext } = await compactDecrypt(row.sealedGrant ?? '', this.key).catch(() => {
      throw new GrantRefused("The server's secret has changed, so the saved access cannot be read.");
    });
    const grant = JSON.parse(new TextDecoder().decode(plaintext)) as Grant;
    const keep = async (fresh: Grant): Promise<boolean> =>
      this.renewLease(row, { sealedGrant: await this.seal(fresh) });
    return { grant, call: authorizedCall(connector, grant, { nowMs: () => this.clock.nowMs(), keep }) };
  }

  private seal(grant: Grant): Promise<string> {
    return new CompactEncrypt(new TextEncoder().encode(JSON.stringify(grant)))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.key);
  }
}
