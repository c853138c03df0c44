import { type Collection, idField } from '@multisport/shared/records';
import { z } from 'zod';

// Where everything lies in an export. Exports outlive releases, so these names never change.

export const MANIFEST_FILE = 'multisport-export.json';
export const ARRIVALS_FILE = 'server/activity-arrivals.json';

export const manifestSchema = z.object({
  /** The `RECORD_FORMAT` of the server that wrote it. */
  format: z.number().int().min(1),
  userId: idField,
  exportedAt: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** A large collection goes on in `session-2.json` and so forth, so that no reader needs all of it in memory. */
export const recordsFile = (collection: Collection, partIndex: number): string =>
  `records/${collection}${partIndex > 0 ? `-${partIndex + 1}` : ''}.json`;

export const isRecordsFile = (name: string, collection: Collection): boolean =>
  new RegExp(`^records/${collection}(-\\d+)?\\.json$`).test(name);

export const routeFile = (routeId: string): string => `routes/${routeId}.json`;
