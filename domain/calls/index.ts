import type { z } from 'zod';
import { accountCalls } from './account';
import { appleCalls } from './apple';
import type { CallShape, Endpoint } from './define';
import { mediaCalls } from './media';
import { memoryCalls } from './memories';
import { pageCalls } from './pages';
import { sparkCalls } from './sparks';

/** Everything that the app can ask of the server. */
export const calls = {
  ...memoryCalls,
  ...mediaCalls,
  ...pageCalls,
  ...sparkCalls,
  ...accountCalls,
  ...appleCalls,
};

export type CallName = keyof typeof calls;
export type CallInput<N extends CallName> = z.input<(typeof calls)[N]['input']>;
export type CheckedInput<N extends CallName> = z.output<(typeof calls)[N]['input']>;
export type CallOutput<N extends CallName> = z.output<(typeof calls)[N]['output']>;

/** Rejects with a Refusal where the server said no, and with any other error where it did not answer. */
export type Call = <N extends CallName>(name: N, input: CallInput<N>) => Promise<CallOutput<N>>;

export type Capabilities = CallOutput<'capabilities'>;

export function endpointOf(name: CallName): Endpoint {
  const shape: CallShape = calls[name];
  return shape.endpoint ?? 'api';
}
