import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: string | readonly string[];
}

/** Nearly as small as the default level, in a third of the time. */
const COMPRESSION_LEVEL = 3;

/** Asks for an entry only once the one before is being sent, so a slow reader holds back the database's reads too. */
export function zipStream(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  const add = ({ name, content }: ZipEntry): Promise<void> =>
    new Promise((resolve) =>
      zip.addReadStreamLazy(name, { mtime, compressionLevel: COMPRESSION_LEVEL }, (provide) => {
        provide(null, Readable.from(content, { objectMode: false }).on('error', fail));
        resolve();
      }),
    );

  async function addAll(): Promise<void> {
    for await (const entry of entries) {
      if (output.destroyed) return;
      await add(entry);
    }
    zip.end();
  }
  addAll().catch(fail);
  return output;
}
