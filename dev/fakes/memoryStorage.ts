import type { KeyValueStorage, SnapshotFiles } from '@/types/services';

export function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    // AsyncStorage also reads an empty value as null.
    getItem: async (key) => valuesByKey.get(key) || null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

const ROOT_NAME = '';

function getDirectoryName(path: string): string {
  return path.includes('/') ? path.split('/')[0] : ROOT_NAME;
}

export function createMemorySnapshotFiles(): SnapshotFiles {
  /** Each directory maps the whole path of a file to its text. */
  const directories = new Map<string, Map<string, string>>();
  const getFiles = (name: string): Map<string, string> => directories.get(name) ?? new Map();

  const readFile = async (path: string): Promise<string> => {
    const text = getFiles(getDirectoryName(path)).get(path);
    if (text === undefined) throw new Error(`Snapshot file ${path} does not exist`);
    return text;
  };
  const writeFile = async (path: string, text: string): Promise<void> => {
    const name = getDirectoryName(path);
    directories.set(name, getFiles(name).set(path, text));
  };

  return {
    listDirectoryNames: async () => [...directories.keys()].filter((name) => name !== ROOT_NAME),
    listFileNames: async () => [...getFiles(ROOT_NAME).keys()],
    readFile,
    writeFile,
    moveFile: async (fromPath, toPath) => {
      await writeFile(toPath, await readFile(fromPath));
      getFiles(getDirectoryName(fromPath)).delete(fromPath);
    },
    getDirectorySizeBytes: async (name) =>
      [...getFiles(name).values()].reduce((sum, text) => sum + text.length, 0),
    deleteDirectory: async (name) => void directories.delete(name),
  };
}
