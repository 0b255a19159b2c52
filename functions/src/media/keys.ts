import { randomUUID } from 'node:crypto';
import type { Run } from '@domain/upload/parts';

export function newFolder(ownerId: string): string {
  return `${ownerId}/media/${randomUUID()}/`;
}

/** The file as it arrives. It may still say where it was taken, so no recipient gets it. */
export function partsFolder(folder: string): string {
  return `${folder}parts/`;
}

export function runKey(folder: string, { number, sizeBytes }: Run): string {
  return `${partsFolder(folder)}${number}-${sizeBytes}`;
}

/** The parts joined, of a file that could not be prepared. No recipient gets this either. */
export function receivedKey(folder: string): string {
  return `${folder}received`;
}

export function mediaKeyIn(folder: string, extension: string): string {
  return `${folder}media${extension}`;
}

export function coverKeyIn(folder: string): string {
  return `${folder}cover.jpg`;
}

/** A photo's copy at the size of a screen. */
export function screenKeyOf(mediaKey: string): string {
  return `${mediaKey}.screen.jpg`;
}

export function isKeyOf(ownerId: string, key: string): boolean {
  const [first, ...rest] = key.split('/');
  return first === ownerId && rest.length > 0 && rest.every((name) => /^\w[\w.-]*$/.test(name));
}

export function keysOf(ownerId: string, keys: readonly (string | null | undefined)[]): string[] {
  return keys.flatMap((key) => (key && isKeyOf(ownerId, key) ? key : []));
}
