import type { Readable } from 'node:stream';

export interface StoredPart {
  /** From 1. */
  number: number;
  sizeBytes: number;
}

export type UrlGrant =
  | { method: 'GET'; key: string; expiresAt: number; contentType: string; disposition: string }
  | { method: 'PUT'; key: string; expiresAt: number; uploadId: string; part: StoredPart };

/** The Function side of media storage. Every key starts with its owner's uid and a slash. */
export interface ObjectStore {
  /** Where signed addresses point. The pages' content security policy allows only this origin. */
  readonly origin: string;
  beginUpload(key: string): Promise<string>;
  /** The whole parts, in order. Null once the upload is finished or aborted. */
  listParts(key: string, uploadId: string): Promise<StoredPart[] | null>;
  finishUpload(key: string, uploadId: string): Promise<void>;
  /** Like `remove` and `removeAll`, it takes what is already gone as done. */
  abortUpload(key: string, uploadId: string): Promise<void>;
  signUrl(grant: UrlGrant): Promise<string>;
  /** Null where there is no such object. */
  size(key: string): Promise<number | null>;
  /** Both ends of a range are included. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** The object appears whole or not at all. */
  write(key: string, body: Readable): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes every object and unfinished upload under a prefix that ends in a slash. */
  removeAll(prefix: string): Promise<void>;
}
