import { IMPORT_QUESTIONS, type ImportReply } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Meter } from '@/components/charts';
import { Card, Column, Icon, IconButton, Notice, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { importText as t } from '@/i18n/en/imports';
import { useSessionSummaries } from '@/store';
import { usePalette } from '@/theme';
import { countsText, ImportContents } from './import-contents';
import { ImportQuestion } from './import-question';
import { previewAgain, questionsOf, removeFile, type QueuedFile } from './import-queue';

const QUESTION_CODES: readonly string[] = Object.values(IMPORT_QUESTIONS);

function Progress({ text, share }: { text: string; share: number }): ReactNode {
  return (
    <Column gap="xs" role="progressbar" aria-label={text} aria-valuenow={Math.round(100 * share)}>
      <Meter value={share} max={1} tone="accent" hasTrack />
      <Text kind="caption">{text}</Text>
    </Column>
  );
}

/** A preview has the ids that its Sessions will get, and sync brings them in as the server stores them. */
function SavingProgress({ preview }: { preview: ImportReply }): ReactNode {
  const awaited = new Set(preview.sessions.map(({ id }) => id));
  const done = useSessionSummaries().sessions.filter(({ id }) => awaited.has(id)).length;
  return <Progress text={t('saving', { done, total: awaited.size })} share={done / awaited.size} />;
}

function TaskProgress({ file: { task, sentShare, reply } }: { file: QueuedFile }): ReactNode {
  if (sentShare === undefined) return <Progress text={t('waiting')} share={0} />;
  if (sentShare < 1)
    return <Progress text={t('sending', { percent: Math.round(100 * sentShare) })} share={sentShare} />;
  if (task === 'import' && reply?.sessions.length) return <SavingProgress preview={reply} />;
  return <Progress text={t('reading')} share={1} />;
}

export function FileCard({ file }: { file: QueuedFile }): ReactNode {
  const palette = usePalette();
  const { id, picked, task, reply, failure, isImported = false } = file;
  const summary =
    reply &&
    joinParts(
      countsText(reply.sessions.length, reply.duplicates, isImported),
      reply.replaced.length && t('completes', { count: reply.replaced.length }),
    );
  const canRetry = failure?.code === 'offline' || (failure?.status ?? 0) >= 500;
  const retry = canRetry ? { label: commonText('retry'), onPress: () => previewAgain(file) } : undefined;

  return (
    <Card role="group" aria-label={picked.name}>
      <Row gap="md">
        {task ? (
          <ActivityIndicator aria-hidden size={22} color={palette.softInk} />
        ) : (
          <Icon
            name={isImported ? 'check-circle' : 'file-outline'}
            tone={isImported ? 'good' : 'softInk'}
            size={22}
          />
        )}
        <Column gap="none" grow>
          <Text kind="strong">{picked.name}</Text>
          {summary && !task ? (
            <Text kind="caption" role="status">
              {summary}
            </Text>
          ) : null}
        </Column>
        {!isImported && task !== 'import' && (
          <IconButton
            icon="close"
            tone="softInk"
            size={20}
            label={t('remove', { name: picked.name })}
            onPress={() => removeFile(id)}
          />
        )}
      </Row>
      {task ? (
        <TaskProgress file={file} />
      ) : (
        <>
          {failure && !QUESTION_CODES.includes(failure.code) && (
            <Notice tone="bad" text={failure.message} action={retry} />
          )}
          {!isImported &&
            questionsOf(file).map((question) => (
              <ImportQuestion key={question} file={file} question={question} />
            ))}
          {reply && <ImportContents reply={reply} isImported={isImported} />}
        </>
      )}
    </Card>
  );
}
