import type { ChatCard, ChatMessage, ChatRequest } from '@multisport/shared/records';
import type { TestClient } from './test-client';

export interface ChatResult {
  status: number;
  /** The names of the events, in order. */
  events: string[];
  text: string;
  cards?: ChatCard[];
  message?: ChatMessage;
  error?: { code: string; message: string };
}

/** Sends one message to the AI coach and reads the whole stream. */
export async function askCoach(
  client: TestClient,
  content: string,
  fields: Partial<ChatRequest> = {},
): Promise<ChatResult> {
  const { status, body } = await client.request<string | Pick<ChatResult, 'error'>>('POST', '/ai/chat', {
    id: crypto.randomUUID(),
    content,
    ...fields,
  });
  const result: ChatResult = { status, events: [], text: '' };
  if (typeof body !== 'string') return { ...result, ...body };
  for (const [, event = '', data = ''] of body.matchAll(/^event: (\w+)\ndata: (.*)$/gm)) {
    result.events.push(event);
    if (event === 'text') result.text += JSON.parse(data).text;
    else Object.assign(result, event === 'error' ? { error: JSON.parse(data) } : JSON.parse(data));
  }
  return result;
}
