const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Jittered, so that phones which lost the server together do not all return together. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
