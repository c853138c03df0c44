import type { DayMark } from '@multisport/shared/coaching';
import type { IconName } from '@/components/ui';
import { ADHERENCE_MARKS, adherenceName } from '@/features/log';
import { coachingText as t } from '@/i18n/en/coaching';
import type { Tone } from '@/theme';

export const MARKS: Record<DayMark, { icon: IconName; tone: Tone }> = {
  ...ADHERENCE_MARKS,
  unplanned: { icon: 'plus-circle', tone: 'softInk' },
  missed: { icon: 'close-circle', tone: 'bad' },
  skipped: { icon: 'skip-next-circle', tone: 'caution' },
  unsynced: { icon: 'cloud-question-outline', tone: 'faintInk' },
  planned: { icon: 'circle-outline', tone: 'faintInk' },
  rest: { icon: 'minus', tone: 'faintInk' },
};

export const markName = (mark: DayMark): string =>
  mark === 'onPlan' || mark === 'partial' || mark === 'over' ? adherenceName(mark) : t(mark);
