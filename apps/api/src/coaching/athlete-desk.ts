import { randomUUID } from 'node:crypto';
import { datedOf, openMoveRequests } from '@multisport/shared/coaching';
import type { Change, Collection, Comment, RecordOf, User } from '@multisport/shared/records';
import { tierAllows } from '@multisport/shared/tiers';
import { linkedTo, unlinked } from '@multisport/shared/training';
import type { LocalDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../sync/record-store';
import { records } from '../sync/tables';
import { type Coached, CoachLinks } from './links';
import { PlanWriter } from './plan-writer';

type Draft = Omit<Comment, 'athleteId' | 'authorId' | 'createdAt'>;

/** What passed between the athlete and an earlier coach stays theirs, and readiness is Pro's. */
function asShared(change: Change, athlete: User, coachId: string): Change[] {
  const { collection, data = {} } = change;
  if (collection === 'comment')
    return data.authorId === athlete.id || data.authorId === coachId ? [change] : [];
  if (collection === 'planUpdate') return data.coachId === coachId ? [change] : [];
  if (collection === 'user')
    return [{ ...change, data: { ...data, trialEndsAt: undefined, allowsLanguageModel: undefined } }];
  const hidesReadiness = collection === 'dailyMetric' && !tierAllows(athlete.tier, 'recovery');
  return [hidesReadiness ? { ...change, data: { ...data, readiness: undefined } } : change];
}

const alreadyAnswered = (): ApiError =>
  new ApiError(409, 'already_answered', 'This no longer waits for an answer.');

/** What a coach reads of one athlete, and the small things that they do for them. */
@Injectable()
export class AthleteDesk {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(PlanWriter) private readonly writer: PlanWriter,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  async records(
    coachId: string,
    athleteId: string,
    dates: { from?: LocalDate; to?: LocalDate },
  ): Promise<Change[]> {
    const { athlete } = await this.links.require(coachId, athleteId);
    const dated: Collection[] = ['plannedWorkout', 'session', 'dailyMetric'];
    if (athlete.sharesMeasurements) dated.push('measurement');
    const changes = await Promise.all([
      this.store.changes(athlete.id, ['user', 'goal', 'exercise', 'comment', 'planUpdate']),
      this.store.changes(athlete.id, dated, dates),
    ]);
    return changes.flat().flatMap((change) => asShared(change, athlete, coachId));
  }

  /** Repeating an id adds nothing. */
  comment(coachId: string, athleteId: string, draft: Draft): Promise<Comment> {
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const stored = await this.store.get(athleteId, 'comment', draft.id, coached.tx);
      if (stored?.authorId === coachId) return stored;
      if (stored) throw new ApiError(403, 'forbidden', 'Only its author can change a comment.');
      if (draft.plannedWorkoutId) await this.find(coached, 'plannedWorkout', draft.plannedWorkoutId);
      if (draft.sessionId) await this.find(coached, 'session', draft.sessionId);
      return this.write(coached, draft);
    });
  }

  /** Links a Session to a plan by hand, or with null to none. */
  link(coachId: string, athleteId: string, sessionId: string, planId: string | null): Promise<void> {
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const session = await this.find(coached, 'session', sessionId);
      const plan = planId && (await this.find(coached, 'plannedWorkout', planId));
      if (plan && plan.sessionId && plan.sessionId !== sessionId) {
        throw new ApiError(
          409,
          'already_completed',
          'Another Session completes that workout. Unlink it first.',
        );
      }
      const data = plan ? linkedTo(session, plan.id) : unlinked(session);
      await this.store.save(athleteId, [{ collection: 'session', data }], { tx: coached.tx });
    });
  }

  answerMove(coachId: string, athleteId: string, commentId: string, isAccepted: boolean): Promise<Comment> {
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const { tx, today } = coached;
      const { plannedWorkoutId = '' } = await this.find(coached, 'comment', commentId);
      const plan = await this.find(coached, 'plannedWorkout', plannedWorkoutId);
      const thread = await this.store.list(athleteId, 'comment', { where: eq(records.planId, plan.id), tx });
      const [request] = openMoveRequests(thread, [plan], today);
      if (request?.comment.id !== commentId) throw alreadyAnswered();
      if (isAccepted) {
        const replaces = datedOf(plan);
        await this.writer.apply(coached, randomUUID(), [
          { planId: plan.id, replaces, next: { ...replaces, date: request.moveTo } },
        ]);
      }
      const text = isAccepted ? 'Moved, as you asked.' : 'Please keep it on its day.';
      return this.write(coached, {
        id: randomUUID(),
        plannedWorkoutId,
        text,
        answer: { commentId, isAccepted },
      });
    });
  }

  /** The first of coach and athlete to answer decides. */
  answerProposal(coachId: string, athleteId: string, planId: string, isAccepted: boolean): Promise<void> {
    return this.links.forAthlete(coachId, athleteId, async (coached) => {
      const plan = await this.find(coached, 'plannedWorkout', planId);
      if (plan.assignedBy !== coachId)
        throw new ApiError(403, 'forbidden', "The athlete's own workouts are theirs to change.");
      if (!plan.proposal || plan.status === 'completed' || plan.date < coached.today) throw alreadyAnswered();
      await this.writer.answerAdaptation(coached, plan, isAccepted);
    });
  }

  private async write({ athlete, link, tx }: Coached, draft: Draft): Promise<Comment> {
    const createdAt = new Date(this.clock.nowMs()).toISOString();
    const data = { ...draft, athleteId: athlete.id, authorId: link.coachId, createdAt };
    await this.store.save(athlete.id, [{ collection: 'comment', data }], { tx });
    return data;
  }

  private async find<C extends Collection>(
    { athlete, tx }: Coached,
    collection: C,
    id: string,
  ): Promise<RecordOf<C>> {
    const record = await this.store.get(athlete.id, collection, id, tx);
    if (!record) throw new ApiError(404, 'not_found', 'The athlete no longer has this.');
    return record;
  }
}
