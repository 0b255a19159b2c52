import type { Call } from '@domain/calls';
import { KEYS_PER_CALL } from '@domain/calls/media';
import { Refusal } from '@domain/refusal';
import type { MediaStore, OwnerTarget } from '@domain/upload/mediaStore';
import { signedPartStore, type Put } from '@domain/upload/signedParts';
import { sleep } from '@domain/upload/waiting';
import { xhrPut } from '@domain/upload/xhrPut';

/** The covers of one screen ask in the same moment, and share one call. */
function batchedUrls(call: Call): MediaStore['getUrl'] {
  let open: { keys: string[]; urls: Promise<(string | null)[]> } | null = null;

  return async (key) => {
    if (!open || open.keys.length === KEYS_PER_CALL) {
      const keys: string[] = [];
      const urls = sleep(0).then(() => {
        if (open?.keys === keys) open = null;
        return call('mediaUrls', { keys });
      });
      open = { keys, urls };
    }
    const index = open.keys.push(key) - 1;
    const url = (await open.urls)[index];
    if (!url) throw new Refusal('not-found', 'That file is not in your account.');
    return url;
  };
}

/** Sends the parts of a file in the app's folder on to whichever store the Functions were handed. */
export function createMediaStore(call: Call, put: Put = xhrPut): MediaStore {
  return {
    ...signedPartStore<OwnerTarget>(
      {
        start: (file) => call('startUpload', file),
        sign: (run) => call('signParts', run),
        complete: (id) => call('completeUpload', { id }),
      },
      put,
    ),
    getUrl: batchedUrls(call),
    async remove(key) {
      await call('removeMedia', { key });
    },
  };
}
