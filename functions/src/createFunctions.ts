import { endpointTimeoutSec } from '@domain/calls/define';
import { Refusal } from '@domain/refusal';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { areas } from './areas';
import type { Deps } from './lib/deps';
import { runCall } from './runCall';
import { createSite } from './site';
import { sweep } from './sweep';

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** The Functions to deploy. `makeDeps` runs at the first request: a deploy loads this without secrets. */
export function createFunctions(makeDeps: () => Deps): Record<string, unknown> {
  const deps = once(makeDeps);
  const site = once(() => createSite(deps()));

  async function answer({ auth, data }: CallableRequest<unknown>): Promise<unknown> {
    const caller = auth ? { uid: auth.uid, signedInAt: auth.token.auth_time * 1000 } : null;
    try {
      return await runCall(deps(), caller, data);
    } catch (error) {
      // The details tell our refusal from a proxy's 404 or 429, which the SDK gives the same code.
      if (error instanceof Refusal)
        throw new HttpsError(error.code, error.message, {
          code: error.code,
          message: error.message,
        });
      deps().log.error('call.failed', { error });
      throw new HttpsError('internal', 'Internal error');
    }
  }

  return {
    api: onCall({ memory: '512MiB', timeoutSeconds: endpointTimeoutSec.api }, answer),
    mediaApi: onCall(
      { memory: '4GiB', concurrency: 4, timeoutSeconds: endpointTimeoutSec.mediaApi },
      answer,
    ),
    pages: onRequest(
      { memory: '2GiB', timeoutSeconds: 540, invoker: 'public' },
      (request, response) => {
        site()(request, response);
      },
    ),
    sweep: onSchedule({ schedule: 'every 1 minutes', memory: '2GiB', timeoutSeconds: 540 }, () =>
      sweep(deps(), deps().clock()),
    ),
    ...Object.fromEntries(areas.flatMap((area) => Object.entries(area.triggers?.(deps) ?? {}))),
  };
}
