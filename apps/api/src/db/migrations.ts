import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { MigrationConfig } from 'drizzle-orm/migrator';
import { inPackage } from '../core/package-root';

const SOURCE_DIR = inPackage('apps/api/src');
/** Other modules' tables refer to these. */
const FOUNDATIONS = ['auth', 'sync'];

/** Each module keeps its tables in `tables.ts`, with a history of its own in `migrations/`. */
export function moduleMigrations(): MigrationConfig[] {
  return [...new Set([...FOUNDATIONS, ...readdirSync(SOURCE_DIR).sort()])]
    .map((module) => ({ migrationsTable: module, migrationsFolder: join(SOURCE_DIR, module, 'migrations') }))
    .filter(({ migrationsFolder }) => existsSync(migrationsFolder));
}
