import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SharedDownload extends Omit<SharedFile, 'bytes'> {
  url: string;
  headers: Record<string, string>;
}

const SHARED_FOLDER = 'Shared';
/** Where expo-document-picker copies what is picked. */
const PICKED_FOLDER = 'DocumentPicker';

function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Offers a file in the share sheet, from which it can be saved or handed to another app. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = fileToShare(name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The same for a file on the server. It streams to disk, since it may not fit in memory. */
export async function shareDownload({ name, mimeType, url, headers }: SharedDownload): Promise<void> {
  const file = await File.downloadFileAsync(url, fileToShare(name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Removes the app's own copies of what was shared or picked. */
export function clearFileCopies(): void {
  for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
