import type { KeyValueStorage, SnapshotFiles } from '@/types/services';

export function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

export function createMemorySnapshotFiles(): SnapshotFiles {
  const textsByFileName = new Map<string, string>();
  return {
    listFileNames: async () => [...textsByFileName.keys()],
    readFile: async (fileName) => {
      const text = textsByFileName.get(fileName);
      if (text === undefined) throw new Error(`Snapshot file ${fileName} does not exist`);
      return text;
    },
    writeFile: async (fileName, text) => void textsByFileName.set(fileName, text),
    deleteFile: async (fileName) => void textsByFileName.delete(fileName),
  };
}
