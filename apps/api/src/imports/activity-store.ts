import type { User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { Inject, Injectable } from '@nestjs/common';
import { and, between, eq, inArray, or, sql } from 'drizzle-orm';
import { Database, type Db } from '../db/database';
import { RouteStore } from '../routes/route-store';
import { RecordStore, type RecordWrite } from '../sync/record-store';
import { records } from '../sync/tables';
import type { DeviceActivity } from './device-activity';
import { draftSession, faultOfDraft, type SessionDraft } from './draft-session';
import { datesAround, Intake, type Changes, type Origin } from './intake';
import { arrivals } from './tables';

/** Keeps each statement short, since the embedded database runs on the request thread. */
const BATCH_SIZE = 200;
const DAY_MS = 86_400_000;

export function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

/** The one way in for what a device recorded, whether it came as a file or from a provider. */
@Injectable()
export class ActivityStore {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(RouteStore) private readonly routes: RouteStore,
  ) {}

  /** For a connection's sync. An activity that cannot be a Session is left out, and the rest land. */
  async receive(
    user: User,
    activities: readonly DeviceActivity[],
  ): Promise<{ added: number; duplicates: number }> {
    const drafts = activities
      .map((activity) => draftSession(activity, user))
      .filter((draft) => !faultOfDraft(draft));
    const counts = { added: 0, duplicates: 0 };
    for await (const changes of this.save(user, 'provider', drafts)) {
      counts.added += changes.added.size;
      counts.duplicates += changes.duplicates;
    }
    return counts;
  }

  async *save(user: User, origin: Origin, drafts: readonly SessionDraft[]): AsyncGenerator<Changes> {
    for (const batch of batchesOf(drafts)) {
      yield this.store.transact(user.id, async (tx) => {
        const changes = await this.decide(await this.openIntake(user, origin, tx), user, batch, tx);
        await this.write(user, changes, tx);
        return changes;
      });
    }
  }

  /** Gives a twin of `save` that writes nothing, and remembers from one call to the next what it would have. */
  async rehearsal(user: User): Promise<(drafts: readonly SessionDraft[]) => AsyncGenerator<Changes>> {
    const { db } = this.database;
    const intake = await this.openIntake(user, 'upload', db);
    const decide = (batch: SessionDraft[]): Promise<Changes> => this.decide(intake, user, batch, db);
    return async function* (drafts) {
      for (const batch of batchesOf(drafts)) yield decide(batch);
    };
  }

  private async openIntake(user: User, origin: Origin, tx: Db): Promise<Intake> {
    return new Intake(user, origin, await this.store.list(user.id, 'exercise', { tx }));
  }

  private async decide(
    intake: Intake,
    user: User,
    drafts: readonly SessionDraft[],
    tx: Db,
  ): Promise<Changes> {
    const startsMs = drafts.map(({ session }) => Date.parse(session.startAt));
    const isNear = between(arrivals.startMs, Math.min(...startsMs) - DAY_MS, Math.max(...startsMs) + DAY_MS);
    const isNamed = and(
      inArray(arrivals.provider, [...new Set(drafts.map(({ session }) => session.provider))]),
      inArray(
        arrivals.externalId,
        drafts.map(({ session }) => session.externalId),
      ),
    );
    const earlier = await tx
      .select()
      .from(arrivals)
      .where(and(eq(arrivals.ownerId, user.id), or(isNear, isNamed)));

    const dates = new Set(drafts.flatMap(({ session }) => datesAround(sessionDate(session))));
    const sessions = await this.store.list(user.id, 'session', {
      where: inArray(records.date, [...dates]),
      tx,
    });
    const found = new Set(sessions.map(({ id }) => id));
    const elsewhere = earlier.map(({ sessionId }) => sessionId).filter((id) => !found.has(id));
    if (elsewhere.length > 0) {
      const where = sql`${records.id} = any(${sql.param(elsewhere)})`;
      sessions.push(...(await this.store.list(user.id, 'session', { where, tx })));
    }
    intake.learn(sessions, earlier);
    return intake.take(drafts);
  }

  private async write(user: User, changes: Changes, tx: Db): Promise<void> {
    const writes: RecordWrite[] = [
      ...changes.exercises.map((data) => ({ collection: 'exercise' as const, data })),
      ...[...changes.added.values()].map((data) => ({ collection: 'session' as const, data })),
      ...[...changes.merged].map(([id, { after }]): RecordWrite =>
        after ? { collection: 'session', data: after } : { collection: 'session', id, deleted: true },
      ),
    ];
    await this.store.save(user.id, writes, { tx });
    for (const route of changes.routes) await this.routes.save(user.id, route, tx);
    if (changes.arrivals.length === 0) return;
    const target = [arrivals.ownerId, arrivals.provider, arrivals.externalId];
    await tx
      .insert(arrivals)
      .values(changes.arrivals)
      .onConflictDoUpdate({ target, set: { sessionId: sql`excluded.session_id` } });
  }
}
