import { useEffect, type ReactNode } from 'react';
import { onDemand } from '@/components/ui';
import { useSession } from '@/store';
import { storePlay, useConflict, usePlaying } from './entry';

const PlayerRuntime = onDemand(async () => (await import('./screens')).PlayerRuntime);
const ConflictSheet = onDemand(async () => (await import('./screens')).ConflictSheet);
const DockBar = onDemand(async () => (await import('./screens')).DockBar);

/** Keeps the workout in progress running, whichever screen is shown. Mounted once, for a signed-in account. */
export function PlayerHost(): ReactNode {
  const playing = usePlaying();
  const { wanted } = useConflict();
  // After a kill or on a full disk, only the server may have the Finish. Finishing the stale journal again would replace the whole Session.
  const isFinished = Boolean(useSession(playing?.sessionId));
  useEffect(() => {
    if (isFinished) storePlay(undefined);
  }, [isFinished]);
  return (
    <>
      {playing && <PlayerRuntime key={playing.sessionId} />}
      {wanted && <ConflictSheet wanted={wanted} />}
    </>
  );
}

export function PlayerDock(): ReactNode {
  return usePlaying() ? <DockBar /> : null;
}
