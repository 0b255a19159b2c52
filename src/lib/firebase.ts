import {
  endpointOf,
  type Call,
  type CallInput,
  type CallName,
  type CallOutput,
} from '@domain/calls';
import { endpointTimeoutSec } from '@domain/calls/define';
import { Refusal, refusalCodes } from '@domain/refusal';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  call: Call;
}

const refused = z.object({
  details: z.object({ code: z.enum(refusalCodes), message: z.string() }),
});

export function createBackend(
  app: FirebaseApp,
  persistence: Persistence,
  region?: string,
): Backend {
  const auth = initializeAuth(app, { persistence });
  // A phone has no other cache, and the browser should behave as a phone does.
  const db = initializeFirestore(app, { localCache: memoryLocalCache() });
  const functions = getFunctions(app, region);

  async function call<N extends CallName>(name: N, input: CallInput<N>): Promise<CallOutput<N>> {
    const endpoint = endpointOf(name);
    const send = httpsCallable<unknown, CallOutput<N>>(functions, endpoint, {
      timeout: endpointTimeoutSec[endpoint] * 1000,
    });
    try {
      return (await send({ name, input })).data;
    } catch (error) {
      const refusal = refused.safeParse(error).data?.details;
      throw refusal ? new Refusal(refusal.code, refusal.message) : error;
    }
  }

  return { auth, db, functions, call };
}
