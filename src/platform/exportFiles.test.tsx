import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { DEVICE_EXPORT_FILES } from './exportFiles';
import { clearTemporaryFiles } from './temporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function* generateChunks(finalError?: Error) {
  yield new TextEncoder().encode('<gpx>');
  yield new TextEncoder().encode('</gpx>');
  if (finalError) throw finalError;
}

describe('DEVICE_EXPORT_FILES', () => {
  beforeEach(clearTemporaryFiles);

  it('appends every chunk to the track file', async () => {
    const { uri } = await DEVICE_EXPORT_FILES.writeTrackFile('run.gpx', 'gpx', generateChunks());

    expect(await new File(uri).text()).toBe('<gpx></gpx>');
  });

  it('leaves no partial track file when the chunks reject', async () => {
    const chunks = generateChunks(new Error('signal was aborted'));

    await expect(DEVICE_EXPORT_FILES.writeTrackFile('run.gpx', 'gpx', chunks)).rejects.toThrow(
      'aborted',
    );

    expect(new Directory(Paths.cache, 'temporary').list()).toEqual([]);
  });

  it('moves the printed PDF to a file with the given name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write('%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

    const { uri } = await DEVICE_EXPORT_FILES.printPdfFile('run.pdf', '<p>Run</p>');

    expect(new File(uri)).toMatchObject({ name: 'run.pdf', exists: true });
    expect(printedFile.exists).toBe(false);
  });

  it('gives the capture size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue('cG5n');

    await DEVICE_EXPORT_FILES.capturePngFile(
      'run.png',
      { current: null },
      { width: 1080, height: 1350 },
    );

    const expectedSize = Platform.select({
      ios: { width: 360, height: 450 },
      default: { width: 1080, height: 1350 },
    });
    expect(jest.mocked(captureRef).mock.calls[0][1]).toMatchObject(expectedSize);
  });

  it('adds nothing to the photo library when permission is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

    const result = await DEVICE_EXPORT_FILES.saveToPhotos({
      name: 'run.png',
      kind: 'png',
      uri: 'run.png',
    });

    expect(result).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  it('keeps a released file only on Android, where another app can still read it', async () => {
    const file = await DEVICE_EXPORT_FILES.writeTrackFile('run.gpx', 'gpx', generateChunks());

    await DEVICE_EXPORT_FILES.releaseFile(file);

    expect(new File(file.uri).exists).toBe(Platform.OS === 'android');
  });
});
