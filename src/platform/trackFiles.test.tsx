import { requireNativeModule } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { clearTemporaryFiles } from './temporaryFiles';
import { DEVICE_TRACK_FILES } from './trackFiles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function writeFile(directory: Directory, fileName: string, sizeBytes: number) {
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  file.write(new Uint8Array(sizeBytes));
  return file;
}

function pickFileOfSize(sizeBytes: number) {
  const { uri } = writeFile(new Directory(Paths.cache, 'DocumentPicker'), 'copy.gpx', sizeBytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: '../run.gpx' }] });
  return DEVICE_TRACK_FILES.pickFile();
}

async function mountRoot(onOpen: (uri: string) => void) {
  const unsubscribe = DEVICE_TRACK_FILES.subscribeToOpenedFiles(onOpen);
  await Promise.resolve();
  unsubscribe();
}

describe('DEVICE_TRACK_FILES', () => {
  beforeEach(clearTemporaryFiles);

  it('reads a picked file in chunks of 64 KiB', async () => {
    const file = await pickFileOfSize(100_000);

    const chunkSizes = [];
    for await (const chunk of file.readChunks()) chunkSizes.push(chunk.length);

    expect(chunkSizes).toEqual([65_536, 34_464]);
  });

  it('leaves no copy of a picked file after dispose', async () => {
    const file = await pickFileOfSize(10);

    await file.dispose();

    const directories = ['DocumentPicker', 'temporary'].map(
      (name) => new Directory(Paths.cache, name),
    );
    expect(directories.flatMap((directory) => directory.list())).toEqual([]);
  });

  it.each([
    ['deletes', 'Inbox', false],
    ['keeps', 'Mail/Inbox', true],
  ])('%s an opened file in %s', async (_action, directoryPath, expectedExists) => {
    const source = writeFile(new Directory(Paths.document, directoryPath), 'run.gpx', 10);

    await DEVICE_TRACK_FILES.openFile(source.uri);

    expect(source.exists).toBe(expectedExists);
  });

  it('opens all that a content provider streams', async () => {
    const copyContent = async (_contentUri, fileUri) => new File(fileUri).write(new Uint8Array(10));
    jest.mocked(requireNativeModule).mockReturnValue({ copyContent });

    const file = await DEVICE_TRACK_FILES.openFile('content://mail/attachment/7');

    expect(file.sizeBytes).toBe(10);
  });

  it('leaves no copy when one of several picked files fails', async () => {
    const { uri } = writeFile(new Directory(Paths.cache, 'DocumentPicker'), 'a.gpx', 10);
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri }, { uri: 'content://b' }] });
    jest
      .mocked(requireNativeModule)
      .mockReturnValue({ copyContent: () => Promise.reject(new Error()) });

    await expect(DEVICE_TRACK_FILES.pickFiles()).rejects.toThrow();

    expect(new Directory(Paths.cache, 'temporary').list()).toEqual([]);
  });

  it('reports the content URIs of several shared files together', async () => {
    const query = 'uri=content%3A%2F%2Fa%2F1&uri=file%3A%2F%2F%2Fb&uri=content%3A%2F%2Fa%2F2';
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`lapwright://shared-files?${query}`);
    const onOpen = jest.fn();

    await mountRoot(onOpen);

    expect(onOpen.mock.calls).toEqual([['content://a/1', 'content://a/2']]);
  });

  it.each([
    ['content://mail/attachment/7', 1],
    ['lapwright://expo-development-client', 0],
  ])('reports the launch URL %s %d times', async (url, expectedCallCount) => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    const onOpen = jest.fn();

    await mountRoot(onOpen);

    expect(onOpen).toHaveBeenCalledTimes(expectedCallCount);
  });

  it.each([
    [100, 1],
    [5000, 2],
  ])(
    'reports a launch URL that a new root repeats after %d ms %d times',
    async (delayMs, count) => {
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`content://mail/${delayMs}`);
      const getNow = jest.spyOn(performance, 'now').mockReturnValue(0);
      const onOpen = jest.fn();
      await mountRoot(onOpen);

      getNow.mockReturnValue(delayMs);
      await mountRoot(onOpen);

      expect(onOpen).toHaveBeenCalledTimes(count);
    },
  );
});
