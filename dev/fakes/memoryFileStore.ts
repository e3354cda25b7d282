import type { FileStore } from '@/lib/dependencies';
import { fromByteArray } from 'base64-js';

function toDataUri(pngBytes: Uint8Array): string {
  return `data:image/png;base64,${fromByteArray(pngBytes)}`;
}

export function createMemoryFileStore(): FileStore {
  const bytesByFileName = new Map<string, Uint8Array>();

  return {
    listFileNames: () => [...bytesByFileName.keys()],
    getByteCount: () =>
      [...bytesByFileName.values()].reduce((byteCount, bytes) => byteCount + bytes.length, 0),
    findFileUri(fileName) {
      const bytes = bytesByFileName.get(fileName);
      return bytes ? toDataUri(bytes) : null;
    },
    async readFile(fileName) {
      const bytes = bytesByFileName.get(fileName);
      if (!bytes) throw new Error(`fileName "${fileName}" does not exist`);
      return bytes;
    },
    async writeFile(fileName, bytes) {
      bytesByFileName.set(fileName, bytes);
      return toDataUri(bytes);
    },
    deleteFile: (fileName) => bytesByFileName.delete(fileName),
  };
}
