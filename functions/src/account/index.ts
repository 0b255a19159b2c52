import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Area } from '../lib/area';
import { deleteAccount, resumeErasures } from './deletion';
import { eraseExpiredExports, requestExport, resumeExports } from './export/jobs';
import { exportRoutes } from './export/routes';
import { RUN_TIMEOUT_SEC } from './jobRuns';
import { runJob } from './runJob';
import { signOutEverywhere } from './signOutEverywhere';

export const accountArea = {
  handlers: { signOutEverywhere, requestExport, deleteAccount },
  chores: { resumeExports, eraseExpiredExports, resumeErasures },
  routes: exportRoutes,
  triggers: (getDeps) => ({
    runJob: onDocumentCreated(
      // Checksums keep one processor busy, so each run gets an instance to itself.
      {
        document: 'jobRuns/{runId}',
        memory: '2GiB',
        concurrency: 1,
        timeoutSeconds: RUN_TIMEOUT_SEC,
      },
      ({ params }) => runJob(getDeps(), params.runId),
    ),
  }),
} satisfies Area;
