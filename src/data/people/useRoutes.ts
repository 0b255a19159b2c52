import { channelsFor, chooseChannel, type Channel } from '@domain/channels';
import { resolveAudience, SELF_ID } from '@domain/recipients';
import { hasStopped } from '@domain/records/delivery';
import type { MemoryContent } from '@domain/records/memory';
import type { Person } from '@domain/records/person';
import { firstName } from '@domain/text';
import { useCapabilities } from '../server/useCapabilities';
import { useLiveRecords } from '../sync/liveRecords';
import { useDirectory } from './useDirectory';

/** How a memory would reach one person, were it sent now. */
export interface Route {
  person: Person;
  /** Null where it would not, and `obstacle` then says why. */
  channel: Channel | null;
  choices: Channel[];
  obstacle: string | null;
}

function obstacleFor(person: Person, stopped: boolean): string {
  const name = firstName(person.name);
  if (stopped) return `${name} has asked not to get your messages.`;
  if (person.id === SELF_ID)
    return 'You cannot be reached, because your sign-in gave no email address.';
  return `${name} cannot be reached, because Tillthen cannot send text messages yet. Add an email address.`;
}

export function useRoutes(
  memory: Pick<MemoryContent, 'personIds' | 'groupIds' | 'channels'>,
): Route[] {
  const { peopleById, groupsById } = useDirectory();
  const senders = useCapabilities();
  const { data: stops = [] } = useLiveRecords('stops');
  return resolveAudience(memory, groupsById, peopleById).map((person) => {
    const stopped = hasStopped(person, stops);
    const channel = stopped ? null : chooseChannel(person, senders, memory.channels[person.id]);
    return {
      person,
      channel,
      choices: stopped ? [] : channelsFor(person, senders),
      obstacle: channel ? null : obstacleFor(person, stopped),
    };
  });
}
