import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

/** Android cannot read back an AsyncStorage value over 2 MB, and a character takes up to three bytes. */
const MOST_CHARACTERS = 600_000;

/** Starts the key of a query that is saved for use offline. */
export const KEPT = 'kept';

export interface Queries extends Pick<
  PersistQueryClientProviderProps,
  'client' | 'persistOptions'
> {
  erase(): Promise<void>;
}

function serialize(client: PersistedClient): string {
  const text = JSON.stringify(client);
  if (text.length > MOST_CHARACTERS) throw new RangeError('Too large to keep');
  return text;
}

/** One account's query cache. */
export function createQueries(uid: string): Queries {
  const key = `tillthen.queries.${uid}`;
  const client = new QueryClient();
  client.setQueryDefaults([KEPT], { gcTime: Infinity });
  let erased = false;
  const persister = createAsyncStoragePersister({
    key,
    serialize,
    retry: removeOldestQuery,
    storage: {
      getItem: () => AsyncStorage.getItem(key),
      // Saves are throttled, so one may still come after the sign-out.
      setItem: (_key, value) => (erased ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: () => AsyncStorage.removeItem(key),
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: '1',
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] === KEPT && state.data !== undefined,
      },
    },
    erase() {
      erased = true;
      return AsyncStorage.removeItem(key);
    },
  };
}
