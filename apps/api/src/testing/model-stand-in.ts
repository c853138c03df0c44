import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** One completion. Without `end` it finishes as the protocol says. */
export interface Completion {
  status?: number;
  delayMs?: number;
  chunks?: string[];
  /** A string is sent as it is, so that it can be broken JSON. */
  calls?: { name: string; input: object | string }[];
  /** `cut` drops the connection, `close` ends the reply with no finish reason, `stall` leaves it open. */
  end?: 'cut' | 'close' | 'stall';
}

export interface ModelStandIn {
  /** The settings that point a server at it. */
  settings: Record<string, string>;
  /** What it answers with next, in order. */
  script: Completion[];
  /** The body of each request so far. */
  requests: string[];
  close(): Promise<void>;
}

/** An OpenAI-compatible endpoint on loopback that replays a script. */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const script: Completion[] = [];
  const requests: string[] = [];
  const server = createServer(async (request, response) => {
    requests.push(await readText(request));
    const { status = 200, delayMs, chunks = [], calls = [], end } = script.shift() ?? { status: 500 };
    if (delayMs) await sleep(delayMs);
    response.writeHead(status, { 'content-type': status === 200 ? 'text/event-stream' : 'application/json' });
    if (status !== 200)
      return void response.end(JSON.stringify({ error: { message: `Scripted ${status}` } }));

    const send = (delta: object, finishReason: string | null = null): Promise<unknown> => {
      const chunk = {
        id: 'c',
        object: 'chat.completion.chunk',
        choices: [{ index: 0, delta, finish_reason: finishReason }],
      };
      return new Promise((flushed) => response.write(`data: ${JSON.stringify(chunk)}\n\n`, flushed));
    };
    for (const content of chunks) await send({ content });
    for (const [index, { name, input }] of calls.entries()) {
      const call = { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) };
      await send({
        tool_calls: [{ index, id: `call-${requests.length}-${index}`, type: 'function', function: call }],
      });
    }
    if (end === 'stall') return;
    // A moment apart, so that what was sent is read before the connection drops.
    if (end === 'cut') return void setTimeout(() => response.destroy(), 200);
    if (!end) await send({}, calls.length > 0 ? 'tool_calls' : 'stop');
    response.end(end ? undefined : 'data: [DONE]\n\n');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    settings: {
      AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      AI_MODEL: 'stand-in',
    },
    script,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
