import type { ChatMessage } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Button, Column, Notice, Text } from '@/components/ui';
import { sendToDraft } from '@/features/coaching';
import { assistantText as t } from '@/i18n/en/assistant';
import { describeApiError, useToday } from '@/store';
import { dayOf, workoutOf } from './card-actions';

/** For a reply about a coach's athlete: nothing reaches that athlete until the coach publishes the draft. */
export function DraftButton({ message, athleteId }: { message: ChatMessage; athleteId: string }): ReactNode {
  const today = useToday();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const openAsDraft = (): void => {
    setBusy(true);
    setFailure(undefined);
    const workouts = message.cards.map((card) => ({ date: dayOf(card, today), workout: workoutOf(card) }));
    sendToDraft(athleteId, workouts, message.plan !== undefined)
      .catch((error: unknown) => setFailure(describeApiError(error).message))
      .finally(() => setBusy(false));
  };
  return (
    <Column gap="sm">
      {failure && <Notice tone="bad" text={failure} />}
      <Button
        kind="main"
        tall={false}
        icon="file-edit-outline"
        label={t('openDraft')}
        busy={isBusy}
        onPress={openAsDraft}
      />
      <Text kind="caption" centred>
        {t(message.plan ? 'draftReplaces' : 'draftHidden', { name: message.athlete?.displayName })}
      </Text>
    </Column>
  );
}
