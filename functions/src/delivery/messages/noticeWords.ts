import { formatLongDate } from '@domain/format';
import { limits } from '@domain/limits';
import { failureReasons, type Failure } from '@domain/records/delivery';
import type { Memory } from '@domain/records/memory';
import type { Person } from '@domain/records/person';
import type { User } from '@domain/records/user';
import { listNames } from '@domain/text';
import { senderName, type Words } from './message';

type Titled = Pick<Memory, 'title'>;
type Dated = Pick<Memory, 'title' | 'sendAt'>;
type Named = Pick<Person, 'name'>;
type Zoned = Pick<User, 'timeZone'>;

const ADDRESSES_LISTED = 8;

function dayOf({ sendAt }: Dated, { timeZone }: Zoned): string {
  return formatLongDate(sendAt ?? 0, timeZone);
}

function remedy(failure: Failure, place: string): string {
  return failure === 'stopped'
    ? 'Nothing is lost. Only they can allow messages again, from the link in an earlier one.'
    : `Nothing is lost. Open ${place} in Tillthen to check the address and send it again.`;
}

export function failedWords({ title }: Titled, { name }: Named, failure: Failure): Words {
  return {
    title: `Your memory did not reach ${name}`,
    body: `“${title}” could not be delivered: ${failureReasons[failure]}.\n\n${remedy(failure, 'the memory')}`,
  };
}

export function moreFailedWords({ title }: Titled): Words {
  return {
    title: 'Your memory did not reach several people',
    body: `More deliveries of “${title}” have failed.\n\nNothing is lost. Open the memory in Tillthen to see each one and send it again.`,
  };
}

export function inviteFailedWords({ name }: Named, failure: Failure): Words {
  return {
    title: `Your question did not reach ${name}`,
    body: `It could not be delivered: ${failureReasons[failure]}.\n\n${remedy(failure, 'Sparks')}`,
  };
}

export function openedWords({ title }: Titled, person: Named | null): Words {
  return {
    title: person ? `${person.name} opened your memory` : 'Your memory was opened',
    body: `“${title}” has reached them.`,
  };
}

export function lateWords(memory: Dated, owner: Zoned): Words {
  return {
    title: 'Your memory went out late',
    body: `“${memory.title}” was due on ${dayOf(memory, owner)}, but had not finished uploading by then. It was sent as soon as it arrived.`,
  };
}

export function noFileWords({
  title,
  mediaProblem,
}: Pick<Memory, 'title' | 'mediaProblem'>): Words {
  if (mediaProblem)
    return { title: 'Your memory could not go out', body: `“${title}” is due. ${mediaProblem}` };
  return {
    title: 'Your memory is still on your phone',
    body: `“${title}” is due, but has not finished uploading.\n\nOpen Tillthen on the phone that you made it with, while it is online. It will go as soon as it arrives.`,
  };
}

export function nobodyLeftWords({ title }: Titled): Words {
  return {
    title: 'Your memory had nobody to go to',
    body: `“${title}” was due, but everyone it was meant for has been removed, so it was cancelled.\n\nIt is safe in your Archive, where you can use it again.`,
  };
}

export function tooManyWords({ title }: Titled, count: number): Words {
  return {
    title: 'Your memory is waiting for you',
    body: `“${title}” is due, but is now meant for ${count} people, and one memory can go to ${limits.recipients}.\n\nNothing is lost. Open it in Tillthen and choose fewer, and it will go straight away.`,
  };
}

export function reminderWords(
  memory: Dated,
  owner: Zoned,
  people: Pick<Person, 'name' | 'email' | 'phone'>[],
): Words {
  const due = `“${memory.title}” goes out on ${dayOf(memory, owner)}`;
  const addresses = people.map(
    ({ name, email, phone }) =>
      `${name} (${[email, phone].filter(Boolean).join(', ') || 'no address'})`,
  );
  return {
    title: 'A memory goes out soon',
    body: people.length
      ? `${due}, to ${listNames(addresses, ADDRESSES_LISTED)}.\n\nPlease check that ${people.length === 1 ? 'the address is' : 'the addresses are'} still right. If so, there is nothing to do.`
      : `${due}, but everyone it was meant for has been removed.\n\nOpen it in Tillthen to choose someone.`,
  };
}

export function undoStopWords(sender: Pick<User, 'displayName'>, url: string): Words {
  return {
    title: `Hear from ${senderName(sender)} again?`,
    body: 'Messages stay stopped unless you confirm.',
    button: { label: 'Allow messages again', url },
  };
}
