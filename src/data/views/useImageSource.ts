import { limits } from '@domain/limits';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { useServices } from '@/services/services';

/**
 * A picture from the store by its key, or from this phone while it has no key yet.
 * It is cached under the key, not the signed address, so one seen before shows offline.
 */
export function useImageSource(key: string | null, localPath?: string | null): ImageSource | null {
  const { files, mediaStore } = useServices();

  async function find(): Promise<ImageSource | null> {
    if (!key) return localPath ? { uri: await files.uri(localPath) } : null;
    const cached = await Image.getCachePathAsync(key);
    if (cached) return { uri: `file://${cached}` };
    return mediaStore && { uri: await mediaStore.getUrl(key), cacheKey: key };
  }

  const { data } = useQuery({
    queryKey: ['image', key ?? localPath],
    queryFn: find,
    enabled: Boolean(key ?? localPath),
    networkMode: 'offlineFirst',
    staleTime: limits.signedUrlLifeMs / 2,
  });
  return data ?? null;
}
