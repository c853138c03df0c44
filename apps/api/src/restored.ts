import { exitWithComplaint, readSettings } from './core/settings';
import { openDatabase } from './db/open-database';
import { renewEpoch } from './sync/epoch';

try {
  const database = await openDatabase(readSettings(process.env));
  await renewEpoch(database.db);
  await database.close();
  console.log('Marked as restored. Each device will send its records again when it next syncs.');
} catch (error) {
  exitWithComplaint(error);
}
