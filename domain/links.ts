/** The first path segment of each kind of link. Links live for decades: never change one. */
export const linkPaths = {
  memory: 'm',
  invite: 's',
  stop: 'x',
  preview: 'p',
  export: 'e',
  confirmPush: 'c',
} as const;

export type LinkKind = keyof typeof linkPaths;

export function linkTo(pagesUrl: string, kind: LinkKind, token: string): string {
  return `${pagesUrl}/${linkPaths[kind]}/${token}`;
}

export const APP_SCHEME = 'tillthen';
