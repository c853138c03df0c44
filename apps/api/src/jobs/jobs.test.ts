import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../testing/test-database';
import { Jobs } from './jobs';

test('a queued job runs once for its key, and only if its transaction commits', async () => {
  const database = await openTestDatabase();
  const jobs = new Jobs(database);
  onTestFinished(() => jobs.stop().then(() => database.close()));
  const done: string[] = [];
  jobs.register('note', { run: async ({ word }: { word: string }) => done.push(word) });
  await jobs.start();

  const undone = database.db.transaction(async (tx) => {
    await jobs.enqueue('note', { word: 'undone' }, { tx });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await database.db.transaction(async (tx) => {
    for (const word of ['first', 'again']) await jobs.enqueue('note', { word }, { tx, key: 'same' });
  });
  await jobs.enqueue('note', { word: 'last' });
  await expect.poll(() => done.toSorted(), { timeout: 30_000 }).toEqual(['first', 'last']);
});
