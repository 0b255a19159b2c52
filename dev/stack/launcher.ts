/** A failure that one sentence explains, so no stack trace is shown. */
export class PlainError extends Error {}

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let ending = false;

/** Cleanups run last to first when the launcher ends, for whatever reason. */
export function onEnd(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function end(exitCode: number): Promise<void> {
  if (ending) return;
  ending = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

function fail(error: unknown): void {
  if (!ending) console.error(error instanceof PlainError ? error.message : error);
  void end(1);
}

/** Runs a command's main function, and exits with the code it returns once all is stopped. */
export function launch(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  process.on('uncaughtException', fail);
  main().then(end, fail);
}
