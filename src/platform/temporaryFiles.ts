import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY = new Directory(Paths.cache, 'temporary');

/** Returns a file that does not exist yet, alone in a new directory, so it can keep any name. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(TEMPORARY_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** Moves a file that a library wrote into the directory that `clearTemporaryFiles` empties. */
export async function moveToTemporaryFile(uri: string, fileName: string): Promise<File> {
  const file = createTemporaryFile(fileName);
  await new File(uri).move(file);
  return file;
}

export function deleteTemporaryFile(uri: string): void {
  const directory = new File(uri).parentDirectory;
  if (directory.exists) directory.delete();
}

/** Deletes the imports and exports that an earlier launch left behind. */
export function clearTemporaryFiles(): void {
  if (TEMPORARY_DIRECTORY.exists) TEMPORARY_DIRECTORY.delete();
}
