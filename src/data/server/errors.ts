import { Refusal } from '@domain/refusal';

export function requireConnection(online: boolean): void {
  if (!online)
    throw new Refusal(
      'failed-precondition',
      'This needs a connection. Nothing has changed, so try again once you are online.',
    );
}

/** A sentence for the owner about an action that did not go through. */
export function explain(error: unknown): string {
  return error instanceof Refusal
    ? error.message
    : 'This needs a connection, and Tillthen did not answer. Nothing was lost. Please try again.';
}

export const NO_MEDIA_STORE =
  'Tillthen cannot send recordings yet. This one is safe on this phone, and written memories go out as usual.';
