export const refusalCodes = [
  'invalid-argument',
  'failed-precondition',
  'not-found',
  'permission-denied',
  'resource-exhausted',
  'unauthenticated',
] as const;

export type RefusalCode = (typeof refusalCodes)[number];

/** A "no" that asking again will not change. Its message is a sentence for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
