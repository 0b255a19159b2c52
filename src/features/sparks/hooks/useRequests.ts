import { useMemo } from 'react';
import { REMOVED_PERSON, type Person } from '@domain/records/person';
import { inviteState, type InviteState, type Spark, type SparkInvite } from '@domain/records/spark';
import type { MemoryView } from '@/data/memories/memoryView';
import { useMemories } from '@/data/memories/useMemories';
import { byName } from '@/data/people/directory';
import { useDirectory } from '@/data/people/useDirectory';
import { useLiveRecords } from '@/data/sync/liveRecords';
import { useNow } from '@/lib/useNow';

export interface InviteView extends SparkInvite {
  state: InviteState;
  /** Undefined once they are deleted. */
  person: Person | undefined;
  name: string;
  answer: MemoryView | undefined;
}

export interface Request extends Spark {
  /** The latest answers first, then the rest by name. */
  invites: InviteView[];
}

export interface Requests {
  /** Most lately asked or answered first. Undefined until this phone has heard from the server. */
  requests: Request[] | undefined;
  failed: boolean;
  retry: () => void;
}

function inOrder(invites: InviteView[]): InviteView[] {
  return byName(invites).sort((a, b) => (b.answeredAt ?? 0) - (a.answeredAt ?? 0));
}

function lastStirred({ createdAt, invites }: Request): number {
  return invites[0]?.answeredAt ?? createdAt;
}

export function useRequests(): Requests {
  const sparks = useLiveRecords('sparks');
  const invites = useLiveRecords('sparkInvites');
  const memories = useMemories();
  const { peopleById } = useDirectory();
  const now = useNow();

  const requests = useMemo(() => {
    if (!sparks.data || !invites.data) return undefined;
    const answers = new Map(
      memories.filter(({ source }) => source).map((memory) => [memory.id, memory]),
    );
    const byId = new Map<string, Request>(
      sparks.data.map((spark) => [spark.id, { ...spark, invites: [] }]),
    );
    for (const invite of invites.data) {
      const request = byId.get(invite.sparkId);
      const person = peopleById.get(invite.personId);
      const answer = answers.get(invite.memoryId ?? '');
      const name = person?.name ?? answer?.source?.personName ?? REMOVED_PERSON;
      request?.invites.push({
        ...invite,
        state: inviteState(invite, request, now),
        person,
        name,
        answer,
      });
    }
    for (const request of byId.values()) request.invites = inOrder(request.invites);
    return [...byId.values()].sort((a, b) => lastStirred(b) - lastStirred(a));
  }, [sparks.data, invites.data, memories, peopleById, now]);

  return {
    requests,
    failed: sparks.failed || invites.failed,
    retry() {
      sparks.retry();
      invites.retry();
    },
  };
}
