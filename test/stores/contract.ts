import type { Call } from '@domain/calls';
import type { MediaStore } from '@domain/upload/mediaStore';
import { describe } from 'vitest';

import type { ObjectStore } from '../../functions/src/media/objectStore';
import { mediaStoreContract } from './mediaStoreContract';
import { objectStoreContract } from './objectStoreContract';

export interface StoreUnderTest {
  objectStore: ObjectStore;
  mediaStore: (call: Call) => MediaStore;
  /** Where the responder's page is served, which the store's CORS settings must allow. */
  pagesOrigin: string;
}

/** All that Tillthen needs of a media store, on both sides. */
export function describeStoreContract({ objectStore, mediaStore, pagesOrigin }: StoreUnderTest) {
  describe('the Functions’ side', () => objectStoreContract(objectStore, pagesOrigin));
  describe('the app’s side', () => mediaStoreContract(objectStore, mediaStore));
}
