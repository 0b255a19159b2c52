import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Deps } from '../../../lib/deps';
import { renderOfflinePage } from '../../../pages/sendPage';
import type { Part } from '../part';
import { ArchivePage } from './ArchivePage';

/** A zip's index.html. It points only at the files that are `present` beside it. */
export function renderArchive(deps: Deps, part: Part, present: ReadonlySet<string>): string {
  const asset = (name: string): string => readFileSync(path.join(deps.assetFolder, name), 'utf8');
  const kept = (file: string | null): string | null => (file && present.has(file) ? file : null);
  const shown: Part = {
    ...part,
    owner: { ...part.owner, photoFile: kept(part.owner.photoFile) },
    memories: part.memories
      .map(({ paths, ...rest }) => ({
        ...rest,
        paths: { ...paths, file: kept(paths.file), coverFile: kept(paths.coverFile) },
      }))
      .reverse(),
  };
  const page = <ArchivePage part={shown} css={asset('archive.css')} script={asset('archive.js')} />;
  return renderOfflinePage(deps, page);
}
