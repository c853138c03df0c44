import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { causeOf, logFault } from '../core/log-fault';
import { ApiError } from './api-error';

const CODES: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
/** PostgreSQL's class for a value that it cannot take, such as a malformed UUID. */
const DATA_EXCEPTION = /^22/;
/** A write that was under way when its account was deleted. */
const FOREIGN_KEY_VIOLATION = /^23503$/;

function toApiError(error: unknown, bodyLimit: number): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = '', message = '' } = Object(causeOf(error)) as Record<string, never>;
  const status = error instanceof HttpException ? error.getStatus() : statusCode;
  if (status === 413) {
    return new ApiError(
      413,
      'too_large',
      `The request is over this route's ${bodyLimit / 2 ** 20} MB limit.`,
    );
  }
  if (status < 500) return new ApiError(status, CODES[status] ?? 'invalid', message);
  if (FOREIGN_KEY_VIOLATION.test(code))
    return new ApiError(409, 'gone', 'What this belongs to has been deleted.');
  logFault('HTTP', error);
  if (DATA_EXCEPTION.test(code)) return new ApiError(400, 'invalid', `A value cannot be stored: ${message}`);
  return new ApiError(500, 'internal', 'The server could not do that. Try again.');
}

export function sendError(error: unknown, reply: FastifyReply): void {
  const { status, code, message, headers } = toApiError(error, reply.request.routeOptions.bodyLimit);
  if (reply.raw.headersSent) reply.raw.destroy();
  else {
    // Fastify would hang up on a body that it refuses, and a client that is still sending would never see why.
    reply.removeHeader('connection');
    reply.status(status).headers({ ...headers, 'cache-control': 'no-store' });
    void reply.type('application/json').send({ error: { code, message } });
  }
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}
