import { IMPORT_LIMITS } from '@multisport/shared/records';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { MANIFEST_FILE } from '../account/archive-layout';
import type { FileSource } from './file-source';
import { ImportProblem, tooLarge, truncated } from './import-problem';

const TRAINING_FILE = /\.((fit|gpx|tcx|csv)(\.gz)?|zip)$/i;
/** What macOS adds beside each file. */
const SHADOW_FILE = /(^|\/)(__MACOSX\/|\.[^/.])/;
const STRAVA_INDEX = /(^|\/)activities\.csv$/;
const DEFLATED = 8;

export interface Archive {
  /** A Strava export's `activities.csv`. */
  index: FileSource | undefined;
  files: FileSource[];
  /** It is this app's own export, and `files` are its JSON files. */
  isAccountExport?: boolean;
}

export const startsAsZip = (head: Buffer): boolean =>
  ['PK\x03\x04', 'PK\x05\x06'].includes(head.toString('latin1', 0, 4));

const isManifest = (name: string): boolean => `/${name}`.endsWith(`/${MANIFEST_FILE}`);

async function trainingFilesIn(zip: ZipFile, path: string): Promise<FileSource[]> {
  if (zip.entryCount > IMPORT_LIMITS.zipEntries) {
    const limit = IMPORT_LIMITS.zipEntries.toLocaleString('en');
    throw new ImportProblem('too_large', `This ZIP has too many files: the limit is ${limit}.`);
  }
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // An export's CSV and GPX files only repeat its JSON.
  const wanted = entries.some(({ fileName }) => isManifest(fileName)) ? /\.json$/ : TRAINING_FILE;
  const files: FileSource[] = [];
  let [unpackedBytes, storedBytes] = [0, 0];
  for (const entry of entries) {
    if (entry.fileName === '[Content_Types].xml')
      throw new ImportProblem(
        'unknown_format',
        'This is an Office document. Save a lifting log as CSV to import it.',
      );
    if (!wanted.test(entry.fileName) || SHADOW_FILE.test(entry.fileName)) continue;
    if (entry.isEncrypted())
      throw new ImportProblem('unknown_format', 'This ZIP has a password. Unpack it and import the files.');
    unpackedBytes += entry.uncompressedSize;
    storedBytes += entry.compressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes)
      throw tooLarge('Unpacked, this ZIP', IMPORT_LIMITS.unpackedBytes);
    if (storedBytes > zip.fileSize) throw new Error('its entries overlap');
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    files.push({
      name: entry.fileName,
      path,
      offset: fileDataStart,
      storedBytes: entry.compressedSize,
      isDeflated: entry.compressionMethod === DEFLATED,
      checksum: entry.crc32,
    });
  }
  return files;
}

/** Reads only the ZIP's table of contents. Nothing is ever unpacked to disk. */
export async function listArchive(path: string): Promise<Archive> {
  let zip: ZipFile | undefined;
  let files: FileSource[];
  try {
    zip = await openPromise(path, { autoClose: false });
    files = await trainingFilesIn(zip, path);
  } catch (error) {
    if (error instanceof ImportProblem) throw error;
    if (!zip) throw truncated('ZIP');
    throw new ImportProblem('damaged_file', `This ZIP is damaged (${(error as Error).message}).`);
  } finally {
    zip?.close();
  }
  if (files.length === 0)
    throw new ImportProblem('no_activity', 'This ZIP holds no FIT, GPX, TCX or CSV file.');
  const [manifest, another] = files.filter(({ name }) => isManifest(name));
  if (another)
    throw new ImportProblem('unknown_format', 'This ZIP holds several exports. Import one at a time.');
  if (manifest) {
    // Unpacked and zipped again, an export lies in a folder.
    const root = manifest.name.slice(0, -MANIFEST_FILE.length);
    const inside = files.filter(({ name }) => name.startsWith(root));
    const named = inside.map((file) => ({ ...file, name: file.name.slice(root.length) }));
    return { index: undefined, files: named, isAccountExport: true };
  }
  const index = files.find(({ name }) => STRAVA_INDEX.test(name));
  if (!index) return { index, files };
  // The rest of a Strava export is planned routes and tables of followers and shoes.
  const folder = index.name.replace(/\.csv$/, '/');
  return { index, files: files.filter(({ name }) => name.startsWith(folder)) };
}
