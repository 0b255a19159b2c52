import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import type { Put } from '@domain/upload/signedParts';

const STEP_BYTES = 256 * 1024;

/** What `xhrPut` does, for Node, which has no XMLHttpRequest. */
export const nodePut: Put = (url, bytes, { signal, onProgress } = {}) =>
  new Promise((resolve, reject) => {
    const request = (url.startsWith('https:') ? https : http).request(
      url,
      {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream', 'Content-Length': bytes.length },
        signal,
      },
      (response) => resolve(response.resume().statusCode ?? 0),
    );
    request.on('error', reject);

    function* steps(): Generator<Uint8Array> {
      for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        yield bytes.subarray(at, at + STEP_BYTES);
        onProgress?.(Math.min(at + STEP_BYTES, bytes.length));
      }
    }
    pipeline(steps, request).catch(reject);
  });
