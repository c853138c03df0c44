import type { ReactNode } from 'react';
import { useAllows } from '@/features/billing';
import { InsightList } from '@/features/recovery';
import { useInsights } from '../data/queries';

/** For a Pro coach, once the athlete has enough data. */
export function AthleteInsights({ athleteId }: { athleteId: string }): ReactNode {
  const isPro = useAllows('insights');
  const { data } = useInsights(athleteId, isPro);
  return isPro && data ? <InsightList insights={data} /> : null;
}
