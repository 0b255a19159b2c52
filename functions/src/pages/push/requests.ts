import type { PushLink } from '@domain/calls/pages';
import { addressFor } from '@domain/channels';
import { DAY } from '@domain/limits';
import { linkTo } from '@domain/links';
import type { PushRequest } from '@domain/records/page';
import type { Person } from '@domain/records/person';
import { Refusal } from '@domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import { dispatchNotices } from '../../delivery/dispatchNow';
import { queueNotice } from '../../delivery/notices';
import type { Handler } from '../../lib/area';
import type { Deps } from '../../lib/deps';
import { liveAccount, requireLiveAccount } from '../../lib/liveAccount';
import { find, ifOwnedBy, read, refOf, stored } from '../../lib/records';
import { newToken } from '../../lib/tokens';
import { transact } from '../../lib/transact';
import { openDelivery, type Delivered } from '../memory/showing';

const REQUESTS_PER_DAY = 5;
const WRONG_CODES = 5;
export const CODE_DIGITS = 6;

type Recipient = Pick<PushRequest, 'ownerId' | 'personId'>;

export function awaitsCode(request: PushRequest, person: Person, now: number): boolean {
  return (
    request.confirmedAt === null &&
    request.wrongCodes < WRONG_CODES &&
    now < request.expiresAt &&
    [person.email, person.phone].includes(request.address)
  );
}

export async function readRecipient(
  deps: Deps,
  { ownerId, personId }: Recipient,
  tx?: Transaction,
): Promise<Person | null> {
  const [person, account] = await Promise.all([
    read(deps, 'people', personId, tx),
    liveAccount(deps, ownerId, tx),
  ]);
  return account && ifOwnedBy(ownerId, person);
}

/** Anyone with the person's link may do this: messages only return to the person's own address. */
export function unlink(deps: Deps, recipient: Recipient): Promise<void> {
  return transact(deps, async (tx) => {
    const person = await readRecipient(deps, recipient, tx);
    if (!person?.pushUserId) return;
    tx.update(
      refOf(deps, 'people', person.id),
      stored('people', { pushUserId: null, pushAddress: null }),
    );
  });
}

function gone(): never {
  throw new Refusal('not-found', 'This link is no longer available.');
}

async function standing(
  deps: Deps,
  uid: string,
  { delivery, sender }: Delivered,
  tx?: Transaction,
): Promise<{ link: PushLink; person: Person; requestsToday: number }> {
  const now = deps.clock();
  const person = (await readRecipient(deps, delivery, tx)) ?? gone();
  const requests = await find(deps, 'pushRequests', { personId: person.id }, tx);
  const own = requests.find(
    (request) => request.pushUserId === uid && awaitsCode(request, person, now),
  );
  return {
    person,
    requestsToday: requests.filter(({ expiresAt }) => now < expiresAt).length,
    link: {
      senderName: sender.name,
      linked: addressFor(person, 'push') === uid,
      waiting: own
        ? { code: own.code, channel: own.address === person.email ? 'email' : 'sms' }
        : null,
    },
  };
}

export const readPushLink: Handler<'readPushLink'> = async (deps, uid, { token }) =>
  (await standing(deps, uid, (await openDelivery(deps, token)) ?? gone())).link;

export const undoPushLink: Handler<'undoPushLink'> = async (deps, uid, { token }) => {
  const delivered = (await openDelivery(deps, token)) ?? gone();
  const { link } = await standing(deps, uid, delivered);
  if (link.linked) await unlink(deps, delivered.delivery);
  return { ...link, linked: false };
};

/**
 * A memory's link may have been passed on, so it proves nothing. The caller gets a code, the person's
 * own address gets a page that asks for it, and only someone who holds both can link.
 */
export const requestPushLink: Handler<'requestPushLink'> = async (deps, uid, input) => {
  if (!deps.notifier) throw new Refusal('failed-precondition', 'Notifications are not available.');
  const delivered = (await openDelivery(deps, input.token)) ?? gone();

  const { link, noticeIds } = await transact(deps, async (tx) => {
    await requireLiveAccount(deps, uid, tx);
    const { link: before, person, requestsToday } = await standing(deps, uid, delivered, tx);
    if (before.linked || before.waiting) return { link: before, noticeIds: [] };
    if (requestsToday >= REQUESTS_PER_DAY) {
      throw new Refusal(
        'resource-exhausted',
        'That has been asked too often today. Please try again tomorrow.',
      );
    }
    const channel = person.email ? ('email' as const) : ('sms' as const);
    const address = person.email ?? (deps.sms && person.phone);
    if (!address) {
      throw new Refusal(
        'failed-precondition',
        `Ask ${before.senderName} to add your email address first.`,
      );
    }

    const { ownerId, id: personId } = person;
    const id = randomUUID();
    const token = newToken();
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const request = {
      ownerId,
      personId,
      pushUserId: uid,
      token,
      address,
      code,
      expiresAt: deps.clock() + DAY,
    };
    tx.create(refOf(deps, 'pushRequests', id), stored('pushRequests', request));
    const notice = {
      ownerId,
      key: `push-link-${id}`,
      to: { channel, address },
      title: 'Is this your Tillthen app?',
      body: `An app asked to get your memories from ${before.senderName}. If that was not you, do nothing.`,
      button: {
        label: 'Enter the code',
        url: linkTo(deps.settings.pagesUrl, 'confirmPush', token),
      },
    };
    return {
      link: { ...before, waiting: { code, channel } },
      noticeIds: [await queueNotice(deps, notice, tx)],
    };
  });
  await dispatchNotices(deps, noticeIds);
  return link;
};
