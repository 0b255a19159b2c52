import type { Firestore } from 'firebase-admin/firestore';

import type { Deps } from '../../functions/src/lib/deps';

export class Crash extends Error {}

/**
 * A server process that dies at its nth step, where a step is the moment before or after a read,
 * a commit or a send. From then on it can store and send nothing.
 */
export function mortalProcess(real: Deps, diesAtStep = Infinity) {
  let steps = 0;
  /** The Message-IDs that the mail server took from this process. */
  const sent: string[] = [];

  async function mortal<T>(act: () => Promise<T>) {
    if (++steps >= diesAtStep) throw new Crash();
    const result = await act();
    if (++steps >= diesAtStep) throw new Crash();
    return result;
  }

  const db: Pick<Firestore, 'collection' | 'getAll' | 'batch' | 'runTransaction'> = {
    collection: (name) => real.db.collection(name),
    getAll: (...refs) => mortal(() => real.db.getAll(...refs)),
    runTransaction: (change) => mortal(() => real.db.runTransaction(change)),
    batch() {
      const batch = real.db.batch();
      const commit = batch.commit.bind(batch);
      return Object.assign(batch, { commit: () => mortal(commit) });
    },
  };
  const deps: Deps = {
    ...real,
    db: db as Firestore,
    mailer: {
      send: (mail) =>
        mortal(async () => {
          await real.mailer.send(mail);
          sent.push(mail.messageId);
        }),
    },
  };
  return { deps, sent, died: () => steps >= diesAtStep };
}

export type MortalProcess = ReturnType<typeof mortalProcess>;
