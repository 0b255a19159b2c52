import { rm } from 'node:fs/promises';

import { startEmulators } from './emulators';
import { buildDevFunctions } from './functionsBuild';
import { PlainError } from './launcher';
import { requireEmulatorTools } from './prerequisites';
import { script, startServer } from './processes';
import type { Stack } from './stack';

/** Starts all of a stack but the app: emulators, Functions, inbox, texts, media and the sweep. */
export async function startBackend(stack: Stack, { keepData = false } = {}): Promise<void> {
  requireEmulatorTools();
  await rm(stack.buildFolder, { recursive: true, force: true });
  if (!(await buildDevFunctions(stack))) throw new PlainError('Functions did not build.');
  await Promise.all([
    startEmulators(stack, { keepData }),
    startServer(stack, {
      name: 'stand-ins',
      command: script('dev/stack/standIns.ts'),
      readyUrl: `${stack.url('inbox')}/api/healthz`,
      show: /./,
    }),
  ]);
  // The emulator starts a Function's process at its first request, which takes seconds.
  await Promise.all(
    ['api', 'mediaApi', 'pages'].map((name) =>
      fetch(stack.functionUrl(name), { method: 'OPTIONS' }),
    ),
  );
}
