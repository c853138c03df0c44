import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Offers a file in the share sheet, from which it can be saved or handed to another app. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
