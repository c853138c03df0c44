import { buildWebIfStale } from './web-build';

await buildWebIfStale();
console.log('Starting the server.');
await import('../apps/api/src/main');
