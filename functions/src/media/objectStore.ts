import type { Readable } from 'node:stream';

export interface StoredObject {
  key: string;
  sizeBytes: number;
}

export type UrlGrant =
  | { method: 'GET'; key: string; expiresAt: number; contentType: string; disposition: string }
  | { method: 'PUT'; key: string; expiresAt: number; sizeBytes: number };

/** The Function side of media storage. Every key starts with its owner's uid and a slash. */
export interface ObjectStore {
  /** Where signed addresses point. The pages' content security policy allows only this origin. */
  readonly origin: string;
  signUrl(grant: UrlGrant): Promise<string>;
  /** Null where there is no such object. */
  size(key: string): Promise<number | null>;
  /** Every object under a prefix that ends in a slash, in any order. */
  list(prefix: string): Promise<StoredObject[]>;
  /** Both ends of a range are included. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** The object appears whole or not at all. */
  write(key: string, body: Readable): Promise<void>;
  /** Like `removeAll`, it takes what is already gone as done. */
  remove(key: string): Promise<void>;
  /** Removes every object under a prefix that ends in a slash. */
  removeAll(prefix: string): Promise<void>;
}
