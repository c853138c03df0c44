import { readGoalMetric } from '../../goals';
import { daysBetween } from '../../units';
import { nextRace } from '../../weeks';
import { PLAN_WEEKS_MAX, type Brief } from '../brief';
import { RACE_IDS, RACES } from '../races';
import type { Trainee } from '../trainee';
import { settingFor } from '../workouts';
import { planReply } from './plan-reply';
import { dayWords, type Reply } from './wording';
import { workoutReply } from './workout-reply';

/** Fills what a request left open from the athlete's Goals: the next race, and the lifts that they want to raise. */
function withGoals(brief: Brief, { goals, today, athlete }: Trainee, notes: string[]): Brief {
  const active = goals.filter(({ status }) => status === 'active');
  const filled = { ...brief };
  const lifts = active.flatMap(({ metric }) => {
    const goal = readGoalMetric(metric);
    return goal.kind === 'mark' && goal.mark === 'estimatedMax' ? goal.subject : [];
  });
  const liftsWeights = (brief.sports ?? athlete.sports)?.includes('gym');
  if (lifts.length > 0 && liftsWeights && !brief.include && brief.scope !== 'workout') {
    filled.include = lifts.slice(0, 4);
    notes.push('the lifts in your goals come first');
  }

  const next = brief.race
    ? nextRace(
        active.filter(({ metric }) => metric === `race:${brief.race}`),
        today,
      )
    : nextRace(active, today, brief.sports?.[0]);
  const race = RACE_IDS.find((id) => id === next?.raceId);
  const isOpen =
    brief.scope === 'plan' &&
    !brief.weeks &&
    !brief.raceDate &&
    !brief.avoidSports?.includes(race ? RACES[race].sport : 'run') &&
    (brief.race !== undefined || !(brief.aim ?? brief.focus));
  if (!next || !race || !isOpen || daysBetween(today, next.goal.dueDate) > 7 * PLAN_WEEKS_MAX) return filled;
  notes.push(`this is for the ${RACES[race].name} in your goals, on ${dayWords(next.goal.dueDate, today)}`);
  return {
    goalSec: next.goal.target >= 600 && next.goal.target <= 72_000 ? Math.round(next.goal.target) : undefined,
    ...filled,
    race,
    raceDate: next.goal.dueDate,
  };
}

/** Writes what a brief asks for. `notes` are assumptions already made in reading it. */
export function trainingReply(asked: Brief, trainee: Trainee, notes: readonly string[] = []): Reply {
  const scope =
    asked.scope ?? ((asked.race ?? asked.weeks) ? 'plan' : asked.daysPerWeek ? 'week' : 'workout');
  const isCurrent = (date: string | undefined): string | undefined =>
    date && date >= trainee.today ? date : undefined;
  const allNotes = [...notes];
  const brief = withGoals(
    { ...asked, scope, date: isCurrent(asked.date), raceDate: isCurrent(asked.raceDate) },
    trainee,
    allNotes,
  );
  return (scope === 'workout' ? workoutReply : planReply)(settingFor(brief, trainee), trainee, allNotes);
}
