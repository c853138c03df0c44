import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Item, onDemand, type ButtonProps } from '@/components/ui';
import { coachedText as t } from '@/i18n/en/coached';
import { useRecords } from '@/store';
import type { OwnCommentsProps } from './athlete-side/own-comments';
import { useIsCoach, useOwnCoach } from './links';
import type { Subject } from './roster/assign-sheet';

// An athlete without a coach never loads these.
const NewsCard = onDemand(async () => (await import('./athlete-side/news-card')).NewsCard);
const Notifications = onDemand(async () => (await import('./athlete-side/notifications')).Notifications);
const OwnComments = onDemand(async () => (await import('./athlete-side/own-comments')).OwnComments);
const AssignSheet = onDemand(async () => (await import('./coach-screens')).AssignSheet);

export function CoachNews(): ReactNode {
  const link = useOwnCoach();
  return link && <NewsCard link={link} />;
}

export function CoachNotifications(): ReactNode {
  const link = useOwnCoach();
  return link && <Notifications link={link} />;
}

export function WorkoutComments(props: OwnCommentsProps): ReactNode {
  const hasComments = useRecords('comment').length > 0;
  return (useOwnCoach() ?? hasComments) && <OwnComments {...props} />;
}

export function CoachItem(): ReactNode {
  const detail = useOwnCoach()?.coachName ?? t('enterCode');
  return (
    <Item
      icon="whistle-outline"
      title={t('yourCoach')}
      detail={detail}
      onPress={() => router.push('/coach')}
    />
  );
}

interface AssignButtonProps extends Pick<ButtonProps, 'tall' | 'disabled'> {
  /** Asked on a tap. It gives nothing where there is nothing to assign yet. */
  subject: () => Subject | undefined;
  onAssigned?: () => void;
}

/** Shown to coaches only. */
export function AssignButton({ subject, onAssigned, ...button }: AssignButtonProps): ReactNode {
  const [chosen, setChosen] = useState<Subject>();
  if (!useIsCoach()) return null;
  return (
    <>
      <Button grow label={t('assign')} {...button} onPress={() => setChosen(subject())} />
      {chosen && <AssignSheet {...chosen} onAssigned={onAssigned} onClose={() => setChosen(undefined)} />}
    </>
  );
}
