import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Item, ListSection, Row, Screen, showToast } from '@/components/ui';
import { importText as t } from '@/i18n/en/imports';
import { FileCard } from './file-card';
import {
  addFiles,
  importFiles,
  isWorthImporting,
  questionsOf,
  undoImport,
  useImportQueue,
  type QueuedFile,
} from './import-queue';

/** Any type is let through, since phones know no type for FIT or TCX and would grey those files out. */
function chooseFiles(): void {
  getDocumentAsync({ multiple: true, base64: false }).then(
    ({ assets }) => assets && addFiles(assets),
    () => showToast(t('notPicked')),
  );
}

function undo(): void {
  undoImport();
  showToast(t('undone'));
}

function NextStep({ files }: { files: readonly QueuedFile[] }): ReactNode {
  if (files.length === 0)
    return <Button kind="main" icon="file-upload-outline" label={t('choose')} onPress={chooseFiles} />;
  const task = files.find((file) => file.task)?.task;
  if (task) return <Button kind="main" busy label={t(task === 'import' ? 'importing' : 'checking')} />;

  const ready = files.filter(isWorthImporting);
  // Two files of one workout have the same id in their previews.
  const count = new Set(ready.flatMap(({ reply }) => reply?.sessions.map(({ id }) => id) ?? [])).size;
  if (ready.length > 0)
    return (
      <Button
        kind="main"
        label={count > 0 ? t('importSessions', { count }) : t('importDetail')}
        onPress={importFiles}
      />
    );
  if (files.some((file) => file.isImported)) {
    return (
      <Row>
        <Button grow tall label={t('undo')} onPress={undo} />
        <Button grow kind="main" label={t('history')} onPress={() => router.dismissTo('/history')} />
      </Row>
    );
  }
  const isAsking = files.some((file) => questionsOf(file).some((question) => !file.answers[question]));
  return <Button kind="main" disabled label={t(isAsking ? 'answerFirst' : 'nothingNew')} />;
}

function Introduction(): ReactNode {
  return (
    <>
      <EmptyState icon="tray-arrow-down" title={t('intro')} detail={t('introDetail')} />
      <ListSection title={t('sources')}>
        <Item icon="watch" title={t('devices')} detail={t('devicesHint')} />
        <Item icon="folder-zip-outline" title={t('strava')} detail={t('stravaHint')} />
        <Item icon="dumbbell" title={t('logs')} detail={t('logsHint')} />
        <Item icon="backup-restore" title={t('ownExport')} detail={t('ownExportHint')} />
      </ListSection>
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { files } = useImportQueue();
  const canAdd = files.length > 0 && !files.some(({ task }) => task === 'import');
  const addLabel = t(files.some((file) => file.isImported) ? 'chooseOthers' : 'chooseMore');
  return (
    <Screen title={t('title')} width="form" footer={<NextStep files={files} />}>
      {files.length === 0 && <Introduction />}
      {files.map((file) => (
        <FileCard key={file.id} file={file} />
      ))}
      {canAdd && <Button icon="plus" label={addLabel} onPress={chooseFiles} />}
    </Screen>
  );
}
