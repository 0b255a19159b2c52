import { calls, type CallName, type CallOutput, type CheckedInput } from '@domain/calls';
import { acceptsSignIn } from '@domain/records/account';
import { Refusal } from '@domain/refusal';
import { z } from 'zod';
import { handlers } from './areas';
import type { Deps } from './lib/deps';
import { read } from './lib/records';

export interface Caller {
  uid: string;
  signedInAt: number;
}

const envelope = z.object({
  name: z.enum(Object.keys(calls) as [CallName, ...CallName[]]),
  input: z.unknown(),
});

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value, {
    error: (issue) => `The request has no valid ${issue.path?.join('.') || 'content'}.`,
  });
  if (result.success) return result.data;
  throw new Refusal('invalid-argument', result.error.issues[0]?.message ?? result.error.message);
}

function handle<N extends CallName>(
  deps: Deps,
  uid: string,
  name: N,
  input: unknown,
): Promise<CallOutput<N>> {
  return handlers[name](deps, uid, checked<unknown>(calls[name].input, input) as CheckedInput<N>);
}

/** The one door for calls from the app: checks who is calling and what they sent, then answers. */
export async function runCall(
  deps: Deps,
  caller: Caller | null,
  request: unknown,
): Promise<unknown> {
  if (!caller || !acceptsSignIn(await read(deps, 'accounts', caller.uid), caller.signedInAt)) {
    throw new Refusal('unauthenticated', 'You have been signed out. Sign in again to go on.');
  }
  const { name, input } = checked(envelope, request);
  return handle(deps, caller.uid, name, input);
}
