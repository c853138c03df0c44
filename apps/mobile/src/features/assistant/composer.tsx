import { CHAT_MESSAGE_CHARS } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { IconButton, Row, TextField } from '@/components/ui';
import { assistantText as t } from '@/i18n/en/assistant';
import { setDraft, stop, useDraft, type Turn } from './turn';

export function Composer({
  turn,
  onSend,
}: {
  turn: Turn | undefined;
  onSend: (content: string) => void;
}): ReactNode {
  const draft = useDraft();
  const isTooLong = draft.length > CHAT_MESSAGE_CHARS;
  const canSend = draft.trim() !== '' && !isTooLong && turn?.state !== 'sending' && turn?.state !== 'offline';
  const submit = (): void => {
    if (!canSend) return;
    setDraft('');
    onSend(draft.trim());
  };
  return (
    <Row top>
      <TextField
        grow
        hideLabel
        label={t('message')}
        placeholder={t('placeholder')}
        enterKeyHint="send"
        blurOnSubmit={false}
        error={isTooLong ? t('tooLong', { max: CHAT_MESSAGE_CHARS }) : undefined}
        value={draft}
        onChange={setDraft}
        onSubmitEditing={submit}
      />
      {turn?.state === 'sending' ? (
        <IconButton icon="stop" fill="field" label={t('stop')} onPress={() => stop(turn)} />
      ) : (
        <IconButton
          icon="arrow-up"
          fill={canSend ? 'accent' : 'field'}
          tone={canSend ? 'onAccent' : 'softInk'}
          label={t('send')}
          disabled={!canSend}
          onPress={submit}
        />
      )}
    </Row>
  );
}
