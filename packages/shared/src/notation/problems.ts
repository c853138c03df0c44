/** Something in the text that was not read, and so is not in the template. */
export interface NotationProblem {
  /** From 1. */
  line: number;
  message: string;
  suggestion: string;
  /** The whole line with the suggestion applied, where there is one clear repair. */
  fixedLine?: string;
}

interface Repair {
  wrong: string;
  right: string;
  /** The step that holds it, since another step of the line may have the same number. */
  within?: string;
}

/** Where `part` stands in `text`, other than as the tail of a longer number. */
function wholeIndexOf(text: string, part: string, from = 0): number {
  let at = text.indexOf(part, from);
  while (at > 0 && /^[\d.]\d/.test(text.slice(at - 1, at + 1))) at = text.indexOf(part, at + 1);
  return at;
}

export function repaired(line: string, { wrong, right, within = '' }: Repair): string | undefined {
  const at = wholeIndexOf(line, wrong, wholeIndexOf(line, within));
  return at < 0 ? undefined : line.slice(0, at) + right + line.slice(at + wrong.length);
}

/** Ends the reading of one clause. The rest of the text is still read. */
export class Unreadable extends Error {
  constructor(
    message: string,
    readonly suggestion: string,
    readonly repair?: Repair,
  ) {
    super(message);
  }
}

/** Runs a reading, and files its failure against a line. */
export type Attempt = <Result>(line: number, read: () => Result) => Result | undefined;

/** Throws a record schema's own message, which names the limit. */
export function checked<Value>(
  schema: { safeParse(value: unknown): { error?: { issues: { message: string }[] } } },
  value: Value,
): Value {
  const message = schema.safeParse(value).error?.issues[0]?.message;
  if (message) throw new Unreadable(message, 'Change it to fit this limit.');
  return value;
}
