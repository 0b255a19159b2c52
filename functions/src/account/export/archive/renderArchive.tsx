import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Deps } from '../../../lib/deps';
import { renderOfflinePage } from '../../../pages/sendPage';
import type { Part } from '../part';
import { ArchivePage, SHEETS_PLACE } from './ArchivePage';
import { MemorySheet } from './MemorySheet';

const PIECE_LENGTH = 100_000;

/** A zip's index.html, in pieces. It points only at the files that are `present` beside it. */
export function* renderArchive(
  deps: Deps,
  part: Part,
  present: ReadonlySet<string>,
): Generator<string> {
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
  const [before = '', after = ''] = renderOfflinePage(deps, page).split(SHEETS_PLACE);

  let piece = before;
  for (const [index, memory] of shown.memories.entries()) {
    const [newerId, olderId] = [-1, 1].map((step) => shown.memories[index + step]?.memory.id);
    piece += renderToStaticMarkup(
      <MemorySheet shown={memory} part={shown} newerId={newerId} olderId={olderId} />,
    );
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  yield piece + after;
}
