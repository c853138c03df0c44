import type { DatedWorkout } from '@multisport/shared/calendar';
import { datedOf, isSameDated, isSameWorkout, type PublishReply } from '@multisport/shared/coaching';
import type { PlanChange, PlannedWorkout, PlanUpdate, User, Workout } from '@multisport/shared/records';
import { withExerciseCopies, workoutTotals } from '@multisport/shared/workout';
import { Inject, Injectable } from '@nestjs/common';
import { inArray, sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { applyAthleteEdit } from '../sync/plan-ownership';
import { RecordStore, type RecordWrite } from '../sync/record-store';
import { records } from '../sync/tables';
import type { Coached } from './links';

export interface PlanEdit {
  planId: string;
  /** The version that it replaces. Absent for a new plan. */
  replaces?: DatedWorkout;
  /** Absent to remove the plan. */
  next?: DatedWorkout;
  program?: Pick<PlannedWorkout, 'programId' | 'programTitle'>;
}

type Kept = PublishReply['kept'][number];

/** Zones and percentages stay as written, so they follow the athlete's thresholds. The duration is theirs. */
const snapshotFor = (workout: Workout, planId: string, athlete: User): Workout => ({
  ...workout,
  id: planId,
  estDurationSec: workoutTotals(workout, athlete).durationSec,
});

function writeOf(
  { planId, next, program }: PlanEdit,
  stored: PlannedWorkout | undefined,
  athlete: User,
): RecordWrite {
  if (!next) return { collection: 'plannedWorkout', id: planId, deleted: true };
  const { programId, programTitle } = program ?? stored ?? {};
  const templateSnapshot = snapshotFor(next.workout, planId, athlete);
  const data = {
    id: planId,
    athleteId: athlete.id,
    date: next.date,
    templateSnapshot,
    programId,
    programTitle,
  };
  return { collection: 'plannedWorkout', data: { ...data, status: 'planned' } };
}

/** The one way that a coach changes a calendar. Each call leaves one PlanUpdate, by which it can be undone. */
@Injectable()
export class PlanWriter {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  /** Repeating an `updateId` changes nothing. */
  async apply(coached: Coached, updateId: string, edits: readonly PlanEdit[]): Promise<PublishReply> {
    const { tx, athlete, link } = coached;
    const earlier = await this.store.get(athlete.id, 'planUpdate', updateId, tx);
    if (earlier) return { changed: earlier.changes.length, kept: [] };

    const custom = await this.store.list(link.coachId, 'exercise', { tx });
    const plans = await this.plansNamed(coached, edits);
    const [writes, changes, kept]: [RecordWrite[], PlanChange[], Kept[]] = [[], [], []];
    for (const edit of edits) {
      const { planId, replaces, next } = edit;
      const stored = plans.get(planId);
      const before = stored && datedOf(stored);
      const shown = next ?? before;
      const isWanted = next && before ? !isSameDated(next, before) : true;
      if (!shown || !isWanted || (replaces && next && isSameDated(replaces, next))) continue;
      const { title } = shown.workout;
      const isCurrent =
        before && replaces
          ? stored.assignedBy === link.coachId && isSameDated(before, replaces)
          : !before && !replaces;
      if (stored?.status === 'completed' || !isCurrent) {
        kept.push({ planId, title, reason: stored?.status === 'completed' ? 'completed' : 'changed' });
        continue;
      }
      const isNewContent = next && !(before && isSameWorkout(before.workout, next.workout));
      const carried = isNewContent ? { ...next, workout: withExerciseCopies(next.workout, custom) } : next;
      writes.push(writeOf({ ...edit, next: carried }, stored, athlete));
      changes.push({
        planId,
        kind: !next ? 'removed' : before ? 'changed' : 'added',
        title,
        date: shown.date,
        before,
      });
    }
    if (changes.length > 0) {
      const createdAt = new Date(this.clock.nowMs()).toISOString();
      const data: PlanUpdate = {
        id: updateId,
        athleteId: athlete.id,
        coachId: link.coachId,
        createdAt,
        changes,
      };
      await this.save(coached, [...writes, { collection: 'planUpdate', data }]);
    }
    return { changed: changes.length, kept };
  }

  /** Puts back each workout that has been neither completed nor changed again since. */
  async undo(coached: Coached, updateId: string): Promise<PublishReply> {
    const { tx, athlete, link } = coached;
    const update = await this.store.get(athlete.id, 'planUpdate', updateId, tx);
    if (update?.coachId !== link.coachId) return { changed: 0, kept: [] };
    const later = await this.store.list(athlete.id, 'planUpdate', {
      where: sql`seq > (select seq from records where owner_id = ${athlete.id} and collection = 'planUpdate' and id = ${updateId})`,
      tx,
    });
    const changedSince = new Set(later.flatMap(({ changes }) => changes.map(({ planId }) => planId)));
    const plans = await this.plansNamed(coached, update.changes);
    const [writes, kept]: [RecordWrite[], Kept[]] = [[], []];
    for (const { planId, title, before } of update.changes) {
      const stored = plans.get(planId);
      if (stored?.status === 'completed') kept.push({ planId, title, reason: 'completed' });
      else if (changedSince.has(planId) || (stored && !stored.assignedBy))
        kept.push({ planId, title, reason: 'changed' });
      else writes.push(writeOf({ planId, next: before }, stored, athlete));
    }
    await this.save(coached, [...writes, { collection: 'planUpdate', id: updateId, deleted: true }]);
    return { changed: writes.length, kept };
  }

  /** As the athlete would have, so it leaves no PlanUpdate. A refusal is final for the workout. */
  answerAdaptation({ athlete, tx }: Coached, plan: PlannedWorkout, isAccepted: boolean): Promise<void> {
    const answer =
      isAccepted && plan.proposal
        ? { templateSnapshot: plan.proposal.workout }
        : { adaptationDeclined: true };
    const data = applyAthleteEdit(plan, { ...plan, proposal: undefined, ...answer });
    return this.store.save(athlete.id, [{ collection: 'plannedWorkout', data }], { tx });
  }

  private async plansNamed(
    { athlete, tx }: Coached,
    named: readonly { planId: string }[],
  ): Promise<Map<string, PlannedWorkout>> {
    const where = inArray(
      records.id,
      named.map(({ planId }) => planId),
    );
    const plans = await this.store.list(athlete.id, 'plannedWorkout', { where, tx });
    return new Map(plans.map((plan) => [plan.id, plan]));
  }

  private save({ athlete, link, tx }: Coached, writes: RecordWrite[]): Promise<void> {
    return this.store.save(athlete.id, writes, { author: { kind: 'coach', coachId: link.coachId }, tx });
  }
}
