import { Refusal } from '@domain/refusal';
import { planFor } from '@domain/timing';
import { LONGEST_RUN, partCount, runAt } from '@domain/upload/parts';

import type { Server } from './phone';

const PART_BYTES = 40;

/** The server's side of each step, in memory, so that hundreds of runs take seconds. */
export function modelServer() {
  const people = new Set<string>();
  const memories = new Map();
  const uploads = new Map();
  const arrivals: { title: string; to: string[]; memory: Buffer; cover?: Buffer }[] = [];

  function memoryOf(id: string) {
    if (!memories.has(id)) throw new Refusal('not-found', 'No such memory.');
    return memories.get(id);
  }

  function release(id: string) {
    const { title, personIds, memory, cover, sendsOnArrival, sent } = memoryOf(id);
    if (sent || !sendsOnArrival || !memory) return;
    memoryOf(id).sent = true;
    arrivals.push({ title, to: personIds.filter((person) => people.has(person)), memory, cover });
  }

  const layoutOf = (id: string) => ({ ...uploads.get(id), partBytes: PART_BYTES });
  const numbersOf = (id: string) =>
    Array.from({ length: partCount(layoutOf(id)) }, (_, index) => index + 1);
  const signParts = ({ id }) =>
    numbersOf(id).flatMap((number) =>
      Array.from({ length: Math.log2(LONGEST_RUN) + 1 }, (_, power) => ({
        ...runAt(layoutOf(id), number, 2 ** power),
        url: `${id}/${number}`,
      })),
    );

  const handlers = {
    signParts,
    planMemory({ memoryId, timing, chosenAt }) {
      Object.assign(memoryOf(memoryId), planFor(timing, chosenAt), { planned: true });
      release(memoryId);
    },
    startUpload(file) {
      memoryOf(file.target.memoryId);
      if (uploads.get(file.id)?.sizeBytes !== file.sizeBytes)
        uploads.set(file.id, { ...file, parts: new Map() });
      const { completed, parts } = uploads.get(file.id);
      return {
        completed,
        partBytes: PART_BYTES,
        storedParts: [...parts.keys()],
        urls: signParts(file),
      };
    },
    completeUpload({ id }) {
      const { target, parts } = uploads.get(id);
      if (parts.size < numbersOf(id).length) return 'incomplete';
      uploads.get(id).completed = true;
      memoryOf(target.memoryId)[target.kind] = Buffer.concat(
        numbersOf(id).map((number) => parts.get(number)),
      );
      release(target.memoryId);
      return 'done';
    },
  };

  const server: Server = {
    uid: 'nora',
    async put(url, bytes) {
      const [id, number] = url.split('/');
      for (let at = 0; at < bytes.length; at += PART_BYTES)
        uploads
          .get(id)
          .parts.set(Number(number) + at / PART_BYTES, bytes.slice(at, at + PART_BYTES));
      return 200;
    },
    remote: {
      call: async (name, input) => handlers[name as string](input),
      catchUp: async () => undefined,
      savePeople: async (entries) => entries.forEach(([id]) => people.add(id)),
      async saveMemory({ id, draft, changes, beforeWrite }) {
        await beforeWrite();
        memories.set(id, { ...(memories.get(id) ?? draft), ...changes });
      },
    },
  };
  return { ...server, people, memories, arrivals };
}
