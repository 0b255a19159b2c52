import { limits, MINUTE } from '../limits';
import { onAbort } from './waiting';

/** The signed address of one run of parts. */
export interface PartUrl {
  number: number;
  sizeBytes: number;
  url: string;
}

export const URLS_AT_ONCE = 48;

/** The next addresses are asked for when this few are left, so that the link never waits for them. */
const RUNNING_LOW = 16;
const BATCHES_KEPT = 8;
const RENEW_AFTER_MS = limits.signedUrlLifeMs - 10 * MINUTE;

type RunName = Omit<PartUrl, 'url'>;

interface Question extends RunName {
  answered: Promise<void>;
}

export interface AddressBook {
  /** Asks for addresses before any run needs them. */
  askAhead(from: RunName): void;
  urlOf(run: RunName, signal?: AbortSignal): Promise<string>;
}

/** Keeps the addresses of one upload, and asks the server for those that it lacks or soon will. */
export function createAddressBook(
  first: PartUrl[],
  sign: (from: RunName) => Promise<PartUrl[]>,
): AddressBook {
  let batches = [{ urls: first, at: Date.now(), followed: false }];
  const open = new Set<Question>();

  function ask(from: RunName): Question {
    const at = Date.now();
    const answered = sign(from)
      .then((urls) => {
        batches = [{ urls, at, followed: false }, ...batches.slice(0, BATCHES_KEPT - 1)];
      })
      .finally(() => open.delete(question));
    const question = { ...from, answered };
    open.add(question);
    return question;
  }

  function askAhead(from: RunName): void {
    // If this fails, the run that lacks its address asks again.
    ask(from).answered.catch(() => undefined);
  }

  function lookUp({ number, sizeBytes }: RunName): string | undefined {
    for (const batch of batches.filter(({ at }) => Date.now() - at < RENEW_AFTER_MS)) {
      const { urls } = batch;
      const index = urls.findIndex((run) => run.number === number && run.sizeBytes === sizeBytes);
      if (index < 0) continue;
      const last = urls[URLS_AT_ONCE - 1];
      if (last && !batch.followed && index >= URLS_AT_ONCE - RUNNING_LOW) {
        batch.followed = true;
        askAhead(last);
      }
      return urls[index]?.url;
    }
  }

  /** A question that one run has given up on may never be answered, so no other waits for it. */
  async function answerTo(question: Question, signal?: AbortSignal): Promise<void> {
    await question.answered.finally(onAbort(signal, () => open.delete(question)));
  }

  return {
    askAhead,
    async urlOf(run, signal) {
      const likely = [...open].find(
        ({ number, sizeBytes }) => sizeBytes === run.sizeBytes && number <= run.number,
      );
      if (likely && !lookUp(run)) await answerTo(likely, signal);
      if (!lookUp(run)) await answerTo(ask(run), signal);
      const url = lookUp(run);
      if (!url) throw new Error('The upload has to start again.');
      return url;
    },
  };
}
