export { buildWebIfStale as default } from '../../tools/web-build';
