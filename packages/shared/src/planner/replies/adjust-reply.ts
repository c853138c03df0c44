import { findExercise } from '../../exercises';
import type { Workout } from '../../records';
import { isEnduranceSport, isWorkStep, workoutTotals } from '../../workout';
import { MINUTES_RANGE, type Style } from '../brief';
import { clamp, nearestFive } from '../numbers';
import { reviseOutsideChat } from '../reading';
import type { Trainee } from '../trainee';
import { trainingReply } from './training-reply';
import { said, type Reply } from './wording';

const STYLE_OF_ZONE: readonly (Style | undefined)[] = [
  undefined,
  'recovery',
  'easy',
  'tempo',
  'threshold',
  'intervals',
];

const workOf = ({ blocks }: Workout): Workout['blocks'][number]['steps'] =>
  blocks.flatMap(({ steps }) => steps).filter(isWorkStep);

/** Offers another version of today's workout. The calendar is never changed from the chat. */
export function adjustReply(text: string, trainee: Trainee): Reply {
  const { athlete, today, planned } = trainee;
  const workout = planned.find(
    ({ date, status }) => date === today && (status === 'planned' || status === 'adapted'),
  )?.templateSnapshot;
  if (!workout)
    return said(
      ['Nothing is planned for today, so there is nothing to change. Shall I write something?'],
      ['Easy 30 min workout', '20 min mobility', 'Plan my week'],
    );

  const minutes = clamp(
    nearestFive(workoutTotals(workout, athlete).durationSec / 60),
    MINUTES_RANGE.min,
    MINUTES_RANGE.max,
  );
  const lifts = workOf(workout).flatMap(({ exerciseId }) => findExercise(exerciseId) ?? []);
  const hasLegs = lifts.some(
    ({ pattern }) => pattern === 'squat' || pattern === 'hinge' || pattern === 'lunge',
  );
  const hasArms = lifts.some(({ pattern }) => pattern === 'push' || pattern === 'pull');
  const isGym = workout.sport === 'gym';
  const was = {
    scope: 'workout' as const,
    sports: [workout.sport],
    minutes,
    style: isEnduranceSport(workout.sport)
      ? STYLE_OF_ZONE[Math.max(0, ...workOf(workout).map(({ zone = 0 }) => zone))]
      : undefined,
    focus: isGym
      ? [hasLegs === hasArms ? ('full' as const) : hasLegs ? ('lower' as const) : ('upper' as const)]
      : undefined,
    include: isGym ? [...new Set(lifts.map(({ id }) => id))].slice(0, 8) : undefined,
  };
  const asked = reviseOutsideChat(text, athlete, today, { brief: was, minutes, daysPerWeek: 1, sports: [] });
  const isUnsaid =
    asked.minutes === minutes && asked.effort === undefined && !(asked.equipment ?? asked.avoid);
  const brief =
    isUnsaid || (asked.effort ?? 0) < 0
      ? {
          ...asked,
          effort: -1,
          minutes: Math.min(
            asked.minutes ?? minutes,
            Math.max(MINUTES_RANGE.min, nearestFive(minutes * 0.75)),
          ),
        }
      : asked;
  const reply = trainingReply(
    { ...brief, scope: 'workout' },
    trainee,
    isUnsaid ? ['you want it easier'] : [],
  );
  return {
    ...reply,
    text: `In place of ${workout.title}: ${reply.text}\n\nThe original stays on your calendar. Skip it there if you take this one.`,
  };
}
