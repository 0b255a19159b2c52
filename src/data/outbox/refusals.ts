import { Refusal } from '@domain/refusal';

/** What to tell the owner of a final "no". Any other error is thrown on, for the step to be tried again. */
export function refusalMessage(error: unknown): string {
  // Being signed out is not final: the step goes through after the next sign-in.
  if (error instanceof Refusal && error.code !== 'unauthenticated') return error.message;
  throw error;
}
