import { rm } from 'node:fs/promises';

import { startBackend } from './backend';
import { onEnd, PlainError } from './launcher';
import { busyPort, findChromium } from './prerequisites';
import { answers } from './processes';
import { currentStack, type Stack, stackAt, stackEnvironment } from './stack';
import { serveBuiltApp } from './webApp';

const OFFSETS = [10_000, 10_010, 10_020, 10_030];

async function freeStack(): Promise<Stack> {
  let problem: string | null = null;
  for (const stack of OFFSETS.map((offset) => stackAt(offset))) {
    problem = await busyPort(stack);
    if (!problem) return stack;
  }
  throw new PlainError(problem ?? undefined);
}

/** Starts an empty stack beside any other, and points every later child process at it. */
export async function startScratchStack({ withApp = true } = {}): Promise<void> {
  if (withApp) findChromium();
  const stack = await freeStack();
  console.log(`Starting a stack of its own, with data and logs in ${stack.dataFolder}.`);
  await rm(stack.dataFolder, { recursive: true, force: true });
  onEnd(() => rm(stack.mediaFolder, { recursive: true, force: true }));
  await Promise.all([startBackend(stack), withApp && serveBuiltApp(stack)]);
  Object.assign(process.env, stackEnvironment(stack));
}

/** Points every later child process at the stack of `npm run dev`. */
export async function joinRunningStack(): Promise<void> {
  const stack = currentStack();
  if (!(await answers(stack.url('firestore')))) {
    throw new PlainError('No stack is running: start one with `npm run dev`.');
  }
  Object.assign(process.env, stackEnvironment(stack));
}
