import { type LinkKind, linkPaths } from '@domain/links';

/** The first link of a kind in a mail, text or push. */
export function linkIn(message: { text: string } | undefined, kind: LinkKind = 'memory') {
  const pattern = new RegExp(`https?://\\S+/${linkPaths[kind]}/[\\w.-]*[\\w-]`);
  const link = pattern.exec(message?.text ?? '')?.[0];
  if (!link) throw new Error(`No ${kind} link in: ${message?.text}`);
  return link;
}
