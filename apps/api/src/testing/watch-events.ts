import type { TestClient } from './test-client';

/** Opens a client's event stream. `owners` gives whose changes it has announced so far. */
export async function watchEvents({
  url,
  token,
}: TestClient): Promise<{ owners: () => string[]; ended: Promise<void> | undefined }> {
  const response = await fetch(`${url}/api/events`, { headers: { authorization: `Bearer ${token}` } });
  if (!response.headers.get('content-type')?.includes('text/event-stream')) {
    throw new Error(`The server answered ${response.status}, and no event stream.`);
  }
  let text = '';
  const ended = response.body
    ?.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (chunk) => void (text += chunk) }))
    .catch(() => undefined);
  const owners = (): string[] =>
    [...text.matchAll(/^event: change\ndata: (.*)\n\n/gm)].map(([, data = '']) => JSON.parse(data).ownerId);
  return { owners, ended };
}
