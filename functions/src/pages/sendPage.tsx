import type { Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Deps } from '../lib/deps';
import { pageAssets, type PageAssets } from './assets';
import { AssetsContext } from './components/Page';

function render(assets: Partial<PageAssets>, page: ReactElement): string {
  return `<!doctype html>${renderToStaticMarkup(<AssetsContext value={assets}>{page}</AssetsContext>)}`;
}

export function sendPage(deps: Deps, response: Response, page: ReactElement, status = 200): void {
  response
    .status(status)
    .type('html')
    .send(render(pageAssets(deps), page));
}

/** One file that opens anywhere, offline: its fonts are inside it, and it has no script. */
export function renderOfflinePage(deps: Deps, page: ReactElement): string {
  return render({ css: pageAssets(deps).offlineCss }, page);
}
