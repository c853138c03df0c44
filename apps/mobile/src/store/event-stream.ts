import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { authorization, noteStatus, serverUrlOf } from './api';

interface StreamRequest {
  /** With a body it is a POST. */
  body?: object;
  signal?: AbortSignal;
  onOpen?: () => void;
  onEvent: (name: string, data: unknown) => void;
}

/** Reads server-sent events until the stream ends. axios cannot stream on a phone. */
export async function readEventStream(
  path: string,
  { body, signal, onOpen, onEvent }: StreamRequest,
): Promise<void> {
  const headers = authorization();
  const response = await fetch(serverUrlOf(`/api${path}`), {
    signal,
    method: body ? 'POST' : 'GET',
    headers: { ...headers, Accept: 'text/event-stream', ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok || !response.body) {
    const data: unknown = await response.json().catch(() => undefined);
    noteStatus(response.status, data, headers.Authorization);
    throw Object.assign(new Error(`${path} answered ${response.status}`), {
      response: { status: response.status, data },
    });
  }
  onOpen?.();
  const parser = createParser({
    onEvent: ({ event = 'message', data }) => onEvent(event, JSON.parse(data || 'null')),
  });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
