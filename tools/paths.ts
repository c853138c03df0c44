import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIR = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = join(ROOT_DIR, 'apps/mobile');
export const WEB_DIR = join(APP_DIR, 'dist/web');
