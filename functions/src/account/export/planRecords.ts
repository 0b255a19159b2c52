import { MB } from '@domain/limits';
import { batchByWeight } from './batches';
import { EXPORT_FORMAT, textFile, type PlannedFile } from './part';
import type { ExportedRecord } from './snapshot';

const FILE_BYTES = 16 * MB;

/** A collection as JSON, one record a line. A very large one goes on in "memories-2.json". */
export function recordFiles(
  collection: string,
  records: ExportedRecord[],
  madeAt: number,
): PlannedFile[] {
  const head = { ...EXPORT_FORMAT, exportedAt: new Date(madeAt).toJSON(), collection };
  const lines = records.map((record) => JSON.stringify(record));
  return batchByWeight(lines, (line) => Buffer.byteLength(line), FILE_BYTES).map((batch, index) =>
    textFile(
      `Records/${collection}${index ? `-${index + 1}` : ''}.json`,
      madeAt,
      `${JSON.stringify(head).slice(0, -1)},"records":[\n${batch.join(',\n')}\n]}\n`,
    ),
  );
}
