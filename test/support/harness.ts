import './environment';

import type { CallInput, CallName, CallOutput } from '@domain/calls';
import type { Express } from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOCAL_SECRET as secret, localSettings } from '../../dev/functions/localSettings';
import { createFolderStore } from '../../dev/media/folderStore';
import { createMediaServer } from '../../dev/media/server';
import { createFakeNotifier } from '../../dev/messaging/serverNotifier';
import { createDeps } from '../../functions/src/createDeps';
import type { Deps } from '../../functions/src/lib/deps';
import { createLog, type LogEntry } from '../../functions/src/lib/log';
import { runCall } from '../../functions/src/runCall';
import { createSite } from '../../functions/src/site';
import { sweep } from '../../functions/src/sweep';
import { buildPageAssets } from '../../scripts/buildPageAssets';
import { stack } from './environment';
import { listen } from './listen';
import { recordsIn, uniqueId } from './records';
import { startSmsInbox } from './smsInbox';
import { startSmtpInbox } from './smtpInbox';

export type Harness = Awaited<ReturnType<typeof createHarness>>;

function handSetClock(time: number) {
  return {
    now: () => time,
    set: (to: number) => void (time = to),
    advance: (by: number) => void (time += by),
  };
}

async function emptyProject(projectId: string) {
  const documents = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`${stack.url('firestore')}/${documents}`, { method: 'DELETE' });
}

/** As the callable protocol carries a value. */
function overTheWire(value: unknown) {
  return JSON.parse(JSON.stringify(value, (_key, field) => field ?? null));
}

/**
 * The server's code in this process, on the emulators. It has a project id of its own, so no
 * trigger fires and no sweep runs but the ones that the test asks for.
 */
export async function createHarness() {
  const projectId = `demo-${uniqueId()}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = handSetClock(Date.now());
  const folder = await mkdtemp(path.join(tmpdir(), 'tillthen-test-'));
  const [storeFolder, assetFolder] = [path.join(folder, 'store'), path.join(folder, 'assets')];
  const logs: LogEntry[] = [];

  let site: Express | undefined;
  const [inbox, sms, media, pages] = await Promise.all([
    startSmtpInbox(),
    startSmsInbox(),
    listen(createMediaServer({ folder: storeFolder, secret, clock: clock.now })),
    listen((request, response): void => void (site ??= createSite(deps))(request, response)),
    buildPageAssets(assetFolder),
    // The emulator starts every new project with the data that `npm run dev` saved.
    emptyProject(projectId),
  ]);

  const store = createFolderStore({ folder: storeFolder, url: media.url, secret });
  const notifier = createFakeNotifier({ smtpUrl: inbox.url, folder: path.join(folder, 'devices') });
  const settings = localSettings({ pagesUrl: pages.url, smtpUrl: inbox.url, smsUrl: sms.url });
  const real = createDeps(app, { settings, store, notifier });
  const log = createLog((entry) => logs.push(entry));
  const deps: Deps = { ...real, assetFolder, clock: clock.now, log };

  return {
    ...recordsIn({ ...deps }, store),
    ...{ deps, clock, inbox, sms, notifier, store, storeFolder, logs, projectId },
    pagesUrl: pages.url,
    mediaUrl: media.url,
    sweep: () => sweep(deps, clock.now()),

    async call<N extends CallName>(
      uid: string | null,
      name: N,
      input: CallInput<N>,
      { signedInAt = clock.now() } = {},
    ): Promise<CallOutput<N>> {
      const caller = uid === null ? null : { uid, signedInAt };
      return overTheWire(await runCall(deps, caller, overTheWire({ name, input })));
    },

    async close() {
      for (const server of [real.mailer, pages, media, sms, inbox]) await server.close();
      await real.db.terminate();
      await deleteApp(app);
      await emptyProject(projectId);
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
