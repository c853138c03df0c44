import { matchExerciseName } from '@multisport/shared/exercises';
import { areDeviceCopies, isMoreDetailed, mergeDeviceCopies, overlapShare } from '@multisport/shared/merging';
import type { Exercise, Route, Session, SetLog, User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { shiftDate, type LocalDate } from '@multisport/shared/units';
import { isDeepStrictEqual } from 'node:util';
import { v5 } from 'uuid';
import type { NamedSet } from './device-activity';
import type { SessionDraft } from './draft-session';
import type { Arrival } from './tables';

/** A provider's sync never brings back a deleted Session. Uploading its file again does. */
export type Origin = 'provider' | 'upload';

/** What some arrivals change. */
export interface Changes {
  added: Map<string, Session>;
  /** Stored Sessions that took in a copy. `after` is absent on a leg that its whole race replaced. */
  merged: Map<string, { before: Session; after?: Session }>;
  duplicates: number;
  exercises: Exercise[];
  routes: Route[];
  arrivals: Arrival[];
}

export const datesAround = (date: LocalDate): LocalDate[] => [shiftDate(date, -1), date, shiftDate(date, 1)];
const keyOf = ({ provider, externalId }: Pick<Arrival, 'provider' | 'externalId'>): string =>
  `${provider}/${externalId}`;

/** Decides what becomes of device activities, given what the athlete has. It reads and writes nothing itself. */
export class Intake {
  private readonly sessions = new Map<string, Session | undefined>();
  private readonly idsByDate = new Map<LocalDate, Set<string>>();
  private readonly arrivals = new Map<string, Arrival>();
  private readonly exerciseIds = new Map<string, string>();

  constructor(
    private readonly user: User,
    private readonly origin: Origin,
    private readonly ownExercises: Exercise[],
  ) {}

  /** Tells it what is stored around the drafts. What it has decided itself stands. */
  learn(sessions: readonly Session[], arrivals: readonly Arrival[]): void {
    for (const session of sessions) if (!this.sessions.has(session.id)) this.hold(session);
    for (const arrival of arrivals)
      if (!this.arrivals.has(keyOf(arrival))) this.arrivals.set(keyOf(arrival), arrival);
  }

  take(drafts: readonly SessionDraft[]): Changes {
    const changes: Changes = {
      added: new Map(),
      merged: new Map(),
      duplicates: 0,
      exercises: [],
      routes: [],
      arrivals: [],
    };
    for (const draft of drafts) {
      const sessionId = this.takeOne(draft, changes);
      const { provider, externalId, sport, startAt, durationSec, elapsedSec = durationSec } = draft.session;
      const arrival = {
        ownerId: this.user.id,
        provider,
        externalId,
        sessionId,
        sport,
        startMs: Date.parse(startAt),
        elapsedSec,
      };
      if (this.arrivals.get(keyOf(arrival))?.sessionId === sessionId) continue;
      this.arrivals.set(keyOf(arrival), arrival);
      changes.arrivals.push(arrival);
    }
    return changes;
  }

  /** Gives the id of the Session that stands for the draft, which may be a deleted one. */
  private takeOne(draft: SessionDraft, changes: Changes): string {
    const earlier = this.arrivals.get(keyOf(draft.session));
    const same = earlier && this.sessions.get(earlier.sessionId);
    const [stored, ...others] = same ? [same] : this.copiesOf(draft);
    const deleted = stored || this.origin === 'upload' ? undefined : (earlier ?? this.deletedCopyOf(draft));
    if (stored || deleted) changes.duplicates += 1;
    if (deleted) return deleted.sessionId;

    const id = this.stableId(keyOf(draft.session));
    const routeId = draft.points.length > 0 ? this.stableId(JSON.stringify(draft.session)) : undefined;
    const bare: Session = { ...draft.session, id, athleteId: this.user.id, setsLogged: [], routeId };
    // A repeat must not put back a note or a set that the athlete has removed.
    if (same && !isMoreDetailed(bare, same)) return same.id;

    let session = { ...bare, setsLogged: this.setLogsOf(draft.sets, changes) };
    if (stored) {
      const legs = session.legs ? others : [];
      session = [session, ...legs].reduce((kept, copy) => mergeDeviceCopies(kept, copy, this.user), stored);
      for (const leg of legs) this.replace(leg, undefined, changes);
      if (!isDeepStrictEqual(session, stored)) this.replace(stored, session, changes);
    } else changes.added.set(id, this.hold(session));
    if (routeId && session.routeId === routeId && routeId !== stored?.routeId)
      changes.routes.push({ id: routeId, sessionId: session.id, points: draft.points });
    return session.id;
  }

  /** The closest first. */
  private copiesOf({ session }: SessionDraft): Session[] {
    return datesAround(sessionDate(session))
      .flatMap((date) => [...(this.idsByDate.get(date) ?? [])])
      .flatMap((id) => this.sessions.get(id) ?? [])
      .filter((stored) => stored.source === 'device')
      .filter(
        (stored) =>
          areDeviceCopies(stored, session) ||
          (stored.provider === session.provider && stored.externalId === session.externalId),
      )
      .sort((a, b) => overlapShare(b, session) - overlapShare(a, session));
  }

  private deletedCopyOf({ session }: SessionDraft): Arrival | undefined {
    return [...this.arrivals.values()].find(
      ({ sessionId, startMs, elapsedSec, ...source }) =>
        !this.sessions.get(sessionId) &&
        areDeviceCopies(
          { ...source, startAt: new Date(startMs).toISOString(), durationSec: elapsedSec },
          session,
        ),
    );
  }

  private hold(session: Session): Session {
    const date = sessionDate(session);
    this.sessions.set(session.id, session);
    this.idsByDate.set(date, (this.idsByDate.get(date) ?? new Set<string>()).add(session.id));
    return session;
  }

  private replace(before: Session, after: Session | undefined, changes: Changes): void {
    this.idsByDate.get(sessionDate(before))?.delete(before.id);
    if (after) this.hold(after);
    else this.sessions.set(before.id, undefined);
    if (!changes.added.has(before.id))
      changes.merged.set(before.id, { before: changes.merged.get(before.id)?.before ?? before, after });
    else if (after) changes.added.set(before.id, after);
    else changes.added.delete(before.id);
  }

  private setLogsOf(sets: readonly NamedSet[], changes: Changes): SetLog[] {
    const counts = new Map<string, number>();
    return sets.map(({ exerciseName, restTakenSec = 0, ...set }) => {
      const exerciseId =
        this.exerciseIds.get(exerciseName) ?? this.findOrMakeExercise(exerciseName, set, changes);
      const setNo = (counts.get(exerciseId) ?? 0) + 1;
      this.exerciseIds.set(exerciseName, exerciseId);
      counts.set(exerciseId, setNo);
      return { exerciseId, setNo, restTakenSec, ...set };
    });
  }

  private findOrMakeExercise(name: string, set: Omit<NamedSet, 'exerciseName'>, changes: Changes): string {
    const id = this.stableId(`exercise/${name.toLowerCase()}`);
    // By id too, since the athlete may have renamed what an earlier import made.
    const known =
      this.ownExercises.find((own) => own.id === id) ?? matchExerciseName(name, this.ownExercises);
    if (known) return known.id;
    const measure =
      set.reps === 0 && set.distanceM ? 'distance' : set.reps === 0 && set.durationSec ? 'time' : 'loadReps';
    const blank = { muscleGroups: [], equipment: [], imageUrls: [], instructions: '', formCues: [] };
    const exercise: Exercise = { id, ownerId: this.user.id, name, sports: ['gym'], measure, ...blank };
    this.ownExercises.push(exercise);
    changes.exercises.push(exercise);
    return id;
  }

  private stableId(name: string): string {
    return v5(`${this.user.id}/${name}`, v5.URL);
  }
}
