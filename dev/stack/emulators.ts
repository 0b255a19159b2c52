import { copyFileSync, watchFile } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ID } from '../addresses';
import { onEnd } from './launcher';
import { startServer } from './processes';
import { ROOT, type Stack } from './stack';

const RULES = 'firestore.rules';

/** The CLI reads ports only from a config file, and files only from that config's folder. */
async function writeConfig({ buildFolder, listenHost: host, ports }: Stack): Promise<string> {
  const copyRules = (): void => copyFileSync(path.join(ROOT, RULES), path.join(buildFolder, RULES));
  copyRules();
  watchFile(path.join(ROOT, RULES), { interval: 1_000 }, (file) => file.isFile() && copyRules());

  const config = {
    firestore: { rules: RULES },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      ui: { enabled: false },
      // Tests keep their records apart under project ids of their own.
      singleProjectMode: false,
    },
  };
  const file = path.join(buildFolder, 'firebase.json');
  await writeFile(file, JSON.stringify(config, null, 2));
  return file;
}

/**
 * With a home of its own the CLI has no real login to hand to Functions, fetches no news, and
 * cannot mistake another stack's emulators for its own.
 */
async function privateHome(): Promise<string> {
  const home = await mkdtemp(path.join(tmpdir(), 'tillthen-'));
  onEnd(() => rm(home, { recursive: true, force: true }));
  await mkdir(path.join(home, 'configstore'));
  await writeFile(
    path.join(home, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return home;
}

export async function startEmulators(stack: Stack, { keepData = false }): Promise<void> {
  const saved = path.join(stack.dataFolder, 'emulators');
  await mkdir(saved, { recursive: true });
  const home = await privateHome();
  await startServer(stack, {
    name: 'emulators',
    command: [
      ...['firebase', 'emulators:start', '--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID, '--config', await writeConfig(stack)],
      ...(keepData ? ['--import', saved, '--export-on-exit'] : []),
    ],
    cwd: stack.buildFolder,
    env: {
      TMPDIR: home,
      XDG_CONFIG_HOME: home,
      // Each call at once is a Node process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      // The CLI announces itself to an editor on this port; keep that inside the stack.
      VSCODE_WEBHOOK_PORT: String(stack.ports.hub),
    },
    // The CLI reports success even when Functions failed to load, so ask one.
    readyUrl: stack.functionUrl('dev/ready'),
    broken: /Failed to load function definition/,
    show: keepData
      ? /^(>|⚠|Error)(?!.*("severity":"DEBUG"|requested "node" version))/
      : /^Error|"severity":"ERROR"/,
  });
}
