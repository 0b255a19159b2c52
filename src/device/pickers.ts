import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile, Pickers } from '@/services/pickers';

async function pickFromLibrary(options: ImagePickerOptions): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    // JPEG in place of HEIC, which only Safari shows.
    preferredAssetRepresentationMode: Representation.Compatible,
    shouldDownloadFromNetwork: true,
    ...options,
  });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    // The library's name for it may still end in .HEIC.
    name: Paths.parse(asset.fileName ?? file.name).name + file.extension,
    mimeType: asset.mimeType ?? (file.type || null),
    sizeBytes: file.size,
  };
}

export const pickers: Pickers = {
  fromLibrary: () => pickFromLibrary({ mediaTypes: ['images', 'videos'] }),

  profilePhoto: () =>
    pickFromLibrary({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1], quality: 0.9 }),

  async anyFile() {
    // Android lends the file uncopied, so one that is too large can be refused at once.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const { uri, name, mimeType = null, size = null } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },
};
