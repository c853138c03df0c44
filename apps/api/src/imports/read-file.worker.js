import { tsImport } from 'tsx/esm/api';

// A worker thread does not inherit the loader that runs the server's TypeScript, so it brings its own.
export default (await tsImport('./read-file.ts', import.meta.url)).readFile;
