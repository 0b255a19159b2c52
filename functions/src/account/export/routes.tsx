import { limits } from '@domain/limits';
import { linkPaths } from '@domain/links';
import { currentExport, type ExportJob } from '@domain/records/exportJob';
import type { Router } from 'express';
import { buffer } from 'node:stream/consumers';
import type { Deps } from '../../lib/deps';
import { liveAccount } from '../../lib/liveAccount';
import { find, read } from '../../lib/records';
import { dispositionFor } from '../../media/fileNames';
import { linkRouter } from '../../pages/linkRouter';
import { pathTo } from '../../pages/paths';
import { sendPage } from '../../pages/sendPage';
import { DownloadPage, ExportGonePage } from './DownloadPage';
import { shelfOf } from './shelf';

const ZIP_TYPE = 'application/zip';

async function readyExport(
  deps: Deps,
  token: string,
): Promise<{ job: ExportJob; path: string } | null> {
  const job = currentExport(await find(deps, 'exportJobs', { token }), deps.clock());
  if (job?.status !== 'ready' || !(await liveAccount(deps, job.ownerId))) return null;
  return { job, path: pathTo(deps, 'export', token) };
}

export function exportRoutes(deps: Deps): Router {
  const routes = linkRouter('export', (token) => readyExport(deps, token), {
    get: {
      '': async ({ job, path }, { response }) => {
        const timeZone = (await read(deps, 'users', job.ownerId))?.timeZone ?? 'UTC';
        sendPage(deps, response, <DownloadPage job={job} path={path} timeZone={timeZone} />);
      },
      '/:number.zip': async ({ job }, { request, response, next }) => {
        const zip = job.zips[Number(request.params.number) - 1];
        if (!zip) return next();
        const { key } = zip;
        const disposition = dispositionFor(zip.fileName);

        if (deps.store) {
          const expiresAt = Math.min(
            deps.clock() + limits.signedUrlLifeMs,
            job.expiresAt ?? Infinity,
          );
          const grant = { key, expiresAt, contentType: ZIP_TYPE, disposition };
          return response.redirect(await deps.store.signUrl({ method: 'GET', ...grant }));
        }
        // Whole, since a Function may send three times as much that way as it may stream.
        const bytes = await buffer(await shelfOf(deps, job.ownerId).read(key));
        response.type(ZIP_TYPE).set('Content-Disposition', disposition).send(bytes);
      },
    },
  });
  return routes.use(`/${linkPaths.export}`, (_request, response) =>
    sendPage(deps, response, <ExportGonePage />, 404),
  );
}
