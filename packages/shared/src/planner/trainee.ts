import type { Athlete, DailyMetric, Goal, PlannedWorkout, Session, Sport } from '../records';
import { sessionDate } from '../training';
import { daysBetween, shiftDate, type LocalDate } from '../units';

/** How far back the planner looks. Callers need not load more. */
export const HISTORY_DAYS = 84;
const RECENT_DAYS = 28;
const BREAK_DAYS = 14;

/** Everything that is known of the person being planned for. */
export interface Trainee {
  athlete: Athlete;
  today: LocalDate;
  sessions: readonly Session[];
  planned: readonly PlannedWorkout[];
  goals: readonly Goal[];
  /** A Pro athlete's last 7 days. */
  dailyMetrics?: readonly DailyMetric[];
}

export function sessionsBetween({ sessions, athlete }: Trainee, from: LocalDate, to: LocalDate): Session[] {
  return sessions.filter((session) => {
    const date = sessionDate(session, athlete.timeZone);
    return date >= from && date <= to;
  });
}

export interface Habit {
  weeklyMin: number;
  longestMin: number;
  timesPerWeek: number;
}

export interface Habits {
  /** Only the sports done at least twice lately: one Session is not a habit. */
  bySport: Partial<Record<Sport, Habit>>;
  /** Unknown until the log spans two weeks. */
  daysPerWeek: number | undefined;
  /** There is a log, but nothing in it for two weeks. */
  isReturning: boolean;
}

/** What the athlete has really been doing, over the last four weeks or as much of them as the log covers. */
export function habitsOf(trainee: Trainee): Habits {
  const { today, athlete } = trainee;
  const dateOf = (session: Session): LocalDate => sessionDate(session, athlete.timeZone);
  const ages = trainee.sessions
    .map((session) => daysBetween(dateOf(session), today))
    .filter((age) => age >= 0);
  // Today is not over, so an empty today must not shorten the four weeks.
  const lastDay = ages.includes(0) ? today : shiftDate(today, -1);
  const recent = sessionsBetween(trainee, shiftDate(lastDay, 1 - RECENT_DAYS), lastDay);
  const weeks = Math.min(RECENT_DAYS / 7, Math.ceil(Math.max(1, ...ages) / 7));

  const minutesBySport = new Map<Sport, number[]>();
  for (const session of recent) {
    for (const { sport, durationSec } of session.legs?.length ? session.legs : [session]) {
      if (sport !== 'transition')
        minutesBySport.set(sport, [...(minutesBySport.get(sport) ?? []), durationSec / 60]);
    }
  }
  const bySport: Habits['bySport'] = {};
  for (const [sport, minutes] of minutesBySport) {
    if (minutes.length < 2) continue;
    const weeklyMin = minutes.reduce((sum, value) => sum + value) / weeks;
    bySport[sport] = { weeklyMin, longestMin: Math.max(...minutes), timesPerWeek: minutes.length / weeks };
  }
  return {
    bySport,
    daysPerWeek: weeks >= 2 && recent.length >= 3 ? new Set(recent.map(dateOf)).size / weeks : undefined,
    isReturning: ages.length > 0 && Math.min(...ages) > BREAK_DAYS,
  };
}
