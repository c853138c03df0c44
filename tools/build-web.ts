import { buildWebIfStale } from './web-build';

await buildWebIfStale();
