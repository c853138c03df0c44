import { nameOf } from '@multisport/shared/coaching';
import { answer, type Reply, type Request, type Trainee } from '@multisport/shared/planner';
import type { ChatMessage, ChatRequest, User } from '@multisport/shared/records';
import { shiftDate, weekStartOf } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { CoachLinks } from '../coaching/links';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../sync/record-store';

export interface Subject {
  /** Absent when the message is about its writer. */
  athlete?: User;
  /** The message with the athlete's name turned into the first person, as the planner reads it. */
  content: string;
}

/** "For Maya" or "Maya's". A bare name is not enough, since Will and May are also words. */
function mentionOf(name: string): RegExp {
  const literal = name.replace(/[^\p{L}\p{N} ]/gu, '.');
  return new RegExp(`\\bfor ${literal}(?![\\p{L}'’])|(?<!\\p{L})${literal}['’]s\\b`, 'iu');
}

const inFirstPerson = (content: string, name: string): string =>
  content.replace(mentionOf(name), (mention) => (/['’]s$/i.test(mention) ? 'my' : ''));

/** A coach's questions about the athletes on their roster. */
@Injectable()
export class CoachedAthletes {
  constructor(
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(RecordStore) private readonly store: RecordStore,
  ) {
    links.onEnd(async ({ coachId, athleteId }, tx) => {
      const about = await store.list(coachId, 'chatMessage', {
        where: sql`data ->> 'athleteId' = ${athleteId}`,
        tx,
      });
      await store.save(
        coachId,
        about.map(({ id }) => ({ collection: 'chatMessage', id, deleted: true })),
        { tx },
      );
    });
  }

  /** The athlete that the message names, else the one that the request gives. */
  async subjectOf(coach: User, { content, athleteId }: ChatRequest): Promise<Subject> {
    const ids =
      coach.role === 'coach' ? (await this.links.ofCoach(coach.id)).map((link) => link.athleteId) : [];
    const roster = ids.length > 0 ? await this.store.list(ids, 'user') : [];
    for (const calledBy of [nameOf, (athlete: User) => nameOf(athlete).split(' ')[0] ?? '']) {
      const named = roster.filter((athlete) => mentionOf(calledBy(athlete)).test(content));
      const athlete = named.length === 1 ? named[0] : named.find(({ id }) => id === athleteId);
      if (athlete) return { athlete, content: inFirstPerson(content, calledBy(athlete)) };
      if (named.length > 1)
        throw new ApiError(
          400,
          'ambiguous_athlete',
          `Name one athlete in full: ${named.map(nameOf).join(', ')}.`,
        );
    }
    return {
      athlete: athleteId ? (await this.links.require(coach.id, athleteId)).athlete : undefined,
      content,
    };
  }

  /** Call with the coach locked, so that nothing is stored after the link's end has erased the rest. */
  async requireLink({ userId, athleteId }: ChatMessage, tx: Db): Promise<void> {
    if (athleteId) await this.links.require(userId, athleteId, tx);
  }
}

/** Always by the built-in coach: an athlete's data never goes to a language model on someone else's word. */
export function replyAbout(
  athlete: User,
  coachId: string,
  asked: Request,
  trainee: Trainee,
): Reply & Pick<ChatMessage, 'athlete'> {
  const nextWeek = shiftDate(weekStartOf(trainee.today, athlete.weekStartsOn), 7);
  const plansAhead =
    asked.kind === 'training' && asked.brief.scope !== undefined && asked.brief.scope !== 'workout';
  // The draft takes the place of what this coach has assigned, so only the athlete's own workouts are planned around.
  const reply = plansAhead
    ? answer(
        { ...asked, brief: { ...asked.brief, date: asked.brief.date ?? nextWeek } },
        { ...trainee, planned: trainee.planned.filter(({ assignedBy }) => assignedBy !== coachId) },
      )
    : answer(asked, trainee);
  const { experience, division, maxHr, thresholdPaceSecPerKm, ftpW, cssSecPer100m } = athlete;
  return {
    ...reply,
    plan:
      reply.plan?.weeks.length === 1
        ? { ...reply.plan, title: `${nameOf(athlete).slice(0, 100)}’s week` }
        : reply.plan,
    text: `Written for ${nameOf(athlete)}, from their profile and log.\n\n${reply.text}`,
    athlete: {
      displayName: nameOf(athlete),
      experience,
      division,
      maxHr,
      thresholdPaceSecPerKm,
      ftpW,
      cssSecPer100m,
    },
  };
}
