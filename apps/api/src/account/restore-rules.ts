import type { RecordOf, RestoredCollection, User } from '@multisport/shared/records';
import { NIL } from 'uuid';
import { metricIdOf } from '../connections/source-data';

export interface Parties {
  exporterId: string;
  importerId: string;
}

/** The server's to set, and consents, which were given to another coach or another server's language model. */
const ACCOUNT_BOUND: readonly string[] = [
  'id',
  'email',
  'tier',
  'trialEndsAt',
  'createdAt',
  'allowsLanguageModel',
  'sharesMeasurements',
] satisfies (keyof User)[];

/** An account that already has training keeps its own answers, so an old export cannot set its thresholds back. */
export function restoredProfile(present: User, exported: User, hasTraining: boolean): User {
  const carried = Object.fromEntries(
    Object.entries(exported).filter(([field]) => !ACCOUNT_BOUND.includes(field)),
  );
  const [weaker, stronger]: Partial<User>[] = hasTraining ? [carried, present] : [present, carried];
  const profile = { ...present, ...weaker, ...stronger };
  // Each lift is an answer of its own.
  return profile.liftMaxes
    ? { ...profile, liftMaxes: { ...weaker?.liftMaxes, ...stronger?.liftMaxes } }
    : profile;
}

type Rule<C extends RestoredCollection> = (record: RecordOf<C>, parties: Parties) => RecordOf<C> | undefined;

/** Anyone can edit a ZIP, so nothing in one may speak for a coach. A rule that gives nothing leaves the record out. */
const RULES: { [C in RestoredCollection]?: Rule<C> } = {
  plannedWorkout: (plan) => ({ ...plan, assignedBy: undefined }),
  comment: (comment, { importerId }) =>
    comment.authorId === importerId ? comment : { ...comment, authorId: NIL },
  // A coach's chat about an athlete ends with their link.
  chatMessage: (message) => (message.athleteId ? undefined : message),
  // Under the id that a reconnected source will use, so that it updates the day and adds no second one.
  dailyMetric: (metric, { exporterId, importerId }) =>
    metric.id === metricIdOf(exporterId, metric.source, metric.date)
      ? { ...metric, id: metricIdOf(importerId, metric.source, metric.date) }
      : metric,
};

export function restoredRecord<C extends RestoredCollection>(
  collection: C,
  record: RecordOf<C>,
  parties: Parties,
): RecordOf<C> | undefined {
  const rule: Rule<C> | undefined = RULES[collection];
  return rule ? rule(record, parties) : record;
}
