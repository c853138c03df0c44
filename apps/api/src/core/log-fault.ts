import { Logger } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';

/** The database's own error, where drizzle has wrapped it in one that lists the query's parameters. */
export const causeOf = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** Logs the stack alone: an error's other fields can hold users' data, or a connection with its password. */
export function logFault(source: string, error: unknown): void {
  const { stack, message } = Object(causeOf(error)) as Partial<Error>;
  Logger.error(stack ?? message ?? String(error), undefined, source);
}
