import { useState } from 'react';

const FIRST_ROWS = 60;

interface RowLimit {
  count: number;
  /** For the list's `onEndReached`. */
  showMore: (() => void) | undefined;
  reset: () => void;
}

/** A FlashList lays out every row that it is given, so a long one is given more only as the user scrolls. */
export function useRowLimit(total: number): RowLimit {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const showMore = (): void => setLimit(2 * limit);
  return {
    count: Math.min(total, limit),
    showMore: total > limit ? showMore : undefined,
    reset: () => setLimit(FIRST_ROWS),
  };
}
