import { statSync } from 'node:fs';
import express, { type Express, type Request, type Response } from 'express';
import type { UrlGrant } from '../../functions/src/media/objectStore';
import { folderAt } from './folder';
import { openGrant } from './grants';

export interface MediaServerOptions {
  folder: string;
  secret: string;
  clock?: () => number;
}

type Grant<Method> = Extract<UrlGrant, { method: Method }>;

const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, HEAD, PUT',
  'Access-Control-Allow-Headers': 'Content-Type, Range, If-Range',
  'Access-Control-Expose-Headers': 'Accept-Ranges, Content-Disposition, Content-Range, ETag',
  'Cache-Control': 'private, no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** Answers the folder store's signed addresses as an object store would. `/ready` needs no grant. */
export function createMediaServer(options: MediaServerOptions): Express {
  const { secret, clock = Date.now } = options;
  const folder = folderAt(options.folder);

  function serve(grant: Grant<'GET'>, response: Response): void {
    const file = folder.object(grant.key);
    const found = statSync(file, { throwIfNoEntry: false });
    if (!found) return void response.status(404).end();
    const headers = {
      'Content-Type': grant.contentType,
      'Content-Disposition': grant.disposition,
      // Express would make a weak tag, on which browsers do not resume a download.
      ETag: `"${found.size}-${found.mtimeMs}"`,
    };
    response.sendFile(
      file,
      { headers, cacheControl: false, dotfiles: 'allow' },
      (error?: Error & { status?: number }) => {
        if (error && !response.headersSent) response.status(error.status ?? 500).end();
      },
    );
  }

  async function receive(grant: Grant<'PUT'>, request: Request): Promise<number> {
    if (Number(request.get('Content-Length')) !== grant.sizeBytes) return 403;
    return folder.place(folder.object(grant.key), request).then(
      () => 200,
      () => 500,
    );
  }

  return express()
    .disable('x-powered-by')
    .get(['/ready', '/favicon.ico'], (_request, response) => response.end())
    .all('/:sealed', async (request, response) => {
      response.set(HEADERS);
      const grant = openGrant(request.params.sealed, secret);
      const method = request.method === 'HEAD' ? 'GET' : request.method;
      if (method === 'OPTIONS') response.status(204).end();
      else if (grant?.method !== method || clock() >= grant.expiresAt) response.status(403).end();
      else if (grant.method === 'GET') serve(grant, response);
      else response.status(await receive(grant, request)).end();
    });
}
