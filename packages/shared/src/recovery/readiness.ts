import { sessionDate } from '../training';
import { daysBetween, shiftDate } from '../units';
import {
  dailyLoads,
  LOG_DAYS,
  MONTH_DAYS,
  readingsOf,
  valuesIn,
  WEEK_DAYS,
  type Reading,
  type RecoveryLog,
} from './days';
import { averageOf, BASELINE_READINGS, readinessScore, type ReadinessScore } from './score';

export interface Readiness extends ReadinessScore {
  hrv?: Reading & { baselineMs: number[]; usualMs?: number };
  sleep?: Reading;
  /** Daily means that end yesterday. Absent until the log is 28 days old. */
  load?: { acute: number; chronic: number };
}

function hrvOf({ metrics, today }: RecoveryLog): Readiness['hrv'] {
  const week = readingsOf(metrics, 'hrvMs', shiftDate(today, -1), WEEK_DAYS);
  const candidates = readingsOf(metrics, 'hrvMs', today, 1).map((reading) => {
    const baselineMs = valuesIn(week, reading.series);
    return { ...reading, baselineMs, usualMs: averageOf(baselineMs) };
  });
  return candidates.find(({ baselineMs }) => baselineMs.length >= BASELINE_READINGS) ?? candidates[0];
}

export function loadBalanceOf(log: RecoveryLog): Readiness['load'] {
  const hasMonth = log.sessions.some((session) => {
    const ageDays = daysBetween(sessionDate(session, log.athlete.timeZone), log.today);
    return ageDays >= MONTH_DAYS && ageDays <= LOG_DAYS;
  });
  const loads = dailyLoads(log, shiftDate(log.today, -1), MONTH_DAYS).map(({ load }) => load);
  const chronic = averageOf(loads);
  return hasMonth && chronic ? { acute: averageOf(loads.slice(-WEEK_DAYS)) ?? 0, chronic } : undefined;
}

/** Today's score, with the readings that went into it. */
export function readinessOf(log: RecoveryLog): Readiness {
  const hrv = hrvOf(log);
  const [sleep] = readingsOf(log.metrics, 'sleepMin', log.today, 1);
  const load = loadBalanceOf(log);
  const scored = readinessScore({
    hrvMs: hrv?.value,
    hrvBaselineMs: hrv?.baselineMs,
    sleepMin: sleep?.value,
    acuteDailyLoad: load?.acute,
    chronicDailyLoad: load?.chronic,
  });
  return { ...scored, hrv, sleep, load };
}
