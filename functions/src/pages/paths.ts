import { linkTo, type LinkKind } from '@domain/links';
import type { Deps } from '../lib/deps';

/** The path part of the pages' address, without a trailing slash. */
export function basePath({ settings }: Pick<Deps, 'settings'>): string {
  return new URL(settings.pagesUrl).pathname.replace(/\/$/, '');
}

/** A link from one page to another, which stays on whichever host the browser came by. */
export function pathTo(deps: Pick<Deps, 'settings'>, kind: LinkKind, token: string): string {
  return linkTo(basePath(deps), kind, token);
}
