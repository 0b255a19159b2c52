import { calls, type CallName, type CallOutput, type CheckedInput } from '@domain/calls';
import { parseRecord } from '@domain/collections';
import { acceptsSignIn } from '@domain/records/account';
import { Refusal } from '@domain/refusal';
import { z } from 'zod';
import { handlers, readsAhead } from './areas';
import type { Deps } from './lib/deps';
import { refOf } from './lib/records';

export interface Caller {
  uid: string;
  signedInAt: number;
}

const envelope = z.object({
  name: z.enum(Object.keys(calls) as [CallName, ...CallName[]]),
  input: z.unknown(),
});

const wording = {
  error: (issue: { path?: PropertyKey[] }) =>
    `The request has no valid ${issue.path?.join('.') || 'content'}.`,
};

function malformed(error: z.ZodError): Refusal {
  return new Refusal('invalid-argument', error.issues[0]?.message ?? error.message);
}

function signedOut(): Refusal {
  return new Refusal('unauthenticated', 'You have been signed out. Sign in again to go on.');
}

async function handle<N extends CallName>(
  deps: Deps,
  { uid, signedInAt }: Caller,
  name: N,
  sent: unknown,
): Promise<CallOutput<N>> {
  const { data, error } = calls[name].input.safeParse(sent, wording);
  const input = data as CheckedInput<N>;
  const wanted = error ? [] : (readsAhead[name]?.(uid, input) ?? []);
  const documents = await deps.db.getAll(
    refOf(deps, 'accounts', uid),
    ...wanted.map((record) => refOf(deps, ...record)),
  );
  const [account] = documents;
  if (!account || !acceptsSignIn(parseRecord('accounts', account), signedInAt)) throw signedOut();
  if (error) throw malformed(error);
  // Only for a call that asked: a slow one, such as an upload, must see the account afresh.
  const readAhead = wanted.length
    ? new Map(documents.map((document) => [document.ref.path, document]))
    : undefined;
  return handlers[name]({ ...deps, readAhead }, uid, input);
}

/** The one door for calls from the app: checks who is calling and what they sent, then answers. */
export async function runCall(
  deps: Deps,
  caller: Caller | null,
  request: unknown,
): Promise<unknown> {
  if (!caller) throw signedOut();
  const { data, error } = envelope.safeParse(request, wording);
  if (error) throw malformed(error);
  return handle(deps, caller, data.name, data.input);
}
