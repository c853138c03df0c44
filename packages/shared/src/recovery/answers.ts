import type { PlannedWorkout } from '../records';
import type { LocalDate } from '../units';
import { exemptionOf, isOpenPlan } from './adapt-plan';
import type { Readiness } from './readiness';
import { NEUTRAL_READINESS, readinessBand } from './score';
import { readinessSentence } from './wording';

const ADVICE = {
  low: 'That is low, so I would keep today easy, or rest.',
  steady: 'That is in your normal range, so train as planned.',
  high: 'You are well recovered, so it is a good day for hard work.',
};
const CHANGES = {
  low: 'zones one lower and about 30% less of the main work, where the workout allows',
  steady: 'the change that was accepted earlier',
  high: 'about 2.5% more load',
};
const EXEMPTIONS = {
  declined: 'you chose to keep it as it is',
  started: 'you have started it',
  test: 'tests and races are never adapted',
};

const bandOf = ({ score }: Readiness): keyof typeof ADVICE => readinessBand(score ?? NEUTRAL_READINESS);

/** The chat's answer to "how recovered am I?". */
export const readinessAnswer = (readiness: Readiness): string =>
  `${readinessSentence(readiness)} ${ADVICE[bandOf(readiness)]}`;

function outcomeOf(plan: PlannedWorkout, readiness: Readiness, today: LocalDate): string {
  const { title } = plan.originalSnapshot ?? plan.templateSnapshot;
  const exemption = exemptionOf(plan, today);
  const change = CHANGES[readinessBand(plan.adaptedAtReadiness ?? NEUTRAL_READINESS)];
  if (plan.proposal) return `For ${title} I propose ${change}. Accept or decline it on Today.`;
  if (plan.originalSnapshot) return `${title} is adapted, with ${change}. You can revert it on Today.`;
  const otherwise =
    bandOf(readiness) === 'steady'
      ? 'a score from 40 to 70 changes nothing'
      : 'it has nothing that the rules would change';
  return `${title} stays as planned: ${exemption ? EXEMPTIONS[exemption] : otherwise}.`;
}

/** The chat's answer to "adjust today's workout", once today's plans are adapted. Nothing when none is left to do. */
export function adjustmentAnswer(
  readiness: Readiness,
  plans: readonly PlannedWorkout[],
  today: LocalDate,
): string | undefined {
  const outcomes = plans.filter(isOpenPlan).map((plan) => outcomeOf(plan, readiness, today));
  return outcomes.length > 0 ? [readinessSentence(readiness), ...outcomes].join('\n\n') : undefined;
}
