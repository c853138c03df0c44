import { COLLECTIONS, isCollection, type Change } from '@multisport/shared/records';
import { ROUTES } from '@/db/queries';

const isServersOwn = ({ collection }: Change): boolean =>
  isCollection(collection) && COLLECTIONS[collection].ownerField === undefined;

function isOwn({ collection, data }: Change): boolean {
  // The server would take a coach's comment for the athlete's own words.
  if (collection === 'comment') return data?.authorId === data?.athleteId;
  return collection === ROUTES || isCollection(collection);
}

/** A deletion stamped 0 is this device's own withdrawal, and any other means that the other side's account is gone. */
const isEndedLink = ({ collection, data, updatedAt }: Change): boolean =>
  collection === 'coachLink' && (data ? data.status === 'revoked' : updatedAt > 0);

interface SortedRecords {
  offered: Change[];
  withdrawn: Change[];
  /** The backup may hold these as active, which would let a former coach see the athlete again. */
  endedLinkIds: string[];
}

/**
 * Sorts a device's records for a restored server. What only the server writes, such as a coach link, is withdrawn:
 * the next pull brings back those that the backup holds.
 */
export function sortAfterRestore(stored: readonly Change[]): SortedRecords {
  return {
    offered: stored.filter((change) => !isServersOwn(change) && isOwn(change)),
    withdrawn: stored
      .filter(isServersOwn)
      .map(({ collection, id }) => ({ collection, id, updatedAt: 0, deleted: true })),
    endedLinkIds: stored.filter(isEndedLink).map(({ id }) => id),
  };
}
