import { randomUUID } from 'node:crypto';
import { type DatedWorkout, programFrom } from '@multisport/shared/calendar';
import {
  answerByPublishing,
  type Assignment,
  type AssignmentReply,
  currentDraft,
  type DraftReply,
  nameOf,
  type PublishReply,
  type WeekDraft,
  weekDraftSchema,
  withAdded,
  withOnly,
} from '@multisport/shared/coaching';
import { describeFault } from '@multisport/shared/records';
import { groupBy } from '@multisport/shared/training';
import { type LocalDate, shiftDate, weekStartOf } from '@multisport/shared/units';
import { missingSettings } from '@multisport/shared/workout';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { v5 } from 'uuid';
import { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../sync/record-store';
import { records } from '../sync/tables';
import { type Coached, CoachLinks } from './links';
import { PlanWriter } from './plan-writer';
import { coachWeeks } from './tables';

async function readWeek({ tx, link }: Coached, weekStart: LocalDate): Promise<DraftReply> {
  const [week] = await tx
    .select({ draft: coachWeeks.draft, publicationId: coachWeeks.publicationId })
    .from(coachWeeks)
    .where(and(eq(coachWeeks.linkId, link.id), eq(coachWeeks.weekStart, weekStart)));
  return week ?? { draft: null, publicationId: null };
}

async function writeWeek(
  { tx, link }: Coached,
  weekStart: LocalDate,
  set: Partial<typeof coachWeeks.$inferInsert>,
): Promise<void> {
  await tx
    .insert(coachWeeks)
    .values({ linkId: link.id, weekStart, ...set })
    .onConflictDoUpdate({ target: [coachWeeks.linkId, coachWeeks.weekStart], set });
}

/** So that a preset does not throw away what the coach chose in the chat. */
const byHand = (draft: WeekDraft): WeekDraft => ({
  ...draft,
  items: draft.items.map((item) => ({ ...item, isByHand: true })),
});

/** Draft weeks, publishing, assigning and their undo. */
@Injectable()
export class Planning {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(PlanWriter) private readonly writer: PlanWriter,
  ) {}

  async draft(coachId: string, athleteId: string, weekStart: LocalDate): Promise<DraftReply> {
    return readWeek({ tx: this.database.db, ...(await this.links.require(coachId, athleteId)) }, weekStart);
  }

  saveDraft(coachId: string, athleteId: string, draft: WeekDraft): Promise<void> {
    return this.links.forAthlete(coachId, athleteId, (coached) =>
      writeWeek(coached, draft.weekStart, { draft }),
    );
  }

  /** Puts workouts into the drafts of the weeks that they fall in, and gives those weeks. */
  draftWorkouts(
    coachId: string,
    athleteId: string,
    workouts: readonly DatedWorkout[],
    replacesWeek = false,
  ): Promise<{ weekStarts: LocalDate[] }> {
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const { tx, athlete, today } = coached;
      const weeks = groupBy(workouts, ({ date }) => weekStartOf(date, athlete.weekStartsOn));
      for (const [weekStart, inWeek] of weeks) {
        const plans = await this.store.list(athleteId, 'plannedWorkout', {
          from: shiftDate(weekStart, -7),
          to: shiftDate(weekStart, 6),
          tx,
        });
        const context = { weekStart, today, plans, newId: randomUUID };
        const started = currentDraft((await readWeek(coached, weekStart)).draft, context);
        const draft = replacesWeek
          ? byHand(withOnly(started, inWeek, context))
          : withAdded(started, inWeek, randomUUID);
        const fault = describeFault(weekDraftSchema, draft);
        if (fault) throw new ApiError(400, 'invalid', fault);
        await writeWeek(coached, weekStart, { draft });
      }
      return { weekStarts: [...weeks.keys()].sort() };
    });
  }

  publish(coachId: string, athleteId: string, id: string, draft: WeekDraft): Promise<PublishReply> {
    const edits = draft.items.map(({ id: planId, date, workout, before, isAssigned, isRemoved }) => ({
      planId,
      replaces: isAssigned ? before : undefined,
      next: isRemoved ? undefined : { date, workout },
    }));
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const { tx, today } = coached;
      for (const plan of await this.store.list(athleteId, 'plannedWorkout', { from: today, to: today, tx })) {
        const isAccepted = answerByPublishing(draft, plan, today);
        if (isAccepted !== undefined) await this.writer.answerAdaptation(coached, plan, isAccepted);
      }
      const reply = await this.writer.apply(coached, id, edits);
      await writeWeek(coached, draft.weekStart, { draft: null, publicationId: id, publishedDraft: draft });
      return reply;
    });
  }

  /** For every athlete or for none. */
  assign(coachId: string, { id, athleteIds, date, template, program }: Assignment): Promise<AssignmentReply> {
    const workouts = template ? [{ date, workout: template }] : programFrom(program ?? { days: [] }, date);
    return this.database.db.transaction(async (tx) => {
      const athletes: AssignmentReply['athletes'] = [];
      for (const athleteId of [...new Set(athleteIds.map((one) => one.toLowerCase()))].sort()) {
        const edits = workouts.map((next, index) => ({
          planId: v5(`${id}/${athleteId}/${index}`, v5.URL),
          next,
          program: program && { programId: id, programTitle: program.title },
        }));
        const assignOne = async (coached: Coached): Promise<void> => {
          await this.writer.apply(coached, id, edits);
          const missing = new Set(
            workouts.flatMap(({ workout }) => missingSettings(workout, coached.athlete)),
          );
          athletes.push({ athleteId, name: nameOf(coached.athlete), missing: [...missing] });
        };
        await this.links.forAthlete(coachId, athleteId, assignOne, tx);
      }
      return { athletes };
    });
  }

  /** Undoes a publish, whose draft comes back, or an assignment, for everyone who got it. */
  undo(coachId: string, id: string): Promise<PublishReply> {
    return this.database.db.transaction(async (tx) => {
      const links = await this.links.ofCoach(coachId, tx);
      const updates = await this.store.list(
        links.map(({ athleteId }) => athleteId),
        'planUpdate',
        { where: eq(records.id, id), tx },
      );
      const reply: PublishReply = { changed: 0, kept: [] };
      for (const athleteId of updates.map((update) => update.athleteId).sort()) {
        const { changed, kept } = await this.links.forAthlete(
          coachId,
          athleteId,
          (coached) => this.writer.undo(coached, id),
          tx,
        );
        reply.changed += changed;
        reply.kept.push(...kept);
      }
      const weeks = await tx
        .update(coachWeeks)
        .set({ draft: sql`published_draft`, publicationId: null, publishedDraft: null })
        .where(
          and(
            eq(coachWeeks.publicationId, id),
            inArray(
              coachWeeks.linkId,
              links.map((link) => link.id),
            ),
          ),
        )
        .returning({ weekStart: coachWeeks.weekStart });
      if (updates.length + weeks.length === 0) {
        throw new ApiError(404, 'not_found', 'There is nothing of yours to undo under this id.');
      }
      return reply;
    });
  }
}
