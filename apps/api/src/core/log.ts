import type { LoggerService } from '@nestjs/common';
import { pino } from 'pino';

/** JSON lines on standard error, which leaves standard output to the address and the mail. `serve` sets the level. */
export const log = pino(
  {
    level: 'warn',
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  },
  process.stderr,
);

/** Libraries put the value that they could not take in quotes, on later lines, or in an address. */
export const withoutValues = (message: string): string =>
  message
    .replace(/".*"|\{.*\}|(?<!\w)'[^\n]*'/gs, '…')
    .replace(/\n.*/s, '')
    .slice(0, 300)
    .replace(/\S+@\S+|\?\S+/g, '…');

/** An error's other fields can hold users' data, or a connection with its password. */
export function describeFault(error: unknown): object {
  const { name, message, stack, code, table, constraint } = Object(error) as Record<string, unknown>;
  const text = typeof message === 'string' ? message : String(error);
  const frames = String(stack)
    .replace(text, '')
    .match(/(?<=^ {4}at ).*/gm);
  return { msg: withoutValues(text), error: { name, code, table, constraint, frames } };
}

const relayAt =
  (level: 'warn' | 'error') =>
  (message: unknown, ...rest: unknown[]): void =>
    log[level]({
      source: rest.at(-1),
      ...(typeof message === 'string' ? { msg: withoutValues(message) } : describeFault(message)),
    });

/** Takes what Nest's `Logger` is given, whose last argument is the source. */
export const nestLogger: LoggerService = {
  log: () => undefined,
  warn: relayAt('warn'),
  error: relayAt('error'),
  fatal: relayAt('error'),
};
