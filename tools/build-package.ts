import { buildRules, buildServer } from './server-build';
import { buildWebIfStale } from './web-build';

await Promise.all([buildServer(), buildRules(), buildWebIfStale()]);
