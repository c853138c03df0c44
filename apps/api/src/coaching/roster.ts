import {
  nameOf,
  reviewWeekStart,
  type RosterRow,
  sortedByNeed,
  USUAL_WEEKS,
  usualLoadOf,
  weekSummaryOf,
} from '@multisport/shared/coaching';
import type { Collection, RecordOf, User } from '@multisport/shared/records';
import { tierAllows } from '@multisport/shared/tiers';
import { type LocalDate, localDateAt, shiftDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Clock } from '../core/clock';
import { Database } from '../db/database';
import { SyncService } from '../sync/sync.service';
import { IS_ACTIVE } from './links';
import { coachLinks } from './tables';

const REMEMBERED_ATHLETES = 5000;
/** Only the day of the last sync is shown, so it is stored this seldom. */
const SYNC_NOTE_MS = 5 * 60_000;
/** Several queries at once, so that the database reads one part while this process sums up another. */
const ATHLETES_PER_QUERY = 25;
const RECENT_UPDATES_DAYS = 21;

type Member = {
  linkId: string;
  athlete: User;
  lastSeq: string;
  syncedMs: number;
  reviewedWeeks: LocalDate[];
};
type Summary = Omit<RosterRow, 'isReviewed'>;
interface Wanted extends Member {
  key: string;
  today: LocalDate;
  syncedOn: LocalDate;
  weekStart: LocalDate;
}
type Log = {
  id: string;
  records: [Collection, unknown][] | null;
  weeklyLoads: number[] | null;
  readiness: number | null;
  lastActivityOn: LocalDate | null;
};

function summaryOf({ linkId, athlete, today, syncedOn, weekStart }: Wanted, log: Log): Summary {
  const all = <C extends Collection>(wanted: C): RecordOf<C>[] =>
    (log.records ?? []).flatMap(([collection, data]) => (collection === wanted ? [data as RecordOf<C>] : []));
  const readiness = tierAllows(athlete.tier, 'recovery') ? log.readiness : null;
  const week = weekSummaryOf(
    {
      athlete,
      today,
      syncedOn,
      plans: all('plannedWorkout'),
      sessions: all('session'),
      comments: all('comment'),
      updates: all('planUpdate'),
    },
    { weekStart, readiness, usualLoad: usualLoadOf(log.weeklyLoads ?? []) },
  );
  const { id: athleteId, sports } = athlete;
  return {
    athleteId,
    linkId,
    status: 'active',
    name: nameOf(athlete),
    sports,
    today,
    syncedOn,
    weekStart,
    readiness,
    lastActivityOn: log.lastActivityOn,
    ...week,
  };
}

