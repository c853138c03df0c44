import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';

export interface EventStream {
  send(event: string, data: unknown): void;
  /** A comment, which keeps proxies from closing a quiet stream. */
  heartbeat(): void;
  end(): void;
  /** Aborted once either side has closed the stream. */
  closed: AbortSignal;
}

/** Turns a reply, taken with `@Res()`, into server-sent events. */
export function openEventStream(reply: FastifyReply): EventStream {
  const { raw } = reply.hijack();
  const closing = new AbortController();
  if (raw.destroyed) closing.abort();
  raw.once('close', () => closing.abort());
  raw.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  const write = (text: string): void => {
    if (!raw.writableEnded) raw.write(`${text}\n\n`);
  };
  write(': open');
  return {
    send: (event, data) => write(`event: ${event}\ndata: ${JSON.stringify(data)}`),
    heartbeat: () => write(': heartbeat'),
    end: () => void raw.end(),
    closed: closing.signal,
  };
}
