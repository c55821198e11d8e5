import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from './pickPhoto';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

describe('pickPhoto', () => {
  it('resolves null when the picker is closed', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto()).toBeNull();
  });

  it('leaves no copy of the photo after dispose', async () => {
    const pickerCopy = new File(Paths.cache, 'picked.jpg');
    pickerCopy.write(new Uint8Array(10));
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: pickerCopy.uri }] });
    const photo = await pickPhoto();
    expect(new File(photo.uri).exists).toBe(true);

    await photo.dispose();

    expect([pickerCopy.exists, new File(photo.uri).exists]).toEqual([false, false]);
  });
});
