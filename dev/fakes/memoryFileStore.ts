import type { FileStore } from '@/lib/dependencies';
import { fromByteArray } from 'base64-js';

export function createMemoryFileStore(): FileStore {
  const fileByName = new Map<string, { bytes: Uint8Array; uri: string }>();

  return {
    listFileNames: () => [...fileByName.keys()],
    getByteCount: () =>
      [...fileByName.values()].reduce((byteCount, { bytes }) => byteCount + bytes.length, 0),
    findFileUri: (fileName) => fileByName.get(fileName)?.uri ?? null,
    async readFile(fileName) {
      const file = fileByName.get(fileName);
      if (!file) throw new Error(`fileName "${fileName}" does not exist`);
      return file.bytes;
    },
    async writeFile(fileName, bytes) {
      const uri = `data:image/png;base64,${fromByteArray(bytes)}`;
      fileByName.set(fileName, { bytes, uri });
      return uri;
    },
    deleteFile: (fileName) => fileByName.delete(fileName),
  };
}
