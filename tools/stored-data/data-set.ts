import { fileURLToPath } from 'node:url';
import type { Change } from '@multisport/shared/records';

export const SETS_DIR = fileURLToPath(new URL('sets', import.meta.url));

/** When every set is written, by the server's clock. It is a Monday. */
export const TODAY = '2030-03-04';
export const NOW = `${TODAY}T09:00:00Z`;
export const DRAFT_WEEK = '2030-03-18';

/** A set's `facts.json`. Its tokens and key open nothing but the set itself. */
export interface Facts {
  recordFormat: number;
  athlete: { id: string; email: string; token: string };
  coach: { id: string; email: string; token: string };
  deletedToken: string;
  providerKey: string;
  importedRouteId: string;
}

/** A line of a set's `records.jsonl`: what the release that wrote the set showed of it. */
export interface Shown {
  /** The two accounts on the server, and the device's outbox. */
  by: 'athlete' | 'coach' | 'outbox';
  change: Change;
}
