import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import { API_BASE } from '../http/endpoint';

type Fault = {
  /** The start of a path under the API's base, such as `/sync/push`. Every API call unless given. */
  path?: string;
  /** How many requests it befalls. All, until cleared, unless given. */
  times?: number;
} & (
  | { kind: 'delay'; ms: number }
  /** Answers with an error and does nothing: 503 for `fail` and 403 for `refuse`, unless given. */
  | { kind: 'fail' | 'refuse'; status?: number }
  /** Cuts the connection before the work, or after it. */
  | { kind: 'disconnect' | 'dropReply' }
);

/** Makes the real server slow, broken or unwilling. */
export class Faults {
  private faults: Fault[] = [];

  add(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  clear(): void {
    this.faults = [];
  }

  install(fastify: FastifyInstance): void {
    const unanswered = new WeakSet<FastifyRequest>();
    fastify.addHook('onRequest', async (request, reply) => {
      const fault = this.take(request.url);
      switch (fault?.kind) {
        case 'delay':
          return sleep(fault.ms);
        case 'fail':
          throw new ApiError(fault.status ?? 503, 'unavailable', 'The test made this request fail.');
        case 'refuse':
          throw new ApiError(fault.status ?? 403, 'forbidden', 'The test refused this request.');
        case 'disconnect':
          return void reply.hijack().raw.destroy();
        case 'dropReply':
          unanswered.add(request);
      }
    });
    fastify.addHook('onSend', (request, reply, _, done) => {
      if (unanswered.has(request)) reply.raw.destroy();
      done();
    });
  }

  private take(url: string): Fault | undefined {
    const fault = this.faults.find(({ path = '/', times }) => times !== 0 && url.startsWith(API_BASE + path));
    if (fault?.times) fault.times -= 1;
    return fault;
  }
}
