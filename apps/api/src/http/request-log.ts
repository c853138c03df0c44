import type { FastifyInstance } from 'fastify';
import type { Level } from 'pino';
import { log } from '../core/log';

/** Devices poll all day, so a request that went well is worth a line only when debugging. */
const levelOf = (status: number): Level => (status >= 500 ? 'error' : status >= 400 ? 'info' : 'debug');

/** Names the route's pattern and never the URL, whose path and query can hold codes and file names. */
export function logRequests(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    const startMs = performance.now();
    reply.raw.once('close', () => {
      const { statusCode: status } = reply;
      const level = levelOf(status);
      if (!log.isLevelEnabled(level)) return;
      const durationMs = Math.round(performance.now() - startMs);
      log[level]({ method: request.method, route: request.routeOptions.url, status, durationMs }, 'Request');
    });
    done();
  });
}
