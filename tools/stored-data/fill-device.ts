import type { TestClient } from '@multisport/api/testing';
import { knownWorkout, sessionOn, TestPlay } from '@multisport/shared/fixtures';
import type { Measurement } from '@multisport/shared/records';
import type { SqlDriver } from '@/db/driver';
import { appendJournal } from '@/db/statements';
import type { TestDevice } from '@/testing/device';
import { TODAY } from './data-set';

/** Leaves a refused record, an unsent edit, an unsent run with its Route, and a workout two sets in. */
export async function fillDevice(device: TestDevice, { user }: TestClient): Promise<void> {
  await device.sync();
  const measurement = Object.values(device.held('measurement'))[0] as Measurement;
  device.put('measurement', { ...measurement, id: crypto.randomUUID(), date: 'soon' } as Measurement);
  await device.sync();

  device.put('measurement', { ...measurement, value: 71.5 } as Measurement);
  const [id, routeId] = [crypto.randomUUID(), crypto.randomUUID()];
  device.put('session', sessionOn(TODAY, 'run', { id, routeId, athleteId: user.id }));
  const route = {
    id: routeId,
    sessionId: id,
    points: [0, 1, 2].map((t) => ({ t, lat: 60 + t / 1e4, lng: 10 })),
  };
  device.put('route', route);

  const play = new TestPlay(knownWorkout('G2')).at(30).logSet().at(240).logSet();
  device.replica.disk.write(appendJournal('player', [play.start, ...play.events]));
  device.replica.setDeviceValue('player.playing', { sessionId: play.start.sessionId });
  device.replica.setDeviceValue('deviceId', device.deviceId);
  await device.replica.disk.flush();
}

export async function dumpDevice(file: SqlDriver): Promise<string> {
  const column = async (sql: string): Promise<string[]> =>
    (await file.getAllAsync<{ text: string }>(sql, [])).map(({ text }) => text);
  const statements = await column('SELECT sql AS text FROM sqlite_master WHERE sql IS NOT NULL');
  for (const table of await column("SELECT name AS text FROM sqlite_master WHERE type = 'table'")) {
    const values = (
      await column(`SELECT 'quote(' || name || ')' AS text FROM pragma_table_info('${table}')`)
    ).join(" || ', ' || ");
    const rows = await column(
      `SELECT 'INSERT INTO ${table} VALUES (' || ${values} || ')' AS text FROM ${table} ORDER BY rowid`,
    );
    if (rows.length === 0) throw new Error(`The device's ${table} is empty. Fill it in fill-device.ts.`);
    statements.push(...rows);
  }
  statements.push(
    ...(await column("SELECT 'PRAGMA user_version = ' || user_version AS text FROM pragma_user_version")),
  );
  return statements.map((statement) => `${statement};\n`).join('');
}
