import { clearFileCopies } from '@/platform/file-sharing';
import { notifier } from '@/platform/notifier';

/** What an account leaves outside its own file, which the store removes. */
export async function clearDevice(): Promise<void> {
  await notifier.cancelAll();
  clearFileCopies();
}
