// Hermes and Safari 14 have only the oldest AbortSignal, which the usual libraries no longer accept.

export function stopped(): Error {
  return Object.assign(new Error('The upload was stopped.'), { name: 'AbortError' });
}

/** Calls `listener` when the signal aborts, or now if it has. Returns the way to stop listening. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Starts no work after an abort, and does not wait for work that ignores one. */
export function unlessAborted<T>(signal: AbortSignal, work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const forget = onAbort(signal, () => reject(stopped()));
    if (!signal.aborted) work().finally(forget).then(resolve, reject);
  });
}

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Runs `work` when its turn comes. It gives up its place by ending, or earlier through `leave`. */
export type Lane = <T>(signal: AbortSignal, work: (leave: () => void) => Promise<T>) => Promise<T>;

/** Lets `width` pieces of work run at once, in the order that they came. */
export function createLane(width: number): Lane {
  const waiting: (() => void)[] = [];
  let free = width;

  return async (signal, work) => {
    if (free > 0) free -= 1;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    let left = false;
    const leave = (): void => {
      if (left) return;
      left = true;
      const next = waiting.shift();
      if (next) next();
      else free += 1;
    };
    return unlessAborted(signal, () => work(leave)).finally(leave);
  };
}
