import { wasStruggle, type ReviewEntry } from '@multisport/shared/coaching';
import type { Athlete } from '@multisport/shared/records';
import { verdictParts } from '@multisport/shared/review';
import type { ReactNode } from 'react';
import { Icon, Tappable, Text } from '@/components/ui';
import { sessionLine, sessionTitle, verdictText } from '@/features/log';
import { joinParts, workoutTitle } from '@/features/workout-view';
import { coachingText as t } from '@/i18n/en/coaching';
import { markName, MARKS } from '../marks';
import { CardFace, useWeekStyles } from '../week-list';
import { amountOf } from '../workout-wording';

export function entryTitle({ plan, session, review, sport }: ReviewEntry): string {
  const workout = plan && (review?.workout ?? plan.templateSnapshot);
  return workout ? workoutTitle(workout) : session ? sessionTitle(session) : workoutTitle({ sport });
}

/** `5 of 6 repeats, faded 4%, RPE 9 against 7`, or what became of a workout that was not done. */
export function entryVerdict({ review, session, outcome, sport }: ReviewEntry, athlete: Athlete): string {
  if (review)
    return verdictText(verdictParts(review), { sport, pool: review.workout.pool, units: athlete.units });
  return session ? sessionLine(session, athlete) : markName(outcome);
}

interface EntryCardProps {
  entry: ReviewEntry;
  athlete: Athlete;
  isOpen: boolean;
  onPress: () => void;
}

export function EntryCard({ entry, athlete, isOpen, onPress }: EntryCardProps): ReactNode {
  const styles = useWeekStyles();
  const { plan, review, outcome, openNote, thread } = entry;
  const { icon, tone } = MARKS[outcome];
  const title = entryTitle(entry);
  const amount = plan ? amountOf(review?.workout ?? plan.templateSnapshot, athlete) : markName(outcome);
  const verdict = entryVerdict(entry, athlete);
  const isAmountSaid = title.includes(amount) || title.includes('×') || verdict.includes(amount);
  const isCalm = tone === 'good' || outcome === 'unplanned';
  const verdictTone = !isCalm ? tone : wasStruggle(entry) ? 'caution' : 'ink';
  const marks = (
    <>
      {(openNote ?? thread[0]) && (
        <Icon name="comment-text" size={16} tone={openNote ? 'accent' : 'faintInk'} />
      )}
      <Icon name={icon} tone={tone} size={18} />
    </>
  );
  return (
    <Tappable
      aria-label={joinParts(
        title,
        !isAmountSaid && amount,
        verdict,
        entry.session && markName(outcome),
        openNote && t('hasNote'),
      )}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.card, isOpen && styles.chosen]}
    >
      <CardFace sport={entry.sport} title={title} marks={marks}>
        <Text kind="caption">
          {!isAmountSaid && `${amount} · `}
          <Text kind="caption" tone={verdictTone}>
            {verdict}
          </Text>
        </Text>
      </CardFace>
    </Tappable>
  );
}
