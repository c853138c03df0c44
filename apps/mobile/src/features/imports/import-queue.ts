import {
  IMPORT_LIMITS,
  IMPORT_QUESTIONS,
  importReplySchema,
  RESTORED_COLLECTIONS,
  type ImportAnswers,
  type ImportReply,
} from '@multisport/shared/records';
import { formatDecimal } from '@multisport/shared/units';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { create } from 'zustand';
import { importText as t } from '@/i18n/en/imports';
import { fileAsBody } from '@/platform/file-upload';
import { newId } from '@/platform/ids';
import {
  api,
  describeApiError,
  onAccountClose,
  removeRecords,
  saveRecords,
  syncNow,
  type ApiFailure,
} from '@/store';
import { restoredParts } from './restored-contents';

export type Question = keyof ImportAnswers;
const QUESTIONS = Object.keys(IMPORT_QUESTIONS) as Question[];

export interface QueuedFile {
  id: string;
  picked: DocumentPickerAsset;
  answers: ImportAnswers;
  /** What the server is still to do with it. */
  task?: 'preview' | 'import';
  /** From 0 to 1, once its turn has come. */
  sentShare?: number;
  /** The preview, until `isImported`. */
  reply?: ImportReply;
  isImported?: boolean;
  failure?: ApiFailure;
}

/** Outside the screen, so that a long import goes on while the athlete looks elsewhere. */
export const useImportQueue = create<{ files: QueuedFile[] }>(() => ({ files: [] }));

let underWay: { id: string; controller: AbortController } | undefined;

const queuedFiles = (): QueuedFile[] => useImportQueue.getState().files;

function setFiles(files: QueuedFile[]): void {
  if (!files.some(({ id }) => id === underWay?.id)) underWay?.controller.abort();
  useImportQueue.setState({ files });
  void sendNext();
}

const update = (id: string, fields: Partial<QueuedFile>): void =>
  setFiles(queuedFiles().map((file) => (file.id === id ? { ...file, ...fields } : file)));

async function send(
  { id, picked, answers, task }: QueuedFile,
  signal: AbortSignal,
): Promise<Partial<QueuedFile>> {
  if ((picked.size ?? 0) > IMPORT_LIMITS.uploadBytes) {
    const megabytes = formatDecimal(IMPORT_LIMITS.uploadBytes / 2 ** 20);
    return { failure: { code: 'too_large', message: t('tooLarge', { megabytes }) } };
  }
  try {
    const response = await api.request({
      method: 'POST',
      url: '/imports',
      params: { name: picked.name, ...answers, preview: task === 'preview' },
      timeout: 0,
      signal,
      ...fileAsBody(picked, (sentShare) => update(id, { sentShare })),
    });
    // A slow import has said 200 before it knows how it will end.
    const reply = importReplySchema.safeParse(response.data).data;
    if (!reply) return { reply, failure: describeApiError({ response }) };
    if (task === 'import') await syncNow();
    return { reply, isImported: task === 'import' };
  } catch (error) {
    return { reply: undefined, failure: describeApiError(error) };
  }
}

/** One file at a time, so that a copy in a later file meets what an earlier one stored. */
async function sendNext(): Promise<void> {
  const file = queuedFiles().find(({ task }) => task);
  if (underWay || !file) return;
  underWay = { id: file.id, controller: new AbortController() };
  update(file.id, { sentShare: 0, failure: undefined });
  const outcome = await send(file, underWay.controller.signal);
  underWay = undefined;
  update(file.id, { ...outcome, task: undefined, sentShare: undefined });
}

export function addFiles(picked: readonly DocumentPickerAsset[]): void {
  const added = picked.map((asset): QueuedFile => ({
    id: newId(),
    picked: asset,
    answers: {},
    task: 'preview',
  }));
  setFiles([...queuedFiles().filter((file) => !file.isImported), ...added]);
}

export const removeFile = (id: string): void => setFiles(queuedFiles().filter((file) => file.id !== id));

export const previewAgain = (file: QueuedFile, answers: ImportAnswers = {}): void =>
  update(file.id, { answers: { ...file.answers, ...answers }, task: 'preview' });

/** What the server has asked about this file, answered or not. */
export function questionsOf({ answers, failure, reply }: QueuedFile): Question[] {
  const codes = [failure?.code, ...(reply?.files.map(({ problem }) => problem?.code) ?? [])];
  return QUESTIONS.filter((question) => answers[question] || codes.includes(IMPORT_QUESTIONS[question]));
}

export const isWorthImporting = ({ reply, isImported }: QueuedFile): boolean =>
  !isImported &&
  reply !== undefined &&
  reply.sessions.length + reply.replaced.length + restoredParts(reply.restored).length > 0;

export const importFiles = (): void =>
  setFiles(queuedFiles().map((file) => (isWorthImporting(file) ? { ...file, task: 'import' } : file)));

/** Last file first, since it may have changed what an earlier one added. These are ordinary writes, so it works offline. */
export function undoImport(): void {
  for (const { reply, isImported } of [...queuedFiles()].reverse()) {
    if (!reply || !isImported) continue;
    saveRecords('session', reply.replaced);
    removeRecords(
      'session',
      reply.sessions.map(({ id }) => id),
    );
    removeRecords(
      'exercise',
      reply.exercises.map(({ id }) => id),
    );
    const { ids = {}, profileBefore } = reply.restored ?? {};
    for (const collection of RESTORED_COLLECTIONS) removeRecords(collection, ids[collection] ?? []);
    if (profileBefore) saveRecords('user', [profileBefore]);
  }
  setFiles([]);
}

onAccountClose(() => setFiles([]));
