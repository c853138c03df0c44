import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { logFault } from '../core/log-fault';
import { Database, type Db } from '../db/database';
import type { EventStream } from '../http/event-stream';
import { CHANGE_CHANNEL } from './record-rows';

/** Gives the ids of the other users who may see an owner's records. */
type Audience = (ownerId: string) => Promise<string[]>;

/** Tells open event streams whose records have changed, whichever process wrote them. */
@Injectable()
export class ChangeFeed implements OnModuleInit {
  private readonly streamsByUser = new Map<string, Set<EventStream>>();
  private readonly audiences: Audience[] = [];

  constructor(@Inject(Database) private readonly database: Database) {}

  onModuleInit(): Promise<void> {
    return this.database.listen(
      CHANGE_CHANNEL,
      (ownerId) => void this.deliver(ownerId).catch((error: unknown) => logFault('Events', error)),
      // A device syncs when it reconnects, and so gets what it missed.
      () => this.endStreams(),
    );
  }

  addAudience(audience: Audience): void {
    this.audiences.push(audience);
  }

  /** For a change outside the records. Writes to records announce themselves. */
  async announce(ownerId: string, tx: Db = this.database.db): Promise<void> {
    await tx.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${ownerId})`);
  }

  subscribe(userId: string, stream: EventStream): void {
    const streams = this.streamsByUser.get(userId) ?? new Set();
    this.streamsByUser.set(userId, streams.add(stream));
    stream.closed.addEventListener('abort', () => {
      streams.delete(stream);
      if (streams.size === 0) this.streamsByUser.delete(userId);
    });
  }

  endStreams(): void {
    for (const streams of this.streamsByUser.values()) for (const stream of streams) stream.end();
  }

  private async deliver(ownerId: string): Promise<void> {
    const tell = (userId: string): void =>
      this.streamsByUser.get(userId)?.forEach((stream) => stream.send('change', { ownerId }));
    if (this.streamsByUser.size === 0) return;
    tell(ownerId);
    for (const audience of this.audiences) (await audience(ownerId)).forEach(tell);
  }
}
