/** Something in the text that was not read, and so is not in the template. */
export interface NotationProblem {
  /** From 1. */
  line: number;
  message: string;
  suggestion: string;
  /** The whole line with the suggestion applied, where there is one clear repair. */
  fixedLine?: string;
}

/** Ends the reading of one clause. The rest of the text is still read. */
export class Unreadable extends Error {
  constructor(
    message: string,
    readonly suggestion: string,
    readonly repair?: { wrong: string; right: string },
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
