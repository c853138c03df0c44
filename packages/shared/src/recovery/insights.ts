import { z } from 'zod';
import { shiftDate } from '../units';
import { MONTH_DAYS, readingsOf, valuesIn, WEEK_DAYS, type RecoveryLog, type Signal } from './days';
import { loadBalanceOf } from './readiness';
import { averageOf, BASELINE_READINGS } from './score';

/** The last 7 days against the usual, both as daily means. */
export const insightSchema = z.object({
  about: z.enum(['sleepMin', 'hrvMs', 'restingHr', 'load']),
  trend: z.enum(['up', 'level', 'down']),
  recent: z.number(),
  usual: z.number(),
});
export type Insight = z.infer<typeof insightSchema>;

/** A smaller change than this share of the usual is noise. */
const NOTABLE_SHARE: Record<Insight['about'], number> = {
  sleepMin: 0.05,
  hrvMs: 0.05,
  restingHr: 0.04,
  load: 0.2,
};

function compared(about: Insight['about'], recent: number, usual: number): Insight {
  const share = recent / usual - 1;
  const trend = Math.abs(share) < NOTABLE_SHARE[about] ? 'level' : share > 0 ? 'up' : 'down';
  return { about, trend, recent, usual };
}

function signalInsight({ metrics, today }: RecoveryLog, signal: Signal): Insight | undefined {
  const week = readingsOf(metrics, signal, today, WEEK_DAYS);
  const before = readingsOf(metrics, signal, shiftDate(today, -WEEK_DAYS), MONTH_DAYS - WEEK_DAYS);
  for (const { series } of week) {
    const [recent, usual] = [week, before].map((readings) => {
      const values = valuesIn(readings, series);
      return values.length >= BASELINE_READINGS ? averageOf(values) : undefined;
    });
    if (recent && usual) return compared(signal, recent, usual);
  }
  return undefined;
}

/** Only what there is enough data to say. */
export function insightsOf(log: RecoveryLog): Insight[] {
  const load = loadBalanceOf(log);
  return [
    ...(['sleepMin', 'hrvMs', 'restingHr'] as const).flatMap((signal) => signalInsight(log, signal) ?? []),
    ...(load ? [compared('load', load.acute, load.chronic)] : []),
  ];
}
