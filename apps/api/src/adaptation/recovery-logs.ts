import type { Session, User } from '@multisport/shared/records';
import { LOG_DAYS, MONTH_DAYS, type RecoveryLog } from '@multisport/shared/recovery';
import { type LocalDate, shiftDate } from '@multisport/shared/units';
import type { Db } from '../db/database';
import type { RecordStore } from '../sync/record-store';

export async function readRecoveryLog(
  store: RecordStore,
  athlete: User,
  today: LocalDate,
  tx?: Db,
): Promise<RecoveryLog & { sessions: Session[] }> {
  const metrics = await store.list(athlete.id, 'dailyMetric', {
    from: shiftDate(today, -MONTH_DAYS),
    to: today,
    tx,
  });
  const sessions = await store.list(athlete.id, 'session', {
    from: shiftDate(today, -LOG_DAYS),
    to: today,
    tx,
  });
  return { athlete, today, metrics, sessions };
}
