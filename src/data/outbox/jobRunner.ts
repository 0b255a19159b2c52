export interface Job {
  /** One job with a key runs at a time. */
  key: string;
  lane: Lane;
  run(signal: AbortSignal): Promise<void>;
}

/** Large files have a lane of their own, so that a long video holds up no photo. */
const LANE_WIDTH = { local: 2, records: 4, smallFiles: 2, largeFiles: 1 };

export type Lane = keyof typeof LANE_WIDTH;

export interface JobRunner {
  /** Starts whatever can run now. */
  poke(): void;
  /** Forgets every wait, as when the connection returns. */
  wake(): void;
  delay(key: string, ms: number): void;
  abort(key: string): void;
  /** Runs `work` in a job's place, once that job has ended. */
  exclusive<T>(key: string, work: () => Promise<T>): Promise<T>;
  stop(): void;
}

interface Running {
  lane: Lane | null;
  controller: AbortController;
  ended: Promise<unknown>;
}

/** Runs the jobs that `listJobs` names until it names none. One that fails is tried again, without end. */
export function createJobRunner(
  listJobs: () => Job[],
  retryDelay: (failures: number) => number,
): JobRunner {
  const running = new Map<string, Running>();
  const waiting = new Map<string, ReturnType<typeof setTimeout>>();
  const failures = new Map<string, number>();
  let stopped = false;

  function occupy<T>(
    key: string,
    lane: Lane | null,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    // Deferred, so that the key is taken before the work changes any state.
    const result = Promise.resolve()
      .then(() => work(controller.signal))
      .finally(() => {
        running.delete(key);
        poke();
      });
    running.set(key, { lane, controller, ended: result.catch(() => undefined) });
    return result;
  }

  async function attempt(job: Job, signal: AbortSignal): Promise<void> {
    try {
      await job.run(signal);
      failures.delete(job.key);
    } catch {
      if (signal.aborted) return;
      const count = (failures.get(job.key) ?? 0) + 1;
      failures.set(job.key, count);
      delay(job.key, retryDelay(count));
    }
  }

  function poke(): void {
    if (stopped) return;
    for (const job of listJobs()) {
      if (running.has(job.key) || waiting.has(job.key)) continue;
      const busy = [...running.values()].filter(({ lane }) => lane === job.lane).length;
      if (busy < LANE_WIDTH[job.lane])
        void occupy(job.key, job.lane, (signal) => attempt(job, signal));
    }
  }

  function delay(key: string, ms: number): void {
    clearTimeout(waiting.get(key));
    const timer = setTimeout(() => {
      waiting.delete(key);
      poke();
    }, ms);
    waiting.set(key, timer);
  }

  function wake(): void {
    for (const timer of waiting.values()) clearTimeout(timer);
    waiting.clear();
    failures.clear();
    poke();
  }

  return {
    poke,
    wake,
    delay,
    abort: (key) => running.get(key)?.controller.abort(),
    async exclusive(key, work) {
      while (running.has(key)) await running.get(key)?.ended;
      return occupy(key, null, work);
    },
    stop() {
      stopped = true;
      wake();
      for (const { controller } of running.values()) controller.abort();
    },
  };
}