@Injectable()
export class Roster {
  /** Keyed by the athlete's change counter, so an entry is never stale and a live update costs one athlete. */
  private readonly summaries = new LRUCache<string, Summary>({ max: REMEMBERED_ATHLETES });
  private readonly syncsNotedMs = new LRUCache<string, number>({ max: 10 * REMEMBERED_ATHLETES });

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(SyncService) sync: SyncService,
  ) {
    sync.onPull((ownerId) => this.noteSync(ownerId));
  }

  async rows(coachId: string, weekOffset: number): Promise<RosterRow[]> {
    const nowMs = this.clock.nowMs();
    const wanted = (await this.members(coachId)).map((member): Wanted => {
      const { athlete, linkId, lastSeq } = member;
      const today = localDateAt(nowMs, athlete.timeZone);
      const syncedOn = localDateAt(member.syncedMs, athlete.timeZone);
      const weekStart = reviewWeekStart(today, athlete, weekOffset);
      return {
        ...member,
        today,
        syncedOn,
        weekStart,
        key: [linkId, lastSeq, today, syncedOn, weekStart].join(),
      };
    });
    const parts = Array.from({ length: Math.ceil(wanted.length / ATHLETES_PER_QUERY) }, (_, part) =>
      this.rowsOf(coachId, wanted.slice(part * ATHLETES_PER_QUERY, (part + 1) * ATHLETES_PER_QUERY)),
    );
    return sortedByNeed((await Promise.all(parts)).flat());
  }

  private async rowsOf(coachId: string, wanted: readonly Wanted[]): Promise<RosterRow[]> {
    const known = wanted.map(({ key }) => this.summaries.get(key));
    const logs = await this.logs(
      coachId,
      wanted.filter((_, at) => !known[at]),
    );
    return wanted.map((member, at) => {
      const summary = known[at] ?? summaryOf(member, logs.get(member.athlete.id) as Log);
      this.summaries.set(member.key, summary);
      return { ...summary, isReviewed: member.reviewedWeeks.includes(shiftDate(member.weekStart, 7)) };
    });
  }

  private async noteSync(athleteId: string): Promise<void> {
    const nowMs = this.clock.nowMs();
    if (Math.abs(nowMs - (this.syncsNotedMs.get(athleteId) ?? 0)) < SYNC_NOTE_MS) return;
    this.syncsNotedMs.set(athleteId, nowMs);
    await this.database.db
      .update(coachLinks)
      .set({ athleteSyncedAt: new Date(nowMs) })
      .where(and(eq(coachLinks.athleteId, athleteId), IS_ACTIVE));
  }

  private async members(coachId: string): Promise<Member[]> {
    const { rows } = await this.database.db.execute<Member>(sql`
      select link.id as "linkId",
        (select data from records where owner_id = athlete_id and collection = 'user' and id = athlete_id::text) as athlete,
        (select last_seq::text from sync_owners where id = athlete_id) as "lastSeq",
        (extract(epoch from athlete_synced_at) * 1000)::float8 as "syncedMs",
        (select coalesce(json_agg(week_start), '[]') from coach_weeks where link_id = link.id and publication_id is not null) as "reviewedWeeks"
      from coach_links link where coach_id = ${coachId} and status = 'active'`);
    return rows;
  }

  /** Two weeks in full, and of the rest only sums, so that the cost does not grow with an athlete's history. */
  private async logs(coachId: string, wanted: readonly Wanted[]): Promise<Map<string, Log>> {
    if (wanted.length === 0) return new Map();
    const asked = wanted.map(({ athlete, today, weekStart }) => ({
      athlete: athlete.id,
      today,
      first: weekStart,
      since_ms: Date.parse(shiftDate(weekStart, -RECENT_UPDATES_DAYS)),
    }));
    const { rows } = await this.database.db.execute<Log>(sql`
      select athlete as id,
        (select json_agg(json_build_array(collection, data)) from (
          select collection, data from records
          where owner_id = athlete and collection in ('plannedWorkout', 'session') and date between first and first + 13
          union all
          select collection, data from records
          where owner_id = athlete and collection in ('comment', 'planUpdate') and updated_at > since_ms
            and coalesce(data ->> 'authorId', data ->> 'coachId') in (athlete::text, ${coachId})
          union all
          select collection, data from records
          where owner_id = athlete and collection = 'plannedWorkout' and date > first + 13 and id = any(array(
            select plan_id from records where owner_id = athlete and collection = 'comment' and updated_at > since_ms
          ))
        ) recent) as records,
        (select json_agg(load) from (
          select sum((data ->> 'loadScore')::float8) as load from records
          where owner_id = athlete and collection = 'session' and date between first - ${7 * USUAL_WEEKS}::integer and first - 1
          group by (first - 1 - date) / 7
        ) weeks) as "weeklyLoads",
        (select max((data ->> 'readiness')::integer) from records
          where owner_id = athlete and collection = 'dailyMetric' and date = today) as readiness,
        (select max(date)::text from records
          where owner_id = athlete and collection = 'session' and date <= today) as "lastActivityOn"
      from json_to_recordset(${JSON.stringify(asked)}::text::json) as asked (athlete uuid, today date, first date, since_ms bigint)`);
    return new Map(rows.map((log) => [log.id, log]));
  }
}
