import { useEffect, useState } from 'react';
import { api, useIsOffline } from '@/store';

/** What a GET last gave. It is asked again when `version` changes and when the server is back. */
export function useServerValue<Value>(path: string, version?: unknown): Value | undefined {
  const [value, setValue] = useState<Value>();
  const isOffline = useIsOffline();
  useEffect(() => {
    const leaving = new AbortController();
    api.get<Value>(path, { signal: leaving.signal }).then(
      ({ data }) => setValue(data),
      // The screen works from the synced records, and the offline banner says the rest.
      () => undefined,
    );
    return () => leaving.abort();
  }, [path, version, isOffline]);
  return value;
}
