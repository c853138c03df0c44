import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../testing/test-database';

test.runIf(process.env.TEST_DATABASE_URL)('a BEGIN that fails costs the pool no connection', async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  for (let attempt = 0; attempt < 20; attempt++) {
    await expect(db.transaction(async () => {}, { isolationLevel: 'unknown' })).rejects.toThrow('begin');
  }
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});
