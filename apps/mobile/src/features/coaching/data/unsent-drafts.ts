import type { DraftReply, WeekDraft } from '@multisport/shared/coaching';
import type { LocalDate } from '@multisport/shared/units';
import { flushToDisk, readDeviceValue, setDeviceValue } from '@/store';
import { callAthlete } from './cache';

const KEY = 'coaching.unsentDrafts';

interface Week {
  athleteId: string;
  weekStart: LocalDate;
}

/** An edit that the server has not confirmed, kept on the device so that a reload cannot lose it. */
interface Unsent extends Week {
  draft: WeekDraft;
  /** The week's last publish when it was edited. */
  publicationId: string | null;
}

const allUnsent = (): Unsent[] => readDeviceValue<Unsent[]>(KEY) ?? [];
const isOf =
  (week: Week) =>
  ({ athleteId, weekStart }: Unsent): boolean =>
    athleteId === week.athleteId && weekStart === week.weekStart;

function drop(isDropped: (unsent: Unsent) => boolean): void {
  if (allUnsent().some(isDropped))
    setDeviceValue(
      KEY,
      allUnsent().filter((unsent) => !isDropped(unsent)),
    );
}

export const dropUnsent = (week: Week): void => drop(isOf(week));

/** A coach keeps nothing of an athlete who has left. */
export const dropUnsentOfOthers = (athleteIds: readonly string[]): void =>
  drop(({ athleteId }) => !athleteIds.includes(athleteId));

export function keepUnsent(athleteId: string, draft: WeekDraft, publicationId: string | null): void {
  const unsent = { athleteId, weekStart: draft.weekStart, draft, publicationId };
  setDeviceValue(KEY, [...allUnsent().filter((other) => !isOf(unsent)(other)), unsent]);
}

/** The device's edit wins over the server's draft, unless the week was published or unpublished since. */
export function withUnsent(week: Week, saved: DraftReply): DraftReply {
  const unsent = allUnsent().find(isOf(week));
  if (unsent?.publicationId === saved.publicationId) return { ...saved, draft: unsent.draft };
  dropUnsent(week);
  return saved;
}

export async function sendUnsent(week: Week): Promise<void> {
  const sent = allUnsent().find(isOf(week));
  if (!sent) return;
  // A failure tells the coach that the edit is kept here, which must be so by then.
  await callAthlete('PUT', week.athleteId, '/draft', sent.draft).finally(flushToDisk);
  // An edit that was made meanwhile is still to send.
  drop((unsent) => unsent === sent);
}

export async function sendAllUnsent(athleteId: string): Promise<void> {
  for (const unsent of allUnsent()) if (unsent.athleteId === athleteId) await sendUnsent(unsent);
}
