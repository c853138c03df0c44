import { Parser } from 'htmlparser2';
import type { Recording } from '../device-activity';
import { ImportProblem, tooLarge, truncated } from '../import-problem';

/** Is told of each element as it streams past. Names are in lower case, without their namespace. */
export interface XmlReader {
  format: string;
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
  finish(): Recording[];
}

const MAX_DEPTH = 64;
const MAX_TEXT_CHARS = 10_000;
/** The parser holds an unfinished tag or comment whole. */
const MAX_ELEMENT_BYTES = 2 ** 20;

/** Not a number where the element is empty, which `Number` would read as 0. */
export const xmlNumber = (text = ''): number => parseFloat(text.replace(',', '.'));

/** Both formats define a time without a zone as UTC. */
export function xmlInstantMs(text = ''): number {
  const stamp = text.trim().replace(' ', 'T');
  if (!/^\d{4}-\d\d-\d\dT/.test(stamp)) return NaN;
  return Date.parse(/(z|[+-]\d\d:?\d\d)$/i.test(stamp) ? stamp : `${stamp}Z`);
}

/** Streams a document to the reader for its root element, so that no tree of it is ever held. */
export async function readXml(
  chunks: AsyncIterable<Uint8Array>,
  readerFor: (root: string) => XmlReader,
): Promise<Recording[]> {
  const path: string[] = [];
  let reader: XmlReader | undefined;
  let text = '';
  let bytesSinceTag = 0;
  const parser = new Parser(
    {
      onprocessinginstruction(_, declaration) {
        if (!/!entity|^!doctype[^[]*\[/i.test(declaration)) return;
        throw new ImportProblem('damaged_file', 'This file declares XML entities, which are never expanded.');
      },
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1);
        reader ??= readerFor(name);
        if (path.push(name) > MAX_DEPTH)
          throw new ImportProblem('damaged_file', `This file nests more than ${MAX_DEPTH} elements deep.`);
        text = '';
        bytesSinceTag = 0;
        reader.open(name, attributes);
      },
      ontext(piece) {
        if (text.length < MAX_TEXT_CHARS) text += piece;
      },
      onclosetag() {
        reader?.close(path.pop() ?? '', text.trim(), path.at(-1));
        text = '';
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  const decoder = new TextDecoder();
  for await (const chunk of chunks) {
    bytesSinceTag += chunk.length;
    parser.write(decoder.decode(chunk, { stream: true }));
    if (bytesSinceTag > MAX_ELEMENT_BYTES) throw tooLarge('One element of this file', MAX_ELEMENT_BYTES);
  }
  if (!reader || path.length > 0) throw truncated(reader?.format ?? 'XML');
  return reader.finish();
}
