import { mapSettingsSchema } from '@multisport/shared/records';
import { trackOf, type Track } from '@multisport/shared/streams';
import { useEffect, useState } from 'react';
import { api, describeApiError, fetchRoute } from '@/store';

interface Scenery {
  track?: Track;
  styleUrl?: string;
  failure?: string;
}

/** A stored route must not wait long on a dead connection for a map that it can do without. */
const STYLE_TIMEOUT_MS = 2000;

const fetchStyleUrl = (): Promise<string | undefined> =>
  api
    .get('/map', { timeout: STYLE_TIMEOUT_MS })
    .then(({ data }) => mapSettingsSchema.parse(data).styleUrl)
    .catch(() => undefined);

/** The route and the map under it. `scenery` is `undefined` while they load. */
export function useScenery(
  routeId: string | undefined,
  athleteId: string,
): { scenery: Scenery | undefined; retry: () => void } {
  const [loaded, setLoaded] = useState<Scenery & { routeId: string }>();
  const scenery = loaded?.routeId === routeId ? loaded : undefined;
  useEffect(() => {
    if (!routeId || scenery) return;
    Promise.all([fetchRoute(routeId, athleteId), fetchStyleUrl()]).then(
      ([route, styleUrl]) => setLoaded({ routeId, track: trackOf(route.points), styleUrl }),
      (error: unknown) => setLoaded({ routeId, failure: describeApiError(error).message }),
    );
  }, [routeId, athleteId, scenery]);
  return { scenery, retry: () => setLoaded(undefined) };
}
