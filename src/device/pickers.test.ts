import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { put } from '../../test/support/phoneFiles';
import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test('a HEIC photo is asked for as JPEG, and named as one', async () => {
  const { uri } = put(Paths.cache, 'ABC.jpg', 'photo');
  const asset = { uri, fileName: 'IMG_0042.HEIC', mimeType: 'image/jpeg', width: 4, height: 3 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await pickers.fromLibrary()).toEqual({
    uri,
    name: 'IMG_0042.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 5,
  });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a document comes with its size, and on Android uncopied', async () => {
  const asset = { uri: 'content://7', name: 'Wedding.zip', size: 3e9, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await pickers.anyFile()).toEqual({
    uri: asset.uri,
    name: asset.name,
    mimeType: null,
    sizeBytes: 3e9,
  });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});

test('backing out gives nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect([await pickers.anyFile(), await pickers.profilePhoto()]).toEqual([null, null]);
});
