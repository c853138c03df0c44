import type { Fix } from '@multisport/shared/player';

export type TimedFix = Fix & { atMs: number };

export interface LocationListener {
  /** In time order. A phone in the background delivers several at once. */
  onFixes(fixes: TimedFix[]): void;
  /** Permission was refused, or location is switched off. */
  onDenied(): void;
}

/** Asks for permission and records until the returned function is called. `notice` is what Android shows meanwhile. */
export type WatchLocation = (
  listener: LocationListener,
  notice: { title: string; body: string },
) => () => void;
