import type { Readable } from 'node:stream';
import { type Collection, COLLECTION_NAMES, RECORD_FORMAT, type Session } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database } from '../db/database';
import { arrivals } from '../imports/tables';
import { RouteStore } from '../routes/route-store';
import { routes } from '../routes/tables';
import { RecordStore } from '../sync/record-store';
import { records } from '../sync/tables';
import { ARRIVALS_FILE, type Manifest, MANIFEST_FILE, recordsFile, routeFile } from './archive-layout';
import { gpxTrack, type TrackFacts, trackFactsOf } from './gpx-track';
import { readServerHeld } from './server-held';
import { SESSIONS_SHEET, setsSheet } from './spreadsheets';
import { type ZipEntry, zipStream } from './zip-stream';

/** Keeps each read and each write short, since the embedded database runs on the request thread. */
const PART_BYTES = 2 ** 19;

const readable = (value: unknown): string => `${JSON.stringify(value, undefined, 2)}\n`;

/** Reads a part at a time and in no transaction, so a slow download holds neither the records nor the database. */
@Injectable()
export class Exporter {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(RouteStore) private readonly routes: RouteStore,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  zipOf(userId: string): Readable {
    const now = new Date(this.clock.nowMs());
    return zipStream(this.entries({ format: RECORD_FORMAT, userId, exportedAt: now.toISOString() }), now);
  }

  private async *entries(manifest: Manifest): AsyncGenerator<ZipEntry> {
    const { userId } = manifest;
    const { db } = this.database;
    yield { name: MANIFEST_FILE, content: readable(manifest) };
    // Made while the Sessions pass, since reading them is most of the work. They take about 1 kB a Session.
    const tables = [SESSIONS_SHEET, setsSheet(await this.store.list(userId, 'exercise'))].map((sheet) => ({
      ...sheet,
      chunks: [sheet.header],
    }));
    const tracks = new Map<string, TrackFacts>();
    const tabulate = (sessions: Session[]): void => {
      for (const { chunks, rowsOf } of tables) chunks.push(rowsOf(sessions));
      for (const session of sessions) if (session.routeId) tracks.set(session.routeId, trackFactsOf(session));
    };

    for (const collection of COLLECTION_NAMES) {
      let partIndex = 0;
      for await (const texts of this.parts(userId, collection)) {
        yield { name: recordsFile(collection, partIndex++), content: `[\n${texts.join(',\n')}\n]\n` };
        if (collection === 'session') tabulate(texts.map((text) => JSON.parse(text) as Session));
      }
    }
    yield { name: 'server/account.json', content: readable(await readServerHeld(db, userId)) };
    const arrived = await db.select().from(arrivals).where(eq(arrivals.ownerId, userId));
    yield { name: ARRIVALS_FILE, content: readable(arrived) };
    for (const { name, chunks } of tables) yield { name, content: chunks };
    yield* this.routeEntries(userId, tracks);
  }

  private async *routeEntries(userId: string, tracks: Map<string, TrackFacts>): AsyncGenerator<ZipEntry> {
    const stored = await this.database.db
      .select({ id: routes.id })
      .from(routes)
      .where(eq(routes.ownerId, userId));
    for (const { id } of stored) {
      const route = await this.routes.get(userId, id);
      if (!route) continue;
      yield { name: routeFile(id), content: JSON.stringify(route) };
      const facts = tracks.get(id);
      const gpx = facts && gpxTrack(route, facts);
      if (gpx) yield { name: `gpx/${sessionDate(facts)}-${facts.sport}-${id}.gpx`, content: gpx };
    }
  }

  /** Each record's stored JSON, by date. An empty collection is one empty part. */
  private async *parts(userId: string, collection: Collection): AsyncGenerator<string[]> {
    const { db } = this.database;
    const isLive = and(
      eq(records.ownerId, userId),
      eq(records.collection, collection),
      isNotNull(records.data),
    );
    const sizes = await db
      .select({ id: records.id, bytes: records.bytes })
      .from(records)
      .where(isLive)
      .orderBy(records.date, records.id);
    const read = async (ids: string[]): Promise<string[]> => {
      // The limit keeps each id an index lookup, where a join might read all of the owner's history.
      const { rows } = await db.execute<{ text: string }>(sql`
        select found.text
        from unnest(${sql.param(ids)}::text[]) with ordinality as wanted (id, place),
        lateral (select data::text as text from records where ${isLive} and records.id = wanted.id limit 1) found
        order by place`);
      return rows.map(({ text }) => text);
    };

    let [ids, partBytes] = [[] as string[], 0];
    for (const { id, bytes } of sizes) {
      if (partBytes >= PART_BYTES) {
        yield await read(ids);
        [ids, partBytes] = [[], 0];
      }
      ids.push(id);
      partBytes += bytes;
    }
    yield await read(ids);
  }
}
