import type { CollectionName } from '@domain/collections';
import { GB, MB } from '@domain/limits';
import { userSchema } from '@domain/records/user';
import { extname } from 'node:path';
import { emailOf } from '../../delivery/owners';
import type { Deps } from '../../lib/deps';
import { batchByWeight } from './batches';
import { calendarIn, createNamer, type Calendar } from './naming';
import { fileNames, textFile, type Part, type PlannedFile, type ShownMemory } from './part';
import { PICTURE_BYTES, planMemories } from './planMemories';
import { recordFiles } from './planRecords';
import { planSparks, sparkText } from './planSparks';
import { takeSnapshot } from './snapshot';
import { vcardsOf } from './vcard';

/** What one run can copy from a store that gives 15 MB a second. */
const ZIP_BYTES = 6 * GB;
/** Opening a stored file takes about as long as copying this much. */
const OPENING_BYTES = MB / 2;
/** Words are held in memory. With no store, a zip must also fit a Function's 32 MB response. */
const WORD_BYTES = { withStore: 96 * MB, withoutStore: 28 * MB };

/** Files that stay together in one zip. */
interface Bundle {
  files: PlannedFile[];
  shown?: ShownMemory;
  missing?: string[];
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

function bytesOf(bundles: Bundle[]): number {
  return sum(bundles.flatMap(({ files }) => files.map((file) => file.sizeBytes)));
}

/** How much of one zip a bundle fills. Words other than the records come again in the index. */
function shareOfZip({ files }: Bundle, wordBytes: number): number {
  const shares = files.map((file) =>
    'key' in file
      ? (file.sizeBytes + OPENING_BYTES) / ZIP_BYTES
      : (file.sizeBytes * (file.path.endsWith('.json') ? 1 : 2)) / wordBytes,
  );
  return sum(shares);
}

function periodOf(memories: ShownMemory[], calendar: Calendar): string | null {
  const ends = [memories[0], memories.at(-1)].flatMap((shown) =>
    shown ? calendar.month(shown.memory.createdAt) : [],
  );
  return [...new Set(ends)].join(' to ') || null;
}

/** Names every file of an account, and deals them into zips that one run each can make. */
export async function planExport(deps: Deps, uid: string, madeAt: number): Promise<Part[]> {
  const [snapshot, email] = await Promise.all([takeSnapshot(deps, uid), emailOf(deps, uid)]);
  const [user = userSchema.parse({ id: uid })] = snapshot.all('users');
  const { displayName, timeZone, photoKey } = user;
  const calendar = calendarIn(timeZone);
  const name = createNamer(calendar);

  const memories = planMemories(snapshot, user, name);
  const sparks = planSparks(
    snapshot,
    user,
    memories.map(({ shown }) => shown),
  );
  const people = snapshot.all('people').sort((a, b) => a.name.localeCompare(b.name));
  const photo = photoKey
    ? {
        path: `Profile photo${extname(photoKey) || '.jpg'}`,
        at: madeAt,
        key: photoKey,
        sizeBytes: PICTURE_BYTES,
      }
    : null;
  const photoFile = photo?.path ?? null;

  const paths = new Map(memories.map(({ shown }) => [shown.memory.id, shown.paths]));
  const extrasOf = (collection: CollectionName, id: string): object | undefined =>
    collection === 'users'
      ? { email, photoFile }
      : collection === 'memories'
        ? paths.get(id)
        : undefined;
  const records = [...snapshot.exported].flatMap(([collection, all]) =>
    recordFiles(
      collection,
      all.map((record) => ({ ...record, ...extrasOf(collection, record.id) })),
      madeAt,
    ),
  );
  const damaged = (snapshot.exported.get('memories') ?? [])
    .filter(({ id }) => !paths.has(id))
    .map(({ id, title }) => `“${String(title ?? id)}” is damaged, and is only among the records`);
  const sparkFiles = sparks.map((spark) =>
    textFile(
      name('Sparks', spark.createdAt, spark.prompt, '.txt'),
      spark.createdAt,
      sparkText(spark, timeZone),
    ),
  );
  const vcards = textFile(fileNames.people, madeAt, vcardsOf(people, snapshot.all('groups')));

  const bundles: Bundle[] = [
    { files: photo ? [vcards, photo] : [vcards], missing: damaged },
    ...[...records, ...sparkFiles].map((file) => ({ files: [file] })),
    ...memories,
  ];
  const wordBytes = deps.store ? WORD_BYTES.withStore : WORD_BYTES.withoutStore;
  const batches = batchByWeight(bundles, (bundle) => shareOfZip(bundle, wordBytes), 1);

  const parts = batches.map((batch, index) => {
    const own = batch.flatMap(({ shown }) => shown ?? []);
    const numbering = batches.length > 1 ? ` part ${index + 1} of ${batches.length}` : '';
    return {
      index,
      name: {
        folder: `Tillthen ${calendar.day(madeAt)}${numbering}`,
        period: periodOf(own, calendar),
      },
      owner: { name: displayName, timeZone, photoFile: index === 0 ? photoFile : null },
      files: batch.flatMap(({ files }) => files),
      memories: own,
      sparks: index === 0 ? sparks : [],
      people: index === 0 ? people : [],
      missing: batch.flatMap(({ missing }) => missing ?? []),
      bytesBefore: bytesOf(batches.slice(0, index).flat()),
    };
  });
  const shared = { madeAt, names: parts.map((part) => part.name), bytesInAll: bytesOf(bundles) };
  return parts.map((part) => ({ ...part, ...shared }));
}
