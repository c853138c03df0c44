import type { StepReview } from '@multisport/shared/review';
import type { IconName } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import type { Tone } from '@/theme';

export interface OutcomeMark {
  icon: IconName;
  tone: Tone;
  name: string;
}

export function outcomeMark({ outcome, isDone, isWork, target, held }: StepReview): OutcomeMark {
  if (outcome === 'skipped')
    return { icon: 'close-circle-outline', tone: isWork ? 'bad' : 'faintInk', name: t('skipped') };
  if (outcome === 'met') return { icon: 'check-circle', tone: isWork ? 'good' : 'faintInk', name: t('met') };
  const tone = isWork ? 'caution' : 'faintInk';
  // Of a pace, "under" could be read either way.
  const pace =
    target?.kind === 'secPerM' && held !== undefined
      ? { isFast: held < target.low, isSlow: held > target.high }
      : undefined;
  if (outcome === 'over')
    return { icon: 'arrow-up-circle-outline', tone, name: t(pace?.isFast ? 'faster' : 'overTarget') };
  return {
    icon: 'arrow-down-circle-outline',
    tone,
    name: t(isWork && !isDone ? 'notCounted' : pace?.isSlow ? 'slower' : 'under'),
  };
}
