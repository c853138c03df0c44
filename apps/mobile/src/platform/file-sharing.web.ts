import type { SharedDownload, SharedFile } from './file-sharing';

/** Safari reads the address some time after the click. */
const RELEASE_MS = 60_000;

function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}

/** A browser downloads it. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  download(name, new Blob([new Uint8Array(bytes)], { type: mimeType }));
}

export async function shareDownload({ name, url, headers }: SharedDownload): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
  download(name, await response.blob());
}

/** A page keeps none. */
export function clearFileCopies(): void {}
