import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../modules/healthkit-extras';

/** A persistent directory that no backup of the phone copies. */
export class PrivateDirectory {
  private readonly root: Directory;

  constructor(name: string) {
    this.root = new Directory(Paths.document, name);
  }

  getFile(path: string): File {
    return new File(this.root, path);
  }

  getDirectory(directoryName: string): Directory {
    return new Directory(this.root, directoryName);
  }

  listNames(EntryClass: typeof Directory | typeof File): string[] {
    const entries = this.root.exists ? this.root.list() : [];
    return entries.filter((entry) => entry instanceof EntryClass).map(({ name }) => name);
  }

  /** Creates the directory of `path`, and resolves the file without creating it. */
  async prepareFile(path: string): Promise<File> {
    const file = this.getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Android excludes all app data through `allowBackup` in app.json.
    await excludeFromBackup(this.root.uri);
    return file;
  }

  deleteDirectory(directoryName: string): void {
    const directory = this.getDirectory(directoryName);
    if (directory.exists) directory.delete();
  }
}
