import { Clock } from './core/clock';
import { createMailer } from './core/mailer';
import { exitWithComplaint, readSettings } from './core/settings';
import { openDatabase } from './db/open-database';
import { Jobs } from './jobs/jobs';
import { startServer } from './server';

try {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  const server = await startServer({
    settings,
    database,
    clock: new Clock(),
    mailer: createMailer(settings),
  });
  await server.app.get(Jobs).startTimetable();

  // Ctrl-C arrives twice when a parent process passes it on.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  console.log(`Ready at ${server.url}`);
} catch (error) {
  exitWithComplaint(error);
}
