import type { SharedFile } from './file-sharing';

/** Safari reads the address some time after the click. */
const RELEASE_MS = 60_000;

/** A browser downloads it. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}
