import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The compiled server lies as deep as this file, in apps/api/dist/command, and the package keeps the checkout's layout.
const ROOT_DIR = fileURLToPath(new URL('../../../..', import.meta.url));

/** A file that ships with the server. It must also be under `files` in the root package.json. */
export const inPackage = (path: string): string => join(ROOT_DIR, path);
