import { text } from 'node:stream/consumers';
import { type Collection, IMPORT_LIMITS, RECORD_FORMAT } from '@multisport/shared/records';
import { type FileSource, openFile } from '../imports/file-source';
import { ImportProblem } from '../imports/import-problem';
import { isRecordsFile, MANIFEST_FILE, manifestSchema } from './archive-layout';

async function readText(source: FileSource): Promise<string> {
  return text((await openFile(source)).chunks(IMPORT_LIMITS.jsonBytes));
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ImportProblem(
      'damaged_file',
      'This file is no longer JSON in UTF-8. Import the ZIP as it was exported.',
    );
  }
}

/** The JSON files of an uploaded export, read as if the importing user had written them. */
export class ExportFiles {
  private constructor(
    private readonly sources: ReadonlyMap<string, FileSource>,
    readonly exporterId: string,
    private readonly importerId: string,
  ) {}

  static async open(files: readonly FileSource[], importerId: string): Promise<ExportFiles> {
    const sources = new Map(files.map((file) => [file.name, file]));
    const manifest = manifestSchema.safeParse(
      parse(await readText(sources.get(MANIFEST_FILE) as FileSource)),
    ).data;
    if (!manifest)
      throw new ImportProblem('damaged_file', `${MANIFEST_FILE} is damaged. Export the account again.`);
    if (manifest.format > RECORD_FORMAT)
      throw new ImportProblem(
        'unknown_format',
        'This export is from a newer Multisport. Update this server first.',
      );
    return new ExportFiles(sources, manifest.userId, importerId);
  }

  has(name: string): boolean {
    return this.sources.has(name);
  }

  partsOf(collection: Collection): string[] {
    return [...this.sources.keys()].filter((name) => isRecordsFile(name, collection));
  }

  /** The owner's id also stands deep inside copies of workouts and exercises, so it is replaced in the text. */
  async read(name: string): Promise<unknown> {
    const source = this.sources.get(name);
    if (!source) throw new ImportProblem('damaged_file', 'This file is missing from the ZIP.');
    return parse((await readText(source)).replaceAll(`"${this.exporterId}"`, `"${this.importerId}"`));
  }

  async readList(name: string): Promise<unknown[]> {
    const list = await this.read(name);
    if (Array.isArray(list)) return list;
    throw new ImportProblem(
      'damaged_file',
      'This file does not hold a list. Import the ZIP as it was exported.',
    );
  }
}
