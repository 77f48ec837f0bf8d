import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { deviceGallery } from '../deviceGallery';
import { fileMediaStore } from '../fileMediaStore';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn(),
  MediaSubtype: { HIGH_FRAME_RATE: 'highFrameRate' },
}));

const PICKED_URI = 'file:///mock/cache/ImagePicker/render.mov';

beforeEach(() => {
  jest.clearAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: PICKED_URI, assetId: 'A1/L0/001' }],
  });
  Asset.mockImplementation(() => ({ getMediaSubtypes: async () => [] }));
});

it('needs the library permission on iOS only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  const { status } = await deviceGallery.pickVideo();

  expect(status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
});

it('reports a cancelled pick', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceGallery.pickVideo()).toEqual({ status: 'cancelled' });
});

it("returns the picker's copy of a normal video", async () => {
  expect(await deviceGallery.pickVideo()).toEqual({ status: 'picked', uri: PICKED_URI });
});

describe('a slow-motion video on iOS', () => {
  const original = new File(Paths.document, 'IMG_0001.MOV');
  let platformOverride;

  beforeEach(() => {
    platformOverride = jest.replaceProperty(Platform, 'OS', 'ios');
    original.write('240 fps original');
    Asset.mockImplementation(() => ({
      getMediaSubtypes: async () => ['highFrameRate'],
      getUri: async () => `${original.uri}#YnBsaXN0MDA`,
    }));
  });

  afterEach(() => platformOverride.restore());

  it('is returned as its original', async () => {
    const { uri } = await deviceGallery.pickVideo();

    expect(Asset).toHaveBeenCalledWith('ph://A1/L0/001');
    expect(new File(uri).textSync()).toBe('240 fps original');
  });

  it('stays in the gallery when the app deletes its videos', async () => {
    const { uri } = await deviceGallery.pickVideo();

    await fileMediaStore.saveVideo('user', uri);
    await fileMediaStore.deleteTemporaryFiles();

    expect(original.exists).toBe(true);
  });

  it("is returned as the picker's render when limited access hides the original", async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    Asset.mockImplementation(() => ({
      getMediaSubtypes: () => Promise.reject(new Error('Asset not found')),
    }));

    expect(await deviceGallery.pickVideo()).toEqual({ status: 'picked', uri: PICKED_URI });
    consoleWarn.mockRestore();
  });
});
