import express from 'express';
import { once } from 'node:events';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { PlainError } from './launcher';
import { answers, run, startServer, tool } from './processes';
import { ROOT, type Stack } from './stack';

const EXPO_ROOT = path.join(ROOT, 'dev');

/** Serves the app from source, to browsers and development builds, with fast refresh. */
export async function startMetro(stack: Stack): Promise<void> {
  const reach = stack.host === 'localhost' ? '--localhost' : '--lan';
  await startServer(stack, {
    name: 'app',
    command: tool('expo', 'start', reach, '--port', String(stack.ports.app)),
    cwd: EXPO_ROOT,
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: stack.host },
    readyUrl: `${stack.url('app')}/status`,
    show: /failed|Unable to resolve|SyntaxError/,
  });

  // Metro bundles on the first request, so "ready" waits for that one.
  const page = await (await fetch(stack.url('app'))).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1]?.replaceAll('&amp;', '&');
  if (!(await answers(`${stack.url('app')}${bundle}`))) {
    console.log('[app] The app does not bundle yet. Its page shows why.');
  }
}

/** Builds the app as a release is built, minified and without development checks, and serves it. */
export async function serveBuiltApp(stack: Stack): Promise<void> {
  const folder = path.join(EXPO_ROOT, 'build', String(stack.offset));
  const command = tool('expo', 'export', '--platform', 'web', '--output-dir', folder);
  if (!(await run(command, EXPO_ENVIRONMENT, EXPO_ROOT)))
    throw new PlainError('The app did not build.');
  const server = express()
    .use(express.static(folder))
    .use('/link', (_request, response) => response.sendFile('index.html', { root: folder }))
    .listen(stack.ports.app, stack.listenHost);
  await once(server, 'listening');
}
