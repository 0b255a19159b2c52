import { pMapIterable } from 'p-map';
import type { Deps } from '../../lib/deps';
import { renderArchive } from './archive/renderArchive';
import { fileNames, type Part, type PlannedFile } from './part';
import { readMeOf } from './readMe';
import { openStoredFile } from './storedFile';
import { writeZip, type ZipEntry, type ZipOrder } from './zip';

const READ_AHEAD = 8;

interface PartOrder extends Pick<ZipOrder, 'save' | 'onBytes' | 'signal'> {
  brokenKeys: string[];
  /** Whether a file that will not open is left out. Otherwise it fails the zip. */
  skipsUnreadable: boolean;
}

export interface WrittenPart {
  sizeBytes: number;
  /** Each file that is left out, by name and cause. */
  missing: string[];
}

export async function writePart(
  deps: Deps,
  part: Part,
  { brokenKeys, skipsUnreadable, ...order }: PartOrder,
): Promise<WrittenPart> {
  const { madeAt } = part;
  const missing = [...part.missing];

  async function bodyOf(file: PlannedFile): Promise<ZipEntry['body'] | null> {
    if ('text' in file) return file.text;
    if (!deps.store || brokenKeys.includes(file.key)) return null;
    const opening = openStoredFile(deps.store, file.key);
    return skipsUnreadable ? opening.catch(() => null) : opening;
  }

  async function* entries(): AsyncGenerator<ZipEntry> {
    const present = new Set<string>();
    const opened = pMapIterable(
      part.files,
      async (file) => ({ ...file, body: await bodyOf(file) }),
      {
        concurrency: READ_AHEAD,
      },
    );
    for await (const { path, at, body } of opened) {
      if (body === null) {
        missing.push(`${path} could not be read`);
      } else {
        present.add(path);
        yield { path, at, body };
      }
    }
    // These come last, since they tell of what could not be read.
    yield {
      path: fileNames.index,
      at: madeAt,
      body: renderArchive(deps, { ...part, missing }, present),
    };
    yield { path: fileNames.readMe, at: madeAt, body: readMeOf(part) };
    if (missing.length)
      yield { path: fileNames.missing, at: madeAt, body: `${missing.join('\n')}\n` };
  }

  const sizeBytes = await writeZip({
    ...order,
    folder: part.name.folder,
    madeAt,
    entries: entries(),
  });
  return { sizeBytes, missing };
}
