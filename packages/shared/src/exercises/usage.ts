import type { Lap, Session, SetLog } from '../records';
import { BUILT_IN_EXERCISES } from './catalog';
import type { ExerciseFacts } from './facts';

type Logged = Pick<Session, 'setsLogged' | 'laps'>;

/** They open the list until the user has a history of their own. */
const STAPLES = new Set(
  'back-squat deadlift romanian-deadlift bench-press overhead-press barbell-row dumbbell-bench-press lateral-raise dumbbell-curl push-up pull-up lunge burpee lat-pulldown triceps-pushdown leg-press kettlebell-swing power-clean thruster row-erg wall-ball plank'.split(
    ' ',
  ),
);

export interface ExerciseEntry<Source> {
  session: Source;
  sets: SetLog[];
  /** Strokes and ergs are logged as laps. */
  laps: Lap[];
}

/** What each Session holds of one exercise, in the Sessions' order. */
export function entriesOfExercise<Source extends Logged>(
  exerciseId: string,
  sessions: readonly Source[],
): ExerciseEntry<Source>[] {
  const isIt = (entry: SetLog | Lap): boolean => entry.exerciseId === exerciseId;
  return sessions
    .map((session) => ({
      session,
      sets: session.setsLogged.filter(isIt),
      laps: session.laps?.filter(isIt) ?? [],
    }))
    .filter(({ sets, laps }) => sets.length + laps.length > 0);
}

/** By exercise id, the number of Sessions that have it. */
export function countSessionsByExercise(sessions: readonly Logged[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { setsLogged, laps = [] } of sessions) {
    for (const id of new Set([...setsLogged, ...laps].map((entry) => entry.exerciseId))) {
      if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/** The user's exercises and the built-in ones: those that suit `sport` first, then the most used, then those made for it, then staples. */
export function orderLibrary(
  custom: readonly ExerciseFacts[],
  sessionCounts: ReadonlyMap<string, number>,
  sport?: Session['sport'],
): ExerciseFacts[] {
  const byName = custom
    .map((exercise) => ({ exercise, name: exercise.name.toLowerCase() }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  return [...byName.map(({ exercise }) => exercise), ...BUILT_IN_EXERCISES]
    .map((exercise, position) => ({
      exercise,
      position,
      suits: sport && exercise.sports.includes(sport) ? 1 : 0,
      isMadeFor: sport && exercise.sports[0] === sport ? 1 : 0,
      isFamiliar: position < custom.length || STAPLES.has(exercise.id) ? 1 : 0,
      uses: sessionCounts.get(exercise.id) ?? 0,
    }))
    .sort(
      (a, b) =>
        b.suits - a.suits ||
        b.uses - a.uses ||
        b.isMadeFor - a.isMadeFor ||
        b.isFamiliar - a.isFamiliar ||
        a.position - b.position,
    )
    .map(({ exercise }) => exercise);
}
