import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/addresses';
import { mediaOptions } from '../../dev/functions/localSettings';
import { createFolderStore } from '../../dev/media/folderStore';
import { seedSample } from '../../dev/sample/seedSample';
import { createLog } from '../../functions/src/lib/log';
import { stack } from './environment';
import { recordsIn, uniqueId } from './records';

export type Admin = ReturnType<typeof connectAdmin>;

/** The running stack's own records and files, which its app, Functions and sweep all see. */
export function connectAdmin() {
  const app = initializeApp({ projectId: PROJECT_ID }, uniqueId());
  const deps = {
    db: getFirestore(app),
    auth: getAuth(app),
    store: createFolderStore(mediaOptions(stack)),
    log: createLog(console.error),
    clock: Date.now,
  };
  return {
    ...deps,
    ...recordsIn(deps, deps.store),
    pagesUrl: stack.functionUrl('pages'),
    /** Gives an owner a copy of the sample archive, and returns its people and groups. */
    sample: (ownerId: string) => seedSample(deps, ownerId),
    /** Sweeps now, in place of waiting for the stack's timer. */
    sweep: () => fetch(stack.functionUrl('dev/sweep'), { method: 'POST' }),
    close: () => deps.db.terminate().then(() => deleteApp(app)),
  };
}
