import type { Athlete, Workout } from '@multisport/shared/records';
import { missingSettings, targetOf } from '@multisport/shared/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { thresholdsText as t } from '@/i18n/en/thresholds';
import { useUser } from '@/store';

/** Offers the settings that a workout's targets need. It never stands in the way. A coach is only told what is missing. */
export function ThresholdPrompt({ workout, coached }: { workout: Workout; coached?: Athlete }): ReactNode {
  const user = useUser();
  const names = missingSettings(workout, coached ?? user).map((setting) => t(`missing_${setting}`));
  const last = names.at(-1);
  if (!last) return null;

  const open = (): void => {
    const steps = workout.blocks.flatMap((block) => block.steps);
    const lifts = steps.filter((step) => targetOf(step, 'pct1rm') ?? targetOf(step, 'pctTm'));
    const ids = [...new Set(lifts.map((step) => step.exerciseId))].join();
    router.push({ pathname: '/zones', params: ids ? { lifts: ids } : {} });
  };
  const settings = names.length > 1 ? t('both', { first: names.slice(0, -1).join(', '), last }) : last;
  if (coached)
    return <Notice icon="speedometer" text={t('unsetBy', { name: coached.displayName, settings })} />;
  return (
    <Notice icon="speedometer" text={t('prompt', { settings })} action={{ label: t('set'), onPress: open }} />
  );
}
