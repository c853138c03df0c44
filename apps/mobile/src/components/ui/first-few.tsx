import { useState, type ReactNode } from 'react';
import { commonText } from '@/i18n';
import { Button } from './button';

/** The part of a list that is shown at first, and a button that shows the rest while there is any. */
export function useFirstFew<T>(
  all: readonly T[],
  isShownAtFirst: (item: T, index: number) => boolean,
): [shown: readonly T[], showAllButton: ReactNode] {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? all : all.filter(isShownAtFirst);
  const label = commonText('showAll', { count: all.length });
  return [
    shown,
    shown.length < all.length && <Button kind="link" label={label} onPress={() => setShowsAll(true)} />,
  ];
}
