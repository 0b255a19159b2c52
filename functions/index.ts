import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createDeps } from './src/createDeps';
import { createFunctions } from './src/createFunctions';
import { readSettings, SECRET_SETTINGS } from './src/lib/settings';

setGlobalOptions({ secrets: SECRET_SETTINGS });

// A faulty setting stops a new instance, so the deploy fails and the old one keeps serving. The CLI
// also loads this file, with no target and no secrets, only to list the Functions.
if (process.env.FUNCTION_TARGET) readSettings(process.env);

module.exports = createFunctions(() =>
  createDeps(initializeApp(), {
    settings: readSettings(process.env),
    // docs/stores.md says how to hand these in.
    store: null,
    notifier: null,
  }),
);
