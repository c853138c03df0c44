import type { ListedSession } from '@multisport/shared/logbook';
import type { Athlete, BlockResult, Session } from '@multisport/shared/records';
import type { Adherence, MainMeasure, VerdictPart } from '@multisport/shared/review';
import { sessionSecPerM } from '@multisport/shared/training';
import {
  distanceQuantity,
  durationQuantity,
  formatDistance,
  paceQuantity,
  quantityText,
  type DistanceContext,
  type Quantity,
} from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { IconName } from '@/components/ui';
import { scoreQuantity } from '@/features/progress';
import { joinParts } from '@/features/workout-view';
import { sessionText as t } from '@/i18n/en/session';
import type { Tone } from '@/theme';

export const ADHERENCE_MARKS: Record<Adherence, { icon: IconName; tone: Tone }> = {
  onPlan: { icon: 'check-circle', tone: 'good' },
  partial: { icon: 'circle-half-full', tone: 'caution' },
  over: { icon: 'arrow-up-circle', tone: 'caution' },
};

export const adherenceName = (adherence: Adherence): string => t(adherence);

/** An activity outside the eight sports goes by the device's name for it: `indoor_rowing` reads `Indoor rowing`. */
export function sessionTitle({
  title,
  sport,
  activityType = '',
}: Pick<Session, 'title' | 'sport' | 'activityType'>): string {
  const words =
    sport === 'functional'
      ? activityType
          .replace(/([a-z])([A-Z])/g, '$1 $2')
          .replace(/[_/]+/g, ' ')
          .toLowerCase()
      : '';
  return title?.trim() || words.replace(/^./, (first) => first.toUpperCase()) || t(`untitled_${sport}`);
}

/** `4:32 Rx`, `18+7 scaled`. */
export function scoreText(result: BlockResult, athlete: Athlete): string {
  const score = quantityText(scoreQuantity(result, athlete));
  return result.rx === undefined ? score : t(result.rx ? 'rx' : 'scaled', { score });
}

/** What a list says of a Session besides its time: `10 km · 5:02 /km`, `15 sets`, `4:32 Rx`. */
export function sessionLine(session: ListedSession, athlete: Athlete): string {
  const { sport, pool, distanceM, results = [], setsLogged = [] } = session;
  const context = { sport, pool, units: athlete.units };
  // A swim's pace leaves out the rests, which a summary has no laps to tell.
  const isPaceKnown = sport !== 'swim' || session.setsLogged !== undefined;
  const secPerM = isEnduranceSport(sport) && isPaceKnown && sessionSecPerM(session);
  const result = sport === 'crossfit' || sport === 'functional' ? results[0] : undefined;
  if (result) return scoreText(result, athlete);
  return joinParts(
    distanceM && formatDistance(distanceM, context),
    secPerM && quantityText(paceQuantity(secPerM, context)),
    setsLogged.length > 0 && t('sets', { count: setsLogged.length }),
  );
}

export function measureQuantity(
  kind: MainMeasure['kind'],
  amount: number,
  context: DistanceContext,
): Quantity {
  if (kind === 'sets') return { value: String(amount), unit: '' };
  return kind === 'time' ? durationQuantity(amount) : distanceQuantity(amount, context);
}

function partText(part: VerdictPart, context: DistanceContext): string {
  switch (part.kind) {
    case 'repeats':
    case 'sets':
    case 'steps':
      return t(`${part.kind}Done`, part);
    case 'measure': {
      const actual = measureQuantity(part.measure.kind, part.measure.actual, context);
      const planned = measureQuantity(part.measure.kind, part.measure.planned, context);
      return t('measure', {
        actual: actual.unit === planned.unit ? actual.value : quantityText(actual),
        planned: quantityText(planned),
      });
    }
    case 'score':
      return scoreText(part.result, context);
    case 'rpe':
      return t('rpeAgainst', part);
    default:
      return t(part.kind, part);
  }
}

/** `5 of 6 repeats, faded 4%, RPE 9 against 7`, from a review's `verdictParts`. */
export const verdictText = (parts: readonly VerdictPart[], context: DistanceContext): string =>
  parts.map((part) => partText(part, context)).join(', ');
