import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { writeStashOf } from '@/platform/write-stash';
import type { SqlDriver } from './driver';

const fileOf = (userId: string): string => `${userId}.db`;

/** Each account has a file of its own, so no query can show one account's records to another. */
export const openAccountFile = (userId: string): Promise<SqlDriver> => openDatabaseAsync(fileOf(userId));

export function deleteAccountFile(userId: string): Promise<void> {
  writeStashOf(userId)?.clear();
  return deleteDatabaseAsync(fileOf(userId));
}
