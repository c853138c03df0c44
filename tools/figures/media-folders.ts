import { fileURLToPath } from 'node:url';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const PICTURES_DIR = fromRoot('apps/mobile/assets/exercises');
export const VIDEOS_DIR = fromRoot('apps/api/assets/exercises');
export const PICTURE_LIST_FILE = fromRoot('apps/mobile/src/features/library/pictures.generated.ts');
