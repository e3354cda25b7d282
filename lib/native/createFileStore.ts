import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/dependencies';

/** The system may delete the cache directory at any time, so no method assumes that it exists. */
export function createFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.cache, directoryName);
  // A write in progress is not listed, so no cleanup deletes it. One left by a crash is listed, and pruned.
  const pendingFileNames = new Set<string>();
  let writeCount = 0;

  return {
    listFileNames() {
      const fileNames = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return fileNames.filter((fileName) => !pendingFileNames.has(fileName));
    },

    getByteCount: () => (directory.exists ? (directory.size ?? 0) : 0),

    findFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },

    readFile: (fileName) => new File(directory, fileName).bytes(),

    async writeFile(fileName, bytes) {
      const temporaryName = `${fileName}.${writeCount++}.tmp`;
      pendingFileNames.add(temporaryName);
      try {
        directory.create({ idempotent: true, intermediates: true });
        const temporaryFile = new File(directory, temporaryName);
        const file = new File(directory, fileName);
        await temporaryFile.write(bytes);
        await temporaryFile.move(file, { overwrite: true });
        return file.uri;
      } finally {
        pendingFileNames.delete(temporaryName);
      }
    },

    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
