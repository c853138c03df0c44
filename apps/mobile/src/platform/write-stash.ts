import type { WriteStash } from '@/db/write-stash';

/** A phone needs none: an app that leaves the screen runs on for long enough to finish its writes. */
export const writeStashOf = (_userId: string): WriteStash | undefined => undefined;
