import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { builderText as t } from '@/i18n/en/builder';

/**
 * Keeps a sheet short. A rare field is shown if it was in use when the sheet opened, and all of them once `button`
 * is pressed.
 */
export function useMoreOptions(): { shows: (isInUse: unknown) => boolean; button: ReactNode } {
  const [isExpanded, setExpanded] = useState(false);
  return {
    shows: (isInUse) => isExpanded || Boolean(isInUse),
    button: !isExpanded && (
      <Button kind="link" icon="chevron-down" label={t('moreOptions')} onPress={() => setExpanded(true)} />
    ),
  };
}
