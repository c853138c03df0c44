import { COLLECTIONS, isCollection, type Change } from '@multisport/shared/records';
import { ROUTES } from '@/db/queries';

const isServersOwn = ({ collection }: Change): boolean =>
  isCollection(collection) && COLLECTIONS[collection].ownerField === undefined;

function isOwn({ collection, data }: Change): boolean {
  // The server would take a coach's comment for the athlete's own words.
  if (collection === 'comment') return data?.authorId === data?.athleteId;
  return collection === ROUTES || isCollection(collection);
}

/**
 * Sorts a device's records for a restored server. What only the server writes, such as a coach link, is withdrawn:
 * the next pull brings back those that the backup holds.
 */
export function sortAfterRestore(stored: readonly Change[]): { offered: Change[]; withdrawn: Change[] } {
  return {
    offered: stored.filter((change) => !isServersOwn(change) && isOwn(change)),
    withdrawn: stored
      .filter(isServersOwn)
      .map(({ collection, id }) => ({ collection, id, updatedAt: 0, deleted: true })),
  };
}
