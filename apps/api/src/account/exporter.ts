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
import { gpxTrack, type TrackFacts } from './gpx-track';
import { readServerHeld } from './server-held';
import { SESSIONS_SHEET, setsSheet, type Sheet } from './spreadsheets';
import { type ZipEntry, zipStream } from './zip-stream';

/** Keeps each read and each write short, since the embedded database runs on the request thread. */
const PART_BYTES = 2 ** 20;

const readable = (value: unknown): string => `${JSON.stringify(value, undefined, 2)}\n`;

/** Reads a part at a time and in no transaction, so a slow download holds neither memory nor the database. */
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
    for (const collection of COLLECTION_NAMES) {
      let partIndex = 0;
      for await (const texts of this.parts(userId, collection)) {
        yield { name: recordsFile(collection, partIndex++), content: `[\n${texts.join(',\n')}\n]\n` };
      }
    }
    yield { name: 'server/account.json', content: readable(await readServerHeld(db, userId)) };
    const arrived = await db.select().from(arrivals).where(eq(arrivals.ownerId, userId));
    yield { name: ARRIVALS_FILE, content: readable(arrived) };

    const tracks = new Map<string, TrackFacts>();
    yield { name: 'sessions.csv', content: this.csv(userId, SESSIONS_SHEET, tracks) };
    // Once this entry has been taken up, the one before is whole, and with it `tracks`.
    yield {
      name: 'sets.csv',
      content: this.csv(userId, setsSheet(await this.store.list(userId, 'exercise'))),
    };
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

  private async *csv(userId: string, sheet: Sheet, tracks?: Map<string, TrackFacts>): AsyncGenerator<string> {
    yield sheet.header;
    for await (const texts of this.parts(userId, 'session')) {
      const sessions = texts.map((text) => JSON.parse(text) as Session);
      for (const { routeId, title, sport, startAt, localDate } of sessions) {
        if (routeId) tracks?.set(routeId, { title, sport, startAt, localDate });
      }
      yield sheet.rowsOf(sessions);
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
