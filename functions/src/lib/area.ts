import type { CallName, CallOutput, CheckedInput } from '@domain/calls';
import type { CollectionName } from '@domain/collections';
import type { Router } from 'express';
import type { Deps } from './deps';

/** Runs once the caller is known to be signed in to a live account, and the input has its shape. */
export type Handler<N extends CallName> = (
  deps: Deps,
  uid: string,
  input: CheckedInput<N>,
) => Promise<CallOutput<N>>;

export type Handlers = { [N in CallName]: Handler<N> };

export type RecordName = readonly [CollectionName, id: string];

/** The records that a call is going to read, so that they come in the trip that checks the caller. */
export type ReadsAhead = {
  [N in CallName]?: (uid: string, input: CheckedInput<N>) => RecordName[];
};

/** A part of the sweep: does whatever of its kind is due at `now`, and may overlap with itself. */
export type Chore = (deps: Deps, now: number) => Promise<void>;

/** What one folder of the server adds to the deployed Functions. */
export interface Area {
  handlers?: Partial<Handlers>;
  readsAhead?: ReadsAhead;
  chores?: Record<string, Chore>;
  /** Mounted in the `pages` Function, behind its privacy headers. */
  routes?: (deps: Deps) => Router;
  triggers?: (getDeps: () => Deps) => Record<string, unknown>;
}
