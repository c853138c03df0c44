/** A starter workout as it is written. `blocks` is in the notation. */
export type StarterText = readonly [title: string, note: string, blocks: string, benchmarkId?: string];
