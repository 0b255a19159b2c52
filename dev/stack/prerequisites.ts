import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import which from 'which';

import { PlainError } from './launcher';
import type { Stack } from './stack';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_BROWSERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function onPath(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function requireEmulatorTools(): void {
  if (!onPath('java')) {
    throw new PlainError('Java is not on your PATH, and the Firestore emulator needs it.');
  }
  if (!onPath('firebase')) {
    throw new PlainError(
      'The Firebase CLI is not on your PATH: `npm i -g firebase-tools` adds it.',
    );
  }
}

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const found = chosen
    ? onPath(chosen)
    : (BROWSER_COMMANDS.map(onPath).find(Boolean) ?? MAC_BROWSERS.find(existsSync));
  if (!found) {
    throw new PlainError('Chromium was not found: put it on your PATH, or set CHROMIUM_PATH.');
  }
  return found;
}

function isFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const probe = createServer().listen(port, host, () => probe.close(() => resolve(true)));
    probe.once('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'EADDRINUSE') resolve(false);
      else reject(new PlainError(`This computer cannot listen on ${host}: check TILLTHEN_HOST.`));
    });
  });
}

/** One sentence about the first of the stack's ports that is taken, if any is. */
export async function busyPort(stack: Stack): Promise<string | null> {
  for (const [name, port] of Object.entries(stack.ports)) {
    if (!(await isFree(stack.listenHost, port))) {
      return `Port ${port} (${name}) is in use: stop what is running there and try again.`;
    }
  }
  return null;
}
