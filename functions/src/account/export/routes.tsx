import { limits } from '@domain/limits';
import { linkPaths } from '@domain/links';
import { currentExport, type ExportJob } from '@domain/records/exportJob';
import { Router } from 'express';
import { buffer } from 'node:stream/consumers';
import type { Deps } from '../../lib/deps';
import { liveAccount } from '../../lib/liveAccount';
import { find, read } from '../../lib/records';
import { looksLikeToken } from '../../lib/tokens';
import { dispositionFor } from '../../media/fileNames';
import { pathTo } from '../../pages/paths';
import { sendPage } from '../../pages/sendPage';
import { DownloadPage, ExportGonePage } from './DownloadPage';
import { shelfOf } from './shelf';

const ZIP_TYPE = 'application/zip';

async function readyExport(deps: Deps, token: string): Promise<ExportJob | null> {
  if (!looksLikeToken(token)) return null;
  const job = currentExport(await find(deps, 'exportJobs', { token }), deps.clock());
  return job?.status === 'ready' && (await liveAccount(deps, job.ownerId)) ? job : null;
}

export function exportRoutes(deps: Deps): Router {
  const routes = Router();

  routes.get('/:token', async ({ params: { token } }, response, next) => {
    const job = await readyExport(deps, token);
    if (!job) return next();
    const timeZone = (await read(deps, 'users', job.ownerId))?.timeZone ?? 'UTC';
    sendPage(
      deps,
      response,
      <DownloadPage job={job} path={pathTo(deps, 'export', token)} timeZone={timeZone} />,
    );
  });

  routes.get('/:token/:number.zip', async ({ params: { token, number } }, response, next) => {
    const job = await readyExport(deps, token);
    const zip = job?.zips[Number(number) - 1];
    if (!job || !zip) return next();
    const { key } = zip;
    const disposition = dispositionFor(zip.fileName);

    if (deps.store) {
      const expiresAt = Math.min(deps.clock() + limits.signedUrlLifeMs, job.expiresAt ?? Infinity);
      const grant = { method: 'GET', key, expiresAt, contentType: ZIP_TYPE, disposition } as const;
      return response.redirect(await deps.store.signUrl(grant));
    }
    // Whole, since a Function may send three times as much that way as it may stream.
    const bytes = await buffer(await shelfOf(deps, job.ownerId).read(key));
    response.type(ZIP_TYPE).set('Content-Disposition', disposition).send(bytes);
  });

  routes.use((_request, response) => sendPage(deps, response, <ExportGonePage />, 404));
  return Router().use(`/${linkPaths.export}`, routes);
}
