import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { RECORD_FORMAT, type Route } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database, type Db } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { routes } from './tables';

/** Nearly as small as the default level, in a third of the time. */
const GZIP_LEVEL = 3;
/** A deleted Session's Route is hidden at once but erased only after this long, so that Undo brings it back. */
const UNDO_MS = 86_400_000;

/** The Route's Session was deleted, and no other has taken the Route over, as one does in a merge. */
const deletedBefore = (instantMs: number): SQL => sql`(
  exists (
    select from records
    where owner_id = routes.owner_id and collection = 'session' and id = routes.session_id
      and data is null and updated_at < ${instantMs}
  ) and not exists (
    select from records
    where owner_id = routes.owner_id and collection = 'session' and data ->> 'routeId' = routes.id
  )
)`;

/** Recordings are too large to sync with the records, so they are stored apart and fetched when needed. */
@Injectable()
export class RouteStore {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Clock) clock: Clock,
    @Inject(Jobs) jobs: Jobs,
  ) {
    jobs.register('erase-deleted-routes', {
      cron: '30 3 * * *',
      run: async () => database.db.delete(routes).where(deletedBefore(clock.nowMs() - UNDO_MS)),
    });
  }

  /** Replaces any Route with this id. */
  async save(ownerId: string, route: Route, tx: Db = this.database.db): Promise<void> {
    const gzipped = await promisify(gzip)(JSON.stringify(route), { level: GZIP_LEVEL });
    const content = { sessionId: route.sessionId, format: RECORD_FORMAT, gzipped };
    await tx
      .insert(routes)
      .values({ ownerId, id: route.id, ...content })
      .onConflictDoUpdate({ target: [routes.ownerId, routes.id], set: content });
  }

  async get(ownerId: string, id: string, tx: Db = this.database.db): Promise<Route | undefined> {
    const [row] = await tx
      .select({ gzipped: routes.gzipped })
      .from(routes)
      .where(
        and(eq(routes.ownerId, ownerId), eq(routes.id, id), not(deletedBefore(Number.MAX_SAFE_INTEGER))),
      );
    return row && (JSON.parse((await promisify(gunzip)(row.gzipped)).toString()) as Route);
  }
}
