import { LIMITS, type Comment } from '@multisport/shared/records';
import { localDateAt } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Column, IconButton, Text, TextField } from '@/components/ui';
import { dayName, joinParts } from '@/features/workout-view';
import { coachedText as t } from '@/i18n/en/coached';
import { newId } from '@/platform/ids';
import { setDeviceValue, useCall, useDeviceValue, useToday, useUser } from '@/store';

type TypedComment = Pick<Comment, 'id' | 'text'>;

interface CommentThreadProps {
  /** Of the plan, or else of the Session. An unsent comment is kept under it. */
  subjectId: string | undefined;
  thread: readonly Comment[];
  nameOf: (authorId: string) => string;
  /** The workout has a note, which a first comment answers. */
  hasNote?: boolean;
  /** Absent where nobody would read it. The id stays the same for a second try. */
  onSend?: (comment: TypedComment) => Promise<unknown>;
}

export function CommentThread({ subjectId, thread, nameOf, hasNote, onSend }: CommentThreadProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const draftKey = `comment:${subjectId}`;
  const typed = useDeviceValue<TypedComment>(draftKey);
  const { isBusy, failure, run } = useCall();
  const text = typed?.text.trim();
  const label = t(hasNote || thread.length > 0 ? 'reply' : 'comment');

  const send = async (): Promise<void> => {
    if (!typed || !text || isBusy || !onSend) return;
    if (await run(() => onSend({ id: typed.id, text }))) setDeviceValue(draftKey, undefined);
  };

  return (
    <Column gap="sm">
      {thread.map(({ id, authorId, createdAt, moveTo, text: said }) => (
        <Column key={id} gap="none">
          <Text kind="caption">
            {joinParts(
              authorId === user.id ? t('you') : nameOf(authorId),
              dayName(localDateAt(Date.parse(createdAt), user.timeZone), today),
              moveTo && t('moveWanted', { day: dayName(moveTo, today) }),
            )}
          </Text>
          <Text selectable>{said}</Text>
        </Column>
      ))}
      {onSend && (
        <TextField
          hideLabel
          label={label}
          placeholder={label}
          error={failure}
          maxLength={LIMITS.noteChars}
          returnKeyType="send"
          value={typed?.text ?? ''}
          onChange={(next) => setDeviceValue(draftKey, next ? { id: newId(), text: next } : undefined)}
          onSubmitEditing={send}
          trailing={
            <IconButton
              icon="send"
              size={20}
              tone={text ? 'accent' : 'faintInk'}
              label={t('send')}
              disabled={!text || isBusy}
              onPress={send}
            />
          }
        />
      )}
    </Column>
  );
}
