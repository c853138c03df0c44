import { sessionDate } from '../training';
import { shiftDate, type LocalDate } from '../units';
import { WEEK_DAYS, type RecoveryLog } from './days';

/** Today and the 7 days before it, for a language model. Field by field, so that no name, note or position reaches it. */
export function recoveryWeekFacts({ athlete, today, metrics, sessions }: RecoveryLog): {
  dailyMetrics: object[];
  sessions: object[];
} {
  const isInWeek = ({ date }: { date: LocalDate }): boolean =>
    date <= today && date >= shiftDate(today, -WEEK_DAYS);
  return {
    dailyMetrics: metrics
      .filter(isInWeek)
      .map(({ date, source, hrvMs, restingHr, sleepMin, sleepScore, readiness }) => ({
        date,
        source,
        hrvMs,
        restingHr,
        sleepMin,
        sleepScore,
        readiness,
      })),
    sessions: sessions
      .map((session) => {
        const { sport, durationSec, distanceM, avgHr, rpe, loadScore } = session;
        return {
          date: sessionDate(session, athlete.timeZone),
          sport,
          minutes: Math.round(durationSec / 60),
          distanceM,
          avgHr,
          rpe,
          loadScore,
        };
      })
      .filter(isInWeek),
  };
}
