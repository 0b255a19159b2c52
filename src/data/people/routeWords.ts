import type { Channel } from '@domain/channels';
import { formatPhone } from '@domain/contacts/phone';
import { SELF_ID } from '@domain/recipients';
import type { Person } from '@domain/records/person';
import { firstName, listNames } from '@domain/text';
import type { Route } from './useRoutes';

export const byChannel: Record<Channel, string> = {
  email: 'by email',
  sms: 'by text message',
  push: 'in the app',
};

export function shownAddress({ email, phone }: Person, channel: Channel): string | null {
  return channel === 'email' ? email : channel === 'sms' && phone ? formatPhone(phone) : null;
}

/** "Ada and Jonas get it by email. Ruth gets it by text message." */
export function whoGetsIt(routes: readonly Route[], mostNames?: number): string {
  const channels = new Set(routes.flatMap(({ channel }) => channel ?? []));
  const sentences = [...channels].map((channel) => {
    const people = routes.filter((route) => route.channel === channel).map(({ person }) => person);
    const others = people.filter(({ id }) => id !== SELF_ID).map(({ name }) => firstName(name));
    const names = others.length < people.length ? ['You', ...others] : others;
    const verb = people.length === 1 && others.length === 1 ? 'gets' : 'get';
    return `${listNames(names, mostNames)} ${verb} it ${byChannel[channel]}.`;
  });
  return sentences.join(' ');
}
