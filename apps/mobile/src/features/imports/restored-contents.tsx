import { RESTORED_COLLECTIONS, type Restored } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { importText as t } from '@/i18n/en/imports';

/** What an account export adds beside its Sessions. */
export function restoredParts(restored: Restored | undefined): string[] {
  if (!restored) return [];
  const { ids, routeCount, profileBefore } = restored;
  const counted = RESTORED_COLLECTIONS.flatMap((collection) => {
    const count = ids[collection]?.length;
    return count && collection !== 'session' ? t(`${collection}Count`, { count }) : [];
  });
  return [
    ...(profileBefore ? [t('restoredProfile')] : []),
    ...counted,
    ...(routeCount > 0 ? [t('restoredRoutes', { count: routeCount })] : []),
  ];
}

export function RestoredContents({
  restored,
  isImported,
}: {
  restored?: Restored;
  isImported: boolean;
}): ReactNode {
  const parts = restoredParts(restored).join(', ');
  return parts ? (
    <Notice icon="backup-restore" text={t(isImported ? 'didRestore' : 'willRestore', { parts })} />
  ) : null;
}
