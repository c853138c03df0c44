import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the loader that runs the server's TypeScript, so it brings its own.
// The package has read-file.ts itself compiled under this name.
export const { readFile } = await tsImport('./read-file.ts', import.meta.url);
