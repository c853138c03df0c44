import { basename } from 'node:path';
import type {
  Exercise,
  ImportAnswers,
  ImportedFile,
  ImportReply,
  Session,
  User,
} from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { Restorer } from '../account/restorer';
import { ActivityStore } from './activity-store';
import { type Archive, listArchive } from './archive';
import type { SessionDraft } from './draft-session';
import { FileReader } from './file-reader';
import { ImportProblem } from './import-problem';
import type { Changes } from './intake';
import type { ReadResult, ReadTask } from './read-file';
import type { Upload } from './upload';

export interface ImportRequest extends ImportAnswers {
  name?: string;
  preview?: boolean;
}

/** Adds up an upload's files. A Session that one file adds and another completes is simply new. */
class Tally {
  readonly files: ImportedFile[] = [];
  private readonly added = new Map<string, Session>();
  private readonly replaced = new Map<string, Session>();
  private readonly exercises: Exercise[] = [];

  count(file: ImportedFile, changes: Changes): void {
    file.added += changes.added.size;
    file.duplicates += changes.duplicates;
    this.exercises.push(...changes.exercises);
    for (const [id, session] of changes.added) this.added.set(id, session);
    for (const [id, { before, after }] of changes.merged) {
      if (!this.added.has(id)) this.replaced.set(id, this.replaced.get(id) ?? before);
      else if (after) this.added.set(id, after);
      else this.added.delete(id);
    }
  }

  reply(): ImportReply {
    return {
      sessions: [...this.added.values()],
      duplicates: this.files.reduce((sum, file) => sum + file.duplicates, 0),
      replaced: [...this.replaced.values()],
      exercises: this.exercises,
      files: this.files,
    };
  }
}

@Injectable()
export class Importer {
  constructor(
    @Inject(FileReader) private readonly reader: FileReader,
    @Inject(ActivityStore) private readonly activities: ActivityStore,
    @Inject(Restorer) private readonly restorer: Restorer,
  ) {}

  /** A bad file in a ZIP is reported and the rest land. An upload in which nothing can be read throws. */
  async import(
    user: User,
    upload: Upload,
    { name = '', preview, ...answers }: ImportRequest,
  ): Promise<ImportReply> {
    const whole = { name, path: upload.path, offset: 0, storedBytes: upload.sizeBytes, isDeflated: false };
    const archive: Archive = upload.isZip
      ? await listArchive(upload.path)
      : { index: undefined, files: [whole] };
    if (archive.isAccountExport) return this.restorer.restore(user, archive.files, preview === true);

    const save = preview
      ? await this.activities.rehearsal(user)
      : (drafts: readonly SessionDraft[]) => this.activities.save(user, 'upload', drafts);
    const tally = new Tally();
    let firstProblem: ReadResult['problem'];
    for await (const [fileName, { drafts, problem }] of this.readAll(archive, {
      athlete: user,
      answers,
    })) {
      const file: ImportedFile = { name: fileName, added: 0, duplicates: 0, problem };
      tally.files.push(file);
      firstProblem ??= problem && {
        ...problem,
        message: upload.isZip ? `${fileName}: ${problem.message}` : problem.message,
      };
      for await (const changes of save(drafts)) tally.count(file, changes);
    }
    if (tally.files.some((file) => !file.problem)) return tally.reply();
    throw new ImportProblem(
      firstProblem?.code ?? 'no_activity',
      firstProblem?.message ?? 'This ZIP holds no activity.',
    );
  }

  /** Reads one file ahead, so that the next is parsed while this one is stored and no more than two are in memory. */
  private async *readAll(
    { index, files }: Archive,
    context: Omit<ReadTask, 'source'>,
  ): AsyncGenerator<[string, ReadResult]> {
    const listed = index && (await this.reader.read({ ...context, source: index, isIndex: true }));
    let pending: [string, Promise<ReadResult>] | undefined;
    for (const source of files) {
      const reading = this.reader.read({
        ...context,
        source,
        label: listed?.labels?.get(basename(source.name)),
      });
      if (pending) yield [pending[0], await pending[1]];
      pending = [source.name, reading];
    }
    if (pending) yield [pending[0], await pending[1]];
    if (index && listed && (listed.problem || listed.drafts.length > 0)) yield [index.name, listed];
  }
}
