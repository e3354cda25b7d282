import type { FileStore } from '@/lib/dependencies';

/** For cleanup, whose failure must not hide the rain. */
export function tryDeleteFile(store: FileStore, fileName: string): void {
  try {
    store.deleteFile(fileName);
  } catch {
    // The next cleanup finds the file again.
  }
}
