import { onCall, type CallableFunction } from 'firebase-functions/https';
import type { Mail } from '../../functions/src/delivery/senders';
import type { Deps } from '../../functions/src/lib/deps';

/** A callable that only sends one mail: what the benchmark holds Send now against. */
export function createBareMail(deps: () => Deps): CallableFunction<Mail, Promise<void>> {
  return onCall<Mail, Promise<void>>(({ data }) => deps().mailer.send(data));
}
