import { setTimeout as sleep } from 'node:timers/promises';
import type { Deps } from '../../lib/deps';
import { asMail, asPush, asText } from '../messages/render';
import { Undelivered } from '../senders';
import type { Claim, Outcome, Route } from './queue';

const PUSH_SILENCE_MS = 10_000;

/** A notifier is handed in from outside, and may have no timeout of its own. */
async function pushTimeout(): Promise<never> {
  await sleep(PUSH_SILENCE_MS, null, { ref: false });
  throw new Undelivered('unreachable');
}

async function send(
  deps: Deps,
  { message, stopUrl }: Claim,
  { channel, target }: Route,
  cleared: Promise<boolean>,
): Promise<void> {
  const { mailer, sms, notifier } = deps;
  if (channel === 'email') return mailer.send({ ...asMail(message, target, stopUrl), cleared });
  if (!(await cleared)) return;
  if (channel === 'sms' && sms) return sms.send(target, asText(message));
  if (channel === 'push' && notifier) {
    const { title, body } = asPush(message);
    return Promise.race([notifier.send(target, title, body), pushTimeout()]);
  }
  throw new Undelivered('noChannel');
}

/** One attempt by one route, or none if `cleared` gives false. It never rejects. */
export async function transmit(
  deps: Deps,
  claim: Claim,
  route: Route,
  cleared: Promise<boolean>,
): Promise<Outcome> {
  try {
    await send(deps, claim, route, cleared);
    return (await cleared) ? { route, failure: null } : null;
  } catch (error) {
    if (!(await cleared)) return null;
    const failure = error instanceof Undelivered ? error.failure : 'unreachable';
    const { queue, id } = claim;
    const { channel } = route;
    deps.log.warn('dispatch.undelivered', { collection: queue.name, id, channel, failure, error });
    return { route, failure };
  }
}
