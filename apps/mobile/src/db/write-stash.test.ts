import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sqliteFile } from '@/testing/sqlite-file';
import { DiskQueue } from './disk-queue';
import { readJournalEntries } from './queries';
import { migrateSchema } from './schema';
import { appendJournal } from './statements';
import { finishStashedWrites } from './write-stash';

const settle = () => new Promise((resolve) => setImmediate(resolve));

function memoryStash() {
  let text;
  let listener;
  return {
    leave: () => listener(),
    onLeave: (given) => ((listener = given), () => undefined),
    read: () => text && JSON.parse(text),
    keep: (writes) => void (text = JSON.stringify(writes)),
    clear: () => void (text = undefined),
  };
}

/** A file whose calls take effect at once but are answered only on demand, as a worker's are. */
function answeredOnDemand(file) {
  const answers = [];
  const held =
    (call) =>
    (...values) =>
      call(...values).then((result) => new Promise((resolve) => answers.push(() => resolve(result))));
  return {
    driver: { ...file, execAsync: held(file.execAsync), runAsync: held(file.runAsync) },
    answer: () => answers.shift()?.(),
  };
}

const journalOf = (file) => readJournalEntries(new DiskQueue(file, () => undefined), 'sets');

test('whenever a page closes, the next one finds each write made before it left, once and in order', async () => {
  const step = fc.constantFrom('write', 'answer', 'answer', 'answer', 'leave');
  const page = fc.array(step, { maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.array(page, { minLength: 1, maxLength: 3 }), async (pages) => {
      const file = await sqliteFile();
      await migrateSchema(file);
      const stash = memoryStash();
      let writes = 0;
      for (const steps of pages) {
        const { driver, answer } = answeredOnDemand(file);
        const disk = new DiskQueue(driver, () => undefined, stash);
        const write = () => disk.write(appendJournal('sets', [{ set: writes++ }]));
        for (const name of [...steps, 'leave']) {
          ({ write, answer, leave: stash.leave })[name]();
          await settle();
        }
        await file.execAsync('ROLLBACK').catch(() => undefined);
        await finishStashedWrites(file, stash);
        expect(await journalOf(file)).toEqual(Array.from({ length: writes }, (_, set) => ({ set })));
        expect(stash.read()).toBeUndefined();
      }
    }),
    { seed: 11, numRuns: 100 },
  );
});

test('what was stashed while a page was hidden is not written again after that page went on and crashed', async () => {
  const file = await sqliteFile();
  await migrateSchema(file);
  const stash = memoryStash();
  const disk = new DiskQueue(file, () => undefined, stash);
  disk.write(appendJournal('sets', [{ set: 0 }]));
  stash.leave();
  disk.write(appendJournal('sets', [{ set: 1 }]));
  await disk.flush();

  await finishStashedWrites(file, stash);
  expect(await journalOf(file)).toEqual([{ set: 0 }, { set: 1 }]);
});
