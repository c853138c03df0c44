import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { log } from '../core/log';

const PATIENCE_MS = 20_000;
const POLL_MS = 20;

/** Gives the function that stops taking requests and waits for those under way. */
export function prepareDrain(fastify: FastifyInstance, endStreams: () => void): () => Promise<void> {
  let underWay = 0;
  const countEnd = (): void => void (underWay -= 1);
  fastify.server.prependListener('request', (_, response) => {
    underWay += 1;
    response.once('close', countEnd);
  });

  return async () => {
    const closed = fastify.close();
    const giveUpAtMs = performance.now() + PATIENCE_MS;
    do {
      // On each round, since a request under way may yet become a stream.
      endStreams();
      await sleep(POLL_MS);
    } while (underWay > 0 && performance.now() < giveUpAtMs);
    if (underWay > 0) log.warn({ requests: underWay }, 'Cut off unfinished requests');
    // Node would wait for the spare connections that browsers keep.
    fastify.server.closeAllConnections();
    await closed;
  };
}
