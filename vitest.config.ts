import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here; `*.test.tsx` renders React Native and runs under jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'api and rules',
          include: ['{apps/api,packages/*}/src/**/*.test.ts', 'tools/**/*.test.ts'],
          // These mock no module, so a worker loads the server once and not for each file.
          isolate: false,
          restoreMocks: true,
        },
      },
      { extends: true, test: { name: 'app', include: ['apps/mobile/src/**/*.test.ts'] } },
    ],
    // The default leaves a core idle, which on two cores is half the machine. Each API file holds a database in memory.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
