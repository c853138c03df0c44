import { DrizzleQueryError } from 'drizzle-orm';
import { describeFault, log } from './log';

/** The database's own error, where drizzle has wrapped it in one that lists the query's parameters. */
export const causeOf = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function logFault(source: string, error: unknown): void {
  log.error({ source, ...describeFault(causeOf(error)) });
}
