export function watchConnectivity(onChange: () => void): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}
