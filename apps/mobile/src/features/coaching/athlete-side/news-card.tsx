import type { CoachLink, Comment, PlanChange } from '@multisport/shared/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Item, openTab, Section } from '@/components/ui';
import { dayName, joinParts, SportIcon } from '@/features/workout-view';
import { coachedText as t } from '@/i18n/en/coached';
import { setDeviceValue, useDeviceValue, usePlan, useToday, useUser } from '@/store';
import { changeText } from './change-wording';
import { useNews } from './news';

const SEEN_UP_TO = 'coachNewsSeenUpTo';
const CHANGES_SHOWN = 4;

function ChangeItem({ change }: { change: PlanChange }): ReactNode {
  const plan = usePlan(change.planId);
  const sport = (plan?.templateSnapshot ?? change.before?.workout)?.sport;
  return (
    <Item
      leading={sport && <SportIcon sport={sport} size={22} />}
      title={change.title}
      detail={joinParts(dayName(change.date, useToday()), changeText(change, plan, useUser()))}
      onPress={plan ? () => router.push(`/plan/${plan.id}`) : undefined}
    />
  );
}

function CommentItem({ comment: { text, sessionId, plannedWorkoutId } }: { comment: Comment }): ReactNode {
  const plan = usePlan(plannedWorkoutId);
  const open = (): void => router.push(sessionId ? `/session/${sessionId}` : `/plan/${plannedWorkoutId}`);
  return (
    <Item
      icon="comment-text-outline"
      title={plan?.templateSnapshot.title ?? t('comment')}
      detail={text}
      onPress={open}
    />
  );
}

/** What the coach has changed or written since the athlete last looked. */
export function NewsCard({ link }: { link: CoachLink }): ReactNode {
  const today = useToday();
  const seenUpTo = useDeviceValue<string>(SEEN_UP_TO) ?? '';
  const unseen = useNews(link).filter(({ createdAt }) => createdAt > seenUpTo);
  const comments = unseen.filter((news) => 'text' in news);
  const latestByPlan = new Map(
    unseen
      .flatMap((news) => ('changes' in news ? news.changes : []))
      .map((change) => [change.planId, change]),
  );
  const changes = [...latestByPlan.values()]
    .filter(({ date }) => date >= today)
    .sort((a, b) => a.date.localeCompare(b.date));
  const firstHidden = changes[CHANGES_SHOWN];
  if (comments.length + changes.length === 0) return null;

  return (
    <Section
      title={t(changes.length > 0 ? 'updated' : 'commented', { name: link.coachName })}
      action={
        <Button
          kind="link"
          label={t('gotIt')}
          onPress={() => setDeviceValue(SEEN_UP_TO, unseen.at(-1)?.createdAt)}
        />
      }
    >
      <Card flush>
        {comments.map((comment) => (
          <CommentItem key={comment.id} comment={comment} />
        ))}
        {changes.slice(0, CHANGES_SHOWN).map((change) => (
          <ChangeItem key={change.planId} change={change} />
        ))}
        {firstHidden && (
          <Item
            icon="calendar-blank-outline"
            title={t('more', { count: changes.length - CHANGES_SHOWN })}
            onPress={() => openTab({ pathname: '/calendar', params: { date: firstHidden.date } })}
          />
        )}
      </Card>
    </Section>
  );
}
