import type { PartOptions } from './mediaStore';
import { onAbort, stopped } from './waiting';

/** For phones and browsers, where only XMLHttpRequest reports how much has been sent. */
export const xhrPut = (
  url: string,
  bytes: Uint8Array<ArrayBuffer> | Blob,
  { signal, onProgress }: PartOptions = {},
): Promise<number> =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(stopped());
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    // Android sends no body without a type.
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.upload.onprogress = (event) => onProgress?.(event.loaded);
    request.onload = () => resolve(request.status);
    request.onerror = request.ontimeout = () => reject(new Error('The connection was lost.'));
    request.onabort = () => reject(stopped());
    request.onloadend = onAbort(signal, () => request.abort());
    request.send(bytes);
  });
