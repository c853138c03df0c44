import { z } from 'zod';
import { writeBackup } from '../backup/write-backup';
import { carryOut, orderSchema, type Outcome } from '../billing/orders';
import { causeOf } from '../core/log-fault';
import { readSecret } from '../core/secret';
import type { Settings } from '../core/settings';
import type { Db } from '../db/database';

/** What the operator can have done while the server runs. */
export const errandSchema = z.union([
  orderSchema,
  z.object({ action: z.literal('backup'), file: z.string() }),
]);
export type Errand = z.infer<typeof errandSchema>;

export async function carryOutErrand(db: Db, settings: Settings, errand: Errand): Promise<Outcome> {
  if (errand.action !== 'backup') return carryOut(db, errand, Date.now());
  const secret = readSecret(settings);
  if (!secret) {
    const message = `There is no secret in ${settings.DATA_DIR}. Set SECRET or DATA_DIR as the server has them.`;
    return { isDone: false, message };
  }
  return writeBackup(db, secret, errand.file).then(
    (rows) => ({
      isDone: true,
      message: `Wrote ${rows} rows and the secret to ${errand.file}. Keep it private.`,
    }),
    (error: unknown) => ({
      isDone: false,
      message: `No backup was written: ${(causeOf(error) as Error).message}`,
    }),
  );
}
