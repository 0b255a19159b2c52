import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import { onEnd, PlainError } from './launcher';
import { ROOT, type Stack, stackEnvironment } from './stack';

const START_LIMIT_MS = 5 * 60_000;
const RESTART_PAUSE_MS = 2_000;
const LINES_KEPT = 25;

type Command = [string, ...string[]];

interface Server {
  name: string;
  command: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** It is ready once this address answers. */
  readyUrl: string;
  /** Lines that belong on the terminal. All of them go to the server's log file. */
  show: RegExp;
  /** A line that means it will never be ready, though it keeps running. */
  broken?: RegExp;
}

export function tool(name: string, ...args: string[]): Command {
  return [path.join(ROOT, 'node_modules', '.bin', name), ...args];
}

export function script(file: string, ...args: string[]): Command {
  return [process.execPath, '--import', 'tsx', file, ...args];
}

export async function answers(url: string): Promise<boolean> {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Starts a server and waits until it answers. From then on it is restarted if it dies. */
export async function startServer(stack: Stack, server: Server): Promise<void> {
  const logFolder = path.join(stack.dataFolder, 'logs');
  mkdirSync(logFolder, { recursive: true });
  const log = createWriteStream(path.join(logFolder, `${server.name}.log`));
  const lastLines: string[] = [];
  const state = { failed: false, keepAlive: false };
  let child = start();

  function start(): ChildProcess {
    const started = spawn(
      process.execPath,
      [path.join(__dirname, 'tether.mjs'), ...server.command],
      {
        cwd: server.cwd ?? ROOT,
        env: { ...process.env, ...stackEnvironment(stack), ...server.env },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
        detached: true,
      },
    );
    if (started.stdout) createInterface(started.stdout).on('line', record);
    return started.once('exit', () => void restart());
  }

  function record(raw: string): void {
    const line = stripVTControlCharacters(raw);
    log.write(`${line}\n`);
    if (lastLines.push(line) > LINES_KEPT) lastLines.shift();
    if (server.broken?.test(line)) state.failed = true;
    if (state.keepAlive && server.show.test(line)) console.log(`[${server.name}] ${line}`);
  }

  async function restart(): Promise<void> {
    state.failed = true;
    await sleep(RESTART_PAUSE_MS);
    if (!state.keepAlive) return;
    console.log(`[${server.name}] stopped, so it is being started again.`);
    child = start();
  }

  onEnd(async () => {
    state.keepAlive = false;
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await answers(server.readyUrl))) {
    if (state.failed || Date.now() > deadline) {
      throw new PlainError(`${lastLines.join('\n')}\n\nThe ${server.name} did not start.`);
    }
    await sleep(250);
  }
  state.keepAlive = true;
}

/** Runs a command on this terminal, and says whether it succeeded. */
export async function run(
  [command, ...args]: Command,
  env: Record<string, string> = {},
  cwd = ROOT,
): Promise<boolean> {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  onEnd(() => child.kill('SIGINT') && exited);
  await exited;
  return child.exitCode === 0;
}
