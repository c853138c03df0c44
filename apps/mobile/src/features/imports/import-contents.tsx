import type { ImportedFile, ImportReply } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Column, Item, Notice, Text } from '@/components/ui';
import { SessionRow } from '@/features/log';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { importText as t } from '@/i18n/en/imports';
import { useUser } from '@/store';
import { RestoredContents } from './restored-contents';

const SESSIONS_SHOWN = 3;
const NAMES_SHOWN = 8;
const FILES_PER_PAGE = 50;

export const countsText = (added: number, duplicates: number, isImported: boolean): string =>
  joinParts(
    added && t(isImported ? 'imported' : 'fresh', { count: added }),
    duplicates && t('duplicates', { count: duplicates }),
  );

/** The files of a ZIP, those with a problem first. */
function ArchiveResults({
  files,
  isImported,
}: {
  files: readonly ImportedFile[];
  isImported: boolean;
}): ReactNode {
  const [shownCount, setShownCount] = useState(0);
  const unread = files.filter(({ problem }) => problem);
  const shown = [...unread, ...files.filter(({ problem }) => !problem)].slice(0, shownCount);
  return (
    <Column gap="xs">
      {unread.length > 0 && <Notice tone="caution" text={t('unread', { count: unread.length })} />}
      {shown.map(({ name, added, duplicates, problem }, index) => (
        <Item
          key={index}
          bare
          icon={problem ? 'alert-circle-outline' : 'check'}
          iconTone={problem ? 'caution' : 'good'}
          title={name}
          detail={problem?.message ?? countsText(added, duplicates, isImported)}
        />
      ))}
      {shownCount < files.length && (
        <Button
          kind="link"
          label={shownCount === 0 ? t('showFiles', { count: files.length }) : t('showMoreFiles')}
          onPress={() => setShownCount(shownCount + FILES_PER_PAGE)}
        />
      )}
    </Column>
  );
}

export function ImportContents({
  reply,
  isImported,
}: {
  reply: ImportReply;
  isImported: boolean;
}): ReactNode {
  const user = useUser();
  const { sessions, exercises, files, restored } = reply;
  const newest = [...sessions].sort((a, b) => (a.startAt < b.startAt ? 1 : -1)).slice(0, SESSIONS_SHOWN);
  const names =
    exercises
      .slice(0, NAMES_SHOWN)
      .map(({ name }) => name)
      .join(', ') + (exercises.length > NAMES_SHOWN ? '…' : '');
  return (
    <>
      {newest.length > 0 && (
        <Column gap="none">
          {newest.map((session) => (
            <SessionRow
              key={session.id}
              bare
              session={session}
              athlete={user}
              lead={dateText(sessionDate(session), 'd MMM yyyy')}
              onPress={isImported ? () => router.push(`/session/${session.id}`) : undefined}
            />
          ))}
          {sessions.length > newest.length && (
            <Text kind="caption">{t('more', { count: sessions.length - newest.length })}</Text>
          )}
        </Column>
      )}
      {exercises.length > 0 && (
        <Notice text={t(isImported ? 'madeExercises' : 'ownExercises', { count: exercises.length, names })} />
      )}
      <RestoredContents restored={restored} isImported={isImported} />
      {files.length > (restored ? 0 : 1) && <ArchiveResults files={files} isImported={isImported} />}
    </>
  );
}
