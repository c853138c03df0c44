import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Files from real devices are under their own licences, so they are kept outside the repository. */
const FOLDER =
  process.env.SAMPLES_DIR ?? fileURLToPath(new URL('../../../../../../shared/samples', import.meta.url));

export const HAS_SAMPLES = existsSync(join(FOLDER, 'expected.json'));
export const readSample = (name: string): Buffer => readFileSync(join(FOLDER, name));
